import { assertSameLocalTime } from "../network/assertSameLocalTime";
import { isRailService } from "../network/isRailService";
import type { Network, NetworkTrip } from "../network/network";
import { type BuildReport, formatImportIssue, ImportError } from "../report";
import type { SourceFile } from "../sources";
import { calculateValidity } from "./calculateValidity";
import { expandFrequencies } from "./expandFrequencies";
import { GtfsFeed } from "./GtfsFeed";
import type { GtfsSource } from "./gtfsSourceSchema";
import { listFeedEntries } from "./listFeedEntries";
import { readAgencies } from "./readAgencies";
import { readRoutes } from "./readRoutes";
import { readServices } from "./readServices";
import { readShapes } from "./readShapes";
import { readStops } from "./readStops";
import { readStopTimes } from "./readStopTimes";
import { readTransfers } from "./readTransfers";
import { readTrips } from "./readTrips";

/** Returns the `items` that a trip refers to through `field`, and renumbers the trips to match. */
function retainReferenced<Item>(
  items: Item[],
  trips: NetworkTrip[],
  field: "routeIndex" | "serviceIndex" | "shapeIndex",
): Item[] {
  const usedIndexes = [...new Set(trips.map((trip) => trip[field]))]
    .filter((index) => index >= 0)
    .sort((a, b) => a - b);
  const newIndexes = new Map(usedIndexes.map((oldIndex, newIndex) => [oldIndex, newIndex]));
  for (const trip of trips) trip[field] = newIndexes.get(trip[field]) ?? -1;
  return usedIndexes.map((index) => items[index]);
}

function markRailStations({ trips, routes, stops }: Network): void {
  for (const { routeIndex, stopIndexes } of trips) {
    if (!isRailService(routes[routeIndex].serviceType)) continue;
    for (const stopIndex of stopIndexes)
      stops[stopIndex].isStation = stops[stopIndex].parentIndex < 0;
  }
}

function addCounts({ stops, routes, trips }: Network, report: BuildReport): void {
  report.addCount("stops", stops.length);
  report.addCount("routes", routes.length);
  report.addCount("trips", trips.length);
  report.addCount(
    "stop times",
    trips.reduce((total, { stopIndexes }) => total + stopIndexes.length, 0),
  );
}

async function readNetwork(feed: GtfsFeed, source: GtfsSource): Promise<Network> {
  const firstSkipIndex = feed.report.skipGroups.size;
  const agencies = await readAgencies(feed);
  const routeTable = await readRoutes(feed, agencies, source.serviceTypes);
  const stopTable = await readStops(feed);
  const serviceTable = await readServices(feed);
  const shapeTable = await readShapes(feed);
  const tripTable = await readTrips(feed, routeTable, serviceTable, shapeTable);
  const usableTrips = await readStopTimes(feed, tripTable, stopTable);
  if (usableTrips.length === 0) {
    const causes = [...feed.report.skipGroups.values()]
      .slice(firstSkipIndex)
      .map(({ examples }) => `\n  ${formatImportIssue(examples[0])}`);
    throw new ImportError({ fileName: feed.name, reason: `has no usable trip${causes.join("")}` });
  }
  const transferRules = await readTransfers(feed, stopTable, tripTable, usableTrips);
  const trips = await expandFrequencies(feed, tripTable, usableTrips);

  const routes = retainReferenced(routeTable.routes, trips, "routeIndex");
  const services = retainReferenced(serviceTable.services, trips, "serviceIndex");
  const shapes = retainReferenced(shapeTable.shapes, trips, "shapeIndex");
  const feeds = calculateValidity(source.id, { trips, routes, services });
  const [timeZone, ...otherTimeZones] = new Set(
    Array.from(agencies.values(), (agency) => agency.timeZone),
  );
  for (const otherTimeZone of otherTimeZones)
    assertSameLocalTime({ timeZone: otherTimeZone, feeds }, timeZone);
  const { stops, entrances } = stopTable;
  return { timeZone, feeds, stops, entrances, routes, services, trips, shapes, transferRules };
}

/**
 * Reads a feed from a directory or a zip. A malformed table or value throws an `ImportError`;
 * a well-formed record that cannot be used is left out and added to `report`.
 */
export async function readGtfs(
  source: GtfsSource,
  file: SourceFile,
  report: BuildReport,
): Promise<Network> {
  const feed = new GtfsFeed(source.id, file.name, await listFeedEntries(file), report);
  const network = await readNetwork(feed, source);
  markRailStations(network);
  addCounts(network, report);
  return network;
}
