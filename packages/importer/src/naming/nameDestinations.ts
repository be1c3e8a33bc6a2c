import { getNameKey, tokenizeName } from "@thonder/transit";

import type { Network, NetworkStop } from "../network/network";
import { getRootStop } from "../network/stopHierarchy";
import { createNameCleaner } from "./letterCase";
import { toDestinationName } from "./stopNameParts";

/** Places that are better known than the village beside them. */
const LANDMARK_PATTERN = /\S (?:airport(?: t\d)?|park (?:&|and) (?:ride|share))$/i;
const STREET_WORDS = new Set(["road", "street", "avenue", "lane", "way"]);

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

function describeLastStop(stop: NetworkStop, originTown: string | null): string {
  const name = toDestinationName(stop.name);
  const { locality } = stop;
  if (locality === null || locality === originTown || namesTown(name, locality)) return name;
  const isRailStation = stop.isStation && !/\b(?:bus|coach)/i.test(name);
  return isRailStation || LANDMARK_PATTERN.test(name) ? name : `${locality}, ${name}`;
}

/**
 * Rewrites each trip's headsign. One that is empty or repeats the name of the last stop becomes
 * that stop's station, led by its town when the trip starts in another. Any other is the
 * operator's own wording, and loses only its stand. `feedStopNames` are the stops' original names.
 */
export function nameDestinations(
  { stops, trips }: Network,
  feedStopNames: readonly string[],
): void {
  const cleanName = createNameCleaner([...new Set(trips.map(({ headsign }) => headsign))]);
  const destinations = new Map<string, string>();
  for (const trip of trips) {
    const { headsign, stopIndexes } = trip;
    const lastStopIndex = stopIndexes[stopIndexes.length - 1];
    const key = `${stopIndexes[0]} ${lastStopIndex} ${headsign}`;
    let destination = destinations.get(key);
    if (destination === undefined) {
      destination = repeatsStopName(headsign, feedStopNames[lastStopIndex])
        ? describeLastStop(getRootStop(stops, lastStopIndex), stops[stopIndexes[0]].locality)
        : toDestinationName(cleanName(headsign));
      destinations.set(key, destination);
    }
    trip.headsign = destination;
  }
}
