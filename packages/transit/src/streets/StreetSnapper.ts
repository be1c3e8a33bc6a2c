import type { Position } from "@thonder/domain";
import Flatbush from "flatbush";

import { MICRODEGREES_PER_DEGREE } from "../timetable";
import { crossesPolyline, listEdgePoints, projectOntoEdge, type StreetSnap } from "./edgeGeometry";
import { getBoundsAround } from "./getBoundsAround";
import type { GraphMode, StreetMode } from "./streetMode";
import { EdgeFlag, Permission, type StreetGraph } from "./streetSections";

/** A longer connector is a guess, so its leg is marked as estimated. */
export const MAX_EXACT_CONNECTOR_METRES = 100;
const MAX_CONNECTOR_METRES = 1000;
/** Without rivers and coastline in the graph, a longer connector may well cross water. */
const MAX_UNCHECKED_CONNECTOR_METRES = 250;
const SEARCH_RADII_METRES = [30, 160, 400, MAX_CONNECTOR_METRES];
/** A step-free street that is farther than this beyond the nearest one may lie past the steps. */
const MAX_STEP_FREE_EXTRA_METRES = 30;
/** A road that is this close behind the nearest path is open to the position as well. */
const MAX_ROAD_EXTRA_METRES = 20;
const ALL_QUADRANTS = 0b1111;

/** Finds where a position joins the street graph. */
export class StreetSnapper {
  readonly graph: StreetGraph;
  private readonly tree: Flatbush;
  private readonly hasWater: boolean;

  constructor(graph: StreetGraph) {
    this.graph = graph;
    this.tree = Flatbush.from(graph.spatialIndex.buffer, graph.spatialIndex.byteOffset);
    this.hasWater = graph.edgeFlags.includes(EdgeFlag.barrier | EdgeFlag.water);
  }

  /** Returns a snap for each edge within the radius on which `mode` may start, nearest first. */
  listSnaps(position: Position, mode: GraphMode, radiusMetres: number): StreetSnap[] {
    return this.findEdges(position, radiusMetres, this.graph.edgeSnapPermissions, Permission[mode])
      .map((edgeIndex) => projectOntoEdge(this.graph, edgeIndex, position))
      .filter(({ connectorMetres }) => connectorMetres <= radiusMetres)
      .sort((first, second) => first.connectorMetres - second.connectorMetres);
  }

  /**
   * Returns the nearest connected way that no barrier separates from `position`. If that is a
   * path, the road beside it follows, since a mapped sidewalk often joins its road only rarely.
   */
  findSnaps(position: Position, mode: StreetMode): StreetSnap[] {
    const snaps = this.findUnobstructedSnaps(position, mode);
    if (mode !== "stepFreeWalk") return snaps;
    const walkSnaps = this.findUnobstructedSnaps(position, "walk");
    if (snaps.length === 0 || walkSnaps.length === 0) return walkSnaps;
    return snaps[0].connectorMetres - walkSnaps[0].connectorMetres <= MAX_STEP_FREE_EXTRA_METRES
      ? snaps
      : walkSnaps;
  }

  /** A position is covered when it is beside a street, or has streets all around it, as in a park. */
  isCovered(position: Position, snap: StreetSnap): boolean {
    if (snap.connectorMetres <= MAX_EXACT_CONNECTOR_METRES) return true;
    const { edgeSnapPermissions, edgePointOffsets, pointLats, pointLons } = this.graph;
    let quadrants = 0;
    for (const edgeIndex of this.findEdges(
      position,
      MAX_CONNECTOR_METRES,
      edgeSnapPermissions,
      Permission.walk,
    )) {
      const pointIndex = edgePointOffsets[edgeIndex];
      const isNorth = pointLats[pointIndex] > position.lat * MICRODEGREES_PER_DEGREE;
      const isEast = pointLons[pointIndex] > position.lon * MICRODEGREES_PER_DEGREE;
      quadrants |= 1 << (Number(isNorth) * 2 + Number(isEast));
    }
    return quadrants === ALL_QUADRANTS;
  }

  /** Tells whether water separates `position` from `snap`, or may do so in a graph without any. */
  isCutOff(position: Position, snap: StreetSnap): boolean {
    if (snap.connectorMetres <= MAX_EXACT_CONNECTOR_METRES) return false;
    if (this.hasWater) return this.crossesWater(position, snap);
    return snap.connectorMetres > MAX_UNCHECKED_CONNECTOR_METRES && this.isCovered(position, snap);
  }

  private crossesWater(position: Position, snap: StreetSnap): boolean {
    return this.findEdges(
      position,
      snap.connectorMetres,
      this.graph.edgeFlags,
      EdgeFlag.water,
    ).some((edgeIndex) => crossesPolyline(position, snap, listEdgePoints(this.graph, edgeIndex)));
  }

  private findUnobstructedSnaps(position: Position, mode: StreetMode): StreetSnap[] {
    const { graph } = this;
    let obstructedSnaps: StreetSnap[] = [];
    for (const radiusMetres of SEARCH_RADII_METRES) {
      const outerRadiusMetres = radiusMetres + MAX_ROAD_EXTRA_METRES;
      const snaps = this.listSnaps(position, mode, outerRadiusMetres);
      if (snaps.length === 0 || snaps[0].connectorMetres > radiusMetres) continue;
      const barriers = this.findEdges(
        position,
        outerRadiusMetres,
        graph.edgeFlags,
        EdgeFlag.barrier,
      ).map((edgeIndex) => listEdgePoints(graph, edgeIndex));
      const isClear = (snap: StreetSnap): boolean =>
        !barriers.some((points) => crossesPolyline(position, snap, points));
      const nearest = snaps.find(isClear);
      if (nearest !== undefined) {
        const road =
          snaps.find((snap) => this.isRoadBeside(nearest, snap) && isClear(snap)) ?? nearest;
        return road === nearest ? [nearest] : [nearest, road];
      }
      // Barriers at two radii enclose the position, as tracks do an island platform.
      if (obstructedSnaps.length > 0 && !this.crossesWater(position, snaps[0])) break;
      obstructedSnaps = [snaps[0]];
    }
    return obstructedSnaps;
  }

  private isRoadBeside(nearest: StreetSnap, { edgeIndex, connectorMetres }: StreetSnap): boolean {
    return (
      connectorMetres <= nearest.connectorMetres + MAX_ROAD_EXTRA_METRES &&
      (this.graph.edgeFlags[edgeIndex] & EdgeFlag.road) !== 0
    );
  }

  private findEdges(
    position: Position,
    radiusMetres: number,
    edgeMasks: Uint8Array,
    bit: number,
  ): number[] {
    const [west, south, east, north] = getBoundsAround(position, radiusMetres).map(
      (degrees) => degrees * MICRODEGREES_PER_DEGREE,
    );
    return this.tree.search(
      west,
      south,
      east,
      north,
      (edgeIndex) => (edgeMasks[edgeIndex] & bit) !== 0,
    );
  }
}
