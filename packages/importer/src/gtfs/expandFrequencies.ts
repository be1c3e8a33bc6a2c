import type { NetworkTrip } from "../network/network";
import { assertCountLimit, LIMITS } from "../sources";
import { formatGtfsTime, parseGtfsInteger, parseGtfsTime } from "./gtfsCells";
import type { GtfsFeed } from "./GtfsFeed";
import type { TripTable } from "./readTrips";

const COLUMNS = { required: ["trip_id", "start_time", "end_time", "headway_secs"] } as const;

interface Frequency {
  startSeconds: number;
  headwaySeconds: number;
  runCount: number;
}

async function readFrequencies(
  feed: GtfsFeed,
  { trips, indexesById }: TripTable,
): Promise<Map<NetworkTrip, Frequency[]>> {
  const fileName = feed.getFileName("frequencies.txt");
  const frequenciesByTrip = new Map<NetworkTrip, Frequency[]>();
  let totalRunCount = 0;
  let stopTimeCount = 0;
  await feed.readRows("frequencies.txt", COLUMNS, (row) => {
    const startSeconds = row.parse("start_time", parseGtfsTime);
    const endSeconds = row.parse("end_time", parseGtfsTime);
    const headwaySeconds = row.parse("headway_secs", parseGtfsInteger);
    if (headwaySeconds === 0) throw row.createError("headway_secs", "is not positive");
    if (endSeconds < startSeconds) throw row.createError("end_time", "is before start_time");
    const tripIndex = feed.resolveReference(row, "trip_id", indexesById, "trips.txt") ?? -1;
    if (tripIndex < 0) return;

    const trip = trips[tripIndex];
    // `end_time` is exclusive, but feeds write a single run with `end_time` equal to `start_time`.
    const runCount = Math.max(1, Math.ceil((endSeconds - startSeconds) / headwaySeconds));
    totalRunCount += runCount;
    stopTimeCount += runCount * trip.stopIndexes.length;
    assertCountLimit(fileName, totalRunCount, LIMITS.rowCount, "trips");
    assertCountLimit(fileName, stopTimeCount, LIMITS.largeTableRowCount, "stop times");
    const frequencies = frequenciesByTrip.get(trip) ?? [];
    frequencies.push({ startSeconds, headwaySeconds, runCount });
    frequenciesByTrip.set(trip, frequencies);
  });
  return frequenciesByTrip;
}

function listStartTimes({ startSeconds, headwaySeconds, runCount }: Frequency): number[] {
  return Array.from({ length: runCount }, (_, index) => startSeconds + index * headwaySeconds);
}

function createRun(template: NetworkTrip, startSeconds: number): NetworkTrip {
  const offsetSeconds = startSeconds - template.departureSeconds[0];
  const shiftTime = (seconds: number): number => Math.max(0, seconds + offsetSeconds);
  return {
    ...template,
    id: `${template.id}@${formatGtfsTime(startSeconds)}`,
    // Several vehicles share the runs of one template, so its block identifies none of them.
    blockId: null,
    arrivalSeconds: template.arrivalSeconds.map(shiftTime),
    departureSeconds: template.departureSeconds.map(shiftTime),
  };
}

/** Replaces each of `usableTrips` that `frequencies.txt` lists with one trip per run. */
export async function expandFrequencies(
  feed: GtfsFeed,
  table: TripTable,
  usableTrips: NetworkTrip[],
): Promise<NetworkTrip[]> {
  const frequenciesByTrip = await readFrequencies(feed, table);
  return usableTrips.flatMap((trip) => {
    const frequencies = frequenciesByTrip.get(trip);
    if (!frequencies) return trip;
    return Array.from(new Set(frequencies.flatMap(listStartTimes)), (startSeconds) =>
      createRun(trip, startSeconds),
    );
  });
}
