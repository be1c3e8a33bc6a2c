import type { DescribedLine, EndpointRequest, Place } from "@thonder/domain";

import type { Dataset } from "../dataset";
import { findPlaceStopIndexes } from "../places";
import { findStopsNear } from "../streets";
import { getStationIndex, getStopLineIndexes } from "../timetable";
import { describeLine } from "./lineCatalogue";

const MAX_SUGGESTION_COUNT = 20;
const LINE_COUNT_PER_SOURCE = 3;
const NEARBY_RADIUS_METRES = 400;

function listPlaceLineIndexes(dataset: Dataset, place: Place): number[] {
  const stopIndexes =
    findPlaceStopIndexes(dataset, place) ??
    findStopsNear(dataset, place, NEARBY_RADIUS_METRES).map(({ stopIndex }) => stopIndex);
  const lineIndexes = stopIndexes.flatMap((stopIndex) =>
    Array.from(getStopLineIndexes(dataset, getStationIndex(dataset, stopIndex))),
  );
  return [...new Set(lineIndexes)];
}

/** Returns the direct lines of `journeys`, then the lines at `stops`, then those at other journeys' ends. */
export function suggestLines(
  dataset: Dataset,
  { stops, journeys }: EndpointRequest<"suggestLines">,
): DescribedLine[] {
  const directLists: number[][] = [];
  const endLists: number[][] = [];
  for (const { from, to } of journeys) {
    const fromLineIndexes = listPlaceLineIndexes(dataset, from);
    const toLineIndexes = listPlaceLineIndexes(dataset, to);
    const directLineIndexes = fromLineIndexes.filter((index) => toLineIndexes.includes(index));
    if (directLineIndexes.length > 0) directLists.push(directLineIndexes);
    else endLists.push(fromLineIndexes, toLineIndexes);
  }
  const stopLists = stops.map((stop) => listPlaceLineIndexes(dataset, stop));
  const lineIndexes = [...directLists, ...stopLists, ...endLists].flatMap((list) =>
    list.slice(0, LINE_COUNT_PER_SOURCE),
  );
  return [...new Set(lineIndexes)]
    .slice(0, MAX_SUGGESTION_COUNT)
    .map((lineIndex) => describeLine(dataset, lineIndex));
}
