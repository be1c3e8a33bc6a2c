import type { Geometry, Line, Position, TransitMode } from "@thonder/domain";

export interface MapCamera {
  /** The position at the centre of the area that the insets leave uncovered. */
  centre: Position;
  /** Google Maps' scale: the world is `256 * 2 ** zoom` points wide. */
  zoom: number;
}

export interface CameraTarget {
  centre: Position;
  /** Omitted to keep the current zoom. */
  zoom?: number;
  durationMs: number;
}

/** In points. */
export interface MapSize {
  width: number;
  height: number;
}

/** The points at the top and bottom of the map that other views cover. */
interface MapInsets {
  top: number;
  bottom: number;
}

export type VehicleState = "live" | "estimated" | "stale";

/** A marker's appearance as plain data, so that a view can tell when it needs redrawing. */
export type MarkerGlyph =
  | {
      type: "vehicle";
      line: Pick<Line, "line" | "serviceType" | "lineColour">;
      bearing: number;
      state: VehicleState;
      isTracked: boolean;
    }
  | { type: "cluster"; content: "vehicles" | "stops"; count: number }
  | { type: "stop" }
  | { type: "station"; mode: TransitMode }
  | { type: "bikes"; text: string; isSelected: boolean }
  | { type: "routePoint"; colour: string; isEnd: boolean }
  | { type: "pin" }
  | { type: "device" };

export interface MapMarker {
  /** Stable across refreshes. A view animates a marker whose position changes. */
  id: string;
  position: Position;
  glyph: MarkerGlyph;
  /** The accessible name. */
  label: string;
  zIndex: number;
  isPressable: boolean;
}

export interface MapLine {
  id: string;
  geometry: Geometry;
  colour: string;
  isDotted: boolean;
}

/** The map port. A view draws what it is given and reports gestures; it decides nothing. */
export interface MapViewProps {
  accessibilityLabel: string;
  /** Read once, on mount. */
  initialCamera: MapCamera;
  /** The view animates to each new object, and again if `insets` change before it is cleared. */
  cameraTarget?: CameraTarget | null;
  insets?: MapInsets;
  markers: readonly MapMarker[];
  lines: readonly MapLine[];
  isInteractive: boolean;
  /** Called when a gesture or an animation ends. */
  onCameraChange?: (camera: MapCamera) => void;
  onMarkerPress?: (markerId: string) => void;
  onLongPress?: (position: Position) => void;
}

export const LINE_WIDTH = 5;
/** Long enough to read as driving, and short enough to leave the map idle between refreshes. */
export const MARKER_MOTION_MS = 1200;
export const MIN_ZOOM = 5;
export const MAX_ZOOM = 18;
