import { formatRegionalTime, getRegionalDate } from "@thonder/domain";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { type RailStyle, TimelineRow } from "@/components/transit";
import { Caption, Text } from "@/components/ui";
import { formatShortDate, joinDetails } from "@/lib/format";
import { useIsTextLarge } from "@/theme";

import type { TimelinePoint } from "../lib/buildTimeline";
import { detailStrings } from "../strings";

interface TimelinePointRowProps {
  point: TimelinePoint;
  startsNewDay: boolean;
  markerColor: string;
  rail?: RailStyle;
}

export function TimelinePointRow({
  point,
  startsNewDay,
  markerColor,
  rail,
}: TimelinePointRowProps): ReactNode {
  const isStacked = useIsTextLarge();
  const time = formatRegionalTime(point.time);
  const scheduledTime = formatRegionalTime(point.scheduledTime);
  const hasDeviation = time !== scheduledTime;
  const details = joinDetails([
    startsNewDay && formatShortDate(getRegionalDate(point.time)),
    point.platform,
  ]);
  return (
    <TimelineRow
      label={joinDetails(
        [time, hasDeviation && detailStrings.scheduledTime(scheduledTime), point.name, details],
        ", ",
      )}
      rail={rail}
      marker={{ color: markerColor, size: "major" }}
      time={
        <View>
          <Text
            variant="bodyStrong"
            tabular
            color={hasDeviation ? "warning" : "text"}
            style={styles.time}
          >
            {time}
          </Text>
          {hasDeviation && (
            <Caption tabular style={[styles.scheduledTime, !isStacked && styles.overhang]}>
              {scheduledTime}
            </Caption>
          )}
        </View>
      }
    >
      <Text variant="bodyStrong">{point.name}</Text>
      {details !== "" && (
        <Text variant="label" color="textSecondary">
          {details}
        </Text>
      )}
    </TimelineRow>
  );
}

const styles = StyleSheet.create({
  time: { letterSpacing: -0.4 },
  scheduledTime: { textDecorationLine: "line-through" },
  // Uses the empty time column of the next row.
  overhang: { position: "absolute", top: "100%" },
});
