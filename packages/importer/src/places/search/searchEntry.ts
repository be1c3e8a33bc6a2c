import type { FormerName, Position } from "@thonder/domain";

/** One name of one place. */
export interface SearchEntry {
  /** An `EntryType`, which selects the table that `rowIndex` refers to. */
  type: number;
  rowIndex: number;
  position: Position;
  /** Whole points that are added to the entry's score, from 0 to about 45. */
  importance: number;
  nameTokens: readonly string[];
  /** Words that narrow a match but do not make one, such as the town. */
  contextTokens: readonly string[];
  /** A query must match one of these name tokens. The default is all of them. */
  keyTokens?: readonly string[];
  formerName?: FormerName;
}
