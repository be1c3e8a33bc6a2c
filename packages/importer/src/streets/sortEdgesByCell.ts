import type { EdgeColumns } from "./splitWaysIntoEdges";

/** A cell spans 4,096 microdegrees each way, about 450 m from south to north. */
const CELL_SIZE_LOG2 = 12;

/** Numbers the nodes in order of their first arc. */
function renumberNodes(arcTargetNodeIndexes: Int32Array, nodeCount: number): Int32Array {
  const newIndexes = new Int32Array(nodeCount).fill(-1);
  let nextIndex = 0;
  return arcTargetNodeIndexes.map((nodeIndex) => {
    if (newIndexes[nodeIndex] === -1) newIndexes[nodeIndex] = nextIndex++;
    return newIndexes[nodeIndex];
  });
}

/** Puts neighbouring edges and nodes close together in memory, for fewer cache misses in a search. */
export function sortEdgesByCell(edges: EdgeColumns): EdgeColumns {
  const { nodeCount, edgeAttributes, edgePointOffsets: offsets } = edges;
  const compareCells = (coordinates: Int32Array, first: number, second: number): number =>
    (coordinates[offsets[first]] >> CELL_SIZE_LOG2) -
    (coordinates[offsets[second]] >> CELL_SIZE_LOG2);
  const edgeIndexes = [...edgeAttributes.keys()].sort(
    (first, second) =>
      compareCells(edges.pointLats, first, second) || compareCells(edges.pointLons, first, second),
  );

  const edgePointOffsets = new Int32Array(offsets.length);
  const pointLats = new Int32Array(edges.pointLats.length);
  const pointLons = new Int32Array(edges.pointLons.length);
  for (const [newIndex, edgeIndex] of edgeIndexes.entries()) {
    const [start, end] = [offsets[edgeIndex], offsets[edgeIndex + 1]];
    pointLats.set(edges.pointLats.subarray(start, end), edgePointOffsets[newIndex]);
    pointLons.set(edges.pointLons.subarray(start, end), edgePointOffsets[newIndex]);
    edgePointOffsets[newIndex + 1] = edgePointOffsets[newIndex] + end - start;
  }
  const arcTargetNodeIndexes = edges.arcTargetNodeIndexes.map(
    (_nodeIndex, arcIndex, nodeIndexes) =>
      nodeIndexes[edgeIndexes[arcIndex >> 1] * 2 + (arcIndex & 1)],
  );
  return {
    nodeCount,
    edgeAttributes: edgeIndexes.map((edgeIndex) => edgeAttributes[edgeIndex]),
    arcTargetNodeIndexes: renumberNodes(arcTargetNodeIndexes, nodeCount),
    edgeLengthsMetres: Float32Array.from(
      edgeIndexes,
      (edgeIndex) => edges.edgeLengthsMetres[edgeIndex],
    ),
    edgePointOffsets,
    pointLats,
    pointLons,
  };
}
