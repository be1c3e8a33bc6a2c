import type { DisruptionScope, DisruptionSelector } from "@thonder/domain";

import type { Dataset } from "../dataset";
import { getLineOperatorCode, listLineIndexes } from "../lines";
import {
  getLine,
  getStationIndex,
  getStopId,
  getStopLineIndexes,
  getStopName,
  listStopAndChildren,
} from "../timetable";

/** A `DisruptionSelector` in dataset indexes. One with `operatorCode` has no other field. */
export interface IndexSelector extends Omit<DisruptionSelector, "lineIds" | "stopIds"> {
  lineIndexes?: readonly number[];
  stopIndexes?: readonly number[];
}

function listDistinct<Value>(values: readonly Value[]): Value[] {
  return [...new Set(values)];
}

/** Returns a selector for each operator of `lineIndexes` as a whole. */
export function selectOperators(dataset: Dataset, lineIndexes: readonly number[]): IndexSelector[] {
  const operatorCodes = lineIndexes.map((lineIndex) => getLineOperatorCode(dataset, lineIndex));
  return listDistinct(operatorCodes).map((operatorCode) => ({ operatorCode }));
}

/** Returns those of `lineIndexes` that call at one of `stopIndexes`. */
export function filterCallingLines(
  dataset: Dataset,
  lineIndexes: readonly number[],
  stopIndexes: readonly number[],
): number[] {
  const callingLineIndexes = new Set(
    stopIndexes.flatMap((stopIndex) => Array.from(getStopLineIndexes(dataset, stopIndex))),
  );
  return lineIndexes.filter((lineIndex) => callingLineIndexes.has(lineIndex));
}

function toSelector(
  dataset: Dataset,
  { lineIndexes, stopIndexes, ...fields }: IndexSelector,
): DisruptionSelector {
  const lineIds = lineIndexes?.map((lineIndex) => getLine(dataset, lineIndex).lineId);
  const stopIds = stopIndexes
    ?.flatMap((stopIndex) => listStopAndChildren(dataset, stopIndex))
    .map((stopIndex) => getStopId(dataset, stopIndex));
  return { ...fields, ...(lineIds && { lineIds }), ...(stopIds && { stopIds }) };
}

export function buildDisruptionScope(
  dataset: Dataset,
  selectors: readonly IndexSelector[],
): DisruptionScope {
  const lineDetails = listDistinct(selectors.flatMap(({ lineIndexes = [] }) => lineIndexes)).map(
    (lineIndex) => getLine(dataset, lineIndex),
  );
  const operatorCodes = new Set(selectors.map(({ operatorCode }) => operatorCode));
  const operatorLines = listLineIndexes(dataset)
    .filter((lineIndex) => operatorCodes.has(getLineOperatorCode(dataset, lineIndex)))
    .map((lineIndex) => getLine(dataset, lineIndex));
  const affectedLines = [...lineDetails, ...operatorLines];
  const stationIndexes = selectors
    .flatMap(({ stopIndexes = [] }) => stopIndexes)
    .map((stopIndex) => getStationIndex(dataset, stopIndex));
  return {
    operators: listDistinct(affectedLines.map(({ operator }) => operator)),
    lines: lineDetails.map(({ lineId }) => lineId),
    lineDetails,
    stops: listDistinct(stationIndexes).map((stopIndex) => ({
      id: getStopId(dataset, stopIndex),
      name: getStopName(dataset, stopIndex),
    })),
    serviceTypes: listDistinct(affectedLines.map(({ serviceType }) => serviceType)),
    selectors: selectors.map((selector) => toSelector(dataset, selector)),
  };
}
