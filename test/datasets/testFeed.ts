import { join } from "node:path";

import { BuildReport, type GtfsSource, type Network, readGtfs } from "@thonder/importer";
import { strToU8, type ZipOptions, zipSync } from "fflate";

import { formatGtfsTime } from "../../packages/importer/src/gtfs/gtfsCells";
import { createTemporaryDirectory } from "../support/createTemporaryDirectory";
import { listSkips } from "./listSkips";

/** File contents by name; `undefined` removes a file. */
export type FeedFiles = Record<string, string | undefined>;

export function joinLines(...lines: string[]): string {
  return lines.map((line) => `${line}\n`).join("");
}

export const TEST_FEED = {
  "agency.txt": joinLines("agency_id,agency_name,agency_timezone", "MET,Metro,Europe/London"),
  "stops.txt": joinLines(
    "stop_id,stop_name,stop_lat,stop_lon",
    "A,Albert Clock,54.60,-5.9",
    "B,Botanic Avenue,54.61,-5.9",
    "C,Cave Hill,54.64,-5.9",
  ),
  "routes.txt": joinLines(
    "route_id,agency_id,route_short_name,route_long_name,route_type",
    "r1,MET,1A,City - Cave Hill,3",
  ),
  "calendar.txt": joinLines(
    "service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date",
    "weekday,1,1,1,1,1,0,0,20270104,20270117",
  ),
  "trips.txt": joinLines("route_id,service_id,trip_id", "r1,weekday,t1", "r1,weekday,t2"),
  "stop_times.txt": joinLines(
    "trip_id,arrival_time,departure_time,stop_id,stop_sequence",
    "t1,08:00:00,08:00:00,A,1",
    "t1,08:10:00,08:10:00,B,2",
    "t1,08:20:00,08:20:00,C,3",
    "t2,09:00:00,09:00:00,C,1",
    "t2,09:20:00,09:20:00,A,2",
  ),
};

/** Returns one table of the test feed with `lines` appended. */
export function appendRows(tableName: keyof typeof TEST_FEED, ...lines: string[]): FeedFiles {
  return { [tableName]: TEST_FEED[tableName] + joinLines(...lines) };
}

/** Returns one table of the test feed with the first `searchText` replaced. */
export function replaceText(
  tableName: keyof typeof TEST_FEED,
  searchText: string,
  replacement: string,
): FeedFiles {
  if (!TEST_FEED[tableName].includes(searchText))
    throw new Error(`searchText "${searchText}" is not in ${tableName}`);
  return { [tableName]: TEST_FEED[tableName].replace(searchText, replacement) };
}

export function zipFeed(files: FeedFiles, options?: ZipOptions): Uint8Array {
  const entries = Object.entries(files).flatMap(([name, text]) =>
    text === undefined ? [] : [[name, strToU8(text)]],
  );
  return zipSync(Object.fromEntries(entries), { mtime: "2027-01-04", ...options });
}

async function readFeedAt(path: string, source: Partial<GtfsSource>) {
  const report = new BuildReport();
  const network = await readGtfs(
    { type: "gtfs", id: "test", ...source },
    { path, name: "feed" },
    report,
  );
  const skips = listSkips(report);
  return { network, report, skips };
}

/** Imports the test feed from a directory, with `changes` applied. */
export function readTestFeed(changes: FeedFiles = {}, source: Partial<GtfsSource> = {}) {
  return readFeedAt(createTemporaryDirectory({ ...TEST_FEED, ...changes }), source);
}

export function readZippedFeed(bytes: Uint8Array) {
  return readFeedAt(join(createTemporaryDirectory({ "feed.zip": bytes }), "feed.zip"), {});
}

/** Returns each trip as `t1 A 08:00:00 B 08:10:00`, with departure times. */
export function describeTrips({ trips, stops }: Network): string[] {
  return trips.map(({ id, stopIndexes, departureSeconds }) => {
    const stopTimes = Array.from(
      stopIndexes,
      (stopIndex, index) => `${stops[stopIndex].id} ${formatGtfsTime(departureSeconds[index])}`,
    );
    return [id, ...stopTimes].join(" ").replaceAll("test:", "");
  });
}
