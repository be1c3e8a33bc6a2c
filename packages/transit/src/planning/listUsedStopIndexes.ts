import { getLiveStopIndexes } from "../realtime/tripRun";
import type { Ride } from "../routing";
import type { PlanContext } from "./planContext";

/** Returns the stops where the traveller boards or alights, after any platform change. */
export function listUsedStopIndexes(
  { dataset, overlay }: PlanContext,
  rides: readonly Ride[],
): number[] {
  const usedStopIndexes: number[] = [];
  for (const [index, ride] of rides.entries()) {
    const prediction = overlay.findPrediction(ride.tripIndex, ride.serviceDay);
    const stopIndexes = getLiveStopIndexes(dataset, ride.tripIndex, prediction);
    if (!ride.staysOnBoard) usedStopIndexes.push(stopIndexes[ride.fromPatternStopIndex]);
    if (!rides.at(index + 1)?.staysOnBoard)
      usedStopIndexes.push(stopIndexes[ride.toPatternStopIndex]);
  }
  return usedStopIndexes;
}
