import type { Trip } from "@thonder/domain";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { LineBadge, LiveStatus } from "@/components/transit";
import { Caption, Card, Divider, Expander, Row } from "@/components/ui";
import { getLineColors, spacing, useTheme } from "@/theme";

import type { TripTimeline } from "../lib/buildTripTimeline";
import { tripStrings as strings } from "../strings";
import { TripStopRow } from "./TripStopRow";

export function TripCard({ trip, timeline }: { trip: Trip; timeline: TripTimeline }): ReactNode {
  const theme = useTheme();
  const { stops, focusIndex } = timeline;
  // Fixed at the first render, so that the list does not shift as the vehicle passes stops.
  const [collapsedCount] = useState(focusIndex > 1 ? focusIndex : 0);
  const [isExpanded, setIsExpanded] = useState(false);
  const { scheduled, expected } = stops[focusIndex];
  const { stroke } = getLineColors(trip, theme);
  return (
    <Card style={styles.card}>
      <Row wrap>
        <LineBadge line={trip} />
        <Caption style={styles.operator}>{trip.operator}</Caption>
        <LiveStatus scheduled={scheduled} expected={expected} cancelled={trip.cancelled} />
      </Row>
      <Divider />
      <View>
        {collapsedCount > 0 && (
          <View style={styles.expander}>
            <Expander
              label={strings.earlierStops(collapsedCount)}
              expanded={isExpanded}
              onChange={setIsExpanded}
            />
          </View>
        )}
        {stops.map(
          (stop, index) =>
            (isExpanded || index >= collapsedCount) && (
              <TripStopRow
                key={index}
                stop={stop}
                mode={trip.mode}
                railColor={stop.isPassed || trip.cancelled ? theme.colors.border : stroke}
                isLast={index === stops.length - 1}
              />
            ),
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  operator: { flexGrow: 1 },
  expander: { marginTop: -spacing.sm, marginBottom: spacing.xs },
});
