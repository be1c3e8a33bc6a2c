import assert from "node:assert/strict";

import { SECOND_MS } from "@thonder/domain";
import {
  type Dataset,
  EMPTY_OVERLAY,
  findContinuationTripIndex,
  findOptimalJourneys,
  type Journey,
  type JourneyQuery,
  type RealtimeOverlay,
  type Ride,
} from "@thonder/transit";

import { listTripCalls } from "./listVehicleCalls";
import { isStopAllowed, listChanges, searchByReference } from "./searchByReference";

function assertConnects(
  dataset: Dataset,
  { transferRules }: JourneyQuery,
  previous: Ride,
  next: Ride,
): void {
  const gapSeconds = (next.departureMs - previous.arrivalMs) / SECOND_MS;
  if (next.staysOnBoard) {
    assert.equal(
      next.tripIndex,
      findContinuationTripIndex(dataset, previous.tripIndex, previous.serviceDay),
    );
    assert.ok(gapSeconds >= 0, "continuation departs before the previous trip arrives");
    return;
  }
  const change = listChanges(dataset, transferRules, previous.toStopIndex).find(
    ({ stopIndex }) => stopIndex === next.fromStopIndex,
  );
  assert.ok(change !== undefined && change.durationSeconds <= gapSeconds, "change is not possible");
}

function assertFeasible(
  dataset: Dataset,
  query: JourneyQuery,
  overlay: RealtimeOverlay,
  { access, rides, egress }: Journey,
): void {
  assert.equal(access.stopIndex, rides[0].fromStopIndex);
  assert.equal(egress.stopIndex, rides.at(-1)!.toStopIndex);
  for (const [index, ride] of rides.entries()) {
    const calls = listTripCalls(dataset, overlay, ride.tripIndex, ride.serviceDay);
    const [from, to] = [calls[ride.fromPatternStopIndex], calls[ride.toPatternStopIndex]];
    assert.ok(ride.fromPatternStopIndex < ride.toPatternStopIndex, "ride does not move forward");
    assert.notEqual(query.tripFilter?.acceptsTrip(ride.tripIndex, ride.serviceDay), false);
    assert.deepEqual(
      [ride.fromStopIndex, ride.departureMs, ride.toStopIndex, ride.arrivalMs],
      [from.stopIndex, from.departureMs, to.stopIndex, to.arrivalMs],
    );
    const canBoard = from.canBoard && isStopAllowed(dataset, query.transferRules, from.stopIndex);
    const canAlight = to.canAlight && isStopAllowed(dataset, query.transferRules, to.stopIndex);
    assert.ok(canBoard || ride.staysOnBoard, "boarding is not allowed");
    assert.ok(canAlight || rides[index + 1]?.staysOnBoard, "alighting is not allowed");
    if (index > 0) assertConnects(dataset, query, rides[index - 1], ride);
  }
}

/** Asserts that the router's journeys can be made and have the reference's times, and returns them. */
export function assertMatchesReference(
  dataset: Dataset,
  query: JourneyQuery,
  overlay: RealtimeOverlay = EMPTY_OVERLAY,
): Journey[] {
  const journeys = findOptimalJourneys(dataset, query, overlay);
  assert.deepEqual(
    journeys.map(({ departureMs, arrivalMs, changeCount }) => ({
      departureMs,
      arrivalMs,
      changeCount,
    })),
    searchByReference(dataset, query, overlay),
  );
  for (const journey of journeys) assertFeasible(dataset, query, overlay, journey);
  return journeys;
}
