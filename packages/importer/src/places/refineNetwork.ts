import { assignDirections } from "../naming/assignDirections";
import { gatherStations } from "../naming/gatherStations";
import { groupSameNameStops } from "../naming/groupSameNameStops";
import { createNameCleaner } from "../naming/letterCase";
import { nameDestinations } from "../naming/nameDestinations";
import { nameLines } from "../naming/nameLines";
import { groupTripsByStops } from "../network/groupTripsByStops";
import type { Network, NetworkTrip } from "../network/network";
import type { PlaceRecord } from "../network/placeRecord";
import { getRootStop } from "../network/stopHierarchy";
import { applyOverrides, type StopFacts } from "../overrides/applyOverrides";
import type { StopOverride } from "../overrides/readOverrides";
import type { BuildReport } from "../report";
import { buildLocalities } from "./localities/buildLocalities";
import { LocalityIndex, type LocalityMatch } from "./localities/LocalityIndex";

/** What `refineNetwork` learns about places, for `compilePlaces`. */
export interface Gazetteer {
  records: readonly PlaceRecord[];
  localityIndex: LocalityIndex;
  /** One entry per stop. */
  stopLocalities: LocalityMatch[];
  factsByStop: Map<number, StopFacts>;
  sameNameStopGroups: number[][];
  /** The trips of each stop sequence. */
  tripGroups: NetworkTrip[][];
}

function cleanNames({ stops, routes }: Network): void {
  const cleanStopName = createNameCleaner(stops.map(({ name }) => name));
  for (const stop of stops) stop.name = cleanStopName(stop.name);
  const cleanRouteName = createNameCleaner(routes.map(({ longName }) => longName));
  for (const route of routes) route.longName = cleanRouteName(route.longName);
}

/**
 * Turns the raw stop list of `network` into what a traveller reads, in place: stations, towns,
 * overrides, directions, destinations and line names. Stop indexes stay valid; stations are appended.
 */
export function refineNetwork(
  network: Network,
  records: readonly PlaceRecord[],
  overrides: readonly StopOverride[],
  report: BuildReport,
): Gazetteer {
  const { stops } = network;
  const feedStopNames = stops.map(({ name }) => name);
  cleanNames(network);
  gatherStations(stops);

  const localityIndex = new LocalityIndex(buildLocalities(records, stops));
  const stopLocalities = stops.map((_, stopIndex) => {
    const stop = getRootStop(stops, stopIndex);
    return stop.isStation ? localityIndex.locateStation(stop) : localityIndex.locatePosition(stop);
  });
  const stopTowns = stopLocalities.map(({ town }) => town);
  for (const [stopIndex, stop] of stops.entries())
    stop.locality ??= stopTowns[stopIndex]?.name ?? null;

  const factsByStop = applyOverrides(stops, overrides, report);
  const tripGroups = groupTripsByStops(network.trips);
  nameDestinations(network, tripGroups, feedStopNames);
  const sameNameStopGroups = groupSameNameStops(stops);
  assignDirections({ stops, stopTowns }, sameNameStopGroups, tripGroups);
  nameLines(network);
  return { records, localityIndex, stopLocalities, factsByStop, sameNameStopGroups, tripGroups };
}
