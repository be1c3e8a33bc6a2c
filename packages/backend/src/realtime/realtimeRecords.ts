import type { SnapshotFeedType } from "@thonder/domain";
import * as z from "zod";

/** The latest message of one feed of one source, exactly as the operator posted it. */
export const feedSnapshotSchema = z.object({
  formatVersion: z.literal(1),
  /** The message's own timestamp. */
  timestampMs: z.number(),
  /** The dataset that was deployed when the message was accepted. */
  datasetVersion: z.string(),
  gzippedMessage: z.custom<Uint8Array>((value) => value instanceof Uint8Array),
});
export type FeedSnapshot = z.infer<typeof feedSnapshotSchema>;

export function getSnapshotId(sourceId: string, feedType: SnapshotFeedType): string {
  return `${encodeURIComponent(sourceId)}:${feedType}`;
}
