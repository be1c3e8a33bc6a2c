import { getDistanceMetres, isInsideRegion, type Position, SECOND_MS } from "@thonder/domain";
import * as Location from "expo-location";
import pTimeout from "p-timeout";
import { create } from "zustand";

const FIX_TIMEOUT_MS = 10 * SECOND_MS;
/** A smaller move is within the error of a fix, and would only repeat requests. */
const MIN_MOVE_METRES = 15;
const REUSABLE_FIX = { maxAge: 30 * SECOND_MS, requiredAccuracy: 100 };

export interface DeviceLocation {
  /** `undetermined`: permission was never requested. `unavailable`: permitted, but with no fix. */
  status: "undetermined" | "denied" | "locating" | "available" | "outsideRegion" | "unavailable";
  /** Set only while `status` is `available`. */
  position: Position | null;
}

export const useLocationStore = create<DeviceLocation>(() => ({
  status: "undetermined",
  position: null,
}));

async function getPosition(mayPrompt: boolean): Promise<Position> {
  const { coords } =
    (await Location.getLastKnownPositionAsync(REUSABLE_FIX)) ??
    (await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: mayPrompt,
    }));
  return { lat: coords.latitude, lon: coords.longitude };
}

async function readLocation(mayPrompt: boolean): Promise<DeviceLocation> {
  const { status } = await (mayPrompt
    ? Location.requestForegroundPermissionsAsync()
    : Location.getForegroundPermissionsAsync());
  if (status !== Location.PermissionStatus.GRANTED) return { status, position: null };

  const previousStatus = useLocationStore.getState().status;
  if (previousStatus === "undetermined" || previousStatus === "denied") {
    useLocationStore.setState({ status: "locating" });
  }
  const position = await pTimeout(getPosition(mayPrompt), { milliseconds: FIX_TIMEOUT_MS });
  return isInsideRegion(position)
    ? { status: "available", position }
    : { status: "outsideRegion", position: null };
}

function isSameLocation(first: DeviceLocation, second: DeviceLocation): boolean {
  return first.position && second.position
    ? getDistanceMetres(first.position, second.position) < MIN_MOVE_METRES
    : first.status === second.status;
}

let latestRequestId = 0;

async function updateLocation(mayPrompt: boolean): Promise<DeviceLocation> {
  const requestId = ++latestRequestId;
  const location = await readLocation(mayPrompt).catch((): DeviceLocation => ({
    status: "unavailable",
    position: null,
  }));
  // The timeout of an earlier request must not discard the fix of a later one.
  const isSuperseded = location.status === "unavailable" && requestId !== latestRequestId;
  if (!isSuperseded && !isSameLocation(location, useLocationStore.getState()))
    useLocationStore.setState(location);
  return location;
}

/** Reads the position if permission is already granted; never shows a system prompt. */
export function refreshLocation(): Promise<DeviceLocation> {
  return updateLocation(false);
}

/** Asks for foreground permission if needed, so it is called only in response to a press. */
export function requestLocation(): Promise<DeviceLocation> {
  return updateLocation(true);
}

/** Returns whether there is a position in the region, or one is on its way. */
export function isLocationUsable({ status }: DeviceLocation): boolean {
  return status === "available" || status === "locating";
}
