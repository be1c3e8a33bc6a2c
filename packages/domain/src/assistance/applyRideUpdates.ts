import {
  getLegArrival,
  getLegDeparture,
  isTransitLeg,
  type Itinerary,
  type Leg,
  type TransitLeg,
} from "../planning/itinerary";
import { formatInstant, toEpochMs } from "../time/instant";
import type { RideUpdate } from "./ride";

function shiftInstant(instant: string, shiftMs: number): string {
  return formatInstant(toEpochMs(instant) + shiftMs);
}

/** Street legs before the first ride move with its departure, and others with the ride before them. */
function mapRides(
  itinerary: Itinerary,
  mapRide: (ride: TransitLeg, rideIndex: number) => TransitLeg,
): Itinerary {
  const oldRides = itinerary.legs.filter(isTransitLeg);
  if (oldRides.length === 0) return itinerary;
  const newRides = oldRides.map(mapRide);

  let shiftMs = toEpochMs(getLegDeparture(newRides[0])) - toEpochMs(getLegDeparture(oldRides[0]));
  const departAt = shiftInstant(itinerary.departAt, shiftMs);
  const legs: Leg[] = [];
  for (const leg of itinerary.legs) {
    if (isTransitLeg(leg)) {
      const ride = newRides[oldRides.indexOf(leg)];
      shiftMs = toEpochMs(getLegArrival(ride)) - toEpochMs(getLegArrival(leg));
      legs.push(ride);
    } else {
      legs.push({
        ...leg,
        depart: shiftInstant(leg.depart, shiftMs),
        arrive: shiftInstant(leg.arrive, shiftMs),
      });
    }
  }
  return { ...itinerary, legs, departAt, arriveAt: shiftInstant(itinerary.arriveAt, shiftMs) };
}

/** `updates` has one entry per transit leg. A withdrawn ride keeps its former timetable times. */
export function applyRideUpdates(itinerary: Itinerary, updates: readonly RideUpdate[]): Itinerary {
  return mapRides(itinerary, (ride, rideIndex) => {
    const update: RideUpdate | undefined = updates[rideIndex];
    const updatedRide = { ...ride, ...update?.leg };
    return update?.status === "cancelled" || update?.status === "withdrawn"
      ? omitRideLiveData(updatedRide)
      : updatedRide;
  });
}

function omitRideLiveData(ride: TransitLeg): TransitLeg {
  return {
    ...ride,
    expectedDepart: null,
    expectedArrive: null,
    vehicleId: null,
    intermediateStops: ride.intermediateStops.map((stop) => ({ ...stop, expected: null })),
  };
}

/** Returns `itinerary` at its timetable times. */
export function omitLiveData(itinerary: Itinerary): Itinerary {
  return mapRides(itinerary, omitRideLiveData);
}
