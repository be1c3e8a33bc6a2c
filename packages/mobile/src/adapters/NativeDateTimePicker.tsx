import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { type ReactNode, useState } from "react";
import DateTimePickerModal from "react-native-modal-datetime-picker";

import type { DateTimePickerProps } from "@/services/dateTimePicker";
import { useTheme } from "@/theme";

/**
 * The picker gets a device-local `Date` with the regional wall-clock fields. Its `timeZoneName`
 * prop is no substitute: on Android the library joins the date and the time in the device's zone.
 */
export function NativeDateTimePicker({
  mode,
  value,
  minDate,
  maxDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const theme = useTheme();
  // A changed `date` prop would reset the selection while the picker is open.
  const [initialDate] = useState(() => parseISO(`${value.date}T${value.time}`));
  return (
    <DateTimePickerModal
      isVisible
      is24Hour
      locale="en_GB"
      mode={mode}
      date={initialDate}
      minimumDate={minDate ? parseISO(`${minDate}T00:00`) : undefined}
      maximumDate={maxDate ? parseISO(`${maxDate}T23:59`) : undefined}
      isDarkModeEnabled={theme.name === "dark"}
      themeVariant={theme.name}
      buttonTextColorIOS={theme.colors.primary}
      onConfirm={(date) =>
        onConfirm({ date: format(date, "yyyy-MM-dd"), time: format(date, "HH:mm") })
      }
      onCancel={onCancel}
    />
  );
}
