import AsyncStorage from "@react-native-async-storage/async-storage";
import { focusManager } from "@tanstack/react-query";
import { MINUTE_MS, SECOND_MS } from "@thonder/domain";
import { act } from "expo-router/testing-library";

import {
  advanceTime,
  backend,
  hasText,
  launchApp,
  pressText,
  setUpTestApp,
} from "../../../test/app/testApp";
import { SCREENS } from "../../../test/app/testScreens";

const JOURNEY_REQUESTS = { disruptions: 1, fare: 1, fareStations: 1, findLastJourney: 1 };

/** Returns the number of calls of each function since the last count. */
function countRequests() {
  const counts = {};
  for (const [name] of backend.respond.mock.calls) counts[name] = (counts[name] ?? 0) + 1;
  backend.respond.mockClear();
  return counts;
}

setUpTestApp();
beforeEach(() => focusManager.setFocused(true));

it.each([
  ["placeSearch", { places: 1 }, {}],
  ["results", { plan: 1, ...JOURNEY_REQUESTS }, { plan: 2, disruptions: 1 }],
  ["board", { departures: 1, disruptions: 1 }, { departures: 2, disruptions: 1 }],
  ["trip", { trip: 1, disruptions: 1 }, { trip: 2, disruptions: 1 }],
  ["tracking", { vehicles: 1, findNearbyPlaces: 1, trip: 1 }, { vehicles: 4 }],
  ["updates", { disruptions: 1 }, { disruptions: 1 }],
  ["buy", { fareStations: 1, fare: 1, registerInstall: 1, quote: 1 }, {}],
])(
  "%s calls each function once, and polls only in the foreground",
  async (name, expectedAtLaunch, expectedPerMinute) => {
    await SCREENS[name].open();
    expect(countRequests()).toEqual({ network: 1, ...expectedAtLaunch });
    await advanceTime(MINUTE_MS + 10 * SECOND_MS);
    expect(countRequests()).toEqual(expectedPerMinute);

    act(() => focusManager.setFocused(false));
    await advanceTime(MINUTE_MS);
    expect(countRequests()).toEqual({});
  },
);

it("opens a result without a request", async () => {
  await SCREENS.results.open();
  countRequests();
  await pressText(SCREENS.results.content);
  expect([hasText(SCREENS.itinerary.content), countRequests()]).toEqual([true, {}]);
});

it("makes no request for a hidden tab", async () => {
  await launchApp("/map");
  await pressText("Updates");
  await pressText("Wallet");
  expect(countRequests()).toMatchObject({ vehicles: 1, disruptions: 1 });
  await advanceTime(2 * MINUTE_MS);
  expect(countRequests()).toEqual({});
});

it("does not write the query cache for a response that it does not store", async () => {
  await launchApp("/map");
  await advanceTime(2 * SECOND_MS);
  expect(await AsyncStorage.getItem("thonder:queryCache")).toContain("mainStations");
  AsyncStorage.setItem.mockClear();
  countRequests();
  await advanceTime(MINUTE_MS);
  expect(countRequests()).toHaveProperty("vehicles");
  expect(AsyncStorage.setItem).not.toHaveBeenCalled();
});
