import type { Position } from "@thonder/domain";
import type { Map as MapLibreMap, MapMouseEvent, MapTouchEvent } from "maplibre-gl";

const LONG_PRESS_MS = 500;

/** MapLibre has no long press event. A held pointer and a right click both count as one. */
export function addLongPressListener(
  map: MapLibreMap,
  listener: (position: Position) => void,
): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const cancelTimer = (): void => clearTimeout(timer);
  const reportPress = ({ lngLat }: MapMouseEvent | MapTouchEvent): void => {
    cancelTimer();
    listener({ lat: lngLat.lat, lon: lngLat.wrap().lng });
  };
  const startTimer = (event: MapMouseEvent | MapTouchEvent): void => {
    cancelTimer();
    timer = setTimeout(() => reportPress(event), LONG_PRESS_MS);
  };

  map.on("mousedown", startTimer);
  map.on("touchstart", startTimer);
  map.on("contextmenu", reportPress);
  for (const type of ["mouseup", "mouseout", "touchend", "touchcancel", "movestart", "remove"]) {
    map.on(type, cancelTimer);
  }
}
