import type { Trip } from "@thonder/domain";

import type { MapLine } from "@/components/map/mapModel";
import { getLineColors, useTheme } from "@/theme";

import { buildMarkers, type MapContent, type MapLayers } from "../lib/buildMarkers";
import type { Viewport } from "../lib/clusterItems";
import { listTripPlaces } from "../lib/listTripPlaces";
import type { ItemMarker } from "../lib/mapItem";

export interface MapScene {
  markers: ItemMarker[];
  lines: MapLine[];
}

/** React Compiler memoises the result on the arguments, so a clock tick clusters nothing again. */
export function useMapScene(
  content: Omit<MapContent, "route"> & { trip: Trip | null },
  layers: MapLayers,
  viewport: Viewport,
  freshnessChangeMs: number,
): MapScene {
  const theme = useTheme();
  const { trip } = content;
  const route = trip && {
    stops: listTripPlaces(trip),
    geometry: trip.geometry,
    colour: getLineColors(trip, theme).stroke,
  };
  return {
    markers: buildMarkers({ ...content, route }, layers, viewport, freshnessChangeMs),
    lines: route
      ? [{ id: "route", geometry: route.geometry, colour: route.colour, isDotted: false }]
      : [],
  };
}
