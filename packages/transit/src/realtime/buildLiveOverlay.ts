import {
  FEED_ABSENT_AFTER_MS,
  isLiveDataExpired,
  LIVE_DATA_EXPIRY_MS,
  MAX_FEED_CLOCK_SKEW_MS,
  type RealtimeStatus,
} from "@thonder/domain";

import type { Dataset } from "../dataset";
import { removePredictedTimes } from "./buildTripPrediction";
import type { LocatedVehicle, RealtimeFeed } from "./realtimeFeed";
import type { RealtimeOverlay } from "./realtimeOverlay";
import type { TripRun } from "./tripRun";

/** An overlay that also holds the vehicles. Its `status` describes the trip updates. */
export interface LiveOverlay extends RealtimeOverlay {
  vehicleStatus: RealtimeStatus;
  /** The reported vehicles that have not expired. */
  vehicles: readonly LocatedVehicle[];
  /** The sources with a vehicle feed, current or silent. Their vehicles are never estimated. */
  reportingSourceIds: readonly string[];
}

export function isFeedInFuture(timestampMs: number, nowMs: number): boolean {
  return timestampMs - MAX_FEED_CLOCK_SKEW_MS > nowMs;
}

function isFeedPresent({ timestampMs }: RealtimeFeed, nowMs: number): boolean {
  return nowMs < timestampMs + FEED_ABSENT_AFTER_MS;
}

/** Returns every time at which the overlay of `feed` can differ from a millisecond earlier. */
export function listOverlayChangeTimesMs(feed: RealtimeFeed): number[] {
  const reports: { updatedAtMs: number }[] = feed.type === "stationStatus" ? [] : feed.items;
  return [
    feed.timestampMs - MAX_FEED_CLOCK_SKEW_MS,
    feed.timestampMs + LIVE_DATA_EXPIRY_MS,
    feed.timestampMs + FEED_ABSENT_AFTER_MS,
    ...reports.map(({ updatedAtMs }) => updatedAtMs + LIVE_DATA_EXPIRY_MS),
  ];
}

/** Returns the newest feed of `type` per source, leaving out those dated in the future. */
function selectFeeds<Type extends RealtimeFeed["type"]>(
  feeds: readonly RealtimeFeed[],
  type: Type,
  nowMs: number,
): Extract<RealtimeFeed, { type: Type }>[] {
  const candidates = feeds
    .filter((feed): feed is Extract<RealtimeFeed, { type: Type }> => feed.type === type)
    .filter(({ timestampMs }) => !isFeedInFuture(timestampMs, nowMs))
    .sort((first, second) => first.timestampMs - second.timestampMs);
  return [...new Map(candidates.map((feed) => [feed.sourceId, feed])).values()];
}

function getStatus(feeds: readonly RealtimeFeed[], nowMs: number): RealtimeStatus {
  if (feeds.some(({ timestampMs }) => !isLiveDataExpired(timestampMs, nowMs))) return "live";
  return feeds.some((feed) => isFeedPresent(feed, nowMs)) ? "stale" : "none";
}

/** Returns a lookup by run. Two maps of small integers are faster than one of combined keys. */
function indexByRun<Item extends TripRun>(
  items: readonly Item[],
): (tripIndex: number, serviceDay: number) => Item | undefined {
  const itemsByDay = new Map<number, Map<number, Item>>();
  for (const item of items) {
    const dayItems = itemsByDay.get(item.serviceDay) ?? new Map<number, Item>();
    itemsByDay.set(item.serviceDay, dayItems.set(item.tripIndex, item));
  }
  return (tripIndex, serviceDay) => itemsByDay.get(serviceDay)?.get(tripIndex);
}

export function buildLiveOverlay(
  dataset: Dataset,
  feeds: readonly RealtimeFeed[],
  nowMs: number,
): LiveOverlay {
  const presentFeeds = feeds.filter((feed) => isFeedPresent(feed, nowMs));
  // A cancellation can name a trip that is days ahead, so it outlives the presence of its feed.
  const tripFeeds = selectFeeds(feeds, "tripUpdates", nowMs);
  const vehicleFeeds = selectFeeds(presentFeeds, "vehiclePositions", nowMs);

  const predictions = tripFeeds
    .flatMap(({ items }) => items)
    .map(({ prediction, updatedAtMs }) =>
      isLiveDataExpired(updatedAtMs, nowMs)
        ? removePredictedTimes(dataset, prediction)
        : prediction,
    )
    .filter((prediction) => prediction !== null);
  const vehicles = vehicleFeeds
    .flatMap(({ items }) => items)
    .filter(({ updatedAtMs }) => !isLiveDataExpired(updatedAtMs, nowMs));
  const findVehicle = indexByRun(vehicles);
  const availabilityByPlaceId = new Map(
    selectFeeds(presentFeeds, "stationStatus", nowMs)
      .flatMap(({ items }) => items)
      .map(({ placeId, availability }) => [placeId, availability]),
  );

  return {
    status: getStatus(tripFeeds, nowMs),
    vehicleStatus: getStatus(vehicleFeeds, nowMs),
    predictions,
    vehicles,
    reportingSourceIds: vehicleFeeds.map(({ sourceId }) => sourceId),
    findPrediction: indexByRun(predictions),
    findVehicleId: (tripIndex, serviceDay) => findVehicle(tripIndex, serviceDay)?.vehicleId ?? null,
    findBikeAvailability: (placeId) => availabilityByPlaceId.get(placeId),
  };
}
