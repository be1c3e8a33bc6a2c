import {
  findTripIndex,
  getArrivalSeconds,
  getDepartureSeconds,
  getStopSequence,
  getTripHeadsign,
  getTripStopIndexes,
} from "@thonder/transit";
import fc from "fast-check";
import { expect, it } from "vitest";

import { buildTestDataset, compileTestNetwork } from "../../../../test/datasets/buildTestDataset";
import { buildTestNetwork } from "../../../../test/datasets/buildTestNetwork";
import { getTestStop } from "../../../../test/datasets/getTestStop";
import { randomTimetable } from "../../../../test/datasets/randomTimetable";

it("preserves the stops, times and stop_sequence values of every trip", () => {
  const property = fc.property(randomTimetable, ({ text, options }) => {
    const network = buildTestNetwork(text, options);
    network.trips[0].stopSequences = network.trips[0].stopIndexes.map(
      (_value, index) => index * 10,
    );
    const dataset = compileTestNetwork(network);
    for (const trip of network.trips) {
      const tripIndex = findTripIndex(dataset, trip.id);
      const readColumn = (getValue) =>
        trip.stopIndexes.map((_value, index) => getValue(dataset, tripIndex, index));
      expect(getTripHeadsign(dataset, tripIndex, trip.stopIndexes.length - 1)).toBe(trip.headsign);
      expect(getTripStopIndexes(dataset, tripIndex)).toEqual(trip.stopIndexes);
      expect(readColumn(getArrivalSeconds)).toEqual(trip.arrivalSeconds);
      expect(readColumn(getDepartureSeconds)).toEqual(trip.departureSeconds);
      expect(readColumn(getStopSequence)).toEqual(
        trip.stopSequences ?? trip.stopIndexes.map((_value, index) => index + 1),
      );
    }
  });
  fc.assert(property, { numRuns: 25 });
});

it("gives a station the lines of its platforms, one per operator and name, busiest first", () => {
  const dataset = buildTestDataset(
    "derry A 08:00 C 08:10\nbranch1 A 09:00 C 09:10\nbranch2 B 10:00 C 10:10",
    {
      stops: { A: { station: "Central" }, B: { station: "Central" } },
      lines: {
        derry: { shortName: "1A", operatorCode: "FY" },
        branch1: { shortName: "1A", operatorCode: "MET" },
        branch2: { shortName: "1A", operatorCode: "MET" },
      },
    },
  );
  expect(getTestStop(dataset, "Central")).toMatchObject({
    kind: "station",
    operatorCodes: ["MET", "FY"],
    lines: [{ lineId: "MET:1A" }, { lineId: "FY:1A" }],
  });
});
