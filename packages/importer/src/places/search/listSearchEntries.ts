import { EntryType, tokenizeName } from "@thonder/transit";

import { groupSameNameStops } from "../../naming/assignDirections";
import { groupBy } from "../../naming/clusterByKey";
import { removeLeadingTown } from "../../naming/stopNameParts";
import type { NetworkStop } from "../../network/network";
import type { StopFacts } from "../../overrides/applyOverrides";
import type { Town } from "../buildTowns";
import type { LocalityMatch } from "../localities/LocalityIndex";
import type { MergedPlace } from "../mergePlaceRecords";
import type { ListedStop } from "../rankListedStops";
import { getPlaceImportance, getStopImportance, getTownImportance } from "./importance";
import type { SearchEntry } from "./searchEntry";

const TOWN_WORDS = ["town", "city", "village", "centre"];
const RAIL_STATION_WORDS = ["station", "train", "railway"];
const BUS_STATION_WORDS = ["station", "bus", "buscentre", "centre", "depot"];
const CONTEXT_WORDS_BY_KIND: Partial<Record<MergedPlace["kind"], string[]>> = {
  parkAndRide: ["car", "park", "and", "ride", "parking"],
  bikeStation: ["bikes", "station", "dock"],
};
/** Lowers each further stop of one name, so that a street with many stops leaves room for others. */
const REPEATED_STOP_PENALTY = 3;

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

function listStopNames(
  { name, locality, isStation }: NetworkStop,
  children: NetworkStop[],
  aliases: string[],
): Set<string> {
  return new Set([
    name,
    name.replace(/ [([].*/, ""),
    ...(name.includes("~") ? name.split("~") : []),
    isStation ? removeLeadingTown(name, locality) : name,
    ...children.map((child) => child.name),
    ...aliases,
  ]);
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

export function listStopEntries(
  stops: readonly NetworkStop[],
  rankedStops: readonly ListedStop[],
  factsByStop: Map<number, StopFacts>,
): SearchEntry[] {
  const childIndexesByParent = groupBy(stops.keys(), (stopIndex) => stops[stopIndex].parentIndex);
  const repeatCounts = new Map<NetworkStop, number>();
  for (const group of groupSameNameStops(rankedStops.map(({ stop }) => stop)))
    for (const [index, stop] of group.entries()) repeatCounts.set(stop, index);

  const entries: SearchEntry[] = [];
  for (const listed of rankedStops) {
    const { stop, stopIndex } = listed;
    const childIndexes = childIndexesByParent.get(stopIndex) ?? [];
    const facts = [stopIndex, ...childIndexes]
      .map((index) => factsByStop.get(index))
      .filter((fact) => fact !== undefined);
    const contextTokens = getStopContextTokens(listed);
    const importance = Math.max(
      getStopImportance(listed) - REPEATED_STOP_PENALTY * (repeatCounts.get(stop) ?? 0),
      0,
    );
    const createEntry = (name: string): SearchEntry => ({
      type: EntryType.stop,
      rowIndex: stopIndex,
      position: stop,
      importance,
      nameTokens: tokenizeName(name),
      contextTokens,
    });
    const children = childIndexes.map((index) => stops[index]);
    for (const name of listStopNames(
      stop,
      children,
      facts.flatMap(({ aliases }) => aliases),
    ))
      entries.push(createEntry(name));
    for (const formerName of facts.flatMap(({ formerNames }) => formerNames)) {
      // "Belfast" alone is not a search for "Belfast Central".
      const currentTokens = new Set([...tokenizeName(stop.name), ...contextTokens]);
      const entry = createEntry(formerName.name);
      entries.push({
        ...entry,
        formerName,
        keyTokens: entry.nameTokens.filter((token) => !currentTokens.has(token)),
      });
    }
  }
  return entries;
}

export function listTownEntries(towns: readonly Town[]): SearchEntry[] {
  return towns.flatMap((town, rowIndex) =>
    [town.locality.name, ...town.locality.aliases].map((name) => ({
      type: EntryType.town,
      rowIndex,
      position: town.locality,
      importance: getTownImportance(town),
      nameTokens: tokenizeName(name),
      contextTokens: [...TOWN_WORDS, ...(town.parent?.searchTokens ?? [])],
    })),
  );
}

export function listPlaceEntries(type: number, places: readonly MergedPlace[]): SearchEntry[] {
  const entries: SearchEntry[] = [];
  for (const [rowIndex, place] of places.entries()) {
    const { kind, name, nameTokens, locality, street } = place;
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
    const localName = kind === "poi" ? removeLeadingTown(name, locality) : name;
    if (localName !== name) entries.push({ ...entry, nameTokens: tokenizeName(localName) });
  }
  return entries;
}
