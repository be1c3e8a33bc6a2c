import type { StopAccess } from "./journeyQuery";
import type { RoundSearch } from "./RoundSearch";
import { findEarliestRunIndex, getRunArrivalSeconds, getRunDepartureSeconds } from "./scheduleView";
import type { SearchBounds } from "./searchBounds";
import type { SearchDirection } from "./searchDirection";

// Paths with equal departure, arrival and changes are ranked by these costs.
const COST_PER_ACCESS_SECOND = 2;
const COST_PER_TRANSFER_METRE = 1.5;
const COST_PER_RIDE_SECOND = 0.3;
/** A station has shelter, staff and other services to fall back on. */
const ROADSIDE_CHANGE_COST = 180;
/** A change costs 1 for each second of slack that it lacks to this. */
const TARGET_SLACK_SECONDS = 300;

interface PathLabel {
  stopIndex: number;
  seconds: number;
  cost: number;
}

interface BoardingLabel<Access> extends PathLabel {
  access: Access;
  /** Null before the first ride. */
  arrival: ArrivalLabel<Access> | null;
  transferMetres: number;
}

/** A boarding of `runIndex` at `patternStopIndex`. */
interface Departure<Access> {
  boarding: BoardingLabel<Access>;
  runIndex: number;
  patternStopIndex: number;
}

/** `runIndex` is the run of `departure`, or one that its vehicle continues as. */
export interface ArrivalLabel<Access> extends PathLabel {
  departure: Departure<Access>;
  runIndex: number;
  patternStopIndex: number;
}

export interface Path<Access> {
  arrival: ArrivalLabel<Access>;
  egress: Access;
}

/** Per stop: the labels that no other label matches on both time and cost. */
type LabelBags<Label> = Map<number, Label[]>;

function addLabel<Label extends PathLabel>(bags: LabelBags<Label>, label: Label): void {
  const bag = bags.get(label.stopIndex) ?? [];
  if (bag.some(({ seconds, cost }) => seconds <= label.seconds && cost <= label.cost)) return;
  const remaining = bag.filter(({ seconds, cost }) => seconds < label.seconds || cost < label.cost);
  remaining.push(label);
  bags.set(label.stopIndex, remaining);
}

/**
 * Finds the most convenient path among those that achieve one optimal `SearchBounds`. It keeps only
 * the labels that the finished `reversed` search can complete, which are few.
 */
export class PathSearch<Access extends StopAccess> {
  private readonly direction: SearchDirection<Access>;
  private readonly bounds: SearchBounds;
  private readonly reversed: RoundSearch;
  private readonly isInStation: (stopIndex: number) => boolean;

  constructor(
    direction: SearchDirection<Access>,
    bounds: SearchBounds,
    reversed: RoundSearch,
    isInStation: (stopIndex: number) => boolean,
  ) {
    this.direction = direction;
    this.bounds = bounds;
    this.reversed = reversed;
    this.isInStation = isInStation;
  }

  findBestPath(): Path<Access> {
    const { sources, targets } = this.direction;
    const firstBoardings = sources.map((access) => ({
      stopIndex: access.stopIndex,
      seconds: this.bounds.startSeconds + access.durationSeconds,
      cost: access.durationSeconds * COST_PER_ACCESS_SECOND,
      access,
      arrival: null,
      transferMetres: 0,
    }));
    let arrivals = this.rideVehicles(firstBoardings, this.bounds.rideCount);
    for (let rideCount = this.bounds.rideCount - 1; rideCount > 0; rideCount--)
      arrivals = this.rideVehicles(this.changeVehicles(arrivals, rideCount), rideCount);

    return targets
      .flatMap((egress) =>
        (arrivals.get(egress.stopIndex) ?? [])
          .filter(({ seconds }) => seconds + egress.durationSeconds <= this.bounds.endSeconds)
          .map((arrival) => ({
            arrival,
            egress,
            cost: arrival.cost + egress.durationSeconds * COST_PER_ACCESS_SECOND,
          })),
      )
      .reduce((best, path) => (path.cost < best.cost ? path : best));
  }

  /** `rideCount` counts the rides that are left, including this one. */
  private rideVehicles(
    boardings: BoardingLabel<Access>[],
    rideCount: number,
  ): LabelBags<ArrivalLabel<Access>> {
    const { view } = this.direction;
    const { visitOffsets, visitPatternIndexes, visitPatternStopIndexes, stopTimeFlags, boardFlag } =
      view.patterns;
    const arrivals: LabelBags<ArrivalLabel<Access>> = new Map();
    for (const boarding of boardings) {
      const { stopIndex, seconds } = boarding;
      const slackSeconds = this.reversed.arrivals.getSlackSeconds(stopIndex, seconds, rideCount);
      if (slackSeconds < 0) continue;
      for (
        let visitIndex = visitOffsets[stopIndex];
        visitIndex < visitOffsets[stopIndex + 1];
        visitIndex++
      ) {
        const patternIndex = visitPatternIndexes[visitIndex];
        const patternStopIndex = visitPatternStopIndexes[visitIndex];
        for (
          let groupIndex = view.groupOffsets[patternIndex];
          groupIndex < view.groupOffsets[patternIndex + 1];
          groupIndex++
        ) {
          if ((stopTimeFlags[view.flagStarts[groupIndex] + patternStopIndex] & boardFlag) === 0)
            continue;
          const endRunIndex = view.endRunIndexes[groupIndex];
          let runIndex = findEarliestRunIndex(
            view,
            view.firstRunIndexes[groupIndex],
            endRunIndex,
            patternStopIndex,
            seconds,
          );
          while (
            runIndex < endRunIndex &&
            getRunDepartureSeconds(view, runIndex, patternStopIndex) <= seconds + slackSeconds
          )
            this.addArrivals(
              arrivals,
              { boarding, runIndex: runIndex++, patternStopIndex },
              rideCount - 1,
            );
        }
      }
    }
    return arrivals;
  }

  private addArrivals(
    arrivals: LabelBags<ArrivalLabel<Access>>,
    departure: Departure<Access>,
    rideCount: number,
  ): void {
    const { view } = this.direction;
    const { stopCounts, stopStarts, stopIndexes, stopTimeFlags, alightFlag } = view.patterns;
    const departureSeconds = getRunDepartureSeconds(
      view,
      departure.runIndex,
      departure.patternStopIndex,
    );
    for (
      let { runIndex } = departure;
      runIndex !== -1;
      runIndex = view.nextRunIndexes.at(runIndex) ?? -1
    ) {
      const groupIndex = view.groupIndexes[runIndex];
      const patternIndex = view.patternIndexes[groupIndex];
      const fromIndex = runIndex === departure.runIndex ? departure.patternStopIndex : 0;
      for (let index = fromIndex + 1; index < stopCounts[patternIndex]; index++) {
        const seconds = getRunArrivalSeconds(view, runIndex, index);
        if (seconds > this.bounds.endSeconds) return;
        const stopIndex = stopIndexes[stopStarts[patternIndex] + index];
        if (this.reversed.boardings.getSlackSeconds(stopIndex, seconds, rideCount) < 0) continue;
        if ((stopTimeFlags[view.flagStarts[groupIndex] + index] & alightFlag) === 0) continue;
        const cost =
          departure.boarding.cost + Math.round((seconds - departureSeconds) * COST_PER_RIDE_SECOND);
        addLabel(arrivals, {
          stopIndex,
          seconds,
          cost,
          departure,
          runIndex,
          patternStopIndex: index,
        });
      }
    }
  }

  private changeVehicles(
    arrivals: LabelBags<ArrivalLabel<Access>>,
    rideCount: number,
  ): BoardingLabel<Access>[] {
    const { offsets, endOffsets, toStopIndexes, durationsSeconds, distancesMetres } =
      this.direction.transfers;
    const boardings: LabelBags<BoardingLabel<Access>> = new Map();
    for (const arrival of [...arrivals.values()].flat()) {
      for (let index = offsets[arrival.stopIndex]; index < endOffsets[arrival.stopIndex]; index++) {
        const stopIndex = toStopIndexes[index];
        const seconds = arrival.seconds + durationsSeconds[index];
        const slackSeconds = this.reversed.arrivals.getSlackSeconds(stopIndex, seconds, rideCount);
        if (slackSeconds < 0) continue;
        const transferMetres = distancesMetres[index];
        const cost =
          arrival.cost +
          Math.round(transferMetres * COST_PER_TRANSFER_METRE) +
          Math.max(0, TARGET_SLACK_SECONDS - slackSeconds) +
          (this.isInStation(stopIndex) ? 0 : ROADSIDE_CHANGE_COST);
        addLabel(boardings, {
          stopIndex,
          seconds,
          cost,
          access: arrival.departure.boarding.access,
          arrival,
          transferMetres,
        });
      }
    }
    return [...boardings.values()].flat();
  }
}
