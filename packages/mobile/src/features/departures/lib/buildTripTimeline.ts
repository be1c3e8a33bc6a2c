import { type EndpointRequest, toEpochMs, type Trip, type TripStop } from "@thonder/domain";

import { countMinutesBetween } from "@/lib/format";

export interface TimelineStop extends Pick<TripStop, "placeId" | "name" | "platform"> {
  /** The departure, or the arrival where the trip cannot be boarded. */
  scheduled: string;
  expected: string | null;
  restriction: "skipped" | "setDownOnly" | "pickUpOnly" | null;
  /** True for the stop whose board opened the trip. */
  isSelected: boolean;
  isPassed: boolean;
}

export interface TripTimeline {
  stops: TimelineStop[];
  /** The selected stop, or else the next one. The stops before it start collapsed. */
  focusIndex: number;
}

function getRestriction(stop: TripStop, isEndOfTrip: boolean): TimelineStop["restriction"] {
  if (stop.skipped) return "skipped";
  if (isEndOfTrip) return null;
  if (stop.canBoard) return stop.canAlight ? null : "pickUpOnly";
  return stop.canAlight ? "setDownOnly" : "skipped";
}

export function buildTripTimeline(
  trip: Pick<Trip, "stops">,
  selection: Pick<EndpointRequest<"trip">, "stopId" | "scheduled">,
  { nowMs, isLive }: { nowMs: number; isLive: boolean },
): TripTimeline {
  const stops = trip.stops.map((stop, index): TimelineStop => {
    const scheduled = stop.canBoard ? stop.depart : stop.arrive;
    const expected = stop.canBoard ? stop.expectedDepart : stop.expectedArrive;
    return {
      placeId: stop.placeId,
      name: stop.name,
      platform: stop.platform,
      scheduled,
      expected: isLive ? expected : null,
      restriction: getRestriction(stop, index === 0 || index === trip.stops.length - 1),
      isSelected:
        stop.stopId === selection.stopId &&
        toEpochMs(stop.depart) === toEpochMs(selection.scheduled ?? NaN),
      isPassed: countMinutesBetween(nowMs, expected ?? scheduled) < 0,
    };
  });
  const focusedStop = stops.find((stop) => stop.isSelected) ?? stops.find((stop) => !stop.isPassed);
  return { stops, focusIndex: focusedStop ? stops.indexOf(focusedStop) : 0 };
}
