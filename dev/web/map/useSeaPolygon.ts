import { type BoundingBox, containsPosition } from "@thonder/domain";
import { useEffect, useState } from "react";
import { feature } from "topojson-client";

type Topology = Parameters<typeof feature>[0];

const IRELAND_AND_BRITAIN: BoundingBox = [-11, 49.8, 2, 59.5];
const WORLD_RING = [
  [-180, -85],
  [180, -85],
  [180, 85],
  [-180, 85],
  [-180, -85],
];
const EMPTY_POLYGON: GeoJSON.Polygon = { type: "Polygon", coordinates: [] };

let cachedSea: GeoJSON.Polygon | undefined;

async function loadSeaPolygon(): Promise<GeoJSON.Polygon> {
  // 3 MB, so it is a separate chunk that only a map loads.
  const topology = (await import("world-atlas/land-10m.json")).default as unknown as Topology;
  const land = feature(
    topology,
    topology.objects.land,
  ) as GeoJSON.FeatureCollection<GeoJSON.MultiPolygon>;
  const coastlines = land.features
    .flatMap(({ geometry }) => geometry.coordinates.flat())
    .filter((ring) =>
      ring.every(([lon, lat]) => containsPosition(IRELAND_AND_BRITAIN, { lat, lon })),
    );
  cachedSea = { type: "Polygon", coordinates: [WORLD_RING, ...coastlines] };
  return cachedSea;
}

/** Returns the sea as a polygon with a hole for each island. It is empty until it has loaded. */
export function useSeaPolygon(): GeoJSON.Polygon {
  const [sea, setSea] = useState(cachedSea);
  useEffect(() => {
    if (sea) return;
    loadSeaPolygon().then(setSea, (error: unknown) =>
      console.warn("The coastline chunk failed to load", error),
    );
  }, [sea]);
  return sea ?? EMPTY_POLYGON;
}
