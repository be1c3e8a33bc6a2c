import { onlineManager } from "@tanstack/react-query";
import { LIVE_DATA_EXPIRY_MS, MINUTE_MS, REQUEST_TIMEOUT_MS } from "@thonder/domain";
import { act, fireEvent, screen } from "expo-router/testing-library";

import { pinJourney } from "@/features/saved-journeys/lib/pinJourney";
import { addFavourite, useFavouritesStore } from "@/store/favouritesStore";
import { useSavedJourneysStore } from "@/store/savedJourneysStore";
import { deleteWalletEntry, loadWallet, putWalletEntry } from "@/store/wallet";

import {
  advanceTime,
  backend,
  callFunction,
  countLoadingIndicators,
  hasText,
  launchApp,
  pressText,
  restoreBackend,
  setUpTestApp,
  ticket,
  waitUntilIdle,
} from "../../../test/app/testApp";
import { findPlace, planTestJourney, SCREENS } from "../../../test/app/testScreens";

const RECOVERY_INTERVAL_MS = 15_000;

const NETWORK_ERROR = new TypeError("Network request failed");
const respondWith = (status, text) => backend.respond.mockResolvedValue({ status, text });

/** Each fault with the words that explain it. */
const FAULTS = [
  ["no connection", "You're offline", () => backend.respond.mockRejectedValue(NETWORK_ERROR)],
  [
    "a connection lost in mid-response",
    "You're offline",
    () => respondWith(200, () => Promise.reject(NETWORK_ERROR)),
  ],
  [
    "a failed sign-in",
    "You're offline",
    () => backend.getIdToken.mockRejectedValue(new Error("auth/internal-error")),
  ],
  ["a timeout", "That took too long", () => respondWith(200, () => new Promise(() => {}))],
  ["a 503", "Something went wrong", () => respondWith(503, async () => "Service Unavailable")],
  [
    "a Wi-Fi login page",
    "Can't reach Thonder",
    () => respondWith(200, async () => "<h1>Log in</h1>"),
  ],
];

async function openWithTicket(path) {
  await loadWallet();
  await putWalletEntry({
    kind: "ticket",
    id: ticket.id,
    ticket,
    updatedAtMs: Date.now(),
    markedUsedAt: null,
  });
  await launchApp(path);
}

async function openWithSavedJourney(getPath) {
  const { request, itinerary } = await planTestJourney();
  await pinJourney(request, itinerary);
  await launchApp(getPath(encodeURIComponent(itinerary.id)));
}

/** The screens whose `content` comes from a device record. */
const OFFLINE_SCREENS = {
  favourites: {
    content: "Favourite stops",
    async open() {
      addFavourite(await findPlace("Bangor station"));
      await launchApp("/");
    },
  },
  savedJourneyCard: { content: /^Leave (in|now)/, open: () => openWithSavedJourney(() => "/") },
  savedJourney: {
    content: "Buy rail ticket",
    open: () => openWithSavedJourney((id) => `/itinerary?saved=${id}`),
  },
  wallet: { content: "Show barcode", open: () => openWithTicket("/wallet") },
  ticket: { content: /^7K2M/, open: () => openWithTicket(`/ticket/${ticket.id}`) },
};

const LOADED = { hasContent: true, offersRetry: false, indicatorCount: 0 };

function getScreenState(content) {
  return {
    hasContent: hasText(content),
    offersRetry: hasText("Retry"),
    indicatorCount: countLoadingIndicators(),
  };
}

/** Stops after the longest poll interval and a timeout. */
async function advanceUntilRetry() {
  for (let step = 0; step < 5 && !hasText("Retry"); step++) await advanceTime(15_000);
}

async function expectStaleContentAndRecovery(content) {
  await advanceUntilRetry();
  expect(getScreenState(content)).toMatchObject({ hasContent: true, offersRetry: true });
  expect(hasText(/^Last updated 08:0\d/)).toBe(true);

  restoreBackend();
  await advanceTime(2 * RECOVERY_INTERVAL_MS);
  expect(getScreenState(content)).toEqual(LOADED);
}

/** Passes the body of each response through `JSON.parse` with `reviver`. */
function reviveResponses(reviver) {
  backend.respond.mockImplementation(async (name, input) => {
    const { status, body } = await callFunction(name, input);
    return { status, body: JSON.parse(JSON.stringify(body), reviver) };
  });
}

setUpTestApp();
beforeEach(async () => {
  useFavouritesStore.setState({ favourites: [] });
  useSavedJourneysStore.setState({ journeys: [] });
  await deleteWalletEntry(ticket.id);
  onlineManager.setOnline(true);
});

describe.each(Object.entries(SCREENS))("%s", (_name, { open, content, polls }) => {
  it.each(FAULTS)("explains %s and recovers by itself", async (_fault, title, injectFault) => {
    injectFault();
    await open();
    await advanceTime(REQUEST_TIMEOUT_MS);
    expect(getScreenState(content)).toEqual({ ...LOADED, hasContent: false, offersRetry: true });
    expect(hasText(title)).toBe(true);

    restoreBackend();
    await advanceTime(RECOVERY_INTERVAL_MS);
    expect(getScreenState(content)).toEqual(LOADED);

    if (!polls) return;
    injectFault();
    await expectStaleContentAndRecovery(content);
  });

  it("loads on Retry, and replaces an expired token on the way", async () => {
    backend.respond.mockRejectedValue(NETWORK_ERROR);
    await open();
    backend.respond.mockImplementation(async (name, input, { Authorization }) =>
      Authorization === "Bearer refreshed-token"
        ? callFunction(name, input)
        : { status: 401, body: { code: "unauthenticated", message: "ID token has expired" } },
    );
    await pressText("Retry");
    expect(getScreenState(content)).toEqual(LOADED);
  });
});

describe.each(Object.entries(OFFLINE_SCREENS))("%s", (_name, { open, content }) => {
  it.each(FAULTS)(
    "opens despite %s and recovers by itself",
    async (_fault, _title, injectFault) => {
      injectFault();
      await open();
      expect(hasText(content)).toBe(true);
      await expectStaleContentAndRecovery(content);
    },
  );
});

it.each(["results", "itinerary", "board", "tracking", "updates", "buy"])(
  "%s reports a dropped connection before any request fails",
  async (name) => {
    await SCREENS[name].open();
    for (const isOnline of [false, true]) {
      act(() => onlineManager.setOnline(isOnline));
      await waitUntilIdle();
      expect(hasText("You're offline")).toBe(!isOnline);
    }
  },
);

it("keeps the results after a failed Refresh, and then plans from the new time", async () => {
  await SCREENS.results.open();
  backend.respond.mockRejectedValue(NETWORK_ERROR);
  await advanceTime(2 * MINUTE_MS);
  fireEvent.press(screen.getByLabelText("Refresh"));
  await waitUntilIdle();
  await expectStaleContentAndRecovery(SCREENS.results.content);
  expect(hasText("Today, departing 08:02")).toBe(true);
});

it.each(["results", "itinerary", "sharedJourney", "board", "trip"])(
  "%s stops showing a prediction that cannot be refreshed",
  async (name) => {
    reviveResponses(function (key, value) {
      if (key === "expectedDepart") return this.depart;
      return key === "expected" ? this.scheduled : value;
    });
    await SCREENS[name].open();
    expect(hasText(/On time/)).toBe(true);

    backend.respond.mockRejectedValue(NETWORK_ERROR);
    await advanceTime(LIVE_DATA_EXPIRY_MS + 10_000);
    expect([hasText(/On time/), hasText(SCREENS[name].content)]).toEqual([false, true]);
  },
);

describe.each([
  ["results", "itineraries"],
  ["board", "departures"],
])("%s with an expired rail feed", (name, listField) => {
  it.each([true, false])("says that there is no rail timetable (empty: %s)", async (isEmpty) => {
    const emptyFields = isEmpty && { [listField]: [], reason: "no_timetable" };
    reviveResponses((key, value) =>
      key === "" && listField in value
        ? { ...value, ...emptyFields, modesWithoutTimetable: ["rail"] }
        : value,
    );
    await SCREENS[name].open();
    expect(hasText("No rail timetable for this date yet")).toBe(true);
  });
});
