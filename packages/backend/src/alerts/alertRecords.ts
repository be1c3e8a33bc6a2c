import { updatePreferenceSchema } from "@thonder/domain";
import * as z from "zod";

/** Stored under the owner's uid, and only while push is on. */
export const subscriptionRecordSchema = updatePreferenceSchema.safeExtend({
  formatVersion: z.literal(1),
});

/** One alert for one follower. It holds neither a push token nor followed lines. */
export const outboxEntrySchema = z.object({
  formatVersion: z.literal(1),
  uid: z.string(),
  disruptionId: z.string(),
  alertId: z.string(),
  status: z.enum(["pending", "held", "sent", "dropped", "failed"]),
  /** The time of the next delivery attempt; null once the entry is finished. */
  dueAtMs: z.number().nullable(),
  attemptCount: z.int().nonnegative(),
  createdAtMs: z.number(),
});
export type OutboxEntry = z.infer<typeof outboxEntrySchema>;
export type AlertReference = Pick<OutboxEntry, "disruptionId" | "alertId">;
