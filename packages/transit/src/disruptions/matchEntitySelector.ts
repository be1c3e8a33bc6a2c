import { formatEpochDay, type TransitMode } from "@thonder/domain";

import { memoizePerDataset } from "../dataset";
import { getLineOperatorCode } from "../lines";
import type { FeedEntity, FeedTripDescriptor } from "../realtime/decodeFeedMessage";
import { listFrequencyTripIndexes } from "../realtime/frequencyTrips";
import { matchTripDescriptor } from "../realtime/matchTripDescriptor";
import type { FeedContext } from "../realtime/realtimeFeed";
import {
  findRouteLineIndex,
  findStopIndex,
  findTripIndex,
  getLineMode,
  getSourceId,
  getTripId,
  getTripLineIndex,
  linesSection,
} from "../timetable";
import { filterCallingLines, type IndexSelector, selectOperators } from "./buildDisruptionScope";

export type FeedAlert = NonNullable<FeedEntity["alert"]>;
type EntitySelector = NonNullable<FeedAlert["informedEntity"]>[number];
type LineSelector = IndexSelector & { lineIndexes: readonly number[] };

const getLineIndexesBySource = memoizePerDataset((dataset) => {
  const { routeIds, routeLineIndexes } = dataset.getSection(linesSection);
  const lineIndexesBySource = new Map<string, Set<number>>();
  for (const [routeIndex, lineIndex] of routeLineIndexes.entries()) {
    const sourceId = getSourceId(routeIds.get(routeIndex));
    const lineIndexes = lineIndexesBySource.get(sourceId) ?? new Set();
    lineIndexesBySource.set(sourceId, lineIndexes.add(lineIndex));
  }
  return lineIndexesBySource;
});

/** The dataset keeps modes, not `route_type`, and many feeds publish their coaches as buses. */
function listRouteTypeModes(routeType: number): TransitMode[] {
  const extendedGroup = Math.floor(routeType / 100);
  if (routeType === 3 || extendedGroup === 7) return ["bus", "coach"];
  if (extendedGroup === 2) return ["coach"];
  return routeType <= 2 || [1, 4, 9].includes(extendedGroup) ? ["rail"] : [];
}

function matchTrip(context: FeedContext, trip: FeedTripDescriptor): LineSelector {
  const { dataset, sourceId } = context;
  const run = matchTripDescriptor(context, trip);
  if (typeof run === "object") {
    return {
      lineIndexes: [getTripLineIndex(dataset, run.tripIndex)],
      tripId: getTripId(dataset, run.tripIndex),
      ...(trip.startDate && { serviceDate: formatEpochDay(run.serviceDay) }),
    };
  }
  if (trip.startDate && run !== "ambiguousTrip") return { lineIndexes: [] };
  // Without a date, an alert may name a trip that runs on a later day, or all runs of a frequency.
  const tripId = `${sourceId}:${trip.tripId}`;
  const tripIndex = findTripIndex(dataset, tripId);
  if (tripIndex !== -1) return { lineIndexes: [getTripLineIndex(dataset, tripIndex)], tripId };
  const runIndexes = listFrequencyTripIndexes(dataset, tripId).slice(0, 1);
  return { lineIndexes: runIndexes.map((index) => getTripLineIndex(dataset, index)) };
}

function matchLines(context: FeedContext, entity: EntitySelector): LineSelector {
  const { dataset, sourceId } = context;
  const { agencyId, routeType, trip } = entity;
  if (trip?.tripId || trip?.startTime) return matchTrip(context, trip);
  const routeId = entity.routeId || trip?.routeId;
  if (routeId) {
    const lineIndex = findRouteLineIndex(dataset, `${sourceId}:${routeId}`);
    return { lineIndexes: lineIndex === -1 ? [] : [lineIndex] };
  }
  // The importer prefixes an `agency_id` that two sources share, and replaces a missing one.
  const operatorCodes = agencyId ? [agencyId, `${sourceId}-${agencyId}`, sourceId] : null;
  const modes = routeType === undefined ? null : listRouteTypeModes(routeType);
  const lineIndexes = [...(getLineIndexesBySource(dataset).get(sourceId) ?? [])].filter(
    (lineIndex) =>
      (!operatorCodes || operatorCodes.includes(getLineOperatorCode(dataset, lineIndex))) &&
      (!modes || modes.includes(getLineMode(dataset, lineIndex))),
  );
  return { lineIndexes };
}

/** Returns no selector when `entity` is empty or names something that the dataset lacks. */
export function matchEntitySelector(context: FeedContext, entity: EntitySelector): IndexSelector[] {
  const { dataset, sourceId } = context;
  const { agencyId, routeId, routeType, trip, stopId } = entity;
  const selector = matchLines(context, entity);
  if (selector.lineIndexes.length === 0) return [];
  if (stopId) {
    const stopIndex = findStopIndex(dataset, `${sourceId}:${stopId}`);
    if (stopIndex === -1) return [];
    const lineIndexes = filterCallingLines(dataset, selector.lineIndexes, [stopIndex]);
    return [{ ...selector, lineIndexes, stopIndexes: [stopIndex] }];
  }
  if (routeId || trip?.tripId || trip?.routeId || routeType !== undefined) return [selector];
  return agencyId ? selectOperators(dataset, selector.lineIndexes) : [];
}
