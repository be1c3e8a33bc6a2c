import { encodeDataset } from "@thonder/transit";

import { createMetadata } from "./createMetadata";
import { compileFares, type FareRecord } from "./fares";
import { addStopAliases } from "./network/addStopAliases";
import type { Network } from "./network/network";
import type { PlaceRecord } from "./network/placeRecord";
import type { StopOverride } from "./overrides";
import { compilePlaces, refineNetwork } from "./places";
import { BuildReport } from "./report";
import type { ProgressListener } from "./sources";
import {
  addMissingShapes,
  buildFootpaths,
  buildStreetMap,
  compileStreets,
  type StreetWayTable,
} from "./streets";
import { compileTimetable } from "./timetable";

/** What the sources supply besides the timetable. */
export interface DatasetInputs {
  sample?: boolean;
  attributions?: string[];
  placeRecords?: PlaceRecord[];
  streetWays?: StreetWayTable[];
  overrides?: StopOverride[];
  fareRecords?: FareRecord[];
}

/** Runs the import stages in memory and returns the dataset file's bytes. Modifies `network`. */
export function compileDataset(
  network: Network,
  inputs: DatasetInputs = {},
  report = new BuildReport(),
  onProgress?: ProgressListener,
): Uint8Array {
  onProgress?.({ step: "Naming stops" });
  const gazetteer = refineNetwork(
    network,
    inputs.placeRecords ?? [],
    inputs.overrides ?? [],
    report,
  );

  addStopAliases(network, report);

  onProgress?.({ step: "Building the street graph" });
  const streetMap = buildStreetMap(network, inputs.streetWays);
  if (streetMap.streets !== null) addMissingShapes(network, streetMap.streets, report);

  onProgress?.({ step: "Finding transfers" });
  const footpaths = buildFootpaths(network, streetMap);

  onProgress?.({ step: "Compiling the dataset" });
  const sections = [
    ...compileTimetable(network, footpaths),
    ...compilePlaces(network, gazetteer, report),
    ...compileStreets(streetMap),
    ...compileFares(network, inputs.fareRecords ?? [], report),
  ];
  return encodeDataset(createMetadata(network, inputs, sections), sections);
}
