import { type Place, TRANSIT_MODE_BY_SERVICE_TYPE, type VehiclePosition } from "@thonder/domain";

import type { MapMarker } from "@/components/map/mapModel";

import { strings } from "../strings";
import type { ItemCluster } from "./clusterItems";
import { formatBikeCounts } from "./formatBikeCounts";
import { getItemKey, isSingleStop, type ItemMarker, type MapItem, MARKER_Z_INDEX } from "./mapItem";
import { getVehicleState } from "./vehicleState";

/** A phone redraws a marker whenever its bearing changes, so a slight bend is ignored. */
const BEARING_STEP_DEGREES = 15;

function createItemMarker(
  { position, items }: ItemCluster<MapItem>,
  zIndex: number,
  appearance: Pick<MapMarker, "glyph" | "label">,
): ItemMarker {
  const id =
    items.length === 1 ? getItemKey(items[0]) : `cluster:${getItemKey(items[0])}:${items.length}`;
  return { id, position, items, zIndex, isPressable: true, ...appearance };
}

export function createVehicleMarker(
  cluster: ItemCluster<VehiclePosition>,
  nowMs: number,
  isTracked = false,
): ItemMarker {
  const count = cluster.items.length;
  if (count > 1) {
    return createItemMarker(cluster, MARKER_Z_INDEX.vehicle, {
      glyph: { type: "cluster", content: "vehicles", count },
      label: strings.markers.vehicles(count),
    });
  }
  const { line, serviceType, lineColour, headsign, bearing } = cluster.items[0];
  const state = getVehicleState(cluster.items[0], nowMs);
  return createItemMarker(cluster, isTracked ? MARKER_Z_INDEX.selection : MARKER_Z_INDEX.vehicle, {
    glyph: {
      type: "vehicle",
      line: { line, serviceType, lineColour },
      bearing: (Math.round(bearing / BEARING_STEP_DEGREES) * BEARING_STEP_DEGREES) % 360,
      state,
      isTracked,
    },
    label: `${strings.markers.vehicle(line, headsign)}, ${strings.markers.vehicleStates[state]}`,
  });
}

export function createStopMarker(cluster: ItemCluster<Place>): ItemMarker {
  const count = cluster.items.length;
  const { name, towards } = cluster.items[0];
  return createItemMarker(
    cluster,
    MARKER_Z_INDEX.stop,
    isSingleStop(cluster.items)
      ? {
          glyph: { type: "stop" },
          label: strings.markers.stop(name, count === 1 ? towards : undefined),
        }
      : {
          glyph: { type: "cluster", content: "stops", count },
          label: strings.markers.stops(count),
        },
  );
}

export function createStationMarker(cluster: ItemCluster<Place>): ItemMarker {
  const count = cluster.items.length;
  const { name, serviceTypes = [] } = cluster.items[0];
  const hasRail = serviceTypes.some(
    (serviceType) => TRANSIT_MODE_BY_SERVICE_TYPE[serviceType] === "rail",
  );
  return createItemMarker(
    cluster,
    MARKER_Z_INDEX.station,
    count === 1
      ? {
          glyph: { type: "station", mode: hasRail ? "rail" : "bus" },
          label: strings.markers.station(name),
        }
      : {
          glyph: { type: "cluster", content: "stops", count },
          label: strings.markers.stations(count),
        },
  );
}

/** Returns an empty string when no count is known. */
function formatBikeMarkerText(stations: readonly Place[], isDetailed: boolean): string {
  const knownCounts = stations.flatMap((station) => station.bikeAvailability?.freeBikes ?? []);
  if (knownCounts.length === 0) return "";
  if (isDetailed && stations.length === 1) return formatBikeCounts(stations[0]);
  return String(knownCounts.reduce((total, freeBikes) => total + freeBikes));
}

export function createBikeMarker(
  cluster: ItemCluster<Place>,
  { isDetailed = false, isSelected = false }: { isDetailed?: boolean; isSelected?: boolean },
): ItemMarker {
  const count = cluster.items.length;
  const [station] = cluster.items;
  return createItemMarker(cluster, isSelected ? MARKER_Z_INDEX.selection : MARKER_Z_INDEX.bikes, {
    glyph: { type: "bikes", text: formatBikeMarkerText(cluster.items, isDetailed), isSelected },
    label:
      count === 1
        ? strings.markers.bikeStation(station.name, formatBikeCounts(station, ", "))
        : strings.markers.bikeStations(count),
  });
}
