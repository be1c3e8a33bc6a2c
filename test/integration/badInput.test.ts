import { randomUUID } from "node:crypto";

import { createFunctions, DATASET_FILE_NAME, openDatasetFile } from "@thonder/backend";
import {
  buildEndpointRequest,
  DEFAULT_MAX_BODY_BYTES,
  endpoints,
  errorResponseSchema,
  formatSchemaError,
  HTTP_STATUS_BY_ERROR_CODE,
  ROLES,
} from "@thonder/domain";
import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { logger } from "firebase-functions/logger";
import { RateLimiterMemory } from "rate-limiter-flexible";
import { afterAll, describe, expect, it, vi } from "vitest";

import { PROJECT_ID } from "../../dev/emulatorConfig";
import { createTestLogin } from "../../dev/emulators/createTestLogin";
import { getEmulatorApp } from "../../dev/emulators/getEmulatorApp";
import { createTicketStandIns } from "../../dev/functions/createTicketStandIns";
import { RecordingPushSender } from "../../dev/functions/RecordingPushSender";
import { getTestBundlePath } from "../../dev/launcher/startBackend";
import { SIGNING_KEY_FILE_NAME } from "../../dev/ticketConfig";
import { buildValidRequests, PRIVATE_VALUES } from "../api/buildValidRequests";
import { listRequestVariants } from "../api/listRequestVariants";
import { OVERLAY_CACHE_TTL_MS } from "../support/liveFeeds";
import { serveListeners } from "../support/serveListeners";

const MALFORMED_BODIES = [
  "",
  "{",
  "null",
  "[]",
  `${"[".repeat(15_000)}${"]".repeat(15_000)}`,
  `${'{"from":'.repeat(3000)}0${"}".repeat(3000)}`,
  Buffer.from([0xff, 0xfe, 0x00]),
];
const MALFORMED_URL_SUFFIXES = ["", "/%E0%/..%2F", "?%=%&q=%ED%A0%80&q=b", "?__proto__[q]=1&lat="];

// The Functions emulator is too slow for thousands of requests, so the functions run in this
// process. Their documents go to a separate project, where no trigger fires.
const firebaseApp = initializeApp(getEmulatorApp().options, "badInput");
const firestore = getFirestore(firebaseApp);
firestore.settings({ projectId: `${PROJECT_ID}-${randomUUID().slice(0, 8)}` });
const dataset = openDatasetFile(getTestBundlePath(DATASET_FILE_NAME));
let nowMs = Date.parse("2027-03-24T08:00:00Z");
const clock = { getNowMs: async () => nowMs };

const logEntries = [];
for (const level of ["info", "warn", "error"])
  vi.spyOn(logger, level).mockImplementation((message, fields) => {
    logEntries.push({ level, message, ...fields });
  });
vi.spyOn(RateLimiterMemory.prototype, "consume").mockResolvedValue();
// Against the emulator each verification is a network call, so a token is verified once.
const verifications = {};
vi.spyOn(getAuth(firebaseApp), "verifyIdToken").mockImplementation(
  (idToken) => (verifications[idToken] ??= getAuth(getEmulatorApp()).verifyIdToken(idToken)),
);

const server = await serveListeners(
  createFunctions({
    firebaseApp,
    clock,
    dataset,
    pushSender: new RecordingPushSender(firestore),
    ...createTicketStandIns(firestore, clock, getTestBundlePath(SIGNING_KEY_FILE_NAME)),
  }),
);
afterAll(server.close);

const traveller = await createTestLogin();
const idTokens = { traveller: await traveller.getIdToken() };
for (const role of ROLES) idTokens[role] = await (await createTestLogin(role)).getIdToken();

async function sendRequest(
  name,
  { path = name, method = endpoints[name].method, body },
  idToken = idTokens[endpoints[name].role ?? "traveller"],
) {
  const headers = idToken === null ? {} : { Authorization: `Bearer ${idToken}` };
  const response = await fetch(`${server.url}/${path}`, { method, body, headers });
  return { status: response.status, body: await response.json() };
}

async function callEndpoint(name, request) {
  const { status, body } = await sendRequest(name, buildEndpointRequest(name, request));
  expect(status, `${name}: ${body.message}`).toBe(200);
  return endpoints[name].response.parse(body);
}

/** Returns null for a 200 that satisfies the response schema, and for a well-formed refusal. */
function findContractViolation(name, { status, body }) {
  const { error } = (status === 200 ? endpoints[name].response : errorResponseSchema).safeParse(
    body,
  );
  if (error) return formatSchemaError(error);
  if (status >= 500) return logEntries.findLast(({ level }) => level === "error");
  return status === 200 || status === HTTP_STATUS_BY_ERROR_CODE[body.code] ? null : body;
}

const install = { installId: randomUUID(), installSecret: randomUUID() };
await callEndpoint("registerInstall", install);
idTokens.traveller = await traveller.getIdToken(true);
const validRequests = await buildValidRequests({ callEndpoint, dataset, nowMs, install });

describe.each(Object.entries(endpoints))("%s", (name, endpoint) => {
  const { method, role, maxBodyBytes = DEFAULT_MAX_BODY_BYTES } = endpoint;
  const getErrorCode = async (...parameters) => (await sendRequest(name, ...parameters)).body.code;

  it("refuses a missing or invalid token, and another method", async () => {
    expect(await getErrorCode({}, null)).toBe("unauthenticated");
    expect(await getErrorCode({}, "a.b.c")).toBe("unauthenticated");
    expect(await getErrorCode({ method: "DELETE" })).toBe("method_not_allowed");
  });

  it(`admits ${role ?? "every caller"}`, async () => {
    for (const [callerRole, idToken] of Object.entries(idTokens)) {
      const isForbidden = (await getErrorCode({}, idToken)) === "forbidden";
      expect(isForbidden, callerRole).toBe(role !== undefined && callerRole !== role);
    }
  });

  if (method === "POST") {
    it("refuses a malformed or oversized body", async () => {
      for (const body of MALFORMED_BODIES)
        expect(await getErrorCode({ body })).toBe("invalid_request");
      expect(await getErrorCode({ body: " ".repeat(maxBodyBytes + 1) })).toBe("payload_too_large");
    });
  }

  it("answers malformed URLs and extreme or mistyped fields within the contract", async () => {
    for (const request of validRequests[name]) await callEndpoint(name, request);
    const requests = [
      ...MALFORMED_URL_SUFFIXES.map((suffix) => ({ path: name + suffix })),
      ...validRequests[name]
        .flatMap(listRequestVariants)
        .map((request) => buildEndpointRequest(name, request)),
    ];
    for (const request of requests) {
      const violation = findContractViolation(name, await sendRequest(name, request));
      if (violation) expect.soft({ request, violation }).toBeNull();
    }
  });
});

it("refuses to register an install with the unexpired token of a deleted user", async () => {
  const user = await createTestLogin();
  const idToken = await user.getIdToken();
  const request = buildEndpointRequest("registerInstall", install);
  expect((await sendRequest("registerInstall", request, idToken)).status).toBe(200);
  await user.delete();
  expect((await sendRequest("registerInstall", request, idToken)).status).toBe(401);
});

describe("after all of the requests above", () => {
  it("nothing that was stored breaks a traveller's request", async () => {
    nowMs += OVERLAY_CACHE_TTL_MS;
    for (const [name, { role }] of Object.entries(endpoints))
      if (!role) for (const request of validRequests[name]) await callEndpoint(name, request);
  });

  it("the log holds no warning, search text, position, token or secret", () => {
    expect(new Set(logEntries.map(({ level }) => level))).toEqual(new Set(["info"]));
    const logText = JSON.stringify(logEntries);
    const privateValues = Object.values({ ...PRIVATE_VALUES, ...idTokens, ...install });
    expect(privateValues.filter((value) => logText.includes(value))).toEqual([]);
  });
});
