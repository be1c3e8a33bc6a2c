import {
  containsPosition,
  isInsideRegion,
  NAME_CHANGES,
  type Place,
  type Position,
  REGION_CENTRE,
} from "@thonder/domain";

import type { Dataset } from "../dataset";
import { EMPTY_OVERLAY, type RealtimeOverlay } from "../realtime/realtimeOverlay";
import { getStopPlace } from "../timetable";
import { getAddressPlace } from "./addresses";
import { getBikeStationPlace } from "./bikeStations";
import { listCarParks } from "./carParks";
import { EntryType, searchIndexSection } from "./placeSections";
import { collectEntries, type SearchContext } from "./search/collectEntries";
import { addMisspellings, createTerms, listRegroupings } from "./search/queryTerms";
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
/** With fewer results than this as typed, a word may be misspelt. */
const MIN_RESULT_COUNT = 3;
const REGROUPING_PENALTY = 4;

function collectMatches(context: SearchContext, words: string[]): void {
  const { index, topEntries } = context;
  const terms = createTerms(index, words);
  collectEntries(context, terms);
  for (const regrouping of listRegroupings(index, terms))
    collectEntries(context, regrouping, REGROUPING_PENALTY);
  if (topEntries.entries.length >= MIN_RESULT_COUNT) return;

  const fuzzyTerms = terms.map((term) => addMisspellings(index, term));
  collectEntries(context, fuzzyTerms);
  if (topEntries.entries.length > 0 || terms.filter((term) => !term.isOptional).length < 2) return;

  // One word may be absent from the data, such as a townland. The first word names the place.
  const firstRequiredIndex = terms.findIndex((term) => !term.isOptional);
  for (const [termIndex, term] of fuzzyTerms.entries()) {
    if (termIndex > firstRequiredIndex && !term.isOptional)
      collectEntries(context, fuzzyTerms.with(termIndex, { ...term, isOptional: true }));
  }
}

function getEntryPlace(dataset: Dataset, entryIndex: number, overlay: RealtimeOverlay): Place {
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
      return getBikeStationPlace(dataset, rowIndex, overlay);
    default:
      return getAddressPlace(dataset, rowIndex);
  }
}

/** Returns the places that match `text`, best first by match, importance and nearness. */
export function searchPlaces(
  dataset: Dataset,
  { text, position = REGION_CENTRE, scope = "all", limit = DEFAULT_LIMIT }: PlaceQuery,
  overlay: RealtimeOverlay = EMPTY_OVERLAY,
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
    .map(({ entryIndex }) => getEntryPlace(dataset, entryIndex, overlay));
}
