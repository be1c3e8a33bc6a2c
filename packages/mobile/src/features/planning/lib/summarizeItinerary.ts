import {
  formatRegionalTime,
  getLegDeparture,
  isTransitLeg,
  type Itinerary,
  type Leg,
  type TransitLeg,
} from "@thonder/domain";

import { describeLiveStatus } from "@/components/transit/describeLiveStatus";
import {
  countMinutesBetween,
  formatDistance,
  formatDuration,
  formatTimeWithDay,
  joinDetails,
} from "@/lib/format";
import { getLegMinutes } from "@/lib/legTimes";

import { detailStrings, strings } from "../strings";

export function getItineraryMinutes({ departAt, arriveAt }: Itinerary): number {
  return Math.max(1, countMinutesBetween(departAt, arriveAt));
}

export function formatTimeRange({ departAt, arriveAt }: Itinerary): string {
  return `${formatRegionalTime(departAt)} – ${formatRegionalTime(arriveAt)}`;
}

export function describeChanges({ legs, changes }: Itinerary): string {
  if (legs.some(isTransitLeg)) return changes === 0 ? strings.direct : strings.changes(changes);
  if (legs.some((leg) => !isTransitLeg(leg) && leg.bikeShare)) return strings.bikeShare;
  return strings.allTheWay[legs.some(({ mode }) => mode === "bike") ? "bike" : "walk"];
}

/** Adds up the legs as displayed, from which `walkMinutes` can differ by rounding. */
function describeWalking({ legs }: Itinerary): string {
  const walks = legs.filter(({ mode }) => mode === "walk");
  return strings.walking(walks.reduce((minutes, leg) => minutes + getLegMinutes(leg), 0));
}

export function describeEffort(itinerary: Itinerary): string {
  const isWalkOnly = itinerary.legs.every(({ mode }) => mode === "walk");
  return joinDetails([
    describeChanges(itinerary),
    isWalkOnly ? formatDistance(itinerary.distanceKm * 1000) : describeWalking(itinerary),
  ]);
}

function getDelayMinutes(leg: TransitLeg): number {
  return countMinutesBetween(leg.depart, getLegDeparture(leg));
}

/** Returns the leg whose live departure is furthest from the timetable; the first, in a tie. */
export function findLiveLeg({ legs }: Itinerary): TransitLeg | undefined {
  return legs
    .filter(isTransitLeg)
    .filter((leg) => leg.expectedDepart !== null)
    .sort((first, second) => Math.abs(getDelayMinutes(second)) - Math.abs(getDelayMinutes(first)))
    .at(0);
}

function describeDepartureStatus({ depart, expectedDepart }: TransitLeg): string {
  return describeLiveStatus({ scheduled: depart, expected: expectedDepart }).text;
}

/** Returns whether one live status is true of every ride, so that it needs no line name. */
export function hasUniformLiveStatus({ legs }: Itinerary): boolean {
  return new Set(legs.filter(isTransitLeg).map(describeDepartureStatus)).size === 1;
}

export function describeLeg(leg: Leg): string {
  if (!isTransitLeg(leg))
    return `${detailStrings.streetModes[leg.mode]} ${formatDuration(getLegMinutes(leg))}`;
  return joinDetails([leg.mode, leg.line, leg.expectedDepart && describeDepartureStatus(leg)], " ");
}

/** Returns the sentence that a screen reader announces for a result. */
export function describeItinerary(itinerary: Itinerary, nowMs: number): string {
  return [
    strings.spokenTimes(
      formatTimeWithDay(itinerary.departAt, nowMs),
      formatTimeWithDay(itinerary.arriveAt, nowMs),
    ),
    formatDuration(getItineraryMinutes(itinerary)),
    itinerary.legs.map(describeLeg).join(strings.spokenLegSeparator),
    describeChanges(itinerary),
    describeWalking(itinerary),
    strings.co2Saved(itinerary.co2SavedGrams),
  ].join(", ");
}
