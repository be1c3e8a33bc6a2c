import { disruptionSchema, serviceTypeSchema, severitySchema } from "@thonder/domain";
import * as z from "zod";

/** The `endsAtMs` of a disruption that lasts until further notice. */
export const OPEN_END_MS = Number.MAX_SAFE_INTEGER;

export const disruptionRecordSchema = z.object({
  formatVersion: z.literal(1),
  disruption: disruptionSchema,
  /** The source whose alerts feed holds the disruption; null for `publishDisruptions`. */
  sourceId: z.string().nullable(),
  publishedAtMs: z.number(),
  /** `validTo`, or the time at which the operator ended the disruption. */
  endsAtMs: z.number(),
  lastAlert: z.object({ severity: severitySchema, raisedAtMs: z.number() }),
});
export type DisruptionRecord = z.infer<typeof disruptionRecordSchema>;

/** The one document that every publication writes. */
export const publicationStateSchema = z.object({
  formatVersion: z.literal(1),
  /** Changes whenever a disruption does. */
  revision: z.string(),
  /** When the operator's last report on each service expires. */
  reportedUntilMs: z.partialRecord(serviceTypeSchema, z.number()),
  /** The timestamp of the last accepted alerts message, by source id. */
  feedTimestampsMs: z.record(z.string(), z.number()),
});
export type PublicationState = z.infer<typeof publicationStateSchema>;

export const INITIAL_PUBLICATION_STATE: PublicationState = {
  formatVersion: 1,
  revision: "",
  reportedUntilMs: {},
  feedTimestampsMs: {},
};
