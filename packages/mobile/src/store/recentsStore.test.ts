import fc from "fast-check";
import { beforeEach, expect, it, vi } from "vitest";

import { buildPlace } from "../../../../test/app/buildPlace";
import { memoryAsyncStorage } from "../../../../test/fakes/memoryAsyncStorage";
import { createCurrentLocationPlace } from "../lib/currentLocation";
import { addRecentSearch, clearRecentSearches, useRecentsStore } from "./recentsStore";

vi.mock("@react-native-async-storage/async-storage", () => ({ default: memoryAsyncStorage }));
vi.mock("expo-crypto", () => import("node:crypto"));

beforeEach(clearRecentSearches);

it("keeps the 10 latest distinct searches, newest first", () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 0, max: 15 }).map(String), { maxLength: 40, size: "max" }),
      (names) => {
        clearRecentSearches();
        for (const name of names)
          addRecentSearch({ from: buildPlace("Origin"), to: buildPlace(name) });
        expect(useRecentsStore.getState().recents.map(({ to }) => to.name)).toEqual(
          [...new Set(names.toReversed())].slice(0, 10),
        );
      },
    ),
  );
});

it("merges searches from the current location wherever the device was", () => {
  for (const lat of [54.5, 54.6]) {
    addRecentSearch({
      from: createCurrentLocationPlace({ lat, lon: -5.9 }),
      to: buildPlace("Bangor"),
    });
  }
  expect(useRecentsStore.getState().recents).toHaveLength(1);
});
