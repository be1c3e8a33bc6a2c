import AsyncStorage from "@react-native-async-storage/async-storage";
import * as Location from "expo-location";

import favouritesFixture from "@/store/fixtures/favourites.v1.json";
import walletFixture from "@/store/fixtures/wallet.v1.json";
import { useLocationStore } from "@/store/locationStore";
import { STORAGE_TIMEOUT_MS } from "@/store/persistence/deviceStorage";
import { usePlanDraftStore } from "@/store/planDraftStore";
import { useRecentsStore } from "@/store/recentsStore";
import { putWalletEntry, useWalletStore } from "@/store/wallet";

import {
  advanceTime,
  countLoadingIndicators,
  hasText,
  launchApp,
  pressText,
  setUpTestApp,
} from "../../../test/app/testApp";
import { findPlace, ticket } from "../../../test/app/testFunctions";
import { SCREENS } from "../../../test/app/testScreens";
import { buildTestQuote } from "../../../test/tickets/buildTestTicket";

// Reads fail from the start, since each store reads its key as soon as it is imported.
jest.mock("@react-native-async-storage/async-storage", () => {
  const storage = require("@react-native-async-storage/async-storage/jest/async-storage-mock");
  const faultyStorage = { ...storage, failingMethods: ["getItem", "getAllKeys"], isHanging: false };
  for (const method of ["getItem", "getAllKeys", "setItem"]) {
    faultyStorage[method] = async (...args) => {
      if (faultyStorage.isHanging) await new Promise(() => {});
      if (faultyStorage.failingMethods.includes(method)) throw new Error(`${method} failed`);
      return storage[method](...args);
    };
  }
  return faultyStorage;
});
jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: async () => null,
  getCurrentPositionAsync: jest.fn(),
}));

const FIX = { coords: { latitude: 54.5884, longitude: -5.9331 } };
const FIX_TIMEOUT_MS = 10_000;
const RETRY_INTERVAL_MS = 20_000;
const CORRUPT_TEXT = '{"formatVersion":1,"da';
const CORRUPT_KEYS = [
  "clock",
  "recents",
  "savedJourneys",
  "savedPlaces",
  "settings",
  "updates",
].map((name) => `thonder:${name}`);

// A purchase needs the install identity, so `buy` has its own test.
const { buy, ...ONLINE_SCREENS } = SCREENS;
const ALL_SCREENS = Object.entries({
  ...ONLINE_SCREENS,
  home: { content: "Choose a destination", open: () => launchApp("/") },
  favourites: { content: "Favourite stops", open: () => launchApp("/favourites") },
  settings: { content: "Maximum walk", open: () => launchApp("/settings") },
  preferences: { content: "Quiet hours", open: () => launchApp("/update-preferences") },
});

function setPermission(status) {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status });
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status });
}

function delayFix(delayMs) {
  setPermission("granted");
  Location.getCurrentPositionAsync.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, delayMs, FIX)),
  );
}

async function expectScreenToOpen(_name, { open, content }) {
  await open();
  expect([hasText(content), countLoadingIndicators()]).toEqual([true, 0]);
}

setUpTestApp();
beforeEach(() => setPermission("denied"));

// The stores read storage until one read succeeds, so these tests follow one device in order.
describe("storage", () => {
  beforeAll(() =>
    AsyncStorage.multiSet([
      ["thonder:favourites", JSON.stringify(favouritesFixture)],
      ["thonder:install", JSON.stringify(walletFixture["thonder:install"])],
      [`thonder:ticket:${ticket.id}`, CORRUPT_TEXT],
      ...CORRUPT_KEYS.map((key) => [key, CORRUPT_TEXT]),
    ]),
  );

  describe("that hangs", () => {
    beforeEach(() => {
      AsyncStorage.isHanging = true;
    });
    afterEach(async () => {
      AsyncStorage.isHanging = false;
      await advanceTime(STORAGE_TIMEOUT_MS);
    });

    it.each([
      ["/stop/sample:bangor", SCREENS.board.content],
      ["/wallet", "Couldn't open your wallet"],
    ])("delays %s by one timeout", async (path, expectedText) => {
      await launchApp(path);
      expect(hasText(expectedText)).toBe(false);
      await advanceTime(STORAGE_TIMEOUT_MS);
      expect([hasText(expectedText), countLoadingIndicators()]).toEqual([true, 0]);
    });
  });

  describe("that cannot be read", () => {
    it.each(ALL_SCREENS)("leaves %s working", expectScreenToOpen);

    it.each([
      ["wallet", "/wallet"],
      ["ticket", `/ticket/${ticket.id}`],
    ])("is reported by %s", async (_name, path) => {
      await launchApp(path);
      expect(hasText("Couldn't open your wallet")).toBe(true);
    });

    it("prevents a purchase under a new install identity", async () => {
      await buy.open();
      expect([hasText(buy.content), hasText("Retry")]).toEqual([false, true]);
    });
  });

  describe("that is corrupt and full", () => {
    beforeEach(async () => {
      AsyncStorage.failingMethods = ["setItem"];
      await AsyncStorage.multiSet([["thonder:queryCache", CORRUPT_TEXT]]);
    });

    it.each([...ALL_SCREENS, ["buy", buy]])("leaves %s working", expectScreenToOpen);

    it("restores the damaged ticket from the server, and says that it is not saved", async () => {
      await launchApp(`/ticket/${ticket.id}`);
      expect([hasText(/^7K2M/), hasText("Couldn't save your wallet")]).toEqual([true, true]);
    });

    it("reports a failed save, and stores everything once there is space", async () => {
      await launchApp("/stop/sample:bangor");
      await pressText("To here");
      await pressText("Botanic");
      expect(hasText(/^Couldn't save that/)).toBe(true);

      AsyncStorage.failingMethods = [];
      await advanceTime(RETRY_INTERVAL_MS);
      const records = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
      const readData = (name) => JSON.parse(new Map(records).get(`thonder:${name}`)).data;
      expect(readData("recents").recents).toMatchObject([{ to: { name: "Bangor" } }]);
      expect(readData("favourites")).toEqual(favouritesFixture.data);
      expect(readData(`ticket:${ticket.id}`).ticket).toEqual(ticket);
      const quarantinedKeys = records
        .filter(([, text]) => text === CORRUPT_TEXT)
        .flatMap(([key]) => /^quarantine:(.*):\d+$/.exec(key)?.[1] ?? []);
      expect(quarantinedKeys.sort()).toEqual([...CORRUPT_KEYS].sort());
    });
  });

  it("warns of an unresolved payment that could not be read at launch", async () => {
    const quote = buildTestQuote();
    await putWalletEntry({
      kind: "purchase",
      id: quote.quoteId,
      quote,
      status: "checking",
      startedAtMs: Date.now(),
    });
    useWalletStore.setState(useWalletStore.getInitialState());
    AsyncStorage.failingMethods = ["getAllKeys"];
    await buy.open();
    expect(hasText("Checking payment")).toBe(false);

    AsyncStorage.failingMethods = [];
    await pressText(buy.content);
    expect(hasText("Pay again anyway")).toBe(true);
  });
});

describe("location", () => {
  beforeEach(() => {
    AsyncStorage.failingMethods = [];
    for (const store of [useLocationStore, usePlanDraftStore, useRecentsStore])
      store.setState(store.getInitialState());
  });

  describe.each([
    ["/", "Choose a start", "Choose a start", "Current location"],
    ["/departures", "Stops in central Belfast", /^Couldn't find you/, "Nearby stops"],
  ])("on %s", (path, deniedText, timeoutText, locatedText) => {
    it("has a fallback when it is denied", async () => {
      await launchApp(path);
      expect([hasText(deniedText), hasText(locatedText), countLoadingIndicators()]).toEqual([
        true,
        false,
        0,
      ]);
    });

    it("times out, and recovers by itself", async () => {
      delayFix(60_000);
      await launchApp(path);
      await advanceTime(FIX_TIMEOUT_MS);
      expect([hasText(timeoutText), countLoadingIndicators()]).toEqual([true, 0]);

      delayFix(0);
      await advanceTime(RETRY_INTERVAL_MS);
      expect([hasText(locatedText), countLoadingIndicators()]).toEqual([true, 0]);
    });
  });

  it("does not delay the map", async () => {
    delayFix(60_000);
    await expectScreenToOpen("tracking", SCREENS.tracking);
  });

  it.each([
    ["opens the results", 5000, /CO₂ saved/],
    ["explains a timeout", 60_000, /^We couldn't use your location/],
  ])("%s after a slow fix", async (_outcome, delayMs, expectedText) => {
    delayFix(delayMs);
    await launchApp("/");
    await pressText("Bangor");
    await advanceTime(1000);
    expect(hasText(/^Finding where you are/)).toBe(true);
    await advanceTime(FIX_TIMEOUT_MS);
    expect([hasText(expectedText), countLoadingIndicators()]).toEqual([true, 0]);
  });

  it.each([5000, 60_000])(
    "leaves a screen open that was opened during a fix of %i ms",
    async (delayMs) => {
      delayFix(delayMs);
      await launchApp("/");
      await pressText("Bangor");
      await pressText("Updates");
      await advanceTime(FIX_TIMEOUT_MS);
      expect(hasText(SCREENS.updates.content)).toBe(true);
    },
  );
});

it("plans from now when the form's time passed while the app was suspended", async () => {
  usePlanDraftStore.setState({
    from: await findPlace("Botanic station"),
    time: "2027-01-12T18:00:00.000Z",
  });
  await launchApp("/stop/sample:bangor");
  await pressText("To here");
  expect(hasText("Today, departing 08:00")).toBe(true);
});
