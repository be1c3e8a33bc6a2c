import type { MapStyleElement } from "react-native-maps";

import type { MapPalette } from "@/components/map/mapPalette";

function createColourRule(
  featureType: string,
  elementType: string,
  color: string,
): MapStyleElement {
  return { featureType, elementType, stylers: [{ color }] };
}

function createHiddenRule(featureType: string, elementType: string): MapStyleElement {
  return { featureType, elementType, stylers: [{ visibility: "off" }] };
}

/** Google's own stop and business icons are hidden, since they look like the app's markers. */
export function createGoogleMapStyle(palette: MapPalette): MapStyleElement[] {
  return [
    createColourRule("all", "geometry", palette.urban),
    createColourRule("all", "labels.text.fill", palette.minorLabel),
    createColourRule("all", "labels.text.stroke", palette.urban),
    createColourRule("administrative.locality", "labels.text.fill", palette.label),
    createColourRule("landscape.natural", "geometry", palette.land),
    createColourRule("poi.park", "geometry", palette.park),
    createColourRule("road", "geometry.fill", palette.road),
    createColourRule("road", "geometry.stroke", palette.roadCasing),
    createColourRule("road.highway", "geometry.fill", palette.mainRoad),
    createColourRule("transit.line", "geometry", palette.rail),
    createColourRule("water", "geometry", palette.water),
    createColourRule("water", "labels.text.fill", palette.waterLabel),
    createHiddenRule("poi", "labels.icon"),
    createHiddenRule("poi.business", "labels"),
    createHiddenRule("transit.station", "labels.icon"),
  ];
}
