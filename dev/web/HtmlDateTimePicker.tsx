import { addCalendarDays } from "@thonder/domain";
import { type ReactNode, useState } from "react";

import { BottomSheet, Button, Row } from "@/components/ui";
import { formatDay } from "@/lib/format";
import type { DateTimePickerProps } from "@/services/dateTimePicker";
import { getNowMs } from "@/store/clockStore";

import { HtmlSelect } from "./HtmlSelect";

function listTwoDigitNumbers(count: number): string[] {
  return Array.from({ length: count }, (_, index) => String(index).padStart(2, "0"));
}

function listDates(minDate: string, maxDate: string): string[] {
  const dates = [];
  for (let date = minDate; date <= maxDate; date = addCalendarDays(date, 1)) dates.push(date);
  return dates;
}

/** Uses selects, because date and time inputs follow the browser's locale and can be 12-hour. */
export function HtmlDateTimePicker({
  label,
  mode,
  value,
  minDate,
  maxDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const dates = listDates(minDate ?? value.date, maxDate ?? value.date);
  const [date, setDate] = useState(dates.includes(value.date) ? value.date : dates[0]);
  const [hour, setHour] = useState(value.time.slice(0, 2));
  const [minute, setMinute] = useState(value.time.slice(3));

  return (
    <BottomSheet title={label} onClose={onCancel}>
      <Row wrap>
        {mode !== "time" && (
          <HtmlSelect
            label="Date"
            options={dates}
            formatOption={(option) => formatDay(option, getNowMs())}
            value={date}
            onChange={setDate}
          />
        )}
        {mode !== "date" && (
          <>
            <HtmlSelect
              label="Hour"
              options={listTwoDigitNumbers(24)}
              value={hour}
              onChange={setHour}
            />
            <HtmlSelect
              label="Minute"
              options={listTwoDigitNumbers(60)}
              value={minute}
              onChange={setMinute}
            />
          </>
        )}
      </Row>
      <Button label="Done" onPress={() => onConfirm({ date, time: `${hour}:${minute}` })} />
    </BottomSheet>
  );
}
