import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, getMockContext, renderRouter, screen } from "expo-router/testing-library";
import { ActivityIndicator } from "react-native";

import { GoogleMapView } from "@/adapters/google-map/GoogleMapView";
import { AppProviders } from "@/components/shell/AppProviders";
import { Skeleton } from "@/components/ui";

import { TEST_NOW_MS } from "../tickets/buildTestTicket";
import { advanceTimers } from "./advanceTimers";
import { createTestServices } from "./createTestServices";
import { layOutMaps } from "./layOutMaps";
import { parseFunctionRequest } from "./parseFunctionRequest";
import { callFunction, setUpTestFunctions } from "./testFunctions";
import { waitForResponses } from "./waitForResponses";

jest.mock("react-native-maps", () => require("./reactNativeMapsMock"));
jest.mock("expo-crypto", () => require("node:crypto"));

/** Shorter than the request timeout, so that no response arrives too late. */
const TIME_STEP_MS = 5000;

/** A test injects a fault by replacing the implementation of either mock. */
export const backend = { getIdToken: jest.fn(), respond: jest.fn() };

export function restoreBackend() {
  backend.getIdToken.mockImplementation(async (forceRefresh) =>
    forceRefresh ? "refreshed-token" : "cached-token",
  );
  backend.respond.mockImplementation(callFunction);
}

async function fetchFromBackend(url, request) {
  const { name, input } = parseFunctionRequest(url, request);
  const response = await backend.respond(name, input, request.headers);
  return { headers: new Map(), text: async () => JSON.stringify(response.body), ...response };
}

export function waitUntilIdle() {
  return waitForResponses(backend.respond);
}

export async function advanceTime(durationMs) {
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= TIME_STEP_MS) {
    await advanceTimers(Math.min(remainingMs, TIME_STEP_MS));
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
  layOutMaps();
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
  setUpTestFunctions();
  beforeAll(() => {
    // With a cold cache, transforming the routes takes longer than one test may.
    const routes = getMockContext("app");
    routes.keys().forEach(routes);
  }, 300_000);
  beforeEach(async () => {
    jest.useFakeTimers({ now: TEST_NOW_MS });
    globalThis.fetch = fetchFromBackend;
    restoreBackend();
    await AsyncStorage.removeItem("thonder:queryCache");
  });
}
