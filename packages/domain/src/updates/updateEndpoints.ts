import * as z from "zod";

import type { EndpointTable } from "../api/endpointDefinition";
import { datasetStampSchema } from "../network/datasetStamp";
import { idSchema, lineSchema, SERVICE_TYPES, serviceTypeSchema } from "../network/line";
import { placeSchema } from "../places/place";
import { MAX_QUERY_LENGTH } from "../places/placeEndpoints";
import { disruptionSchema } from "./disruption";
import { disruptionInputSchema, MAX_DISRUPTIONS_PER_REQUEST } from "./disruptionInput";
import { updatePreferenceSchema } from "./updatePreference";

export const MAX_SUGGESTION_SOURCE_COUNT = 10;

export const describedLineSchema = lineSchema.extend({
  /** The route's long name, such as "Belfast - Enniskillen". */
  description: z.string().optional(),
});
export type DescribedLine = z.infer<typeof describedLineSchema>;

export const updateEndpoints = {
  disruptions: {
    summary: "List the current and upcoming disruptions, the most severe first",
    method: "GET",
    path: "disruptions",
    request: z.object({}),
    response: datasetStampSchema.extend({
      disruptions: z.array(disruptionSchema),
      /** The services with a recent operator report. For any other, no disruption means no information. */
      reportedServiceTypes: z.array(serviceTypeSchema),
    }),
  },
  publishDisruptions: {
    summary: "Publish, change and end disruptions, all or nothing",
    method: "POST",
    path: "publishDisruptions",
    role: "operator",
    maxBodyBytes: 1024 * 1024,
    request: z.strictObject({
      disruptions: z.array(disruptionInputSchema).max(MAX_DISRUPTIONS_PER_REQUEST).default([]),
      endIds: z.array(idSchema).max(MAX_DISRUPTIONS_PER_REQUEST).default([]),
      /** Services that have no disruption other than the published ones. */
      reportedServiceTypes: z.array(serviceTypeSchema).max(SERVICE_TYPES.length).default([]),
    }),
    response: z.object({
      /** The disruptions that were created, changed or ended. A repeated one is absent. */
      changedIds: z.array(idSchema),
    }),
  },
  updateSubscription: {
    summary: "Store the caller's alert subscription, or delete it when push is off or has no token",
    method: "POST",
    path: "updateSubscription",
    request: updatePreferenceSchema,
    response: z.object({ subscribed: z.boolean() }),
  },
  lines: {
    summary: "Search lines by name, route or operator",
    method: "GET",
    path: "lines",
    request: z.object({ q: z.string().trim().min(1).max(MAX_QUERY_LENGTH) }),
    response: datasetStampSchema.extend({
      /** Each group is a line with its variants, such as 261, 261a and X261. */
      lineGroups: z.array(z.array(describedLineSchema).min(1)),
    }),
  },
  suggestLines: {
    summary: "Suggest lines to follow for the given stops and journeys",
    method: "POST",
    path: "suggestLines",
    maxBodyBytes: 128 * 1024,
    request: z.object({
      stops: z.array(placeSchema).max(MAX_SUGGESTION_SOURCE_COUNT),
      journeys: z
        .array(z.object({ from: placeSchema, to: placeSchema }))
        .max(MAX_SUGGESTION_SOURCE_COUNT),
    }),
    response: datasetStampSchema.extend({ lines: z.array(describedLineSchema) }),
  },
} as const satisfies EndpointTable;
