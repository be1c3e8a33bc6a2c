import { type Map as MapLibreMap, Marker } from "maplibre-gl";
import { type CSSProperties, type ReactNode, useEffect, useState } from "react";
import { createPortal } from "react-dom";

import type { MapMarker } from "@/components/map/mapModel";
import { MarkerGlyphView } from "@/components/map/MarkerGlyphView";
import { useMarkerMotion } from "@/components/map/useMarkerMotion";

interface MapLibreMarkerProps {
  map: MapLibreMap;
  marker: MapMarker;
  onPress?: (markerId: string) => void;
}

const BUTTON_STYLE: CSSProperties = {
  display: "flex",
  padding: 0,
  border: 0,
  borderRadius: 999,
  background: "none",
  cursor: "pointer",
  pointerEvents: "auto",
};

function createMarker({ position }: MapMarker): Marker {
  const element = document.createElement("div");
  // Without a role, MapLibre makes the element a button, around the one rendered into it.
  element.setAttribute("role", "presentation");
  element.style.pointerEvents = "none";
  return new Marker({ element }).setLngLat(position);
}

export function MapLibreMarker({ map, marker, onPress }: MapLibreMarkerProps): ReactNode {
  const [instance] = useState(() => createMarker(marker));
  useMarkerMotion(marker.position, (position) => instance.setLngLat(position));

  useEffect(() => {
    instance.addTo(map).getElement().removeAttribute("aria-label");
    return () => void instance.remove();
  }, [instance, map]);

  useEffect(() => {
    instance.getElement().style.setProperty("z-index", String(marker.zIndex));
  }, [instance, marker.zIndex]);

  const glyph = <MarkerGlyphView glyph={marker.glyph} />;
  return createPortal(
    marker.isPressable ? (
      <button
        type="button"
        aria-label={marker.label}
        style={BUTTON_STYLE}
        onClick={() => onPress?.(marker.id)}
      >
        {glyph}
      </button>
    ) : (
      <div role="img" aria-label={marker.label}>
        {glyph}
      </div>
    ),
    instance.getElement(),
  );
}
