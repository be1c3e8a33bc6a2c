import assert from "node:assert/strict";
import { resolve } from "node:path";

import {
  formatInstant,
  itinerarySchema,
  MINUTE_MS,
  planRequestSchema,
  toEpochDay,
} from "@thonder/domain";
import type { Network, NetworkTrip } from "@thonder/importer";
import {
  Dataset,
  getServiceDayStartMs,
  getStopPlace,
  getTravelRules,
  MAX_CHANGE_COUNT,
  planJourneys,
} from "@thonder/transit";
import fc from "fast-check";

import { assertMatchesReference } from "../reference/assertMatchesReference";
import { listChanges } from "../reference/searchByReference";
import "../support/seedProperties";
import { importSources } from "./importSources";

interface FeedSummary {
  tripCount: number;
  searchCount: number;
  journeyCount: number;
}

const SEARCH_COUNT = 12;
const CANDIDATE_DAY_COUNT = 28;

function findBusiestDay({ feeds, trips, services }: Network): {
  serviceDay: number;
  trips: NetworkTrip[];
} {
  return Array.from({ length: CANDIDATE_DAY_COUNT }, (_value, index) => {
    const serviceDay = toEpochDay(feeds[0].firstDate) + index;
    const activeServices = services.map(
      ({ firstDay, activeDays }) => activeDays[serviceDay - firstDay] === 1,
    );
    return { serviceDay, trips: trips.filter(({ serviceIndex }) => activeServices[serviceIndex]) };
  }).reduce((busiest, day) => (day.trips.length > busiest.trips.length ? day : busiest));
}

/** Throws if the GTFS zip at `path` does not import, or a search on it differs from the reference. */
export async function checkFeed(path: string): Promise<FeedSummary> {
  const { bytes, network } = await importSources([
    { type: "gtfs", id: "feed", path: resolve(path) },
  ]);
  const dataset = Dataset.fromBytes(bytes);
  const { serviceDay, trips } = findBusiestDay(network);
  const stopIndexes = trips.flatMap((trip) => [...trip.stopIndexes]);
  const randomStop = fc.nat(stopIndexes.length - 1).map((index) => stopIndexes[index]);
  const randomSearch = fc.record({
    fromStopIndex: randomStop,
    toStopIndex: randomStop,
    minutes: fc.integer({ min: 6 * 60, max: 24 * 60 }),
    timeMode: fc.constantFrom("depart", "arrive"),
    accessible: fc.constantFrom(false, false, false, true),
  });

  let journeyCount = 0;
  const property = fc.property(
    randomSearch,
    ({ fromStopIndex, toStopIndex, minutes, ...fields }) => {
      const timeMs = getServiceDayStartMs(dataset, serviceDay) + minutes * MINUTE_MS;
      const request = planRequestSchema.parse({
        from: getStopPlace(dataset, fromStopIndex),
        to: getStopPlace(dataset, toStopIndex),
        time: formatInstant(timeMs),
        ...fields,
      });
      const transferRules = getTravelRules(request);
      journeyCount += assertMatchesReference(dataset, {
        access: listChanges(dataset, transferRules, fromStopIndex),
        egress: listChanges(dataset, transferRules, toStopIndex),
        timeMs,
        timeMode: request.timeMode,
        windowSeconds: 2 * 3600,
        horizonSeconds: 5 * 3600,
        maxChangeCount: MAX_CHANGE_COUNT,
        transferRules,
      }).length;
      for (const itinerary of planJourneys(dataset, request).itineraries)
        itinerarySchema.parse(itinerary);
    },
  );
  fc.assert(property, { numRuns: SEARCH_COUNT, unbiased: true, endOnFailure: true });
  assert.ok(journeyCount > 0, `none of ${SEARCH_COUNT} searches found a journey`);
  return { tripCount: network.trips.length, searchCount: SEARCH_COUNT, journeyCount };
}
