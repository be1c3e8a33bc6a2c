import { DAY_MS, endpoints, formatInstant } from "@thonder/domain";
import { beforeAll, describe, expect, it } from "vitest";

import { createTestLogin } from "../../dev/emulators/createTestLogin";
import { callFunction } from "../support/callFunction";
import { advanceToNextTestDay } from "../support/serverClock";

let user;
let startMs;
let request;

beforeAll(async () => {
  user = await createTestLogin();
  startMs = await advanceToNextTestDay();
  const findPlace = async (q) => (await callFunction(user, "places", { q })).body.places[0];
  request = {
    from: await findPlace("botanic"),
    to: await findPlace("bangor"),
    time: formatInstant(startMs),
  };
});

describe("plan", () => {
  it("returns six itineraries that satisfy the contract, marked as sample data", async () => {
    const { status, body } = await callFunction(user, "plan", request);
    expect(status).toBe(200);
    expect(endpoints.plan.response.parse(body)).toEqual(body);
    expect(body.itineraries).toHaveLength(6);
    expect(body.sample).toBe(true);
  });

  it.each([
    ["no token", null],
    ["an invalid token", { getIdToken: async () => "a.b.c" }],
  ])("refuses %s", async (_description, caller) => {
    expect(await callFunction(caller, "plan", request)).toMatchObject({
      status: 401,
      body: { code: "unauthenticated" },
    });
  });

  it.each([
    ["invalid_request", () => ({ time: "tomorrow" })],
    ["same_place", () => ({ to: request.from })],
    ["date_too_far", () => ({ time: formatInstant(startMs + 61 * DAY_MS) })],
  ])("refuses with %s", async (code, getOverrides) => {
    expect(await callFunction(user, "plan", { ...request, ...getOverrides() })).toMatchObject({
      status: 400,
      body: { code },
    });
  });

  it("plans exactly 60 days ahead", async () => {
    const { body } = await callFunction(user, "plan", {
      ...request,
      time: formatInstant(startMs + 60 * DAY_MS),
    });
    expect(body.itineraries).not.toHaveLength(0);
  });

  it("gives a reason for a point outside the network", async () => {
    const to = {
      id: "pin",
      kind: "address",
      name: "Paris",
      lat: 48.86,
      lon: 2.35,
      operatorCodes: [],
      stepFree: null,
    };
    expect((await callFunction(user, "plan", { ...request, to })).body).toMatchObject({
      itineraries: [],
      reason: "outside_network",
      reasonField: "to",
    });
  });
});
