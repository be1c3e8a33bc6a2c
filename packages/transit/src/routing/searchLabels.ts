import type { StopLabels } from "./StopLabels";

export interface SearchLabels {
  /** Per stop: the earliest time at which a vehicle can be boarded. */
  readonly boardings: StopLabels;
  /** Per stop: the earliest arrival on a vehicle. */
  readonly arrivals: StopLabels;
  /** Per pattern: bit `k` is set when round `k` has ridden it. */
  readonly patternRoundMasks: Uint8Array;
}

/** One ride of a search: it leads from the boardings of `round - 1` to the arrivals of `round`. */
export interface SearchRound {
  labels: SearchLabels;
  round: number;
}
