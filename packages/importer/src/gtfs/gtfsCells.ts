import { calendarDateSchema, toEpochDay } from "@thonder/domain";

import { LIMITS } from "../sources";
import { type CellParser, InvalidCell } from "../table";

const MAX_INT32 = 2 ** 31 - 1;
const ZERO_CODE = 48;
const COLON_CODE = 58;

/** Returns the value of the digits from `start` up to `end`, or NaN. */
function convertDigits(text: string, start: number, end: number): number {
  let value = start < end ? 0 : NaN;
  for (let index = start; index < end; index++) {
    const digit = text.charCodeAt(index) - ZERO_CODE;
    if (!(digit >= 0 && digit <= 9)) return NaN;
    value = value * 10 + digit;
  }
  return value;
}

/** Also accepts "1.0", as data frame libraries write an integer column that has blanks. */
function convertInteger(text: string): number {
  const value = convertDigits(text, 0, text.length);
  return Number.isNaN(value) && /^\d+\.0+$/.test(text) ? Number(text) : value;
}

export function parseGtfsInteger(text: string): number | InvalidCell {
  const value = convertInteger(text);
  return value <= MAX_INT32 ? value : new InvalidCell(`is not an integer from 0 to ${MAX_INT32}`);
}

/** Parses `H:MM:SS` or `H:MM` into seconds. */
export function parseGtfsTime(text: string): number | InvalidCell {
  const hoursEnd = text.charCodeAt(1) === COLON_CODE ? 1 : 2;
  const hasSeconds = text.length === hoursEnd + 6 && text.charCodeAt(hoursEnd + 3) === COLON_CODE;
  if (text.charCodeAt(hoursEnd) === COLON_CODE && (hasSeconds || text.length === hoursEnd + 3)) {
    const hours = convertDigits(text, 0, hoursEnd);
    const minutes = convertDigits(text, hoursEnd + 1, hoursEnd + 3);
    const seconds = hasSeconds ? convertDigits(text, hoursEnd + 4, text.length) : 0;
    if (hours >= 0 && minutes < 60 && seconds < 60) return hours * 3600 + minutes * 60 + seconds;
  }
  return new InvalidCell("is not a time in the form HH:MM:SS");
}

export function formatGtfsTime(seconds: number): string {
  return [seconds / 3600, (seconds / 60) % 60, seconds % 60]
    .map((part) => String(Math.floor(part)).padStart(2, "0"))
    .join(":");
}

/** Parses `YYYYMMDD` into days since 1970-01-01. */
export function parseGtfsDate(text: string): number | InvalidCell {
  const date = text.replace(/^(\d{4})(\d\d)(\d\d)$/, "$1-$2-$3");
  return calendarDateSchema.safeParse(date).success
    ? toEpochDay(date)
    : new InvalidCell("is not a date in the form YYYYMMDD");
}

export function parseGtfsId(text: string): string | InvalidCell {
  return text.length <= LIMITS.idLength
    ? text
    : new InvalidCell(`exceeds the limit of ${LIMITS.idLength} characters`);
}

/** Refuses text in which the decoder replaced bytes, since travellers would read it. */
export function parseGtfsText(text: string): string | InvalidCell {
  return text.includes("\uFFFD")
    ? new InvalidCell("is not UTF-8 text; save the file as UTF-8")
    : text.normalize("NFC").replace(/\s+/g, " ");
}

/** Drops the operator's own code that a fixed-width export leaves after the name's padding. */
export function parseGtfsLongName(text: string): string | InvalidCell {
  return parseGtfsText(text.replace(/ {3}[A-Z]+\d+[A-Z]*$/, "").trimEnd());
}

export function parseGtfsColour(text: string): string | InvalidCell {
  return /^#?[\da-f]{6}$/i.test(text)
    ? `#${text.slice(-6).toUpperCase()}`
    : new InvalidCell("is not a six-digit hexadecimal colour");
}

/** Returns a parser that maps the codes 0, 1, 2 and so on to `values`. */
export function createEnumParser<const Value>(values: readonly Value[]): CellParser<Value> {
  const invalidCell = new InvalidCell(`is not an integer from 0 to ${values.length - 1}`);
  return (text) => {
    const code = convertInteger(text);
    return code < values.length ? values[code] : invalidCell;
  };
}

export const parseTristate = createEnumParser([null, true, false]);
