import {
  ApiError,
  disruptionUrlSchema,
  formatInstant,
  MAX_DISRUPTIONS_PER_REQUEST,
  SECOND_MS,
  type Severity,
} from "@thonder/domain";
import bindings from "gtfs-realtime-bindings";

import type { Dataset } from "../dataset";
import { decodeFeedMessage, MAX_EPOCH_MS } from "../realtime/decodeFeedMessage";
import { matchEntities } from "../realtime/matchEntities";
import { selectEntities } from "../realtime/readRealtimeFeed";
import type { FeedContext, MatchedEntities, SkipReason } from "../realtime/realtimeFeed";
import { buildDisruptionScope } from "./buildDisruptionScope";
import type { DisruptionDraft, DraftPeriod } from "./disruptionDraft";
import { type FeedAlert, matchEntitySelector } from "./matchEntitySelector";

const { Effect, SeverityLevel } = bindings.transit_realtime.Alert;

const MAX_INFORMED_ENTITY_COUNT = 10_000;

const SEVERITY_BY_LEVEL = new Map<number | undefined, Severity>([
  [SeverityLevel.INFO, "info"],
  [SeverityLevel.WARNING, "minor"],
  [SeverityLevel.SEVERE, "severe"],
]);
const SEVERITY_BY_EFFECT = new Map<number | undefined, Severity>([
  [Effect.NO_SERVICE, "severe"],
  [Effect.SIGNIFICANT_DELAYS, "severe"],
  [Effect.ADDITIONAL_SERVICE, "info"],
  [Effect.NO_EFFECT, "info"],
]);

export interface AlertFeed extends MatchedEntities<DisruptionDraft> {
  timestampMs: number;
}

function getSeverity({ severityLevel, effect, informedEntity = [] }: FeedAlert): Severity {
  const statedSeverity = SEVERITY_BY_LEVEL.get(severityLevel);
  if (statedSeverity) return statedSeverity;
  const severity = SEVERITY_BY_EFFECT.get(effect) ?? "minor";
  // Feeds report one closed stop or cancelled trip as NO_SERVICE, which must not wake a whole line.
  const isLocal = informedEntity.every(({ stopId, trip }) => stopId || trip?.tripId);
  return severity === "severe" && isLocal ? "minor" : severity;
}

/** Prefers English, then the translation without a language, then the first. */
function selectText({ translation = [] }: FeedAlert["headerText"] = {}): string {
  const selected =
    translation.find(({ language = "" }) => /^en\b/i.test(language)) ??
    translation.find(({ language }) => !language) ??
    translation.at(0);
  return selected?.text.trim() ?? "";
}

function readPeriods({ activePeriod = [] }: FeedAlert): DraftPeriod[] {
  if (activePeriod.length === 0) return [{ validFrom: null, validTo: null }];
  return activePeriod.flatMap(({ start = 0, end = 0 }) => {
    const startMs = start * SECOND_MS;
    const endMs = end * SECOND_MS || Infinity;
    if (startMs > MAX_EPOCH_MS || endMs <= startMs) return [];
    return {
      validFrom: startMs === 0 ? null : formatInstant(startMs),
      validTo: endMs > MAX_EPOCH_MS ? null : formatInstant(endMs),
    };
  });
}

function matchAlert(
  context: FeedContext,
  id: string,
  alert: FeedAlert,
): DisruptionDraft | SkipReason {
  const title = selectText(alert.headerText);
  const body = selectText(alert.descriptionText);
  if (title === "" && body === "") return "missingText";
  const periods = readPeriods(alert);
  if (periods.length === 0) return "implausibleTime";
  const selectors = (alert.informedEntity ?? []).flatMap((entity) =>
    matchEntitySelector(context, entity),
  );
  if (selectors.length === 0) return "unknownEntity";
  // Feeds repeat a route for each direction, which the dataset does not tell apart.
  const distinctSelectors = new Map(
    selectors.map((selector) => [JSON.stringify(selector), selector]),
  );
  return {
    id,
    title,
    body,
    url: disruptionUrlSchema.safeParse(selectText(alert.url)).data ?? null,
    severity: getSeverity(alert),
    scope: buildDisruptionScope(context.dataset, [...distinctSelectors.values()]),
    periods,
  };
}

function assertCountWithinLimit(name: string, count: number, maxCount: number): void {
  if (count <= maxCount) return;
  throw new ApiError("payload_too_large", `message has ${count} ${name}, the limit is ${maxCount}`);
}

/** Decodes a GTFS-Realtime alerts message, or throws an `ApiError`. A draft has its entity's id. */
export function readAlertFeed(dataset: Dataset, sourceId: string, bytes: Uint8Array): AlertFeed {
  const { timestampMs, entities } = decodeFeedMessage(bytes);
  const alertEntities = selectEntities(entities, "alert");
  assertCountWithinLimit("alerts", alertEntities.length, MAX_DISRUPTIONS_PER_REQUEST);
  assertCountWithinLimit(
    "informed entities",
    alertEntities.reduce((count, { alert }) => count + (alert.informedEntity?.length ?? 0), 0),
    MAX_INFORMED_ENTITY_COUNT,
  );
  const context = { dataset, sourceId, timestampMs };
  const drafts = matchEntities(
    alertEntities,
    ({ id, alert }) => matchAlert(context, id, alert),
    ({ id }) => id,
  );
  return { timestampMs, ...drafts };
}
