import { getDistanceMetres } from "@thonder/domain";
import { getNameKey, groupBy } from "@thonder/transit";

import { removeStationSuffix } from "../naming/stopNameParts";
import type { Locality } from "./localities/locality";
import type { LocalityIndex } from "./localities/LocalityIndex";
import type { ListedStop } from "./rankListedStops";

/** A station this far from the centre is a main station only if it bears the town's name. */
const MAX_STATION_DISTANCE_METRES = 1500;
const CENTRAL_RADIUS_METRES = 300;
const MAX_CENTRAL_STOP_COUNT = 12;
/** A second station is a main one when it has this share of the trips of the busiest. */
const MIN_STATION_TRIP_SHARE = 0.25;

export interface Town {
  locality: Locality;
  /** The town of a district, or the nearest larger town when two localities share a name. */
  parent: Locality | undefined;
  /** The stations and stops that a journey to or from the town uses. */
  stops: ListedStop[];
  /** The calls at all stops in the town: a measure of its size. */
  callCount: number;
}

function selectStations(locality: Locality, stops: ListedStop[]): ListedStop[] {
  const nameKey = getNameKey(locality.name);
  const hasTownName = ({ stop }: ListedStop): boolean =>
    getNameKey(removeStationSuffix(stop.name)) === nameKey;
  const candidates = stops.filter(
    (listed) =>
      listed.stop.isStation &&
      (hasTownName(listed) ||
        (listed.localities.town === locality &&
          getDistanceMetres(locality, listed.stop) <= MAX_STATION_DISTANCE_METRES)),
  );
  const getWeight = ({ stop, service }: ListedStop): number =>
    service.tripCount / (getDistanceMetres(locality, stop) + CENTRAL_RADIUS_METRES);
  const railStations = candidates
    .filter(({ service }) => service.hasRail)
    .sort((a, b) => getWeight(b) - getWeight(a));
  // Trains call at one station after another, so a second one would end a journey short of the first.
  const railStation = railStations.find(hasTownName) ?? railStations.at(0);
  const busStations = candidates.filter(
    (listed) => listed.service.hasBus && (listed === railStation || !listed.service.hasRail),
  );
  return candidates.filter(
    (listed) =>
      listed === railStation ||
      (busStations.includes(listed) &&
        listed.service.tripCount >= busStations[0].service.tripCount * MIN_STATION_TRIP_SHARE),
  );
}

/** Returns the busiest street stops that are about as central as the most central well-served one. */
function selectCentralStops(locality: Locality, stops: ListedStop[]): ListedStop[] {
  const getDistance = ({ stop }: ListedStop): number => getDistanceMetres(locality, stop);
  const candidates = stops.filter(
    (listed) => !listed.stop.isStation && getDistance(listed) <= MAX_STATION_DISTANCE_METRES,
  );
  const minDistanceMetres = candidates
    .filter(
      ({ service }) =>
        service.tripCount >= candidates[0].service.tripCount * MIN_STATION_TRIP_SHARE,
    )
    .reduce((minimum, listed) => Math.min(minimum, getDistance(listed)), Infinity);
  return candidates
    .filter((listed) => getDistance(listed) <= minDistanceMetres + CENTRAL_RADIUS_METRES)
    .slice(0, MAX_CENTRAL_STOP_COUNT);
}

function findParent(
  localityIndex: LocalityIndex,
  locality: Locality,
  isAmbiguous: boolean,
): Locality | undefined {
  if (locality.isDistrict) return localityIndex.locatePosition(locality).town;
  const majorTown = isAmbiguous ? localityIndex.findMajorTown(locality) : undefined;
  return majorTown === locality ? undefined : majorTown;
}

/** A town stands for its main stations, and for its central stops unless it has a bus station. */
export function buildTowns(
  localityIndex: LocalityIndex,
  rankedStops: readonly ListedStop[],
): Town[] {
  const { localities } = localityIndex;
  const localitiesByName = groupBy(localities, ({ name }) => name);
  const stopsByLocality = new Map(
    localities.map((locality): [Locality, ListedStop[]] => [locality, []]),
  );
  for (const listed of rankedStops)
    for (const locality of new Set(listed.localities.searchLocalities))
      stopsByLocality.get(locality)?.push(listed);
  return Array.from(stopsByLocality, ([locality, stops]) => {
    const stations = selectStations(locality, stops);
    const centralStops = stations.some(({ service }) => service.hasBus)
      ? []
      : selectCentralStops(locality, stops);
    const ownStops = stops.filter(({ localities: { town } }) => town === locality);
    return {
      locality,
      parent: findParent(
        localityIndex,
        locality,
        localitiesByName.get(locality.name)?.length !== 1,
      ),
      stops: [...stations, ...centralStops],
      callCount: ownStops.reduce((total, { service }) => total + service.tripCount, 0),
    };
  });
}
