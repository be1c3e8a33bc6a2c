import type { DescribedLine } from "@thonder/domain";

import { groupBy } from "../collections";
import { type Dataset, memoizePerDataset } from "../dataset";
import { splitWords } from "../places";
import { describeLine, listLineIndexes } from "./lineCatalogue";

const MAX_GROUP_COUNT = 12;
/** Each town reuses the short numbers, whereas a longer one names one corridor for all operators. */
const MIN_SHARED_NUMBER_LENGTH = 3;
/** Words that travellers add to a name, as in "Larne line". */
const GENERIC_WORDS = new Set(["line", "route", "service", "bus", "coach", "train", "to"]);

interface LineEntry {
  line: DescribedLine;
  nameKey: string;
  /** "261" for 261, 261a and X261. */
  routeNumber: string | undefined;
  words: string[];
}

function getRouteNumber(nameKey: string): string | undefined {
  return /^x?(\d+)[a-z]?$/.exec(nameKey)?.[1];
}

function createEntry(line: DescribedLine): LineEntry {
  const nameKey = splitWords(line.line).join("");
  const words = splitWords([line.line, line.operator, line.description].join(" ").trim());
  return { line, nameKey, routeNumber: getRouteNumber(nameKey), words };
}

function getGroupKey({ line, routeNumber }: LineEntry): string {
  if (routeNumber === undefined) return line.lineId;
  return routeNumber.length >= MIN_SHARED_NUMBER_LENGTH
    ? routeNumber
    : `${line.operator}\n${routeNumber}`;
}

const listLineGroups = memoizePerDataset((dataset): LineEntry[][] => {
  const collator = new Intl.Collator("en", { numeric: true });
  const entries = listLineIndexes(dataset)
    .map((lineIndex) => createEntry(describeLine(dataset, lineIndex)))
    .sort((first, second) => collator.compare(first.nameKey, second.nameKey));
  return [...groupBy(entries, getGroupKey).values()];
});

/** Returns 0 for no match. */
function scoreEntry({ nameKey, routeNumber, words }: LineEntry, queryWords: string[]): number {
  const queryKey = queryWords.join("");
  if (nameKey === queryKey) return 5;
  if (routeNumber === queryKey) return 4;
  if (nameKey.startsWith(queryKey)) return 3;
  if (!queryWords.every((prefix) => words.some((word) => word.startsWith(prefix)))) return 0;
  return queryWords.includes(nameKey) ? 2 : 1;
}

/** Returns the best matches of `text`, each with the other variants of its route number. */
export function searchLines(dataset: Dataset, text: string): DescribedLine[][] {
  const words = splitWords(text);
  const specificWords = words.filter((word) => !GENERIC_WORDS.has(word));
  const queryWords = specificWords.length > 0 ? specificWords : words;
  if (queryWords.length === 0) return [];
  return listLineGroups(dataset)
    .map((entries) =>
      entries
        .map((entry) => ({ line: entry.line, score: scoreEntry(entry, queryWords) }))
        .sort((first, second) => second.score - first.score),
    )
    .filter(([best]) => best.score > 0)
    .sort(([first], [second]) => second.score - first.score)
    .slice(0, MAX_GROUP_COUNT)
    .map((matches) => matches.map(({ line }) => line));
}
