import { type Departure, formatRegionalTime } from "@thonder/domain";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import {
  DepartureCountdown,
  describeDeparture,
  describeExpectedTime,
  getCountdownMinutes,
} from "@/components/departures";
import { LineBadge, LiveStatus } from "@/components/transit";
import { Row, Text, Touchable } from "@/components/ui";
import { getTripHref } from "@/lib/departureLinks";
import { formatPlatform } from "@/lib/format";
import { spacing } from "@/theme";

/** An upper estimate of the mean for `bodyStrong` text. */
const CHARACTER_WIDTH = 10;

interface DepartureRowProps {
  departure: Departure;
  nowMs: number;
}

export function DepartureRow({ departure, nowMs }: DepartureRowProps): ReactNode {
  const router = useRouter();
  const { fontScale } = useWindowDimensions();
  const { destination, operator, scheduled, expected, cancelled, platform, mode } = departure;
  const expectedText = describeExpectedTime(departure) ?? undefined;
  const isSuperseded = cancelled || expectedText !== undefined;
  const isScheduledTimeLeading = !isSuperseded && getCountdownMinutes(departure, nowMs) === null;
  // The destination wraps beside the badge if its longest word fits there, and else moves below it.
  const longestWordLength = Math.max(...destination.split(" ").map((word) => word.length));
  return (
    <Touchable
      testID="departure"
      aria-label={describeDeparture(departure, nowMs)}
      onPress={() => router.push(getTripHref(departure))}
      style={styles.row}
    >
      <Row>
        <Row wrap style={styles.service}>
          <LineBadge line={departure} />
          <Text
            variant="bodyStrong"
            color={cancelled ? "textSecondary" : "text"}
            style={{ flexGrow: 1, flexBasis: longestWordLength * CHARACTER_WIDTH * fontScale }}
          >
            {destination}
          </Text>
        </Row>
        <View>{!cancelled && <DepartureCountdown departure={departure} nowMs={nowMs} />}</View>
      </Row>
      <Row wrap justify="space-between" style={styles.details}>
        <Text variant="caption" color="textSecondary" tabular>
          <Text variant="caption" color="textSecondary" style={isSuperseded && styles.superseded}>
            {isScheduledTimeLeading ? operator : formatRegionalTime(scheduled)}
          </Text>
          {platform && ` · ${formatPlatform(platform, mode)}`}
        </Text>
        <LiveStatus {...{ scheduled, expected, cancelled }} deviationText={expectedText} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingVertical: spacing.md },
  service: { flex: 1, rowGap: 2 },
  details: { rowGap: 0 },
  superseded: { textDecorationLine: "line-through" },
});
