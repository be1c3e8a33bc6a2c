import { hasPeriodEnded } from "@thonder/domain";
import { useRouter } from "expo-router";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import { type ReactNode, useEffect } from "react";

import { EmptyState, ErrorState, StaleDataBanner } from "@/components/feedback";
import { Screen } from "@/components/layout";
import { SkeletonList } from "@/components/ui";
import { useNow } from "@/hooks/useNow";
import { correctDeviceTime } from "@/store/clockStore";

import { useDisruptions } from "../hooks/useDisruptions";
import { formatTimeInSentence } from "../lib/describeDisruption";
import { strings } from "../strings";
import { DisruptionDetail } from "./DisruptionDetail";

export function DisruptionView({ disruptionId }: { disruptionId: string }): ReactNode {
  const router = useRouter();
  const { data, dataUpdatedAt, error, isFetchedAfterMount, refetch } = useDisruptions();
  // Between two ticks of `useNow`, a disruption that has just started would look upcoming.
  const nowMs = Math.max(useNow(), correctDeviceTime(dataUpdatedAt));
  const disruption = data?.disruptions.find(({ id }) => id === disruptionId);

  // An alert can be newer than a list that the cache still considers fresh.
  useEffect(() => {
    void refetch({ cancelRefetch: false });
  }, [refetch]);

  if (disruption && !hasPeriodEnded(disruption, nowMs)) {
    return (
      <Screen
        showBack
        title={strings.detailTitle}
        eyebrow={strings.updatedAt(formatTimeInSentence(disruption.updatedAt, nowMs))}
        onRefresh={refetch}
      >
        <StaleDataBanner error={error} updatedAtMs={dataUpdatedAt} onRetry={refetch} />
        <DisruptionDetail disruption={disruption} nowMs={nowMs} />
      </Screen>
    );
  }
  return (
    <Screen showBack title={strings.detailTitle}>
      {error && <ErrorState error={error} onRetry={refetch} />}
      {!error && !isFetchedAfterMount && <SkeletonList rowCount={3} />}
      {!error && isFetchedAfterMount && (
        <EmptyState
          icon={CalendarCheck}
          title={strings.endedTitle}
          message={strings.endedMessage}
          action={{ label: strings.seeAllUpdates, onPress: () => router.dismissTo("/updates") }}
        />
      )}
    </Screen>
  );
}
