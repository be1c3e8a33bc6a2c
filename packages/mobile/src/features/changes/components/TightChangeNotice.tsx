import {
  type Change,
  getLegDeparture,
  type Itinerary,
  type Leg,
  listTightChanges,
  MINUTE_MS,
  type PlanRequest,
  toEpochMs,
} from "@thonder/domain";
import Timer from "lucide-react-native/icons/timer";
import type { ReactNode } from "react";

import { Banner } from "@/components/ui";
import { useNow } from "@/hooks/useNow";
import { countMinutesBetween } from "@/lib/format";

import { useFallbacks } from "../hooks/useFallbacks";
import { strings } from "../strings";

interface ChangeBannerProps {
  request: PlanRequest;
  itinerary: Itinerary;
  change: Change;
}

function ChangeBanner({ request, itinerary, change }: ChangeBannerProps): ReactNode {
  const { isLoading, findFallback } = useFallbacks(request, itinerary, [itinerary]);
  const fallback = findFallback(change);
  const departureMs = toEpochMs(getLegDeparture(change.departing));
  const spareMinutes = countMinutesBetween(departureMs - change.spareMs, departureMs);
  return (
    <Banner
      tone={fallback?.isCostly ? "warning" : "neutral"}
      icon={Timer}
      message={strings.tightChangeAt(change.departing.fromName, spareMinutes)}
      detail={isLoading ? strings.checking : fallback?.explanation}
    />
  );
}

/** Appears on the leg from which the traveller makes a tight change, until that change is past. */
export function TightChangeNotice({
  request,
  itinerary,
  leg,
}: Omit<ChangeBannerProps, "change"> & { leg: Leg }): ReactNode {
  const nowMs = useNow(MINUTE_MS);
  const change = listTightChanges(itinerary.legs, request.extraChangeMinutes).find(
    ({ arriving }) => arriving === leg,
  );
  if (!change || toEpochMs(getLegDeparture(change.departing)) < nowMs) return null;
  return <ChangeBanner request={request} itinerary={itinerary} change={change} />;
}
