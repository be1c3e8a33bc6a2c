import { type SnapshotFeedType } from "@thonder/domain";
import {
  type Dataset,
  type FeedEntity,
  readRealtimeFeed,
  type RealtimeFeed,
  RealtimeState,
} from "@thonder/transit";

import { encodeFeedMessage } from "../../dev/simulator/encodeFeedMessage";
import { parseTestTime } from "../support/testTime";

function buildFeed(
  dataset: Dataset,
  type: SnapshotFeedType,
  time: string,
  entities: Omit<FeedEntity, "id">[],
) {
  return readRealtimeFeed(dataset, "test", type, encodeFeedMessage(parseTestTime(time), entities));
}

export function buildTripFeed(dataset: Dataset, time: string, updates: FeedEntity["tripUpdate"][]) {
  const entities = updates.map((tripUpdate) => ({ tripUpdate }));
  return buildFeed(dataset, "tripUpdates", time, entities);
}

export function buildVehicleFeed(
  dataset: Dataset,
  time: string,
  vehicles: FeedEntity["vehicle"][],
) {
  const entities = vehicles.map((vehicle) => ({ vehicle }));
  return buildFeed(dataset, "vehiclePositions", time, entities);
}

export function buildFeedOverlay(dataset: Dataset, feeds: RealtimeFeed[], nowMs: number) {
  return new RealtimeState(dataset, feeds).getOverlay(nowMs);
}
