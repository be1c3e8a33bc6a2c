import {
  getGeometryLengthMetres,
  MICRODEGREES_PER_DEGREE,
  simplifyGeometry,
  toGeometry,
} from "@thonder/transit";

import { GrowableColumn } from "../columns/GrowableColumn";
import type { StreetWayTable, WayAttributes, WayNode } from "./StreetWayTable";

const GEOMETRY_TOLERANCE_METRES = 1;
/** Snapping reads every point of each nearby edge, so a long way is split without a junction. */
const MAX_SEGMENTS_PER_EDGE = 48;

export interface EdgeColumns {
  nodeCount: number;
  edgeAttributes: WayAttributes[];
  arcTargetNodeIndexes: Int32Array;
  edgeLengthsMetres: Float32Array;
  edgePointOffsets: Int32Array;
  pointLats: Int32Array;
  pointLons: Int32Array;
}

/** Returns the node ids that occur more than once, in ascending order. */
function findJunctionIds(tables: readonly StreetWayTable[]): GrowableColumn<Float64Array> {
  const ids = new Float64Array(tables.reduce((total, { nodeIds }) => total + nodeIds.length, 0));
  let offset = 0;
  for (const { nodeIds } of tables) {
    ids.set(nodeIds.toArray(), offset);
    offset += nodeIds.length;
  }
  ids.sort();
  const junctionIds = new GrowableColumn(Float64Array);
  for (let index = 1; index < ids.length; index++)
    if (ids[index] === ids[index - 1] && ids[index] !== ids[index + 1])
      junctionIds.push(ids[index]);
  return junctionIds;
}

/** Splits ways at junctions and at barriers. */
export function splitWaysIntoEdges(tables: readonly StreetWayTable[]): EdgeColumns {
  const junctionIds = findJunctionIds(tables);
  let nodeCount = junctionIds.length;
  const edgeAttributes: WayAttributes[] = [];
  const arcTargets = new GrowableColumn(Int32Array);
  const lengthsMetres = new GrowableColumn(Float32Array);
  const pointOffsets = new GrowableColumn(Int32Array);
  const pointLats = new GrowableColumn(Int32Array);
  const pointLons = new GrowableColumn(Int32Array);
  pointOffsets.push(0);

  function addEdge(
    attributes: WayAttributes,
    fromIndex: number,
    toIndex: number,
    nodes: WayNode[],
  ): void {
    const geometry = simplifyGeometry(toGeometry(nodes), GEOMETRY_TOLERANCE_METRES);
    edgeAttributes.push(attributes);
    arcTargets.push(toIndex);
    arcTargets.push(fromIndex);
    lengthsMetres.push(getGeometryLengthMetres(geometry));
    for (const [lat, lon] of geometry) {
      pointLats.push(Math.round(lat * MICRODEGREES_PER_DEGREE));
      pointLons.push(Math.round(lon * MICRODEGREES_PER_DEGREE));
    }
    pointOffsets.push(pointLats.length);
  }

  /** A barrier becomes an edge of length 0, so that the way stays usable right up to it. */
  function attachEdgeEnd(attributes: WayAttributes, node: WayNode, nodeIndex: number): number {
    const wayPermissions = attributes.forwardPermissions | attributes.backwardPermissions;
    const permissions = wayPermissions & ~node.blockedPermissions;
    if (permissions === wayPermissions) return nodeIndex;
    const barrierAttributes = {
      ...attributes,
      forwardPermissions: permissions,
      backwardPermissions: permissions,
      snapPermissions: 0,
    };
    const approachNodeIndex = nodeCount++;
    addEdge(barrierAttributes, nodeIndex, approachNodeIndex, [node, node]);
    return approachNodeIndex;
  }

  function splitWay(attributes: WayAttributes, nodes: WayNode[]): void {
    let startIndex = 0;
    let startNodeIndex = -1;
    for (const [index, node] of nodes.entries()) {
      const junctionIndex = junctionIds.findSortedIndex(node.id);
      const isInterior =
        index > 0 && index < Math.min(nodes.length - 1, startIndex + MAX_SEGMENTS_PER_EDGE);
      if (isInterior && junctionIndex === -1 && node.blockedPermissions === 0) continue;
      const nodeIndex = junctionIndex === -1 ? nodeCount++ : junctionIndex;
      if (index > 0) {
        const fromIndex = attachEdgeEnd(attributes, nodes[startIndex], startNodeIndex);
        const toIndex = attachEdgeEnd(attributes, node, nodeIndex);
        addEdge(attributes, fromIndex, toIndex, nodes.slice(startIndex, index + 1));
      }
      startIndex = index;
      startNodeIndex = nodeIndex;
    }
  }

  for (const table of tables) table.forEachWay(splitWay);
  return {
    nodeCount,
    edgeAttributes,
    arcTargetNodeIndexes: arcTargets.toArray(),
    edgeLengthsMetres: lengthsMetres.toArray(),
    edgePointOffsets: pointOffsets.toArray(),
    pointLats: pointLats.toArray(),
    pointLons: pointLons.toArray(),
  };
}
