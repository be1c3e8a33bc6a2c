import { getDistanceMetres, type Position } from "@thonder/domain";
import {
  getOrInsertComputed,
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

/** A link that costs this much more than the best one between two stops is never the right one. */
const MAX_EXTRA_COST = 2000;

/** The path between a candidate of one stop and a candidate of the next. */
interface Link {
  cost: number;
  /** Null where the graph has no plausible path. */
  ends: [StreetSnap, StreetSnap] | null;
  /** Traced only for the links that a match uses. */
  points?: Position[];
}

/** A node of the Viterbi trellis: the cheapest path that ends at one candidate. */
interface PartialMatch {
  cost: number;
  link: Link;
  previous: PartialMatch | null;
}

const NO_LINK: Link = { cost: 0, ends: null };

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
      link: NO_LINK,
      previous: null,
    }));
    for (let index = 1; index < stopIndexes.length; index++) {
      const links = this.getLinks(stopIndexes[index - 1], stopIndexes[index]);
      const previousMatches = matches;
      matches = this.listConnectorCosts(stopIndexes[index]).map((connectorCost, toIndex) =>
        findCheapestMatch(
          previousMatches.map((previous, fromIndex) => {
            const link = links[fromIndex]?.[toIndex] ?? NO_LINK;
            return { cost: previous.cost + link.cost + connectorCost, link, previous };
          }),
        ),
      );
    }

    const links: Link[] = [];
    for (let match = findCheapestMatch(matches); match.previous !== null; match = match.previous)
      links.push(match.link);
    if (links.every(({ ends }) => ends === null)) return null;
    return links
      .reverse()
      .flatMap((link, index) =>
        this.traceLink(link, this.stops[stopIndexes[index]], this.stops[stopIndexes[index + 1]]),
      );
  }

  private traceLink(link: Link, fromStop: Position, toStop: Position): Position[] {
    if (link.ends === null) return [fromStop, toStop];
    if (link.points === undefined) {
      const [origin, target] = link.ends;
      this.search.start([origin], { mode: this.mode, direction: "access", goal: target });
      this.search.findCost(target, Infinity);
      const { traversals } = this.search.traceRoute(target);
      const lengthMetres = traversals.reduce(
        (total, traversal) => total + getTraversalMetres(traversal),
        0,
      );
      link.points =
        lengthMetres === 0 || lengthMetres > this.getMaxPathMetres(fromStop, toStop)
          ? [fromStop, toStop]
          : traversals.flatMap((traversal) => listTraversalPoints(this.snapper.graph, traversal));
    }
    return link.points;
  }

  private getMaxPathMetres(fromStop: Position, toStop: Position): number {
    return (
      getDistanceMetres(fromStop, toStop) * MAX_DETOUR_FACTOR +
      PROFILES[this.mode].detourAllowanceMetres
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
    return getOrInsertComputed(this.candidatesByStop, stopIndex, () => {
      const { snapRadiusMetres, maxCandidateCount } = PROFILES[this.mode];
      return this.snapper
        .listSnaps(this.stops[stopIndex], this.mode, snapRadiusMetres)
        .slice(0, maxCandidateCount);
    });
  }

  private getLinks(fromStopIndex: number, toStopIndex: number): Link[][] {
    const key = fromStopIndex * this.stops.length + toStopIndex;
    return getOrInsertComputed(this.linksByStopPair, key, () =>
      this.findLinks(fromStopIndex, toStopIndex),
    );
  }

  private findLinks(fromStopIndex: number, toStopIndex: number): Link[][] {
    const { mode, search } = this;
    const goal = this.stops[toStopIndex];
    const maxCost = this.getMaxPathMetres(this.stops[fromStopIndex], goal) * MAX_COST_PER_METRE;
    let costLimit = maxCost;
    return this.getCandidates(fromStopIndex).map((origin) => {
      search.start([origin], { mode, direction: "access", goal });
      return this.getCandidates(toStopIndex).map((target): Link => {
        const cost = search.findCost(target, costLimit);
        costLimit = Math.min(costLimit, cost + MAX_EXTRA_COST);
        return cost === Infinity ? { cost: maxCost, ends: null } : { cost, ends: [origin, target] };
      });
    });
  }
}

function findCheapestMatch(matches: readonly PartialMatch[]): PartialMatch {
  return matches.reduce((best, match) => (match.cost < best.cost ? match : best));
}
