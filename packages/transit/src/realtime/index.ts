export { isFeedInFuture, type LiveOverlay } from "./buildLiveOverlay";
export { buildTripPrediction } from "./buildTripPrediction";
export { decodeFeedMessage, type FeedEntity, type FeedTripDescriptor } from "./decodeFeedMessage";
export { splitTripId } from "./frequencyTrips";
export * from "./readRealtimeFeed";
export type { RealtimeFeed } from "./realtimeFeed";
export * from "./realtimeOverlay";
export * from "./RealtimeState";
export type { TripRun } from "./tripRun";
