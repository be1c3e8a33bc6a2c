import {
  type Change,
  getLegDeparture,
  type Itinerary,
  type Leg,
  listTightChanges,
  type PlanRequest,
  toEpochMs,
} from "@thonder/domain";
import Timer from "lucide-react-native/icons/timer";
import type { ReactNode } from "react";

import { Banner } from "@/components/ui";
import { useNow } from "@/hooks/useNow";
import { joinDetails } from "@/lib/format";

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
  return (
    <Banner
      tone={fallback?.isCostly ? "warning" : "neutral"}
      icon={Timer}
      message={joinDetails([strings.tightChange, fallback?.cost], ": ")}
      detail={isLoading ? strings.checking : (fallback?.nextOption ?? undefined)}
    />
  );
}

/** Appears on the last leg before a tight connection, until that connection has left. */
export function TightChangeNotice({
  request,
  itinerary,
  leg,
}: Omit<ChangeBannerProps, "change"> & { leg: Leg }): ReactNode {
  const nowMs = useNow();
  const change = listTightChanges(itinerary.legs, request.extraChangeMinutes).find(
    ({ legIndex }) => itinerary.legs[legIndex - 1] === leg,
  );
  if (!change || toEpochMs(getLegDeparture(change.departing)) < nowMs) return null;
  return <ChangeBanner request={request} itinerary={itinerary} change={change} />;
}
