import { publishAlertFeed } from "../disruptions/alertFeedService";
import type { DisruptionDependencies } from "../disruptions/publishService";
import type { EndpointHandlers } from "../http/endpointHandler";
import { publishSnapshot } from "./publishService";
import type { SnapshotRepository } from "./realtimeRepository";

export interface RealtimeDependencies extends DisruptionDependencies {
  snapshots: SnapshotRepository;
}

export function createRealtimeHandlers(
  dependencies: RealtimeDependencies,
): EndpointHandlers<"publishRealtimeFeed"> {
  return {
    publishRealtimeFeed: (request, { nowMs }) =>
      request.feed === "alerts"
        ? publishAlertFeed(dependencies, request, nowMs)
        : publishSnapshot(dependencies, request.feed, request, nowMs),
  };
}
