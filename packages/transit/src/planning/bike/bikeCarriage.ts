import type { Dataset } from "../../dataset";
import type { Ride, TripFilter } from "../../routing";
import { getDepartureSeconds, getTripBikesAllowed, getTripStopCount } from "../../timetable";

/** Bikes are not carried on weekday trains before 09:30. */
const WEEKDAY_BAN_END_SECONDS = 9.5 * 3600;
/** Day 0, 1970-01-01, was a Thursday. */
const WEEKEND_DAY_REMAINDERS = [2, 3];

function canBoardWithBike(
  dataset: Dataset,
  tripIndex: number,
  serviceDay: number,
  patternStopIndex: number,
): boolean {
  if (getTripBikesAllowed(dataset, tripIndex) === false) return false;
  return (
    WEEKEND_DAY_REMAINDERS.includes(serviceDay % 7) ||
    getDepartureSeconds(dataset, tripIndex, patternStopIndex) >= WEEKDAY_BAN_END_SECONDS
  );
}

/** Accepts the trains that take a bike from at least their last boarding point. */
export function createBikeTripFilter(dataset: Dataset): TripFilter {
  return {
    key: "bike",
    acceptsTrip: (tripIndex, serviceDay) =>
      canBoardWithBike(dataset, tripIndex, serviceDay, getTripStopCount(dataset, tripIndex) - 2),
  };
}

/** A train that sets out during the ban takes bikes at its calls from 09:30. */
export function allowsBike(dataset: Dataset, ride: Ride): boolean {
  return canBoardWithBike(dataset, ride.tripIndex, ride.serviceDay, ride.fromPatternStopIndex);
}
