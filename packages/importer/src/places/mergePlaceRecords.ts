import { getSourceId, groupBy, tokenizeName } from "@thonder/transit";

import { findNearestItem } from "../geometry/pointSets";
import { clusterByKey } from "../naming/clusterByKey";
import { createNameCleaner, toOrdinaryCase } from "../naming/letterCase";
import type { PlaceRecord } from "../network/placeRecord";
import type { LocalityIndex, LocalityMatch } from "./localities/LocalityIndex";
import { toOfficialTownName } from "./localities/regionalTowns";

type MergedKind = Exclude<PlaceRecord["kind"], "locality">;

/** Records of one kind and name within this distance are one place. */
const MERGE_RADIUS_METRES: Record<MergedKind, number> = {
  street: 1500,
  house: 200,
  postcode: Infinity,
  poi: 200,
  parkAndRide: 300,
  bikeStation: 50,
};
const STREET_PATTERN =
  /(?:^|\d[a-z]? )([^\d]+ (?:road|street|avenue|lane|square|place|way|drive|park|parade|quay))$/i;
const MAX_ADDRESS_LENGTH = 200;

/** A place other than a stop or a town, merged from every source that lists it. */
export interface MergedPlace {
  id: string;
  kind: MergedKind;
  name: string;
  nameTokens: string[];
  lat: number;
  lon: number;
  locality: string | null;
  localities: LocalityMatch;
  street: string | undefined;
  /** For a street, the number of points of interest on it. */
  addressCount: number;
  /** The merged records, in the order of their sources. */
  records: PlaceRecord[];
}

interface NamedRecord {
  record: PlaceRecord;
  name: string;
  nameTokens: string[];
  nameKey: string;
  lat: number;
  lon: number;
}

/** Returns "Sunnyside Street" for "Unit 2, 59 Sunnyside Street, Belfast". */
function extractStreet(address: string): string | undefined {
  for (const line of address.slice(0, MAX_ADDRESS_LENGTH).split(",")) {
    const street = STREET_PATTERN.exec(line.trim())?.[1];
    if (street !== undefined) return toOrdinaryCase(street.trim());
  }
  return undefined;
}

function nameRecords(records: readonly PlaceRecord[]): NamedRecord[] {
  const namedRecords: NamedRecord[] = [];
  for (const sourceRecords of groupBy(records, ({ id }) => getSourceId(id)).values()) {
    const recordsByName = groupBy(sourceRecords, ({ name }) => name);
    const cleanName = createNameCleaner([...recordsByName.keys()]);
    recordsByName.forEach((sameNameRecords, sourceName) => {
      const name = sameNameRecords[0].kind === "postcode" ? sourceName : cleanName(sourceName);
      const nameTokens = tokenizeName(name);
      const nameKey = nameTokens.join("");
      if (nameKey === "") return;
      for (const record of sameNameRecords)
        namedRecords.push({ record, name, nameTokens, nameKey, lat: record.lat, lon: record.lon });
    });
  }
  return namedRecords;
}

/** Returns the member nearest to the median position, which one misplaced record cannot move. */
function findCentralMember(members: NamedRecord[]): NamedRecord {
  if (members.length < 3) return members[0];
  const getMedian = (axis: "lat" | "lon"): number =>
    members.map((member) => member[axis]).sort((a, b) => a - b)[Math.floor(members.length / 2)];
  return findNearestItem(members, { lat: getMedian("lat"), lon: getMedian("lon") });
}

function mergeMembers(
  kind: MergedKind,
  members: NamedRecord[],
  localityIndex: LocalityIndex,
): MergedPlace {
  const records = members.map(({ record }) => record);
  // A name that needed no change of letter case has its author's apostrophes and capitals.
  const { name, nameTokens } =
    members.find((member) => member.name === member.record.name) ?? members[0];
  const { lat, lon } = findCentralMember(members);
  const localities = localityIndex.locatePosition({ lat, lon });
  const sourceLocality = records.find((record) => record.locality !== undefined)?.locality;
  const address = records.find((record) => record.address !== undefined)?.address;
  return {
    id: records[0].id,
    kind,
    name,
    nameTokens,
    lat,
    lon,
    locality:
      sourceLocality === undefined
        ? (localities.town?.name ?? null)
        : toOfficialTownName(toOrdinaryCase(sourceLocality)),
    localities,
    street: kind === "poi" && address !== undefined ? extractStreet(address) : undefined,
    addressCount: 0,
    records,
  };
}

/** Tidies the names of all records but localities, merges their duplicates and finds their towns. */
export function mergePlaceRecords(
  records: readonly PlaceRecord[],
  localityIndex: LocalityIndex,
): MergedPlace[] {
  return [...groupBy(records, ({ kind }) => kind)].flatMap(([kind, kindRecords]) => {
    if (kind === "locality") return [];
    const namedRecords = nameRecords(kindRecords);
    // Sources rarely agree on the name of a car park.
    const getKey = ({ nameKey }: NamedRecord): string => (kind === "parkAndRide" ? "" : nameKey);
    return clusterByKey(namedRecords, getKey, MERGE_RADIUS_METRES[kind]).map((members) =>
      mergeMembers(kind, members, localityIndex),
    );
  });
}
