import { describe, expect, it } from "vitest";

import { buildTestDataset, compileTestNetwork } from "../../../../test/datasets/buildTestDataset";
import { buildTestNetwork } from "../../../../test/datasets/buildTestNetwork";
import { planTestJourneys } from "../../../../test/datasets/planTestJourneys";

const TIMETABLE = "bus A 08:00 B 08:10 C 08:20";

it.each([
  ["outside_network", "from", [0, 90_000], "C", { name: "A", distanceMetres: 90_000 }],
  ["no_stop_nearby", "from", [0, 1000], "C", { name: "A", distanceMetres: 1300 }],
  ["no_stop_nearby", "to", "A", [6000, 2000], { name: "C", distanceMetres: 2600 }],
])("reports %s for %s with the nearest stop", (reason, reasonField, from, to, nearestStop) => {
  const result = planTestJourneys(buildTestDataset(TIMETABLE), from, to, "07:00");
  expect(result).toMatchObject({ itineraries: [], reason, reasonField, nearestStop });
});

it("tells excluded modes from no service", () => {
  const dataset = buildTestDataset(TIMETABLE);
  expect(planTestJourneys(dataset, "A", "C", "07:00", { modes: ["rail"] }).reason).toBe(
    "no_service_for_modes",
  );
  expect(
    planTestJourneys(dataset, "C", "A", "07:00", { modes: ["rail"], accessible: true }).reason,
  ).toBe("no_service");
});

it("reports an expired rail feed with and without bus results", () => {
  const network = buildTestNetwork(`${TIMETABLE}\ntrain A 08:00 D 09:00 days=2027-01-05`, {
    lines: { train: { serviceType: "nationalRail" } },
  });
  network.feeds = [
    { sourceId: "bus", firstDate: "2027-01-01", lastDate: "2027-12-31", serviceTypes: ["cityBus"] },
    {
      sourceId: "rail",
      firstDate: "2027-01-01",
      lastDate: "2027-01-10",
      serviceTypes: ["nationalRail"],
    },
  ];
  const dataset = compileTestNetwork(network);
  expect(planTestJourneys(dataset, "A", "D", "07:00")).toEqual({
    itineraries: [],
    reason: "no_timetable",
    modesWithoutTimetable: ["rail"],
  });
  expect(planTestJourneys(dataset, "A", "C", "07:00")).toEqual({
    itineraries: [expect.anything()],
    modesWithoutTimetable: ["rail"],
  });
  expect(
    planTestJourneys(dataset, "A", "C", "07:00", { modes: ["bus"] }).modesWithoutTimetable,
  ).toEqual([]);
});

it.each(["1970-01-02T00:00:00Z", "2028-06-01T00:00:00Z"])("reports no_timetable at %s", (time) => {
  for (const timeMode of ["depart", "arrive"])
    expect(
      planTestJourneys(buildTestDataset(TIMETABLE), "A", "C", "07:00", { time, timeMode }).reason,
    ).toBe("no_timetable");
});

describe("accessible", () => {
  it.each([
    [
      "a platform that inherits steps from its station",
      TIMETABLE,
      { C: { station: "Central" }, Central: { stepFree: false } },
      { reason: "accessible_stop_not_step_free", reasonField: "to", nearestStop: { name: "B" } },
    ],
    [
      "steps at the change point",
      "in A 08:00 B 08:10\nout B 08:30 C 08:40",
      { B: { stepFree: false } },
      { reason: "accessible_stop_not_step_free" },
    ],
    ["an inaccessible trip", `${TIMETABLE} wheelchair=no`, {}, { reason: "accessible_no_vehicle" }],
    [
      "a 9-minute change",
      "in A 08:00 B 08:10\nout B 08:19 C 08:30",
      {},
      { reason: "accessible_change_too_short" },
    ],
    [
      "a 520 m walk",
      "in A 08:00 B 08:10\nout X 08:30 C 08:40",
      { X: { at: [3000, 400] } },
      { reason: "accessible_walk_too_long" },
    ],
  ])("names the rule that excludes %s", (_description, timetable, stops, expected) => {
    const dataset = buildTestDataset(timetable, { stops });
    expect(planTestJourneys(dataset, "A", "C", "07:00").itineraries).toHaveLength(1);
    expect(
      planTestJourneys(dataset, "A", "C", "07:00", { accessible: true, maxWalkMetres: 2000 }),
    ).toMatchObject(expected);
  });
});
