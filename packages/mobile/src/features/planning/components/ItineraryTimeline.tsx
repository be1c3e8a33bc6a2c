import { isTransitLeg, type Leg } from "@thonder/domain";
import { Fragment, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { type RailStyle, TimelineRow } from "@/components/transit";
import { Caption, Card } from "@/components/ui";
import { getLineColors, spacing, type Theme, useTheme } from "@/theme";

import { buildTimeline, type TimelineStep } from "../lib/buildTimeline";
import { detailStrings } from "../strings";
import { StreetLegRow } from "./StreetLegRow";
import { TimelinePointRow } from "./TimelinePointRow";
import { TransitLegRows } from "./TransitLegRows";

interface ItineraryTimelineProps {
  legs: Leg[];
  renderLegContent: (leg: Leg, legIndex: number) => ReactNode;
}

function getRideColor(step: TimelineStep | undefined, theme: Theme): string | null {
  if (step?.kind !== "leg" || step.leg.mode === "walk") return null;
  return isTransitLeg(step.leg) ? getLineColors(step.leg, theme).stroke : theme.colors.primary;
}

export function ItineraryTimeline({ legs, renderLegContent }: ItineraryTimelineProps): ReactNode {
  const theme = useTheme();
  const steps = buildTimeline(legs);

  function renderStepBody(step: TimelineStep, rail: RailStyle): ReactNode {
    if (step.kind === "end") return null;
    if (step.kind === "change") {
      return (
        <TimelineRow rail={rail}>
          <Caption style={styles.change}>{detailStrings.change(step.minutes)}</Caption>
        </TimelineRow>
      );
    }
    const { leg, legIndex, waitMinutes } = step;
    const content = renderLegContent(leg, legIndex);
    return isTransitLeg(leg) ? (
      <TransitLegRows leg={leg} rail={rail}>
        {content}
      </TransitLegRows>
    ) : (
      <StreetLegRow leg={leg} legIndex={legIndex} waitMinutes={waitMinutes} rail={rail}>
        {content}
      </StreetLegRow>
    );
  }

  return (
    <Card testID="itinerary-timeline" style={styles.card}>
      {steps.map((step, stepIndex) => {
        const rideColor = getRideColor(step, theme);
        const isEnd = step.kind === "end";
        const rail = { color: rideColor ?? theme.colors.outline, isDotted: rideColor === null };
        const markerColor =
          rideColor ??
          getRideColor(steps[stepIndex - 1], theme) ??
          theme.colors[isEnd ? "primary" : "outline"];
        return (
          <Fragment key={stepIndex}>
            <TimelinePointRow
              point={step.point}
              startsNewDay={step.startsNewDay}
              markerColor={markerColor}
              rail={isEnd ? undefined : rail}
            />
            {renderStepBody(step, rail)}
          </Fragment>
        );
      })}
      {legs.some((leg) => !isTransitLeg(leg) && leg.estimated) && (
        <Caption style={styles.note}>{detailStrings.estimatedNote}</Caption>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  note: { paddingTop: spacing.lg },
  change: { paddingBottom: spacing.lg },
});
