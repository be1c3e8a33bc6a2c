import { calendarDateSchema, instantSchema, PLAN_MODES } from "@thonder/domain";
import fc from "fast-check";

import { createDamagedBytesArbitrary } from "../support/createDamagedBytesArbitrary";

const RANDOM_VARIANT_COUNT = 10;

const EXTREME_DATES = ["0000-01-01", "0001-01-01", "1969-12-31", "2027-03-28", "9999-12-31"];
const EXTREME_INSTANTS = EXTREME_DATES.flatMap((date) => [
  `${date}T00:00:00+23:59`,
  `${date}T23:59:59.999999999-23:59`,
]);
const EXTREME_STRINGS = [
  "",
  "../a",
  "%E0%",
  "__proto__",
  "sample:constructor",
  "a\uD800",
  "\0\n\u202E(*[<b>",
  "a ".repeat(50),
];
const EXTREME_VALUES_BY_FIELD = {
  lat: [-90, 90, 0],
  lon: [-180, 180, 0],
  bbox: ["-180,-90,180,90", "180,90,180,90", "0,0,0,0", "0,0,1e999,1", ",,,"],
  kind: ["stop", "station", "address", "bikeStation"],
  category: ["town", "parkAndRide", null],
  timeMode: ["arrive"],
  walkSpeedKph: [2, 8],
  modes: Array.from({ length: 2 ** PLAN_MODES.length }, (_value, mask) =>
    PLAN_MODES.filter((_mode, index) => mask & (1 << index)),
  ),
};
const MISTYPED_VALUES = [
  undefined,
  null,
  true,
  -1.5,
  1e308,
  "text",
  [[]],
  { length: 1e9 },
  JSON.parse('{"__proto__":{"operator":true}}'),
];

function listExtremeValues(field, value) {
  if (field in EXTREME_VALUES_BY_FIELD) return EXTREME_VALUES_BY_FIELD[field];
  if (value instanceof Uint8Array)
    return [new Uint8Array(), ...fc.sample(createDamagedBytesArbitrary(value), 20)];
  if (Array.isArray(value)) return [[], Array(10).fill(value[0])];
  if (instantSchema.safeParse(value).success) return EXTREME_INSTANTS;
  if (calendarDateSchema.safeParse(value).success) return EXTREME_DATES;
  const valuesByType = { string: EXTREME_STRINGS, number: [0, 1, 30, 5000], boolean: [!value] };
  return valuesByType[typeof value] ?? [];
}

/** Returns `[path, value]` for each field at any depth. */
function listFields(value, path = []) {
  if (typeof value !== "object" || value === null || value instanceof Uint8Array) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [[...path, key], child],
    ...listFields(child, [...path, key]),
  ]);
}

function applyEdit(target, [[key, ...path], value]) {
  if (key === undefined) return value;
  const copy = Array.isArray(target) ? [...target] : { ...target };
  copy[key] = applyEdit(copy[key], [path, value]);
  return copy;
}

/**
 * Returns copies of `request`: one for each extreme value of each field, then seeded ones with
 * several extreme values, and with a value of the wrong type.
 */
export function listRequestVariants(request) {
  const fields = listFields(request);
  if (fields.length === 0) return [];
  const edits = fields.flatMap(([path, value]) =>
    listExtremeValues(path.at(-1), value).map((extremeValue) => [path, extremeValue]),
  );
  const mistypedEdit = fc.tuple(
    fc.constantFrom(...fields.map(([path]) => path)),
    fc.constantFrom(...MISTYPED_VALUES),
  );
  const randomEditLists = [
    fc.array(fc.constantFrom(...edits), { minLength: 2, maxLength: 4 }),
    fc.tuple(mistypedEdit),
  ].flatMap((arbitrary) => fc.sample(fc.noBias(arbitrary), RANDOM_VARIANT_COUNT));
  return [...edits.map((edit) => [edit]), ...randomEditLists].map((editList) =>
    editList.reduce(applyEdit, request),
  );
}
