import { InvalidCell, parseCount } from "../../table";

/** Keeps ids and names inside the limits of the API's `Place`. */
const MAX_NAME_LENGTH = 200;
const MAX_CAPACITY = 100_000;

export function parseName(text: string): string | InvalidCell {
  if (!/[\p{L}\p{N}]/u.test(text)) return new InvalidCell("has no letter or digit");
  return text.length <= MAX_NAME_LENGTH
    ? text
    : new InvalidCell(`is longer than ${MAX_NAME_LENGTH} characters`);
}

export function parseCapacity(text: string): number | InvalidCell {
  const count = parseCount(text);
  return typeof count === "number" && count > MAX_CAPACITY
    ? new InvalidCell(`exceeds ${MAX_CAPACITY}`)
    : count;
}

/** Returns a UK postcode or an Eircode in its standard form, such as "BT1 5GS". */
export function parsePostcode(text: string): string | InvalidCell {
  const code = text.replace(/\s/g, "").toUpperCase();
  const match =
    /^([A-Z]{1,2}\d[A-Z\d]?)(\d[A-Z]{2})$/.exec(code) ?? /^([A-Z]\d[\dW])([A-Z\d]{4})$/.exec(code);
  return match === null
    ? new InvalidCell("is not a UK postcode or an Eircode")
    : `${match[1]} ${match[2]}`;
}
