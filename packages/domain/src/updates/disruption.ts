import * as z from "zod";

import { idSchema, lineSchema, serviceTypeSchema } from "../network/line";
import { calendarDateSchema } from "../time/calendarDate";
import { type InstantLike, instantSchema, toEpochMs } from "../time/instant";

/** In ascending order. */
export const SEVERITIES = ["info", "minor", "severe"] as const;
export const severitySchema = z.enum(SEVERITIES);
export type Severity = z.infer<typeof severitySchema>;

/** Selects the services that match every field that is present. */
const disruptionSelectorSchema = z.object({
  operatorCode: z.string().optional(),
  lineIds: z.array(idSchema).optional(),
  /** A station is listed with its platforms and stands. */
  stopIds: z.array(idSchema).optional(),
  tripId: idSchema.optional(),
  serviceDate: calendarDateSchema.optional(),
});
export type DisruptionSelector = z.infer<typeof disruptionSelectorSchema>;

const disruptionScopeSchema = z.object({
  /** Operator names. */
  operators: z.array(z.string()),
  /** Line ids. The lines of an operator that is affected as a whole are not listed. */
  lines: z.array(idSchema),
  lineDetails: z.array(lineSchema),
  stops: z.array(z.object({ id: idSchema, name: z.string() })),
  serviceTypes: z.array(serviceTypeSchema),
  selectors: z.array(disruptionSelectorSchema),
});
export type DisruptionScope = z.infer<typeof disruptionScopeSchema>;

const validityPeriodSchema = z.object({
  validFrom: instantSchema,
  /** Exclusive. Null means until further notice. */
  validTo: instantSchema.nullable(),
});
export type ValidityPeriod = z.infer<typeof validityPeriodSchema>;

export const disruptionSchema = z.object({
  id: idSchema,
  /** `title` and `body` are plain text. */
  title: z.string(),
  body: z.string(),
  url: z.httpUrl().nullable(),
  severity: severitySchema,
  ...disruptionScopeSchema.shape,
  ...validityPeriodSchema.shape,
  /** The times between `validFrom` and `validTo` at which the disruption applies, in order. */
  periods: z.array(validityPeriodSchema),
  /** Changes when the disruption is new or escalated, and at no other edit. */
  alertId: z.string(),
  updatedAt: instantSchema,
});
export type Disruption = z.infer<typeof disruptionSchema>;

/** Returns a positive number when `first` is the more severe. */
export function compareSeverities(first: Severity, second: Severity): number {
  return SEVERITIES.indexOf(first) - SEVERITIES.indexOf(second);
}

export function hasPeriodEnded({ validTo }: ValidityPeriod, instant: InstantLike): boolean {
  return validTo !== null && toEpochMs(validTo) <= toEpochMs(instant);
}

/** Returns whether `disruption` applies at any time from `start` to `end`. */
export function isDisruptionActive(
  { periods }: Disruption,
  start: InstantLike,
  end: InstantLike = start,
): boolean {
  return periods.some(
    (period) => toEpochMs(period.validFrom) <= toEpochMs(end) && !hasPeriodEnded(period, start),
  );
}

/** Returns the app's path of a disruption, which alerts and links open. */
export function getDisruptionPath(disruptionId: string): `/update/${string}` {
  return `/update/${encodeURIComponent(disruptionId)}`;
}
