import type {
  ExpressionSpecification,
  LayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
} from "maplibre-gl";

import type { MapPalette } from "@/components/map/mapPalette";

import { createLabelLayers } from "./createLabelLayers";

/** `zoomStops` alternates a zoom and the width in pixels at that zoom. */
function interpolateWidth(...zoomStops: number[]): ExpressionSpecification {
  return ["interpolate", ["exponential", 1.5], ["zoom"], ...zoomStops];
}

function createAreaLayer(kind: string, colour: string): LayerSpecification {
  return {
    id: `${kind}-area`,
    type: "fill",
    source: "areas",
    filter: ["==", ["get", "kind"], kind],
    paint: { "fill-color": colour },
  };
}

function createLineLayer(
  kind: string,
  colour: string,
  paint: LineLayerSpecification["paint"],
): LineLayerSpecification {
  return {
    id: `${kind}-line`,
    type: "line",
    source: "lines",
    filter: ["==", ["get", "kind"], kind],
    layout: { "line-cap": "round", "line-join": "round" },
    paint: { "line-color": colour, ...paint },
  };
}

const WATERWAYS = [
  { kind: "stream", width: interpolateWidth(6, 0.6, 12, 3, 17, 30) },
  { kind: "river", width: interpolateWidth(6, 0.6, 11, 3, 13, 13, 15, 44, 17, 150) },
  { kind: "estuary", width: interpolateWidth(6, 1, 11, 10, 13, 32, 15, 110, 17, 380) },
];

const ROADS = [
  { kind: "street", minzoom: 11, width: interpolateWidth(11, 0.6, 13, 2.5, 17, 16) },
  { kind: "secondary", minzoom: 7, width: interpolateWidth(7, 0.6, 10, 1.6, 13, 5, 17, 26) },
  { kind: "primary", minzoom: 5, width: interpolateWidth(5, 1.2, 10, 3.5, 13, 7, 17, 32) },
];

function createRoadLayers(palette: MapPalette): LayerSpecification[] {
  const casings = ROADS.map(({ kind, minzoom, width }) => ({
    ...createLineLayer(kind, palette.roadCasing, { "line-gap-width": width, "line-width": 0.8 }),
    id: `${kind}-casing`,
    minzoom,
  }));
  const surfaces = ROADS.map(({ kind, minzoom, width }) => ({
    ...createLineLayer(kind, kind === "primary" ? palette.mainRoad : palette.road, {
      "line-width": width,
    }),
    minzoom,
  }));
  return [...casings, ...surfaces];
}

/** Builds the base map from `sea` and the GeoJSON in `public/basemap`. It uses no other host. */
export function createBaseStyle(palette: MapPalette, sea: GeoJSON.Polygon): StyleSpecification {
  return {
    version: 8,
    sources: {
      sea: { type: "geojson", data: sea },
      areas: { type: "geojson", data: "/basemap/areas.geojson" },
      lines: { type: "geojson", data: "/basemap/lines.geojson" },
      labels: { type: "geojson", data: "/basemap/labels.geojson" },
    },
    layers: [
      { id: "land", type: "background", paint: { "background-color": palette.land } },
      { id: "sea", type: "fill", source: "sea", paint: { "fill-color": palette.water } },
      // Covers the coarse coastline at Belfast, where the harbour is drawn as a water area.
      createAreaLayer("land", palette.land),
      createAreaLayer("urban", palette.urban),
      createAreaLayer("park", palette.park),
      createAreaLayer("water", palette.water),
      ...WATERWAYS.map(({ kind, width }) =>
        createLineLayer(kind, palette.water, { "line-width": width }),
      ),
      ...createRoadLayers(palette),
      createLineLayer("rail", palette.rail, {
        "line-width": interpolateWidth(6, 0.8, 13, 1.6, 17, 3),
        "line-dasharray": [3, 2],
      }),
      ...createLabelLayers(palette),
    ],
  };
}
