import { formatEpochDay, HOUR_MS, SECOND_MS, SERVICE_TYPES } from "@thonder/domain";
import {
  buildTripPrediction,
  type Dataset,
  type FeedEntity,
  getSourceId,
  getStopSequence,
  getTripId,
  getTripStopCount,
  interpolateRun,
  listRunsInService,
  type TripRun,
} from "@thonder/transit";
import bindings from "gtfs-realtime-bindings";

import { createTripDescriptor } from "./createTripDescriptor";
import { drawRandomFractions } from "./drawRandomFractions";

const { CANCELED } = bindings.transit_realtime.TripDescriptor.ScheduleRelationship;

const CANCELLATION_PROBABILITY = 0.02;
const MAX_START_DELAY_SECONDS = 9 * 60;
const MAX_ADDED_DELAY_SECONDS = 3 * 60;
/** Skews the delays, so that most trips are on time. */
const DELAY_EXPONENT = 7;
const PREDICTION_HORIZON_MS = HOUR_MS;

export type SimulatedTrip = Pick<FeedEntity, "tripUpdate" | "vehicle">;

/** A run starts with one delay, and adds another on the way to one of its stops. */
function simulateRun(dataset: Dataset, run: TripRun, seed: number, nowMs: number): SimulatedTrip {
  const { tripIndex, serviceDay } = run;
  const tripId = getTripId(dataset, tripIndex);
  const trip = createTripDescriptor(tripId, formatEpochDay(serviceDay));
  // The weekday and not the date, so that a test sees the same service in any week.
  const [cancellation, startDelay, addedDelay, delayLocation] = drawRandomFractions(
    seed,
    `${tripId}:${serviceDay % 7}`,
  );
  if (cancellation < CANCELLATION_PROBABILITY)
    return { tripUpdate: { trip: { ...trip, scheduleRelationship: CANCELED } } };

  const startDelaySeconds = Math.round(MAX_START_DELAY_SECONDS * startDelay ** DELAY_EXPONENT);
  const addedDelaySeconds = Math.round(MAX_ADDED_DELAY_SECONDS * addedDelay ** DELAY_EXPONENT);
  const stopCount = getTripStopCount(dataset, tripIndex);
  const delays = [
    [0, startDelaySeconds],
    [1 + Math.floor(delayLocation * (stopCount - 1)), startDelaySeconds + addedDelaySeconds],
  ];
  const stopTimeUpdate = delays.map(([index, delay]) => ({
    stopSequence: getStopSequence(dataset, tripIndex, index),
    arrival: { delay },
  }));
  const reports = new Map(
    delays.map(([index, delay]) => [
      index,
      { arrivalDelaySeconds: delay, departureDelaySeconds: delay },
    ]),
  );
  const prediction = buildTripPrediction(dataset, run, reports, null);
  const location = interpolateRun(dataset, run, prediction, nowMs);
  if (location === null) return { tripUpdate: { trip, stopTimeUpdate } };
  return {
    tripUpdate: { trip, stopTimeUpdate },
    vehicle: {
      trip,
      vehicle: { id: `vehicle-${tripIndex}` },
      position: { latitude: location.lat, longitude: location.lon, bearing: location.bearing },
      currentStopSequence: getStopSequence(dataset, tripIndex, location.nextPatternStopIndex),
    },
  };
}

/** Returns the state of each trip of `sourceId` that is running, or starts within the hour. */
export function simulateTrips(
  dataset: Dataset,
  sourceId: string,
  seed: number,
  nowMs: number,
): SimulatedTrip[] {
  const fromMs = nowMs - (MAX_START_DELAY_SECONDS + MAX_ADDED_DELAY_SECONDS) * SECOND_MS;
  return listRunsInService(dataset, SERVICE_TYPES, fromMs, nowMs + PREDICTION_HORIZON_MS)
    .filter(({ tripIndex }) => getSourceId(getTripId(dataset, tripIndex)) === sourceId)
    .map((run) => simulateRun(dataset, run, seed, nowMs));
}
