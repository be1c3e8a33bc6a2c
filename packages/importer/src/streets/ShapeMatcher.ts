import { getDistanceMetres, type Position } from "@thonder/domain";
import {
  type EdgeTraversal,
  getTraversalMetres,
  listTraversalPoints,
  StreetSearch,
  type StreetSnap,
  type StreetSnapper,
} from "@thonder/transit";

export type VehicleMode = "bus" | "rail";

const PROFILES = {
  bus: {
    snapRadiusMetres: 60,
    maxCandidateCount: 4,
    connectorCostPerMetre: 10,
    detourAllowanceMetres: 1200,
  },
  // A station's position is often its building, and any of its tracks may lead on.
  rail: {
    snapRadiusMetres: 400,
    maxCandidateCount: 24,
    connectorCostPerMetre: 3,
    detourAllowanceMetres: 2000,
  },
};
/** A longer path between consecutive stops means that the right road is missing from the graph. */
const MAX_DETOUR_FACTOR = 2;
/** The cost of a slow street, which bounds each search. */
const MAX_COST_PER_METRE = 4;

/** The path between a candidate of one stop and a candidate of the next. */
interface Link {
  cost: number;
  /** Empty where the graph has no plausible path. */
  traversals: EdgeTraversal[];
}

/** A node of the Viterbi trellis: the cheapest path that ends at one candidate. */
interface PartialMatch extends Link {
  previous: PartialMatch | null;
}

/** Finds the most plausible path through a sequence of stops, along roads or track. */
export class ShapeMatcher {
  private readonly snapper: StreetSnapper;
  private readonly search: StreetSearch;
  private readonly stops: readonly Position[];
  private readonly mode: VehicleMode;
  private readonly candidatesByStop = new Map<number, StreetSnap[]>();
  private readonly linksByStopPair = new Map<number, Link[][]>();

  constructor(snapper: StreetSnapper, stops: readonly Position[], mode: VehicleMode) {
    this.snapper = snapper;
    this.search = new StreetSearch(snapper.graph);
    this.stops = stops;
    this.mode = mode;
  }

  /** Returns a path that is straight between unmatched stops, or null if no part is matched. */
  matchStops(stopIndexes: Int32Array): Position[] | null {
    let matches = this.listConnectorCosts(stopIndexes[0]).map((cost): PartialMatch => ({
      cost,
      traversals: [],
      previous: null,
    }));
    for (let index = 1; index < stopIndexes.length; index++) {
      const links = this.getLinks(stopIndexes[index - 1], stopIndexes[index]);
      const previousMatches = matches;
      matches = this.listConnectorCosts(stopIndexes[index]).map((connectorCost, toIndex) =>
        findCheapestMatch(
          previousMatches.map((previous, fromIndex) => {
            const { cost, traversals } = links[fromIndex]?.[toIndex] ?? { cost: 0, traversals: [] };
            return { cost: previous.cost + cost + connectorCost, traversals, previous };
          }),
        ),
      );
    }

    const hops: EdgeTraversal[][] = [];
    for (let match = findCheapestMatch(matches); match.previous !== null; match = match.previous)
      hops.push(match.traversals);
    if (hops.every((traversals) => traversals.length === 0)) return null;
    return hops
      .reverse()
      .flatMap((traversals, index) =>
        traversals.length > 0
          ? traversals.flatMap((traversal) => listTraversalPoints(this.snapper.graph, traversal))
          : [this.stops[stopIndexes[index]], this.stops[stopIndexes[index + 1]]],
      );
  }

  /** A stop without candidates has one state, which stands for its own position. */
  private listConnectorCosts(stopIndex: number): number[] {
    const { connectorCostPerMetre } = PROFILES[this.mode];
    const costs = this.getCandidates(stopIndex).map(
      ({ connectorMetres }) => connectorMetres * connectorCostPerMetre,
    );
    return costs.length > 0 ? costs : [0];
  }

  private getCandidates(stopIndex: number): StreetSnap[] {
    let candidates = this.candidatesByStop.get(stopIndex);
    if (candidates === undefined) {
      const { snapRadiusMetres, maxCandidateCount } = PROFILES[this.mode];
      candidates = this.snapper
        .listSnaps(this.stops[stopIndex], this.mode, snapRadiusMetres)
        .slice(0, maxCandidateCount);
      this.candidatesByStop.set(stopIndex, candidates);
    }
    return candidates;
  }

  private getLinks(fromStopIndex: number, toStopIndex: number): Link[][] {
    const key = fromStopIndex * this.stops.length + toStopIndex;
    let links = this.linksByStopPair.get(key);
    if (links === undefined) {
      links = this.findLinks(fromStopIndex, toStopIndex);
      this.linksByStopPair.set(key, links);
    }
    return links;
  }

  private findLinks(fromStopIndex: number, toStopIndex: number): Link[][] {
    const { mode, search } = this;
    const goal = this.stops[toStopIndex];
    const maxMetres =
      getDistanceMetres(this.stops[fromStopIndex], goal) * MAX_DETOUR_FACTOR +
      PROFILES[mode].detourAllowanceMetres;
    const maxCost = maxMetres * MAX_COST_PER_METRE;
    return this.getCandidates(fromStopIndex).map((origin) => {
      search.start([origin], { mode, direction: "access", goal });
      return this.getCandidates(toStopIndex).map((target) => {
        const cost = search.findCost(target, maxCost);
        const traversals = cost === Infinity ? [] : search.traceRoute(target).traversals;
        const lengthMetres = traversals.reduce(
          (total, traversal) => total + getTraversalMetres(traversal),
          0,
        );
        return cost === Infinity || lengthMetres > maxMetres
          ? { cost: maxCost, traversals: [] }
          : { cost, traversals };
      });
    });
  }
}

function findCheapestMatch(matches: readonly PartialMatch[]): PartialMatch {
  return matches.reduce((best, match) => (match.cost < best.cost ? match : best));
}
