import {
  addCalendarDays,
  getRegionalDate,
  MAX_DAYS_AHEAD,
  PASSENGER_CLASSES,
} from "@thonder/domain";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";

import { Card, DateTimeField, Row, Section, SegmentedControl, Text } from "@/components/ui";
import { useNow } from "@/hooks/useNow";
import { ticketStrings } from "@/lib/ticketStrings";

import type { SelectionForm } from "../hooks/useSelectionForm";
import { strings } from "../strings";

const PASSENGER_OPTIONS = PASSENGER_CLASSES.map((value) => ({
  value,
  label: ticketStrings.passengerNames[value],
}));

export function PassengerDateFields({ form: { control } }: { form: SelectionForm }): ReactNode {
  const today = getRegionalDate(useNow());
  const passenger = useController({ control, name: "passenger" });
  const travelDate = useController({ control, name: "travelDate" });
  const errorMessage = travelDate.fieldState.error?.message;
  return (
    <Section title={strings.passengerAndDate}>
      <Card>
        <Row wrap>
          <SegmentedControl
            label={strings.passenger}
            options={PASSENGER_OPTIONS}
            value={passenger.field.value}
            onChange={passenger.field.onChange}
            style={styles.control}
          />
          <DateTimeField
            label={strings.travelDate}
            mode="date"
            value={{ date: travelDate.field.value, time: "12:00" }}
            minDate={today}
            maxDate={addCalendarDays(today, MAX_DAYS_AHEAD)}
            onChange={({ date }) => travelDate.field.onChange(date)}
            style={styles.control}
          />
        </Row>
        {errorMessage ? (
          <Text role="alert" variant="small" color="danger">
            {errorMessage}
          </Text>
        ) : null}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ control: { flexGrow: 1, flexShrink: 1 } });
