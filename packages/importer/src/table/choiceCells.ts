import { normaliseLabel } from "./tableColumns";
import { type CellParser, InvalidCell } from "./TableRow";

/** Returns a parser for the keys of `valuesByLabel`, in any letter case and spacing. */
export function createChoiceParser<const Value>(
  valuesByLabel: Readonly<Record<string, Value>>,
): CellParser<Value> {
  const values = new Map(
    Object.entries(valuesByLabel).map(([label, value]) => [normaliseLabel(label), value]),
  );
  const invalidCell = new InvalidCell(`is not one of: ${Object.keys(valuesByLabel).join(", ")}`);
  return (text) => {
    const value = values.get(normaliseLabel(text));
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
