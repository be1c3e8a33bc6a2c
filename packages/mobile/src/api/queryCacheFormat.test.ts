import { DAY_MS } from "@thonder/domain";
import { beforeEach, expect, it, vi } from "vitest";

import fixture from "./fixtures/queryCache.v1.json";
import { deserializeQueryCache, serializeQueryCache } from "./queryCacheFormat";

const [entry] = fixture.data;
const restoreQueries = (text) => deserializeQueryCache(text).clientState.queries;

beforeEach(() => {
  vi.setSystemTime(entry.updatedAtMs + DAY_MS);
});

it("opens the version 1 fixture as stale data", () => {
  expect(restoreQueries(JSON.stringify(fixture))).toMatchObject([
    {
      queryKey: entry.queryKey,
      meta: { persist: true },
      state: { data: entry.data, dataUpdatedAt: entry.updatedAtMs, isInvalidated: true },
    },
  ]);
});

it("skips entries that are expired, malformed or outside the contract", () => {
  const data = [
    null,
    { ...entry, updatedAtMs: entry.updatedAtMs - 7 * DAY_MS },
    { ...entry, data: { sample: "yes" } },
    { ...entry, queryKey: ["removedEndpoint", {}] },
  ];
  expect(restoreQueries(JSON.stringify({ ...fixture, data }))).toEqual([]);
  expect(restoreQueries(JSON.stringify({ ...fixture, data: [...data, entry] }))).toHaveLength(1);
  expect(restoreQueries("{truncated")).toEqual([]);
});

it("keeps the newest entries within 1 MB of UTF-8", () => {
  const data = { ...entry.data, attributions: ["₂".repeat(50_000)] };
  const queries = Array.from({ length: 20 }, (_, index) => ({
    queryKey: ["network", { index }],
    state: { data, dataUpdatedAt: entry.updatedAtMs + index },
  }));
  const text = serializeQueryCache({ clientState: { queries } });
  expect(Buffer.byteLength(text)).toBeLessThan(1_000_000);
  expect(restoreQueries(text).map(({ queryKey }) => queryKey[1].index)).toEqual([
    19, 18, 17, 16, 15,
  ]);
});
