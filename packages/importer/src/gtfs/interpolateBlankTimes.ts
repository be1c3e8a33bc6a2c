import { getDistanceMetres, type Position } from "@thonder/domain";

import { BLANK_TIME, type StopTimeColumns } from "./stopTimeColumns";

/** Returns the distance from `firstRow` to each row up to `lastRow`, in the best unit at hand. */
function measureDistances(
  columns: StopTimeColumns,
  firstRow: number,
  lastRow: number,
  stops: readonly Position[],
): number[] {
  const { shapeDistances, stopIndexes } = columns;
  const alongShape = Array.from(
    shapeDistances.subarray(firstRow, lastRow + 1),
    (distance) => distance - shapeDistances[firstRow],
  );
  if (
    alongShape.every(
      (distance, index) => index === 0 || (distance > alongShape[index - 1] && distance < Infinity),
    )
  )
    return alongShape;

  const distancesMetres = [0];
  let totalMetres = 0;
  for (let row = firstRow; row < lastRow; row++) {
    totalMetres += getDistanceMetres(stops[stopIndexes[row]], stops[stopIndexes[row + 1]]);
    distancesMetres.push(totalMetres);
  }
  return totalMetres > 0 ? distancesMetres : [...distancesMetres.keys()];
}

/** Fills the blank times of one trip in proportion to distance. Its first and last rows have times. */
export function interpolateBlankTimes(
  columns: StopTimeColumns,
  startRow: number,
  endRow: number,
  stops: readonly Position[],
): void {
  const { arrivalSeconds, departureSeconds } = columns;
  let timedRow = startRow;
  for (let row = startRow + 1; row < endRow; row++) {
    if (arrivalSeconds[row] === BLANK_TIME) continue;
    if (row - timedRow > 1) {
      const distances = measureDistances(columns, timedRow, row, stops);
      const durationSeconds = arrivalSeconds[row] - departureSeconds[timedRow];
      for (let blankRow = timedRow + 1; blankRow < row; blankRow++) {
        const fraction = distances[blankRow - timedRow] / distances[row - timedRow];
        arrivalSeconds[blankRow] =
          departureSeconds[timedRow] + Math.round(durationSeconds * fraction);
        departureSeconds[blankRow] = arrivalSeconds[blankRow];
      }
    }
    timedRow = row;
  }
}
