import {
  containsPosition,
  getCoordinateDistanceMetres,
  getDistanceMetres,
  type Position,
} from "@thonder/domain";
import { findMinimum, getNameKey, getOrInsertComputed } from "@thonder/transit";
import Flatbush from "flatbush";

import { removeStationSuffix } from "../../naming/stopNameParts";
import type { Locality } from "./locality";

/** Beyond this distance from every town, a place has none. */
const MAX_RURAL_DISTANCE_METRES = 10_000;
/** People name a rural place after the nearest town of this size as well as after its village. */
const MIN_MARKET_TOWN_RADIUS_METRES = 1600;
const MIN_MAJOR_TOWN_RADIUS_METRES = 2500;
const MAX_SAME_NAME_DISTANCE_METRES = 4000;
const CELL_DEGREES = 0.04;
/** Covers `MAX_RURAL_DISTANCE_METRES` of longitude up to latitude 56°. */
const RURAL_MARGIN_DEGREES = 0.16;

export interface LocalityMatch {
  town: Locality | undefined;
  /** The town and every other locality that a search may name for the position. */
  searchLocalities: Locality[];
}

interface CellCandidates {
  overlapping: Locality[];
  nearby: Locality[];
}

function isInside(locality: Locality, position: Position): boolean {
  return (
    containsPosition(locality.bounds, position) &&
    (locality.hasSourceBounds || getDistanceMetres(locality, position) <= locality.radiusMetres)
  );
}

function getEdgeDistanceMetres(locality: Locality, position: Position): number {
  if (!locality.hasSourceBounds) return getDistanceMetres(locality, position);
  const { lat, lon } = position;
  const { bounds } = locality;
  const edgeLat = Math.min(Math.max(lat, bounds[1]), bounds[3]);
  return getCoordinateDistanceMetres(
    lat,
    lon,
    edgeLat,
    Math.min(Math.max(lon, bounds[0]), bounds[2]),
  );
}

/** Finds the town of a position. */
export class LocalityIndex {
  readonly localities: readonly Locality[];
  private readonly tree: Flatbush | undefined;
  private readonly candidatesByCell = new Map<number, CellCandidates>();

  constructor(localities: readonly Locality[]) {
    this.localities = localities;
    if (localities.length === 0) return;
    this.tree = new Flatbush(localities.length);
    for (const { bounds } of localities) this.tree.add(...bounds);
    this.tree.finish();
  }

  /** Boxes overlap, so a position goes to the town whose centre is nearest relative to its size. */
  locatePosition(position: Position): LocalityMatch {
    const { overlapping, nearby } = this.getCandidates(position);
    const containing = overlapping.filter((locality) => isInside(locality, position));
    const containingTown = findMinimum(containing, (locality) =>
      locality.isDistrict
        ? Infinity
        : getDistanceMetres(locality, position) / locality.radiusMetres,
    );
    if (containingTown?.hasSourceBounds)
      return { town: containingTown, searchLocalities: containing };

    const findNearest = (minRadiusMetres: number): Locality | undefined =>
      findMinimum(
        nearby,
        (locality) =>
          locality.radiusMetres < minRadiusMetres
            ? Infinity
            : getEdgeDistanceMetres(locality, position),
        MAX_RURAL_DISTANCE_METRES,
      );
    const town = containingTown ?? findNearest(0);
    const searchLocalities = [town, findNearest(MIN_MARKET_TOWN_RADIUS_METRES), ...containing];
    return {
      town,
      searchLocalities: searchLocalities.filter((locality) => locality !== undefined),
    };
  }

  /** A station outside the town whose name it bears still belongs to that town. */
  locateStation(station: Position & { name: string }): LocalityMatch {
    const match = this.locatePosition(station);
    const nameKey = getNameKey(removeStationSuffix(station.name));
    const town = this.getCandidates(station).nearby.find(
      (locality) =>
        getDistanceMetres(locality, station) <= MAX_SAME_NAME_DISTANCE_METRES &&
        getNameKey(locality.name) === nameKey,
    );
    return town === undefined
      ? match
      : { town, searchLocalities: [town, ...match.searchLocalities] };
  }

  /** Returns the nearest town that is large enough to be widely known, at any distance. */
  findMajorTown(position: Position): Locality | undefined {
    return findMinimum(this.localities, (locality) =>
      locality.isDistrict || locality.radiusMetres < MIN_MAJOR_TOWN_RADIUS_METRES
        ? Infinity
        : getDistanceMetres(locality, position),
    );
  }

  private getCandidates({ lat, lon }: Position): CellCandidates {
    const [column, row] = [Math.floor(lon / CELL_DEGREES), Math.floor(lat / CELL_DEGREES)];
    const cellKey = row * 10_000 + column;
    return getOrInsertComputed(this.candidatesByCell, cellKey, () => {
      const search = (margin: number): Locality[] =>
        (
          this.tree?.search(
            column * CELL_DEGREES - margin,
            row * CELL_DEGREES - margin,
            (column + 1) * CELL_DEGREES + margin,
            (row + 1) * CELL_DEGREES + margin,
          ) ?? []
        ).map((index) => this.localities[index]);
      return {
        overlapping: search(0),
        nearby: search(RURAL_MARGIN_DEGREES).filter(({ isDistrict }) => !isDistrict),
      };
    });
  }
}
