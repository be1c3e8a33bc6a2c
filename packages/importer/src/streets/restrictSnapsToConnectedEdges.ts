import { Permission, STREET_MODES, type StreetGraph } from "@thonder/transit";

/** A component is an island when it is shorter than both of these. */
const MIN_COMPONENT_METRES = 50_000;
const MIN_SHARE_OF_LARGEST_COMPONENT = 0.25;

/** Returns the nodes in the order in which a depth-first search finishes them. */
function listNodesInPostorder(graph: StreetGraph, permission: number): Int32Array {
  const { nodeArcOffsets, nodeArcIndexes, arcTargetNodeIndexes, arcPermissions } = graph;
  const nextArcOffsets = nodeArcOffsets.slice(0, -1);
  const isVisited = new Uint8Array(nextArcOffsets.length);
  const postorder = new Int32Array(nextArcOffsets.length);
  let finishedCount = 0;
  for (let rootIndex = 0; rootIndex < isVisited.length; rootIndex++) {
    const stack = isVisited[rootIndex] === 0 ? [rootIndex] : [];
    while (stack.length > 0) {
      const nodeIndex = stack[stack.length - 1];
      isVisited[nodeIndex] = 1;
      if (nextArcOffsets[nodeIndex] === nodeArcOffsets[nodeIndex + 1]) {
        postorder[finishedCount++] = nodeIndex;
        stack.pop();
        continue;
      }
      const arcIndex = nodeArcIndexes[nextArcOffsets[nodeIndex]++];
      const targetIndex = arcTargetNodeIndexes[arcIndex];
      if (arcPermissions[arcIndex] & permission && isVisited[targetIndex] === 0)
        stack.push(targetIndex);
    }
  }
  return postorder;
}

/** Kosaraju's algorithm: labels each node with the root of its strongly connected component. */
function findComponents(graph: StreetGraph, permission: number): Int32Array {
  const { nodeArcOffsets, nodeArcIndexes, arcTargetNodeIndexes, arcPermissions } = graph;
  const rootIndexes = new Int32Array(nodeArcOffsets.length - 1).fill(-1);
  for (const rootIndex of listNodesInPostorder(graph, permission).reverse()) {
    const stack = [rootIndex];
    for (let nodeIndex = stack.pop(); nodeIndex !== undefined; nodeIndex = stack.pop()) {
      if (rootIndexes[nodeIndex] !== -1) continue;
      rootIndexes[nodeIndex] = rootIndex;
      for (let index = nodeArcOffsets[nodeIndex]; index < nodeArcOffsets[nodeIndex + 1]; index++) {
        const arcIndex = nodeArcIndexes[index];
        if (arcPermissions[arcIndex ^ 1] & permission) stack.push(arcTargetNodeIndexes[arcIndex]);
      }
    }
  }
  return rootIndexes;
}

/** Clears each road mode's snap permission on islands and on one-way dead ends. */
export function restrictSnapsToConnectedEdges(graph: StreetGraph): void {
  const { arcTargetNodeIndexes, edgeLengthsMetres, edgeSnapPermissions } = graph;
  for (const mode of [...STREET_MODES, "bus"] as const) {
    const permission = Permission[mode];
    const rootIndexes = findComponents(graph, permission);
    const componentMetres = new Float64Array(rootIndexes.length);
    edgeLengthsMetres.forEach((lengthMetres, edgeIndex) => {
      const rootIndex = rootIndexes[arcTargetNodeIndexes[edgeIndex * 2]];
      if (rootIndex !== rootIndexes[arcTargetNodeIndexes[edgeIndex * 2 + 1]])
        edgeSnapPermissions[edgeIndex] &= ~permission;
      if (edgeSnapPermissions[edgeIndex] & permission) componentMetres[rootIndex] += lengthMetres;
    });

    const largestMetres = componentMetres.reduce((first, second) => Math.max(first, second));
    const minMetres = Math.min(
      MIN_COMPONENT_METRES,
      largestMetres * MIN_SHARE_OF_LARGEST_COMPONENT,
    );
    for (let edgeIndex = 0; edgeIndex < edgeSnapPermissions.length; edgeIndex++) {
      if (componentMetres[rootIndexes[arcTargetNodeIndexes[edgeIndex * 2]]] < minMetres)
        edgeSnapPermissions[edgeIndex] &= ~permission;
    }
  }
}
