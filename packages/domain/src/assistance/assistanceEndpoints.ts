import * as z from "zod";

import type { EndpointTable } from "../api/endpointDefinition";
import { liveStampSchema } from "../live/realtimeStatus";
import { idSchema, transitModeSchema } from "../network/line";
import { itinerarySchema, transitLegSchema } from "../planning/itinerary";
import { planRequestSchema } from "../planning/planRequest";
import { calendarDateSchema } from "../time/calendarDate";
import { instantSchema } from "../time/instant";
import { rideReferencesSchema, rideUpdateSchema } from "./ride";

/** Six itineraries of five changes each. */
const MAX_MISSED_DEPARTURE_COUNT = 30;

/** The ends of a journey and the traveller's preferences. */
const journeyOptionsSchema = planRequestSchema.omit({ time: true, timeMode: true });
export type JourneyOptions = z.infer<typeof journeyOptionsSchema>;

const journeySummarySchema = itinerarySchema
  .pick({ departAt: true, arriveAt: true, changes: true })
  .extend({
    firstRide: transitLegSchema
      .pick({ mode: true, line: true, fromName: true })
      .extend({ departAt: instantSchema }),
  });
export type JourneySummary = z.infer<typeof journeySummarySchema>;

const lastJourneyResultSchema = z.object({
  /** The journey that departs last of those within the service date's 04:00 to 04:00 period. */
  journey: journeySummarySchema.nullable(),
  /** True when further journeys follow `journey` until the morning. */
  runsAllNight: z.boolean(),
  /** True when the whole way is within the walk limit. */
  walkable: z.boolean(),
  modesWithoutTimetable: z.array(transitModeSchema),
});
export type LastJourneyResult = z.infer<typeof lastJourneyResultSchema>;

const missedDepartureSchema = z.object({ stopId: idSchema, departAt: instantSchema });
export type MissedDeparture = z.infer<typeof missedDepartureSchema>;

const fallbackSchema = missedDepartureSchema.extend({
  /** The earliest arrival after the missed departure, or null with none in 24 hours. */
  journey: journeySummarySchema.nullable(),
});
export type Fallback = z.infer<typeof fallbackSchema>;

export const assistanceEndpoints = {
  findLastJourney: {
    summary: "Find the last journey of a service date",
    method: "POST",
    path: "findLastJourney",
    request: journeyOptionsSchema.extend({ serviceDate: calendarDateSchema }),
    response: liveStampSchema.extend(lastJourneyResultSchema.shape),
  },
  findFallbacks: {
    summary: "Find the next way to a destination after each of several missed departures",
    method: "POST",
    path: "findFallbacks",
    request: journeyOptionsSchema.omit({ from: true }).extend({
      missedDepartures: z.array(missedDepartureSchema).min(1).max(MAX_MISSED_DEPARTURE_COUNT),
    }),
    /** A departure from an unknown stop has no entry. */
    response: liveStampSchema.extend({ fallbacks: z.array(fallbackSchema) }),
  },
  refreshRides: {
    summary: "Get the current timetable and live state of each ride of a saved journey",
    method: "POST",
    path: "refreshRides",
    request: z.object({ rides: rideReferencesSchema }),
    response: liveStampSchema.extend({ updates: z.array(rideUpdateSchema) }),
  },
  resolveItinerary: {
    summary: "Build the itinerary that takes the given rides, if it still runs",
    method: "POST",
    path: "resolveItinerary",
    request: journeyOptionsSchema.extend({ rides: rideReferencesSchema }),
    response: liveStampSchema.extend({ itinerary: itinerarySchema.nullable() }),
  },
} as const satisfies EndpointTable;
