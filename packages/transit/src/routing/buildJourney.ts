import { SECOND_MS } from "@thonder/domain";

import type { Journey, Ride, StopAccess } from "./journeyQuery";
import type { ArrivalLabel, Path } from "./PathSearch";
import { getRunArrivalSeconds, getRunDepartureSeconds, type Schedule } from "./scheduleView";

/** Returns the rides on the one vehicle that leads to `arrival`. */
function listVehicleRides<Access>(schedule: Schedule, arrival: ArrivalLabel<Access>): Ride[] {
  const { forward: view, originMs } = schedule;
  const { stopCounts, stopStarts, stopIndexes } = view.patterns;
  const { departure } = arrival;
  const runIndexes = [departure.runIndex];
  while (runIndexes[runIndexes.length - 1] !== arrival.runIndex)
    runIndexes.push(view.nextRunIndexes[runIndexes[runIndexes.length - 1]]);

  return runIndexes.map((runIndex) => {
    const patternIndex = view.patternIndexes[view.groupIndexes[runIndex]];
    const staysOnBoard = runIndex !== departure.runIndex;
    const fromIndex = staysOnBoard ? 0 : departure.patternStopIndex;
    const toIndex =
      runIndex === arrival.runIndex ? arrival.patternStopIndex : stopCounts[patternIndex] - 1;
    return {
      tripIndex: schedule.tripIndexes[runIndex],
      serviceDay: schedule.serviceDays[runIndex],
      fromPatternStopIndex: fromIndex,
      toPatternStopIndex: toIndex,
      fromStopIndex: stopIndexes[stopStarts[patternIndex] + fromIndex],
      toStopIndex: stopIndexes[stopStarts[patternIndex] + toIndex],
      departureMs: originMs + getRunDepartureSeconds(view, runIndex, fromIndex) * SECOND_MS,
      arrivalMs: originMs + getRunArrivalSeconds(view, runIndex, toIndex) * SECOND_MS,
      staysOnBoard,
      transferMetres: staysOnBoard ? 0 : departure.boarding.transferMetres,
    };
  });
}

export function buildJourney<Access extends StopAccess>(
  schedule: Schedule,
  path: Path<Access>,
): Journey<Access> {
  const { access } = path.arrival.departure.boarding;
  const rides: Ride[] = [];
  let arrival: ArrivalLabel<Access> | null = path.arrival;
  for (; arrival !== null; arrival = arrival.departure.boarding.arrival)
    rides.unshift(...listVehicleRides(schedule, arrival));
  return {
    departureMs: rides[0].departureMs - access.durationSeconds * SECOND_MS,
    arrivalMs: rides[rides.length - 1].arrivalMs + path.egress.durationSeconds * SECOND_MS,
    changeCount: rides.filter(({ staysOnBoard }) => !staysOnBoard).length - 1,
    access,
    rides,
    egress: path.egress,
  };
}
