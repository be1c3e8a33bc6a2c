import { gunzipSync } from "node:zlib";

import type { SnapshotFeedType } from "@thonder/domain";
import {
  type Dataset,
  listFeedSourceIds,
  readRealtimeFeed,
  type RealtimeFeed,
} from "@thonder/transit";

import { type FeedSnapshot, getSnapshotId } from "./realtimeRecords";
import type { SnapshotRepository } from "./realtimeRepository";

export type FeedLoader = () => Promise<RealtimeFeed[]>;

function isSameSnapshot(first: FeedSnapshot, second: FeedSnapshot): boolean {
  return (
    first.datasetVersion === second.datasetVersion &&
    Buffer.compare(first.gzippedMessage, second.gzippedMessage) === 0
  );
}

/** Returns a function that reads the stored feeds. An unchanged snapshot gives the same object. */
export function createFeedLoader(
  dataset: Dataset,
  snapshots: SnapshotRepository,
  feedTypes: readonly SnapshotFeedType[],
): FeedLoader {
  const decodedById = new Map<string, { snapshot: FeedSnapshot; feed: RealtimeFeed }>();

  async function loadFeed(sourceId: string, type: SnapshotFeedType): Promise<RealtimeFeed | null> {
    const snapshotId = getSnapshotId(sourceId, type);
    const snapshot = (await snapshots.get(snapshotId))?.value;
    if (snapshot === undefined) return null;
    const decoded = decodedById.get(snapshotId);
    if (decoded && isSameSnapshot(decoded.snapshot, snapshot)) return decoded.feed;

    const feed = readRealtimeFeed(dataset, sourceId, type, gunzipSync(snapshot.gzippedMessage));
    // A new timetable may reuse trip ids, and an old cancellation would then hit another trip.
    if (type === "tripUpdates" && snapshot.datasetVersion !== dataset.stamp.datasetVersion)
      feed.items = [];
    decodedById.set(snapshotId, { snapshot, feed });
    return feed;
  }

  return async () => {
    const feeds = await Promise.all(
      feedTypes.flatMap((type) =>
        listFeedSourceIds(dataset, type).map((sourceId) => loadFeed(sourceId, type)),
      ),
    );
    return feeds.filter((feed) => feed !== null);
  };
}
