import { getDistanceMetres } from "@thonder/domain";
import { getIdInSource, getNameKey, groupBy } from "@thonder/transit";

import { removeLeadingTown, removeStationSuffix } from "../naming/stopNameParts";
import type { NetworkStop } from "../network/network";
import type { TableRow } from "../table";
import type { OverrideColumn } from "./readOverrides";

const SAME_PLACE_RADIUS_METRES = 500;

/** Feeds differ on whether a station's name has its town before it or "Station" after it. */
function listNames({ name, locality, isStation }: NetworkStop): string[] {
  if (!isStation) return [name];
  return [name, removeLeadingTown(name, locality)].flatMap((text) => [
    text,
    removeStationSuffix(text),
  ]);
}

/** Finds the stops that a cell of an overrides file names, by id or by name. */
export class StopFinder {
  private readonly stops: readonly NetworkStop[];
  private readonly indexesById: Map<string, number[]>;
  private readonly indexesByFeedId: Map<string, number[]>;
  private readonly indexesByName = new Map<string, number[]>();

  constructor(stops: readonly NetworkStop[]) {
    this.stops = stops;
    const ids = stops.map(({ id }) => id.toLowerCase());
    this.indexesById = groupBy(stops.keys(), (index) => ids[index]);
    this.indexesByFeedId = groupBy(stops.keys(), (index) => getIdInSource(ids[index]));
    for (const [stopIndex, stop] of stops.entries()) {
      for (const nameKey of new Set(listNames(stop).map(getNameKey))) {
        const stopIndexes = this.indexesByName.get(nameKey) ?? [];
        stopIndexes.push(stopIndex);
        this.indexesByName.set(nameKey, stopIndexes);
      }
    }
  }

  /** A name means its station if it has one, and otherwise both sides of the road. */
  findStopIndexes(row: TableRow<OverrideColumn>, column: "stop" | "parent_station"): number[] {
    const { stops } = this;
    const text = row.getText(column);
    const id = text.toLowerCase();
    const stopIndexes =
      this.indexesById.get(id) ??
      this.indexesByFeedId.get(id) ??
      this.findByName(text, row.getText("locality"));
    if (stopIndexes.length === 0) throw row.createError(column, "is not the id or name of a stop");
    if (
      stopIndexes.some(
        (index) =>
          getDistanceMetres(stops[index], stops[stopIndexes[0]]) > SAME_PLACE_RADIUS_METRES,
      )
    )
      throw row.createError(
        column,
        "matches stops in several places; give a full id, or the town in the column locality",
      );
    return stopIndexes;
  }

  private findByName(name: string, locality: string): number[] {
    const { stops } = this;
    const isInLocality = (index: number): boolean => {
      const town = stops[index].locality ?? "";
      return [town, ...town.split("~")].some(
        (townName) => getNameKey(townName) === getNameKey(locality),
      );
    };
    const stopIndexes = (this.indexesByName.get(getNameKey(name)) ?? []).filter(
      (index) => locality === "" || isInLocality(index),
    );
    const stationIndexes = stopIndexes.filter((index) => stops[index].isStation);
    return stationIndexes.length > 0 ? stationIndexes : stopIndexes;
  }
}
