import {
  getMetresPerLongitudeDegree,
  METRES_PER_LATITUDE_DEGREE,
  type Position,
} from "@thonder/domain";
import FlatQueue from "flatqueue";

import { MICRODEGREES_PER_DEGREE } from "../timetable";
import { type EdgeTraversal, getTraversalMetres, type StreetSnap } from "./edgeGeometry";
import { getCostPerMetre } from "./streetCosts";
import { type GraphMode, isWalkMode, type StreetDirection } from "./streetMode";
import { Permission, type StreetGraph } from "./streetSections";

/** Keeps the heuristic a lower bound although it uses one longitude scale for all latitudes. */
const HEURISTIC_WEIGHT = 0.97;

export interface SearchOptions {
  mode: GraphMode;
  direction: StreetDirection;
  /** Steers the search towards a position. Results stay exact for every target. */
  goal?: Position;
}

/** A least-cost route. In an `egress` search, travel runs from the target to `origin`. */
export interface SearchRoute<Origin extends StreetSnap = StreetSnap> {
  origin: Origin;
  /** In the order of travel. */
  traversals: EdgeTraversal[];
}

/**
 * A resumable A* search: `start` sets the origins, and each `findCost` expands only as far as its
 * target needs. Buffers are reused, so a search costs nothing for the nodes that it does not reach.
 */
export class StreetSearch<Origin extends StreetSnap = StreetSnap> {
  private readonly graph: StreetGraph;
  private readonly costs: Float64Array;
  /** Per node: the arc that reached it, or the `originLink` that did. */
  private readonly parentLinks: Int32Array;
  private readonly isSettled: Uint8Array;
  private readonly reachedNodeIndexes: Int32Array;
  private reachedNodeCount = 0;
  private readonly queue = new FlatQueue();
  private origins: readonly Origin[] = [];
  private mode: GraphMode = "walk";
  /** 1 when travel runs against the arcs that the search follows. */
  private reverseBit = 0;
  private goalLat = 0;
  private goalLon = 0;
  private latScale = 0;
  private lonScale = 0;
  /** The final arc, or the `originLink`, of the route that `getTargetCost` last priced. */
  private targetLink = 0;

  constructor(graph: StreetGraph) {
    const nodeCount = graph.nodeArcOffsets.length - 1;
    this.graph = graph;
    this.costs = new Float64Array(nodeCount).fill(Infinity);
    this.parentLinks = new Int32Array(nodeCount);
    this.isSettled = new Uint8Array(nodeCount);
    this.reachedNodeIndexes = new Int32Array(nodeCount);
  }

  start(origins: readonly Origin[], { mode, direction, goal }: SearchOptions): void {
    this.clearLabels();
    this.origins = origins;
    this.mode = mode;
    this.reverseBit = Number(direction === "egress");
    this.latScale = this.lonScale = 0;
    if (goal !== undefined) this.setGoal(goal);

    for (const [originIndex, { edgeIndex, offsetMetres, connectorMetres }] of origins.entries()) {
      for (let arcIndex = edgeIndex * 2; arcIndex < edgeIndex * 2 + 2; arcIndex++) {
        const cost =
          connectorMetres +
          this.getPartialCost(arcIndex, offsetMetres, this.getEndOffset(arcIndex));
        this.relaxArc(arcIndex, cost, encodeOriginLink(originIndex, arcIndex));
      }
    }
  }

  /** Steers the rest of the search towards a position, and keeps the labels found so far. */
  setGoal({ lat, lon }: Position): void {
    const scale = HEURISTIC_WEIGHT / MICRODEGREES_PER_DEGREE;
    this.goalLat = lat * MICRODEGREES_PER_DEGREE;
    this.goalLon = lon * MICRODEGREES_PER_DEGREE;
    this.latScale = METRES_PER_LATITUDE_DEGREE * scale;
    this.lonScale = getMetresPerLongitudeDegree(lat) * scale;

    const { graph, queue } = this;
    const nodeIndexes = queue.ids.slice(0, queue.length);
    queue.clear();
    for (const nodeIndex of nodeIndexes) {
      if (this.isSettled[nodeIndex] === 1) continue;
      const incomingArcIndex = graph.nodeArcIndexes[graph.nodeArcOffsets[nodeIndex]] ^ 1;
      queue.push(nodeIndex, this.costs[nodeIndex] + this.getArcHeuristic(incomingArcIndex));
    }
  }

  /** Returns the least cost to `target` with both connectors, or Infinity above `maxCost`. */
  findCost(target: StreetSnap, maxCost: number): number {
    const { arcTargetNodeIndexes } = this.graph;
    const firstNodeIndex = arcTargetNodeIndexes[target.edgeIndex * 2];
    const secondNodeIndex = arcTargetNodeIndexes[target.edgeIndex * 2 + 1];
    const priorityOffset =
      this.getHeuristic(
        target.lat * MICRODEGREES_PER_DEGREE,
        target.lon * MICRODEGREES_PER_DEGREE,
      ) - target.connectorMetres;
    let cost = this.getTargetCost(target);
    while ((this.queue.peekValue() ?? Infinity) < Math.min(cost, maxCost) + priorityOffset) {
      const nodeIndex = this.queue.pop() as number;
      if (this.isSettled[nodeIndex] === 1) continue;
      this.settleNode(nodeIndex);
      if (nodeIndex === firstNodeIndex || nodeIndex === secondNodeIndex)
        cost = this.getTargetCost(target);
    }
    return cost <= maxCost ? cost : Infinity;
  }

  /** Returns the route to a target for which `findCost` has returned a finite cost. */
  traceRoute(target: StreetSnap): SearchRoute<Origin> {
    this.getTargetCost(target);
    const traversals: EdgeTraversal[] = [];
    let link = this.targetLink;
    let endOffset: number | undefined = target.offsetMetres;
    for (; link >= 0; endOffset = undefined) {
      traversals.push(this.createTraversal(link, this.getEndOffset(link ^ 1), endOffset));
      link = this.parentLinks[this.graph.arcTargetNodeIndexes[link ^ 1]];
    }
    const origin = this.origins[~link >> 1];
    traversals.push(
      this.createTraversal(origin.edgeIndex * 2 + (~link & 1), origin.offsetMetres, endOffset),
    );
    if (this.reverseBit === 0) traversals.reverse();
    return {
      origin,
      traversals: traversals.filter((traversal) => getTraversalMetres(traversal) > 0),
    };
  }

  private clearLabels(): void {
    const { costs, isSettled, reachedNodeIndexes, reachedNodeCount } = this;
    this.reachedNodeCount = 0;
    this.queue.clear();
    for (let index = 0; index < reachedNodeCount; index++) {
      costs[reachedNodeIndexes[index]] = Infinity;
      isSettled[reachedNodeIndexes[index]] = 0;
    }
  }

  private settleNode(nodeIndex: number): void {
    const { graph, mode, reverseBit } = this;
    const { nodeArcOffsets, nodeArcIndexes, arcPermissions, edgeLengthsMetres } = graph;
    const permission = Permission[mode];
    const isWalk = isWalkMode(mode);
    const nodeCost = this.costs[nodeIndex];
    this.isSettled[nodeIndex] = 1;
    for (let index = nodeArcOffsets[nodeIndex]; index < nodeArcOffsets[nodeIndex + 1]; index++) {
      const arcIndex = nodeArcIndexes[index];
      if ((arcPermissions[arcIndex ^ reverseBit] & permission) === 0) continue;
      const costPerMetre = isWalk ? 1 : getCostPerMetre(graph, mode, arcIndex ^ reverseBit);
      this.relaxArc(arcIndex, nodeCost + edgeLengthsMetres[arcIndex >> 1] * costPerMetre, arcIndex);
    }
  }

  private relaxArc(arcIndex: number, cost: number, parentLink: number): void {
    const { nodeArcOffsets, arcTargetNodeIndexes } = this.graph;
    const nodeIndex = arcTargetNodeIndexes[arcIndex];
    if (cost >= this.costs[nodeIndex]) return;
    if (this.costs[nodeIndex] === Infinity)
      this.reachedNodeIndexes[this.reachedNodeCount++] = nodeIndex;
    this.costs[nodeIndex] = cost;
    this.parentLinks[nodeIndex] = parentLink;
    // A dead end leads nowhere, and a target on its edge is priced from the other end.
    if (nodeArcOffsets[nodeIndex + 1] - nodeArcOffsets[nodeIndex] === 1) return;
    this.queue.push(nodeIndex, this.latScale > 0 ? cost + this.getArcHeuristic(arcIndex) : cost);
  }

  /** Returns the least cost found so far, and sets `targetLink`. */
  private getTargetCost({ edgeIndex, offsetMetres, connectorMetres }: StreetSnap): number {
    let bestCost = Infinity;
    for (let arcIndex = edgeIndex * 2; arcIndex < edgeIndex * 2 + 2; arcIndex++) {
      const cost =
        this.costs[this.graph.arcTargetNodeIndexes[arcIndex ^ 1]] +
        this.getPartialCost(arcIndex, this.getEndOffset(arcIndex ^ 1), offsetMetres);
      if (cost < bestCost) {
        bestCost = cost;
        this.targetLink = arcIndex;
      }
      for (let originIndex = 0; originIndex < this.origins.length; originIndex++) {
        const origin = this.origins[originIndex];
        if (origin.edgeIndex !== edgeIndex) continue;
        const directCost =
          origin.connectorMetres + this.getPartialCost(arcIndex, origin.offsetMetres, offsetMetres);
        if (directCost < bestCost) {
          bestCost = directCost;
          this.targetLink = encodeOriginLink(originIndex, arcIndex);
        }
      }
    }
    return bestCost + connectorMetres;
  }

  /** Returns Infinity when the offsets run against the arc, or the mode may not use it. */
  private getPartialCost(arcIndex: number, startOffset: number, endOffset: number): number {
    const lengthMetres = arcIndex & 1 ? startOffset - endOffset : endOffset - startOffset;
    if (lengthMetres === 0) return 0;
    const travelArcIndex = arcIndex ^ this.reverseBit;
    if (
      lengthMetres < 0 ||
      (this.graph.arcPermissions[travelArcIndex] & Permission[this.mode]) === 0
    )
      return Infinity;
    return lengthMetres * getCostPerMetre(this.graph, this.mode, travelArcIndex);
  }

  private getEndOffset(arcIndex: number): number {
    return arcIndex & 1 ? 0 : this.graph.edgeLengthsMetres[arcIndex >> 1];
  }

  /** Returns the heuristic of the node at the end of the arc. */
  private getArcHeuristic(arcIndex: number): number {
    const { edgePointOffsets, pointLats, pointLons } = this.graph;
    const edgeIndex = arcIndex >> 1;
    const pointIndex =
      arcIndex & 1 ? edgePointOffsets[edgeIndex] : edgePointOffsets[edgeIndex + 1] - 1;
    return this.getHeuristic(pointLats[pointIndex], pointLons[pointIndex]);
  }

  private getHeuristic(latMicrodegrees: number, lonMicrodegrees: number): number {
    const north = (latMicrodegrees - this.goalLat) * this.latScale;
    const east = (lonMicrodegrees - this.goalLon) * this.lonScale;
    return Math.sqrt(north * north + east * east);
  }

  private createTraversal(
    arcIndex: number,
    startOffset: number,
    endOffset = this.getEndOffset(arcIndex),
  ): EdgeTraversal {
    return this.reverseBit === 0
      ? { arcIndex, fromOffsetMetres: startOffset, toOffsetMetres: endOffset }
      : { arcIndex: arcIndex ^ 1, fromOffsetMetres: endOffset, toOffsetMetres: startOffset };
  }
}

/** An `originLink` is negative, and holds an origin and the arc of its edge that leaves it. */
function encodeOriginLink(originIndex: number, arcIndex: number): number {
  return ~(originIndex * 2 + (arcIndex & 1));
}
