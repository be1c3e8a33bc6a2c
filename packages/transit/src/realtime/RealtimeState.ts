import type { Dataset } from "../dataset";
import { buildLiveOverlay, listOverlayChangeTimesMs, type LiveOverlay } from "./buildLiveOverlay";
import type { RealtimeFeed } from "./realtimeFeed";

function hasSameElements<Item>(first: readonly Item[], second: readonly Item[]): boolean {
  return first.length === second.length && first.every((item, index) => item === second[index]);
}

/** Holds the current feeds, and rebuilds their overlay only when a feed changes or data expires. */
export class RealtimeState {
  private readonly dataset: Dataset;
  private feeds: readonly RealtimeFeed[];
  private overlay: LiveOverlay | undefined;
  /** `overlay` applies from `validFromMs` up to, but excluding, `validUntilMs`. */
  private validFromMs = 0;
  private validUntilMs = 0;

  constructor(dataset: Dataset, feeds: readonly RealtimeFeed[] = []) {
    this.dataset = dataset;
    this.feeds = feeds;
  }

  setFeeds(feeds: readonly RealtimeFeed[]): void {
    if (hasSameElements(feeds, this.feeds)) return;
    this.feeds = feeds;
    this.validUntilMs = this.validFromMs;
  }

  getOverlay(nowMs: number): LiveOverlay {
    const previous = this.overlay;
    if (previous && nowMs >= this.validFromMs && nowMs < this.validUntilMs) return previous;

    this.overlay = buildLiveOverlay(this.dataset, this.feeds, nowMs);
    if (previous && hasSameElements(previous.predictions, this.overlay.predictions))
      this.overlay.predictions = previous.predictions;
    this.validFromMs = -Infinity;
    this.validUntilMs = Infinity;
    for (const changeMs of this.feeds.flatMap(listOverlayChangeTimesMs)) {
      if (changeMs <= nowMs) this.validFromMs = Math.max(this.validFromMs, changeMs);
      else this.validUntilMs = Math.min(this.validUntilMs, changeMs);
    }
    return this.overlay;
  }
}
