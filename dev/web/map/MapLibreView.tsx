import "maplibre-gl/dist/maplibre-gl.css";
import type { Position } from "@thonder/domain";
import { Map as MapLibreMap } from "maplibre-gl";
import {
  type CSSProperties,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from "react";

import { type MapViewProps, MAX_ZOOM, MIN_ZOOM } from "@/components/map/mapModel";
import { MAP_PALETTES } from "@/components/map/mapPalette";
import { useCameraTarget } from "@/components/map/useCameraTarget";
import { Text } from "@/components/ui";
import { useTheme } from "@/theme";

import { addLongPressListener } from "./addLongPressListener";
import { addRouteLayers } from "./addRouteLayers";
import { createBaseStyle } from "./createBaseStyle";
import { MapLibreMarker } from "./MapLibreMarker";
import { useSeaPolygon } from "./useSeaPolygon";

/** MapLibre's tiles are 512 px wide, so its zoom is one less than the port's at the same scale. */
const ZOOM_OFFSET = 1;
const CONTAINER_STYLE: CSSProperties = { position: "absolute", inset: 0, isolation: "isolate" };

function MapLibreCanvas(props: MapViewProps): ReactNode {
  const { lines, markers, insets: { top, bottom } = { top: 0, bottom: 0 } } = props;
  const palette = MAP_PALETTES[useTheme().name];
  const sea = useSeaPolygon();
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibreMap | null>(null);

  const reportLongPress = useEffectEvent((position: Position) => props.onLongPress?.(position));
  const reportCamera = useEffectEvent((instance: MapLibreMap) => {
    const { lat, lng } = instance.getCenter().wrap();
    props.onCameraChange?.({ centre: { lat, lon: lng }, zoom: instance.getZoom() + ZOOM_OFFSET });
  });
  const createMap = useEffectEvent(
    (container: HTMLElement) =>
      new MapLibreMap({
        container,
        center: props.initialCamera.centre,
        zoom: props.initialCamera.zoom - ZOOM_OFFSET,
        minZoom: MIN_ZOOM - ZOOM_OFFSET,
        maxZoom: MAX_ZOOM - ZOOM_OFFSET,
        interactive: props.isInteractive,
        dragRotate: false,
        maxPitch: 0,
        attributionControl: false,
        locale: { "Map.Title": props.accessibilityLabel },
      }),
  );

  useEffect(() => {
    if (!containerRef.current) return undefined;
    const instance = createMap(containerRef.current);
    instance.touchZoomRotate.disableRotation();
    instance.keyboard.disableRotation();
    instance.on("moveend", () => reportCamera(instance));
    addLongPressListener(instance, (position) => reportLongPress(position));
    setMap(instance);
    return () => instance.remove();
  }, []);

  useEffect(() => {
    map?.setStyle(addRouteLayers(createBaseStyle(palette, sea), lines));
  }, [map, palette, sea, lines]);

  useEffect(() => {
    map?.setPadding({ top, bottom, left: 0, right: 0 });
  }, [map, top, bottom]);

  useCameraTarget(props, map !== null, ({ centre, zoom, durationMs }) =>
    map?.easeTo({
      center: centre,
      duration: durationMs,
      ...(zoom !== undefined && { zoom: zoom - ZOOM_OFFSET }),
    }),
  );

  return (
    <div ref={containerRef} style={CONTAINER_STYLE}>
      {map &&
        markers.map((marker) => (
          <MapLibreMarker key={marker.id} map={map} marker={marker} onPress={props.onMarkerPress} />
        ))}
    </div>
  );
}

let hasWebGl: boolean | undefined;

function detectWebGl(): boolean {
  hasWebGl ??= document.createElement("canvas").getContext("webgl") !== null;
  return hasWebGl;
}

/** The map port for browsers. MapLibre throws without WebGL, which would unmount the whole app. */
export function MapLibreView(props: MapViewProps): ReactNode {
  if (detectWebGl()) return <MapLibreCanvas {...props} />;
  return (
    <Text color="textSecondary" align="center" style={{ margin: "auto" }}>
      Turn on WebGL in this browser to see the map.
    </Text>
  );
}
