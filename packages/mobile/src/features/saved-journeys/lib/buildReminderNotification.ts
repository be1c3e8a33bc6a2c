import { applyRideUpdates, getLeaveReminder, type Ticket } from "@thonder/domain";

import { formatPlatform, joinDetails } from "@/lib/format";
import { formatRide } from "@/lib/rides";
import type { SavedJourney } from "@/store/savedJourneysStore";

import { reminderStrings as strings } from "../strings";
import { describeProblem } from "./describeProblem";
import { findSavedProblem } from "./journeyState";

interface ReminderNotification {
  title: string;
  body: string;
  dueAtMs: number;
}

export function getReminderId(journeyId: string): string {
  return `leave:${journeyId}`;
}

export function buildReminderNotification(
  journey: SavedJourney,
  tickets: readonly Ticket[],
): ReminderNotification {
  const reminder = getLeaveReminder(applyRideUpdates(journey.itinerary, journey.updates), tickets);
  if (!reminder) throw new Error(`Saved journey ${journey.itinerary.id} has no transit leg`);
  const { remindAtMs: dueAtMs, firstRide, collectionStationName } = reminder;
  const destination = journey.request.to.name;

  const problem = findSavedProblem(journey);
  if (problem)
    return {
      title: strings.problemTitle(destination),
      body: `${describeProblem(problem)}.`,
      dueAtMs,
    };

  const { fromName, fromPlatform, mode } = firstRide;
  const stop = joinDetails([fromName, fromPlatform && formatPlatform(fromPlatform, mode)], ", ");
  const body = joinDetails(
    [
      strings.departure(formatRide(firstRide), stop),
      collectionStationName && strings.collectTicket(collectionStationName),
      strings.openForLiveTimes,
    ],
    " ",
  );
  return { title: strings.title(destination), body, dueAtMs };
}
