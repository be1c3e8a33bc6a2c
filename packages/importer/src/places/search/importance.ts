import { getSourceId } from "@thonder/transit";

import type { Town } from "../buildTowns";
import type { MergedPlace } from "../mergePlaceRecords";
import type { ListedStop } from "../rankListedStops";

const IMPORTANCE_BY_KIND: Record<MergedPlace["kind"], number> = {
  street: 13,
  house: 12,
  postcode: 10,
  poi: 8,
  parkAndRide: 18,
  bikeStation: 8,
};
const LANDMARK_TYPE_PATTERN =
  /^(?:aerodrome|airport|arena|attraction|castle|cathedral|college|ferry_?terminal|hospital|mall|museum|stadium|terminal|theatre|townhall|university|zoo)/i;
const DISTRICT_IMPORTANCE = 20;
const LANDMARK_BONUS = 10;
const STATION_BONUS = 10;
const MULTIPLE_SOURCE_BONUS = 2;
/** Lowers each further stop of one name, so that a street with many stops leaves room for others. */
const REPEATED_STOP_PENALTY = 3;

export function getStopImportance({ stop, service, sameNameRank }: ListedStop): number {
  const isHub = stop.isStation || / airport\b(?! road)/i.test(stop.name);
  const importance =
    6 + Math.round(1.2 * Math.log2(1 + service.tripCount)) + (isHub ? STATION_BONUS : 0);
  return Math.max(importance - REPEATED_STOP_PENALTY * sameNameRank, 0);
}

/** A town outranks its own stations, since it stands for all of them. */
export function getTownImportance({ locality, callCount, stops }: Town): number {
  if (locality.isDistrict) return DISTRICT_IMPORTANCE;
  return Math.max(
    8 + Math.round(2 * Math.log2(1 + callCount)),
    ...stops.map((stop) => getStopImportance(stop) + 2),
  );
}

export function isLandmark({ kind, records }: MergedPlace): boolean {
  return (
    kind === "poi" &&
    records.some(({ type }) => type !== undefined && LANDMARK_TYPE_PATTERN.test(type))
  );
}

export function getPlaceImportance(place: MergedPlace): number {
  const { id, kind, records, addressCount } = place;
  const hasMultipleSources =
    records.length > 1 && records.some((record) => getSourceId(record.id) !== getSourceId(id));
  return (
    IMPORTANCE_BY_KIND[kind] +
    Math.round(Math.log(1 + addressCount)) +
    (isLandmark(place) ? LANDMARK_BONUS : 0) +
    (hasMultipleSources ? MULTIPLE_SOURCE_BONUS : 0)
  );
}
