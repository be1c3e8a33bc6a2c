import { readFileSync } from "node:fs";

import { expect, it, vi } from "vitest";

import { memoryAsyncStorage, storedItems } from "../../../../test/fakes/memoryAsyncStorage";

vi.mock("@react-native-async-storage/async-storage", () => ({ default: memoryAsyncStorage }));
vi.mock("expo-crypto", () => import("node:crypto"));

it("opens the version 1 fixture of each store", async () => {
  const expectedStates = {};
  for (const name of [
    "clock",
    "favourites",
    "recents",
    "savedJourneys",
    "savedPlaces",
    "settings",
    "updates",
  ]) {
    const text = readFileSync(new URL(`fixtures/${name}.v1.json`, import.meta.url), "utf8");
    storedItems.set(`thonder:${name}`, text);
    expectedStates[name] = JSON.parse(text).data;
  }
  await (await import("./loadStores")).loadStores();
  expect({
    clock: (await import("./clockStore")).useClockStore.getState(),
    favourites: (await import("./favouritesStore")).useFavouritesStore.getState(),
    recents: (await import("./recentsStore")).useRecentsStore.getState(),
    savedJourneys: (await import("./savedJourneysStore")).useSavedJourneysStore.getState(),
    savedPlaces: (await import("./savedPlacesStore")).useSavedPlacesStore.getState(),
    settings: (await import("./settingsStore")).useSettingsStore.getState(),
    updates: (await import("./updatesStore")).useUpdatesStore.getState(),
  }).toMatchObject(expectedStates);
});
