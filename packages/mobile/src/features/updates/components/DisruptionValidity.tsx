import type { Disruption } from "@thonder/domain";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { FactRow, ListCard, ListRow, Section, Text } from "@/components/ui";
import { spacing } from "@/theme";

import {
  describeEnd,
  describePeriod,
  formatDayAndTime,
  listRemainingPeriods,
} from "../lib/describeDisruption";
import { strings } from "../strings";

const MAX_PERIOD_COUNT = 7;

interface DisruptionValidityProps {
  disruption: Disruption;
  nowMs: number;
}

export function DisruptionValidity({ disruption, nowMs }: DisruptionValidityProps): ReactNode {
  const periods = listRemainingPeriods(disruption, nowMs);
  const { validFrom, validTo } = periods[0] ?? disruption;
  return (
    <Section title={strings.when}>
      {periods.length > 1 ? (
        <ListCard>
          {periods.slice(0, MAX_PERIOD_COUNT).map((period, periodIndex) => (
            <ListRow key={periodIndex} title={describePeriod(period, nowMs)} />
          ))}
          {periods.length > MAX_PERIOD_COUNT && (
            <Text color="textSecondary" style={styles.row}>
              {strings.morePeriods(
                periods.length - MAX_PERIOD_COUNT,
                describeEnd(disruption, nowMs),
              )}
            </Text>
          )}
        </ListCard>
      ) : (
        <ListCard>
          <FactRow label={strings.validFrom} value={formatDayAndTime(validFrom, nowMs)} />
          <FactRow
            label={strings.validTo}
            value={validTo ? formatDayAndTime(validTo, nowMs) : strings.furtherNotice}
          />
        </ListCard>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
