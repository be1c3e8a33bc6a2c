import {
  type Fare,
  type FareStation,
  type StationPair,
  TICKET_TYPES,
  type TicketPrices,
} from "@thonder/domain";

import { type Dataset, memoizePerDataset } from "../dataset";
import { findStopIndex, getStationIndex, getStopId, getStopName } from "../timetable";
import { faresSection, PRICES_PER_PAIR } from "./faresSection";

function getFareStation(dataset: Dataset, stopIndex: number): FareStation {
  return { id: getStopId(dataset, stopIndex), name: getStopName(dataset, stopIndex) };
}

/** Returns the stop index of station `id`, or of the station of platform `id`, or -1. */
function findStationStopIndex(dataset: Dataset, id: string): number {
  const stopIndex = findStopIndex(dataset, id);
  return stopIndex === -1 ? -1 : getStationIndex(dataset, stopIndex);
}

function readPrices(amountsMinor: Int32Array, offset: number): TicketPrices {
  const entries = TICKET_TYPES.map((type, index) => [type, amountsMinor[offset + index] || null]);
  return Object.fromEntries(entries);
}

/** Returns the stations that have a fare, in order of name. */
export const listFareStations = memoizePerDataset((dataset): FareStation[] => {
  if (!dataset.hasSection(faresSection)) return [];
  return Array.from(dataset.getSection(faresSection).stationStopIndexes, (stopIndex) =>
    getFareStation(dataset, stopIndex),
  );
});

export function findFare(
  dataset: Dataset,
  { originStationId, destStationId }: StationPair,
): Fare | null {
  if (!dataset.hasSection(faresSection)) return null;
  const { stationStopIndexes, pairOffsets, destinationStopIndexes, amountsMinor } =
    dataset.getSection(faresSection);
  const originStopIndex = findStationStopIndex(dataset, originStationId);
  const destinationStopIndex = findStationStopIndex(dataset, destStationId);
  const stationIndex = stationStopIndexes.indexOf(originStopIndex);
  if (stationIndex < 0) return null;
  const pairIndex = destinationStopIndexes
    .subarray(0, pairOffsets[stationIndex + 1])
    .indexOf(destinationStopIndex, pairOffsets[stationIndex]);
  if (pairIndex < 0) return null;

  const offset = pairIndex * PRICES_PER_PAIR;
  return {
    origin: getFareStation(dataset, originStopIndex),
    destination: getFareStation(dataset, destinationStopIndex),
    prices: {
      adult: readPrices(amountsMinor, offset),
      child: readPrices(amountsMinor, offset + TICKET_TYPES.length),
    },
  };
}
