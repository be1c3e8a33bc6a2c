import { planRequestSchema, type RideReference, rideReferencesSchema } from "@thonder/domain";
import { z } from "zod";

import { parseJson } from "@/lib/parseJson";
import { decodePlanSearch, encodePlanSearch, type PlanSearch } from "@/lib/planLink";

const FORMAT_VERSION = 1;
const MAX_TOKEN_LENGTH = 8192;

export interface SharedJourney {
  search: PlanSearch;
  /** The sender's pace, at which every change is possible. */
  walkSpeedKph: number;
  rides: RideReference[];
}

const tokenSchema = z.string().max(MAX_TOKEN_LENGTH).pipe(z.base64url());
const payloadSchema = z.tuple([
  z.literal(FORMAT_VERSION),
  z.record(z.string(), z.string()),
  planRequestSchema.shape.walkSpeedKph,
  z.array(z.array(z.unknown())),
]);

/** Returns base64url text, which neither a messaging app nor the router's decoding can alter. */
export function encodeShareToken({ search, walkSpeedKph, rides }: SharedJourney): string {
  const rideFields = rides.map(({ lineId, fromPlaceId, toPlaceId, depart, arrive }) => [
    lineId,
    fromPlaceId,
    toPlaceId,
    depart,
    arrive,
  ]);
  const payload = JSON.stringify([
    FORMAT_VERSION,
    encodePlanSearch(search),
    walkSpeedKph,
    rideFields,
  ]);
  return z.util.uint8ArrayToBase64url(new TextEncoder().encode(payload));
}

/** Returns null when `token` is malformed. */
export function decodeShareToken(token: unknown): SharedJourney | null {
  const text = tokenSchema.safeParse(token).data;
  if (text === undefined) return null;
  const payload = payloadSchema.safeParse(
    parseJson(new TextDecoder().decode(z.util.base64urlToUint8Array(text))),
  ).data;
  if (!payload) return null;

  const [, searchParams, walkSpeedKph, rideFields] = payload;
  const search = decodePlanSearch(searchParams);
  const rides = rideReferencesSchema.safeParse(
    rideFields.map(([lineId, fromPlaceId, toPlaceId, depart, arrive]) => ({
      lineId,
      fromPlaceId,
      toPlaceId,
      depart,
      arrive,
    })),
  ).data;
  return search && rides ? { search, walkSpeedKph, rides } : null;
}
