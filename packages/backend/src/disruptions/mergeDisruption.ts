import { isDeepStrictEqual } from "node:util";

import {
  compareSeverities,
  formatInstant,
  HOUR_MS,
  type Severity,
  toEpochMs,
  type ValidityPeriod,
} from "@thonder/domain";
import type { DisruptionDraft, DraftPeriod } from "@thonder/transit";

import { hashDocumentId } from "../storage/hashDocumentId";
import { type DisruptionRecord, OPEN_END_MS } from "./disruptionRecords";

/** A disruption that returns, or regains its severity, within this time raises no second alert. */
export const REPEAT_ALERT_INTERVAL_MS = HOUR_MS;

function isEscalation(
  { disruption, lastAlert }: DisruptionRecord,
  severity: Severity,
  nowMs: number,
): boolean {
  if (compareSeverities(severity, disruption.severity) <= 0) return false;
  return (
    compareSeverities(severity, lastAlert.severity) > 0 ||
    nowMs - lastAlert.raisedAtMs >= REPEAT_ALERT_INTERVAL_MS
  );
}

function resolvePeriods(periods: DraftPeriod[], publishedAtMs: number): ValidityPeriod[] {
  return periods
    .map(({ validFrom, validTo }) => ({
      validFrom: validFrom ?? formatInstant(publishedAtMs),
      validTo,
    }))
    .sort((first, second) => toEpochMs(first.validFrom) - toEpochMs(second.validFrom));
}

function getEndMs({ validTo }: ValidityPeriod): number {
  return validTo === null ? OPEN_END_MS : toEpochMs(validTo);
}

/** Returns the record that `draft` turns `stored` into, or null when there is nothing to write. */
export function mergeDisruption(
  stored: DisruptionRecord | undefined,
  { scope, periods: draftPeriods, ...fields }: DisruptionDraft,
  sourceId: string | null,
  nowMs: number,
): DisruptionRecord | null {
  const { id, severity } = fields;
  const previous = stored && stored.endsAtMs > nowMs - REPEAT_ALERT_INTERVAL_MS ? stored : null;
  const publishedAtMs = previous?.publishedAtMs ?? nowMs;
  const periods = resolvePeriods(draftPeriods, publishedAtMs);
  const lastPeriod = periods.reduce((last, period) =>
    getEndMs(period) > getEndMs(last) ? period : last,
  );
  const endsAtMs = getEndMs(lastPeriod);
  if (endsAtMs <= nowMs && (!previous || previous.endsAtMs <= nowMs)) return null;

  const lastAlert =
    previous && !isEscalation(previous, severity, nowMs)
      ? previous.lastAlert
      : { severity, raisedAtMs: nowMs };
  const content = {
    ...fields,
    ...scope,
    validFrom: periods[0].validFrom,
    validTo: lastPeriod.validTo,
    periods,
    alertId: hashDocumentId(id, lastAlert.severity, String(lastAlert.raisedAtMs)),
  };
  if (previous?.endsAtMs === endsAtMs) {
    const { updatedAt, ...previousContent } = previous.disruption;
    if (isDeepStrictEqual(content, previousContent)) return null;
  }
  const disruption = { ...content, updatedAt: formatInstant(nowMs) };
  return { formatVersion: 1, disruption, sourceId, publishedAtMs, endsAtMs, lastAlert };
}
