import { type EncodedSection, encodeSection, stopLocationsSection } from "@thonder/transit";

import type { Network } from "../network/network";
import { buildStopLocations } from "./buildStopLocations";

export function compileStreets(network: Network): EncodedSection[] {
  return [encodeSection(stopLocationsSection, buildStopLocations(network))];
}
