import { ApiError } from "@thonder/domain";
import { describe, expect, it, onTestFinished, vi } from "vitest";

import { serveListeners } from "../../../../test/support/serveListeners";
import { createRequestListener } from "./createRequestListener";

const CALLERS = {
  alice: { uid: "alice", claims: {} },
  bob: { uid: "bob", claims: { operator: "true" } },
  operator: { uid: "operator", claims: { operator: true } },
};

async function startEndpoint(name, handler = (request) => request) {
  const logEntries = [];
  const log = (...entry) => logEntries.push(entry);
  const verifyIdToken = vi.fn(async (idToken) => CALLERS[idToken] ?? null);
  const listener = createRequestListener(name, handler, {
    clock: { getNowMs: async () => 0 },
    logger: { info: log, warn: log, error: log },
    verifyIdToken,
  });
  const server = await serveListeners({ [name]: listener });
  onTestFinished(server.close);
  const sendRequest = (suffix, { idToken = "alice", ...init } = {}) =>
    fetch(`${server.url}/${name}${suffix}`, {
      ...init,
      headers: { ...init.headers, ...(idToken && { Authorization: `Bearer ${idToken}` }) },
    });
  return { sendRequest, logEntries, verifyIdToken };
}

async function readRefusal(responsePromise) {
  const response = await responsePromise;
  return `${response.status} ${(await response.json()).code}`;
}

describe("createRequestListener", () => {
  it("passes the validated request to the handler and reports the server time", async () => {
    const { sendRequest } = await startEndpoint("places");
    const response = await sendRequest("?q=%20st+anne%3F&lat=54.6");
    expect(await response.json()).toEqual({ q: "st anne?", lat: 54.6, scope: "all" });
    expect(response.headers.get("X-Server-Time")).toBe("1970-01-01T00:00:00.000Z");
  });

  it.each([
    [null, "401 unauthenticated"],
    ["unknown", "401 unauthenticated"],
    ["alice", "403 forbidden"],
    ["bob", "403 forbidden"],
    ["operator", "400 invalid_request"],
  ])("checks token %s and its role before the body", async (idToken, expected) => {
    const { sendRequest } = await startEndpoint("refundTicket");
    expect(await readRefusal(sendRequest("", { idToken, method: "POST", body: "{" }))).toBe(
      expected,
    );
  });

  it("checks revocation on an endpoint with a role", async () => {
    const { sendRequest, verifyIdToken } = await startEndpoint("refundTicket");
    await sendRequest("", { idToken: "operator", method: "POST" });
    expect(verifyIdToken).toHaveBeenCalledWith("operator", { checkRevoked: true });
  });

  it("refuses a wrong method and an oversized body", async () => {
    const { sendRequest } = await startEndpoint("plan");
    expect((await sendRequest("")).headers.get("Allow")).toBe("POST");
    expect(await readRefusal(sendRequest(""))).toBe("405 method_not_allowed");
    expect(await readRefusal(sendRequest("", { method: "POST", body: "[".repeat(40_000) }))).toBe(
      "413 payload_too_large",
    );
  });

  it("names the invalid field", async () => {
    const { sendRequest } = await startEndpoint("places");
    expect((await (await sendRequest("?q=bangor&lat=91")).json()).message).toMatch(/^lat: /);
  });

  it("limits the rate of each caller separately", async () => {
    const { sendRequest } = await startEndpoint("network");
    for (let count = 0; count < 300; count++) await (await sendRequest("")).text();
    const response = await sendRequest("");
    expect(response.status).toBe(429);
    expect(Number(response.headers.get("Retry-After"))).toBeGreaterThan(0);
    expect((await sendRequest("", { idToken: "bob" })).status).toBe(200);
  });

  it("keeps request values out of the log and out of a 500 response", async () => {
    const { sendRequest, logEntries } = await startEndpoint("places", ({ q, lat }) => {
      throw new TypeError(`cannot search ${q} near ${lat}`);
    });
    const response = await sendRequest("?q=stranmillis&lat=54.58");
    expect(response.status).toBe(500);
    const output = JSON.stringify([logEntries, await response.json()]);
    expect(output).toContain("TypeError");
    expect(output).not.toMatch(/stranmillis|54\.58|alice/);
  });

  it("maps an ApiError to its status, and logs its code", async () => {
    const { sendRequest, logEntries } = await startEndpoint("network", () =>
      Promise.reject(new ApiError("same_place", "")),
    );
    expect(await readRefusal(sendRequest(""))).toBe("400 same_place");
    expect(logEntries).toMatchObject([["request completed", { status: 400, code: "same_place" }]]);
  });

  it.each([
    ["gzip, br", "gzip"],
    ["identity", null],
  ])("answers Accept-Encoding %s with %s", async (acceptEncoding, expected) => {
    const body = { text: "a".repeat(2000) };
    const { sendRequest } = await startEndpoint("network", () => body);
    const response = await sendRequest("", { headers: { "Accept-Encoding": acceptEncoding } });
    expect(response.headers.get("Content-Encoding")).toBe(expected);
    expect(await response.json()).toEqual(body);
  });
});
