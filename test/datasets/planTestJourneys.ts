import {
  formatInstant,
  formatRegionalTime,
  isTransitLeg,
  type Itinerary,
  type Leg,
  type Place,
  type PlanRequest,
  planRequestSchema,
  type PlanResult,
  resolveRegionalTime,
} from "@thonder/domain";
import { type Dataset, planJourneys, type RealtimeOverlay } from "@thonder/transit";
import { expect } from "vitest";

import { TEST_DATE } from "../support/testTime";
import { getTestPosition } from "./buildTestNetwork";
import { getTestStop } from "./getTestStop";

/** A stop key, `[east, north]` in metres for an address, or a whole place. */
type TestPlace = string | [number, number] | Place;
type TestPlanOptions = Partial<PlanRequest> & { date?: string; overlay?: RealtimeOverlay };

function getTestPlace(dataset: Dataset, place: TestPlace): Place {
  if (typeof place === "string") return getTestStop(dataset, place);
  if (!Array.isArray(place)) return place;
  return {
    id: "address",
    kind: "address",
    name: "Address",
    operatorCodes: [],
    stepFree: null,
    ...getTestPosition(...place),
  };
}

function getTestInstant(clockTime: string, date = TEST_DATE): string {
  return formatInstant(resolveRegionalTime(date, clockTime));
}

export function planTestJourneys(
  dataset: Dataset,
  from: TestPlace,
  to: TestPlace,
  clockTime: string,
  { date, overlay, ...fields }: TestPlanOptions = {},
): PlanResult {
  const request = planRequestSchema.parse({
    from: getTestPlace(dataset, from),
    to: getTestPlace(dataset, to),
    time: getTestInstant(clockTime, date),
    ...fields,
  });
  return planJourneys(dataset, request, overlay);
}

function describeLeg(leg: Leg): string {
  if (!isTransitLeg(leg)) return `${leg.mode} ${Math.round(leg.distanceKm * 1000)} m`;
  const depart = formatRegionalTime(leg.expectedDepart ?? leg.depart);
  const arrive = formatRegionalTime(leg.expectedArrive ?? leg.arrive);
  return `${leg.fromName} ${depart} ${leg.line} ${leg.toName} ${arrive}`;
}

/** Returns text such as `A 08:00 bus B 08:10, walk 130 m`, with expected times where there are any. */
export function describeItinerary({ legs }: Itinerary): string {
  return legs.map(describeLeg).join(", ");
}

/** Describes the itineraries within `HH:MM-HH:MM`, on which depart-at and arrive-by must agree. */
export function planBothDirections(
  dataset: Dataset,
  from: TestPlace,
  to: TestPlace,
  timeSpan: string,
  options: TestPlanOptions = {},
): string[] {
  const [startTime, endTime] = timeSpan.split("-");
  const describeResult = ({ itineraries }: PlanResult): string[] =>
    itineraries
      .filter(({ departAt }) => departAt >= getTestInstant(startTime, options.date))
      .filter(({ arriveAt }) => arriveAt <= getTestInstant(endTime, options.date))
      .map(describeItinerary);
  const departResult = planTestJourneys(dataset, from, to, startTime, options);
  const arriveResult = planTestJourneys(dataset, from, to, endTime, {
    ...options,
    timeMode: "arrive",
  });
  expect(describeResult(arriveResult), "arrive-by result").toEqual(describeResult(departResult));
  return describeResult(departResult);
}
