import { type Departure, formatRegionalTime } from "@thonder/domain";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import {
  DepartureCountdown,
  describeDeparture,
  describeExpectedTime,
} from "@/components/departures";
import { LineBadge, LiveStatus } from "@/components/transit";
import { Row, Text, Touchable } from "@/components/ui";
import { getTripHref } from "@/lib/departureLinks";
import { formatPlatform } from "@/lib/format";
import { spacing } from "@/theme";

interface DepartureRowProps {
  departure: Departure;
  nowMs: number;
}

export function DepartureRow({ departure, nowMs }: DepartureRowProps): ReactNode {
  const router = useRouter();
  const { destination, scheduled, expected, cancelled, platform, mode } = departure;
  const expectedText = describeExpectedTime(departure) ?? undefined;
  const status = (
    <LiveStatus {...{ scheduled, expected, cancelled }} deviationText={expectedText} />
  );
  return (
    <Touchable
      testID="departure"
      aria-label={describeDeparture(departure, nowMs)}
      onPress={() => router.push(getTripHref(departure))}
      style={styles.row}
    >
      <Row gap="md">
        <Row wrap style={styles.service}>
          <LineBadge line={departure} />
          <Text
            variant="bodyStrong"
            color={cancelled ? "textSecondary" : "text"}
            style={styles.destination}
          >
            {destination}
          </Text>
        </Row>
        <View>
          {cancelled ? status : <DepartureCountdown departure={departure} nowMs={nowMs} />}
        </View>
      </Row>
      <Row wrap justify="space-between" style={styles.details}>
        <Text variant="caption" color="textSecondary" tabular>
          <Text
            variant="caption"
            color="textSecondary"
            style={(cancelled || expectedText !== undefined) && styles.supersededTime}
          >
            {formatRegionalTime(scheduled)}
          </Text>
          {platform && ` · ${formatPlatform(platform, mode)}`}
        </Text>
        {!cancelled && status}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingVertical: spacing.md },
  service: { flex: 1, rowGap: 2 },
  // Wraps beside the badge where that leaves room for a long word, and otherwise moves below it.
  destination: { flexGrow: 1, flexBasis: 110 },
  details: { rowGap: 0 },
  supersededTime: { textDecorationLine: "line-through" },
});
