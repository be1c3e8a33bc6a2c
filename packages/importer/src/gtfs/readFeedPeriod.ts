import { parseGtfsDate } from "./gtfsCells";
import type { GtfsFeed } from "./GtfsFeed";

const COLUMNS = { required: [], optional: ["feed_start_date", "feed_end_date"] } as const;

/** Inclusive, in days since 1970-01-01. A bound that the feed does not state is infinite. */
export interface FeedPeriod {
  startDay: number;
  endDay: number;
}

/** Returns the dates for which `feed_info.txt` says that the timetable is complete. */
export async function readFeedPeriod(feed: GtfsFeed): Promise<FeedPeriod> {
  const period = { startDay: -Infinity, endDay: Infinity };
  await feed.readRows("feed_info.txt", COLUMNS, (row) => {
    period.startDay = feed.parseOrIgnore(row, "feed_start_date", parseGtfsDate) ?? -Infinity;
    period.endDay = feed.parseOrIgnore(row, "feed_end_date", parseGtfsDate) ?? Infinity;
  });
  return period;
}
