import { ApiError, SECOND_MS } from "@thonder/domain";
import bindings, { type transit_realtime as GtfsRealtime } from "gtfs-realtime-bindings";

const { FeedHeader, FeedMessage } = bindings.transit_realtime;

/** The end of the year 9999. A larger feed timestamp is in the wrong unit. */
export const MAX_EPOCH_MS = Date.UTC(10_000, 0) - 1;
/** Over ten times the trips that a national network runs at once. */
export const MAX_ENTITY_COUNT = 50_000;

/** A message as `toObject` returns it: absent fields are undefined and 64-bit integers are numbers. */
type Decoded<Message> = Message extends { low: number; high: number }
  ? number
  : { [Field in keyof Message]: Decoded<Exclude<Message[Field], null>> };

export type FeedEntity = Decoded<GtfsRealtime.IFeedEntity>;
export type FeedTripDescriptor = Decoded<GtfsRealtime.ITripDescriptor>;
export type FeedTripUpdate = Decoded<GtfsRealtime.ITripUpdate>;
export type FeedStopTimeUpdate = Decoded<GtfsRealtime.TripUpdate.IStopTimeUpdate>;
export type FeedVehiclePosition = Decoded<GtfsRealtime.IVehiclePosition>;

export interface DecodedFeedMessage {
  timestampMs: number;
  entities: FeedEntity[];
}

function decodeProtobuf(bytes: Uint8Array): Decoded<GtfsRealtime.IFeedMessage> {
  try {
    const message = FeedMessage.toObject(FeedMessage.decode(bytes), { longs: Number });
    return message as Decoded<GtfsRealtime.IFeedMessage>;
  } catch (error) {
    throw new ApiError(
      "feed_malformed",
      `message is truncated or is not a GTFS-Realtime FeedMessage (${String(error)})`,
    );
  }
}

/** Decodes a full GTFS-Realtime message, or throws an `ApiError`. */
export function decodeFeedMessage(bytes: Uint8Array): DecodedFeedMessage {
  const { header, entity = [] } = decodeProtobuf(bytes);
  if (header.incrementality === FeedHeader.Incrementality.DIFFERENTIAL) {
    throw new ApiError(
      "feed_malformed",
      "header.incrementality is DIFFERENTIAL, expected FULL_DATASET",
    );
  }
  if (entity.length > MAX_ENTITY_COUNT) {
    throw new ApiError(
      "payload_too_large",
      `message has ${entity.length} entities, the limit is ${MAX_ENTITY_COUNT}`,
    );
  }
  const timestampMs = (header.timestamp ?? 0) * SECOND_MS;
  if (timestampMs <= 0 || timestampMs > MAX_EPOCH_MS) {
    throw new ApiError(
      "feed_malformed",
      `header.timestamp is ${header.timestamp ?? "missing"}, expected POSIX seconds`,
    );
  }
  return { timestampMs, entities: entity.filter(({ isDeleted }) => !isDeleted) };
}
