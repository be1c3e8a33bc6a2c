import type { Place } from "@thonder/domain";

import { memoizePerDataset } from "../dataset";
import { carParksSection } from "./placeSections";
import { decodeCount, getRowPlace } from "./placeTable";

export interface CarPark {
  place: Place;
  capacity: number | null;
}

/** Returns the park and ride sites and station car parks. */
export const listCarParks = memoizePerDataset((dataset): readonly CarPark[] => {
  const carParks = dataset.getSection(carParksSection);
  return Array.from(carParks.capacities, (capacity, rowIndex) => ({
    place: getRowPlace(carParks, rowIndex, "parkAndRide"),
    capacity: decodeCount(capacity),
  }));
});
