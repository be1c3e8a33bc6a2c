import * as z from "zod";

import { idSchema } from "../network/line";
import { instantSchema, toEpochMs } from "../time/instant";
import { severitySchema } from "./disruption";

export const MAX_DISRUPTION_TITLE_LENGTH = 300;
export const MAX_DISRUPTION_BODY_LENGTH = 10_000;
export const MAX_DISRUPTIONS_PER_REQUEST = 500;

export const disruptionUrlSchema = z.httpUrl().max(2000);

/** Strict, because a misspelt `lines` would widen the disruption to the whole operator. */
export const disruptionInputSchema = z
  .strictObject({
    /** Publishing an id again replaces its disruption. */
    id: z.string().regex(/^[A-Za-z0-9][\w-]{0,99}$/, "expected 1 to 100 letters, digits, - or _"),
    title: z.string().max(MAX_DISRUPTION_TITLE_LENGTH),
    body: z.string().max(MAX_DISRUPTION_BODY_LENGTH).default(""),
    url: disruptionUrlSchema.nullable().default(null),
    severity: severitySchema,
    /** Codes or names. Without `lines` and `stops`, all their services are affected. */
    operators: z.array(idSchema).max(50).default([]),
    /** Line ids, or names that only one line of `operators` has. */
    lines: z.array(idSchema).max(200).default([]),
    /** Stop or station ids, which limit the disruption to these stops. */
    stops: z.array(idSchema).max(200).default([]),
    /** Defaults to the time of the first publication. */
    validFrom: instantSchema.nullable().default(null),
    validTo: instantSchema.nullable().default(null),
  })
  .refine(
    ({ validFrom, validTo }) => !validFrom || !validTo || toEpochMs(validTo) > toEpochMs(validFrom),
    { path: ["validTo"], message: "expected a time after validFrom" },
  )
  .refine(({ operators, lines, stops }) => operators.length + lines.length + stops.length > 0, {
    path: ["lines"],
    message: "expected at least one of lines, stops and operators",
  });
export type DisruptionInput = z.infer<typeof disruptionInputSchema>;
