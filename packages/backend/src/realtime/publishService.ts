import { gzipSync } from "node:zlib";

import {
  ApiError,
  type EndpointRequest,
  type EndpointResponse,
  formatInstant,
  type SnapshotFeedType,
} from "@thonder/domain";
import { type Dataset, listFeedSourceIds, readRealtimeFeed } from "@thonder/transit";

import { assertKnownSource, assertMessageOrder } from "./messageChecks";
import { type FeedSnapshot, getSnapshotId } from "./realtimeRecords";
import type { SnapshotRepository } from "./realtimeRepository";

/** A Firestore document holds at most 1,048,576 bytes. */
const MAX_GZIPPED_BYTES = 1_000_000;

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
