import { afterEach, beforeEach, expect, it, vi } from "vitest";

import { createApiClient } from "./createApiClient";

const PLACES = { datasetVersion: "1", sample: false, places: [] };
const fetchMock = vi.fn(async () => Response.json(PLACES));
const getIdToken = vi.fn(async (forceRefresh) => (forceRefresh ? "fresh" : "cached"));
const onServerTime = vi.fn();
const api = createApiClient({ functionsUrl: "https://functions.test", getIdToken }, onServerTime);
const searchPlaces = () => api.call("places", { q: "bangor" });

beforeEach(() => {
  vi.resetAllMocks();
  vi.stubGlobal("fetch", fetchMock);
});
afterEach(() => {
  vi.useRealTimers();
});

it("escapes text and rounds a position in the URL", async () => {
  await api.call("places", { q: "a&b=c", lat: 54.59661, lon: -5.93512 });
  const [url, { headers }] = fetchMock.mock.lastCall;
  expect(url).toBe("https://functions.test/places?q=a%26b%3Dc&lat=54.6&lon=-5.94");
  expect(headers.Authorization).toBe("Bearer cached");
});

it("reports the server's time", async () => {
  const time = "2027-01-13T08:00:00.000Z";
  fetchMock.mockResolvedValue(Response.json(PLACES, { headers: { "X-Server-Time": time } }));
  await searchPlaces();
  expect(onServerTime.mock.lastCall[0].serverTimeMs).toBe(Date.parse(time));
});

it("retries a 401 once with a refreshed token", async () => {
  fetchMock.mockImplementation(async () =>
    Response.json({ code: "unauthenticated", message: "" }, { status: 401 }),
  );
  await expect(searchPlaces()).rejects.toMatchObject({ code: "unauthenticated" });
  expect(fetchMock.mock.calls.map(([, { headers }]) => headers.Authorization)).toEqual([
    "Bearer cached",
    "Bearer fresh",
  ]);
});

it.each([
  [400, '{"code":"same_place","message":""}', { kind: "refused", code: "same_place" }],
  [503, '{"code":"unavailable","message":""}', { kind: "server", code: "unavailable" }],
  [502, "Bad Gateway", { kind: "server" }],
  [200, "<html>Wi-Fi login</html>", { kind: "invalidResponse" }],
  [403, "<html>Blocked</html>", { kind: "invalidResponse" }],
  [200, '{"places":1}', { kind: "invalidResponse" }],
])("classifies status %i with body %s", async (status, body, expected) => {
  fetchMock.mockResolvedValue(new Response(body, { status }));
  await expect(searchPlaces()).rejects.toMatchObject(expected);
});

it.each([
  ["sign-in", getIdToken],
  ["the request", fetchMock],
])("reports a failure of %s as offline, and a stall as a timeout after 10 s", async (_, step) => {
  step.mockRejectedValueOnce(new TypeError("Network request failed"));
  await expect(searchPlaces()).rejects.toMatchObject({ kind: "offline" });

  vi.useFakeTimers();
  step.mockReturnValueOnce(new Promise(() => {}));
  const onError = vi.fn();
  searchPlaces().catch(onError);
  await vi.advanceTimersByTimeAsync(9999);
  expect(onError).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(onError.mock.lastCall[0].kind).toBe("timeout");
});
