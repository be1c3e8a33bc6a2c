import type { Itinerary, PlanRequest } from "@thonder/domain";
import Moon from "lucide-react-native/icons/moon";
import type { ReactNode } from "react";

import { Badge } from "@/components/ui";
import { hasRide } from "@/lib/rides";

import { useWayBack } from "../hooks/useWayBack";

interface NoWayBackNoteProps {
  request: PlanRequest;
  itinerary: Itinerary;
}

function WarningBadge({ request, itinerary }: NoWayBackNoteProps): ReactNode {
  const { advice } = useWayBack(request, itinerary);
  return advice?.isWarning && <Badge tone="warning" icon={Moon} label={advice.message} />;
}

/** Marks a result that arrives after the last journey back has left. */
export function NoWayBackNote({ request, itinerary }: NoWayBackNoteProps): ReactNode {
  return hasRide(itinerary) && <WarningBadge request={request} itinerary={itinerary} />;
}
