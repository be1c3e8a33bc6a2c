import type { Town } from "../buildTowns";
import { getSourceId, type MergedPlace } from "../mergePlaceRecords";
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
  /^(?:aerodrome|airport|arena|attraction|castle|cathedral|college|ferry.terminal|hospital|mall|museum|stadium|theatre|townhall|university|zoo)/i;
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
export function getTownImportance({ callCount, stops }: Town): number {
  return Math.max(
    14 + Math.round(1.5 * Math.log2(1 + callCount)),
    ...stops.map((stop) => getStopImportance(stop) + 2),
  );
}

export function getPlaceImportance({ id, kind, records }: MergedPlace): number {
  const isLandmark =
    kind === "poi" &&
    records.some(({ type }) => type !== undefined && LANDMARK_TYPE_PATTERN.test(type));
  const hasMultipleSources =
    records.length > 1 && records.some((record) => getSourceId(record.id) !== getSourceId(id));
  return (
    IMPORTANCE_BY_KIND[kind] +
    (isLandmark ? LANDMARK_BONUS : 0) +
    (hasMultipleSources ? MULTIPLE_SOURCE_BONUS : 0)
  );
}
