import { findStopsNear, type StopDistance } from "../../streets";
import { getStationIndex, stopsSection, tripPatternsSection } from "../../timetable";
import { createUsableStopFilter } from "../createUsableStopFilter";
import type { EndpointField, PlanContext, Waypoint } from "../planContext";

// Distances are straight lines.
const MIN_RIDE_METRES = 300;
const MAX_RIDE_METRES = 7500;
/** Counting stops, not metres, gives a wide range in the country and a cheap search in a city. */
const NEARBY_STOP_COUNT = 250;

/** Both own-bike variants of one request start from the same waypoint. */
const stopsByWaypoint = new WeakMap<Waypoint, StopDistance[]>();

/** Returns the usable stops among the nearest ones, and those of the nearest station. */
function listCandidates(context: PlanContext, field: EndpointField): StopDistance[] {
  const { dataset, rules } = context;
  const { isStation } = dataset.getSection(stopsSection);
  const isUsable = createUsableStopFilter(dataset, rules);
  const [waypoint] = context[field].waypoints;
  const stops = stopsByWaypoint.get(waypoint) ?? findStopsNear(dataset, waypoint, MAX_RIDE_METRES);
  stopsByWaypoint.set(waypoint, stops);
  const stationStop = stops.find(
    ({ stopIndex }) => isUsable(stopIndex) && isStation[getStationIndex(dataset, stopIndex)] === 1,
  );
  const stationIndex = stationStop && getStationIndex(dataset, stationStop.stopIndex);
  return stops.filter(
    ({ stopIndex }, rank) =>
      isUsable(stopIndex) &&
      (rank < NEARBY_STOP_COUNT || getStationIndex(dataset, stopIndex) === stationIndex),
  );
}

/** Returns the nearest stop of each trip pattern in range, unless it is within a short walk. */
export function listStopsInCyclingRange(context: PlanContext, field: EndpointField): number[] {
  const { visitOffsets, visitPatternIndexes } = context.dataset.getSection(tripPatternsSection);
  const patternIndexes = new Set<number>();
  const stopIndexes: number[] = [];
  for (const { stopIndex, distanceMetres } of listCandidates(context, field)) {
    const knownPatternCount = patternIndexes.size;
    for (let index = visitOffsets[stopIndex]; index < visitOffsets[stopIndex + 1]; index++)
      patternIndexes.add(visitPatternIndexes[index]);
    if (distanceMetres >= MIN_RIDE_METRES && patternIndexes.size > knownPatternCount)
      stopIndexes.push(stopIndex);
  }
  return stopIndexes.filter((stopIndex) => !context[field].stopIndexes.includes(stopIndex));
}
