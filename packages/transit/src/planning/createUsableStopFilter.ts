import { SERVICE_TYPES, TRANSIT_MODE_BY_SERVICE_TYPE } from "@thonder/domain";

import type { Dataset } from "../dataset";
import { createStopFilter } from "../routing";
import { stopLocationsSection } from "../streets";
import { stopsSection } from "../timetable";
import type { TravelRules } from "./travelRules";

/** Returns a function that tells whether `rules` allow boarding some line at a stop. */
export function createUsableStopFilter(
  dataset: Dataset,
  rules: TravelRules,
): (stopIndex: number) => boolean {
  const { serviceTypeMasks } = dataset.getSection(stopsSection);
  const { isServed } = dataset.getSection(stopLocationsSection);
  const acceptsStop = createStopFilter(dataset, rules);
  const modeMask = SERVICE_TYPES.reduce(
    (mask, serviceType, bitIndex) =>
      rules.modes.includes(TRANSIT_MODE_BY_SERVICE_TYPE[serviceType])
        ? mask | (1 << bitIndex)
        : mask,
    0,
  );
  return (stopIndex) =>
    isServed[stopIndex] === 1 &&
    (serviceTypeMasks[stopIndex] & modeMask) !== 0 &&
    acceptsStop(stopIndex);
}
