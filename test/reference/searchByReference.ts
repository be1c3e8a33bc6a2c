import { SECOND_MS } from "@thonder/domain";
import {
  type Dataset,
  EMPTY_OVERLAY,
  FOOTPATH_UNUSABLE,
  footpathsSection,
  getStopStepFree,
  type JourneyQuery,
  type RealtimeOverlay,
  type StopAccess,
  type TransferRules,
} from "@thonder/transit";

import { type Call, getQuerySpan, listVehicleCalls } from "./listVehicleCalls";

interface JourneyTimes {
  departureMs: number;
  arrivalMs: number;
  changeCount: number;
}

/** Per stop: the partial journeys that end there. */
type Bags = Map<number, JourneyTimes[]>;

function dominates(first: JourneyTimes, second: JourneyTimes): boolean {
  return (
    first.departureMs >= second.departureMs &&
    first.arrivalMs <= second.arrivalMs &&
    first.changeCount <= second.changeCount
  );
}

function addToBag(bags: Bags, stopIndex: number, times: JourneyTimes): void {
  const bag = bags.get(stopIndex) ?? [];
  if (!bag.some((other) => dominates(other, times)))
    bags.set(stopIndex, [...bag.filter((other) => !dominates(times, other)), times]);
}

export function isStopAllowed(dataset: Dataset, rules: TransferRules, stopIndex: number): boolean {
  return !rules.requiresStepFreeStops || getStopStepFree(dataset, stopIndex) !== false;
}

/** Returns the stops that can be boarded after alighting at `stopIndex`, and after how long. */
export function listChanges(
  dataset: Dataset,
  rules: TransferRules,
  stopIndex: number,
): StopAccess[] {
  const footpaths = dataset.getSection(footpathsSection);
  const distances = rules.requiresStepFreeWalks
    ? footpaths.stepFreeDistancesMetres
    : footpaths.distancesMetres;
  const changes: StopAccess[] = [];
  for (
    let index = footpaths.offsets[stopIndex];
    index < footpaths.offsets[stopIndex + 1];
    index++
  ) {
    if (
      distances[index] > rules.maxWalkMetres ||
      footpaths.minTransferSeconds[index] === FOOTPATH_UNUSABLE
    )
      continue;
    changes.push({
      stopIndex: footpaths.toStopIndexes[index],
      durationSeconds: Math.max(
        Math.ceil(distances[index] / rules.walkMetresPerSecond) + rules.changeSeconds,
        rules.minChangeSeconds,
        footpaths.minTransferSeconds[index],
      ),
    });
  }
  return changes;
}

function rideEveryVehicle(vehicles: Call[][], boardings: Bags, changeCount: number): Bags {
  const arrivals: Bags = new Map();
  for (const calls of vehicles) {
    let departureMs = -Infinity;
    for (const call of calls) {
      if (call.canAlight && departureMs > -Infinity)
        addToBag(arrivals, call.stopIndex, { departureMs, arrivalMs: call.arrivalMs, changeCount });
      for (const times of boardings.get(call.stopIndex) ?? []) {
        if (call.canBoard && times.arrivalMs <= call.departureMs)
          departureMs = Math.max(departureMs, times.departureMs);
      }
    }
  }
  return arrivals;
}

function extendBag(
  bag: JourneyTimes[],
  { stopIndex, durationSeconds }: StopAccess,
  results: Bags,
): void {
  for (const times of bag)
    addToBag(results, stopIndex, {
      ...times,
      arrivalMs: times.arrivalMs + durationSeconds * SECOND_MS,
    });
}

/**
 * The specification of `findOptimalJourneys`. Each round rides every vehicle, always forward in
 * time, with no patterns, pruning or reuse.
 */
export function searchByReference(
  dataset: Dataset,
  query: JourneyQuery,
  overlay: RealtimeOverlay = EMPTY_OVERLAY,
): JourneyTimes[] {
  const { transferRules: rules } = query;
  const [startMs, endMs] = getQuerySpan(query);
  const vehicles = listVehicleCalls(dataset, overlay, query).map((calls) =>
    calls.filter(({ stopIndex }) => isStopAllowed(dataset, rules, stopIndex)),
  );

  let boardings: Bags = new Map();
  for (const call of vehicles.flat()) {
    for (const { stopIndex, durationSeconds } of query.access) {
      const departureMs = call.departureMs - durationSeconds * SECOND_MS;
      if (stopIndex === call.stopIndex && departureMs >= startMs)
        addToBag(boardings, stopIndex, {
          departureMs,
          arrivalMs: call.departureMs,
          changeCount: 0,
        });
    }
  }

  const destinationIndex = -1;
  const results: Bags = new Map();
  for (let changeCount = 0; changeCount <= query.maxChangeCount; changeCount++) {
    const arrivals = rideEveryVehicle(vehicles, boardings, changeCount);
    for (const { stopIndex, durationSeconds } of query.egress)
      extendBag(
        arrivals.get(stopIndex) ?? [],
        { stopIndex: destinationIndex, durationSeconds },
        results,
      );
    boardings = new Map();
    for (const [stopIndex, bag] of arrivals)
      for (const change of listChanges(dataset, rules, stopIndex))
        extendBag(bag, change, boardings);
  }

  const getOffsetMs = ({ departureMs, arrivalMs }: JourneyTimes): number =>
    query.timeMode === "depart" ? departureMs - startMs : endMs - arrivalMs;
  return (results.get(destinationIndex) ?? [])
    .filter(
      (times) => times.arrivalMs <= endMs && getOffsetMs(times) <= query.windowSeconds * SECOND_MS,
    )
    .sort(
      (first, second) =>
        first.departureMs - second.departureMs || first.arrivalMs - second.arrivalMs,
    );
}
