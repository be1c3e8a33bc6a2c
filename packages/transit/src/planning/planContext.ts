import { type Place, type PlanRequest, type Position, toEpochMs } from "@thonder/domain";

import type { Dataset } from "../dataset";
import { findPlaceStopIndexes } from "../places";
import type { RealtimeOverlay } from "../realtime/realtimeOverlay";
import {
  getStationIndex,
  getStopId,
  getStopName,
  getStopPosition,
  stopsSection,
} from "../timetable";
import { getTravelRules, type TravelRules } from "./travelRules";

/** Each waypoint of an endpoint costs one street search. */
const MAX_WAYPOINT_COUNT = 3;

/** One end of a street leg. */
export interface Waypoint extends Position {
  name: string;
  stopId: string | null;
}

export type EndpointField = "from" | "to";

interface Endpoint {
  place: Place;
  /** The boarding points that count as being at the place. */
  stopIndexes: number[];
  /** Where walks start or end: the place itself, or the main stations of a town. Never empty. */
  waypoints: Waypoint[];
}

export interface PlanContext extends Record<EndpointField, Endpoint> {
  dataset: Dataset;
  overlay: RealtimeOverlay;
  request: PlanRequest;
  timeMs: number;
  rules: TravelRules;
}

export function getStopWaypoint(dataset: Dataset, stopIndex: number): Waypoint {
  const { lat, lon } = getStopPosition(dataset, stopIndex);
  return { lat, lon, name: getStopName(dataset, stopIndex), stopId: getStopId(dataset, stopIndex) };
}

export function getPlaceWaypoint({ lat, lon, name }: Place): Waypoint {
  return { lat, lon, name, stopId: null };
}

function createEndpoint(dataset: Dataset, place: Place, stopIndexes: number[]): Endpoint {
  if (stopIndexes.length === 0) return { place, stopIndexes, waypoints: [getPlaceWaypoint(place)] };
  // One stand of a station is its own waypoint, so that walks are measured from it.
  if (stopIndexes.length === 1)
    return { place, stopIndexes, waypoints: [getStopWaypoint(dataset, stopIndexes[0])] };
  const { isStation } = dataset.getSection(stopsSection);
  const waypoints = [
    ...new Set(stopIndexes.map((stopIndex) => getStationIndex(dataset, stopIndex))),
  ]
    .filter((stopIndex, index) => index === 0 || isStation[stopIndex] === 1)
    .slice(0, MAX_WAYPOINT_COUNT)
    .map((stopIndex) => getStopWaypoint(dataset, stopIndex));
  return { place, stopIndexes, waypoints };
}

export function createPlanContext(
  dataset: Dataset,
  request: PlanRequest,
  overlay: RealtimeOverlay,
): PlanContext {
  const places = [request.from, request.to];
  const stopLists = places.map((place) => findPlaceStopIndexes(dataset, place) ?? []);
  // Between a town and one of its own stations, the town means its centre.
  const sharesStop = stopLists[0].some((stopIndex) => stopLists[1].includes(stopIndex));
  const [from, to] = places.map((place, index) =>
    createEndpoint(dataset, place, sharesStop && place.kind === "address" ? [] : stopLists[index]),
  );
  return {
    dataset,
    overlay,
    request,
    from,
    to,
    timeMs: toEpochMs(request.time),
    rules: getTravelRules(request),
  };
}
