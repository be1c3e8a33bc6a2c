import { ImportError } from "../report";
import { InvalidCell } from "../table";
import { parseGtfsText } from "./gtfsCells";
import type { GtfsFeed } from "./GtfsFeed";

const COLUMNS = { required: ["agency_name", "agency_timezone"], optional: ["agency_id"] } as const;

export interface Agency {
  /** Empty in a feed that has one agency and no `agency_id`. */
  id: string;
  name: string;
  timeZone: string;
}

function parseTimeZone(timeZone: string): string | InvalidCell {
  try {
    return new Intl.DateTimeFormat("en", { timeZone }).resolvedOptions().timeZone;
  } catch {
    return new InvalidCell("is not an IANA time zone");
  }
}

export async function readAgencies(feed: GtfsFeed): Promise<Map<string, Agency>> {
  const agencies = new Map<string, Agency>();
  await feed.readRows("agency.txt", COLUMNS, (row) => {
    if (feed.skipDuplicate(row, "agency_id", agencies)) return;
    const id = row.getText("agency_id");
    agencies.set(id, {
      id,
      name: row.parse("agency_name", parseGtfsText),
      timeZone: row.parse("agency_timezone", parseTimeZone),
    });
  });
  if (agencies.size === 0)
    throw new ImportError({ fileName: feed.getFileName("agency.txt"), reason: "has no rows" });
  return agencies;
}
