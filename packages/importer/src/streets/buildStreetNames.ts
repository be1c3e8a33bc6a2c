import { interpolatePosition } from "@thonder/domain";
import {
  listEdgePoints,
  type SectionInput,
  type streetNamesSection,
  type StreetSnapper,
} from "@thonder/transit";

import { internString } from "../columns/internString";
import type { WayAttributes } from "./StreetWayTable";

const MAX_SIDEWALK_OFFSET_METRES = 25;

export function buildStreetNames(
  snapper: StreetSnapper,
  edgeAttributes: readonly WayAttributes[],
): SectionInput<typeof streetNamesSection> {
  function findAdjacentRoadName(sidewalkEdgeIndex: number): string | null {
    const points = listEdgePoints(snapper.graph, sidewalkEdgeIndex);
    const middleIndex = points.length >> 1;
    const midpoint = interpolatePosition(points[middleIndex - 1], points[middleIndex], 0.5);
    const names = snapper
      .listSnaps(midpoint, "car", MAX_SIDEWALK_OFFSET_METRES)
      .map(({ edgeIndex }) => edgeAttributes[edgeIndex].name);
    return names.find((name) => name !== null) ?? null;
  }

  const nameIndexes = new Map<string, number>();
  const edgeNameIndexes = Int32Array.from(edgeAttributes, (attributes, edgeIndex) => {
    const name =
      attributes.name ?? (attributes.isSidewalk ? findAdjacentRoadName(edgeIndex) : null);
    return name === null ? -1 : internString(nameIndexes, name);
  });
  return { edgeNameIndexes, names: [...nameIndexes.keys()] };
}
