import { formatRegionalTime, isTransitLeg, type JourneyProblem } from "@thonder/domain";

import { countMinutesBetween, formatPlatform } from "@/lib/format";
import { formatRide } from "@/lib/rides";
import type { SavedJourney } from "@/store/savedJourneysStore";

import { problemStrings as strings } from "../strings";

export function describeProblem({ cause, ride }: JourneyProblem): string {
  if (cause === "boardingSkipped") return strings.skipped(formatRide(ride), ride.fromName);
  if (cause === "alightingSkipped") return strings.skipped(formatRide(ride), ride.toName);
  return strings[cause](formatRide(ride), ride.fromName);
}

/** Returns a sentence for each difference between the saved timetable and the current one. */
export function listTimetableChanges({ itinerary, updates }: SavedJourney): string[] {
  const sentences: string[] = [];
  for (const [rideIndex, saved] of itinerary.legs.filter(isTransitLeg).entries()) {
    const current = updates.at(rideIndex)?.leg;
    if (!current) continue;
    const ride = formatRide(saved);
    if (countMinutesBetween(saved.depart, current.depart) !== 0)
      sentences.push(
        strings.departureMoved(ride, current.fromName, formatRegionalTime(current.depart)),
      );
    else if (countMinutesBetween(saved.arrive, current.arrive) !== 0)
      sentences.push(
        strings.arrivalMoved(ride, current.toName, formatRegionalTime(current.arrive)),
      );
    if (current.fromPlatform !== null && current.fromPlatform !== saved.fromPlatform)
      sentences.push(
        strings.platformMoved(ride, formatPlatform(current.fromPlatform, current.mode)),
      );
  }
  return sentences;
}
