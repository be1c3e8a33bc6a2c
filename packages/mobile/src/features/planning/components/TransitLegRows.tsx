import { formatRegionalTime, type TransitLeg } from "@thonder/domain";
import { useRouter } from "expo-router";
import Navigation from "lucide-react-native/icons/navigation";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { LineBadge, LiveStatus, type RailStyle, TimelineRow } from "@/components/transit";
import { Banner, Button, Caption, Column, Expander, Row, Text } from "@/components/ui";
import { getVehicleHref } from "@/lib/departureLinks";
import { formatDuration, joinDetails } from "@/lib/format";
import { getLegMinutes } from "@/lib/legTimes";
import { spacing } from "@/theme";

import { detailStrings as strings } from "../strings";

interface TransitLegRowsProps {
  leg: TransitLeg;
  rail: RailStyle;
  children: ReactNode;
}

export function TransitLegRows({ leg, rail, children }: TransitLegRowsProps): ReactNode {
  const router = useRouter();
  const [isExpanded, setIsExpanded] = useState(false);
  const { intermediateStops, vehicleId } = leg;
  const summary = joinDetails([
    strings.stops(intermediateStops.length + 1),
    formatDuration(getLegMinutes(leg)),
  ]);
  return (
    <>
      <TimelineRow rail={rail}>
        <Column gap="sm" style={styles.section}>
          {leg.staysOnBoard && (
            <Banner message={strings.stayOnBoard} detail={strings.stayOnBoardDetail(leg.line)} />
          )}
          <Row wrap style={styles.wrappingRow}>
            <LineBadge line={leg} />
            <Caption style={styles.headsign}>{strings.headsign(leg.headsign)}</Caption>
            <LiveStatus scheduled={leg.depart} expected={leg.expectedDepart} />
          </Row>
          <Row wrap justify="space-between">
            {intermediateStops.length > 0 ? (
              <Expander label={summary} expanded={isExpanded} onChange={setIsExpanded} />
            ) : (
              <Caption>{summary}</Caption>
            )}
            {leg.mode === "bus" && vehicleId !== null && (
              <Button
                label={strings.track}
                aria-label={strings.trackLine(leg.line)}
                icon={Navigation}
                variant="outline"
                size="small"
                onPress={() => router.push(getVehicleHref(vehicleId))}
              />
            )}
          </Row>
        </Column>
      </TimelineRow>
      {isExpanded &&
        intermediateStops.map(({ name, scheduled, expected }, stopIndex) => {
          const time = formatRegionalTime(expected ?? scheduled);
          return (
            <TimelineRow
              key={stopIndex}
              label={`${time}, ${name}`}
              rail={rail}
              marker={{ color: rail.color, size: "minor" }}
              time={<Caption tabular>{time}</Caption>}
            >
              <Text variant="caption" style={styles.stopName}>
                {name}
              </Text>
            </TimelineRow>
          );
        })}
      <TimelineRow rail={rail}>
        <Column gap="sm" style={styles.extras}>
          {children}
        </Column>
      </TimelineRow>
    </>
  );
}

const styles = StyleSheet.create({
  section: { paddingVertical: spacing.sm },
  wrappingRow: { rowGap: spacing.xs },
  headsign: { flexGrow: 1 },
  stopName: { paddingBottom: spacing.sm },
  extras: { paddingBottom: spacing.md },
});
