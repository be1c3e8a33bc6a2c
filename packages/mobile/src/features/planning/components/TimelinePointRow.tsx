import { formatRegionalTime, getRegionalDate } from "@thonder/domain";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { type RailStyle, TimelineRow } from "@/components/transit";
import { Text } from "@/components/ui";
import { formatShortDate, joinDetails } from "@/lib/format";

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
            <Text variant="caption" tabular color="textSecondary" style={styles.scheduledTime}>
              {scheduledTime}
            </Text>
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
  scheduledTime: { position: "absolute", top: "100%", textDecorationLine: "line-through" },
});
