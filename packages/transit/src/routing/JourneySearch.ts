import { SECOND_MS } from "@thonder/domain";

import type { Dataset } from "../dataset";
import type { RealtimeOverlay } from "../realtime/realtimeOverlay";
import { stopsSection } from "../timetable";
import { buildJourney } from "./buildJourney";
import { findEarliestEnds, type JourneyEnd } from "./findEarliestEnds";
import { getRoundSearches } from "./getRoundSearches";
import { getSchedule } from "./getSchedule";
import type { Journey, JourneyQuery, StopAccess } from "./journeyQuery";
import { PathSearch } from "./PathSearch";
import type { Directed, Schedule } from "./scheduleView";
import { reverseBounds, type SearchBounds } from "./searchBounds";
import { createSearchDirection, hasSourceDeparture, type SearchDirection } from "./searchDirection";
import { MAX_RIDE_COUNT, UNREACHED } from "./StopLabels";
import { createStopFilter, getTransferTables } from "./transferTable";

/**
 * Enumerates the journeys that are optimal on departure, arrival and changes, moving outward from
 * the query's time. Each step searches outward for the earliest end per ride count, then inward
 * from each end for the latest start, and the next step begins just after the first such start.
 */
export class JourneySearch<Access extends StopAccess> {
  private readonly dataset: Dataset;
  private readonly query: JourneyQuery<Access>;
  private readonly schedule: Schedule;
  private readonly directions: Directed<SearchDirection<Access>>;
  /** 1 when outward is forward in time, -1 when it is backward. Seconds below are outward. */
  private readonly sign: number;
  private readonly querySeconds: number;
  private startSeconds: number;
  private maxRideCount: number;
  /** The journeys already found that start at or after `startSeconds`. */
  private pending: SearchBounds[] = [];

  constructor(dataset: Dataset, overlay: RealtimeOverlay, query: JourneyQuery<Access>) {
    const { timeMs, maxChangeCount, transferRules } = query;
    if (maxChangeCount < 0 || maxChangeCount >= MAX_RIDE_COUNT)
      throw new RangeError(
        `maxChangeCount is ${maxChangeCount}, expected 0 to ${MAX_RIDE_COUNT - 1}`,
      );
    this.dataset = dataset;
    this.query = query;
    this.sign = query.timeMode === "depart" ? 1 : -1;
    const horizonMs = timeMs + this.sign * query.horizonSeconds * SECOND_MS;
    this.schedule = getSchedule(
      dataset,
      overlay,
      [Math.min(timeMs, horizonMs), Math.max(timeMs, horizonMs)],
      query.tripFilter,
    );

    const transfers = getTransferTables(dataset, transferRules);
    const acceptsStop = createStopFilter(dataset, transferRules);
    const access = query.access.filter(({ stopIndex }) => acceptsStop(stopIndex));
    const egress = query.egress.filter(({ stopIndex }) => acceptsStop(stopIndex));
    this.directions = {
      forward: createSearchDirection(this.schedule.forward, transfers.forward, access, egress),
      reversed: createSearchDirection(this.schedule.reversed, transfers.reversed, egress, access),
    };
    this.querySeconds = Math.ceil((this.sign * (timeMs - this.schedule.originMs)) / SECOND_MS) | 0;
    this.startSeconds = access.length > 0 && egress.length > 0 ? this.querySeconds : UNREACHED;
    this.maxRideCount = maxChangeCount + 1;
  }

  get isFinished(): boolean {
    return !this.isInWindow(this.startSeconds);
  }

  /** Every journey that starts less than this long from the query's time has been returned. */
  get coveredSeconds(): number {
    return this.startSeconds - this.querySeconds;
  }

  /** Runs one step and returns the journeys that it adds. The first step has the earliest end. */
  findNextJourneys(): Journey<Access>[] {
    if (this.isFinished) return [];
    const { inward } = getRoundSearches(this.dataset);
    const direction = this.getDirection(-this.sign);
    const journeys: Journey<Access>[] = [];
    for (const { endSeconds, rounds } of this.findNewEnds()) {
      inward.startAtSources(direction, 0 - endSeconds);
      const startSeconds = 0 - inward.searchWithinRounds(direction, rounds, 0 - this.startSeconds);
      const optimum = { startSeconds, endSeconds, rideCount: rounds.length };
      this.pending.push(optimum);
      if (this.isInWindow(optimum.startSeconds)) journeys.push(this.traceJourney(optimum));
    }
    this.advanceStart();
    return journeys;
  }

  private getDirection(sign: number): SearchDirection<Access> {
    return sign === 1 ? this.directions.forward : this.directions.reversed;
  }

  private isInWindow(startSeconds: number): boolean {
    return startSeconds - this.querySeconds <= this.query.windowSeconds;
  }

  private findNewEnds(): JourneyEnd[] {
    const { windowSeconds, horizonSeconds, maxTimeLossSeconds = Infinity } = this.query;
    const direction = this.getDirection(this.sign);
    // Saves a whole search whose journeys would all start after the window.
    if (!hasSourceDeparture(direction, this.startSeconds, this.querySeconds + windowSeconds))
      return [];
    const pendingEndSeconds = Math.min(...this.pending.map(({ endSeconds }) => endSeconds));
    const maxEndSeconds = Math.min(
      this.querySeconds + horizonSeconds,
      pendingEndSeconds + maxTimeLossSeconds,
    );
    const ends = findEarliestEnds(this.dataset, [direction, this.getDirection(-this.sign)], {
      startSeconds: this.startSeconds,
      endSeconds: Math.floor(maxEndSeconds) | 0,
      rideCount: this.maxRideCount,
    });
    const firstEndSeconds = Math.min(pendingEndSeconds, ends.at(-1)?.endSeconds ?? Infinity);
    return ends.filter(
      ({ endSeconds, rounds }) =>
        endSeconds - firstEndSeconds <= maxTimeLossSeconds &&
        !this.pending.some(({ rideCount }) => rideCount === rounds.length),
    );
  }

  /** Paths are always chosen forward in time, so both time modes give the same rides. */
  private traceJourney(optimum: SearchBounds): Journey<Access> {
    const { inward, auxiliary } = getRoundSearches(this.dataset);
    const { isStation, parentIndexes } = this.dataset.getSection(stopsSection);
    if (this.sign === -1) {
      auxiliary.startAtSources(this.directions.reversed, optimum.startSeconds);
      auxiliary.searchWithinRounds(this.directions.reversed, inward.rounds, optimum.endSeconds);
    }
    const search = new PathSearch(
      this.directions.forward,
      this.sign === 1 ? optimum : reverseBounds(optimum),
      this.sign === 1 ? inward : auxiliary,
      (stopIndex) => isStation[stopIndex] === 1 || parentIndexes[stopIndex] !== -1,
    );
    return buildJourney(this.schedule, search.findBestPath());
  }

  private advanceStart(): void {
    const firstStartSeconds = Math.min(
      UNREACHED,
      ...this.pending.map(({ startSeconds }) => startSeconds),
    );
    const passed = this.pending.filter(({ startSeconds }) => startSeconds === firstStartSeconds);
    this.pending = this.pending.filter(({ startSeconds }) => startSeconds > firstStartSeconds);
    this.startSeconds = firstStartSeconds + 1;
    // A pending journey with more rides than each passed one stays optimal from its round on.
    const passedRideCount = Math.max(...passed.map(({ rideCount }) => rideCount));
    this.maxRideCount = Math.min(
      this.query.maxChangeCount + 1,
      ...this.pending
        .filter(({ rideCount }) => rideCount > passedRideCount)
        .map(({ rideCount }) => rideCount - 1),
    );
  }
}
