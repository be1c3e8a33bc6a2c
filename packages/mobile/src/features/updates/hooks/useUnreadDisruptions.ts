import { affectsAnyLine, type Disruption, hasPeriodEnded } from "@thonder/domain";

import { useNow } from "@/hooks/useNow";
import { useUpdatesStore } from "@/store/updatesStore";

import { useDisruptions } from "./useDisruptions";
import { useFollowedLineIds } from "./useFollowedLineIds";

/** Returns the disruptions on followed lines that were not opened since they appeared or escalated. */
export function useUnreadDisruptions(): Disruption[] {
  const nowMs = useNow();
  const lineIds = useFollowedLineIds();
  const readAlertIds = useUpdatesStore((state) => state.readAlertIds);
  const { data } = useDisruptions(lineIds.length > 0);
  return (data?.disruptions ?? []).filter(
    (disruption) =>
      affectsAnyLine(disruption, lineIds) &&
      !hasPeriodEnded(disruption, nowMs) &&
      !readAlertIds.includes(disruption.alertId),
  );
}
