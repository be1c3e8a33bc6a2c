import { getDistanceMetres, METRES_PER_LATITUDE_DEGREE, type Position } from "@thonder/domain";
import { groupBy } from "@thonder/transit";

function clusterByDistance<Item extends Position>(items: Item[], radiusMetres: number): Item[][] {
  // Clusters are filed by latitude band, so that a common name costs less than all pairs.
  const clustersByBand = new Map<number, Item[][]>();
  const clusters: Item[][] = [];
  for (const item of items) {
    const band = Math.floor((item.lat * METRES_PER_LATITUDE_DEGREE) / radiusMetres);
    const isNear = ([firstItem]: Item[]): boolean =>
      getDistanceMetres(firstItem, item) <= radiusMetres;
    const bandClusters = clustersByBand.get(band) ?? [];
    let cluster =
      bandClusters.find(isNear) ??
      clustersByBand.get(band - 1)?.find(isNear) ??
      clustersByBand.get(band + 1)?.find(isNear);
    if (cluster === undefined) {
      cluster = [];
      clusters.push(cluster);
      bandClusters.push(cluster);
      clustersByBand.set(band, bandClusters);
    }
    cluster.push(item);
  }
  return clusters;
}

/** Groups the items that share a key and lie within `radiusMetres` of their group's first item. */
export function clusterByKey<Item extends Position>(
  items: Iterable<Item>,
  getKey: (item: Item) => string,
  radiusMetres: number,
): Item[][] {
  const clusters: Item[][] = [];
  for (const group of groupBy(items, getKey).values()) {
    if (group.length === 1) clusters.push(group);
    else for (const cluster of clusterByDistance(group, radiusMetres)) clusters.push(cluster);
  }
  return clusters;
}
