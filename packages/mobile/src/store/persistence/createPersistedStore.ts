import { create, type StoreApi, type UseBoundStore } from "zustand";

import { showToast } from "../toastStore";
import { decodeStoreState, type StoreFormat } from "./decodeStoreState";
import { deviceStorage } from "./deviceStorage";
import { encodeRecord } from "./recordFormat";
import { getStorageKey, quarantineRecord } from "./storedRecord";
import { strings } from "./strings";

/** Must be pure: one that runs before the store has loaded runs again on the loaded state. */
type StateUpdater<State> = (state: State) => Partial<State>;

export interface UpdateOptions {
  /** Suppresses the toast about a failed write, for a change that the traveller did not make. */
  silent?: boolean;
}

interface PersistedStore<State> {
  useStore: UseBoundStore<StoreApi<State>>;
  /** Resolves to whether the stored state has been read. A failed read is retried by the next call. */
  load: () => Promise<boolean>;
  /** Changes the state at once, and resolves to whether the change reached the device's storage. */
  update: (updater: StateUpdater<State>, options?: UpdateOptions) => Promise<boolean>;
}

const retryCallbacks: (() => Promise<unknown>)[] = [];

/** Repeats each store's failed read or write. Makes no storage call when nothing has failed. */
export async function retryPersistedStores(): Promise<void> {
  await Promise.all(retryCallbacks.map((retryOperation) => retryOperation()));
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
  let hasUnsavedChange = false;

  async function readState(): Promise<State> {
    const text = await deviceStorage.getItem(key);
    if (text === null) return format.initialState;
    const { state, isComplete } = decodeStoreState(format, text);
    if (!isComplete) {
      // The valid part opens even when a full disk refuses the copy.
      applyLoadedState(state);
      await quarantineRecord(key, text);
      await deviceStorage.setItem(key, encodeRecord(format, state));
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
      await deviceStorage.setItem(key, encodeRecord(format, store.getState()));
      return true;
    } catch {
      return false;
    }
  }

  async function saveState(): Promise<boolean> {
    const isSaved = (await load()) && (await writeState());
    hasUnsavedChange = !isSaved;
    return isSaved;
  }

  async function update(updater: StateUpdater<State>, options?: UpdateOptions): Promise<boolean> {
    store.setState(updater);
    pendingUpdaters?.push(updater);
    const isSaved = await saveState();
    if (!isSaved && !options?.silent) showToast({ message: strings.saveFailed });
    return isSaved;
  }

  retryCallbacks.push(() => (hasUnsavedChange ? saveState() : load()));
  void load();
  return { useStore: store, load, update };
}
