import type { DepartureBoard } from "../live/liveEndpoints";
import type { Trip } from "../live/trip";
import type { TransitLeg } from "../planning/itinerary";
import { type Disruption, type DisruptionSelector, isDisruptionActive } from "./disruption";

interface Service {
  lineId: string;
  tripId?: string;
  serviceDate?: string;
}

/** Returns whether the selector stands for every line of the operator of `lineId`. */
export function selectsOperatorOf({ operatorCode }: DisruptionSelector, lineId: string): boolean {
  return operatorCode !== undefined && lineId.startsWith(`${operatorCode}:`);
}

function matchesSelector(
  { operatorCode, lineIds, stopIds, tripId, serviceDate }: DisruptionSelector,
  service: Service,
  usedStopIds: readonly string[],
): boolean {
  return (
    (!operatorCode || selectsOperatorOf({ operatorCode }, service.lineId)) &&
    (!lineIds || lineIds.includes(service.lineId)) &&
    (!tripId || tripId === service.tripId) &&
    (!serviceDate || serviceDate === service.serviceDate) &&
    (!stopIds || usedStopIds.some((stopId) => stopIds.includes(stopId)))
  );
}

function affectsService(
  { selectors }: Disruption,
  service: Service,
  usedStopIds: readonly string[],
): boolean {
  return selectors.some((selector) => matchesSelector(selector, service, usedStopIds));
}

/** Returns whether `disruption` concerns any part of one of `lineIds`, at any time. */
export function affectsAnyLine(
  { lines, selectors }: Disruption,
  lineIds: readonly string[],
): boolean {
  return lineIds.some(
    (lineId) =>
      lines.includes(lineId) || selectors.some((selector) => selectsOperatorOf(selector, lineId)),
  );
}

/** A disruption at a stop that the leg only passes counts when it is severe: a broken lift does not. */
export function affectsLeg(disruption: Disruption, leg: TransitLeg): boolean {
  const passedStops = disruption.severity === "severe" ? leg.intermediateStops : [];
  const stopIds = [leg.fromStopId, leg.toStopId, ...passedStops.map(({ stopId }) => stopId)];
  return (
    affectsService(disruption, leg, stopIds) &&
    isDisruptionActive(disruption, leg.depart, leg.expectedArrive ?? leg.arrive)
  );
}

export function affectsTrip(disruption: Disruption, trip: Trip): boolean {
  return trip.stops.some(
    (stop, stopIndex) =>
      affectsService(disruption, trip, [stop.stopId]) &&
      isDisruptionActive(
        disruption,
        trip.stops[stopIndex - 1]?.depart ?? stop.arrive,
        stop.expectedDepart ?? stop.depart,
      ),
  );
}

/** Also matches a closed stop or a suspended line, which may have no departure on the board. */
export function affectsBoard(
  disruption: Disruption,
  { stop, departures }: Pick<DepartureBoard, "stop" | "departures">,
  nowMs: number,
): boolean {
  const concernsStop =
    disruption.stops.some(({ id }) => id === stop.id) ||
    stop.lines?.some((line) => affectsService(disruption, line, [stop.id]));
  if (concernsStop && isDisruptionActive(disruption, nowMs)) return true;
  return departures.some(
    (departure) =>
      affectsService(disruption, departure, [departure.stopId]) &&
      isDisruptionActive(
        disruption,
        departure.scheduled,
        departure.expected ?? departure.scheduled,
      ),
  );
}
