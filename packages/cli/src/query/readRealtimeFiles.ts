import { readFileSync } from "node:fs";
import { extname } from "node:path";

import { ApiError, type SnapshotFeedType } from "@thonder/domain";
import {
  type Dataset,
  decodeFeedMessage,
  listFeedSourceIds,
  readRealtimeFeed,
  type RealtimeFeed,
  RealtimeState,
} from "@thonder/transit";

/** A GTFS-Realtime message without entities reports that no trip has an update. */
function listFeedTypes(path: string, bytes: Uint8Array): SnapshotFeedType[] {
  if (extname(path) === ".json") return ["stationStatus"];
  const { entities } = decodeFeedMessage(bytes);
  const feedTypes: SnapshotFeedType[] = [];
  if (entities.length === 0 || entities.some(({ tripUpdate }) => tripUpdate))
    feedTypes.push("tripUpdates");
  if (entities.some(({ vehicle }) => vehicle)) feedTypes.push("vehiclePositions");
  return feedTypes;
}

/** A file does not name its source, so it is given to the one that matches most of its entities. */
function readRealtimeFile(dataset: Dataset, path: string): RealtimeFeed[] {
  const bytes = readFileSync(path);
  try {
    return listFeedTypes(path, bytes).flatMap((feedType) =>
      listFeedSourceIds(dataset, feedType)
        .map((sourceId) => readRealtimeFeed(dataset, sourceId, feedType, bytes))
        .toSorted((first, second) => second.items.length - first.items.length)
        .slice(0, 1),
    );
  } catch (error) {
    throw error instanceof ApiError ? new ApiError(error.code, `${path}: ${error.message}`) : error;
  }
}

/** Reads GTFS-Realtime files, and GBFS `station_status` files whose names end in `.json`. */
export function readRealtimeFiles(dataset: Dataset, paths: readonly string[]): RealtimeState {
  return new RealtimeState(
    dataset,
    paths.flatMap((path) => readRealtimeFile(dataset, path)),
  );
}
