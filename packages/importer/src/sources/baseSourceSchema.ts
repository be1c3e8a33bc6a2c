import * as z from "zod";

/** The fields of every source. Each source type extends it with `type` and its own fields. */
export const baseSourceSchema = z.strictObject({
  /** The prefix of every id from this source. */
  id: z.string().regex(/^[\w-]{1,32}$/, 'expected 1 to 32 letters, digits, "_" or "-"'),
  /** Relative to the sources file. A source has exactly one of `path` and `url`. */
  path: z.string().min(1).optional(),
  url: z.url({ protocol: /^https?$/ }).optional(),
  attribution: z.string().min(1).optional(),
  sample: z.boolean().optional(),
});
export type BaseSource = z.infer<typeof baseSourceSchema>;
