import { getDistanceMetres, type Position } from "@thonder/domain";
import { findMinimum, getSourceId, tokenizeName } from "@thonder/transit";

import { clusterByKey } from "../naming/clusterByKey";
import type { MergedPlace } from "./mergePlaceRecords";
import { isLandmark } from "./search/importance";

/** Two sources may put their one point for a long street or a large site this far apart. */
const STREET_RADIUS_METRES = 4000;
const SITE_RADIUS_METRES = 500;
const LANDMARK_RADIUS_METRES = 1000;
/** A street that only one address names may be a typing error. */
const MIN_ADDRESS_COUNT = 2;
const INSIGNIFICANT_WORDS = new Set(["the", "ltd", "limited", "plc"]);

/** Returns the streets that the addresses of points of interest name, since gazetteers have gaps. */
function listAddressStreets(pois: readonly MergedPlace[]): MergedPlace[] {
  return clusterByKey(
    pois.filter(({ street }) => street !== undefined),
    ({ street, locality }) => `${street}\n${locality}`,
    STREET_RADIUS_METRES,
  )
    .filter((members) => members.length >= MIN_ADDRESS_COUNT)
    .map((members) => {
      const [poi] = members;
      const name = poi.street ?? "";
      return {
        ...poi,
        id: `${poi.id}:street`,
        kind: "street",
        name,
        nameTokens: tokenizeName(name),
        street: undefined,
        addressCount: members.length,
        records: [],
      };
    });
}

function getStreetKey({ nameTokens, locality }: MergedPlace): string {
  return `${nameTokens.join("")} ${locality}`;
}

/** "The Europa Hotel Belfast Ltd" is the "Europa Hotel" of another source. */
function getSiteKey({ nameTokens, localities: { town } }: MergedPlace): string {
  return nameTokens
    .filter((token) => !INSIGNIFICANT_WORDS.has(token) && !town?.searchTokens.includes(token))
    .join("");
}

/** Merges each place into the first of its cluster, unless one source lists both. */
function mergeAcrossSources(clusters: MergedPlace[][]): MergedPlace[] {
  const places: MergedPlace[] = [];
  for (const cluster of clusters) {
    const first = cluster[0];
    places.push(first);
    for (const place of cluster.slice(1)) {
      const sourceIds = new Set(first.records.map(({ id }) => getSourceId(id)));
      if (place.records.some(({ id }) => sourceIds.has(getSourceId(id)))) {
        places.push(place);
      } else {
        first.records = first.records.concat(place.records);
        first.addressCount += place.addressCount;
        first.street ??= place.street;
      }
    }
  }
  return places;
}

/** A campus or an airport is mapped in parts. The part nearest to a stop stands for them all. */
function mergeLandmarkParts(
  pois: readonly MergedPlace[],
  stops: readonly Position[],
): MergedPlace[] {
  const getStopDistanceMetres = (part: Position): number =>
    stops.reduce((minimum, stop) => Math.min(minimum, getDistanceMetres(part, stop)), Infinity);
  const otherParts = new Set(
    clusterByKey(pois.filter(isLandmark), getSiteKey, LANDMARK_RADIUS_METRES)
      .filter((parts) => parts.length > 1)
      .flatMap((parts) => {
        const mainPart = findMinimum(parts, getStopDistanceMetres);
        return parts.filter((part) => part !== mainPart);
      }),
  );
  return pois.filter((poi) => !otherParts.has(poi));
}

/** Merges the streets and points of interest that sources place or name slightly differently. */
export function reconcilePlaces(
  places: readonly MergedPlace[],
  stops: readonly Position[],
): MergedPlace[] {
  const pois = mergeAcrossSources(
    clusterByKey(
      places.filter(({ kind }) => kind === "poi"),
      getSiteKey,
      SITE_RADIUS_METRES,
    ),
  );
  const streets = places.filter(({ kind }) => kind === "street").concat(listAddressStreets(pois));
  return mergeAcrossSources(clusterByKey(streets, getStreetKey, STREET_RADIUS_METRES)).concat(
    mergeLandmarkParts(pois, stops),
    places.filter(({ kind }) => kind !== "street" && kind !== "poi"),
  );
}
