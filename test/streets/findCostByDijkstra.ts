import { Permission, type StreetGraph, type StreetMode, type StreetSnap } from "@thonder/transit";

import { getCostPerMetre } from "../../packages/transit/src/streets/streetCosts";

const FROM_NODE = -1;
const TO_NODE = -2;

/** Returns the graph as adjacency lists, with both snaps inserted into their edges as nodes. */
function listLinks(graph: StreetGraph, mode: StreetMode, from: StreetSnap, to: StreetSnap) {
  const links = new Map<number, [node: number, cost: number][]>();

  function addLink(start: number, end: number, arcIndex: number, metres: number): void {
    const isSnapAtNode = metres === 0 && Math.min(start, end) < 0;
    if (!isSnapAtNode && !(graph.arcPermissions[arcIndex] & Permission[mode])) return;
    links.set(start, [
      ...(links.get(start) ?? []),
      [end, metres * getCostPerMetre(graph, mode, arcIndex)],
    ]);
  }

  graph.edgeLengthsMetres.forEach((lengthMetres, edgeIndex) => {
    const chain = [
      { node: graph.arcTargetNodeIndexes[edgeIndex * 2 + 1], offset: 0 },
      ...(from.edgeIndex === edgeIndex ? [{ node: FROM_NODE, offset: from.offsetMetres }] : []),
      ...(to.edgeIndex === edgeIndex ? [{ node: TO_NODE, offset: to.offsetMetres }] : []),
      { node: graph.arcTargetNodeIndexes[edgeIndex * 2], offset: lengthMetres },
    ].sort((first, second) => first.offset - second.offset);
    for (let index = 1; index < chain.length; index++) {
      const metres = chain[index].offset - chain[index - 1].offset;
      addLink(chain[index - 1].node, chain[index].node, edgeIndex * 2, metres);
      addLink(chain[index].node, chain[index - 1].node, edgeIndex * 2 + 1, metres);
    }
  });
  return links;
}

/** The reference for `StreetSearch`: Dijkstra's algorithm with no heap, heuristic or reuse. */
export function findCostByDijkstra(
  graph: StreetGraph,
  mode: StreetMode,
  from: StreetSnap,
  to: StreetSnap,
): number {
  const links = listLinks(graph, mode, from, to);
  const frontier = new Map([[FROM_NODE, from.connectorMetres]]);
  const settled = new Set<number>();
  while (frontier.size > 0) {
    const [node, cost] = [...frontier].reduce((best, entry) => (entry[1] < best[1] ? entry : best));
    if (node === TO_NODE) return cost + to.connectorMetres;
    frontier.delete(node);
    settled.add(node);
    for (const [next, linkCost] of links.get(node) ?? [])
      if (!settled.has(next))
        frontier.set(next, Math.min(frontier.get(next) ?? Infinity, cost + linkCost));
  }
  return Infinity;
}
