import { z } from "zod";

import { decodeRecord, type RecordFormat } from "./recordFormat";

export interface StoreFormat<State> extends RecordFormat<State> {
  /** Also supplies each field that stored state lacks, so adding a field needs no new version. */
  initialState: State;
}

const fieldsSchema = z.record(z.string(), z.unknown());
type Fields = z.infer<typeof fieldsSchema>;

/** Removes the list items that `issues` name, and any other field that they name. */
function omitInvalidValues(fields: Fields, issues: z.ZodError["issues"]): Fields {
  const validFields: Fields = {};
  for (const [field, value] of Object.entries(fields)) {
    const invalidKeys = new Set<PropertyKey | undefined>(
      issues.filter(({ path }) => path[0] === field).map(({ path }) => path[1]),
    );
    if (invalidKeys.size === 0) validFields[field] = value;
    else if (Array.isArray(value) && !invalidKeys.has(undefined)) {
      validFields[field] = value.filter((_, index) => !invalidKeys.has(index));
    }
  }
  return validFields;
}

/** Decodes as much of `text` as is valid. `isComplete` is false when anything was left out. */
export function decodeStoreState<State>(
  { formatVersion, schema, initialState }: StoreFormat<State>,
  text: string,
): { state: State; isComplete: boolean } {
  const fields = decodeRecord({ formatVersion, schema: fieldsSchema }, text);
  if (!fields) return { state: initialState, isComplete: false };

  const result = schema.safeParse({ ...initialState, ...fields });
  if (result.success) return { state: result.data, isComplete: true };

  const validFields = omitInvalidValues(fields, result.error.issues);
  const state = schema.safeParse({ ...initialState, ...validFields }).data ?? initialState;
  return { state, isComplete: false };
}
