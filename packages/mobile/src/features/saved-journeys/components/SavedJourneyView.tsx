import { useFocusEffect } from "expo-router";
import PinOff from "lucide-react-native/icons/pin-off";
import { type ReactNode, useState } from "react";

import { EmptyState, StaleDataBanner } from "@/components/feedback";
import { Screen } from "@/components/layout";
import { Card } from "@/components/ui";
import { useGoHome } from "@/hooks/useGoHome";
import type { DetailRenderer } from "@/lib/DetailRenderer";
import { useClockStore } from "@/store/clockStore";
import { type SavedJourney, useSavedJourney } from "@/store/savedJourneysStore";

import { useLiveJourney } from "../hooks/useLiveJourney";
import { describeProgress } from "../lib/describeProgress";
import { strings } from "../strings";
import { JourneyAlerts } from "./JourneyAlerts";
import { ProgressSummary } from "./ProgressSummary";

function LiveJourneyDetail({
  journey,
  renderDetail,
}: {
  journey: SavedJourney;
  renderDetail: DetailRenderer;
}): ReactNode {
  const { itinerary, problem, progress, nowMs, error, refresh } = useLiveJourney(journey);
  const clockOffsetMs = useClockStore(({ offsetMs }) => offsetMs);
  const notices = (
    <>
      <StaleDataBanner
        error={error}
        updatedAtMs={journey.updatedAtMs - clockOffsetMs}
        onRetry={refresh}
      />
      <JourneyAlerts journey={journey} problem={problem} nowMs={nowMs} />
      {progress && (
        <Card accessible testID="journey-progress">
          <ProgressSummary {...describeProgress(itinerary, progress, nowMs)} />
        </Card>
      )}
    </>
  );
  return renderDetail({ request: journey.request, itinerary, notices });
}

export function SavedJourneyView({
  id,
  renderDetail,
}: {
  id: string;
  renderDetail: DetailRenderer;
}): ReactNode {
  const goHome = useGoHome();
  const journey = useSavedJourney(id);
  const [existedOnOpening] = useState(journey !== undefined);

  useFocusEffect(() => {
    if (existedOnOpening && !journey) goHome();
  });

  if (journey) return <LiveJourneyDetail journey={journey} renderDetail={renderDetail} />;
  return (
    <Screen showBack title={strings.pinned}>
      {!existedOnOpening && (
        <EmptyState
          icon={PinOff}
          title={strings.goneTitle}
          message={strings.goneMessage}
          action={{ label: strings.planJourney, onPress: goHome }}
        />
      )}
    </Screen>
  );
}
