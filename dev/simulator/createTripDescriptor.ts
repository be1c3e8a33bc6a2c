import { type FeedTripDescriptor, getIdInSource, splitTripId } from "@thonder/transit";

/** Returns the descriptor by which an operator's feed names the dataset's trip `tripId`. */
export function createTripDescriptor(tripId: string, serviceDate: string): FeedTripDescriptor {
  const { baseTripId, startTime } = splitTripId(tripId);
  return {
    tripId: getIdInSource(baseTripId),
    startTime,
    startDate: serviceDate.replaceAll("-", ""),
  };
}
