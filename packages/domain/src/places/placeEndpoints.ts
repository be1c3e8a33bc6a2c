import * as z from "zod";

import type { EndpointTable } from "../api/endpointDefinition";
import { boundingBoxSchema, boundingBoxTextSchema } from "../geo/boundingBox";
import { latitudeSchema, longitudeSchema, positionSchema } from "../geo/position";
import { datasetStampSchema } from "../network/datasetStamp";
import { placeSchema } from "./place";

export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 100;

const placesResponseSchema = datasetStampSchema.extend({ places: z.array(placeSchema) });

export const placeEndpoints = {
  places: {
    summary: "Search stops, stations and addresses",
    method: "GET",
    path: "places",
    request: z.object({
      q: z.string().trim().min(MIN_QUERY_LENGTH).max(MAX_QUERY_LENGTH),
      lat: z.coerce.number<number>().pipe(latitudeSchema).optional(),
      lon: z.coerce.number<number>().pipe(longitudeSchema).optional(),
      /** `stops` keeps only stops and stations. */
      scope: z.enum(["all", "stops"]).default("all"),
    }),
    response: placesResponseSchema,
  },
  findNearbyPlaces: {
    summary:
      "List the stops and stations nearest to a position, or the most important inside a bounding box",
    method: "POST",
    path: "findNearbyPlaces",
    request: z.union(
      [
        positionSchema.extend({ limit: z.int().min(1).max(50).default(10) }),
        z.object({
          bbox: z.union([boundingBoxSchema, boundingBoxTextSchema]),
          limit: z.int().min(1).max(500).default(300),
        }),
      ],
      "expected lat and lon, or bbox as west,south,east,north",
    ),
    response: placesResponseSchema,
  },
  reverseGeocode: {
    summary: "Name a position",
    method: "POST",
    path: "reverseGeocode",
    request: positionSchema,
    response: datasetStampSchema.extend({ place: placeSchema.nullable() }),
  },
  resolvePlace: {
    summary: "Find the current record of a saved place, by id or else by name and position",
    method: "POST",
    path: "resolvePlace",
    request: z.object({ place: placeSchema }),
    response: datasetStampSchema.extend({ place: placeSchema.nullable() }),
  },
} as const satisfies EndpointTable;
