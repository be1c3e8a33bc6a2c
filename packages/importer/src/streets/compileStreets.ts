import {
  type EncodedSection,
  encodeSection,
  stopEntrancesSection,
  stopLocationsSection,
  streetGraphSection,
  streetNamesSection,
} from "@thonder/transit";

import type { Network } from "../network/network";
import { buildStopEntrances } from "./buildStopEntrances";
import { buildStopLocations } from "./buildStopLocations";
import type { StreetMap } from "./buildStreetMap";

export function compileStreets(
  network: Network,
  streetMap: StreetMap | null = null,
): EncodedSection[] {
  const sections = [
    encodeSection(stopLocationsSection, buildStopLocations(network)),
    encodeSection(stopEntrancesSection, buildStopEntrances(network, streetMap?.snapper ?? null)),
  ];
  if (streetMap !== null)
    sections.push(
      encodeSection(streetGraphSection, streetMap.graph),
      encodeSection(streetNamesSection, streetMap.names),
    );
  return sections;
}
