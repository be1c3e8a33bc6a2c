import type { OsmBlock, OsmTags } from "../../packages/importer/src/osm/osmElements";
import { getTestPosition } from "../datasets/buildTestNetwork";

/** Parses `key=value key=value`, where `+` in a value stands for a space. */
export function parseOsmTags(text: string): OsmTags {
  return new Map(
    [...text.matchAll(/(\S+)=(\S+)/g)].map(([, key, value]) => [key, value.replaceAll("+", " ")]),
  );
}

/**
 * Parses one element a line: points as `east,north` in metres, then tags. One point is a node and
 * more are a way. Equal points are one node, so ways meet only where both list the point.
 *
 *     0,0 100,0 200,0  highway=residential name=High+Street
 *     100,0            barrier=bollard
 */
export function buildOsmBlock(text: string): OsmBlock {
  const block: OsmBlock = {
    nodeIds: [],
    nodeLats: [],
    nodeLons: [],
    nodeTags: new Map(),
    ways: [],
    relations: [],
  };
  const nodeIdsByPoint = new Map<string, number>();

  function getNodeId(point: string): number {
    if (!nodeIdsByPoint.has(point)) {
      const [eastMetres, northMetres] = point.split(",").map(Number);
      const { lat, lon } = getTestPosition(eastMetres, northMetres);
      nodeIdsByPoint.set(point, block.nodeIds.push(block.nodeIds.length + 1));
      block.nodeLats.push(lat);
      block.nodeLons.push(lon);
    }
    return nodeIdsByPoint.get(point)!;
  }

  for (const line of text.trim().split("\n")) {
    const nodeIds = (line.match(/-?\d+,-?\d+/g) ?? []).map(getNodeId);
    const tags = parseOsmTags(line);
    if (nodeIds.length === 1) block.nodeTags.set(nodeIds[0] - 1, tags);
    else block.ways.push({ id: block.ways.length + 1, tags, nodeIds });
  }
  return block;
}
