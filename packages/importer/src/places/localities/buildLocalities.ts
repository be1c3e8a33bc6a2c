import {
  type BoundingBox,
  containsPosition,
  getDistanceMetres,
  type Position,
} from "@thonder/domain";
import { getBoundsAround, getNameKey, tokenizeName } from "@thonder/transit";

import { clusterByKey } from "../../naming/clusterByKey";
import type { PlaceRecord } from "../../network/placeRecord";
import type { Locality } from "./locality";
import { type LocalityName, parseLocalityName } from "./parseLocalityName";
import { listServedCrossBorderTowns } from "./regionalTowns";

const SAME_TOWN_RADIUS_METRES = 5000;
const DEFAULT_RADIUS_METRES = 1500;
const DISTRICT_RADIUS_METRES = 800;
const RADIUS_METRES_BY_TYPE = new Map(
  Object.entries({ capital: 10_000, city: 5000, town: 2500, village: 1000, hamlet: 400 }),
);
const DISTRICT_TYPES = new Set(["suburb", "neighbourhood", "quarter", "district"]);
/** Only a town of this size has districts that a source lists as settlements. */
const MIN_PARENT_RADIUS_METRES = 4000;

type LocalityRecord = PlaceRecord & LocalityName;

interface MergedLocality extends Locality {
  isConurbation: boolean;
  /** False when the only position is the middle of a box. */
  hasKnownCentre: boolean;
}

function getHalfDiagonalMetres([west, south, east, north]: BoundingBox): number {
  return getDistanceMetres({ lat: south, lon: west }, { lat: north, lon: east }) / 2;
}

/** "BELFAST CITY" and "OMAGH TOWN" are the "Belfast" and "Omagh" of another source. */
function getMergeKey(name: string): string {
  return getNameKey(name.replace(/ (?:city|town)$/i, ""));
}

function mergeRecords(records: LocalityRecord[]): MergedLocality {
  const centreRecord = records.find(
    ({ bounds, type }) => bounds === undefined || type !== undefined,
  );
  const { id, lat, lon } = centreRecord ?? records[0];
  const { names } = records.find((record) => record.names.length > 1) ?? centreRecord ?? records[0];
  const bounds = records.find((record) => record.bounds !== undefined)?.bounds;
  const type = records.find((record) => record.type !== undefined)?.type?.toLowerCase() ?? "";
  const isDistrict = DISTRICT_TYPES.has(centreRecord?.type?.toLowerCase() ?? "");
  const typeRadiusMetres = isDistrict
    ? DISTRICT_RADIUS_METRES
    : (RADIUS_METRES_BY_TYPE.get(type) ?? DEFAULT_RADIUS_METRES);
  const radiusMetres =
    bounds === undefined ? typeRadiusMetres : Math.max(getHalfDiagonalMetres(bounds), 1);
  const aliases = new Set([
    ...records.flatMap((record) => record.names.slice(1)),
    ...names[0].split("~"),
  ]);
  aliases.delete(names[0]);
  return {
    id,
    name: names[0],
    aliases: [...aliases],
    searchTokens: [names[0], ...aliases].flatMap(tokenizeName),
    lat,
    lon,
    bounds: bounds ?? getBoundsAround({ lat, lon }, radiusMetres),
    hasSourceBounds: bounds !== undefined,
    radiusMetres,
    isCity:
      type === "city" || type === "capital" || records.some(({ name }) => / city$/i.test(name)),
    isDistrict,
    isConurbation: records.some((record) => record.isConurbation),
    hasKnownCentre: centreRecord !== undefined,
  };
}

/** The towns of a conurbation share its box, so that each place goes to the nearest of them. */
function shareConurbationBounds(localities: MergedLocality[]): void {
  for (const { bounds, radiusMetres } of localities.filter(({ isConurbation }) => isConurbation)) {
    for (const locality of localities) {
      if (!locality.hasSourceBounds && !locality.isDistrict && containsPosition(bounds, locality))
        Object.assign(locality, { bounds, radiusMetres, hasSourceBounds: true });
    }
  }
}

/** A census area with no centre of its own, in the middle of a larger town, is part of that town. */
function markDistricts(localities: MergedLocality[]): void {
  const parents = localities.filter(({ radiusMetres }) => radiusMetres >= MIN_PARENT_RADIUS_METRES);
  for (const locality of localities) {
    locality.isDistrict ||=
      !locality.hasKnownCentre &&
      parents.some(
        (parent) =>
          parent.hasKnownCentre &&
          parent.radiusMetres > locality.radiusMetres &&
          containsPosition(parent.bounds, locality),
      );
  }
}

/** Merges the locality records of all sources, and adds the cross-border towns that `stops` serve. */
export function buildLocalities(
  records: readonly PlaceRecord[],
  stops: readonly Position[],
): Locality[] {
  const localityRecords = [
    ...records.filter(({ kind }) => kind === "locality"),
    ...listServedCrossBorderTowns(stops),
  ].map((record) => ({ ...record, ...parseLocalityName(record.name) }));
  // One source writes "KELLS / CONNOR" and another "KELLS CONNOR".
  const firstNames = new Map(
    localityRecords
      .filter(({ names }) => names.length > 1)
      .map(({ names }) => [names.join(" "), names[0]]),
  );
  const localities = clusterByKey(
    localityRecords,
    ({ names: [name] }) => getMergeKey(firstNames.get(name) ?? name),
    SAME_TOWN_RADIUS_METRES,
  ).map(mergeRecords);
  shareConurbationBounds(localities);
  markDistricts(localities);
  // "Metropolitan Lisburn" is a part of Belfast, and not what a search for Lisburn means.
  const townNames = new Set(
    localities.filter(({ isDistrict }) => !isDistrict).map(({ name }) => name),
  );
  return localities.filter(
    ({ name, isDistrict, hasKnownCentre }) => hasKnownCentre || !isDistrict || !townNames.has(name),
  );
}
