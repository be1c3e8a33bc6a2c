import type { RealtimeStatus } from "@thonder/domain";
import { type Dataset, type LiveOverlay, RealtimeState } from "@thonder/transit";
import pTimeout from "p-timeout";

import { describeError } from "../logging/describeError";
import type { Logger } from "../logging/logger";
import type { FeedLoader } from "./createFeedLoader";

export const OVERLAY_CACHE_TTL_MS = 5000;
export const FEED_LOAD_TIMEOUT_MS = 1500;

/** Returns the live data at `nowMs`. It never rejects. */
export type OverlayProvider = (nowMs: number) => Promise<LiveOverlay>;

export interface LiveQueryDependencies {
  dataset: Dataset;
  getOverlay: OverlayProvider;
}

/** Data that was read before an outage stays live until it expires. */
function getOutageStatus(status: RealtimeStatus): RealtimeStatus {
  return status === "live" ? status : "unavailable";
}

/** Returns a provider that calls `loadFeeds` at most once per TTL, however many requests it serves. */
export function createOverlayProvider(
  dataset: Dataset,
  loadFeeds: FeedLoader,
  logger: Logger,
): OverlayProvider {
  const state = new RealtimeState(dataset);
  let refreshedAtMs = -Infinity;
  let lastRefresh = Promise.resolve(false);

  /** Resolves to whether the feeds were read in time. */
  async function refreshFeeds(nowMs: number): Promise<boolean> {
    refreshedAtMs = nowMs;
    const loading = loadFeeds().then((feeds) => {
      // A read that outlasts its timeout still counts, unless a later one has started.
      if (refreshedAtMs !== nowMs) return;
      state.setFeeds(feeds);
      lastRefresh = Promise.resolve(true);
    });
    try {
      await pTimeout(loading, { milliseconds: FEED_LOAD_TIMEOUT_MS });
      return true;
    } catch (error) {
      logger.warn("realtime snapshots could not be read", describeError(error));
      return false;
    }
  }

  return async (nowMs) => {
    if (Math.abs(nowMs - refreshedAtMs) >= OVERLAY_CACHE_TTL_MS) lastRefresh = refreshFeeds(nowMs);
    const isCurrent = await lastRefresh;
    const overlay = state.getOverlay(nowMs);
    if (isCurrent) return overlay;
    return {
      ...overlay,
      status: getOutageStatus(overlay.status),
      vehicleStatus: getOutageStatus(overlay.vehicleStatus),
    };
  };
}
