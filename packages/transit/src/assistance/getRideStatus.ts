import type { RideUpdate } from "@thonder/domain";

import { type RealtimeOverlay, StopTimeState } from "../realtime/realtimeOverlay";
import type { TripRun } from "../realtime/tripRun";
import type { Ride } from "../routing";

interface RunSpan extends TripRun, Pick<Ride, "fromPatternStopIndex" | "toPatternStopIndex"> {
  staysOnBoard?: boolean;
}

/** A skipped stop does not affect a traveller who stays on board there, before or after `ride`. */
export function getRideStatus(
  overlay: RealtimeOverlay,
  ride: RunSpan,
  nextRide?: RunSpan | null,
): RideUpdate["status"] {
  const prediction = overlay.findPrediction(ride.tripIndex, ride.serviceDay);
  if (prediction === undefined) return "running";
  if (prediction.cancelled) return "cancelled";
  const isSkipped = (patternStopIndex: number): boolean =>
    prediction.stopTimeStates[patternStopIndex] === StopTimeState.skipped;
  if (!ride.staysOnBoard && isSkipped(ride.fromPatternStopIndex)) return "boardingSkipped";
  if (!nextRide?.staysOnBoard && isSkipped(ride.toPatternStopIndex)) return "alightingSkipped";
  return "running";
}
