import { getDistanceMetres, type Position } from "@thonder/domain";

import type { ItemMarker, MapItem } from "./mapItem";

const MAX_ITEM_COUNT = 30;

/** Returns the items behind `markers` that are nearest to `centre`, nearest first. */
export function listNearestItems(markers: readonly ItemMarker[], centre: Position): MapItem[] {
  return markers
    .flatMap(({ items }) => items)
    .sort((a, b) => getDistanceMetres(centre, a) - getDistanceMetres(centre, b))
    .slice(0, MAX_ITEM_COUNT);
}
