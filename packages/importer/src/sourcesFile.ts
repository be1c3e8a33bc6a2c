import { formatSchemaError } from "@thonder/domain";
import * as z from "zod";

import { faresSourceSchema } from "./fares";
import { gtfsSourceSchema } from "./gtfs";
import { osmSourceSchema } from "./osm";
import { overridesSourceSchema } from "./overrides";
import { placesSourceSchema } from "./places";
import { ImportError } from "./report";
import { LIMITS, parseJson, readTextFile } from "./sources";

const sourceSchema = z
  .discriminatedUnion("type", [
    gtfsSourceSchema,
    osmSourceSchema,
    placesSourceSchema,
    overridesSourceSchema,
    faresSourceSchema,
  ])
  .refine(
    ({ path, url }) => (path === undefined) !== (url === undefined),
    'expected exactly one of "path" and "url"',
  );
export type Source = z.infer<typeof sourceSchema>;

const sourcesFileSchema = z.strictObject({
  sample: z.boolean().optional(),
  sources: z.array(sourceSchema).superRefine((sources, context) => {
    if (!sources.some(({ type }) => type === "gtfs"))
      context.addIssue({ code: "custom", message: 'expected a source of type "gtfs"' });
    const sourceIds = new Set<string>();
    for (const [index, { id }] of sources.entries()) {
      if (sourceIds.has(id))
        context.addIssue({ code: "custom", path: [index, "id"], message: `"${id}" is not unique` });
      sourceIds.add(id);
    }
  }),
});
export type SourcesFile = z.infer<typeof sourcesFileSchema>;

export async function readSourcesFile(path: string): Promise<SourcesFile> {
  const text = await readTextFile({ path, name: path }, LIMITS.sourcesFileBytes);
  const result = sourcesFileSchema.safeParse(parseJson(text, path));
  if (!result.success)
    throw new ImportError({ fileName: path, reason: formatSchemaError(result.error) });
  return result.data;
}
