import { type Departure, formatRegionalTime } from "@thonder/domain";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import {
  DepartureCountdown,
  describeDeparture,
  describeExpectedTime,
  getCountdownMinutes,
} from "@/components/departures";
import { LineBadge, LiveStatus } from "@/components/transit";
import { Caption, Row, Text, Touchable } from "@/components/ui";
import { getTripHref } from "@/lib/departureLinks";
import { formatPlatform } from "@/lib/format";
import { spacing, useFontScale, useIsTextLarge } from "@/theme";

/** An upper estimate of the mean for `bodyStrong` text. */
const CHARACTER_WIDTH = 11;

interface DepartureRowProps {
  departure: Departure;
  nowMs: number;
}

export function DepartureRow({ departure, nowMs }: DepartureRowProps): ReactNode {
  const router = useRouter();
  const isStacked = useIsTextLarge();
  const fontScale = useFontScale();
  const { destination, operator, scheduled, expected, cancelled, platform, mode } = departure;
  const expectedText = describeExpectedTime(departure) ?? undefined;
  const isSuperseded = cancelled || expectedText !== undefined;
  const isScheduledTimeLeading = !isSuperseded && getCountdownMinutes(departure, nowMs) === null;
  // The destination wraps beside the badge if its longest word fits there, and else moves below it.
  const longestWordLength = Math.max(...destination.split(/[ ~]/).map((word) => word.length));
  const countdown = !cancelled && (
    <View>
      <DepartureCountdown departure={departure} nowMs={nowMs} />
    </View>
  );

  return (
    <Touchable
      testID="departure"
      aria-label={describeDeparture(departure, nowMs)}
      onPress={() => router.push(getTripHref(departure))}
      style={styles.row}
    >
      <Row align="flex-start">
        <Row wrap align="flex-start" style={styles.service}>
          <LineBadge line={departure} isBesideDestination />
          <Text
            variant="bodyStrong"
            color={cancelled ? "textSecondary" : "text"}
            style={[
              styles.destination,
              { flexBasis: longestWordLength * CHARACTER_WIDTH * fontScale },
            ]}
          >
            {destination}
          </Text>
        </Row>
        {!isStacked && countdown}
      </Row>
      {isStacked && countdown}
      <Row wrap justify="space-between" style={styles.details}>
        <Caption tabular>
          <Caption style={isSuperseded && styles.superseded}>
            {isScheduledTimeLeading ? operator : formatRegionalTime(scheduled)}
          </Caption>
          {platform && ` · ${formatPlatform(platform, mode)}`}
        </Caption>
        <LiveStatus {...{ scheduled, expected, cancelled }} deviationText={expectedText} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingVertical: spacing.md },
  service: { flex: 1, rowGap: 0, paddingTop: 1 },
  destination: { flexGrow: 1, paddingTop: 2 },
  details: { rowGap: 0 },
  superseded: { textDecorationLine: "line-through" },
});
