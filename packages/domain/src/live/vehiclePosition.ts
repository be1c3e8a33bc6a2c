import * as z from "zod";

import { positionSchema } from "../geo/position";
import { idSchema, lineSchema, type ServiceType } from "../network/line";
import { calendarDateSchema } from "../time/calendarDate";
import { instantSchema } from "../time/instant";

export const VEHICLE_REFRESH_INTERVAL_MS = 15_000;

/** The service types whose vehicles a bounding box query returns. Any vehicle is found by its id. */
export const MAP_VEHICLE_SERVICE_TYPES: readonly ServiceType[] = ["cityBus", "rapidTransit"];

export const vehiclePositionSchema = lineSchema.extend({
  ...positionSchema.shape,
  vehicleId: idSchema,
  bearing: z.int().min(0).max(359),
  updatedAt: instantSchema,
  /** True when the position is computed from the timetable and no vehicle reported it. */
  estimated: z.boolean(),
  tripId: idSchema,
  serviceDate: calendarDateSchema,
  headsign: z.string(),
  nextStopId: idSchema,
  nextStopName: z.string(),
  /** The timetable arrival at the next stop. */
  scheduledArrival: instantSchema,
  /** Null without a live prediction. */
  expectedArrival: instantSchema.nullable(),
});
export type VehiclePosition = z.infer<typeof vehiclePositionSchema>;
