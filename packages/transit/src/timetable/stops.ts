import { type Place, type Position, SERVICE_TYPES, type ServiceType } from "@thonder/domain";

import type { Dataset } from "../dataset";
import { getLine } from "./lines";
import { linesSection, stopsSection } from "./timetableSections";
import { decodeTristate } from "./tristate";

const MAX_PLACE_LINE_COUNT = 6;

/** Returns the index of the stop or station `stopId`, or -1. */
export function findStopIndex(dataset: Dataset, stopId: string): number {
  const { ids, idSortOrder } = dataset.getSection(stopsSection);
  return ids.findIndex(stopId, idSortOrder);
}

export function getStopId(dataset: Dataset, stopIndex: number): string {
  return dataset.getSection(stopsSection).ids.get(stopIndex);
}

export function getStopPosition(dataset: Dataset, stopIndex: number): Position {
  const { lats, lons } = dataset.getSection(stopsSection);
  return { lat: lats[stopIndex], lon: lons[stopIndex] };
}

/** Returns the parent station of `stopIndex`, or `stopIndex` itself when it has none. */
export function getStationIndex(dataset: Dataset, stopIndex: number): number {
  const parentIndex = dataset.getSection(stopsSection).parentIndexes[stopIndex];
  return parentIndex === -1 ? stopIndex : parentIndex;
}

/** Returns the name that a traveller knows the stop by: a platform takes its station's name. */
export function getStopName(dataset: Dataset, stopIndex: number): string {
  return dataset.getSection(stopsSection).names.get(getStationIndex(dataset, stopIndex));
}

export function getStopPlatform(dataset: Dataset, stopIndex: number): string | null {
  return dataset.getSection(stopsSection).platforms.get(stopIndex) || null;
}

export function getStopStepFree(dataset: Dataset, stopIndex: number): boolean | null {
  return decodeTristate(dataset.getSection(stopsSection).stepFree[stopIndex]);
}

/** Returns `stopIndex` followed by its platforms and stands. */
export function listStopAndChildren(dataset: Dataset, stopIndex: number): number[] {
  const { childOffsets, childIndexes } = dataset.getSection(stopsSection);
  return [
    stopIndex,
    ...childIndexes.subarray(childOffsets[stopIndex], childOffsets[stopIndex + 1]),
  ];
}

/** Returns the lines that call at `stopIndex` or at one of its children, busiest first. */
export function getStopLineIndexes(dataset: Dataset, stopIndex: number): Int32Array {
  const { lineOffsets, lineIndexes } = dataset.getSection(stopsSection);
  return lineIndexes.subarray(lineOffsets[stopIndex], lineOffsets[stopIndex + 1]);
}

function getStopServiceTypes(dataset: Dataset, stopIndex: number): ServiceType[] {
  const mask = dataset.getSection(stopsSection).serviceTypeMasks[stopIndex];
  return SERVICE_TYPES.filter((_serviceType, bitIndex) => (mask & (1 << bitIndex)) !== 0);
}

export function getStopPlace(dataset: Dataset, stopIndex: number): Place {
  const stops = dataset.getSection(stopsSection);
  const { operatorCodes } = dataset.getSection(linesSection);
  const lineIndexes = [...getStopLineIndexes(dataset, stopIndex)];
  const towards = stops.towards.get(stopIndex);
  return {
    id: stops.ids.get(stopIndex),
    kind: stops.isStation[stopIndex] === 1 ? "station" : "stop",
    name: stops.names.get(stopIndex),
    lat: stops.lats[stopIndex],
    lon: stops.lons[stopIndex],
    operatorCodes: [...new Set(lineIndexes.map((lineIndex) => operatorCodes.get(lineIndex)))],
    stepFree: getStopStepFree(dataset, stopIndex),
    locality: stops.localities.get(stopIndex) || null,
    serviceTypes: getStopServiceTypes(dataset, stopIndex),
    lines: lineIndexes
      .slice(0, MAX_PLACE_LINE_COUNT)
      .map((lineIndex) => getLine(dataset, lineIndex)),
    ...(towards !== "" && { towards }),
  };
}
