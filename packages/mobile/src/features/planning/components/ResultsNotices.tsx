import { getRegionalDate, type PlanRequest } from "@thonder/domain";
import Moon from "lucide-react-native/icons/moon";
import type { ReactNode } from "react";

import { LiveUnavailableBanner } from "@/components/feedback";
import { Banner } from "@/components/ui";
import { useIsOnline } from "@/hooks/useIsOnline";
import { countMinutesBetween, formatTimeWithDay } from "@/lib/format";
import { strings as sharedStrings } from "@/lib/strings";

import type { PlanResults } from "../hooks/usePlanResults";
import { strings } from "../strings";

/** A shorter wait across midnight is still the same night's service. */
const MIN_OVERNIGHT_GAP_MINUTES = 120;

function isAfterEndOfService({ time, timeMode }: PlanRequest, firstDeparture: string): boolean {
  return (
    timeMode === "depart" &&
    getRegionalDate(firstDeparture) !== getRegionalDate(time) &&
    countMinutesBetween(time, firstDeparture) >= MIN_OVERNIGHT_GAP_MINUTES
  );
}

export function ResultsNotices({
  results,
  nowMs,
}: {
  results: PlanResults;
  nowMs: number;
}): ReactNode {
  const isOnline = useIsOnline();
  const { request, response } = results;
  const { itineraries, modesWithoutTimetable, realtimeStatus } = response;
  if (itineraries.length === 0) return null;
  const isToday = getRegionalDate(request.time) === getRegionalDate(nowMs);
  const firstDeparture = itineraries[0].departAt;
  return (
    <>
      {modesWithoutTimetable.length > 0 && (
        <Banner
          tone="warning"
          message={sharedStrings.noTimetable(modesWithoutTimetable)}
          detail={strings.noTimetableDetail}
        />
      )}
      {isToday && isOnline && <LiveUnavailableBanner status={realtimeStatus} />}
      {isAfterEndOfService(request, firstDeparture) && (
        <Banner
          icon={Moon}
          message={isToday ? strings.noMoreToday : strings.noMoreThatDay}
          detail={strings.nextJourney(formatTimeWithDay(firstDeparture, nowMs))}
        />
      )}
    </>
  );
}
