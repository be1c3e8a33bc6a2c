import { HOUR_MS } from "@thonder/domain";
import { LRUCache } from "lru-cache";

import { getOrInsertComputed } from "../collections";
import { type Dataset, memoizePerDataset } from "../dataset";
import type { RealtimeOverlay, TripPrediction } from "../realtime/realtimeOverlay";
import { getFirstRunningServiceDay, getServiceDay, getServiceDayStartMs } from "../timetable";
import { buildSchedule } from "./buildSchedule";
import type { TripFilter } from "./journeyQuery";
import { buildLiveTimetable, type LiveTimetable } from "./liveTimetable";
import type { Schedule } from "./scheduleView";

const MAX_CACHE_BYTES = 16_000_000;
/** The number of columns with one entry per run, in both views together. */
const RUN_COLUMN_COUNT = 12;
const MIN_CACHED_SCHEDULE_COUNT = 4;
const MAX_CACHED_SCHEDULE_COUNT = 64;
/** Covers a delayed trip that is still running after its service day's last timetable time. */
const DELAY_MARGIN_MS = 6 * HOUR_MS;
const NO_PREDICTIONS: readonly TripPrediction[] = [];

interface ScheduleCache {
  timetable: LiveTimetable;
  schedules: LRUCache<string, Schedule>;
}

const getCaches = memoizePerDataset(() => new WeakMap<readonly TripPrediction[], ScheduleCache>());

function getCache(dataset: Dataset, predictions: readonly TripPrediction[]): ScheduleCache {
  const caches = getCaches(dataset);
  const cache = caches.get(predictions) ?? {
    timetable: buildLiveTimetable(dataset, predictions),
    schedules: new LRUCache<string, Schedule>({
      max: MAX_CACHED_SCHEDULE_COUNT,
      maxSize: MAX_CACHE_BYTES,
      sizeCalculation: ({ tripIndexes }) =>
        Math.min(
          tripIndexes.byteLength * RUN_COLUMN_COUNT + 1,
          MAX_CACHE_BYTES / MIN_CACHED_SCHEDULE_COUNT,
        ),
    }),
  };
  caches.set(predictions, cache);
  return cache;
}

/** Returns a schedule with every accepted run that operates from `startMs` to `endMs`. */
export function getSchedule(
  dataset: Dataset,
  { predictions }: RealtimeOverlay,
  [startMs, endMs]: readonly [number, number],
  tripFilter: TripFilter | undefined,
): Schedule {
  // Counting from the start of the day gives all of one day's searches the same schedule.
  const dayStartMs = getServiceDayStartMs(dataset, getServiceDay(dataset, startMs));
  const firstDay = getFirstRunningServiceDay(dataset, dayStartMs - DELAY_MARGIN_MS);
  const lastDay = getServiceDay(dataset, endMs);
  const isLive = predictions.some(
    ({ serviceDay }) => serviceDay >= firstDay && serviceDay <= lastDay,
  );
  const { timetable, schedules } = getCache(dataset, isLive ? predictions : NO_PREDICTIONS);

  const key = `${dayStartMs}:${lastDay}:${tripFilter?.key}`;
  return getOrInsertComputed(schedules, key, () =>
    buildSchedule(dataset, timetable, {
      startMs: dayStartMs,
      firstDay,
      lastDay,
      tripFilter,
    }),
  );
}
