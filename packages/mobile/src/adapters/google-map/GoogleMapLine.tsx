import type { ReactNode } from "react";
import { PixelRatio, Platform } from "react-native";
import { type MapPolylineProps, Polyline } from "react-native-maps";

import { LINE_WIDTH, type MapLine } from "@/components/map/mapModel";

import { toLatLng } from "./latLng";

/**
 * Android measures a dash pattern in device pixels, and draws a round-capped dash as a dot. Google
 * Maps on iOS measures it in metres, which suits only one zoom, so there the line is thin instead.
 */
function getDottedLineProps(): Partial<MapPolylineProps> {
  return Platform.OS === "android"
    ? { lineDashPattern: [1, PixelRatio.getPixelSizeForLayoutSize(3)] }
    : { strokeWidth: LINE_WIDTH / 2 };
}

export function GoogleMapLine({ line }: { line: MapLine }): ReactNode {
  return (
    <Polyline
      coordinates={line.geometry.map(([lat, lon]) => toLatLng({ lat, lon }))}
      strokeColor={line.colour}
      strokeWidth={LINE_WIDTH}
      lineCap="round"
      lineJoin="round"
      {...(line.isDotted && getDottedLineProps())}
    />
  );
}
