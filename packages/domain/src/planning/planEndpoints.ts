import * as z from "zod";

import type { EndpointTable } from "../api/endpointDefinition";
import { liveStampSchema } from "../live/realtimeStatus";
import { transitModeSchema } from "../network/line";
import { placeSchema } from "../places/place";
import { itinerarySchema } from "./itinerary";
import { planRequestSchema } from "./planRequest";

const noJourneyReasonSchema = z.enum([
  "outside_network",
  "no_stop_nearby",
  "no_timetable",
  "no_service",
  "no_service_for_modes",
  "no_park_and_ride",
  "accessible_stop_not_step_free",
  "accessible_walk_too_long",
  "accessible_change_too_short",
  "accessible_no_vehicle",
]);
export type NoJourneyReason = z.infer<typeof noJourneyReasonSchema>;

const planResultSchema = z.object({
  /** In order of departure. */
  itineraries: z.array(itinerarySchema),
  /** Set when `itineraries` is empty. */
  reason: noJourneyReasonSchema.optional(),
  /** The end of the journey that `reason` concerns. */
  reasonField: z.enum(["from", "to"]).optional(),
  /** The usable stop nearest to `reasonField`, with its `distanceMetres`. */
  nearestStop: placeSchema.optional(),
  /** Requested modes whose timetable does not cover the date; set with or without itineraries. */
  modesWithoutTimetable: z.array(transitModeSchema),
});
export type PlanResult = z.infer<typeof planResultSchema>;

export const planEndpoints = {
  plan: {
    summary: "Plan up to six itineraries",
    method: "POST",
    path: "plan",
    request: planRequestSchema,
    response: liveStampSchema.extend(planResultSchema.shape),
  },
} as const satisfies EndpointTable;
