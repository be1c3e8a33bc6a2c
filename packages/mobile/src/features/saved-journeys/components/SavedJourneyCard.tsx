import { formatRegionalTime, type Itinerary, type JourneyProgress } from "@thonder/domain";
import { useRouter } from "expo-router";
import BellRing from "lucide-react-native/icons/bell-ring";
import Pin from "lucide-react-native/icons/pin";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { LastUpdated } from "@/components/feedback";
import { describeLiveStatus, LegStrip, LiveStatus, type LiveTimes } from "@/components/transit";
import { IconLabel, Row, SummaryCard, Text } from "@/components/ui";
import { formatJourneyEnds, joinDetails } from "@/lib/format";
import type { SavedJourney } from "@/store/savedJourneysStore";

import { useLiveJourney } from "../hooks/useLiveJourney";
import { describeProgress, findCurrentRide } from "../lib/describeProgress";
import { getSavedJourneyHref } from "../lib/getSavedJourneyHref";
import { reminderStrings, strings } from "../strings";
import { JourneyAlerts } from "./JourneyAlerts";
import { ProgressSummary } from "./ProgressSummary";

/** Returns the times of the next boarding or alighting. */
function findNextEventTimes(itinerary: Itinerary, progress: JourneyProgress): LiveTimes | null {
  const ride = findCurrentRide(itinerary, progress);
  if (!ride) return null;
  return progress.phase === "riding"
    ? { scheduled: ride.arrive, expected: ride.expectedArrive }
    : { scheduled: ride.depart, expected: ride.expectedDepart };
}

/** A compact card has one line of progress, which keeps the plan form in view. */
export function SavedJourneyCard({
  journey,
  isCompact,
}: {
  journey: SavedJourney;
  isCompact: boolean;
}): ReactNode {
  const router = useRouter();
  const { itinerary, problem, progress, nowMs, error, refresh } = useLiveJourney(journey);
  const { request, remindAtMs, updatedAtMs } = journey;
  const description = progress && describeProgress(itinerary, progress, nowMs);
  const liveTimes = progress && findNextEventTimes(itinerary, progress);
  const arrival = problem ? undefined : strings.arrival(formatRegionalTime(itinerary.arriveAt));
  const reminder =
    remindAtMs !== null &&
    remindAtMs > nowMs &&
    reminderStrings.reminderAt(formatRegionalTime(remindAtMs));
  const label = joinDetails(
    [
      strings.pinned,
      formatJourneyEnds(request),
      description?.headline,
      description?.detail,
      liveTimes && describeLiveStatus(liveTimes).text,
      arrival,
      reminder,
    ],
    ", ",
  );

  return (
    <SummaryCard
      testID="saved-journey"
      label={label}
      onPress={() => router.push(getSavedJourneyHref(itinerary.id))}
      notes={
        <>
          <JourneyAlerts journey={journey} problem={problem} nowMs={nowMs} />
          {error && !isCompact && <LastUpdated updatedAtMs={updatedAtMs} onRetry={refresh} />}
        </>
      }
    >
      <Row wrap justify="space-between" style={styles.header}>
        <IconLabel
          icon={reminder ? BellRing : Pin}
          variant="label"
          color="primary"
          label={formatJourneyEnds(request)}
        />
        {liveTimes && <LiveStatus {...liveTimes} />}
      </Row>
      {description && isCompact && <Text variant="bodyStrong">{description.headline}</Text>}
      {description && !isCompact && (
        <>
          <ProgressSummary {...description} arrival={arrival} />
          {progress.phase !== "arrived" && (
            <LegStrip legs={itinerary.legs.slice(progress.legIndex, problem?.legIndex)} />
          )}
        </>
      )}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({ header: { rowGap: 0 } });
