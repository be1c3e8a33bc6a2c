import type { FormerName } from "@thonder/domain";
import { EntryType, tokenizeName } from "@thonder/transit";

import { removeLeadingTown, removeStationSuffix } from "../../naming/stopNameParts";
import type { NetworkStop } from "../../network/network";
import { getRootStopIndex } from "../../network/stopHierarchy";
import type { StopFacts } from "../../overrides/applyOverrides";
import type { Town } from "../buildTowns";
import type { LocalityMatch } from "../localities/LocalityIndex";
import type { MergedPlace } from "../mergePlaceRecords";
import type { ListedStop } from "../rankListedStops";
import { getPlaceImportance, getStopImportance, getTownImportance, isLandmark } from "./importance";
import type { SearchEntry } from "./searchEntry";

const INITIALISM_LENGTH = 3;
const TOWN_WORDS = ["town", "city", "village", "centre"];
const RAIL_STATION_WORDS = ["station", "train", "railway"];
const BUS_STATION_WORDS = ["station", "bus", "buscentre", "centre", "depot"];
const CONTEXT_WORDS_BY_KIND: Partial<Record<MergedPlace["kind"], string[]>> = {
  parkAndRide: ["car", "park", "and", "ride", "parking"],
  bikeStation: ["bikes", "station", "dock"],
};

function getLocalityTokens(
  name: string | null,
  { town, searchLocalities }: LocalityMatch,
): readonly string[] {
  const ownTokens = name === null || name === town?.name ? [] : tokenizeName(name);
  if (searchLocalities.length === 1 && ownTokens.length === 0)
    return searchLocalities[0].searchTokens;
  return ownTokens.concat(
    town?.searchTokens ?? [],
    ...searchLocalities.map(({ searchTokens }) => searchTokens),
  );
}

/** Returns the name and its short forms, which a complete query would otherwise cover only in part. */
function listStopNames({ stop: { name, locality, isStation }, service }: ListedStop): string[] {
  const bareName = name.replace(/ [([].*/, "");
  if (!isStation) return bareName === name ? [name] : [name, bareName];
  const fullName = service.hasRail ? `${removeStationSuffix(name)} Train Station` : name;
  return [
    ...new Set([name, bareName, fullName, removeLeadingTown(name, locality), ...name.split("~")]),
  ];
}

function getStopContextTokens({ stop, service, localities }: ListedStop): readonly string[] {
  const localityTokens = getLocalityTokens(stop.locality, localities);
  if (!stop.isStation) return localityTokens;
  return [
    ...(service.hasRail ? RAIL_STATION_WORDS : []),
    ...(service.hasBus ? BUS_STATION_WORDS : []),
    ...localityTokens,
  ];
}

function createStopEntry(listed: ListedStop, name: string): SearchEntry {
  return {
    type: EntryType.stop,
    rowIndex: listed.stopIndex,
    position: listed.stop,
    importance: getStopImportance(listed),
    nameTokens: tokenizeName(name),
    contextTokens: getStopContextTokens(listed),
  };
}

/** "Belfast" alone is not a search for "Belfast Central", so only the words that changed are keys. */
function createFormerNameEntry(entry: SearchEntry, formerName: FormerName): SearchEntry {
  const currentTokens = new Set([...entry.nameTokens, ...entry.contextTokens]);
  const nameTokens = tokenizeName(formerName.name);
  return {
    ...entry,
    nameTokens,
    keyTokens: nameTokens.filter((token) => !currentTokens.has(token) && token !== "street"),
    formerName,
  };
}

/** A station is also found by the names, aliases and former names of its children. */
export function listStopEntries(
  stops: readonly NetworkStop[],
  rankedStops: readonly ListedStop[],
  factsByStop: Map<number, StopFacts>,
): SearchEntry[] {
  const entries: SearchEntry[] = [];
  const mainEntryIndexes = new Int32Array(stops.length).fill(-1);
  for (const listed of rankedStops) {
    mainEntryIndexes[listed.stopIndex] = entries.length;
    for (const name of listStopNames(listed)) entries.push(createStopEntry(listed, name));
  }
  stops.forEach(({ name }, stopIndex) => {
    const entryIndex = mainEntryIndexes[getRootStopIndex(stops, stopIndex)];
    if (entryIndex === -1) return;
    const entry = entries[entryIndex];
    if (name !== stops[entry.rowIndex].name)
      entries.push({ ...entry, nameTokens: tokenizeName(name) });
    const facts = factsByStop.get(stopIndex);
    if (facts === undefined) return;
    for (const alias of facts.aliases) entries.push({ ...entry, nameTokens: tokenizeName(alias) });
    for (const formerName of facts.formerNames)
      entries.push(createFormerNameEntry(entry, formerName));
  });
  return entries;
}

/** A town's name also finds its main stations, whatever they are called. */
export function listTownEntries(towns: readonly Town[]): SearchEntry[] {
  return towns.flatMap((town, rowIndex) => {
    const { locality, parent } = town;
    const stations = locality.isDistrict ? [] : town.stops.filter(({ stop }) => stop.isStation);
    return [locality.name, ...locality.aliases].flatMap((name) => [
      {
        type: EntryType.town,
        rowIndex,
        position: locality,
        importance: getTownImportance(town),
        nameTokens: tokenizeName(name),
        contextTokens: [...TOWN_WORDS, ...(parent?.searchTokens ?? [])],
      },
      ...stations.map((station) => createStopEntry(station, name)),
    ]);
  });
}

/** Returns "city hall" for "Belfast City Hall", and "rvh" for the Royal Victoria Hospital. */
function listShortNameTokens(place: MergedPlace): string[][] {
  const localName = removeLeadingTown(place.name, place.locality);
  const shortNames =
    localName !== place.name && localName.includes(" ") ? [tokenizeName(localName)] : [];
  if (place.nameTokens.length === INITIALISM_LENGTH && isLandmark(place))
    shortNames.push([place.nameTokens.map(([initial]) => initial).join("")]);
  return shortNames;
}

export function listPlaceEntries(type: number, places: readonly MergedPlace[]): SearchEntry[] {
  const entries: SearchEntry[] = [];
  for (const [rowIndex, place] of places.entries()) {
    const { kind, nameTokens, locality, street } = place;
    const localityTokens = getLocalityTokens(locality, place.localities);
    const otherTokens = street === undefined ? CONTEXT_WORDS_BY_KIND[kind] : tokenizeName(street);
    const entry = {
      type,
      rowIndex,
      position: place,
      importance: getPlaceImportance(place),
      nameTokens,
      contextTokens:
        otherTokens === undefined ? localityTokens : localityTokens.concat(otherTokens),
      // A house is offered only for its number.
      keyTokens: kind === "house" ? nameTokens.slice(0, 1) : undefined,
    };
    entries.push(entry);
    if (kind !== "poi") continue;
    for (const shortName of listShortNameTokens(place))
      entries.push({ ...entry, nameTokens: shortName });
  }
  return entries;
}
