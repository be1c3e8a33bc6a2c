import "../../test/app/restrictIntlToHermes";
import { setBrightnessAsync } from "expo-brightness";
import { getLastNotificationResponse } from "expo-notifications";
import { act, fireEvent, render, screen } from "expo-router/testing-library";
import { AppRegistry, DeviceEventEmitter, Linking, Modal, Platform } from "react-native";

import { encodePlanSearch } from "@/lib/planLink";
import { routeContext } from "@/routeContext";
import { addFavourite } from "@/store/favouritesStore";
import { loadWallet, putWalletEntry } from "@/store/wallet";

import { buildTicketEntry } from "../../test/app/buildTicketEntry";
import { formatQuery } from "../../test/app/formatQuery";
import { layOutMaps } from "../../test/app/layOutMaps";
import { mockFirebaseProject } from "../../test/app/mockFirebaseProject";
import {
  callFunction,
  disruption,
  findPlace,
  getResponseBody,
  setUpTestFunctions,
  ticket,
} from "../../test/app/testFunctions";
import { waitForResponses } from "../../test/app/waitForResponses";
import { TEST_NOW_MS } from "../../test/tickets/buildTestTicket";

jest.mock("react-native-maps", () => require("../../test/app/reactNativeMapsMock"));
// Jest has no `require.context`.
jest.mock("@/routeContext", () => ({
  routeContext: require("expo-router/testing-library").getMockContext("app"),
}));
jest.mock("expo-constants", () => {
  const actual = jest.requireActual("expo-constants");
  const extra = { firebase: { projectId: "demo-release", apiKey: "test-key" } };
  const expoConfig = { scheme: "thonder", version: "1.2.3", extra };
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});
jest.mock("expo-brightness");
// jest-expo has no Android module for these two.
jest.mock("expo-intent-launcher", () => ({}));
jest.mock("@react-native-community/datetimepicker", () => () => null);
jest.mock("expo-notifications", () => require("../../test/app/expoNotificationsMock"));

let App, fetchMock, search, planParams, itinerary, departure, vehicle;

setUpTestFunctions();
beforeAll(async () => {
  jest.useFakeTimers({ now: TEST_NOW_MS });
  const from = await findPlace("Botanic station");
  const to = await findPlace("Bangor station");
  search = { from, to, time: new Date().toISOString(), modes: ["bus", "rail"] };
  planParams = encodePlanSearch(search);
  [itinerary] = (await getResponseBody("plan", search)).itineraries;
  [departure] = (await getResponseBody("departures", { stopId: "sample:bangor" })).departures;
  [vehicle] = (await getResponseBody("vehicles", { bbox: "-6,54.55,-5.85,54.65" })).vehicles;

  addFavourite(to);
  await loadWallet();
  await putWalletEntry(buildTicketEntry(ticket));
  const registerComponent = jest.spyOn(AppRegistry, "registerComponent");
  require("./index");
  App = registerComponent.mock.calls.find(([name]) => name === "main")[1]();
  routeContext.keys().forEach(routeContext);
}, 300_000);

beforeEach(() => {
  jest.spyOn(console, "error");
  fetchMock = mockFirebaseProject("demo-release", callFunction);
});

afterEach(() => expect(console.error).not.toHaveBeenCalled());

/** Starts the app from the link `thonder://PATH`. */
async function launchApp(path) {
  const url = `thonder://${path}`;
  jest.spyOn(require("expo-linking"), "getLinkingURL").mockReturnValue(url);
  Linking.getInitialURL.mockResolvedValue(url);
  render(<App />);
  await waitForResponses(fetchMock);
  layOutMaps();
  await waitForResponses(fetchMock);
}

/** A phone throws on text outside `Text`, where a browser draws it. */
function listBareStrings(node = screen.toJSON()) {
  if (typeof node === "string") return [node];
  if (node.type === "Text") return [];
  return (Array.isArray(node) ? node : (node.children ?? [])).flatMap((child) =>
    listBareStrings(child),
  );
}

/** For each route file: a link to it, and text of its loaded state. */
const ROUTES = {
  "(tabs)/index": [() => "", "Accessibility"],
  "(tabs)/departures": [() => "departures", /Grand Central/],
  "(tabs)/map": [() => `map?${formatQuery({ vehicleId: vehicle.vehicleId })}`, /Next stop/],
  "(tabs)/updates": [() => "updates", disruption.title],
  "(tabs)/wallet": [() => "wallet", /Bangor/],
  "+not-found": [() => "no-such-screen", /link/],
  about: [() => "about", "Version 1.2.3"],
  buy: [() => "buy?originStationId=sample:botanic&destStationId=sample:bangor", /£\d/],
  favourites: [() => "favourites", /Bangor/],
  "find-line": [() => "find-line", "Done"],
  itinerary: [
    () => `itinerary?${formatQuery({ ...planParams, id: itinerary.id })}`,
    "Buy rail ticket",
  ],
  licence: [
    () => `licence?${formatQuery({ name: "@shopify/flash-list" })}`,
    /^Permission is hereby/,
  ],
  licences: [() => "licences", "react-native"],
  plan: [() => `plan?${formatQuery(planParams)}`, /CO₂/],
  settings: [() => "settings", "About Thonder"],
  "stop/[stopId]": [() => "stop/sample:bangor", /Grand Central/],
  "ticket/[id]": [() => `ticket/${ticket.id}`, "Mark as used"],
  "trip/[tripId]": [
    () => `trip/${encodeURIComponent(departure.tripId)}?serviceDate=${departure.serviceDate}`,
    /Holywood/,
  ],
  "update-preferences": [() => "update-preferences", /alerts/i],
  "update/[id]": [() => `update/${disruption.id}`, disruption.body],
};

describe("the production entry point", () => {
  it("has a case for every route file", () => {
    const routeNames = routeContext.keys().map((key) => key.slice("./".length, -".tsx".length));
    expect(Object.keys(ROUTES).sort()).toEqual(
      routeNames.filter((name) => !name.endsWith("_layout")).sort(),
    );
  });

  it.each(Object.entries(ROUTES))(
    "opens %s from a cold start",
    async (_name, [getPath, expectedText]) => {
      await launchApp(getPath());
      expect(screen.getAllByText(expectedText)).not.toHaveLength(0);
      expect(listBareStrings()).toEqual([]);
    },
  );

  it.each(["plan", "itinerary"])(
    "keeps reserved characters in a place of a link to %s",
    async (route) => {
      const name = "Park & Ride #1 + 100%";
      const params = encodePlanSearch({ ...search, from: { ...search.from, name } });
      await launchApp(`${route}?${formatQuery({ ...params, id: itinerary.id })}`);
      const [, { body }] = fetchMock.mock.calls.find(([url]) => url.endsWith("/plan"));
      expect(JSON.parse(body).from.name).toBe(name);
    },
  );

  it("opens the screen of the notification that launched the app", async () => {
    const content = { data: { href: `/update/${disruption.id}` } };
    getLastNotificationResponse.mockReturnValueOnce({ notification: { request: { content } } });
    await launchApp("");
    expect(screen.getByText(disruption.body)).toBeOnTheScreen();
  });

  it("shows a barcode at full brightness with no connection", async () => {
    fetchMock.mockRejectedValue(new TypeError("Network request failed"));
    await launchApp(`ticket/${ticket.id}`);
    expect(screen.getByRole("img", { name: /barcode/i })).toBeOnTheScreen();
    expect(setBrightnessAsync).toHaveBeenLastCalledWith(1);
  });

  it("focuses the place search once its window shows, and closes it on Back", async () => {
    await launchApp("");
    fireEvent.press(screen.getByRole("button", { name: /^To: / }));
    const getInput = () => screen.queryByPlaceholderText(/stop/i);
    expect(getInput().props.autoFocus).toBe(Platform.OS === "ios");
    fireEvent(screen.UNSAFE_getByType(Modal), "show");
    expect(getInput().props.autoFocus).toBe(true);
    fireEvent(screen.UNSAFE_getByType(Modal), "requestClose");
    await waitForResponses(fetchMock);
    expect(getInput()).toBeNull();
  });

  if (Platform.OS === "android") {
    it("closes the tracking sheet on Back and stays on the map", async () => {
      await launchApp(ROUTES["(tabs)/map"][0]());
      expect(screen.getByText(/Next stop/)).toBeOnTheScreen();
      act(() => DeviceEventEmitter.emit("hardwareBackPress"));
      await waitForResponses(fetchMock);
      expect(screen.queryByText(/Next stop/)).toBeNull();
      expect(screen.getByRole("tab", { name: "Map" })).toBeSelected();
    });
  }
});
