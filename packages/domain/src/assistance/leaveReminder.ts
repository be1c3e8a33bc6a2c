import { isTransitLeg, type Itinerary, type TransitLeg } from "../planning/itinerary";
import { findCoveringTicket, listRailRuns } from "../tickets/railRun";
import type { Ticket } from "../tickets/ticket";
import { MINUTE_MS, toEpochMs } from "../time/instant";
import { omitLiveData } from "./applyRideUpdates";

/** An itinerary's first walk ends exactly at the departure, so the reminder adds a margin. */
const REMINDER_MARGIN_MINUTES = 5;
const TICKET_COLLECTION_MINUTES = 5;

export interface LeaveReminder {
  remindAtMs: number;
  firstRide: TransitLeg;
  /** The station at which a wallet ticket must be collected. */
  collectionStationName: string | null;
  /** 0 when a bus precedes the train, since leaving earlier then gains no time at the station. */
  collectionMinutes: number;
}

/** Uses timetable times, since a delay can shrink while the app is closed. Null without a ride. */
export function getLeaveReminder(
  itinerary: Itinerary,
  tickets: readonly Ticket[],
): LeaveReminder | null {
  const { departAt, legs } = omitLiveData(itinerary);
  const firstRide = legs.find(isTransitLeg);
  if (!firstRide) return null;

  const ticketedRun = listRailRuns(legs).find((run) => findCoveringTicket(tickets, run));
  const ticketedLeg = ticketedRun && legs[ticketedRun.firstLegIndex];
  const collectionMinutes = ticketedLeg === firstRide ? TICKET_COLLECTION_MINUTES : 0;
  return {
    remindAtMs: toEpochMs(departAt) - (REMINDER_MARGIN_MINUTES + collectionMinutes) * MINUTE_MS,
    firstRide,
    collectionStationName: ticketedLeg?.fromName ?? null,
    collectionMinutes,
  };
}
