import {
  type SectionInput,
  type StreetGraph,
  type streetNamesSection,
  StreetSnapper,
} from "@thonder/transit";
import Flatbush from "flatbush";

import { accumulateRowLengths } from "../columns/flattenRows";
import { buildStreetNames } from "./buildStreetNames";
import { restrictSnapsToConnectedEdges } from "./restrictSnapsToConnectedEdges";
import { sortEdgesByCell } from "./sortEdgesByCell";
import { type EdgeColumns, splitWaysIntoEdges } from "./splitWaysIntoEdges";
import type { StreetWayTable } from "./StreetWayTable";

export interface Streets {
  graph: StreetGraph;
  snapper: StreetSnapper;
  names: SectionInput<typeof streetNamesSection>;
}

function buildAdjacency({
  nodeCount,
  arcTargetNodeIndexes,
}: EdgeColumns): Pick<StreetGraph, "nodeArcOffsets" | "nodeArcIndexes"> {
  const nodeArcOffsets = new Int32Array(nodeCount + 1);
  for (const nodeIndex of arcTargetNodeIndexes) nodeArcOffsets[nodeIndex + 1]++;
  accumulateRowLengths(nodeArcOffsets);
  const nextOffsets = nodeArcOffsets.slice();
  const nodeArcIndexes = new Int32Array(arcTargetNodeIndexes.length);
  for (let arcIndex = 0; arcIndex < nodeArcIndexes.length; arcIndex++)
    nodeArcIndexes[nextOffsets[arcTargetNodeIndexes[arcIndex ^ 1]]++] = arcIndex;
  return { nodeArcOffsets, nodeArcIndexes };
}

function buildSpatialIndex({ edgePointOffsets, pointLats, pointLons }: EdgeColumns): Uint8Array {
  const tree = new Flatbush(edgePointOffsets.length - 1, undefined, Int32Array);
  for (let edgeIndex = 0; edgeIndex < tree.numItems; edgeIndex++) {
    let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
    for (
      let index = edgePointOffsets[edgeIndex];
      index < edgePointOffsets[edgeIndex + 1];
      index++
    ) {
      west = Math.min(west, pointLons[index]);
      south = Math.min(south, pointLats[index]);
      east = Math.max(east, pointLons[index]);
      north = Math.max(north, pointLats[index]);
    }
    tree.add(west, south, east, north);
  }
  tree.finish();
  return new Uint8Array(tree.data);
}

/** Joins the ways of all sources into one graph. Returns null without any way. */
export function buildStreets(tables: readonly StreetWayTable[]): Streets | null {
  const edges = sortEdgesByCell(splitWaysIntoEdges(tables));
  const { edgeAttributes, nodeCount, ...columns } = edges;
  if (nodeCount === 0) return null;
  const graph: StreetGraph = {
    ...columns,
    ...buildAdjacency(edges),
    arcPermissions: new Uint8Array(edgeAttributes.length * 2).map((_value, arcIndex) => {
      const { forwardPermissions, backwardPermissions } = edgeAttributes[arcIndex >> 1];
      return arcIndex & 1 ? backwardPermissions : forwardPermissions;
    }),
    edgeSpeedsKph: Uint8Array.from(edgeAttributes, ({ speedKph }) => speedKph),
    edgeFlags: Uint8Array.from(edgeAttributes, ({ flags }) => flags),
    edgeSnapPermissions: Uint8Array.from(edgeAttributes, ({ snapPermissions }) => snapPermissions),
    spatialIndex: buildSpatialIndex(edges),
  };
  restrictSnapsToConnectedEdges(graph);
  const snapper = new StreetSnapper(graph);
  return { graph, snapper, names: buildStreetNames(snapper, edgeAttributes) };
}
