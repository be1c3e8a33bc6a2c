import { onlineManager } from "@tanstack/react-query";
import { LIVE_DATA_EXPIRY_MS, MINUTE_MS, REQUEST_TIMEOUT_MS } from "@thonder/domain";
import { act, fireEvent, screen } from "expo-router/testing-library";

import { pinJourney } from "@/features/saved-journeys/lib/pinJourney";
import { addFavourite, useFavouritesStore } from "@/store/favouritesStore";
import { useRecentsStore } from "@/store/recentsStore";
import { useSavedJourneysStore } from "@/store/savedJourneysStore";
import { deleteWalletEntry, loadWallet, putWalletEntry } from "@/store/wallet";

import { advanceTimers } from "../../../test/app/advanceTimers";
import { buildTicketEntry } from "../../../test/app/buildTicketEntry";
import {
  advanceTime,
  backend,
  countLoadingIndicators,
  hasText,
  launchApp,
  pressText,
  restoreBackend,
  setUpTestApp,
  waitUntilIdle,
} from "../../../test/app/testApp";
import { callFunction, findPlace, ticket } from "../../../test/app/testFunctions";
import { planTestJourney, SCREENS } from "../../../test/app/testScreens";

const RECOVERY_INTERVAL_MS = 15_000;

const NETWORK_ERROR = new TypeError("Network request failed");
const respondWith = (status, text) => backend.respond.mockResolvedValue({ status, text });

/** Each fault with its title. Consecutive titles differ, so that a change is observable. */
const FAULTS = [
  ["no connection", "You're offline", () => backend.respond.mockRejectedValue(NETWORK_ERROR)],
  ["503", "Something went wrong", () => respondWith(503, async () => "Service Unavailable")],
  ["cut response", "You're offline", () => respondWith(200, () => Promise.reject(NETWORK_ERROR))],
  ["Wi-Fi login page", "Can't reach Thonder", () => respondWith(200, async () => "<p>Log in</p>")],
  ["failed sign-in", "You're offline", () => backend.getIdToken.mockRejectedValue(new Error())],
  ["timeout", "That took too long", () => respondWith(200, () => new Promise(() => {}))],
];

async function openWithTicket(path, fields = {}) {
  await loadWallet();
  await putWalletEntry(buildTicketEntry({ ...ticket, ...fields }));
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
  savedJourneyCard: { content: "Botanic to Bangor", open: () => openWithSavedJourney(() => "/") },
  savedJourney: {
    content: "Buy rail ticket",
    open: () => openWithSavedJourney((id) => `/itinerary?saved=${id}`),
  },
  wallet: { content: "Show barcode", open: () => openWithTicket("/wallet") },
  ticket: { content: /^7K2M/, open: () => openWithTicket(`/ticket/${ticket.id}`) },
};

const LOADED = { hasContent: true, offersRetry: false, indicatorCount: 0 };
const STALE = { hasContent: true, offersRetry: true };
const LAST_UPDATED = /^Last updated 08:\d\d/;
const FAILED = { hasContent: false, offersRetry: true, indicatorCount: 0 };

function getScreenState(content) {
  return {
    hasContent: hasText(content),
    offersRetry: hasText("Retry"),
    indicatorCount: countLoadingIndicators(),
  };
}

/** Advances time until `isDone`, for at most the longest poll interval plus a request timeout. */
async function advanceUntil(isDone) {
  for (let step = 0; step < 16 && !isDone(); step++) await advanceTime(5000);
}

/** Injects each fault in turn, and expects `expectedState` once the screen has retried by itself. */
async function expectEachFault(content, expectedState) {
  for (const [fault, title, injectFault] of FAULTS) {
    restoreBackend();
    injectFault();
    await advanceUntil(() => hasText(title));
    expect({ fault, hasTitle: hasText(title), ...getScreenState(content) }).toMatchObject({
      fault,
      hasTitle: true,
      ...expectedState,
    });
  }
}

async function expectRecovery(content) {
  restoreBackend();
  await advanceTime(REQUEST_TIMEOUT_MS + 2 * RECOVERY_INTERVAL_MS);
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
  useRecentsStore.setState({ recents: [] });
  useSavedJourneysStore.setState({ journeys: [] });
  await deleteWalletEntry(ticket.id);
  onlineManager.setOnline(true);
});

describe.each(Object.entries(SCREENS))("%s", (_name, { open, content, polls }) => {
  it("explains each fault, recovers by itself and then keeps its data", async () => {
    backend.respond.mockRejectedValue(NETWORK_ERROR);
    await open();
    await expectEachFault(content, FAILED);
    await expectRecovery(content);

    if (!polls) return;
    await expectEachFault(content, STALE);
    expect(hasText(LAST_UPDATED)).toBe(true);
    await expectRecovery(content);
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

it.each(Object.entries(OFFLINE_SCREENS))(
  "%s opens offline, and survives each fault",
  async (_name, { open, content }) => {
    backend.respond.mockRejectedValue(NETWORK_ERROR);
    await open();
    for (const [fault, , injectFault] of FAULTS) {
      injectFault();
      await advanceUntil(() => hasText("Retry"));
      expect({
        fault,
        hasUpdateTime: hasText(LAST_UPDATED),
        ...getScreenState(content),
      }).toMatchObject({
        fault,
        hasUpdateTime: true,
        ...STALE,
      });
      await expectRecovery(content);
    }
  },
);

it.each(Object.entries(OFFLINE_SCREENS))(
  "%s keeps its update time while a retry hangs",
  async (_name, { open }) => {
    backend.respond.mockRejectedValue(NETWORK_ERROR);
    await open();
    respondWith(200, () => new Promise(() => {}));
    await pressText("Retry");
    expect(hasText(LAST_UPDATED)).toBe(true);
  },
);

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

it("stops the spinner of a pending ticket while offline, and confirms it later", async () => {
  backend.respond.mockRejectedValue(NETWORK_ERROR);
  await openWithTicket(`/ticket/${ticket.id}`, { status: "pending", barcodePayload: "" });
  expect(getScreenState("Mark as used")).toEqual(FAILED);
  restoreBackend();
  await advanceTime(RECOVERY_INTERVAL_MS);
  expect(getScreenState("Mark as used")).toEqual(LOADED);
});

it("opens a result offline, long after a failed search for later ones", async () => {
  await SCREENS.results.open();
  backend.respond.mockRejectedValue(NETWORK_ERROR);
  await pressText("Later");
  await advanceTimers(10 * MINUTE_MS);
  await pressText(SCREENS.results.content);
  expect(hasText("Save to recents")).toBe(true);
});

it("keeps the results after a failed Refresh, and then plans from the new time", async () => {
  await SCREENS.results.open();
  backend.respond.mockRejectedValue(NETWORK_ERROR);
  await advanceTime(2 * MINUTE_MS);
  fireEvent.press(screen.getByLabelText("Refresh"));
  await waitUntilIdle();
  expect(getScreenState(SCREENS.results.content)).toMatchObject(STALE);
  await expectRecovery(SCREENS.results.content);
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
    await advanceTimers(LIVE_DATA_EXPIRY_MS);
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
