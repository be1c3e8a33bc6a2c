import { getRegionalDate, type Itinerary } from "@thonder/domain";
import Hourglass from "lucide-react-native/icons/hourglass";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { describeStepFreeAccess, StepFreeStatus } from "@/components/places";
import { DurationText, LegStrip, LiveStatus } from "@/components/transit";
import { Badge, Caption, Row, SummaryCard, Text } from "@/components/ui";
import { countMinutesBetween, formatShortDate, joinDetails } from "@/lib/format";
import { hasRide } from "@/lib/rides";

import { describeLongWaits } from "../lib/describeLongWaits";
import {
  describeEffort,
  describeItinerary,
  findLiveLeg,
  hasUniformLiveStatus,
  formatTimeRange,
  getItineraryMinutes,
} from "../lib/summarizeItinerary";
import { strings } from "../strings";
import { Co2Saving } from "./Co2Saving";

const MAX_COUNTDOWN_MINUTES = 60;

interface ItineraryCardProps {
  itinerary: Itinerary;
  nowMs: number;
  /** Shows a countdown to the departure. */
  isNext: boolean;
  showsAccess: boolean;
  tags: string[];
  notes: ReactNode;
  onPress: () => void;
}

function describeCountdown(minutesUntilDeparture: number, isNext: boolean): string | null {
  if (minutesUntilDeparture < 0) return strings.departed;
  if (!isNext || minutesUntilDeparture > MAX_COUNTDOWN_MINUTES) return null;
  return minutesUntilDeparture === 0 ? strings.leaveNow : strings.leaveIn(minutesUntilDeparture);
}

export function ItineraryCard({
  itinerary,
  nowMs,
  isNext,
  showsAccess,
  tags,
  notes,
  onPress,
}: ItineraryCardProps): ReactNode {
  const { departAt, arriveAt, legs, stepFree, co2SavedGrams } = itinerary;
  const countdown = hasRide(itinerary)
    ? describeCountdown(countMinutesBetween(nowMs, departAt), isNext)
    : null;
  const liveLeg = findLiveLeg(itinerary);
  const arrivalDate = getRegionalDate(arriveAt);
  const badges =
    arrivalDate === getRegionalDate(departAt)
      ? tags
      : [...tags, strings.arrivesOn(formatShortDate(arrivalDate))];
  const longWaits = describeLongWaits(legs);
  const label = joinDetails(
    [
      describeItinerary(itinerary, nowMs),
      countdown,
      ...tags,
      ...longWaits,
      showsAccess && describeStepFreeAccess(stepFree),
    ],
    ", ",
  );

  return (
    <SummaryCard testID="itinerary-card" label={label} notes={notes} onPress={onPress}>
      {(countdown !== null || liveLeg !== undefined || badges.length > 0) && (
        <Row wrap justify="space-between">
          {(countdown !== null || badges.length > 0) && (
            <Row wrap gap="xs" style={styles.badges}>
              {countdown !== null && (
                <Badge label={countdown} tone={isNext ? "primary" : "neutral"} />
              )}
              {badges.map((badge) => (
                <Badge key={badge} label={badge} tone="neutral" />
              ))}
            </Row>
          )}
          {liveLeg && (
            <LiveStatus
              scheduled={liveLeg.depart}
              expected={liveLeg.expectedDepart}
              lineName={hasUniformLiveStatus(itinerary) ? undefined : liveLeg.line}
            />
          )}
        </Row>
      )}
      <Row wrap align="baseline" justify="space-between" style={styles.textRow}>
        <Text variant="numeral">{formatTimeRange(itinerary)}</Text>
        <DurationText minutes={getItineraryMinutes(itinerary)} />
      </Row>
      <LegStrip legs={legs} />
      {longWaits.map((message) => (
        <Badge key={message} tone="warning" icon={Hourglass} label={message} />
      ))}
      <Row wrap justify="space-between" style={styles.textRow}>
        <Caption>{describeEffort(itinerary)}</Caption>
        <Co2Saving grams={co2SavedGrams} />
      </Row>
      {showsAccess && <StepFreeStatus stepFree={stepFree} />}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  badges: { flexShrink: 1 },
  textRow: { rowGap: 2 },
});
