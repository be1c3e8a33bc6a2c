/** Returns the first candidate with the lowest finite cost. */
export function findMinimum<Candidate>(
  candidates: Iterable<Candidate>,
  getCost: (candidate: Candidate) => number,
): Candidate | undefined {
  let bestCandidate: Candidate | undefined;
  let bestCost = Infinity;
  for (const candidate of candidates) {
    const cost = getCost(candidate);
    if (cost < bestCost) {
      bestCandidate = candidate;
      bestCost = cost;
    }
  }
  return bestCandidate;
}
