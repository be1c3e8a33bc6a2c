import * as z from "zod";

import { getDistanceMetres } from "../geo/position";
import { TRANSIT_MODES } from "../network/line";
import { type Place, placeSchema } from "../places/place";
import { instantSchema, toEpochMs } from "../time/instant";
import { getRegionalEpochDay } from "../time/regionalTime";

export const PLAN_MODES = [...TRANSIT_MODES, "parkAndRide", "bike"] as const;
export type PlanMode = (typeof PLAN_MODES)[number];

export const MAX_ITINERARY_COUNT = 6;
export const MAX_DAYS_AHEAD = 60;
export const DEFAULT_MAX_WALK_METRES = 1000;
export const ACCESSIBLE_MAX_WALK_METRES = 400;
export const MAX_WALK_LIMIT_METRES = 5000;
export const DEFAULT_WALK_SPEED_KPH = 4.8;

export const planRequestSchema = z.object({
  from: placeSchema,
  to: placeSchema,
  time: instantSchema.refine((time) => toEpochMs(time) >= 0, {
    message: "expected a time after 1969",
    when: ({ issues }) => issues.length === 0,
  }),
  timeMode: z.enum(["depart", "arrive"]).default("depart"),
  modes: z
    .array(z.enum(PLAN_MODES))
    .min(1)
    .max(PLAN_MODES.length)
    .default([...TRANSIT_MODES]),
  accessible: z.boolean().default(false),
  maxWalkMetres: z.int().min(0).max(MAX_WALK_LIMIT_METRES).default(DEFAULT_MAX_WALK_METRES),
  walkSpeedKph: z.number().min(2).max(8).default(DEFAULT_WALK_SPEED_KPH),
  extraChangeMinutes: z.int().min(0).max(30).default(0),
  /** The site where the car is parked; a park and ride return trip drives on from there. */
  parkedAt: placeSchema.optional(),
});
export type PlanRequest = z.infer<typeof planRequestSchema>;

/** Returns the limit on each walk; an accessible request never exceeds 400 m. */
export function getWalkLimitMetres({
  accessible,
  maxWalkMetres,
}: Pick<PlanRequest, "accessible" | "maxWalkMetres">): number {
  return accessible ? Math.min(maxWalkMetres, ACCESSIBLE_MAX_WALK_METRES) : maxWalkMetres;
}

/** An address is routed from its coordinates, so its id does not identify it. */
export function isSamePlace(first: Place, second: Place): boolean {
  return first.kind === "address" && second.kind === "address"
    ? getDistanceMetres(first, second) < 1
    : first.id === second.id;
}

export function findPlanRequestError(
  { from, to, time }: Pick<PlanRequest, "from" | "to" | "time">,
  nowMs: number,
): "same_place" | "date_too_far" | null {
  if (isSamePlace(from, to)) return "same_place";
  return getRegionalEpochDay(time) - getRegionalEpochDay(nowMs) > MAX_DAYS_AHEAD
    ? "date_too_far"
    : null;
}
