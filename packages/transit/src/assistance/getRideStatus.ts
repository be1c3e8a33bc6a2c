import type { RideUpdate } from "@thonder/domain";

import { type RealtimeOverlay, StopTimeState } from "../realtime/realtimeOverlay";
import type { Ride } from "../routing";

export function getRideStatus(overlay: RealtimeOverlay, ride: Ride): RideUpdate["status"] {
  const prediction = overlay.findPrediction(ride.tripIndex, ride.serviceDay);
  if (prediction === undefined) return "running";
  const { cancelled, stopTimeStates } = prediction;
  if (cancelled) return "cancelled";
  if (stopTimeStates[ride.fromPatternStopIndex] === StopTimeState.skipped) return "boardingSkipped";
  if (stopTimeStates[ride.toPatternStopIndex] === StopTimeState.skipped) return "alightingSkipped";
  return "running";
}
