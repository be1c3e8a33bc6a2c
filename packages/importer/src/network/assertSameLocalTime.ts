import { DAY_MS, formatEpochDay, toEpochDay } from "@thonder/domain";

import { ImportError } from "../report";
import type { Network } from "./network";

/**
 * A dataset counts service days in one zone. Another zone is accepted if its clocks agree
 * throughout the feed's validity, as those of Europe/Dublin and Europe/London do.
 */
export function assertSameLocalTime(
  { timeZone, feeds }: Pick<Network, "timeZone" | "feeds">,
  datasetTimeZone: string,
): void {
  if (timeZone === datasetTimeZone) return;
  const [feedFormat, datasetFormat] = [timeZone, datasetTimeZone].map(
    (zone) =>
      new Intl.DateTimeFormat("en", { timeZone: zone, dateStyle: "short", timeStyle: "short" }),
  );
  for (const { sourceId, firstDate, lastDate } of feeds) {
    for (let day = toEpochDay(firstDate); day <= toEpochDay(lastDate); day++) {
      if (feedFormat.format(day * DAY_MS) === datasetFormat.format(day * DAY_MS)) continue;
      throw new ImportError({
        fileName: `agency.txt of source "${sourceId}"`,
        column: "agency_timezone",
        value: timeZone,
        reason: `differs on ${formatEpochDay(day)} from "${datasetTimeZone}"; all agencies of a dataset must keep the same local time`,
      });
    }
  }
}
