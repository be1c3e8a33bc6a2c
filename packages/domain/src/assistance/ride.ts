import * as z from "zod";

import { idSchema } from "../network/line";
import { placeSchema } from "../places/place";
import { type TransitLeg, transitLegSchema } from "../planning/itinerary";
import { instantSchema } from "../time/instant";

/** Six vehicles, each of which may continue as further trips. */
const MAX_RIDE_COUNT = 16;

/** Identifies a transit leg in any version of the timetable. */
const rideReferenceSchema = z.object({
  lineId: idSchema,
  fromPlaceId: idSchema,
  toPlaceId: idSchema,
  /** Timetable times. `arrive` tells apart two calls of a loop at one stop. */
  depart: instantSchema,
  arrive: instantSchema,
  /** Breaks a tie between trips with equal times. */
  tripId: idSchema.optional(),
  /** Each name finds a stop whose id is no longer in the dataset. */
  fromName: placeSchema.shape.name.optional(),
  toName: placeSchema.shape.name.optional(),
});
export type RideReference = z.infer<typeof rideReferenceSchema>;

export const rideReferencesSchema = z.array(rideReferenceSchema).min(1).max(MAX_RIDE_COUNT);

export const rideUpdateSchema = z.object({
  /** `withdrawn`: the timetable has no such ride at or near its time. */
  status: z.enum(["running", "cancelled", "boardingSkipped", "alightingSkipped", "withdrawn"]),
  /** Null when `withdrawn`. */
  leg: transitLegSchema.omit({ geometry: true }).nullable(),
});
export type RideUpdate = z.infer<typeof rideUpdateSchema>;

export function toRideReference(leg: TransitLeg): RideReference {
  const { lineId, fromPlaceId, toPlaceId, depart, arrive, tripId, fromName, toName } = leg;
  return { lineId, fromPlaceId, toPlaceId, depart, arrive, tripId, fromName, toName };
}

export function toRideUpdate(
  { geometry, ...leg }: TransitLeg,
  status: RideUpdate["status"],
): RideUpdate {
  return { status, leg };
}
