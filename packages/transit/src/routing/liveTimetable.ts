import type { Dataset } from "../dataset";
import { StopTimeState, type TripPrediction } from "../realtime/realtimeOverlay";
import { StopTimeFlag, tripPatternsSection, tripsSection } from "../timetable";
import { reversePatternView } from "./reverseViews";
import type { Directed, PatternView } from "./scheduleView";

/** Locates a prediction in the columns of the forward `PatternView`. */
export interface PredictedRun {
  cancelled: boolean;
  /** Predicted profiles count from the start of the service day. */
  arrivalProfileStart: number;
  departureProfileStart: number;
  flagStart: number;
}

/** The trip patterns, with the times and boarding rules of predictions after the timetable's. */
export interface LiveTimetable extends Directed<PatternView> {
  /** By service day, then by trip index. */
  predictedRuns: Map<number, Map<number, PredictedRun>>;
}

/** Collects the rows to append to a column, which is copied only if there are any. */
class ColumnExtension<Column extends Int32Array | Uint8Array> {
  private readonly rows: Column[] = [];
  private length = 0;

  constructor(column: Column) {
    this.appendRow(column);
  }

  /** Returns the index at which `row` starts. */
  appendRow(row: Column): number {
    this.rows.push(row);
    this.length += row.length;
    return this.length - row.length;
  }

  buildColumn(ArrayType: new (length: number) => Column): Column {
    if (this.rows.length === 1) return this.rows[0];
    const column = new ArrayType(this.length);
    let start = 0;
    for (const row of this.rows) {
      column.set(row, start);
      start += row.length;
    }
    return column;
  }
}

export function buildLiveTimetable(
  dataset: Dataset,
  predictions: readonly TripPrediction[],
): LiveTimetable {
  const patterns = dataset.getSection(tripPatternsSection);
  const trips = dataset.getSection(tripsSection);
  const profiles = new ColumnExtension(trips.profileSeconds);
  const flags = new ColumnExtension(patterns.stopTimeFlags);

  function addFlags({ tripIndex, stopTimeStates }: TripPrediction): number {
    const start = patterns.stopOffsets[trips.patternIndexes[tripIndex]];
    if (!stopTimeStates.includes(StopTimeState.skipped)) return start;
    return flags.appendRow(
      stopTimeStates.map((state, index) =>
        state === StopTimeState.skipped ? 0 : patterns.stopTimeFlags[start + index],
      ),
    );
  }

  const predictedRuns: LiveTimetable["predictedRuns"] = new Map();
  for (const prediction of predictions) {
    const dayRuns = predictedRuns.get(prediction.serviceDay) ?? new Map<number, PredictedRun>();
    predictedRuns.set(prediction.serviceDay, dayRuns);
    dayRuns.set(prediction.tripIndex, {
      cancelled: prediction.cancelled,
      arrivalProfileStart: profiles.appendRow(prediction.arrivalSeconds),
      departureProfileStart: profiles.appendRow(prediction.departureSeconds),
      flagStart: addFlags(prediction),
    });
  }

  const stopStarts = patterns.stopOffsets.subarray(0, -1);
  const forward: PatternView = {
    stopCounts: stopStarts.map((start, index) => patterns.stopOffsets[index + 1] - start),
    stopStarts,
    stopIndexes: patterns.stopIndexes,
    stopTimeFlags: flags.buildColumn(Uint8Array),
    boardFlag: StopTimeFlag.canBoard,
    alightFlag: StopTimeFlag.canAlight,
    profileSeconds: profiles.buildColumn(Int32Array),
    visitOffsets: patterns.visitOffsets,
    visitPatternIndexes: patterns.visitPatternIndexes,
    visitPatternStopIndexes: patterns.visitPatternStopIndexes,
  };
  return { forward, reversed: reversePatternView(forward), predictedRuns };
}
