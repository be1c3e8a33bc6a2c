import { calendarDateSchema } from "@thonder/domain";

import { InvalidCell } from "./TableRow";

const MONTH_NAMES =
  "january february march april may june july august september october november december".split(
    " ",
  );
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /;
const MIDNIGHT_PATTERN = /[ t](0?0:00(:00(\.0+)?)?z?|12:00(:00)? am)$/;

type DateParts = [year: string, month: string, day: string];

/** Returns every order in which three date fields could be meant. */
function listInterpretations([first, second, third]: string[]): DateParts[] {
  if (/^\d{4}$/.test(first)) return [[first, second, third]];
  const year = third.length === 2 ? `20${third}` : third;
  return [
    [year, second, first],
    [year, first, second],
  ];
}

function formatDateParts([year, month, day]: DateParts): string {
  const monthIndex = MONTH_NAMES.findIndex((name) => month.length >= 3 && name.startsWith(month));
  const monthText = monthIndex < 0 ? month : String(monthIndex + 1);
  return `${year}-${monthText.padStart(2, "0")}-${day.padStart(2, "0")}`;
}

/** Parses a date in any unambiguous spelling into `YYYY-MM-DD`. */
export function parseDate(text: string): string | InvalidCell {
  const fields = text
    .toLowerCase()
    .replace(WEEKDAY_PATTERN, "")
    .replace(MIDNIGHT_PATTERN, "")
    .replace(/(?<=\d)(st|nd|rd|th)\b/, "")
    .replace(/^(\d{4})(\d\d)(\d\d)$/, "$1-$2-$3")
    .split(/[\s,./-]+/);
  const [date, otherDate = date] = (fields.length === 3 ? listInterpretations(fields) : [])
    .map(formatDateParts)
    .filter((candidate) => calendarDateSchema.safeParse(candidate).success);
  if (date === undefined) return new InvalidCell("is not a date; write it as YYYY-MM-DD");
  return date === otherDate
    ? date
    : new InvalidCell("is ambiguous: the day or the month may come first; write it as YYYY-MM-DD");
}
