import {
  isLiveDataExpired,
  type Place,
  type Position,
  type VehiclePosition,
} from "@thonder/domain";

import { strings } from "../strings";
import { clusterItems, type Viewport } from "./clusterItems";
import {
  createBikeMarker,
  createStationMarker,
  createStopMarker,
  createVehicleMarker,
} from "./createMarkers";
import { type ItemMarker, MARKER_Z_INDEX } from "./mapItem";

/** With the four fixed markers, the counts add up to 200. */
const CLUSTERING = {
  vehicles: { radius: 48, maxCount: 90 },
  stops: { radius: 36, maxCount: 62 },
  stations: { radius: 36, maxCount: 25 },
  bikes: { radius: 52, maxCount: 19 },
} as const;

/** From this zoom stops appear, and vehicles merge only where one would hide another. */
export const MIN_DETAIL_ZOOM = 13.5;
const DETAIL_VEHICLE_RADIUS = 26;
const MIN_BIKE_ZOOM = 12.5;
const MIN_BIKE_DETAIL_ZOOM = 15.5;

export type MapLayers = Record<"vehicles" | "stops" | "bikes", boolean>;

export interface MapContent {
  vehicles: readonly VehiclePosition[];
  /** Stops and stations. */
  places: readonly Place[];
  bikeStations: readonly Place[];
  selectedBikeStation: Place | null;
  trackedVehicle: VehiclePosition | null;
  /** The tracked vehicle's stops, which replace all other stops. */
  route: { stops: readonly Place[]; colour: string } | null;
  pinPosition: Position | null;
  devicePosition: Position | null;
}

function buildVehicleMarkers(
  { vehicles, trackedVehicle }: MapContent,
  viewport: Viewport,
  nowMs: number,
): ItemMarker[] {
  const untrackedVehicles = vehicles.filter(
    ({ vehicleId, updatedAt }) =>
      vehicleId !== trackedVehicle?.vehicleId && !isLiveDataExpired(updatedAt, nowMs),
  );
  const options =
    viewport.zoom < MIN_DETAIL_ZOOM
      ? CLUSTERING.vehicles
      : { ...CLUSTERING.vehicles, radius: DETAIL_VEHICLE_RADIUS };
  return clusterItems(untrackedVehicles, viewport, options).map((cluster) =>
    createVehicleMarker(cluster, nowMs),
  );
}

function buildPlaceMarkers({ places, route }: MapContent, viewport: Viewport): ItemMarker[] {
  const stations = places.filter(({ kind }) => kind === "station");
  const stops =
    route || viewport.zoom < MIN_DETAIL_ZOOM ? [] : places.filter(({ kind }) => kind === "stop");
  return [
    ...clusterItems(stations, viewport, CLUSTERING.stations).map(createStationMarker),
    ...clusterItems(stops, viewport, CLUSTERING.stops).map(createStopMarker),
  ];
}

function buildRouteMarkers({ route }: MapContent, viewport: Viewport): ItemMarker[] {
  if (!route) return [];
  return clusterItems(route.stops, viewport, CLUSTERING.stops).map((cluster) => ({
    ...createStopMarker(cluster),
    glyph: { type: "routePoint", colour: route.colour, isEnd: false },
  }));
}

function buildBikeMarkers(
  { bikeStations, selectedBikeStation }: MapContent,
  viewport: Viewport,
): ItemMarker[] {
  if (viewport.zoom < MIN_BIKE_ZOOM) return [];
  const otherStations = bikeStations.filter(({ id }) => id !== selectedBikeStation?.id);
  return clusterItems(otherStations, viewport, CLUSTERING.bikes).map((cluster) =>
    createBikeMarker(cluster, { isDetailed: viewport.zoom >= MIN_BIKE_DETAIL_ZOOM }),
  );
}

/** These markers are never clustered, and no layer hides them. */
function buildFixedMarkers(
  { trackedVehicle, selectedBikeStation, pinPosition, devicePosition }: MapContent,
  nowMs: number,
): ItemMarker[] {
  const markers: ItemMarker[] = [];
  if (trackedVehicle) {
    markers.push(
      createVehicleMarker({ position: trackedVehicle, items: [trackedVehicle] }, nowMs, true),
    );
  }
  if (selectedBikeStation) {
    const cluster = { position: selectedBikeStation, items: [selectedBikeStation] };
    markers.push(createBikeMarker(cluster, { isSelected: true }));
  }
  for (const [type, position, label, zIndex] of [
    ["pin", pinPosition, strings.place.droppedPin, MARKER_Z_INDEX.selection],
    ["device", devicePosition, strings.markers.device, MARKER_Z_INDEX.device],
  ] as const) {
    if (!position) continue;
    markers.push({
      id: type,
      position,
      glyph: { type },
      label,
      zIndex,
      isPressable: false,
      items: [],
    });
  }
  return markers;
}

/** Returns the markers of the live map: never more than 200. */
export function buildMarkers(
  content: MapContent,
  layers: MapLayers,
  viewport: Viewport,
  nowMs: number,
): ItemMarker[] {
  return [
    ...buildFixedMarkers(content, nowMs),
    ...(layers.vehicles ? buildVehicleMarkers(content, viewport, nowMs) : []),
    ...buildRouteMarkers(content, viewport),
    ...(layers.stops ? buildPlaceMarkers(content, viewport) : []),
    ...(layers.bikes ? buildBikeMarkers(content, viewport) : []),
  ];
}
