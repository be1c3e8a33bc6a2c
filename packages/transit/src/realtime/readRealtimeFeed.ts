import { ApiError, type RealtimeFeedType, type SnapshotFeedType } from "@thonder/domain";

import type { Dataset } from "../dataset";
import { getSourceId } from "../timetable";
import { decodeFeedMessage, type FeedEntity } from "./decodeFeedMessage";
import { matchEntities } from "./matchEntities";
import { matchTripUpdate } from "./matchTripUpdate";
import { matchVehiclePosition } from "./matchVehiclePosition";
import { getBikeStationIds, readStationStatus } from "./readStationStatus";
import type { RealtimeFeed } from "./realtimeFeed";

type EntityField = "tripUpdate" | "vehicle" | "alert";
type EntityWith<Field extends EntityField> = FeedEntity & Required<Pick<FeedEntity, Field>>;

/**
 * Returns the entities that have `field`. A message with only other entities was posted as the
 * wrong feed and would erase the current one, so it is refused.
 */
export function selectEntities<Field extends EntityField>(
  entities: readonly FeedEntity[],
  field: Field,
): EntityWith<Field>[] {
  const selected = entities.filter((entity): entity is EntityWith<Field> => field in entity);
  if (selected.length === 0 && entities.length > 0) {
    throw new ApiError(
      "feed_malformed",
      `none of the message's ${entities.length} entities has a ${field}; check the feed parameter`,
    );
  }
  return selected;
}

/** Returns the sources of `dataset` that a feed of `type` can describe. */
export function listFeedSourceIds(dataset: Dataset, type: RealtimeFeedType): string[] {
  const sourceIds =
    type === "stationStatus"
      ? [...getBikeStationIds(dataset)].map(getSourceId)
      : dataset.metadata.feeds.map(({ sourceId }) => sourceId);
  return [...new Set(sourceIds)];
}

/** Decodes one feed message and matches it against `dataset`, or throws an `ApiError`. */
export function readRealtimeFeed(
  dataset: Dataset,
  sourceId: string,
  type: SnapshotFeedType,
  bytes: Uint8Array,
): RealtimeFeed {
  if (type === "stationStatus") return readStationStatus(dataset, sourceId, bytes);
  const { timestampMs, entities } = decodeFeedMessage(bytes);
  const context = { dataset, sourceId, timestampMs };
  if (type === "tripUpdates") {
    const predictions = matchEntities(
      selectEntities(entities, "tripUpdate"),
      ({ tripUpdate }) => matchTripUpdate(context, tripUpdate),
      ({ prediction }) => `${prediction.serviceDay}:${prediction.tripIndex}`,
    );
    return { type, sourceId, timestampMs, ...predictions };
  }
  const vehicles = matchEntities(
    selectEntities(entities, "vehicle"),
    ({ id, vehicle }) => matchVehiclePosition(context, id, vehicle),
    ({ vehicleId }) => vehicleId,
  );
  return { type, sourceId, timestampMs, ...vehicles };
}
