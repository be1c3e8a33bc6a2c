import * as z from "zod";

import { geometrySchema, positionSchema } from "../geo/position";
import { idSchema, lineSchema, transitModeSchema } from "../network/line";
import { calendarDateSchema } from "../time/calendarDate";
import { instantSchema } from "../time/instant";

const tripStopSchema = positionSchema.extend({
  /** The platform or stand that the trip calls at. */
  stopId: idSchema,
  /** The station of that platform or stand, or else the stop itself. */
  placeId: idSchema,
  name: z.string(),
  platform: z.string().nullable(),
  arrive: instantSchema,
  depart: instantSchema,
  /** Null without a live prediction. */
  expectedArrive: instantSchema.nullable(),
  expectedDepart: instantSchema.nullable(),
  skipped: z.boolean(),
  canBoard: z.boolean(),
  canAlight: z.boolean(),
});
export type TripStop = z.infer<typeof tripStopSchema>;

/** One run of a vehicle on one service date. */
export const tripSchema = lineSchema.extend({
  tripId: idSchema,
  serviceDate: calendarDateSchema,
  mode: transitModeSchema,
  headsign: z.string(),
  cancelled: z.boolean(),
  /** Set when `vehicles` can locate the vehicle. */
  vehicleId: idSchema.nullable(),
  stops: z.array(tripStopSchema),
  geometry: geometrySchema,
});
export type Trip = z.infer<typeof tripSchema>;
