import * as z from "zod";

import { datasetStampSchema } from "../network/datasetStamp";

/**
 * - `live`: a feed is current.
 * - `stale`: the last feed is older than 300 s.
 * - `none`: no feed in the last 24 hours.
 * - `unavailable`: the feed store did not answer, so only the timetable was used.
 */
const realtimeStatusSchema = z.enum(["live", "stale", "none", "unavailable"]);
export type RealtimeStatus = z.infer<typeof realtimeStatusSchema>;

/** Fields of every response that realtime data can affect. */
export const liveStampSchema = datasetStampSchema.extend({ realtimeStatus: realtimeStatusSchema });
