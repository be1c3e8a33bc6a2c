import Moon from "lucide-react-native/icons/moon";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Banner, Caption, Column, DateTimeField, Row, SwitchRow, Text } from "@/components/ui";
import { changeUpdatesState, useUpdatesStore } from "@/store/updatesStore";

import { strings } from "../strings";

const DEFAULT_QUIET_HOURS = { quietStart: "22:00", quietEnd: "07:00" };
const NO_QUIET_HOURS = { quietStart: null, quietEnd: null };
const TIME_FIELDS = ["quietStart", "quietEnd"] as const;
/** A date without a clock change, so that the picker offers every time. */
const PICKER_DATE = "2027-01-13";

export function QuietHoursFields(): ReactNode {
  const { quietStart, quietEnd } = useUpdatesStore();
  const times = quietStart !== null && quietEnd !== null ? { quietStart, quietEnd } : null;
  return (
    <>
      <SwitchRow
        icon={Moon}
        title={strings.quietHours}
        subtitle={strings.quietHoursDetail}
        value={times !== null}
        onChange={(isOn) =>
          void changeUpdatesState(() => (isOn ? DEFAULT_QUIET_HOURS : NO_QUIET_HOURS))
        }
      />
      {times && (
        <Column gap="sm">
          <Row wrap>
            {TIME_FIELDS.map((field) => (
              <Column key={field} gap="xs" style={styles.field}>
                <Text variant="small" color="textSecondary">
                  {strings[field]}
                </Text>
                <DateTimeField
                  label={strings[field]}
                  mode="time"
                  value={{ date: PICKER_DATE, time: times[field] }}
                  onChange={({ time }) => void changeUpdatesState(() => ({ [field]: time }))}
                />
              </Column>
            ))}
          </Row>
          {quietStart === quietEnd ? (
            <Banner tone="warning" message={strings.quietHoursEmpty} />
          ) : (
            <Caption>{strings.quietHoursZone}</Caption>
          )}
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1 } });
