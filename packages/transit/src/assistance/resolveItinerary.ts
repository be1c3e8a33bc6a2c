import {
  type EndpointRequest,
  isMissedChange,
  type Itinerary,
  listChanges,
  SECOND_MS,
} from "@thonder/domain";

import type { Dataset } from "../dataset";
import { buildItinerary } from "../planning/buildItinerary";
import { createTransitCandidate } from "../planning/candidate";
import { createPlanContext, type PlanContext } from "../planning/planContext";
import { listWalkConnections } from "../planning/walkVariant";
import { EMPTY_OVERLAY, type RealtimeOverlay } from "../realtime/realtimeOverlay";
import type { Ride } from "../routing";
import { findChangeMetres, getTransferTables } from "../routing/transferTable";
import { getRideStatus } from "./getRideStatus";
import { matchRides } from "./matchRides";

/** Returns null when the rules allow no change between the two rides' stops. */
function findTransferMetres(
  { dataset, rules }: PlanContext,
  previous: Ride | undefined,
  ride: Ride,
): number | null {
  if (previous === undefined || ride.staysOnBoard) return 0;
  const { forward } = getTransferTables(dataset, rules);
  return findChangeMetres(forward, previous.toStopIndex, ride.fromStopIndex);
}

function connectRides(context: PlanContext, matches: readonly (Ride | null)[]): Ride[] | null {
  const rides: Ride[] = [];
  for (const [index, ride] of matches.entries()) {
    if (ride === null || getRideStatus(context.overlay, ride, matches[index + 1]) !== "running")
      return null;
    const transferMetres = findTransferMetres(context, rides.at(-1), ride);
    if (transferMetres === null) return null;
    rides.push({ ...ride, transferMetres });
  }
  return rides;
}

/**
 * Builds the itinerary that takes exactly the given rides and walks between them, whether or not a
 * search would select it. Returns null when a ride, walk or change is no longer possible.
 */
export function resolveItinerary(
  dataset: Dataset,
  { rides: references, ...options }: EndpointRequest<"resolveItinerary">,
  overlay: RealtimeOverlay = EMPTY_OVERLAY,
): Itinerary | null {
  const context = createPlanContext(
    dataset,
    { ...options, time: references[0].depart, timeMode: "depart" },
    overlay,
  );
  const rides = connectRides(context, matchRides(dataset, overlay, references, 0));
  if (rides === null) return null;

  const [firstRide, lastRide] = [rides[0], rides[rides.length - 1]];
  const access = listWalkConnections(context, "from").find(
    ({ stopIndex }) => stopIndex === firstRide.fromStopIndex,
  );
  const egress = listWalkConnections(context, "to").find(
    ({ stopIndex }) => stopIndex === lastRide.toStopIndex,
  );
  if (access === undefined || egress === undefined) return null;

  const journey = {
    departureMs: firstRide.departureMs - access.durationSeconds * SECOND_MS,
    arrivalMs: lastRide.arrivalMs + egress.durationSeconds * SECOND_MS,
    changeCount: rides.filter(({ staysOnBoard }) => !staysOnBoard).length - 1,
    access,
    rides,
    egress,
  };
  const itinerary = buildItinerary(
    context,
    createTransitCandidate(context, journey, context.rules),
  );
  return listChanges(itinerary.legs).some(isMissedChange) ? null : itinerary;
}
