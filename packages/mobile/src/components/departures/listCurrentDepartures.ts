import type { Departure } from "@thonder/domain";

import type { LiveDataAge } from "@/hooks/useLiveDataAge";
import { countMinutesBetween } from "@/lib/format";

export function getDepartureTime({ expected, scheduled }: Departure): string {
  return expected ?? scheduled;
}

export function omitExpiredPredictions(
  departures: Departure[],
  { isExpired }: LiveDataAge,
): Departure[] {
  return isExpired ? departures.map((departure) => ({ ...departure, expected: null })) : departures;
}

/** A departure stays to the end of its minute, and a prediction until it expires. */
export function listCurrentDepartures(departures: Departure[], age: LiveDataAge): Departure[] {
  const upcoming = departures.filter(
    (departure) => countMinutesBetween(age.nowMs, getDepartureTime(departure)) >= 0,
  );
  return omitExpiredPredictions(upcoming, age);
}
