import { gzipSync } from "node:zlib";

import {
  ApiError,
  type EndpointRequest,
  type EndpointResponse,
  formatInstant,
  MAX_FEED_CLOCK_SKEW_MS,
  type SnapshotFeedType,
} from "@thonder/domain";
import {
  type Dataset,
  isFeedInFuture,
  listFeedSourceIds,
  readRealtimeFeed,
} from "@thonder/transit";

import { type FeedSnapshot, getSnapshotId, type SnapshotRepository } from "./feedSnapshot";

/** A Firestore document holds at most 1,048,576 bytes. */
const MAX_GZIPPED_BYTES = 1_000_000;

export function assertKnownSource(sourceId: string, sourceIds: readonly string[]): void {
  if (sourceIds.includes(sourceId)) return;
  throw new ApiError(
    "source_not_found",
    `sourceId "${sourceId}" is not a source for this feed; expected one of [${sourceIds.join(", ")}]`,
  );
}

/** Refuses a message that is dated in the future, or is older than the last accepted one. */
export function assertMessageOrder(
  timestampMs: number,
  storedTimestampMs: number | undefined,
  nowMs: number,
): void {
  if (isFeedInFuture(timestampMs, nowMs)) {
    throw new ApiError(
      "feed_in_future",
      `message timestamp ${formatInstant(timestampMs)} is over ${MAX_FEED_CLOCK_SKEW_MS} ms ahead of ${formatInstant(nowMs)}`,
    );
  }
  // A stored message is in the future only after the clock was set back; it must not block the feed.
  if (storedTimestampMs === undefined || isFeedInFuture(storedTimestampMs, nowMs)) return;
  if (timestampMs < storedTimestampMs) {
    throw new ApiError(
      "feed_out_of_order",
      `message timestamp ${formatInstant(timestampMs)} is older than the stored ${formatInstant(storedTimestampMs)}`,
    );
  }
}

function compressMessage(message: Uint8Array): Uint8Array {
  const gzippedMessage = gzipSync(message);
  if (gzippedMessage.length > MAX_GZIPPED_BYTES) {
    throw new ApiError(
      "payload_too_large",
      `message has ${gzippedMessage.length} bytes when gzipped, the limit is ${MAX_GZIPPED_BYTES}`,
    );
  }
  return gzippedMessage;
}

/** Validates a message, and stores it in place of the feed's previous one. */
export async function publishSnapshot(
  { dataset, snapshots }: { dataset: Dataset; snapshots: SnapshotRepository },
  feedType: SnapshotFeedType,
  { sourceId, message }: EndpointRequest<"publishRealtimeFeed">,
  nowMs: number,
): Promise<EndpointResponse<"publishRealtimeFeed">> {
  assertKnownSource(sourceId, listFeedSourceIds(dataset, feedType));
  const { timestampMs, items, skippedCounts } = readRealtimeFeed(
    dataset,
    sourceId,
    feedType,
    message,
  );
  const snapshotId = getSnapshotId(sourceId, feedType);
  const snapshot: FeedSnapshot = {
    formatVersion: 1,
    timestampMs,
    datasetVersion: dataset.stamp.datasetVersion,
    gzippedMessage: compressMessage(message),
  };

  let isWritten = false;
  while (!isWritten) {
    const stored = await snapshots.get(snapshotId);
    assertMessageOrder(timestampMs, stored?.value.timestampMs, nowMs);
    isWritten = await (stored?.replace(snapshot) ?? snapshots.create(snapshotId, snapshot));
  }
  return { publishedAt: formatInstant(timestampMs), acceptedCount: items.length, skippedCounts };
}
