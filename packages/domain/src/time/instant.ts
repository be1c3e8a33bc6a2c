import * as z from "zod";

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** An ISO 8601 instant with `Z` or a numeric offset. */
export const instantSchema = z.iso.datetime({
  offset: true,
  error: "expected an ISO 8601 instant such as 2027-01-13T08:00:00Z",
});

/** Epoch milliseconds, or an ISO 8601 instant. */
export type InstantLike = number | string;

export function toEpochMs(instant: InstantLike): number {
  return typeof instant === "number" ? instant : Date.parse(instant);
}

export function formatInstant(epochMs: number): string {
  return new Date(epochMs).toISOString();
}
