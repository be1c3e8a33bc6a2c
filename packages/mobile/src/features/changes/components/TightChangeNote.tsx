import { type Change, type Itinerary, listTightChanges, type PlanRequest } from "@thonder/domain";
import Timer from "lucide-react-native/icons/timer";
import type { ReactNode } from "react";

import { Badge } from "@/components/ui";
import { joinDetails } from "@/lib/format";

import { useFallbacks } from "../hooks/useFallbacks";
import { strings } from "../strings";

interface TightChangeNoteProps {
  request: PlanRequest;
  itinerary: Itinerary;
  itineraries: Itinerary[];
}

function CostliestChangeBadge({
  request,
  itinerary,
  itineraries,
  changes,
}: TightChangeNoteProps & { changes: Change[] }): ReactNode {
  const { findFallback } = useFallbacks(request, itinerary, itineraries);
  const costliest = changes
    .flatMap((change) => findFallback(change) ?? [])
    .sort((first, second) => second.delayMinutes - first.delayMinutes)
    .at(0);
  return (
    <Badge
      tone={costliest?.isCostly ? "warning" : "neutral"}
      icon={Timer}
      label={joinDetails([strings.tightChange, costliest?.cost])}
    />
  );
}

/** Marks a result that has a tight change, with the highest cost of missing one. */
export function TightChangeNote(props: TightChangeNoteProps): ReactNode {
  const changes = listTightChanges(props.itinerary.legs, props.request.extraChangeMinutes);
  return changes.length > 0 && <CostliestChangeBadge {...props} changes={changes} />;
}
