import { getDistanceMetres, type Place } from "@thonder/domain";

import { listCarParks } from "../../places";
import type { Ride } from "../../routing";
import { getOverlandDistanceMetres } from "../../streets";
import { getPlaceWaypoint, type PlanContext } from "../planContext";
import {
  findVehicleRoutes,
  getDirectDistanceMetres,
  getStreetSpanMetres,
  getTransitSpanMetres,
  type VehicleRoute,
} from "../vehicleRoutes";

// Distances are straight lines around any lough, except for MAX_DRIVE_METRES.
const MIN_DRIVE_METRES = 400;
const MAX_DRIVE_METRES = 60_000;
const MIN_TRANSIT_METRES = 1000;
const MAX_DRIVE_PER_TRANSIT_METRE = 4;
const MAX_DRIVE_PER_SINGLE_STOP_METRE = 2;
/** A drive of up to this share of the direct line may lead in any direction. */
const LOCAL_DRIVE_SHARE = 0.3;
/** After a longer drive, the way through the site may exceed the direct line by this factor. */
const MAX_DETOUR_FACTOR = 1.2;
const MAX_SITE_COUNT = 8;

export interface Drive {
  carPark: Place;
  route: VehicleRoute;
}

function hasEnoughTransit(
  driveMetres: number,
  transitMetres: number,
  maxDrivePerMetre: number,
): boolean {
  return transitMetres >= MIN_TRANSIT_METRES && driveMetres <= transitMetres * maxDrivePerMetre;
}

/** Rejects a long drive that is followed by a short ride, and more strictly by a ride of one stop. */
export function justifiesDrive(context: PlanContext, rides: readonly Ride[]): boolean {
  const isSingleStop =
    rides.length === 1 && rides[0].toPatternStopIndex === rides[0].fromPatternStopIndex + 1;
  return hasEnoughTransit(
    getStreetSpanMetres(context, "from", rides),
    getTransitSpanMetres(context.dataset, rides),
    isSingleStop ? MAX_DRIVE_PER_SINGLE_STOP_METRE : MAX_DRIVE_PER_TRANSIT_METRE,
  );
}

/** Returns the drives to the nearest sites that lie on the way, quickest first. */
export function findEligibleDrives(
  context: PlanContext,
  hasService: (carPark: Place) => boolean,
): Drive[] {
  const { dataset, from, to } = context;
  const [origin] = from.waypoints;
  const directMetres = getDirectDistanceMetres(context);

  const sites = listCarParks(dataset)
    .filter(
      ({ place }) => getDistanceMetres(origin, place) < Math.min(directMetres, MAX_DRIVE_METRES),
    )
    .map(({ place }) => ({ place, driveMetres: getOverlandDistanceMetres(origin, place) }))
    .filter(({ place, driveMetres }) => {
      const onwardMetres = getOverlandDistanceMetres(place, to.waypoints[0]);
      return (
        driveMetres >= MIN_DRIVE_METRES &&
        driveMetres < directMetres &&
        (driveMetres <= directMetres * LOCAL_DRIVE_SHARE ||
          driveMetres + onwardMetres <= directMetres * MAX_DETOUR_FACTOR) &&
        hasEnoughTransit(driveMetres, onwardMetres, MAX_DRIVE_PER_TRANSIT_METRE)
      );
    })
    .sort((first, second) => first.driveMetres - second.driveMetres);

  const carParks: Place[] = [];
  for (const { place } of sites)
    if (carParks.length < MAX_SITE_COUNT && hasService(place)) carParks.push(place);
  return findVehicleRoutes(dataset, origin, carParks.map(getPlaceWaypoint), {
    mode: "car",
    field: "from",
    maxDistanceMetres: MAX_DRIVE_METRES,
  })
    .flatMap((route, index) => (route === null ? [] : [{ carPark: carParks[index], route }]))
    .sort((first, second) => first.route.durationSeconds - second.route.durationSeconds);
}
