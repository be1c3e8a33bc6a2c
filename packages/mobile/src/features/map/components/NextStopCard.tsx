import { formatRegionalTime, type VehiclePosition } from "@thonder/domain";
import type { ReactNode } from "react";

import { DurationText } from "@/components/transit";
import { Column, Row, Text } from "@/components/ui";
import { countMinutesBetween } from "@/lib/format";
import { createStyleHook, radius, spacing } from "@/theme";

import { getVehicleState } from "../lib/vehicleState";
import { strings } from "../strings";

export function NextStopCard({
  vehicle,
  nowMs,
}: {
  vehicle: VehiclePosition;
  nowMs: number;
}): ReactNode {
  const styles = useStyles();
  const { nextStopName, expectedArrival, scheduledArrival } = vehicle;
  const isStale = getVehicleState(vehicle, nowMs) === "stale";
  const minutes = countMinutesBetween(nowMs, expectedArrival ?? scheduledArrival);
  const countdown =
    minutes > 0 ? (
      <DurationText minutes={minutes} color="primary" />
    ) : (
      <Text variant="numeral" color="primary">
        {strings.tracking.due}
      </Text>
    );
  return (
    <Row accessible gap="md" style={[styles.card, isStale && styles.staleCard]}>
      <Column fill>
        <Text variant="caption" color="textSecondary">
          {strings.tracking.nextStop}
        </Text>
        <Text variant="heading">{nextStopName}</Text>
      </Column>
      <Column style={styles.arrival}>
        {!isStale && countdown}
        <Text variant="caption" color="textSecondary" align="right" tabular>
          {expectedArrival
            ? strings.tracking.expected(formatRegionalTime(expectedArrival))
            : strings.tracking.timetabled(formatRegionalTime(scheduledArrival))}
        </Text>
      </Column>
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    minHeight: 80,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.primaryTint,
  },
  staleCard: { backgroundColor: colors.sunken },
  arrival: { maxWidth: "50%", alignItems: "flex-end" },
}));
