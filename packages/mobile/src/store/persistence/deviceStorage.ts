import AsyncStorage from "@react-native-async-storage/async-storage";
import { SECOND_MS } from "@thonder/domain";
import pTimeout from "p-timeout";

export const STORAGE_TIMEOUT_MS = 5 * SECOND_MS;

type DeviceStorage = Pick<
  typeof AsyncStorage,
  "getItem" | "setItem" | "removeItem" | "getAllKeys" | "multiGet"
>;

function applyTimeout<Result>(operation: Promise<Result>): Promise<Result> {
  return pTimeout(operation, { milliseconds: STORAGE_TIMEOUT_MS });
}

/** AsyncStorage, with a rejection in place of a call that hangs. A rejected write may still land. */
export const deviceStorage: DeviceStorage = {
  getItem: (key) => applyTimeout(AsyncStorage.getItem(key)),
  setItem: (key, text) => applyTimeout(AsyncStorage.setItem(key, text)),
  removeItem: (key) => applyTimeout(AsyncStorage.removeItem(key)),
  getAllKeys: () => applyTimeout(AsyncStorage.getAllKeys()),
  multiGet: (keys) => applyTimeout(AsyncStorage.multiGet(keys)),
};
