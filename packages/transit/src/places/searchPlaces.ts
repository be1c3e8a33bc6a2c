import {
  containsPosition,
  isInsideRegion,
  NAME_CHANGES,
  type Place,
  type Position,
  REGION_CENTRE,
} from "@thonder/domain";

import type { Dataset } from "../dataset";
import { getStopPlace } from "../timetable";
import { getAddressPlace } from "./addresses";
import { getBikeStationPlace } from "./bikeStations";
import { listCarParks } from "./carParks";
import { EntryType, searchIndexSection } from "./placeSections";
import { collectMatches, MIN_RESULT_COUNT } from "./search/collectMatches";
import { splitWords } from "./search/tokenize";
import { TopEntries } from "./search/TopEntries";
import { getTownPlace } from "./towns";

export interface PlaceQuery {
  text: string;
  /** Nearer places rank higher. */
  position?: Position;
  scope?: "all" | "stops";
  limit?: number;
}

const DEFAULT_LIMIT = 12;
const MAX_TEXT_LENGTH = 200;
const MAX_WORD_COUNT = 12;

function getEntryPlace(dataset: Dataset, entryIndex: number): Place {
  const index = dataset.getSection(searchIndexSection);
  const rowIndex = index.entryRowIndexes[entryIndex];
  switch (index.entryTypes[entryIndex]) {
    case EntryType.stop: {
      const place = getStopPlace(dataset, rowIndex);
      const formerNameIndex = index.formerNameEntryIndexes.indexOf(entryIndex);
      if (formerNameIndex === -1) return place;
      const change = NAME_CHANGES[index.formerNameChanges[formerNameIndex]];
      return { ...place, formerName: { name: index.formerNames.get(formerNameIndex), change } };
    }
    case EntryType.town:
      return getTownPlace(dataset, rowIndex);
    case EntryType.carPark:
      return listCarParks(dataset)[rowIndex].place;
    case EntryType.bikeStation:
      return getBikeStationPlace(dataset, rowIndex);
    default:
      return getAddressPlace(dataset, rowIndex);
  }
}

/** Returns the places that match `text`, best first by match, importance and nearness. */
export function searchPlaces(
  dataset: Dataset,
  { text, position = REGION_CENTRE, scope = "all", limit = DEFAULT_LIMIT }: PlaceQuery,
): Place[] {
  const words = text.length > MAX_TEXT_LENGTH ? [] : splitWords(text).slice(0, MAX_WORD_COUNT);
  if (words.length === 0) return [];
  const isLocal = isInsideRegion(position) || containsPosition(dataset.metadata.bounds, position);
  const topEntries = new TopEntries(Math.max(limit, MIN_RESULT_COUNT));
  collectMatches(
    {
      index: dataset.getSection(searchIndexSection),
      position: isLocal ? position : REGION_CENTRE,
      stopsOnly: scope === "stops",
      topEntries,
    },
    words,
  );
  return topEntries.entries
    .slice(0, limit)
    .map(({ entryIndex }) => getEntryPlace(dataset, entryIndex));
}
