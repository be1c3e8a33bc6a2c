import * as z from "zod";

import { idSchema, lineSchema, transitModeSchema } from "../network/line";
import { calendarDateSchema } from "../time/calendarDate";
import { instantSchema } from "../time/instant";

export const BOARD_ROW_COUNT = 20;
export const BOARD_LOOKAHEAD_DAYS = 7;
export const BOARD_REFRESH_INTERVAL_MS = 30_000;

export const departureSchema = lineSchema.extend({
  /** The platform or stand that the trip calls at. */
  stopId: idSchema,
  mode: transitModeSchema,
  destination: z.string(),
  scheduled: instantSchema,
  /** Null without a live prediction, and when `cancelled`. */
  expected: instantSchema.nullable(),
  /** True when the trip is cancelled or skips this stop. */
  cancelled: z.boolean(),
  platform: z.string().nullable(),
  tripId: idSchema,
  serviceDate: calendarDateSchema,
  /** Set when `vehicles` can locate the vehicle. */
  vehicleId: idSchema.nullable(),
});
export type Departure = z.infer<typeof departureSchema>;
