import { instantSchema, type Place, planRequestSchema } from "@thonder/domain";
import type { z } from "zod";

import { countMinutesBetween } from "./format";
import { parseJson } from "./parseJson";

const { shape } = planRequestSchema;

const planSearchSchema = planRequestSchema
  .pick({ from: true, to: true, timeMode: true, modes: true, accessible: true, parkedAt: true })
  .extend({
    /** Null stands for the time at which the results open. */
    time: instantSchema.nullable(),
    /** Overrides the limit in Settings. */
    maxWalkMetres: shape.maxWalkMetres.unwrap().optional(),
  });

/** The part of a plan request that a link carries; the rest comes from Settings. */
export type PlanSearch = z.infer<typeof planSearchSchema>;

type LinkParams = Record<string, string>;

function encodePlace({ name, lat, lon, kind, id, category, locality }: Place): string {
  // Expo Router decodes a query more than once, so its reserved characters travel as JSON escapes.
  return JSON.stringify([name, lat, lon, kind, id, category, locality]).replace(
    /[%&#+?]/g,
    (character) => `\\u00${character.charCodeAt(0).toString(16)}`,
  );
}

function decodePlace(text: unknown): unknown {
  const fields = parseJson(String(text));
  if (!Array.isArray(fields)) return text;
  const [name, lat, lon, kind, id, category, locality]: unknown[] = fields;
  return { name, lat, lon, kind, id, category, locality, operatorCodes: [], stepFree: null };
}

export function encodePlanSearch(search: PlanSearch): LinkParams {
  const { from, to, time, timeMode, modes, accessible, maxWalkMetres, parkedAt } = search;
  return {
    from: encodePlace(from),
    to: encodePlace(to),
    modes: modes.join(","),
    ...(time !== null && { time }),
    ...(timeMode === "arrive" && { timeMode }),
    ...(accessible && { accessible: "true" }),
    ...(maxWalkMetres !== undefined && { maxWalkMetres: String(maxWalkMetres) }),
    ...(parkedAt && { parkedAt: encodePlace(parkedAt) }),
  };
}

/** Returns null when the route's `params` are not a valid search. */
export function decodePlanSearch(params: Record<string, unknown>): PlanSearch | null {
  const result = planSearchSchema.safeParse({
    from: decodePlace(params.from),
    to: decodePlace(params.to),
    modes: params.modes && String(params.modes).split(","),
    time: params.time ?? null,
    timeMode: params.timeMode,
    accessible: params.accessible === "true",
    maxWalkMetres: params.maxWalkMetres && Number(params.maxWalkMetres),
    parkedAt: decodePlace(params.parkedAt),
  });
  return result.data ?? null;
}

export function getResultsHref(search: PlanSearch): { pathname: "/plan"; params: LinkParams } {
  return { pathname: "/plan", params: encodePlanSearch(search) };
}

/** Links to the results that replace a journey which no longer runs; from now, if `search` is past. */
export function getReplacementHref(
  search: PlanSearch,
  nowMs: number,
): { pathname: "/plan"; params: LinkParams } {
  const isPast = search.time !== null && countMinutesBetween(nowMs, search.time) < 0;
  const params = encodePlanSearch(isPast ? { ...search, time: null, timeMode: "depart" } : search);
  return { pathname: "/plan", params: { ...params, replacement: "true" } };
}

/** `search` must be one whose results contain `itineraryId`, since the screen plans it again. */
export function getItineraryHref(
  search: PlanSearch,
  itineraryId: string,
): { pathname: "/itinerary"; params: LinkParams } {
  return { pathname: "/itinerary", params: { ...encodePlanSearch(search), id: itineraryId } };
}
