import type { DirectionStep, StreetLeg } from "@thonder/domain";
import type { LucideIcon } from "lucide-react-native";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import ArrowUpLeft from "lucide-react-native/icons/arrow-up-left";
import ArrowUpRight from "lucide-react-native/icons/arrow-up-right";
import CornerUpLeft from "lucide-react-native/icons/corner-up-left";
import CornerUpRight from "lucide-react-native/icons/corner-up-right";
import Undo from "lucide-react-native/icons/undo-2";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { type RailStyle, TimelineRow } from "@/components/transit";
import { Caption, Column, Expander, Icon, Row, Text } from "@/components/ui";
import { formatDistance, joinDetails } from "@/lib/format";
import { spacing, useIsTextLarge } from "@/theme";

import { describeDirection, listVehicleInstructions } from "../lib/describeStreetLeg";
import { describeLeg } from "../lib/summarizeItinerary";
import { detailStrings as strings } from "../strings";

const ICON_BY_TURN: Record<DirectionStep["turn"], LucideIcon> = {
  start: ArrowUp,
  straight: ArrowUp,
  slightLeft: ArrowUpLeft,
  left: CornerUpLeft,
  slightRight: ArrowUpRight,
  right: CornerUpRight,
  uTurn: Undo,
};

interface StreetLegRowProps {
  leg: StreetLeg;
  legIndex: number;
  /** From the end of this leg to the next departure. */
  waitMinutes: number;
  rail: RailStyle;
  children: ReactNode;
}

export function StreetLegRow({
  leg,
  legIndex,
  waitMinutes,
  rail,
  children,
}: StreetLegRowProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const isStacked = useIsTextLarge();
  const distance = formatDistance(leg.distanceKm * 1000);
  const summary = joinDetails([
    describeLeg(leg),
    leg.estimated ? strings.about(distance) : distance,
  ]);
  return (
    <TimelineRow rail={rail}>
      <Column gap="xs" style={styles.content}>
        {leg.directions.length > 0 ? (
          <Expander label={summary} expanded={isExpanded} onChange={setIsExpanded} />
        ) : (
          <Caption>{summary}</Caption>
        )}
        {isExpanded &&
          leg.directions.map((step, stepIndex) => (
            <Row key={stepIndex} style={styles.direction}>
              <Icon icon={ICON_BY_TURN[step.turn]} size={16} color="textSecondary" />
              <Column fill>
                <Text variant="caption">{describeDirection(step, leg.mode)}</Text>
                {isStacked && <Caption>{formatDistance(step.distanceMetres)}</Caption>}
              </Column>
              {!isStacked && <Caption>{formatDistance(step.distanceMetres)}</Caption>}
            </Row>
          ))}
        {listVehicleInstructions(leg, legIndex).map((instruction) => (
          <Text key={instruction} variant="caption">
            {instruction}
          </Text>
        ))}
        {leg.bikeShare?.availabilityConfirmed === false && (
          <Text variant="small" color="warning">
            {strings.availabilityUnconfirmed}
          </Text>
        )}
        {waitMinutes > 0 && (
          <Caption>
            {leg.mode === "car" ? strings.parkingTime(waitMinutes) : strings.wait(waitMinutes)}
          </Caption>
        )}
        {children}
      </Column>
    </TimelineRow>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  direction: { paddingBottom: spacing.xs },
});
