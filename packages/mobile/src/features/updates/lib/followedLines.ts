import {
  type DescribedLine,
  describedLineSchema,
  type Line,
  MAX_FOLLOWED_LINE_COUNT,
} from "@thonder/domain";

import { showToast } from "@/store/toastStore";
import { changeUpdatesState, useUpdatesStore } from "@/store/updatesStore";

import { strings } from "../strings";

/** Keeps the order of first occurrence, and the fields of the last. */
export function listDistinctLines<Item extends Line>(lines: readonly Item[]): Item[] {
  return [...new Map(lines.map((line) => [line.lineId, line])).values()];
}

/** Returns false, and says why, when that would exceed the limit. */
export function followLines(lines: readonly DescribedLine[]): boolean {
  // Parsing drops the other fields of a leg or departure.
  const addedLines = lines.map((line) => describedLineSchema.parse(line));
  const addLines = (stored: DescribedLine[]): DescribedLine[] =>
    listDistinctLines([...stored, ...addedLines]);
  if (addLines(useUpdatesStore.getState().followedLines).length > MAX_FOLLOWED_LINE_COUNT) {
    showToast({ message: strings.followLimit });
    return false;
  }
  void changeUpdatesState(({ followedLines }) => ({ followedLines: addLines(followedLines) }));
  return true;
}

export function unfollowLine(lineId: string): void {
  void changeUpdatesState(({ followedLines }) => ({
    followedLines: followedLines.filter((line) => line.lineId !== lineId),
  }));
}
