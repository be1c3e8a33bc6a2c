import { type BoundingBox, containsPosition, type Position } from "@thonder/domain";
import Supercluster from "supercluster";

export interface Viewport {
  bounds: BoundingBox;
  zoom: number;
}

export interface ItemCluster<Item> {
  position: Position;
  /** Never empty. */
  items: Item[];
}

interface ClusterOptions {
  /** Items closer than this many points merge. */
  radius: number;
  /** At least 1. The radius doubles until no more than this many clusters remain. */
  maxCount: number;
}

const WORLD_BOUNDS: BoundingBox = [-180, -90, 180, 90];
/** With Google Maps' tile size as the extent, Supercluster's zoom is the camera's. */
const TILE_SIZE = 256;

/** Partitions the `items` inside `viewport` into at most `maxCount` clusters. */
export function clusterItems<Item extends Position>(
  items: readonly Item[],
  viewport: Viewport,
  { radius, maxCount }: ClusterOptions,
): ItemCluster<Item>[] {
  let zoom = Math.floor(viewport.zoom);
  const index = new Supercluster<{ item: Item }, object>({
    // Supercluster has only whole zoom levels.
    radius: radius / 2 ** (viewport.zoom - zoom),
    extent: TILE_SIZE,
    maxZoom: zoom,
  });
  index.load(
    items
      .filter((item) => containsPosition(viewport.bounds, item))
      .map((item) => ({
        type: "Feature",
        properties: { item },
        geometry: { type: "Point", coordinates: [item.lon, item.lat] },
      })),
  );

  let features = index.getClusters(WORLD_BOUNDS, zoom);
  while (features.length > maxCount && zoom > 0) {
    zoom -= 1;
    features = index.getClusters(WORLD_BOUNDS, zoom);
  }

  return features.map(
    ({
      geometry: {
        coordinates: [lon, lat],
      },
      properties,
    }) => ({
      position: { lat, lon },
      items:
        "cluster" in properties
          ? index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.item)
          : [properties.item],
    }),
  );
}
