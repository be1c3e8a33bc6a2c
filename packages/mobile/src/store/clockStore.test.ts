import { HOUR_MS, MINUTE_MS } from "@thonder/domain";
import { beforeEach, expect, it, vi } from "vitest";

import { memoryAsyncStorage } from "../../../../test/fakes/memoryAsyncStorage";
import { getNowMs, recordServerTime, setClockJumpDetection } from "./clockStore";

vi.mock("@react-native-async-storage/async-storage", () => ({ default: memoryAsyncStorage }));

const SERVER_TIME_MS = Date.parse("2027-01-13T08:00:00Z");

beforeEach(() => {
  vi.useFakeTimers();
  vi.setSystemTime(SERVER_TIME_MS + 20 * MINUTE_MS);
  setClockJumpDetection(true);
  recordServerTime({ serverTimeMs: SERVER_TIME_MS, roundTripMs: 50 });
});

it("corrects a device clock that is 20 minutes fast", () => {
  vi.advanceTimersByTime(5 * MINUTE_MS);
  expect(getNowMs()).toBe(SERVER_TIME_MS + 5 * MINUTE_MS);
});

it("drops the correction when the device clock is set", () => {
  vi.setSystemTime(SERVER_TIME_MS);
  expect(getNowMs()).toBe(SERVER_TIME_MS);
});

it("keeps the correction across sleep, when the monotonic clock stops", () => {
  setClockJumpDetection(false);
  vi.setSystemTime(Date.now() + HOUR_MS);
  setClockJumpDetection(true);
  expect(getNowMs()).toBe(SERVER_TIME_MS + HOUR_MS);
});

it("does not move backwards for a slow response", () => {
  recordServerTime({ serverTimeMs: SERVER_TIME_MS - 6000, roundTripMs: 8000 });
  expect(getNowMs()).toBe(SERVER_TIME_MS);
});
