import * as z from "zod";

import type { EndpointTable } from "../api/endpointDefinition";
import { boundingBoxTextSchema } from "../geo/boundingBox";
import { idSchema, transitModeSchema } from "../network/line";
import { placeSchema } from "../places/place";
import { calendarDateSchema } from "../time/calendarDate";
import { instantSchema } from "../time/instant";
import { departureSchema } from "./departure";
import { liveStampSchema } from "./realtimeStatus";
import { tripSchema } from "./trip";
import { vehiclePositionSchema } from "./vehiclePosition";

/** The feeds of which the server keeps the latest message per source. */
export const SNAPSHOT_FEED_TYPES = ["tripUpdates", "vehiclePositions", "stationStatus"] as const;
export type SnapshotFeedType = (typeof SNAPSHOT_FEED_TYPES)[number];

/** The feeds that `publishRealtimeFeed` accepts. */
export const REALTIME_FEED_TYPES = [...SNAPSHOT_FEED_TYPES, "alerts"] as const;
export type RealtimeFeedType = (typeof REALTIME_FEED_TYPES)[number];

export const MAX_FEED_MESSAGE_BYTES = 4 * 1024 * 1024;

const departureBoardSchema = z.object({
  stop: placeSchema,
  /** The modes that can be boarded at the stop, regardless of the `mode` filter. */
  modes: z.array(transitModeSchema),
  /** In order of expected, or else scheduled, time. */
  departures: z.array(departureSchema),
  /** Modes of the stop whose timetable does not cover today. */
  modesWithoutTimetable: z.array(transitModeSchema),
});
export type DepartureBoard = z.infer<typeof departureBoardSchema>;

export const liveEndpoints = {
  departures: {
    summary: "List the next 20 departures from a stop or station, up to 7 days ahead",
    method: "GET",
    path: "departures",
    request: z.object({ stopId: idSchema, mode: transitModeSchema.optional() }),
    response: liveStampSchema.extend(departureBoardSchema.shape),
  },
  trip: {
    summary: "Describe one trip: its stops, times, live state and geometry",
    method: "GET",
    path: "trip",
    request: z
      .object({
        tripId: idSchema,
        serviceDate: calendarDateSchema,
        /** These three name one departure of the trip, and find it after a feed renumbers trips. */
        lineId: idSchema.optional(),
        stopId: idSchema.optional(),
        scheduled: instantSchema.optional(),
      })
      .refine(
        ({ lineId, stopId, scheduled }) => !lineId === !stopId && !stopId === !scheduled,
        "expected all or none of lineId, stopId and scheduled",
      ),
    response: liveStampSchema.extend({ trip: tripSchema }),
  },
  vehicles: {
    summary: "List the vehicles and bike stations inside a bounding box, or locate one vehicle",
    method: "GET",
    path: "vehicles",
    request: z
      .object({ bbox: boundingBoxTextSchema.optional(), vehicleId: idSchema.optional() })
      .refine(({ bbox, vehicleId }) => bbox ?? vehicleId, "expected bbox, vehicleId or both"),
    response: liveStampSchema.extend({
      vehicles: z.array(vehiclePositionSchema),
      bikeStations: z.array(placeSchema),
    }),
  },
  publishRealtimeFeed: {
    summary: "Publish a GTFS-Realtime message or a GBFS station_status document",
    method: "POST",
    path: "publishRealtimeFeed",
    role: "operator",
    binaryBodyField: "message",
    maxBodyBytes: MAX_FEED_MESSAGE_BYTES,
    request: z.object({
      /** The `id` of the source whose trips or bike stations the message describes. */
      sourceId: z.string().min(1).max(100),
      feed: z.enum(REALTIME_FEED_TYPES),
      message: z.custom<Uint8Array>((value) => value instanceof Uint8Array, "expected bytes"),
    }),
    response: z.object({
      /** The message's own timestamp. */
      publishedAt: instantSchema,
      acceptedCount: z.int().nonnegative(),
      /** The number of entities left out, by reason, such as `unknownTrip`. */
      skippedCounts: z.record(z.string(), z.int().positive()),
    }),
  },
} as const satisfies EndpointTable;
