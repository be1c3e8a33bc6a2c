import type { Network, NetworkStop } from "../network/network";
import { parseLatitude, parseLongitude } from "../table";
import { createEnumParser, parseGtfsId, parseGtfsText, parseTristate } from "./gtfsCells";
import type { GtfsFeed, RowOf } from "./GtfsFeed";

const COLUMNS = {
  required: ["stop_id", "stop_name", "stop_lat", "stop_lon"],
  optional: ["location_type", "parent_station", "wheelchair_boarding", "platform_code"],
} as const;
type StopRow = RowOf<typeof COLUMNS>;

const parseLocationType = createEnumParser(["stop", "station", "entrance", "node", "boardingArea"]);

export interface StopTable extends Pick<Network, "stops" | "entrances"> {
  indexesById: Map<string, number>;
}

function parseStop(feed: GtfsFeed, row: StopRow, isStation: boolean): NetworkStop | undefined {
  const emptyColumn = COLUMNS.required.find((column) => row.getText(column) === "");
  if (emptyColumn) {
    feed.report.addSkip(row.createIssue(emptyColumn, "is empty"));
    return undefined;
  }
  const lat = row.parse("stop_lat", parseLatitude);
  const lon = row.parse("stop_lon", parseLongitude);
  if (lat === 0 && lon === 0) {
    feed.report.addSkip(row.createIssue("stop_id", "has the placeholder position 0, 0"));
    return undefined;
  }
  return {
    id: feed.qualifyId(row.parse("stop_id", parseGtfsId)),
    name: row.parse("stop_name", parseGtfsText),
    lat,
    lon,
    isStation,
    parentIndex: -1,
    platform: row.getText("platform_code") || null,
    stepFree: feed.parseOrIgnore(row, "wheelchair_boarding", parseTristate),
    locality: null,
    towards: null,
  };
}

function findParentIndex(feed: GtfsFeed, row: StopRow, { stops, indexesById }: StopTable): number {
  const parentIndex = feed.resolveReference(row, "parent_station", indexesById, "stops.txt");
  if (parentIndex === undefined) return -1;
  if (stops[parentIndex].isStation) return parentIndex;
  feed.report.addSkip(row.createIssue("parent_station", "is not a station (location_type 1)"));
  return -1;
}

export async function readStops(feed: GtfsFeed): Promise<StopTable> {
  const table: StopTable = { stops: [], entrances: [], indexesById: new Map() };
  // A parent may follow its children, so parents are resolved after the last row.
  const children: { row: StopRow; stop: NetworkStop; isEntrance: boolean }[] = [];
  await feed.readRows("stops.txt", COLUMNS, (row) => {
    const type = row.parseOptional("location_type", parseLocationType) ?? "stop";
    if (type === "node" || type === "boardingArea") return;
    if (feed.skipDuplicate(row, "stop_id", table.indexesById)) return;
    const stop = parseStop(feed, row, type === "station");
    if (!stop) return;
    const isEntrance = type === "entrance";
    if (!isEntrance) table.indexesById.set(row.getText("stop_id"), table.stops.push(stop) - 1);
    if (isEntrance || (type === "stop" && row.getText("parent_station") !== ""))
      children.push({ row, stop, isEntrance });
  });

  for (const { row, stop, isEntrance } of children) {
    stop.parentIndex = findParentIndex(feed, row, table);
    const { lat, lon, stepFree, parentIndex } = stop;
    if (isEntrance && parentIndex >= 0)
      table.entrances.push({ lat, lon, stepFree, stationIndex: parentIndex });
  }
  return table;
}
