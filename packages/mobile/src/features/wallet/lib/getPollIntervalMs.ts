import { ISSUE_TIMEOUT_MS, SECOND_MS, toEpochMs } from "@thonder/domain";

import type { WalletEntry } from "@/store/wallet";

const SLOW_POLL_INTERVAL_MS = 30 * SECOND_MS;
const POLL_PHASES = [
  { maxAgeMs: 5 * SECOND_MS, intervalMs: 500 },
  { maxAgeMs: 60 * SECOND_MS, intervalMs: 2 * SECOND_MS },
  { maxAgeMs: ISSUE_TIMEOUT_MS, intervalMs: SLOW_POLL_INTERVAL_MS },
];

function getWaitStartMs(entry: WalletEntry): number | null {
  if (entry.kind === "purchase" && entry.status === "checking") return entry.startedAtMs;
  if (entry.kind === "ticket" && entry.ticket.status === "pending")
    return toEpochMs(entry.ticket.purchasedAt);
  return null;
}

/** Returns the interval between requests for `entry`, or false when it needs no polling. */
export function getPollIntervalMs(entry: WalletEntry, nowMs: number): number | false {
  if (entry.kind === "unreadable") return SLOW_POLL_INTERVAL_MS;
  const startMs = getWaitStartMs(entry);
  if (startMs === null) return false;
  return POLL_PHASES.find(({ maxAgeMs }) => nowMs - startMs < maxAgeMs)?.intervalMs ?? false;
}
