import { expect, it } from "vitest";

import { buildDisruption } from "../../../../../../test/updates/buildDisruption";
import { describePeriod, listWholeOperators } from "./describeDisruption";

it.each([
  ["2027-01-12T08:00Z", null, "Until further notice"],
  ["2027-01-12T08:00Z", "2027-01-13T14:00Z", "Until 14:00"],
  ["2027-01-12T08:00Z", "2027-01-14T14:00Z", "Until tomorrow, 14:00"],
  ["2027-01-17T06:00Z", null, "From Sun 17 Jan, 06:00"],
  ["2027-01-17T06:00Z", "2027-01-17T23:30Z", "Sun 17 Jan, 06:00 – 23:30"],
  ["2027-01-13T22:00Z", "2027-01-14T05:00Z", "Today, 22:00 – tomorrow, 05:00"],
])("describes %s to %s", (validFrom, validTo, expected) => {
  expect(describePeriod({ validFrom, validTo }, Date.parse("2027-01-13T08:00Z"))).toBe(expected);
});

it("tells a wholly affected operator from one with a listed line", () => {
  const selectors = [{ lineIds: ["MET:8A"] }, { operatorCode: "NIR" }];
  expect(listWholeOperators(buildDisruption({ operators: ["MET", "NIR"], selectors }))).toEqual([
    "NIR",
  ]);
});
