import * as z from "zod";

/** Fields of every response that is computed from the dataset. */
export const datasetStampSchema = z.object({
  datasetVersion: z.string(),
  /** True when any source is sample data, which is not for travel. */
  sample: z.boolean(),
});
export type DatasetStamp = z.infer<typeof datasetStampSchema>;
