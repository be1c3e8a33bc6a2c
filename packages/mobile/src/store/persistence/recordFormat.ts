import { z } from "zod";

import { parseJson } from "@/lib/parseJson";

export interface RecordFormat<Data> {
  formatVersion: number;
  schema: z.ZodType<Data>;
}

const envelopeSchema = z.object({ formatVersion: z.int(), data: z.unknown() });

export function encodeRecord<Data>({ formatVersion }: RecordFormat<Data>, data: Data): string {
  return JSON.stringify({ formatVersion, data });
}

/** Returns null when `text` is malformed, has another format version or fails the schema. */
export function decodeRecord<Data>(
  { formatVersion, schema }: RecordFormat<Data>,
  text: string,
): Data | null {
  const envelope = envelopeSchema.safeParse(parseJson(text)).data;
  if (envelope?.formatVersion !== formatVersion) return null;
  return schema.safeParse(envelope.data).data ?? null;
}
