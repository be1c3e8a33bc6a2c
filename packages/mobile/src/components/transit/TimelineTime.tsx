import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Caption, Text } from "@/components/ui";
import { type ColorName, spacing, useIsTextLarge } from "@/theme";

interface TimelineTimeProps {
  time: string;
  /** Shown struck through when it differs from `time`. */
  scheduledTime: string;
  variant?: "body" | "bodyStrong";
  color?: ColorName;
  isCancelled?: boolean;
}

/** The `time` of a `TimelineRow`. */
export function TimelineTime({
  time,
  scheduledTime,
  variant = "bodyStrong",
  color,
  isCancelled,
}: TimelineTimeProps): ReactNode {
  const isStacked = useIsTextLarge();
  const hasDeviation = time !== scheduledTime;
  return (
    <View style={isStacked && styles.line}>
      <Text
        variant={variant}
        tabular
        color={hasDeviation ? "warning" : color}
        style={[styles.time, isCancelled && styles.superseded]}
      >
        {time}
      </Text>
      {hasDeviation && (
        <Caption tabular style={[styles.superseded, !isStacked && styles.overhang]}>
          {scheduledTime}
        </Caption>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "baseline", gap: spacing.sm },
  time: { letterSpacing: -0.4 },
  superseded: { textDecorationLine: "line-through" },
  // Uses the empty part of the time column, and adds no height to the row.
  overhang: { position: "absolute", top: "100%" },
});
