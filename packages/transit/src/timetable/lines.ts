import {
  type Line,
  SERVICE_TYPES,
  TRANSIT_MODE_BY_SERVICE_TYPE,
  type TransitMode,
} from "@thonder/domain";

import { type Dataset, memoizePerDataset } from "../dataset";
import { linesSection } from "./timetableSections";

const getLineCache = memoizePerDataset(() => new Map<number, Line>());

/** Returns a shared object, which the caller must not change. */
export function getLine(dataset: Dataset, lineIndex: number): Readonly<Line> {
  const cache = getLineCache(dataset);
  let line = cache.get(lineIndex);
  if (line === undefined) {
    const lines = dataset.getSection(linesSection);
    line = {
      lineId: lines.ids.get(lineIndex),
      line: lines.names.get(lineIndex),
      operator: lines.operatorNames.get(lineIndex),
      serviceType: SERVICE_TYPES[lines.serviceTypes[lineIndex]],
      lineColour: lines.colours.get(lineIndex) || null,
    };
    cache.set(lineIndex, line);
  }
  return line;
}

export function getLineMode(dataset: Dataset, lineIndex: number): TransitMode {
  const { serviceTypes } = dataset.getSection(linesSection);
  return TRANSIT_MODE_BY_SERVICE_TYPE[SERVICE_TYPES[serviceTypes[lineIndex]]];
}

/** Returns the index of the line `lineId`, or -1. */
export function findLineIndex(dataset: Dataset, lineId: string): number {
  const { ids, idSortOrder } = dataset.getSection(linesSection);
  return ids.findIndex(lineId, idSortOrder);
}

/** Returns the index of the line that the GTFS route `routeId` belongs to, or -1. */
export function findRouteLineIndex(dataset: Dataset, routeId: string): number {
  const { routeIds, routeIdSortOrder, routeLineIndexes } = dataset.getSection(linesSection);
  const routeIndex = routeIds.findIndex(routeId, routeIdSortOrder);
  return routeIndex === -1 ? -1 : routeLineIndexes[routeIndex];
}
