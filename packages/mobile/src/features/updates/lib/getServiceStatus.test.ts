import { HOUR_MS } from "@thonder/domain";
import { expect, it } from "vitest";

import { buildDisruption } from "../../../../../../test/updates/buildDisruption";
import { getServiceStatus } from "./getServiceStatus";

const NOW_MS = Date.parse("2027-01-13T08:00:00Z");

it.each([
  ["good", "no disruption", {}],
  ["unknown", "no operator report", { reportedServiceTypes: ["nationalRail"] }],
  ["unknown", "an old list", { fetchedAtMs: NOW_MS - 2 * HOUR_MS }],
  ["good", "only information", { disruptions: [buildDisruption({ severity: "info" })] }],
  [
    "good",
    "only planned works",
    { disruptions: [buildDisruption({ validFrom: "2027-02-01T00:00:00Z" })] },
  ],
  [
    "minor",
    "a disruption without a recent report",
    { disruptions: [buildDisruption()], reportedServiceTypes: [] },
  ],
  [
    "severe",
    "mixed severities",
    { disruptions: [buildDisruption(), buildDisruption({ severity: "severe" })] },
  ],
])("is %s with %s", (expected, _description, fields) => {
  const report = {
    disruptions: [],
    reportedServiceTypes: ["cityBus"],
    fetchedAtMs: NOW_MS,
    ...fields,
  };
  expect(getServiceStatus(report, "cityBus", NOW_MS)).toBe(expected);
});
