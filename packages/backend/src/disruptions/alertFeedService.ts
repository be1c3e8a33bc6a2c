import {
  type EndpointRequest,
  type EndpointResponse,
  formatInstant,
  HOUR_MS,
} from "@thonder/domain";
import { listFeedSourceIds, readAlertFeed } from "@thonder/transit";

import { assertKnownSource, assertMessageOrder } from "../realtime/messageChecks";
import { hashDocumentId } from "../storage/hashDocumentId";
import { commitPublication, extendReports } from "./disruptionService";
import { mergeDisruption } from "./mergeDisruption";
import { cleanDisruptionText } from "./plainText";
import type { DisruptionDependencies } from "./publishService";

/** After this long without a message, the absence of an alert no longer means a good service. */
const REPORT_VALIDITY_MS = HOUR_MS;

/** Replaces the disruptions of one source with the alerts of a GTFS-Realtime message. */
export async function publishAlertFeed(
  { dataset, disruptions }: DisruptionDependencies,
  { sourceId, message }: EndpointRequest<"publishRealtimeFeed">,
  nowMs: number,
): Promise<EndpointResponse<"publishRealtimeFeed">> {
  assertKnownSource(sourceId, listFeedSourceIds(dataset, "alerts"));
  const serviceTypes = dataset.metadata.feeds.flatMap((feed) =>
    feed.sourceId === sourceId ? feed.serviceTypes : [],
  );
  const { timestampMs, items, skippedCounts } = readAlertFeed(dataset, sourceId, message);
  const drafts = items
    .map((draft) =>
      cleanDisruptionText({ ...draft, id: `feed:${hashDocumentId(sourceId, draft.id)}` }),
    )
    .filter(({ title }) => title !== "");
  if (drafts.length < items.length)
    skippedCounts.missingText = (skippedCounts.missingText ?? 0) + items.length - drafts.length;
  const draftIds = new Set(drafts.map(({ id }) => id));

  await commitPublication(disruptions, nowMs, ({ state, recordsById }) => {
    assertMessageOrder(timestampMs, state.feedTimestampsMs[sourceId], nowMs);
    const mergedRecords = drafts.flatMap(
      (draft) => mergeDisruption(recordsById.get(draft.id), draft, sourceId, nowMs) ?? [],
    );
    const endedRecords = [...recordsById.values()]
      .filter((record) => record.sourceId === sourceId && record.endsAtMs > nowMs)
      .filter(({ disruption }) => !draftIds.has(disruption.id))
      .map((record) => ({ ...record, endsAtMs: nowMs }));
    return {
      state: {
        ...extendReports(state, serviceTypes, nowMs + REPORT_VALIDITY_MS),
        feedTimestampsMs: { ...state.feedTimestampsMs, [sourceId]: timestampMs },
      },
      changedRecords: [...mergedRecords, ...endedRecords],
    };
  });
  return { publishedAt: formatInstant(timestampMs), acceptedCount: drafts.length, skippedCounts };
}
