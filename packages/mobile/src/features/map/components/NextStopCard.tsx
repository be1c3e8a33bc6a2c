import { formatRegionalTime, type VehiclePosition } from "@thonder/domain";
import type { ReactNode } from "react";

import { DurationText } from "@/components/transit";
import { Caption, Column, Row, Text } from "@/components/ui";
import { countMinutesBetween } from "@/lib/format";
import { createStyleHook, radius, spacing, useIsTextLarge } from "@/theme";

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
  const isStacked = useIsTextLarge();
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
    <Row accessible wrap gap="md" style={[styles.card, isStale && styles.staleCard]}>
      <Column fill style={isStacked && styles.fullWidth}>
        <Caption>{strings.tracking.nextStop}</Caption>
        <Text variant="heading">{nextStopName}</Text>
      </Column>
      <Column style={!isStacked && styles.arrival}>
        {!isStale && countdown}
        <Caption align="right" tabular>
          {expectedArrival
            ? strings.tracking.expected(formatRegionalTime(expectedArrival))
            : strings.tracking.timetabled(formatRegionalTime(scheduledArrival))}
        </Caption>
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
  fullWidth: { minWidth: "100%" },
  arrival: { maxWidth: "50%", alignItems: "flex-end" },
}));
