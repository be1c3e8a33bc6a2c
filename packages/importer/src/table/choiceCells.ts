import { type CellParser, InvalidCell } from "./TableRow";

/** Keeps punctuation that can carry meaning, as in "-1" and "yes?". */
function normalizeChoice(text: string): string {
  return text.toLowerCase().replace(/(?<!^)[\s_\p{Pd}]/gu, "");
}

/** Returns a parser for the keys of `valuesByLabel`, in any letter case and spacing. */
export function createChoiceParser<const Value>(
  valuesByLabel: Readonly<Record<string, Value>>,
): CellParser<Value> {
  const values = new Map(
    Object.entries(valuesByLabel).map(([label, value]) => [normalizeChoice(label), value]),
  );
  const invalidCell = new InvalidCell(`is not one of: ${Object.keys(valuesByLabel).join(", ")}`);
  return (text) => {
    const value = values.get(normalizeChoice(text));
    return value === undefined ? invalidCell : value;
  };
}

export const parseBoolean = createChoiceParser<boolean>({
  yes: true,
  no: false,
  y: true,
  n: false,
  true: true,
  false: false,
  1: true,
  0: false,
});
