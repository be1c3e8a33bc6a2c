import {
  ApiError,
  formatInstant,
  formatSchemaError,
  instantSchema,
  SECOND_MS,
  toEpochMs,
} from "@thonder/domain";
import * as z from "zod";

import { type Dataset, memoizePerDataset } from "../dataset";
import { listBikeStations } from "../places";
import { MAX_ENTITY_COUNT, MAX_EPOCH_MS } from "./decodeFeedMessage";
import { matchEntities } from "./matchEntities";
import type { FeedContext, RealtimeFeed, ReportedBikeStation, SkipReason } from "./realtimeFeed";

/** POSIX seconds up to GBFS 2.3, RFC 3339 from 3.0. Parses to epoch milliseconds. */
const timestampSchema = z.union(
  [
    z
      .number()
      .min(0)
      .max(MAX_EPOCH_MS / SECOND_MS)
      .transform((seconds) => Math.floor(seconds) * SECOND_MS),
    instantSchema.transform(toEpochMs),
  ],
  "expected POSIX seconds or an RFC 3339 time",
);

/** 0 or 1 in GBFS 1, a boolean from 2.0. */
const flagSchema = z.literal([true, false, 0, 1]).transform(Boolean).default(true);
const countSchema = z.int().nonnegative().nullish();

const stationSchema = z.object({
  station_id: z.union([z.string(), z.number()]),
  num_bikes_available: countSchema,
  /** Replaces `num_bikes_available` from GBFS 3.0. */
  num_vehicles_available: countSchema,
  num_docks_available: countSchema,
  is_installed: flagSchema,
  is_renting: flagSchema,
  is_returning: flagSchema,
  last_reported: timestampSchema.nullish(),
});

const documentSchema = z.object({
  last_updated: timestampSchema,
  data: z.object({ stations: z.array(z.unknown()).max(MAX_ENTITY_COUNT) }),
});

export const getBikeStationIds = memoizePerDataset(
  (dataset): ReadonlySet<string> => new Set(listBikeStations(dataset).map(({ id }) => id)),
);

function parseDocument(bytes: Uint8Array): z.infer<typeof documentSchema> {
  try {
    return documentSchema.parse(JSON.parse(new TextDecoder().decode(bytes)));
  } catch (error) {
    const cause =
      error instanceof z.ZodError ? formatSchemaError(error) : "truncated or invalid JSON";
    throw new ApiError("feed_malformed", `message is not a GBFS station_status document: ${cause}`);
  }
}

function matchStation(
  { dataset, sourceId, timestampMs }: FeedContext,
  entry: unknown,
): ReportedBikeStation | SkipReason {
  const station = stationSchema.safeParse(entry).data;
  if (station === undefined) return "invalidStation";
  const placeId = `${sourceId}:${station.station_id}`;
  if (!getBikeStationIds(dataset).has(placeId)) return "unknownStation";
  const freeBikes = station.num_vehicles_available ?? station.num_bikes_available ?? null;
  const emptyDocks = station.num_docks_available ?? null;
  return {
    placeId,
    availability: {
      freeBikes: station.is_installed && station.is_renting ? freeBikes : 0,
      emptyDocks: station.is_installed && station.is_returning ? emptyDocks : 0,
      updatedAt: formatInstant(Math.min(station.last_reported || timestampMs, timestampMs)),
    },
  };
}

/** Reads a GBFS `station_status` document of any version, or throws a `feed_malformed` error. */
export function readStationStatus(
  dataset: Dataset,
  sourceId: string,
  bytes: Uint8Array,
): RealtimeFeed {
  const { last_updated: timestampMs, data } = parseDocument(bytes);
  const context = { dataset, sourceId, timestampMs };
  const stations = matchEntities(
    data.stations,
    (entry) => matchStation(context, entry),
    ({ placeId }) => placeId,
  );
  return { type: "stationStatus", sourceId, timestampMs, ...stations };
}
