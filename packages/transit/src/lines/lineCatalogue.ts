import type { DescribedLine } from "@thonder/domain";

import { type Dataset, memoizePerDataset } from "../dataset";
import { getLine, linesSection } from "../timetable";

export const listLineIndexes = memoizePerDataset((dataset): readonly number[] => [
  ...dataset.getSection(linesSection).serviceTypes.keys(),
]);

export function getLineOperatorCode(dataset: Dataset, lineIndex: number): string {
  return dataset.getSection(linesSection).operatorCodes.get(lineIndex);
}

export function describeLine(dataset: Dataset, lineIndex: number): DescribedLine {
  const description = dataset.getSection(linesSection).descriptions.get(lineIndex);
  return { ...getLine(dataset, lineIndex), ...(description !== "" && { description }) };
}
