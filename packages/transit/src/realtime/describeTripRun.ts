import type { Line, Trip } from "@thonder/domain";

import type { Dataset } from "../dataset";
import { getLine, getLineMode, getTripHeadsign, getTripId, getTripLineIndex } from "../timetable";
import { formatCachedEpochDay } from "./cachedTimeFormats";
import type { RealtimeOverlay } from "./realtimeOverlay";
import type { TripRun } from "./tripRun";

type TripRunFields = Line &
  Pick<Trip, "mode" | "tripId" | "serviceDate" | "headsign" | "vehicleId">;

/** Returns the fields that identify a run as it leaves `patternStopIndex`. */
export function describeTripRun(
  dataset: Dataset,
  overlay: RealtimeOverlay,
  { tripIndex, serviceDay }: TripRun,
  patternStopIndex: number,
): TripRunFields {
  const lineIndex = getTripLineIndex(dataset, tripIndex);
  return {
    mode: getLineMode(dataset, lineIndex),
    tripId: getTripId(dataset, tripIndex),
    serviceDate: formatCachedEpochDay(serviceDay),
    headsign: getTripHeadsign(dataset, tripIndex, patternStopIndex),
    vehicleId: overlay.findVehicleId(tripIndex, serviceDay),
    ...getLine(dataset, lineIndex),
  };
}
