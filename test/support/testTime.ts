import { formatRegionalTime } from "@thonder/domain";

/** A Wednesday on which regional time equals UTC. */
export const TEST_DATE = "2027-01-13";

/** Returns the epoch milliseconds of the UTC time `HH:mm[:ss]` on `date`. */
export function parseTestTime(time: string, date = TEST_DATE): number {
  return Date.parse(`${date}T${time}Z`);
}

export function formatTestTime(instant: string | null): string | null {
  return instant && formatRegionalTime(instant);
}
