/** Returns the first candidate with the lowest cost, if that is below `maxCost`. */
export function findMinimum<Candidate>(
  candidates: Iterable<Candidate>,
  getCost: (candidate: Candidate) => number,
  maxCost = Infinity,
): Candidate | undefined {
  let bestCandidate: Candidate | undefined;
  let bestCost = maxCost;
  for (const candidate of candidates) {
    const cost = getCost(candidate);
    if (cost < bestCost) {
      bestCandidate = candidate;
      bestCost = cost;
    }
  }
  return bestCandidate;
}
