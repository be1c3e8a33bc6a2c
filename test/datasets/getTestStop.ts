import type { Place } from "@thonder/domain";
import { type Dataset, findStopIndex, getStopPlace } from "@thonder/transit";

export function getTestStop(dataset: Dataset, stopKey: string): Place {
  const stopIndex = findStopIndex(dataset, `test:${stopKey}`);
  if (stopIndex === -1) throw new Error(`stopKey "${stopKey}" is not in the dataset`);
  return getStopPlace(dataset, stopIndex);
}
