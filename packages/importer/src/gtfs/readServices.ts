import { toEpochDay } from "@thonder/domain";

import type { NetworkService } from "../network/network";
import { assertCountLimit, LIMITS } from "../sources";
import { createChoiceParser } from "../table";
import { createEnumParser, parseGtfsDate } from "./gtfsCells";
import type { GtfsFeed } from "./GtfsFeed";
import { type FeedPeriod, readFeedPeriod } from "./readFeedPeriod";

/** Indexed by epoch day modulo 7: 1970-01-01 was a Thursday. */
const WEEKDAY_COLUMNS = [
  "thursday",
  "friday",
  "saturday",
  "sunday",
  "monday",
  "tuesday",
  "wednesday",
] as const;
const CALENDAR_COLUMNS = {
  required: ["service_id", "start_date", "end_date", ...WEEKDAY_COLUMNS],
} as const;
const EXCEPTION_COLUMNS = { required: ["service_id", "date", "exception_type"] } as const;

// Feeds write "no limit" as a date such as 00010101 or 99991231.
const MIN_DAY = toEpochDay("2000-01-01");
const MAX_DAY = toEpochDay("2099-12-31");

const parseWeekdayFlag = createEnumParser([0, 1]);
const parseExceptionType = createChoiceParser({ 1: "addedDays", 2: "removedDays" });

interface Calendar {
  startDay: number;
  endDay: number;
  weekdayFlags: number[];
  addedDays: number[];
  removedDays: number[];
}

export interface ServiceTable {
  services: NetworkService[];
  indexesById: Map<string, number>;
}

function createCalendar(
  startDay = Infinity,
  endDay = -Infinity,
  weekdayFlags: number[] = [],
): Calendar {
  return {
    startDay: Math.max(startDay, MIN_DAY),
    endDay: Math.min(endDay, MAX_DAY),
    weekdayFlags,
    addedDays: [],
    removedDays: [],
  };
}

function getDayRange({ startDay, endDay, addedDays }: Calendar): {
  firstDay: number;
  dayCount: number;
} {
  const firstDay = addedDays.reduce((first, day) => Math.min(first, day), startDay);
  const lastDay = addedDays.reduce((last, day) => Math.max(last, day), endDay);
  return firstDay <= lastDay
    ? { firstDay, dayCount: lastDay - firstDay + 1 }
    : { firstDay: 0, dayCount: 0 };
}

function expandCalendar(calendar: Calendar): NetworkService {
  const { firstDay, dayCount } = getDayRange(calendar);
  const activeDays = new Uint8Array(dayCount);
  for (let day = calendar.startDay; day <= calendar.endDay; day++)
    activeDays[day - firstDay] = calendar.weekdayFlags[day % 7];
  for (const day of calendar.addedDays) activeDays[day - firstDay] = 1;
  // A typed array ignores a write outside its range.
  for (const day of calendar.removedDays) activeDays[day - firstDay] = 0;
  return { firstDay, activeDays };
}

function limitToPeriod(
  { firstDay, activeDays }: NetworkService,
  { startDay, endDay }: FeedPeriod,
): NetworkService {
  return {
    firstDay: Math.max(firstDay, startDay),
    activeDays: activeDays.subarray(
      Math.max(0, startDay - firstDay),
      Math.max(0, endDay + 1 - firstDay),
    ),
  };
}

async function applyFeedPeriod(
  feed: GtfsFeed,
  services: NetworkService[],
): Promise<NetworkService[]> {
  const period = await readFeedPeriod(feed);
  const limitedServices = services.map((service) => limitToPeriod(service, period));
  if (
    limitedServices.some(
      ({ activeDays }, index) => activeDays.length < services[index].activeDays.length,
    )
  ) {
    feed.report.addSkip({
      fileName: feed.getFileName("feed_info.txt"),
      reason: "excludes the calendar dates before feed_start_date or after feed_end_date",
    });
  }
  return limitedServices;
}

export async function readServices(feed: GtfsFeed): Promise<ServiceTable> {
  const calendars = new Map<string, Calendar>();
  await feed.readRows("calendar.txt", CALENDAR_COLUMNS, (row) => {
    if (feed.skipDuplicate(row, "service_id", calendars)) return;
    const startDay = row.parse("start_date", parseGtfsDate);
    const endDay = row.parse("end_date", parseGtfsDate);
    if (endDay < startDay) feed.report.addSkip(row.createIssue("end_date", "is before start_date"));
    const weekdayFlags = WEEKDAY_COLUMNS.map((column) => row.parse(column, parseWeekdayFlag));
    calendars.set(row.requireText("service_id"), createCalendar(startDay, endDay, weekdayFlags));
  });

  await feed.readRows("calendar_dates.txt", EXCEPTION_COLUMNS, (row) => {
    const serviceId = row.requireText("service_id");
    const calendar = calendars.get(serviceId) ?? createCalendar();
    calendars.set(serviceId, calendar);
    const day = row.parse("date", parseGtfsDate);
    if (day >= MIN_DAY && day <= MAX_DAY)
      calendar[row.parse("exception_type", parseExceptionType)].push(day);
    else feed.report.addSkip(row.createIssue("date", "is outside the years 2000 to 2099"));
  });

  const dayCount = [...calendars.values()].reduce(
    (total, calendar) => total + getDayRange(calendar).dayCount,
    0,
  );
  assertCountLimit(feed.name, dayCount, LIMITS.serviceDayCount, "calendar days over all services");
  return {
    services: await applyFeedPeriod(feed, Array.from(calendars.values(), expandCalendar)),
    indexesById: new Map(Array.from(calendars.keys(), (serviceId, index) => [serviceId, index])),
  };
}
