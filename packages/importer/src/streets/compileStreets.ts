import {
  type EncodedSection,
  encodeSection,
  stopEntrancesSection,
  stopLocationsSection,
  streetGraphSection,
  streetNamesSection,
} from "@thonder/transit";

import type { StreetMap } from "./buildStreetMap";

export function compileStreets({ spatialIndex, entrances, streets }: StreetMap): EncodedSection[] {
  const sections = [
    encodeSection(stopLocationsSection, spatialIndex.stops),
    encodeSection(stopEntrancesSection, entrances),
  ];
  if (streets !== null)
    sections.push(
      encodeSection(streetGraphSection, streets.graph),
      encodeSection(streetNamesSection, streets.names),
    );
  return sections;
}
