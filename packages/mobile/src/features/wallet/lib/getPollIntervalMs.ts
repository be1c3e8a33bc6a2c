import { ISSUE_TIMEOUT_MS, SECOND_MS, toEpochMs } from "@thonder/domain";

import type { WalletEntry } from "@/store/wallet";

const POLL_PHASES = [
  { maxAgeMs: 5 * SECOND_MS, intervalMs: 500 },
  { maxAgeMs: 60 * SECOND_MS, intervalMs: 2 * SECOND_MS },
  { maxAgeMs: ISSUE_TIMEOUT_MS, intervalMs: 30 * SECOND_MS },
];

function getWaitStartMs(entry: WalletEntry): number | null {
  if (entry.kind === "purchase" && entry.status === "checking") return entry.startedAtMs;
  if (entry.kind === "ticket" && entry.ticket.status === "pending")
    return toEpochMs(entry.ticket.purchasedAt);
  return null;
}

/** Returns how often to ask whether `entry` is confirmed, or false when it needs no polling. */
export function getPollIntervalMs(entry: WalletEntry, nowMs: number): number | false {
  const startMs = getWaitStartMs(entry);
  if (startMs === null) return false;
  return POLL_PHASES.find(({ maxAgeMs }) => nowMs - startMs < maxAgeMs)?.intervalMs ?? false;
}
