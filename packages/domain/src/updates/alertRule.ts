import { type Disruption, getDisruptionPath, hasPeriodEnded, type Severity } from "./disruption";
import { affectsAnyLine } from "./matchDisruption";
import { findQuietHoursEndMs } from "./quietHours";
import { truncateText } from "./truncateText";
import type { UpdatePreference } from "./updatePreference";

const MAX_ALERT_BODY_LENGTH = 240;

export type AlertDecision = { action: "send" | "skip" } | { action: "hold"; untilMs: number };

export interface AlertMessage {
  id: string;
  title: string;
  body: string;
  severity: Severity;
  /** The path inside the app that a tap opens. */
  href: string;
}

/** The one rule for pushes and for the app's own notifications. */
export function decideAlert(
  disruption: Disruption,
  preference: UpdatePreference,
  nowMs: number,
): AlertDecision {
  const isRelevant =
    preference.pushEnabled &&
    !hasPeriodEnded(disruption, nowMs) &&
    affectsAnyLine(disruption, preference.followedLines);
  if (!isRelevant) return { action: "skip" };
  const untilMs = disruption.severity === "severe" ? null : findQuietHoursEndMs(preference, nowMs);
  return untilMs === null ? { action: "send" } : { action: "hold", untilMs };
}

export function buildAlertMessage(disruption: Disruption): AlertMessage {
  const { id, alertId, title, body, severity, operators } = disruption;
  return {
    id: alertId,
    title,
    body: truncateText(body.replace(/\s+/g, " ") || operators.join(", "), MAX_ALERT_BODY_LENGTH),
    severity,
    href: getDisruptionPath(id),
  };
}
