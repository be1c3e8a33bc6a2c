import type { Itinerary } from "@thonder/domain";
import type { ReactNode } from "react";

import { useRailRuns } from "../hooks/useRailRuns";
import { RailFare } from "./RailFare";

/** Shows nothing when a train has no fare here, since the rest would read as the whole price. */
export function ItineraryFares({ itinerary }: { itinerary: Itinerary }): ReactNode {
  const { runs, isSold } = useRailRuns(itinerary);
  if (isSold && itinerary.legs.some((leg) => leg.mode === "rail" && !isSold(leg))) return null;
  const isPartial = itinerary.legs.some(({ mode }) => mode === "bus" || mode === "coach");
  return runs.map((run) => <RailFare key={run.firstLegIndex} run={run} isPartial={isPartial} />);
}
