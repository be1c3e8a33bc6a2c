import { countDaysUntil, type FeedValidity } from "@thonder/domain";

import type { Logger } from "../logging/logger";

const NOTICE_DAY_COUNT = 14;

/** Logs an error for each feed that ends within 14 days of `nowMs`, or has ended. */
export function checkTimetableExpiry(
  feeds: readonly FeedValidity[],
  nowMs: number,
  logger: Logger,
): void {
  for (const { sourceId, lastDate } of feeds) {
    const remainingDayCount = countDaysUntil(lastDate, nowMs);
    if (remainingDayCount <= NOTICE_DAY_COUNT) {
      logger.error("timetable is expiring; rebuild and deploy the dataset", {
        sourceId,
        lastDate,
        remainingDayCount,
      });
    }
  }
}
