import { existsSync } from "node:fs";
import { join } from "node:path";

import { expect, it } from "vitest";

import { readSourcesFile } from "../../packages/importer/src/sourcesFile";

it("lists real data, with HTTPS and an attribution for each download", async () => {
  const { sample, sources } = await readSourcesFile(join(import.meta.dirname, "sources.json"));
  expect(sample).toBeUndefined();
  expect(sources.map(({ type }) => type)).toEqual(expect.arrayContaining(["gtfs", "osm"]));
  for (const source of sources) {
    if (source.path) expect(existsSync(join(import.meta.dirname, source.path))).toBe(true);
    else
      expect(source).toMatchObject({
        url: expect.stringMatching(/^https:/),
        attribution: expect.any(String),
      });
  }
});
