import { serviceTypeSchema } from "@thonder/domain";
import * as z from "zod";

import { baseSourceSchema } from "../sources";

/** Keys are ids or names. `"skip"` leaves the agency or route out of the dataset. */
const serviceTypeMapSchema = z.record(z.string(), z.enum([...serviceTypeSchema.options, "skip"]));

export const gtfsSourceSchema = baseSourceSchema.extend({
  type: z.literal("gtfs"),
  serviceTypes: z
    .strictObject({
      agencies: serviceTypeMapSchema.optional(),
      routes: serviceTypeMapSchema.optional(),
    })
    .optional(),
});
export type GtfsSource = z.infer<typeof gtfsSourceSchema>;
