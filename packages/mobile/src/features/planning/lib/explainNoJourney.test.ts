import { endpoints } from "@thonder/domain";
import { expect, it } from "vitest";

import { buildPlace } from "../../../../../../test/app/buildPlace";
import { explainNoJourney } from "./explainNoJourney";

const SEARCH = {
  from: buildPlace("Farm"),
  to: buildPlace("Bangor"),
  time: "2027-01-13T08:00:00Z",
  timeMode: "depart",
  modes: ["bus"],
  accessible: false,
  maxWalkMetres: 1000,
};
const nearestStop = buildPlace("Crossroads", { distanceMetres: 2300 });

function explainResult(result, search = {}) {
  return explainNoJourney(
    { ...SEARCH, ...search },
    { itineraries: [], modesWithoutTimetable: [], reasonField: "from", nearestStop, ...result },
  );
}

it.each(endpoints.plan.response.shape.reason.unwrap().options)(
  "suggests a next step for %s",
  (reason) => {
    expect(explainResult({ reason }).suggestions).not.toHaveLength(0);
  },
);

it("names the nearest stop, and offers a walk that reaches it or park and ride", () => {
  const { message, suggestions } = explainResult({ reason: "no_stop_nearby" });
  expect(message).toContain("Crossroads, 2.3 km away");
  expect(suggestions.map(({ changes }) => changes)).toEqual([
    { maxWalkMetres: 3500 },
    { from: nearestStop },
    { modes: ["bus", "parkAndRide"] },
  ]);
});

it("offers no longer walk to an accessible search, and no car at the destination", () => {
  const { suggestions } = explainResult(
    { reason: "no_stop_nearby", reasonField: "to" },
    { accessible: true },
  );
  expect(suggestions.map(({ label }) => label)).toEqual(["Go to Crossroads"]);
});

it("names the modes that lack a timetable", () => {
  expect(explainResult({ reason: "no_timetable", modesWithoutTimetable: ["rail"] }).title).toBe(
    "No rail timetable for this date yet",
  );
});
