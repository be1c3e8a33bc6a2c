import "../../../../test/app/restrictIntlToHermes";
import "./intlPolyfills";
import { formatRegionalTime } from "@thonder/domain";
import { expect, it } from "vitest";

it.each([
  ["2027-01-13T08:00:00Z", "08:00"],
  ["2027-03-28T00:59:00Z", "00:59"],
  ["2027-03-28T01:00:00Z", "02:00"],
  ["2027-10-31T01:00:00Z", "01:00"],
  ["2036-07-01T07:00:00Z", "08:00"],
])("gives the regional time of %s without the engine's own time zone data", (instant, expected) => {
  expect(Intl.DateTimeFormat.polyfilled).toBe(true);
  expect(formatRegionalTime(instant)).toBe(expected);
});
