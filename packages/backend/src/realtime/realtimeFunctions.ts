import { SNAPSHOT_FEED_TYPES, type SnapshotFeedType } from "@thonder/domain";

import { createDepartureHandlers } from "../departures/departureHandlers";
import { createDisruptionRepository } from "../disruptions/disruptionRepository";
import type { FunctionContext } from "../firebase/functionContext";
import { createVehicleHandlers } from "../vehicles/vehicleHandlers";
import { createFeedLoader } from "./createFeedLoader";
import { createOverlayProvider, type LiveQueryDependencies } from "./overlayProvider";
import { createRealtimeHandlers } from "./realtimeHandlers";
import { createSnapshotRepository } from "./realtimeRepository";

/** Returns the dataset with an overlay of the stored `feedTypes`; no other feed is read. */
export function createLiveQueryDependencies(
  { dataset, firestore, logger }: FunctionContext,
  feedTypes: readonly SnapshotFeedType[] = SNAPSHOT_FEED_TYPES,
): LiveQueryDependencies {
  const loadFeeds = createFeedLoader(dataset, createSnapshotRepository(firestore), feedTypes);
  return { dataset, getOverlay: createOverlayProvider(dataset, loadFeeds, logger) };
}

export function createRealtimeFunctions(context: FunctionContext): Record<string, unknown> {
  const { dataset, firestore } = context;
  return context.defineEndpoints({
    ...createDepartureHandlers(
      createLiveQueryDependencies(context, ["tripUpdates", "vehiclePositions"]),
    ),
    ...createVehicleHandlers(createLiveQueryDependencies(context)),
    ...createRealtimeHandlers({
      dataset,
      snapshots: createSnapshotRepository(firestore),
      disruptions: createDisruptionRepository(firestore),
    }),
  });
}
