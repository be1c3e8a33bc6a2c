import {
  formatRegionalTime,
  isTransitLeg,
  type Itinerary,
  type JourneyOptions,
  type Place,
  type PlanRequest,
  type TransitLeg,
} from "@thonder/domain";

import { joinDetails } from "./format";
import { omitParkAndRide } from "./getReturnSearch";

export type JourneyEnd = "from" | "to";

export function hasRide({ legs }: Itinerary): boolean {
  return legs.some(isTransitLeg);
}

/** Returns "08:33 train" or "08:14 8A bus". A rail line's name would read as its destination. */
export function formatRide({
  mode,
  line,
  depart,
}: Pick<TransitLeg, "mode" | "line" | "depart">): string {
  return joinDetails(
    [formatRegionalTime(depart), mode !== "rail" && line, mode === "rail" ? "train" : mode],
    " ",
  );
}

/** Returns the stop or station at one end of `ride`. */
export function getRidePlace(ride: TransitLeg, end: JourneyEnd): Place {
  const [lat, lon] = ride.geometry[end === "from" ? 0 : ride.geometry.length - 1];
  const id = ride[`${end}PlaceId`];
  const kind = ride.mode === "rail" || id !== ride[`${end}StopId`] ? "station" : "stop";
  return { id, kind, name: ride[`${end}Name`], lat, lon, operatorCodes: [], stepFree: null };
}

/** Returns the stop where the rides of `itinerary` start or end, and the modes used beyond it. */
export function getTransitEnd(
  { legs }: Itinerary,
  end: JourneyEnd,
): { stop: Place; streetModes: string[] } {
  const inwardLegs = end === "from" ? legs : [...legs].reverse();
  const ride = inwardLegs.find(isTransitLeg);
  if (!ride) throw new Error("getTransitEnd requires an itinerary with a transit leg");
  return {
    stop: getRidePlace(ride, end),
    streetModes: inwardLegs.slice(0, inwardLegs.indexOf(ride)).map(({ mode }) => mode),
  };
}

/**
 * Returns the options for searches about the rides of `itinerary`. An end that is reached by bike
 * becomes its stop, and a bike that goes on the train limits the modes to rail.
 */
export function getRideOptions(
  { time, timeMode, ...options }: PlanRequest,
  itinerary: Itinerary,
): JourneyOptions {
  function getEndPlace(end: JourneyEnd): Place {
    const { stop, streetModes } = getTransitEnd(itinerary, end);
    return streetModes.includes("bike") ? stop : options[end];
  }
  const carriesBike = itinerary.legs.some((leg) => !isTransitLeg(leg) && leg.ownBike === "onTrain");
  const usesCar = itinerary.legs.some(({ mode }) => mode === "car");
  const modes = usesCar ? options.modes : omitParkAndRide(options.modes);
  return {
    ...options,
    from: getEndPlace("from"),
    to: getEndPlace("to"),
    modes: carriesBike ? ["rail"] : modes,
  };
}
