import type { SymbolLayerSpecification } from "maplibre-gl";

import type { MapPalette } from "@/components/map/mapPalette";

interface LabelClass {
  kind: string;
  zoomRange: [min: number, max: number];
  colour: keyof MapPalette;
  layout: SymbolLayerSpecification["layout"];
}

/**
 * In a style without `glyphs`, MapLibre draws text with the browser's fonts, and reads the weight
 * and slant from the first font name.
 */
function getFontStack(variant: "Regular" | "SemiBold" | "Italic"): string[] {
  return [`System ${variant}`, "system-ui", "sans-serif"];
}

const ROAD_LAYOUT: LabelClass["layout"] = {
  "symbol-placement": "line",
  "symbol-spacing": 320,
  "text-size": 10,
};

/** Below the position, which a station or the end of a route often covers. */
const SETTLEMENT_LAYOUT: LabelClass["layout"] = { "text-anchor": "top", "text-offset": [0, 0.9] };

/** In ascending priority: where labels collide, the later class is drawn. */
const LABEL_CLASSES: LabelClass[] = [
  { kind: "road", zoomRange: [12, 24], colour: "minorLabel", layout: ROAD_LAYOUT },
  {
    kind: "park",
    zoomRange: [12.5, 24],
    colour: "minorLabel",
    layout: { "text-font": getFontStack("Italic") },
  },
  {
    kind: "upland",
    zoomRange: [7.5, 12],
    colour: "minorLabel",
    layout: { "text-font": getFontStack("Italic") },
  },
  {
    kind: "water",
    zoomRange: [6.5, 13],
    colour: "waterLabel",
    layout: { "text-font": getFontStack("Italic") },
  },
  {
    kind: "district",
    zoomRange: [11, 16],
    colour: "minorLabel",
    layout: {
      "text-font": getFontStack("SemiBold"),
      "text-size": 10,
      "text-transform": "uppercase",
      "text-letter-spacing": 0.1,
    },
  },
  { kind: "village", zoomRange: [8, 15], colour: "minorLabel", layout: SETTLEMENT_LAYOUT },
  {
    kind: "town",
    zoomRange: [5.5, 15],
    colour: "label",
    layout: { ...SETTLEMENT_LAYOUT, "text-size": 12 },
  },
  {
    kind: "city",
    zoomRange: [0, 12],
    colour: "label",
    layout: { ...SETTLEMENT_LAYOUT, "text-font": getFontStack("SemiBold"), "text-size": 14 },
  },
];

function createLabelLayer(
  { kind, zoomRange, colour, layout }: LabelClass,
  palette: MapPalette,
): SymbolLayerSpecification {
  return {
    id: `${kind}-label`,
    type: "symbol",
    source: "labels",
    filter: ["==", ["get", "kind"], kind],
    minzoom: zoomRange[0],
    maxzoom: zoomRange[1],
    layout: {
      "text-field": ["get", "name"],
      "text-font": getFontStack("Regular"),
      "text-size": 11,
      "text-max-width": 7,
      ...layout,
    },
    paint: {
      "text-color": palette[colour],
      "text-halo-color": kind === "water" ? palette.water : palette.urban,
      "text-halo-width": 1.2,
    },
  };
}

export function createLabelLayers(palette: MapPalette): SymbolLayerSpecification[] {
  const streetLayer = createLabelLayer(
    { kind: "street", zoomRange: [13.5, 24], colour: "minorLabel", layout: ROAD_LAYOUT },
    palette,
  );
  return [
    { ...streetLayer, source: "lines", filter: ["has", "name"] },
    ...LABEL_CLASSES.map((labelClass) => createLabelLayer(labelClass, palette)),
  ];
}
