import { dehydrate, QueryClient } from "@tanstack/react-query";
import type { PersistedClient } from "@tanstack/react-query-persist-client";
import { DAY_MS, type EndpointTable, endpoints } from "@thonder/domain";
import { z } from "zod";

import { decodeRecord, encodeRecord } from "@/store/persistence/recordFormat";

export const MAX_CACHE_AGE_MS = 7 * DAY_MS;
/** Android gives AsyncStorage 6 MB in all, and the wallet must always fit. */
const MAX_CACHE_BYTES = 900_000;

const cacheEntrySchema = z.object({
  queryKey: z.tuple([z.string(), z.unknown()]),
  data: z.unknown(),
  updatedAtMs: z.number(),
});
const CACHE_FORMAT = { formatVersion: 1, schema: z.array(z.unknown()) };

/** Encodes the most recently updated queries that fit in `MAX_CACHE_BYTES`. */
export function serializeQueryCache({ clientState }: PersistedClient): string {
  const entries = clientState.queries
    .map(({ queryKey, state }) => ({
      queryKey,
      data: state.data,
      updatedAtMs: state.dataUpdatedAt,
    }))
    .sort((first, second) => second.updatedAtMs - first.updatedAtMs);

  const encoder = new TextEncoder();
  const keptEntries = [];
  let remainingBytes = MAX_CACHE_BYTES - encodeRecord(CACHE_FORMAT, []).length;
  for (const entry of entries) {
    const byteCount = encoder.encode(`${JSON.stringify(entry)},`).length;
    if (byteCount > remainingBytes) continue;
    remainingBytes -= byteCount;
    keptEntries.push(entry);
  }
  return encodeRecord(CACHE_FORMAT, keptEntries);
}

/** Restores, as stale, each entry that is recent and still matches its endpoint's response schema. */
export function deserializeQueryCache(text: string): PersistedClient {
  const endpointTable: Partial<EndpointTable> = endpoints;
  const nowMs = Date.now();
  const client = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity, meta: { persist: true } } },
  });
  for (const storedEntry of decodeRecord(CACHE_FORMAT, text) ?? []) {
    const entry = cacheEntrySchema.safeParse(storedEntry).data;
    if (!entry || nowMs - entry.updatedAtMs > MAX_CACHE_AGE_MS) continue;
    const data = endpointTable[entry.queryKey[0]]?.response.safeParse(entry.data).data;
    if (data) client.setQueryData(entry.queryKey, data, { updatedAt: entry.updatedAtMs });
  }
  void client.invalidateQueries();
  return { timestamp: nowMs, buster: "", clientState: dehydrate(client) };
}
