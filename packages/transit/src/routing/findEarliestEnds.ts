import type { Dataset } from "../dataset";
import { getRoundSearches } from "./getRoundSearches";
import type { RoundSearch } from "./RoundSearch";
import type { SearchBounds } from "./searchBounds";
import type { SearchDirection } from "./searchDirection";
import type { SearchRound } from "./searchLabels";

/** The earliest end for one ride count. */
export interface JourneyEnd {
  endSeconds: number;
  /** Per ride: outward labels that include those of every journey with this end. */
  rounds: readonly SearchRound[];
}

interface SearchSide {
  search: RoundSearch;
  direction: SearchDirection;
}

/** A later label could only meet an earlier round of `opposite`, and no such meeting exists. */
function getLimitSeconds(opposite: SearchSide): number {
  return 0 - opposite.search.arrivals.minRoundSeconds;
}

function countFrontierStops({ search }: SearchSide, opposite: SearchSide): number {
  return search.arrivals.countRoundStops(getLimitSeconds(opposite));
}

/**
 * Adds rounds to the side with the smaller frontier until a transfer joins the two. Returns false if
 * none does within `maxRideCount`, and otherwise starts `corridor` at the labels that meet.
 */
function expandUntilMeeting(
  outward: SearchSide,
  inward: SearchSide,
  corridor: RoundSearch,
  maxRideCount: number,
): boolean {
  for (;;) {
    const outwardCount = countFrontierStops(outward, inward);
    const inwardCount = countFrontierStops(inward, outward);
    if (outwardCount === 0 || inwardCount === 0) return false;
    const [side, opposite] = outwardCount <= inwardCount ? [outward, inward] : [inward, outward];
    const limitSeconds = getLimitSeconds(opposite);
    side.search.relaxTransfers(side.direction, limitSeconds);

    const stopIndexes = side.search.boardings.listMeetingStops(opposite.search.arrivals);
    if (stopIndexes.length > 0) {
      const field = side === outward ? "boardings" : "arrivals";
      corridor.reset();
      for (const stopIndex of stopIndexes)
        corridor[field].improveLabel(stopIndex, outward.search[field].seconds[stopIndex]);
      corridor.relaxTransfers(outward.direction, getLimitSeconds(inward));
      return true;
    }
    if (outward.search.rounds.length + inward.search.rounds.length >= maxRideCount) return false;
    side.search.rideVehicles(side.direction, limitSeconds);
  }
}

/**
 * Returns the end of each ride count that ends earlier than fewer rides do, fewest rides first.
 * RAPTOR runs outward from the start and inward from a deadline until they meet, at the fewest rides
 * that achieve the deadline. The deadline then moves to just before that ride count's earliest end.
 */
export function findEarliestEnds(
  dataset: Dataset,
  [outwardDirection, inwardDirection]: readonly [SearchDirection, SearchDirection],
  bounds: SearchBounds,
): JourneyEnd[] {
  const searches = getRoundSearches(dataset);
  const outward = { search: searches.outward, direction: outwardDirection };
  const inward = { search: searches.inward, direction: inwardDirection };
  const ends: JourneyEnd[] = [];

  outward.search.startAtSources(outwardDirection, bounds.startSeconds);
  outward.search.rideVehicles(outwardDirection, bounds.endSeconds);
  const directEndSeconds = outward.search.getEndSeconds(outwardDirection);
  if (directEndSeconds <= bounds.endSeconds)
    ends.push({ endSeconds: directEndSeconds, rounds: outward.search.rounds });

  while ((ends.at(-1)?.rounds.length ?? 1) < bounds.rideCount) {
    const deadlineSeconds = (ends.at(-1)?.endSeconds ?? bounds.endSeconds + 1) - 1;
    inward.search.startAtSources(inwardDirection, 0 - deadlineSeconds);
    inward.search.rideVehicles(inwardDirection, getLimitSeconds(outward));
    const corridor = searches.getCorridor(ends.length);
    if (!expandUntilMeeting(outward, inward, corridor, bounds.rideCount)) break;
    const endSeconds = corridor.searchWithinRounds(
      outwardDirection,
      inward.search.rounds,
      deadlineSeconds,
    );
    ends.push({ endSeconds, rounds: [...outward.search.rounds, ...corridor.rounds] });
  }
  return ends;
}
