import type { Network, StreetWayTable } from "@thonder/importer";
import type { Dataset } from "@thonder/transit";

import { NetworkArea } from "../../packages/importer/src/osm/NetworkArea";
import { OsmCollector } from "../../packages/importer/src/osm/OsmCollector";
import { compileTestNetwork } from "../datasets/buildTestDataset";
import { buildTestNetwork } from "../datasets/buildTestNetwork";
import { buildOsmBlock } from "./buildOsmBlock";

export function buildStreetWays(streets: string, network: Network): StreetWayTable[] {
  const collector = new OsmCollector("osm", "test.osm.pbf", new NetworkArea(network));
  collector.addBlock(buildOsmBlock(streets));
  return [collector.finishExtract().streetWays];
}

/** Compiles `streets`, in the notation of `buildOsmBlock`, by default with two distant stops. */
export function buildStreetDataset(
  streets: string,
  network = buildTestNetwork("bus A 08:00 B 08:10", { stops: { A: { at: [0, -3000] } } }),
): Dataset {
  return compileTestNetwork(network, { streetWays: buildStreetWays(streets, network) });
}
