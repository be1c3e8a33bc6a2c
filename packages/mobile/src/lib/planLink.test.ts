import { PLAN_MODES } from "@thonder/domain";
import fc from "fast-check";
import { expect, it } from "vitest";

import { buildPlace } from "../../../../test/app/buildPlace";
import { decodePlanSearch, encodePlanSearch } from "./planLink";

const place = fc
  .string({ minLength: 1, unit: "grapheme" })
  .map((name) => buildPlace(name, { category: null, locality: name }));
const search = fc.record({
  from: place,
  to: place,
  time: fc.constantFrom(null, "2027-01-13T08:00:00.000Z"),
  timeMode: fc.constantFrom("depart", "arrive"),
  modes: fc.subarray([...PLAN_MODES], { minLength: 1 }),
  accessible: fc.boolean(),
  maxWalkMetres: fc.option(fc.nat(5000), { nil: undefined }),
  parkedAt: fc.option(place, { nil: undefined }),
});

it("restores any search from its link", () => {
  fc.assert(
    fc.property(search, (expected) => {
      expect(decodePlanSearch(encodePlanSearch(expected))).toEqual(expected);
    }),
  );
});

it.each([
  { from: undefined },
  { to: '["Bangor",54.6' },
  { to: '["Bangor",154.6,-5.6,"stop","x"]' },
  { time: "tomorrow" },
  { modes: "ferry" },
  { maxWalkMetres: "99999" },
])("refuses a link with %o", (invalidParams) => {
  const [validSearch] = fc.sample(search, 1);
  expect(decodePlanSearch({ ...encodePlanSearch(validSearch), ...invalidParams })).toBeNull();
});

it("survives a query that is decoded, joined and parsed again", () => {
  const name = "Park & Ride #1 + 100%25?";
  const params = encodePlanSearch({ ...fc.sample(search, 1)[0], from: buildPlace(name) });
  const from = new URL(`thonder://plan?from=${params.from}`).searchParams.get("from");
  expect(decodePlanSearch({ ...params, from }).from.name).toBe(name);
});
