import { type ReactNode, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import MapView, { PROVIDER_GOOGLE } from "react-native-maps";

import { type MapViewProps, MAX_ZOOM, MIN_ZOOM } from "@/components/map/mapModel";
import { MAP_PALETTES } from "@/components/map/mapPalette";
import { useCameraTarget } from "@/components/map/useCameraTarget";
import { useTheme } from "@/theme";

import { createGoogleMapStyle } from "./createGoogleMapStyle";
import { GoogleMapLine } from "./GoogleMapLine";
import { GoogleMapMarker } from "./GoogleMapMarker";
import { toLatLng, toPosition } from "./latLng";

/** The map port on Google Maps, for both iOS and Android. */
export function GoogleMapView(props: MapViewProps): ReactNode {
  const { initialCamera, insets, isInteractive, onCameraChange, onLongPress } = props;
  const { name: colourScheme } = useTheme();
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);

  useCameraTarget(props, isReady, ({ centre, zoom, durationMs }) => {
    const camera = { center: toLatLng(centre), ...(zoom !== undefined && { zoom }) };
    if (durationMs === 0) mapRef.current?.setCamera(camera);
    else mapRef.current?.animateCamera(camera, { duration: durationMs });
  });

  // The event's region has no zoom. `getCamera` rejects once the native view is detached.
  const reportCamera = async (): Promise<void> => {
    const camera = await mapRef.current?.getCamera().catch(() => undefined);
    if (camera?.zoom !== undefined)
      onCameraChange?.({ centre: toPosition(camera.center), zoom: camera.zoom });
  };

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      accessibilityLabel={props.accessibilityLabel}
      style={StyleSheet.absoluteFill}
      customMapStyle={createGoogleMapStyle(MAP_PALETTES[colourScheme])}
      userInterfaceStyle={colourScheme}
      initialCamera={{
        center: toLatLng(initialCamera.centre),
        zoom: initialCamera.zoom,
        heading: 0,
        pitch: 0,
      }}
      // Also keeps Google's logo clear of a sheet, as its terms require.
      mapPadding={insets && { ...insets, left: 0, right: 0 }}
      paddingAdjustmentBehavior="never"
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      // A marker's bearing is drawn relative to the screen, so north stays up.
      rotateEnabled={false}
      pitchEnabled={false}
      moveOnMarkerPress={false}
      toolbarEnabled={false}
      poiClickEnabled={false}
      showsIndoors={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={() => void reportCamera()}
      onLongPress={({ nativeEvent }) => onLongPress?.(toPosition(nativeEvent.coordinate))}
    >
      {props.lines.map((line) => (
        <GoogleMapLine key={line.id} line={line} />
      ))}
      {props.markers.map((marker) => (
        <GoogleMapMarker
          key={marker.id}
          marker={marker}
          colourScheme={colourScheme}
          onPress={props.onMarkerPress}
        />
      ))}
    </MapView>
  );
}
