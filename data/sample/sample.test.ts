import { fileURLToPath } from "node:url";

import { SERVICE_TYPES } from "@thonder/domain";
import { buildDataset } from "@thonder/importer";
import { describe, expect, it } from "vitest";

const { metadata, network, report } = await buildDataset(
  fileURLToPath(new URL("sources.json", import.meta.url)),
);

describe("the sample network", () => {
  it("imports with no skipped record, and is marked as a sample", () => {
    expect([...report.skipGroups.keys()]).toEqual([]);
    expect(metadata.sample).toBe(true);
  });

  it("runs every service type from 2026 to 2037", () => {
    const [feed] = network.feeds;
    expect(feed).toMatchObject({ firstDate: "2026-01-01", lastDate: "2037-12-31" });
    expect(new Set(feed.serviceTypes)).toEqual(new Set(SERVICE_TYPES));
  });

  it("has a trip at each of its 300 or more boarding points", () => {
    const servedStopIndexes = new Set(network.trips.flatMap((trip) => [...trip.stopIndexes]));
    expect(servedStopIndexes.size).toBeGreaterThanOrEqual(300);
    expect(
      network.stops.filter(
        (stop, stopIndex) => !stop.isStation && !servedStopIndexes.has(stopIndex),
      ),
    ).toEqual([]);
  });
});
