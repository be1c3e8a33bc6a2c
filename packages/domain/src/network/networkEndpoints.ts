import * as z from "zod";

import type { EndpointTable } from "../api/endpointDefinition";
import { boundingBoxSchema } from "../geo/boundingBox";
import { placeSchema } from "../places/place";
import { calendarDateSchema } from "../time/calendarDate";
import { datasetStampSchema } from "./datasetStamp";
import { serviceTypeSchema } from "./line";

export const feedValiditySchema = z.object({
  sourceId: z.string(),
  firstDate: calendarDateSchema,
  lastDate: calendarDateSchema,
  serviceTypes: z.array(serviceTypeSchema),
});
export type FeedValidity = z.infer<typeof feedValiditySchema>;

export const networkEndpoints = {
  network: {
    summary: "Describe the dataset: validity, attributions and main stations",
    method: "GET",
    path: "network",
    request: z.object({}),
    response: datasetStampSchema.extend({
      bounds: boundingBoxSchema,
      feeds: z.array(feedValiditySchema),
      attributions: z.array(z.string()),
      mainStations: z.array(placeSchema),
    }),
  },
} as const satisfies EndpointTable;
