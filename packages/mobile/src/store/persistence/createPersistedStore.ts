import AsyncStorage from "@react-native-async-storage/async-storage";
import { create, type StoreApi, type UseBoundStore } from "zustand";

import { showToast } from "../toastStore";
import { decodeStoreState, type StoreFormat } from "./decodeStoreState";
import { encodeRecord } from "./recordFormat";
import { getStorageKey, quarantineRecord } from "./storedRecord";
import { strings } from "./strings";

/** Must be pure: one that runs before the store has loaded runs again on the loaded state. */
type StateUpdater<State> = (state: State) => Partial<State>;

interface PersistedStore<State> {
  useStore: UseBoundStore<StoreApi<State>>;
  /** Resolves to whether the stored state has been read. A failed read is retried by the next call. */
  load: () => Promise<boolean>;
  /** Changes the state at once, and resolves to whether the change reached the device's storage. */
  update: (updater: StateUpdater<State>) => Promise<boolean>;
}

/**
 * Creates a zustand store that is kept under one AsyncStorage key. Unlike zustand's `persist`, it
 * never writes before a successful read, keeps a copy of invalid data and reports failed writes.
 */
export function createPersistedStore<State extends object>({
  name,
  ...format
}: StoreFormat<State> & { name: string }): PersistedStore<State> {
  const key = getStorageKey(name);
  const store = create<State>(() => format.initialState);
  /** The updates to replay on the stored state; null once that has loaded. */
  let pendingUpdaters: StateUpdater<State>[] | null = [];
  let loadResult: Promise<boolean> | null = null;

  async function readState(): Promise<State> {
    const text = await AsyncStorage.getItem(key);
    if (text === null) return format.initialState;
    const { state, isComplete } = decodeStoreState(format, text);
    if (!isComplete) {
      // The valid part opens even when a full disk refuses the copy.
      applyLoadedState(state);
      await quarantineRecord(key, text);
      await AsyncStorage.setItem(key, encodeRecord(format, state));
    }
    return state;
  }

  function applyLoadedState(state: State): void {
    store.setState(state, true);
    for (const updater of pendingUpdaters ?? []) store.setState(updater);
  }

  function load(): Promise<boolean> {
    loadResult ??= readState().then(
      (state) => {
        applyLoadedState(state);
        pendingUpdaters = null;
        return true;
      },
      () => {
        loadResult = null;
        return false;
      },
    );
    return loadResult;
  }

  async function writeState(): Promise<boolean> {
    try {
      await AsyncStorage.setItem(key, encodeRecord(format, store.getState()));
      return true;
    } catch {
      return false;
    }
  }

  async function update(updater: StateUpdater<State>): Promise<boolean> {
    store.setState(updater);
    pendingUpdaters?.push(updater);
    const isSaved = (await load()) && (await writeState());
    if (!isSaved) showToast({ message: strings.saveFailed });
    return isSaved;
  }

  void load();
  return { useStore: store, load, update };
}
