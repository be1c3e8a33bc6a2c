import { getDistanceMetres, type Place, TRANSIT_MODES } from "@thonder/domain";

import { findStopsNear } from "../../streets";
import { createUsableStopFilter } from "../createUsableStopFilter";
import { getPlaceWaypoint, type PlanContext } from "../planContext";
import type { SearchVariant } from "../searchVariant";
import {
  addLegFields,
  createPause,
  findVehicleRoutes,
  joinRoutes,
  listConnectionsVia,
  type SiteRoute,
} from "../vehicleRoutes";
import { listWalkConnections } from "../walkVariant";
import { type Drive, findEligibleDrives, justifiesDrive } from "./findEligibleDrives";

const PARKING_SECONDS = 5 * 60;
const COLLECTION_SECONDS = 2 * 60;
const MAX_SITE_WALK_METRES = 600;
/** Sites within this drive of the nearest one count as equally local. */
const LOCAL_SITE_SECONDS = 7 * 60;
/** The car is wherever the traveller left it, so this only bounds the street search. */
const MAX_RETURN_DRIVE_METRES = 500_000;
/** A destination this close to the car needs no drive. */
const SAME_SITE_METRES = 100;

/** Park and ride on its own goes on by any transit mode, since it is never the car alone. */
function withTransitModes(context: PlanContext): PlanContext {
  return context.rules.modes.length > 0
    ? context
    : { ...context, rules: { ...context.rules, modes: TRANSIT_MODES } };
}

function addParking({ carPark, route }: Drive): SiteRoute {
  const parts = [addLegFields(route, () => ({ carPark })), createPause(PARKING_SECONDS)];
  return { site: carPark, route: joinRoutes("from", parts) };
}

/**
 * Returns a variant for the local sites and one for those further on. In a single search the
 * furthest site would nearly always win, because a car is faster than a bus.
 */
export function listOutwardVariants(requestContext: PlanContext): SearchVariant[] {
  const context = withTransitModes(requestContext);
  const { dataset, rules } = context;
  const isUsable = createUsableStopFilter(dataset, rules);
  const drives = findEligibleDrives(context, (carPark) =>
    findStopsNear(dataset, carPark, MAX_SITE_WALK_METRES).some(({ stopIndex }) =>
      isUsable(stopIndex),
    ),
  );
  if (drives.length === 0) return [];

  const maxLocalSeconds = drives[0].route.durationSeconds + LOCAL_SITE_SECONDS;
  const localDrives = drives.filter(({ route }) => route.durationSeconds <= maxLocalSeconds);
  const egress = listWalkConnections(context, "to");
  return [localDrives, drives.slice(localDrives.length)].map((group) => ({
    rules,
    vehicle: "car",
    access: listConnectionsVia(context, "from", group.map(addParking), MAX_SITE_WALK_METRES),
    egress,
    directRoutes: [],
    acceptsJourney: ({ rides }) => justifiesDrive(context, rides),
  }));
}

/** Returns the variant that takes transit back to `carPark` and drives on from there. */
export function createReturnVariant(requestContext: PlanContext, carPark: Place): SearchVariant {
  const context = withTransitModes(requestContext);
  const { dataset, rules, to } = context;
  const variant = { rules, access: listWalkConnections(context, "from"), directRoutes: [] };
  if (getDistanceMetres(to.place, carPark) <= SAME_SITE_METRES)
    return { ...variant, egress: listWalkConnections(context, "to") };

  const [route] = findVehicleRoutes(dataset, to.waypoints[0], [getPlaceWaypoint(carPark)], {
    mode: "car",
    field: "to",
    maxDistanceMetres: MAX_RETURN_DRIVE_METRES,
  });
  // A traveller who is already at the site needs no transit, and the car alone is not offered.
  if (route === null || getDistanceMetres(context.from.place, carPark) <= MAX_SITE_WALK_METRES / 2)
    return { ...variant, egress: [] };
  const drive = joinRoutes("to", [
    addLegFields(route, () => ({ carPark })),
    createPause(COLLECTION_SECONDS),
  ]);
  return {
    ...variant,
    egress: listConnectionsVia(
      context,
      "to",
      [{ site: carPark, route: drive }],
      rules.maxWalkMetres,
    ),
  };
}
