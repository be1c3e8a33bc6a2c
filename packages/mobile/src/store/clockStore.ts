import { REQUEST_TIMEOUT_MS, SECOND_MS } from "@thonder/domain";
import { z } from "zod";

import type { ServerTimeSample } from "@/api/createApiClient";

import { createPersistedStore } from "./persistence/createPersistedStore";

const OFFSET_TOLERANCE_MS = SECOND_MS;
const MIN_JUMP_MS = 10 * SECOND_MS;

const store = createPersistedStore({
  name: "clock",
  formatVersion: 1,
  schema: z.object({ offsetMs: z.int() }),
  initialState: { offsetMs: 0 },
});

/** `offsetMs` is server time minus device time. */
export const useClockStore = store.useStore;
export const loadClock = store.load;

/** Constant for as long as the device clock runs steadily and the device stays awake. */
function getClockOriginMs(): number {
  return Date.now() - performance.now();
}

let clockOriginMs = getClockOriginMs();
let isJumpDetectionEnabled = true;

/** The monotonic clock stops during sleep, so a jump is detectable only in the foreground. */
export function setClockJumpDetection(isEnabled: boolean): void {
  isJumpDetectionEnabled = isEnabled;
  clockOriginMs = getClockOriginMs();
}

function hasClockJumped(): boolean {
  return isJumpDetectionEnabled && Math.abs(getClockOriginMs() - clockOriginMs) > MIN_JUMP_MS;
}

function setOffset(offsetMs: number): void {
  clockOriginMs = getClockOriginMs();
  void store.update(() => ({ offsetMs }), { silent: true });
}

/** Converts a reading of the device clock, such as a query's `dataUpdatedAt`, to server time. */
export function correctDeviceTime(deviceTimeMs: number): number {
  if (!hasClockJumped()) return deviceTimeMs + store.useStore.getState().offsetMs;
  // Deferred, since a render may be reading the clock.
  queueMicrotask(() => {
    if (hasClockJumped()) setOffset(0);
  });
  return deviceTimeMs;
}

export function getNowMs(): number {
  return correctDeviceTime(Date.now());
}

/** Adopts the sample only when latency cannot explain its difference from the corrected clock. */
export function recordServerTime({ serverTimeMs, roundTripMs }: ServerTimeSample): void {
  // A longer round trip means that the app was suspended, so the sample's age is unknown.
  if (roundTripMs > REQUEST_TIMEOUT_MS) return;
  const sampleAgeMs = getNowMs() - serverTimeMs;
  if (sampleAgeMs < -OFFSET_TOLERANCE_MS || sampleAgeMs > roundTripMs + OFFSET_TOLERANCE_MS) {
    setOffset(serverTimeMs - Date.now());
  }
}
