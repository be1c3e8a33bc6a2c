import type { Place, Position, VehiclePosition } from "@thonder/domain";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { MapSize } from "@/components/map/mapModel";
import type { JourneyEnd } from "@/lib/rides";
import { useServices } from "@/services/ServicesContext";
import { MAX_PHONE_WIDTH, MIN_TARGET_SIZE } from "@/theme";

import { STREET_ZOOM } from "../hooks/useCameraFollowing";
import { useLiveMap } from "../hooks/useLiveMap";
import type { MapLayers } from "../lib/buildMarkers";
import { listNearestItems } from "../lib/listNearestItems";
import { isSingleStop, isVehicle, type MapItem } from "../lib/mapItem";
import { strings } from "../strings";
import { BikeStationSheet } from "./BikeStationSheet";
import { MapControls } from "./MapControls";
import { MapHeader } from "./MapHeader";
import { MapItemList } from "./MapItemList";
import { PinSheet } from "./PinSheet";
import { TrackingSheet } from "./TrackingSheet";

const CLUSTER_ZOOM_STEP = 2;
/** From this zoom, pressing a cluster lists its items. */
const CLUSTER_LIST_ZOOM = 15.5;

export interface LiveMapProps {
  trackedVehicleId: string | null;
  onBack?: () => void;
  onTrackVehicle: (vehicleId: string | null) => void;
  onOpenStop: (stopId: string) => void;
  onOpenTrip: (vehicle: VehiclePosition) => void;
  onChoosePlace: (end: JourneyEnd, place: Place) => void;
}

interface Selection {
  pinPosition?: Position;
  bikeStation?: Place;
}

export function LiveMap({
  size,
  trackedVehicleId,
  onBack,
  onTrackVehicle,
  onOpenStop,
  onOpenTrip,
  onChoosePlace,
}: LiveMapProps & { size: MapSize }): ReactNode {
  const { MapView } = useServices();
  const safeAreaTop = useSafeAreaInsets().top;
  const [layers, setLayers] = useState<MapLayers>({ vehicles: true, stops: true, bikes: true });
  const [selection, setSelection] = useState<Selection>({});
  const [list, setList] = useState<{ title: string; items: MapItem[] } | null>(null);
  const [sheetHeight, setSheetHeight] = useState(0);
  const { pinPosition = null, bikeStation = null } = trackedVehicleId === null ? selection : {};
  const { cameraControl, data, tracking, selectedBikeStation, markers, lines } = useLiveMap({
    size,
    layers,
    trackedVehicleId,
    pinPosition,
    bikeStation,
  });
  const { camera, moveCamera } = cameraControl;
  const hasSheet = Boolean(tracking ?? pinPosition ?? bikeStation);

  const changeSelection = (nextSelection: Selection, vehicleId: string | null = null): void => {
    setSelection(nextSelection);
    if (vehicleId !== trackedVehicleId) onTrackVehicle(vehicleId);
    const position = nextSelection.pinPosition ?? nextSelection.bikeStation;
    if (position) moveCamera(position);
  };
  const openItem = (item: MapItem): void => {
    setList(null);
    if (isVehicle(item)) changeSelection({}, item.vehicleId);
    else if (item.kind === "bikeStation") changeSelection({ bikeStation: item });
    else onOpenStop(item.id);
  };
  const handleMarkerPress = (markerId: string): void => {
    const marker = markers.find(({ id }) => id === markerId);
    if (!marker) return;
    const { items, position } = marker;
    if (items.length === 1) openItem(items[0]);
    else if (isSingleStop(items) || camera.zoom >= CLUSTER_LIST_ZOOM)
      setList({ title: strings.list.chooseTitle, items });
    else moveCamera(position, camera.zoom + CLUSTER_ZOOM_STEP);
  };
  const closeSheet = (): void => changeSelection({});
  const choosePlace = (end: JourneyEnd, place: Place): void => {
    closeSheet();
    onChoosePlace(end, place);
  };

  return (
    <>
      <MapView
        accessibilityLabel={strings.map}
        initialCamera={camera}
        cameraTarget={cameraControl.target}
        insets={{ top: safeAreaTop + MIN_TARGET_SIZE, bottom: hasSheet ? sheetHeight : 0 }}
        markers={markers}
        lines={lines}
        isInteractive
        onCameraChange={cameraControl.handleCameraChange}
        onMarkerPress={handleMarkerPress}
        onLongPress={(position) => changeSelection({ pinPosition: position })}
      />
      <MapHeader data={data} layers={layers} onLayersChange={setLayers} onBack={onBack} />
      {hasSheet ? (
        <View
          style={styles.sheet}
          onLayout={({ nativeEvent }) => setSheetHeight(nativeEvent.layout.height)}
        >
          {tracking && (
            <TrackingSheet
              tracking={tracking}
              error={data.error}
              onOpenTrip={onOpenTrip}
              onOpenStop={onOpenStop}
              onClose={closeSheet}
            />
          )}
          {pinPosition && (
            <PinSheet position={pinPosition} onChoose={choosePlace} onClose={closeSheet} />
          )}
          {selectedBikeStation && (
            <BikeStationSheet
              station={selectedBikeStation}
              onChoose={choosePlace}
              onClose={closeSheet}
            />
          )}
        </View>
      ) : (
        <MapControls
          onList={() =>
            setList({ title: strings.list.title, items: listNearestItems(markers, camera.centre) })
          }
          onDropPin={() => changeSelection({ pinPosition: camera.centre })}
          onLocate={(position) => moveCamera(position, STREET_ZOOM)}
        />
      )}
      {list && <MapItemList {...list} onSelect={openItem} onClose={() => setList(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  sheet: {
    position: "absolute",
    bottom: 0,
    alignSelf: "center",
    width: "100%",
    maxWidth: MAX_PHONE_WIDTH,
    maxHeight: "62%",
  },
});
