import { MINUTE_MS, type RideReference, type RideUpdate, toRideUpdate } from "@thonder/domain";

import type { Dataset } from "../dataset";
import { buildTransitLeg } from "../planning/buildTransitLeg";
import { EMPTY_OVERLAY, type RealtimeOverlay } from "../realtime/realtimeOverlay";
import { getRideStatus } from "./getRideStatus";
import { matchRides } from "./matchRides";

/** A departure that a new timetable moves further than this counts as withdrawn. */
const MAX_RETIMING_MS = 15 * MINUTE_MS;

/** Returns one update per reference, in the same order. */
export function refreshRides(
  dataset: Dataset,
  references: readonly RideReference[],
  overlay: RealtimeOverlay = EMPTY_OVERLAY,
): RideUpdate[] {
  const rides = matchRides(dataset, overlay, references, MAX_RETIMING_MS);
  return rides.map((ride, index) =>
    ride === null
      ? { status: "withdrawn", leg: null }
      : toRideUpdate(
          buildTransitLeg(dataset, overlay, ride),
          getRideStatus(overlay, ride, rides[index + 1]),
        ),
  );
}
