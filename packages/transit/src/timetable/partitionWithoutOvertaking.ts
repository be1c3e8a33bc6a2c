/**
 * Splits `trips`, which are in order of departure, into groups within which no trip overtakes
 * another. `isNeverLater(first, second)` tells whether `first` is nowhere later than `second`.
 */
export function partitionWithoutOvertaking<Trip>(
  trips: readonly Trip[],
  isNeverLater: (first: Trip, second: Trip) => boolean,
): Trip[][] {
  const groups: Trip[][] = [];
  for (const trip of trips) {
    const group = groups.find((candidate) => isNeverLater(candidate[candidate.length - 1], trip));
    if (group === undefined) groups.push([trip]);
    else group.push(trip);
  }
  return groups;
}
