import { type Departure, isLiveDataExpired } from "@thonder/domain";

import { countMinutesBetween } from "@/lib/format";

export function getDepartureTime({ expected, scheduled }: Departure): string {
  return expected ?? scheduled;
}

/** Returns the departures of a response from `updatedAtMs`, without predictions that have expired. */
export function removeExpiredPredictions(
  departures: Departure[],
  updatedAtMs: number,
  nowMs: number,
): Departure[] {
  return isLiveDataExpired(updatedAtMs, nowMs)
    ? departures.map((departure) => ({ ...departure, expected: null }))
    : departures;
}

/** Ages a response: a departure stays to the end of its minute, and a prediction until it expires. */
export function listCurrentDepartures(
  departures: Departure[],
  updatedAtMs: number,
  nowMs: number,
): Departure[] {
  const upcoming = departures.filter(
    (departure) => countMinutesBetween(nowMs, getDepartureTime(departure)) >= 0,
  );
  return removeExpiredPredictions(upcoming, updatedAtMs, nowMs);
}
