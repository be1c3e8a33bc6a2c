import type { Leg, TransitLeg } from "../planning/itinerary";
import { toEpochMs } from "../time/instant";
import type { StationPair } from "./fare";
import { getValidityState, type Ticket } from "./ticket";

/** Trains that connect at shared stations, and so need one ticket. */
export interface RailRun extends StationPair {
  /** The scheduled departure of the first train. */
  depart: string;
  /** The index in `Itinerary.legs` of the first train. */
  firstLegIndex: number;
}

/** Returns the runs formed by the rail legs for which `isTicketed` holds. */
export function listRailRuns(
  legs: readonly Leg[],
  isTicketed: (leg: TransitLeg) => boolean = () => true,
): RailRun[] {
  const runs: RailRun[] = [];
  for (const [legIndex, leg] of legs.entries()) {
    if (leg.mode !== "rail" || !isTicketed(leg)) continue;
    const previousRun = runs.at(-1);
    if (previousRun?.destStationId === leg.fromPlaceId) {
      previousRun.destStationId = leg.toPlaceId;
    } else {
      runs.push({
        originStationId: leg.fromPlaceId,
        destStationId: leg.toPlaceId,
        depart: leg.depart,
        firstLegIndex: legIndex,
      });
    }
  }
  return runs;
}

function coversStations(ticket: Ticket, { originStationId, destStationId }: StationPair): boolean {
  const isOutward =
    ticket.originStationId === originStationId && ticket.destStationId === destStationId;
  const isReturn =
    ticket.originStationId === destStationId && ticket.destStationId === originStationId;
  return isOutward || (isReturn && ticket.type !== "single");
}

/** Returns an unused ticket that is valid between the stations of `run` when it departs. */
export function findCoveringTicket(tickets: readonly Ticket[], run: RailRun): Ticket | undefined {
  return tickets.find(
    (ticket) =>
      ticket.status !== "used" &&
      ticket.status !== "refunded" &&
      coversStations(ticket, run) &&
      getValidityState(ticket, toEpochMs(run.depart)) === "active",
  );
}
