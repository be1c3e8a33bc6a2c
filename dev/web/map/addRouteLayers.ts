import type { LineLayerSpecification, StyleSpecification } from "maplibre-gl";

import { LINE_WIDTH, type MapLine } from "@/components/map/mapModel";

function createRouteLayer(isDotted: boolean): LineLayerSpecification {
  return {
    id: isDotted ? "dotted-route" : "solid-route",
    type: "line",
    source: "routes",
    filter: ["==", ["get", "isDotted"], isDotted],
    layout: { "line-cap": "round", "line-join": "round" },
    paint: {
      "line-color": ["get", "colour"],
      "line-width": LINE_WIDTH,
      ...(isDotted && { "line-dasharray": [0, 1.6] }),
    },
  };
}

/** Returns `baseStyle` with `lines` drawn above its roads and below its labels. */
export function addRouteLayers(
  baseStyle: StyleSpecification,
  lines: readonly MapLine[],
): StyleSpecification {
  const features = lines.map(({ geometry, colour, isDotted }): GeoJSON.Feature => ({
    type: "Feature",
    properties: { colour, isDotted },
    geometry: { type: "LineString", coordinates: geometry.map(([lat, lon]) => [lon, lat]) },
  }));
  const layers = [...baseStyle.layers];
  const firstLabelIndex = layers.findIndex((layer) => layer.type === "symbol");
  layers.splice(firstLabelIndex, 0, createRouteLayer(true), createRouteLayer(false));
  return {
    ...baseStyle,
    sources: {
      ...baseStyle.sources,
      routes: { type: "geojson", data: { type: "FeatureCollection", features } },
    },
    layers,
  };
}
