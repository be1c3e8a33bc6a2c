import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, getMockContext, renderRouter, screen } from "expo-router/testing-library";
import { ActivityIndicator } from "react-native";

import { GoogleMapView } from "@/adapters/google-map/GoogleMapView";
import { AppProviders } from "@/components/shell/AppProviders";
import { Skeleton } from "@/components/ui";

import { buildTestQuote, buildTestTicket, TEST_NOW_MS } from "../tickets/buildTestTicket";
import { buildDisruption } from "../updates/buildDisruption";
import { createTestServices } from "./createTestServices";
import { startSampleFunctions } from "./startSampleFunctions";

jest.mock("react-native-maps", () => require("./reactNativeMapsMock"));
jest.mock("expo-crypto", () => require("node:crypto"));

/** Shorter than the request timeout, so that no response arrives too late. */
const TIME_STEP_MS = 5000;

export const ticket = buildTestTicket();
export const disruption = buildDisruption();

const STAMP = { datasetVersion: "1", sample: true };

/** The responses of the functions that need Firestore. */
const STORED_BODIES = {
  ticket,
  registerInstall: {},
  updateSubscription: {},
  disruptions: { ...STAMP, disruptions: [disruption], reportedServiceTypes: ["cityBus"] },
};

let functions;

export async function callFunction(name, input) {
  if (name === "quote") {
    const { prices } = (await functions.call("fare", input)).body.fare;
    const quote = buildTestQuote({ amountMinor: prices[input.passenger][input.type] });
    return { status: 200, body: { ...STAMP, ...quote } };
  }
  return name in STORED_BODIES
    ? { status: 200, body: STORED_BODIES[name] }
    : functions.call(name, input);
}

/** A test injects a fault by replacing the implementation of either mock. */
export const backend = { getIdToken: jest.fn(), respond: jest.fn() };

export function restoreBackend() {
  backend.getIdToken.mockImplementation(async (forceRefresh) =>
    forceRefresh ? "refreshed-token" : "cached-token",
  );
  backend.respond.mockImplementation(callFunction);
}

async function fetchFromBackend(url, request) {
  const { pathname, searchParams } = new URL(url);
  const input = request.body ? JSON.parse(request.body) : Object.fromEntries(searchParams);
  const response = await backend.respond(pathname.split("/")[1], input, request.headers);
  return { headers: new Map(), text: async () => JSON.stringify(response.body), ...response };
}

/** Runs responses and short timers until the app makes no further request. */
export async function waitUntilIdle() {
  const { mock } = backend.respond;
  let requestCount;
  do {
    requestCount = mock.calls.length;
    await act(() => Promise.allSettled(mock.results.map(({ value }) => value)));
    for (let step = 0; step < 3; step++) await act(() => jest.advanceTimersByTimeAsync(20));
  } while (mock.calls.length > requestCount);
}

export async function advanceTime(durationMs) {
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= TIME_STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(remainingMs, TIME_STEP_MS)));
    await waitUntilIdle();
  }
}

/** Renders every route file, and opens `path` as on a cold start. */
export async function launchApp(path) {
  const services = createTestServices({
    backend: { functionsUrl: "https://functions.test", getIdToken: backend.getIdToken },
    MapView: GoogleMapView,
    paymentGateway: { pay: async () => "test-approved" },
  });
  const wrapper = ({ children }) => <AppProviders services={services}>{children}</AppProviders>;
  renderRouter("app", { initialUrl: path, wrapper });
  await waitUntilIdle();
  for (const map of screen.queryAllByTestId("live-map"))
    fireEvent(map, "layout", { nativeEvent: { layout: { width: 390, height: 700 } } });
  await waitUntilIdle();
}

export async function pressText(text) {
  fireEvent.press(screen.getAllByText(text)[0]);
  await waitUntilIdle();
}

export function hasText(text) {
  return screen.queryAllByText(text).length > 0;
}

export function countLoadingIndicators() {
  return [Skeleton, ActivityIndicator].flatMap((type) => screen.UNSAFE_queryAllByType(type)).length;
}

/** Registers the hooks that give each test a working backend, an empty query cache and 08:00. */
export function setUpTestApp() {
  beforeAll(() => {
    functions = startSampleFunctions();
    // With a cold cache, transforming the routes takes longer than one test may.
    const routes = getMockContext("app");
    routes.keys().forEach(routes);
  }, 300_000);
  afterAll(() => functions.stop());
  beforeEach(async () => {
    jest.useFakeTimers({ now: TEST_NOW_MS });
    globalThis.fetch = fetchFromBackend;
    backend.respond.mockClear();
    restoreBackend();
    await AsyncStorage.removeItem("thonder:queryCache");
  });
}
