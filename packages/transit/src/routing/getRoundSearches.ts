import { memoizePerDataset } from "../dataset";
import { stopsSection, tripPatternsSection } from "../timetable";
import { RoundSearch } from "./RoundSearch";
import { MAX_RIDE_COUNT } from "./StopLabels";

/** All queries share these buffers; no step leaves state in them that a later step reads. */
export const getRoundSearches = memoizePerDataset((dataset) => {
  const stopCount = dataset.getSection(stopsSection).lats.length;
  const patternCount = dataset.getSection(tripPatternsSection).lineIndexes.length;
  const createSearch = (): RoundSearch => new RoundSearch(stopCount, patternCount);
  return {
    outward: createSearch(),
    inward: createSearch(),
    auxiliary: createSearch(),
    /** One for each end that a step can find. */
    corridors: Array.from({ length: MAX_RIDE_COUNT }, createSearch),
  };
});
