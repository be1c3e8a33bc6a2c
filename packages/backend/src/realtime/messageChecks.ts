import { ApiError, formatInstant, MAX_FEED_CLOCK_SKEW_MS } from "@thonder/domain";
import { isFeedInFuture } from "@thonder/transit";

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
