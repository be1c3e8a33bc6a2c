import { SECOND_MS } from "@thonder/domain";
import type { FeedEntity } from "@thonder/transit";
import bindings from "gtfs-realtime-bindings";

/** Returns a full GTFS-Realtime message. Entities are numbered in order. */
export function encodeFeedMessage(
  timestampMs: number,
  entities: readonly Omit<FeedEntity, "id">[],
): Uint8Array {
  return bindings.transit_realtime.FeedMessage.encode({
    header: { gtfsRealtimeVersion: "2.0", timestamp: Math.floor(timestampMs / SECOND_MS) },
    entity: entities.map((entity, index) => ({ id: String(index), ...entity })),
  }).finish();
}
