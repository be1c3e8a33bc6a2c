import type { FormerName } from "@thonder/domain";

import { joinStation } from "../naming/gatherStations";
import type { NetworkStop } from "../network/network";
import type { BuildReport } from "../report";
import type { OverrideColumn, StopOverride } from "./readOverrides";
import { StopFinder } from "./StopFinder";

/** The combined overrides of one stop. */
export interface StopFacts {
  stepFree?: boolean;
  hasCarPark?: boolean;
  carParkSpaces?: number;
  correctedName?: string;
  formerNames: FormerName[];
  aliases: string[];
}

function addFacts(facts: StopFacts, override: StopOverride): void {
  function combine<Value>(
    column: OverrideColumn,
    current?: Value,
    next?: Value,
  ): Value | undefined {
    if (current !== undefined && next !== undefined && current !== next)
      throw override.row.createError(column, "contradicts an earlier row for the same stop");
    return next ?? current;
  }
  facts.stepFree = combine("step_free", facts.stepFree, override.stepFree);
  facts.hasCarPark = combine("car_park", facts.hasCarPark, override.hasCarPark);
  facts.carParkSpaces = combine("car_park_spaces", facts.carParkSpaces, override.carParkSpaces);
  facts.correctedName = combine("corrected_name", facts.correctedName, override.correctedName);
  if (override.formerName !== undefined) facts.formerNames.push(override.formerName);
  if (override.alias !== undefined) facts.aliases.push(override.alias);
}

function moveToStation(
  stops: NetworkStop[],
  stopIndexes: number[],
  { row }: StopOverride,
  finder: StopFinder,
): void {
  const [stationIndex] = finder.findStopIndexes(row, "parent_station");
  if (!stops[stationIndex].isStation || stopIndexes.includes(stationIndex))
    throw row.createError("parent_station", "is not another station");
  for (const [stopIndex, stop] of stops.entries()) {
    if (stopIndexes.includes(stopIndex) || stopIndexes.includes(stop.parentIndex))
      joinStation(stops, stop, stationIndex);
  }
}

/**
 * Applies `overrides` to `stops` and returns their facts by stop index. A row whose stop is not
 * found is skipped and reported, so that a closed stop does not block a timetable update.
 */
export function applyOverrides(
  stops: NetworkStop[],
  overrides: readonly StopOverride[],
  report: BuildReport,
): Map<number, StopFacts> {
  const factsByStop = new Map<number, StopFacts>();
  if (overrides.length === 0) return factsByStop;
  const finder = new StopFinder(stops);
  for (const override of overrides) {
    const stopIndexes = report.readOrSkip(() => finder.findStopIndexes(override.row, "stop"));
    if (stopIndexes === undefined) continue;
    report.addCount("overrides", 1);
    if (override.row.getText("parent_station") !== "")
      report.readOrSkip(() => moveToStation(stops, stopIndexes, override, finder));
    for (const stopIndex of stopIndexes) {
      const facts = factsByStop.get(stopIndex) ?? { formerNames: [], aliases: [] };
      factsByStop.set(stopIndex, facts);
      addFacts(facts, override);
    }
  }
  for (const [stopIndex, stop] of stops.entries()) {
    const facts = factsByStop.get(stopIndex);
    // A station's override also replaces what the feed says about its platforms.
    stop.stepFree = facts?.stepFree ?? factsByStop.get(stop.parentIndex)?.stepFree ?? stop.stepFree;
    if (facts?.correctedName === undefined) continue;
    facts.aliases.push(stop.name);
    for (const child of stops)
      if (child.parentIndex === stopIndex && child.name === stop.name)
        child.name = facts.correctedName;
    stop.name = facts.correctedName;
  }
  return factsByStop;
}
