import { toEpochMs } from "@thonder/domain";
import { EMPTY_OVERLAY, getDepartureBoard } from "@thonder/transit";
import { expect, it } from "vitest";

import { compileTestNetwork } from "../../../../test/datasets/buildTestDataset";
import { planTestJourneys } from "../../../../test/datasets/planTestJourneys";
import { joinLines, readTestFeed } from "../../../../test/datasets/testFeed";

/** "in" arrives at platform P1 at 08:10; "early" leaves P2 at 08:15 and "late" leaves P1 at 08:45. */
async function buildChangeDataset(...rules: string[]) {
  const { network } = await readTestFeed({
    "stops.txt": joinLines(
      "stop_id,stop_name,stop_lat,stop_lon,location_type,parent_station",
      "A,Albert Clock,54.5,-5.9",
      "S,Central,54.6,-5.9,1",
      "P1,Central,54.6,-5.9,0,S",
      "P2,Central,54.6002,-5.9,0,S",
      "C,Cave Hill,54.7,-5.9",
    ),
    "routes.txt": joinLines("route_id,route_short_name,route_type", "r1,1,3", "r2,2,3", "r3,3,3"),
    "trips.txt": joinLines(
      "route_id,service_id,trip_id",
      "r1,weekday,in",
      "r2,weekday,early",
      "r3,weekday,late",
    ),
    "stop_times.txt": joinLines(
      "trip_id,arrival_time,departure_time,stop_id,stop_sequence",
      "in,08:00,,A,1",
      "in,08:10,,P1,2",
      "early,08:15,,P2,1",
      "early,08:30,,C,2",
      "late,08:45,,P1,1",
      "late,09:00,,C,2",
    ),
    "transfers.txt": joinLines(
      "from_stop_id,to_stop_id,transfer_type,min_transfer_time,from_route_id,to_route_id,from_trip_id,to_trip_id",
      ...rules,
    ),
  });
  return compileTestNetwork(network);
}

it.each([
  ["a ban between two routes", ["S,S,3,,r1,r2"], "late"],
  ["a ban between other routes", ["S,S,3,,r3,r2"], "early"],
  ["a ban between two trips", ["P1,P2,3,,,,in,early"], "late"],
  ["a minimum time onto one route", ["S,S,2,600,,r2"], "late"],
  ["a route's minimum time over a platform's", ["S,S,2,180,r1,r2", "P1,P2,2,600"], "early"],
  ["a timed transfer between trips over a ban", ["S,S,1,,,,in,early", "S,S,3,,r1,r2"], "early"],
  ["an exception to a ban at one stop", ["S,S,3", "P1,P1,0,,r1,r3"], "late"],
])("applies %s", async (_description, rules, expectedTripId) => {
  const dataset = await buildChangeDataset(...rules);
  const [{ legs }] = planTestJourneys(dataset, "A", "C", "07:30").itineraries;
  expect(legs[0]).toMatchObject({ toStopId: "test:P1", toPlaceId: "test:S" });
  expect(legs.at(-1)).toMatchObject({ tripId: `test:${expectedTripId}` });
});

it.each(["P2", "S"])(
  "keeps a trip with its own rule on the board and in the plans of %s",
  async (stopKey) => {
    const dataset = await buildChangeDataset("S,S,3,,,,in,early");
    const stopId = `test:${stopKey}`;
    const board = getDepartureBoard(
      dataset,
      { stopId },
      EMPTY_OVERLAY,
      toEpochMs("2027-01-13T08:00:00Z"),
    );
    expect(board.stop.lines).toContainEqual(expect.objectContaining({ line: "2" }));
    expect(board.departures[0]).toMatchObject({ stopId: "test:P2", tripId: "test:early" });
    expect(planTestJourneys(dataset, stopKey, "C", "08:00").itineraries[0].legs).toMatchObject([
      { fromStopId: "test:P2", tripId: "test:early" },
    ]);
  },
);

it("stays on board across platforms where an in-seat transfer says so", async () => {
  const dataset = await buildChangeDataset(",,4,,,,in,early");
  expect(planTestJourneys(dataset, "A", "C", "07:30").itineraries[0]).toMatchObject({
    changes: 0,
    legs: [{ tripId: "test:in" }, { tripId: "test:early", staysOnBoard: true }],
  });
});
