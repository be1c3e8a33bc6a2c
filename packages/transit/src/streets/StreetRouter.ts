import { getDistanceMetres, type Position } from "@thonder/domain";

import { type EdgeTraversal, getTraversalMetres } from "./edgeGeometry";
import { estimateRoute, needsEstimate } from "./estimateRoute";
import { compareStopDistances, type StopDistance, type StopSpatialIndex } from "./StopSpatialIndex";
import {
  DETOUR_FACTOR,
  estimateDurationSeconds,
  getArcSpeedKph,
  getTravelSeconds,
} from "./streetCosts";
import { type EntranceSnap, type StreetLocation, StreetLocator } from "./StreetLocator";
import { isWalkMode, type StreetDirection, type StreetMode } from "./streetMode";
import { StreetSearch } from "./StreetSearch";
import type { StopEntrances, StreetGraph } from "./streetSections";
import { MAX_EXACT_CONNECTOR_METRES, type StreetSnapper } from "./StreetSnapper";

/** The highest mean cost per metre that a search allows for; it turns a distance into a bound. */
const MAX_COST_PER_METRE: Record<StreetMode, number> = {
  walk: 1,
  stepFreeWalk: 1,
  bike: 1.6,
  car: 5,
};

export interface ReachOptions {
  mode: StreetMode;
  maxDistanceMetres: number;
  direction: StreetDirection;
}

/** A route in the order of travel: `startPoints`, then `traversals`, then `endPoints`. */
export interface MeasuredRoute {
  /** Both are whole numbers. A walk is timed at the default walking speed. */
  distanceMetres: number;
  durationSeconds: number;
  estimated: boolean;
  startPoints: Position[];
  traversals: EdgeTraversal[];
  endPoints: Position[];
}

/** Routes between stops and positions: on streets where they are known, by estimate elsewhere. */
export class StreetRouter {
  readonly locator: StreetLocator;
  private readonly spatialIndex: StopSpatialIndex;
  private readonly streets: { graph: StreetGraph; search: StreetSearch<EntranceSnap> } | null;

  constructor(
    spatialIndex: StopSpatialIndex,
    entrances: StopEntrances,
    snapper: StreetSnapper | null,
  ) {
    this.locator = new StreetLocator(spatialIndex, entrances, snapper);
    this.spatialIndex = spatialIndex;
    this.streets = snapper && { graph: snapper.graph, search: new StreetSearch(snapper.graph) };
  }

  findReachableStops(origin: StreetLocation, options: ReachOptions): StopDistance[] {
    const { mode, maxDistanceMetres } = options;
    const radiusMetres =
      (maxDistanceMetres + 0.5) / (origin.snaps.length === 0 ? DETOUR_FACTOR : 1);
    this.streets?.search.start(origin.snaps, options);
    const results: StopDistance[] = [];
    for (const { stopIndex } of this.spatialIndex.findNear(origin.position, radiusMetres)) {
      if (this.spatialIndex.stops.isServed[stopIndex] === 0) continue;
      const distanceMetres = this.measureDistance(
        origin,
        this.locator.locateStop(stopIndex, mode),
        options,
      );
      if (distanceMetres <= maxDistanceMetres) results.push({ stopIndex, distanceMetres });
    }
    return results.sort(compareStopDistances);
  }

  /** Returns the best route for each target, or null where none is within the distance limit. */
  findRoutes(
    origin: StreetLocation,
    targets: readonly StreetLocation[],
    options: ReachOptions,
  ): (MeasuredRoute | null)[] {
    this.streets?.search.start(origin.snaps, options);
    return targets.map((target) => {
      if (getDistanceMetres(origin.position, target.position) > options.maxDistanceMetres + 0.5)
        return null;
      this.streets?.search.setGoal(target.position);
      const route = this.resumeToTarget(origin, target, options);
      return route !== null && route.distanceMetres <= options.maxDistanceMetres ? route : null;
    });
  }

  private measureDistance(
    origin: StreetLocation,
    target: StreetLocation,
    options: ReachOptions,
  ): number {
    if (this.streets === null || needsEstimate(origin, target))
      return Math.round(estimateRoute(origin, target, options.mode).distanceMetres);
    if (!isWalkMode(options.mode))
      return this.resumeToTarget(origin, target, options)?.distanceMetres ?? Infinity;
    // The cost of a walk is its distance, so the route need not be traced.
    let cost = Infinity;
    for (const snap of target.snaps)
      cost = Math.min(cost, this.streets.search.findCost(snap, getMaxCost(options)));
    return Math.round(cost);
  }

  private resumeToTarget(
    origin: StreetLocation,
    target: StreetLocation,
    options: ReachOptions,
  ): MeasuredRoute | null {
    const { mode, direction } = options;
    const [from, to] = direction === "access" ? [origin, target] : [target, origin];
    if (this.streets === null || needsEstimate(from, to))
      return createEstimatedRoute(from, to, mode);

    const { graph, search } = this.streets;
    const costs = target.snaps.map((snap) => search.findCost(snap, getMaxCost(options)));
    const minCost = Math.min(...costs);
    if (minCost === Infinity) return null;
    const targetSnap = target.snaps[costs.indexOf(minCost)];
    const { origin: originSnap, traversals } = search.traceRoute(targetSnap);
    const [fromSnap, toSnap] =
      direction === "access" ? [originSnap, targetSnap] : [targetSnap, originSnap];

    let distanceMetres = fromSnap.connectorMetres + toSnap.connectorMetres;
    let durationSeconds = estimateDurationSeconds(mode, distanceMetres);
    for (const traversal of traversals) {
      const lengthMetres = getTraversalMetres(traversal);
      distanceMetres += lengthMetres;
      durationSeconds += getTravelSeconds(
        lengthMetres,
        getArcSpeedKph(graph, mode, traversal.arcIndex),
      );
    }
    return {
      distanceMetres: Math.round(distanceMetres),
      durationSeconds: Math.round(durationSeconds),
      estimated: isFarFromStreet(from) || isFarFromStreet(to),
      startPoints: [from.position, fromSnap.entrance, fromSnap],
      traversals,
      endPoints: [toSnap, toSnap.entrance, to.position],
    };
  }
}

/** A stop's long connector runs through its station, and so is no guess. */
function isFarFromStreet({ stationIndex, snaps }: StreetLocation): boolean {
  return stationIndex === -1 && snaps[0].connectorMetres > MAX_EXACT_CONNECTOR_METRES;
}

/** The extra half metre admits every distance that rounds to the limit. */
function getMaxCost({ mode, maxDistanceMetres }: ReachOptions): number {
  return (maxDistanceMetres + 0.5) * MAX_COST_PER_METRE[mode];
}

function createEstimatedRoute(
  from: StreetLocation,
  to: StreetLocation,
  mode: StreetMode,
): MeasuredRoute | null {
  const { distanceMetres, points } = estimateRoute(from, to, mode);
  if (distanceMetres === Infinity) return null;
  return {
    distanceMetres: Math.round(distanceMetres),
    durationSeconds: Math.round(estimateDurationSeconds(mode, distanceMetres)),
    estimated: true,
    startPoints: points,
    traversals: [],
    endPoints: [],
  };
}
