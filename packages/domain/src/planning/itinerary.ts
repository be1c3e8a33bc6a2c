import * as z from "zod";

import { geometrySchema } from "../geo/position";
import { idSchema, serviceTypeSchema, TRANSIT_MODES } from "../network/line";
import { placeSchema } from "../places/place";
import { calendarDateSchema } from "../time/calendarDate";
import { instantSchema } from "../time/instant";

const intermediateStopSchema = z.object({
  stopId: idSchema,
  name: z.string(),
  scheduled: instantSchema,
  expected: instantSchema.nullable(),
});
export type IntermediateStop = z.infer<typeof intermediateStopSchema>;

const directionStepSchema = z.object({
  turn: z.enum(["start", "straight", "slightLeft", "left", "slightRight", "right", "uTurn"]),
  /** Null on an unnamed way. */
  streetName: z.string().nullable(),
  distanceMetres: z.int(),
  hasSteps: z.boolean(),
});
export type DirectionStep = z.infer<typeof directionStepSchema>;

const legBaseSchema = z.object({
  fromName: z.string(),
  toName: z.string(),
  /** Timetable times on a transit leg. A street leg is timed around the expected times. */
  depart: instantSchema,
  arrive: instantSchema,
  /** Null without a live prediction. */
  expectedDepart: instantSchema.nullable(),
  expectedArrive: instantSchema.nullable(),
  distanceKm: z.number().nonnegative(),
  /** Set when `vehicles` can locate the vehicle. */
  vehicleId: idSchema.nullable(),
  geometry: geometrySchema,
});

export const transitLegSchema = legBaseSchema.extend({
  mode: z.enum(TRANSIT_MODES),
  line: z.string(),
  lineId: idSchema,
  operator: z.string(),
  serviceType: serviceTypeSchema,
  lineColour: z.string().nullable(),
  tripId: idSchema,
  serviceDate: calendarDateSchema,
  headsign: z.string(),
  /** The platform or stand that the trip calls at. */
  fromStopId: idSchema,
  toStopId: idSchema,
  /** The station of that platform or stand, or else the stop itself. */
  fromPlaceId: idSchema,
  toPlaceId: idSchema,
  fromPlatform: z.string().nullable(),
  toPlatform: z.string().nullable(),
  intermediateStops: z.array(intermediateStopSchema),
  /** True when the vehicle of the previous leg continues as this trip. */
  staysOnBoard: z.boolean(),
});
export type TransitLeg = z.infer<typeof transitLegSchema>;

const streetLegSchema = legBaseSchema.extend({
  mode: z.enum(["walk", "bike", "car"]),
  line: z.null(),
  operator: z.null(),
  fromStopId: idSchema.nullable(),
  toStopId: idSchema.nullable(),
  /** True outside street coverage, where the distance derives from the straight line. */
  estimated: z.boolean(),
  directions: z.array(directionStepSchema),
  /** The docks at both ends of a bike-share leg. */
  bikeShare: z
    .object({ pickUp: placeSchema, dropOff: placeSchema, availabilityConfirmed: z.boolean() })
    .optional(),
  /** Where the traveller's own bike is during the transit legs. */
  ownBike: z.enum(["parked", "onTrain"]).optional(),
  /** The site where a car leg parks or collects the car. */
  carPark: placeSchema.optional(),
});
export type StreetLeg = z.infer<typeof streetLegSchema>;

const legSchema = z.discriminatedUnion("mode", [transitLegSchema, streetLegSchema]);
export type Leg = z.infer<typeof legSchema>;

export function isTransitLeg(leg: Leg): leg is TransitLeg {
  return leg.line !== null;
}

/** Returns the live departure time of `leg`, or else the timetabled one. */
export function getLegDeparture(leg: Leg): string {
  return leg.expectedDepart ?? leg.depart;
}

/** Returns the live arrival time of `leg`, or else the timetabled one. */
export function getLegArrival(leg: Leg): string {
  return leg.expectedArrive ?? leg.arrive;
}

export const itinerarySchema = z.object({
  /** Derived from lines, stops and timetable times, so it is stable across searches. */
  id: z.string(),
  /** Expected times where there is a live prediction. */
  departAt: instantSchema,
  arriveAt: instantSchema,
  legs: z.array(legSchema).min(1),
  changes: z.int().nonnegative(),
  walkMinutes: z.int().nonnegative(),
  distanceKm: z.number().nonnegative(),
  co2SavedGrams: z.int().nonnegative(),
  /** Null when a stop, trip or walk is not confirmed either way. */
  stepFree: z.boolean().nullable(),
});
export type Itinerary = z.infer<typeof itinerarySchema>;
