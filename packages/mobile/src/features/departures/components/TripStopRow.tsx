import { formatRegionalTime, type TransitMode } from "@thonder/domain";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { TimelineRow, TimelineTime } from "@/components/transit";
import { Caption, Column, Text, Touchable } from "@/components/ui";
import { getStopHref } from "@/lib/departureLinks";
import { formatPlatform, joinDetails } from "@/lib/format";
import { MIN_TARGET_SIZE, spacing } from "@/theme";

import type { TimelineStop } from "../lib/buildTripTimeline";
import { tripStrings as strings } from "../strings";

interface TripStopRowProps {
  stop: TimelineStop;
  mode: TransitMode;
  railColor: string;
  isLast: boolean;
}

export function TripStopRow({ stop, mode, railColor, isLast }: TripStopRowProps): ReactNode {
  const router = useRouter();
  const { name, scheduled, expected, platform, restriction, isSelected, isPassed } = stop;
  const time = formatRegionalTime(expected ?? scheduled);
  const scheduledTime = formatRegionalTime(scheduled);
  const isSkipped = restriction === "skipped";
  const isMajor = isSelected || isLast;
  const variant = isMajor ? "bodyStrong" : "body";
  const color = isPassed || isSkipped ? "textSecondary" : "text";
  const details = [isSelected && strings.yourStop, platform && formatPlatform(platform, mode)];
  const deviationText = time !== scheduledTime && strings.scheduledTime(scheduledTime);
  const restrictionText = restriction && strings[restriction];
  return (
    <Touchable
      testID="trip-stop"
      aria-label={joinDetails([time, name, ...details, deviationText, restrictionText], ", ")}
      onPress={() => router.push(getStopHref(stop.placeId))}
    >
      <TimelineRow
        rail={isLast ? undefined : { color: railColor, isDotted: false }}
        marker={{ color: railColor, size: isMajor ? "major" : "minor" }}
        time={<TimelineTime {...{ time, scheduledTime, variant, color }} isCancelled={isSkipped} />}
      >
        <Column style={styles.content}>
          <Text variant={variant} color={color}>
            {name}
          </Text>
          {details.some(Boolean) && <Caption>{joinDetails(details)}</Caption>}
          {restrictionText && (
            <Text variant="small" color={isSkipped ? "danger" : "textSecondary"}>
              {restrictionText}
            </Text>
          )}
        </Column>
      </TimelineRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: { minHeight: MIN_TARGET_SIZE + spacing.sm, paddingBottom: spacing.md },
});
