import { memoizePerDataset } from "../dataset";
import { stopsSection, tripPatternsSection } from "../timetable";
import { RoundSearch } from "./RoundSearch";

/** All queries share these buffers; no step leaves state in them that a later step reads. */
export const getRoundSearches = memoizePerDataset((dataset) => {
  const stopCount = dataset.getSection(stopsSection).lats.length;
  const patternCount = dataset.getSection(tripPatternsSection).lineIndexes.length;
  const createSearch = (): RoundSearch => new RoundSearch(stopCount, patternCount);
  const corridors: RoundSearch[] = [];
  return {
    outward: createSearch(),
    inward: createSearch(),
    auxiliary: createSearch(),
    /** Each end that a step finds has a corridor of its own. */
    getCorridor: (endIndex: number): RoundSearch => (corridors[endIndex] ??= createSearch()),
  };
});
