import { isTransitLeg, toRideReference } from "@thonder/domain";
import { describe, expect, it } from "vitest";

import { buildTestDataset } from "../../../../test/datasets/buildTestDataset";
import { planTestJourneys } from "../../../../test/datasets/planTestJourneys";
import { buildFeedOverlay, buildTripFeed } from "../../../../test/realtime/buildFeedOverlay";
import { NO_DATA } from "../../../../test/realtime/feedEnums";
import { formatTestTime, parseTestTime } from "../../../../test/support/testTime";
import { refreshRides } from "../assistance";
import { getDepartureBoard, getTrip } from "../departures";
import type { LiveOverlay } from "./buildLiveOverlay";
import type { FeedStopTimeUpdate } from "./decodeFeedMessage";

const dataset = buildTestDataset(
  `
  X  A 08:00  P1 08:10  B 08:20
  X  A 08:30  P1 08:40  B 08:50
  `,
  {
    stops: {
      P1: { station: "S", platform: "1", at: [3000, 0] },
      P2: { station: "S", platform: "2", at: [3000, 5], stepFree: false },
      Q1: { station: "T", platform: "1" },
    },
  },
);
const nowMs = parseTestTime("08:00");

/** Returns the overlay at 08:00 of one update for the first trip. */
function buildOverlay(update: FeedStopTimeUpdate, feedTime = "08:00"): LiveOverlay {
  const feed = buildTripFeed(dataset, feedTime, [
    { trip: { tripId: "X-1" }, stopTimeUpdate: [update] },
  ]);
  return buildFeedOverlay(dataset, [feed], nowMs);
}

function getDepartures(stopKey: string, overlay: LiveOverlay) {
  return getDepartureBoard(dataset, { stopId: `test:${stopKey}` }, overlay, nowMs)!.departures;
}

const departure = { delay: 60 };
const stopTimeProperties = { assignedStopId: "P2" };

it.each([
  ["stop_id", { stopId: "P2", departure }, "08:11"],
  ["stop_id with stop_sequence", { stopId: "P2", stopSequence: 2, departure }, "08:11"],
  ["assigned_stop_id", { stopSequence: 2, stopTimeProperties, departure }, "08:11"],
  ["assigned_stop_id beside the timetable's stop_id", { stopId: "P1", stopTimeProperties }, null],
  [
    "assigned_stop_id with NO_DATA",
    { stopSequence: 2, stopTimeProperties, scheduleRelationship: NO_DATA },
    null,
  ],
])("reads a platform change from %s", (_description, update, expectedTime) => {
  const [first, second] = getDepartures("S", buildOverlay(update));
  expect(first).toMatchObject({ stopId: "test:P2", platform: "2" });
  expect(formatTestTime(first.expected)).toBe(expectedTime);
  expect(second).toMatchObject({ stopId: "test:P1", platform: "1" });
});

it.each([
  ["the station itself", "S"],
  ["a platform of another station", "Q1"],
  ["an unknown stop", "Z"],
])(
  "keeps the platform and applies the delay when the assignment is %s",
  (_description, assignedStopId) => {
    const overlay = buildOverlay({
      stopSequence: 2,
      stopTimeProperties: { assignedStopId },
      departure,
    });
    const [first] = getDepartures("S", overlay);
    expect([first.stopId, formatTestTime(first.expected)]).toEqual(["test:P1", "08:11"]);
  },
);

it("keeps a platform change after its prediction has expired", () => {
  const [first] = getDepartures("S", buildOverlay({ stopId: "P2", departure }, "07:50"));
  expect(first).toMatchObject({ platform: "2", expected: null });
});

describe("after a platform change", () => {
  const overlay = buildOverlay({ stopId: "P2", departure });

  it("the boards of both platforms list that day's run at the new one", () => {
    expect(getDepartures("P2", overlay)).toMatchObject([{ tripId: "test:X-1", platform: "2" }]);
    const platforms = getDepartures("P1", overlay).map(({ platform }) => platform);
    expect(platforms.slice(0, 3)).toEqual(["2", "1", "1"]);
  });

  it("a departure opens its trip, which calls at the new platform", () => {
    const [request] = getDepartures("S", overlay);
    expect(getTrip(dataset, request, overlay, nowMs)?.stops).toMatchObject([
      { stopId: "test:A" },
      { stopId: "test:P2", placeId: "test:S", platform: "2" },
      { stopId: "test:B" },
    ]);
  });

  it("legs start and end at the new platform", () => {
    const findFirstRide = (from: string, to: string) =>
      planTestJourneys(dataset, from, to, "08:00", { overlay }).itineraries[0].legs.find(
        isTransitLeg,
      );
    expect(findFirstRide("S", "B")).toMatchObject({ fromStopId: "test:P2", fromPlatform: "2" });
    expect(findFirstRide("A", "S")).toMatchObject({ toStopId: "test:P2", toPlatform: "2" });
  });

  it("a saved ride is refreshed with the new platform", () => {
    const { legs } = planTestJourneys(dataset, "S", "B", "08:00").itineraries[0];
    const references = legs.filter(isTransitLeg).map(toRideReference);
    expect(refreshRides(dataset, references, overlay)).toMatchObject([
      { status: "running", leg: { fromPlatform: "2" } },
    ]);
  });

  it("the new platform decides whether a journey is step-free", () => {
    const planFirstJourney = (accessible: boolean) =>
      planTestJourneys(dataset, "S", "B", "08:00", { overlay, accessible }).itineraries[0];
    expect(planFirstJourney(false).stepFree).toBe(false);
    expect(formatTestTime(planFirstJourney(true).departAt)).toBe("08:40");
  });
});
