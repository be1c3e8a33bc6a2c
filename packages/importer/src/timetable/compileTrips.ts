import {
  buildSortOrder,
  type EncodedSection,
  encodeSection,
  encodeTristate,
  inSeatTransfersSection,
  tripDetailsSection,
  tripsSection,
} from "@thonder/transit";

import { flattenRows } from "../columns/flattenRows";
import { internString } from "../columns/internString";
import { SequencePool } from "../columns/SequencePool";
import type { NetworkTrip } from "../network/network";
import { compareTripTimes, type TripPattern } from "./compileTripPatterns";

function linkBlockTrips(trips: readonly NetworkTrip[]): Int32Array {
  const nextTripIndexes = new Int32Array(trips.length).fill(-1);
  const lastTripIndexes = new Map<string | null, number>();
  const blockTripIndexes = [...trips.keys()]
    .filter((tripIndex) => trips[tripIndex].blockId !== null)
    .sort((first, second) => compareTripTimes(trips[first], trips[second]));
  for (const tripIndex of blockTripIndexes) {
    const previousTripIndex = lastTripIndexes.get(trips[tripIndex].blockId);
    if (previousTripIndex !== undefined) nextTripIndexes[previousTripIndex] = tripIndex;
    lastTripIndexes.set(trips[tripIndex].blockId, tripIndex);
  }
  return nextTripIndexes;
}

export function compileTrips(patterns: readonly TripPattern[]): EncodedSection {
  const trips = patterns.flatMap((pattern) => pattern.trips);
  const profiles = new SequencePool();
  const profileStarts = trips.map(({ arrivalSeconds, departureSeconds }) => ({
    arrival: profiles.addSequence(arrivalSeconds, departureSeconds[0]),
    departure: profiles.addSequence(departureSeconds, departureSeconds[0]),
  }));
  return encodeSection(tripsSection, {
    patternIndexes: patterns.flatMap((pattern, patternIndex) =>
      pattern.trips.map(() => patternIndex),
    ),
    serviceIndexes: trips.map(({ serviceIndex }) => serviceIndex),
    startSeconds: trips.map(({ departureSeconds }) => departureSeconds[0]),
    arrivalProfileStarts: profileStarts.map(({ arrival }) => arrival),
    departureProfileStarts: profileStarts.map(({ departure }) => departure),
    profileSeconds: profiles.values,
    wheelchairAccessible: trips.map((trip) => encodeTristate(trip.wheelchairAccessible)),
    bikesAllowed: trips.map((trip) => encodeTristate(trip.bikesAllowed)),
    nextBlockTripIndexes: linkBlockTrips(trips),
  });
}

export function compileTripDetails(patterns: readonly TripPattern[]): EncodedSection {
  const trips = patterns.flatMap((pattern) => pattern.trips);
  const ids = trips.map(({ id }) => id);
  const headsignIndexes = new Map<string, number>();
  const sequences = new SequencePool();

  return encodeSection(tripDetailsSection, {
    ids,
    idSortOrder: buildSortOrder(ids),
    headsignIndexes: trips.map(({ headsign }) => internString(headsignIndexes, headsign)),
    outwardHeadsignIndexes: trips.map((trip) =>
      internString(headsignIndexes, (trip.outward ?? trip).headsign),
    ),
    turningIndexes: trips.map(({ outward }) => outward?.turningIndex ?? 0),
    headsigns: [...headsignIndexes.keys()],
    stopSequenceStarts: trips.map(({ stopSequences }) =>
      stopSequences === undefined ? -1 : sequences.addSequence(stopSequences),
    ),
    stopSequences: sequences.values,
  });
}

export function compileInSeatTransfers(patterns: readonly TripPattern[]): EncodedSection[] {
  const trips = patterns.flatMap((pattern) => pattern.trips);
  if (trips.every(({ inSeatTripIds }) => inSeatTripIds === undefined)) return [];
  const tripIndexes = new Map(trips.map(({ id }, tripIndex) => [id, tripIndex]));
  const { offsets, values } = flattenRows(
    trips.map(({ inSeatTripIds = [] }) => inSeatTripIds.flatMap((id) => tripIndexes.get(id) ?? [])),
  );
  return [encodeSection(inSeatTransfersSection, { offsets, toTripIndexes: values })];
}
