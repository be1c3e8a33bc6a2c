import { SECOND_MS } from "@thonder/domain";

import { isTransientError } from "./RequestError";

const RECOVERY_INTERVAL_MS = 15 * SECOND_MS;

/** A query polls at `pollIntervalMs`, retries after a transient `error` and stops after a refusal. */
export function getRefetchIntervalMs(error: Error | null, pollIntervalMs?: number): number | false {
  if (!error) return pollIntervalMs ?? false;
  return isTransientError(error) && RECOVERY_INTERVAL_MS;
}
