import { type CellParser, InvalidCell } from "./TableRow";

const PLAIN_DECIMAL_PATTERN = /^-?\d+\.\d+$/;
const DECIMAL_PATTERN = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;
/** Captures the integer part, its group separator, and a fraction after another separator. */
const GROUPED_PATTERN = /^([+-]?[1-9]\d{0,2}([.,'’\s])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const AMBIGUOUS_PATTERN = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;

/** Returns the value of a number with a decimal point or comma and no grouping, or NaN. */
function convertDecimal(text: string): number {
  if (PLAIN_DECIMAL_PATTERN.test(text)) return Number(text);
  const asciiText = text.replace(/^[−–]/, "-");
  return DECIMAL_PATTERN.test(asciiText) ? Number(asciiText.replace(",", ".")) : NaN;
}

/** Like `convertDecimal`, but reads a separator before three digits as grouping. */
function convertGroupedDecimal(text: string): number {
  const match = GROUPED_PATTERN.exec(text);
  return match
    ? Number(`${match[1].replaceAll(match[2], "")}.${match[3] ?? 0}`)
    : convertDecimal(text);
}

export function parseNumber(text: string): number | InvalidCell {
  if (AMBIGUOUS_PATTERN.test(text))
    return new InvalidCell(
      "is ambiguous: the separator may mark thousands or decimals; remove it, or write two decimal places",
    );
  const value = convertGroupedDecimal(text);
  return Number.isFinite(value) ? value : new InvalidCell("is not a number");
}

/** Parses a non-negative integer, so "1,200" and "1.200" are both 1200. */
export function parseCount(text: string): number | InvalidCell {
  const value = convertGroupedDecimal(text);
  return Number.isSafeInteger(value) && value >= 0
    ? value
    : new InvalidCell("is not a non-negative integer");
}

/** Parses an amount in pounds, such as "£14.50" or "14,5", into pence. */
export function parseMoneyMinor(text: string): number | InvalidCell {
  const amountText = text.replace(/^(£|GBP)|(£|GBP)$/i, "").trim();
  if (/\p{Sc}|EUR|USD/iu.test(amountText))
    return new InvalidCell("is not an amount in pounds (GBP)");
  const amount = parseNumber(amountText);
  if (amount instanceof InvalidCell) return amount;
  if (amount < 0) return new InvalidCell("is negative");
  const amountMinor = Math.round(amount * 100);
  return Number.isSafeInteger(amountMinor) && Math.abs(amount * 100 - amountMinor) < 1e-4
    ? amountMinor
    : new InvalidCell("is not a whole number of pence");
}

/** No coordinate reaches 1000, so its separator always marks decimals. */
function createCoordinateParser(label: string, maxDegrees: number): CellParser<number> {
  const invalidCell = new InvalidCell(
    `is not a ${label} in decimal degrees from -${maxDegrees} to ${maxDegrees}`,
  );
  return (text) => {
    const degrees = convertDecimal(text.replace(/°$/, ""));
    return Math.abs(degrees) <= maxDegrees ? degrees : invalidCell;
  };
}

export const parseLatitude = createCoordinateParser("latitude", 90);
export const parseLongitude = createCoordinateParser("longitude", 180);
