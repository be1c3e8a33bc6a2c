import {
  formatRegionalTime,
  getLegArrival,
  getRegionalDate,
  isTransitLeg,
  type Leg,
} from "@thonder/domain";

import { formatJourneyEnds, formatLongDate, formatPlatform, joinDetails } from "@/lib/format";
import { getLegMinutes } from "@/lib/legTimes";
import { formatRide } from "@/lib/rides";

import { strings } from "../strings";
import type { RedactedJourney } from "./redactJourney";

function formatLeg(leg: Leg): string {
  if (!isTransitLeg(leg)) return strings.walk(getLegMinutes(leg), leg.toName);
  const [scheduled, expected] = [leg.arrive, getLegArrival(leg)].map(formatRegionalTime);
  const arrival = scheduled === expected ? scheduled : strings.expected(scheduled, expected);
  if (leg.staysOnBoard) return strings.stayOnBoard(leg.toName, arrival);
  const from = joinDetails(
    [leg.fromName, leg.fromPlatform && `(${formatPlatform(leg.fromPlatform, leg.mode)})`],
    " ",
  );
  return strings.ride(formatRide(leg), from, leg.toName, arrival);
}

/** The date is never relative, since the message may be read on another day. */
export function formatShareText(
  { search, legs }: RedactedJourney,
  url: string,
  isSample: boolean,
): string {
  const heading = [formatJourneyEnds(search), formatLongDate(getRegionalDate(legs[0].depart))];
  const steps = legs.map((leg) => `• ${formatLeg(leg)}`);
  return joinDetails(
    [heading.join("\n"), steps.join("\n"), isSample && strings.sample, strings.link(url)],
    "\n\n",
  );
}
