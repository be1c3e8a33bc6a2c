import type { Place } from "@thonder/domain";

import { joinDetails } from "@/lib/format";

import { strings } from "../strings";

/** Returns "7 bikes · 13 docks", without a count that is unknown. */
export function formatBikeCounts({ bikeAvailability }: Place, separator?: string): string {
  const { freeBikes = null, emptyDocks = null } = bikeAvailability ?? {};
  const counts = [
    freeBikes !== null && strings.bikes.bikes(freeBikes),
    emptyDocks !== null && strings.bikes.docks(emptyDocks),
  ];
  return joinDetails(counts, separator) || strings.bikes.unknown;
}
