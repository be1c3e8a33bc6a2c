import { buildFootpaths, compileStreets, compileTimetable, type Network } from "@thonder/importer";
import { Dataset, encodeDataset } from "@thonder/transit";

import { buildTestNetwork, type TestNetworkOptions } from "./buildTestNetwork";

export function compileTestNetwork(network: Network): Dataset {
  const lats = network.stops.map(({ lat }) => lat);
  const lons = network.stops.map(({ lon }) => lon);
  return Dataset.fromBytes(
    encodeDataset(
      {
        datasetVersion: "test",
        sample: false,
        timeZone: network.timeZone,
        bounds: [Math.min(...lons), Math.min(...lats), Math.max(...lons), Math.max(...lats)],
        feeds: network.feeds,
        attributions: [],
      },
      [...compileTimetable(network, buildFootpaths(network)), ...compileStreets(network)],
    ),
  );
}

/** Compiles the notation that `parseTestTimetable` describes into a dataset. */
export function buildTestDataset(text: string, options: TestNetworkOptions = {}): Dataset {
  return compileTestNetwork(buildTestNetwork(text, options));
}
