import type { SnapshotFeedType } from "@thonder/domain";
import { type Dataset, listFeedSourceIds } from "@thonder/transit";

import { encodeFeedMessage } from "./encodeFeedMessage";
import { simulateStationStatus } from "./simulateStationStatus";
import { simulateTrips } from "./simulateTrips";

export interface SimulatedFeed {
  sourceId: string;
  feed: SnapshotFeedType;
  message: Uint8Array;
}

/** Returns the messages that an operator would post at `nowMs`. Equal arguments give equal bytes. */
export function simulateFeeds(dataset: Dataset, seed: number, nowMs: number): SimulatedFeed[] {
  const feeds: SimulatedFeed[] = [];
  for (const sourceId of listFeedSourceIds(dataset, "tripUpdates")) {
    const trips = simulateTrips(dataset, sourceId, seed, nowMs);
    const tripUpdates = trips.map(({ tripUpdate }) => ({ tripUpdate }));
    const vehicles = trips.flatMap(({ vehicle }) => (vehicle ? { vehicle } : []));
    feeds.push(
      { sourceId, feed: "tripUpdates", message: encodeFeedMessage(nowMs, tripUpdates) },
      { sourceId, feed: "vehiclePositions", message: encodeFeedMessage(nowMs, vehicles) },
    );
  }
  for (const sourceId of listFeedSourceIds(dataset, "stationStatus")) {
    const message = simulateStationStatus(dataset, sourceId, seed, nowMs);
    feeds.push({ sourceId, feed: "stationStatus", message });
  }
  return feeds;
}
