import type { Dataset } from "@thonder/transit";

import type { EndpointHandlers } from "../http/endpointHandler";
import type { SnapshotRepository } from "./feedSnapshot";
import { publishSnapshot } from "./publishService";

export interface RealtimeDependencies {
  dataset: Dataset;
  snapshots: SnapshotRepository;
}

export function createRealtimeHandlers(
  dependencies: RealtimeDependencies,
): EndpointHandlers<"publishRealtimeFeed"> {
  return {
    publishRealtimeFeed: (request, { nowMs }) =>
      publishSnapshot(dependencies, request.feed, request, nowMs),
  };
}
