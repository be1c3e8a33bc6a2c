import { getNameKey, groupBy, tokenizeName } from "@thonder/transit";

import type { Network, NetworkStop, NetworkTrip } from "../network/network";
import { getRootStop } from "../network/stopHierarchy";
import { findTurningIndex } from "./findTurningIndex";
import { createNameCleaner } from "./letterCase";
import { toDestinationName } from "./stopNameParts";

/** Places that are better known than the village beside them. */
const LANDMARK_PATTERN = /\S (?:airport(?: t\d)?|park (?:&|and) (?:ride|share))$/i;
const STREET_WORDS = new Set(["road", "street", "avenue", "lane", "way"]);

type Destinations = Pick<NetworkTrip, "headsign" | "outward">;

/** "Omagh Bus Station" names Omagh, but "Omagh Road" does not. */
function namesTown(name: string, town: string): boolean {
  const tokens = tokenizeName(name);
  if (STREET_WORDS.has(tokens[1]) && tokens.length === 2) return false;
  return town.split("~").some((townName) => tokens.join("").includes(getNameKey(townName)));
}

function repeatsStopName(headsign: string, stopName: string): boolean {
  if (headsign === "" || headsign === stopName) return true;
  return getNameKey(toDestinationName(headsign)) === getNameKey(toDestinationName(stopName));
}

function describeTerminal(stop: NetworkStop, originTown: string | null): string {
  const name = toDestinationName(stop.name);
  const { locality } = stop;
  if (locality === null || locality === originTown || namesTown(name, locality)) return name;
  const isRailStation = stop.isStation && !/\b(?:bus|coach)/i.test(name);
  return isRailStation || LANDMARK_PATTERN.test(name) ? name : `${locality}, ${name}`;
}

function describeTerminals(stops: readonly NetworkStop[], stopIndexes: Int32Array): Destinations {
  const describeCall = (index: number): string =>
    describeTerminal(getRootStop(stops, stopIndexes[index]), stops[stopIndexes[0]].locality);
  const turningIndex = findTurningIndex(stops, stopIndexes);
  return {
    headsign: describeCall(stopIndexes.length - 1),
    ...(turningIndex > 0 && { outward: { headsign: describeCall(turningIndex), turningIndex } }),
  };
}

/**
 * Rewrites each trip's headsign. One that is empty or repeats the name of the last stop becomes
 * that stop's station, led by its town when the trip starts in another; a circular trip first
 * shows its far end. Any other is the operator's own wording, and loses only its stand.
 * `tripGroups` holds the trips of each stop sequence, and `feedStopNames` the stops' original names.
 */
export function nameDestinations(
  { stops, trips }: Network,
  tripGroups: readonly NetworkTrip[][],
  feedStopNames: readonly string[],
): void {
  const cleanName = createNameCleaner([...new Set(trips.map(({ headsign }) => headsign))]);
  for (const tripGroup of tripGroups) {
    const { stopIndexes } = tripGroup[0];
    const lastStopName = feedStopNames[stopIndexes[stopIndexes.length - 1]];
    for (const [headsign, headsignTrips] of groupBy(tripGroup, (trip) => trip.headsign)) {
      const destinations = repeatsStopName(headsign, lastStopName)
        ? describeTerminals(stops, stopIndexes)
        : { headsign: toDestinationName(cleanName(headsign)) };
      for (const trip of headsignTrips) Object.assign(trip, destinations);
    }
  }
}
