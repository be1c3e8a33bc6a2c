import {
  getWalkLimitMetres,
  type PlanRequest,
  TRANSIT_MODES,
  type TransitMode,
} from "@thonder/domain";

import type { Dataset } from "../dataset";
import type { TransferRules, TripFilter } from "../routing";
import { getLineMode, getTripLineIndex, getTripWheelchairAccessible } from "../timetable";

export const MAX_CHANGE_COUNT = 5;
const CHANGE_SECONDS = 2 * 60;
const ACCESSIBLE_MIN_CHANGE_SECONDS = 10 * 60;
const KPH_PER_METRE_PER_SECOND = 3.6;

export interface TravelRules extends TransferRules {
  modes: readonly TransitMode[];
  /** Excludes the trips that are marked as not wheelchair accessible. */
  requiresAccessibleTrips: boolean;
}

export function getTravelRules(
  request: Pick<
    PlanRequest,
    "modes" | "accessible" | "maxWalkMetres" | "walkSpeedKph" | "extraChangeMinutes"
  >,
): TravelRules {
  const { accessible } = request;
  return {
    modes: TRANSIT_MODES.filter((mode) => request.modes.includes(mode)),
    walkMetresPerSecond: request.walkSpeedKph / KPH_PER_METRE_PER_SECOND,
    maxWalkMetres: getWalkLimitMetres(request),
    changeSeconds: CHANGE_SECONDS + request.extraChangeMinutes * 60,
    minChangeSeconds: accessible ? ACCESSIBLE_MIN_CHANGE_SECONDS : 0,
    requiresStepFreeWalks: accessible,
    requiresStepFreeStops: accessible,
    requiresAccessibleTrips: accessible,
  };
}

/** Returns the filter for the trips that pass `rules` and `extraFilter`, or none if all trips do. */
export function createTripFilter(
  dataset: Dataset,
  { modes, requiresAccessibleTrips }: TravelRules,
  extraFilter?: TripFilter,
): TripFilter | undefined {
  if (modes.length === TRANSIT_MODES.length && !requiresAccessibleTrips) return extraFilter;
  return {
    key: `${modes.join()}:${requiresAccessibleTrips}:${extraFilter?.key}`,
    acceptsTrip: (tripIndex, serviceDay) =>
      modes.includes(getLineMode(dataset, getTripLineIndex(dataset, tripIndex))) &&
      !(requiresAccessibleTrips && getTripWheelchairAccessible(dataset, tripIndex) === false) &&
      extraFilter?.acceptsTrip(tripIndex, serviceDay) !== false,
  };
}
