import { getRegionalDate, isTransitLeg, type Itinerary } from "@thonder/domain";
import Leaf from "lucide-react-native/icons/leaf";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { describeStepFreeAccess, StepFreeStatus } from "@/components/places";
import { DurationText, LegStrip, LiveStatus } from "@/components/transit";
import { Badge, Banner, Card, Icon, Row, Text, Touchable } from "@/components/ui";
import { countMinutesBetween, formatShortDate, joinDetails } from "@/lib/format";
import { radius, spacing } from "@/theme";

import { describeLongWaits } from "../lib/describeLongWaits";
import {
  describeEffort,
  describeItinerary,
  findLiveLeg,
  formatTimeRange,
  getItineraryMinutes,
} from "../lib/summarizeItinerary";
import { strings } from "../strings";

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
  const rideCount = legs.filter(isTransitLeg).length;
  const countdown =
    rideCount > 0 ? describeCountdown(countMinutesBetween(nowMs, departAt), isNext) : null;
  const liveLeg = findLiveLeg(itinerary);
  const arrivalDate = getRegionalDate(arriveAt);
  const badges =
    arrivalDate === getRegionalDate(departAt)
      ? tags
      : [...tags, strings.arrivesOn(formatShortDate(arrivalDate))];
  const longWaits = describeLongWaits(legs);
  const co2Color = co2SavedGrams > 0 ? "success" : "textSecondary";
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

  // The card takes presses on plain notes; the summary is the one control that is announced.
  return (
    <Card testID="itinerary-card" role="group" accessible={false} tabIndex={-1} onPress={onPress}>
      <Touchable aria-label={label} onPress={onPress} style={styles.summary}>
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
                lineName={rideCount > 1 ? liveLeg.line : undefined}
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
          <Banner key={message} tone="warning" message={message} />
        ))}
        <Row wrap justify="space-between" style={styles.textRow}>
          <Text variant="caption" color="textSecondary">
            {describeEffort(itinerary)}
          </Text>
          <Row gap="xs">
            <Icon icon={Leaf} size={14} color={co2Color} />
            <Text variant="small" color={co2Color}>
              {strings.co2Saved(co2SavedGrams)}
            </Text>
          </Row>
        </Row>
        {showsAccess && <StepFreeStatus stepFree={stepFree} />}
      </Touchable>
      {notes}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The target extends over the card's padding.
  summary: { gap: spacing.sm, margin: -spacing.lg, padding: spacing.lg, borderRadius: radius.card },
  badges: { flexShrink: 1 },
  textRow: { rowGap: 0 },
});
