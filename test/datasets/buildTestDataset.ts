import { compileDataset, type DatasetInputs, type Network } from "@thonder/importer";
import { Dataset } from "@thonder/transit";

import { buildTestNetwork, type TestNetworkOptions } from "./buildTestNetwork";

export function compileTestNetwork(network: Network, inputs?: DatasetInputs): Dataset {
  return Dataset.fromBytes(compileDataset(network, inputs));
}

/** Compiles the notation that `parseTestTimetable` describes into a dataset. */
export function buildTestDataset(text: string, options: TestNetworkOptions = {}): Dataset {
  return compileTestNetwork(buildTestNetwork(text, options));
}
