import * as z from "zod";

import { positionSchema } from "../geo/position";
import { idSchema, lineSchema, SERVICE_TYPES, serviceTypeSchema } from "../network/line";
import { instantSchema } from "../time/instant";

/** Subdivides `kind: "address"`. `position` is a dropped pin or the device's location. */
export const PLACE_CATEGORIES = [
  "town",
  "street",
  "house",
  "postcode",
  "poi",
  "parkAndRide",
  "position",
] as const;
export type PlaceCategory = (typeof PLACE_CATEGORIES)[number];

/** Why a former name is out of use. The dataset stores indexes into this list. */
export const NAME_CHANGES = ["renamed", "replaced"] as const;
const formerNameSchema = z.object({ name: z.string(), change: z.enum(NAME_CHANGES) });
export type FormerName = z.infer<typeof formerNameSchema>;

export const bikeAvailabilitySchema = z.object({
  freeBikes: z.int().nonnegative().nullable(),
  emptyDocks: z.int().nonnegative().nullable(),
  /** Null for counts that come from the bundled data, not from a feed. */
  updatedAt: instantSchema.nullable(),
});
export type BikeAvailability = z.infer<typeof bikeAvailabilitySchema>;

/** Requests carry places, so each list has a limit that bounds the cost of validation. */
export const placeSchema = positionSchema.extend({
  id: idSchema,
  kind: z.enum(["stop", "station", "address", "bikeStation"]),
  name: z.string().min(1).max(300),
  operatorCodes: z.array(z.string().max(100)).max(100),
  /** Null when step-free access is not confirmed either way. */
  stepFree: z.boolean().nullable(),
  locality: z.string().max(200).nullish(),
  /** The street of a point of interest, which tells the branches of one shop apart. */
  street: z.string().max(200).optional(),
  category: z.enum(PLACE_CATEGORIES).nullish(),
  /** The main destination from this side of the road, such as "City Centre". */
  towards: z.string().max(300).optional(),
  serviceTypes: z.array(serviceTypeSchema).max(SERVICE_TYPES.length).optional(),
  /** The busiest lines of a stop or station. */
  lines: z.array(lineSchema).max(100).optional(),
  /** Set when the search text matched a name that is no longer in use. */
  formerName: formerNameSchema.optional(),
  bikeAvailability: bikeAvailabilitySchema.optional(),
  /** Distance from the position of a nearby search. */
  distanceMetres: z.number().optional(),
});
export type Place = z.infer<typeof placeSchema>;
