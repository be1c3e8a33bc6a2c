import { type ComponentRef, type ReactNode, useEffect, useRef, useState } from "react";
import { Marker } from "react-native-maps";

import type { MapMarker } from "@/components/map/mapModel";
import { MarkerGlyphView } from "@/components/map/MarkerGlyphView";
import { useMarkerMotion } from "@/components/map/useMarkerMotion";

import { toLatLng } from "./latLng";

interface GoogleMapMarkerProps {
  marker: MapMarker;
  colourScheme: "light" | "dark";
  onPress?: (markerId: string) => void;
}

const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };
/** Android keeps the bitmap of the last tracked frame, so text and icons need time to draw. */
const REDRAW_WINDOW_MS = 500;

/** Returns true for `REDRAW_WINDOW_MS` after mount and after each change of `appearanceKey`. */
function useIsRedrawing(appearanceKey: string): boolean {
  const [state, setState] = useState({ appearanceKey, isRedrawing: true });
  if (state.appearanceKey !== appearanceKey) setState({ appearanceKey, isRedrawing: true });
  useEffect(() => {
    const timer = setTimeout(
      () => setState({ appearanceKey, isRedrawing: false }),
      REDRAW_WINDOW_MS,
    );
    return () => clearTimeout(timer);
  }, [appearanceKey]);
  return state.isRedrawing;
}

/**
 * Google Maps rasterises a marker's view on every frame while `tracksViewChanges` is true, so it
 * is true only after the appearance changes. A move is a native command and redraws nothing.
 */
export function GoogleMapMarker({
  marker,
  colourScheme,
  onPress,
}: GoogleMapMarkerProps): ReactNode {
  const markerRef = useRef<ComponentRef<typeof Marker>>(null);
  const [initialCoordinate] = useState(() => toLatLng(marker.position));
  const isRedrawing = useIsRedrawing(JSON.stringify([marker.glyph, colourScheme]));
  useMarkerMotion(marker.position, (position) =>
    markerRef.current?.setCoordinates(toLatLng(position)),
  );

  return (
    <Marker
      ref={markerRef}
      identifier={marker.id}
      coordinate={initialCoordinate}
      anchor={CENTRE_ANCHOR}
      zIndex={marker.zIndex}
      tracksViewChanges={isRedrawing}
      tappable={marker.isPressable}
      accessibilityLabel={marker.label}
      accessibilityRole={marker.isPressable ? "button" : "image"}
      onPress={marker.isPressable ? () => onPress?.(marker.id) : undefined}
    >
      <MarkerGlyphView glyph={marker.glyph} />
    </Marker>
  );
}
