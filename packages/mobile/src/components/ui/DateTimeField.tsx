import Calendar from "lucide-react-native/icons/calendar";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import Clock from "lucide-react-native/icons/clock";
import { type ReactNode, useState } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { formatShortDate } from "@/lib/format";
import type { DateTimePickerProps, RegionalDateTime } from "@/services/dateTimePicker";
import { useServices } from "@/services/ServicesContext";
import { createStyleHook, radius, spacing } from "@/theme";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface DateTimeFieldProps extends Omit<DateTimePickerProps, "onConfirm" | "onCancel"> {
  /** Replaces the formatted `value`, for example with "Now". */
  valueText?: string;
  onChange: (value: RegionalDateTime) => void;
  style?: StyleProp<ViewStyle>;
}

function formatValue({ mode, value }: Pick<DateTimePickerProps, "mode" | "value">): string {
  if (mode === "time") return value.time;
  const dateText = formatShortDate(value.date);
  return mode === "date" ? dateText : `${dateText}, ${value.time}`;
}

export function DateTimeField({
  valueText,
  onChange,
  style,
  ...pickerProps
}: DateTimeFieldProps): ReactNode {
  const styles = useStyles();
  const { DateTimePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const text = valueText ?? formatValue(pickerProps);

  function confirmValue(value: RegionalDateTime): void {
    setIsPickerOpen(false);
    onChange(value);
  }

  return (
    <>
      <Touchable
        aria-label={`${pickerProps.label}: ${text}`}
        onPress={() => setIsPickerOpen(true)}
        style={[styles.field, style]}
      >
        <Icon icon={pickerProps.mode === "time" ? Clock : Calendar} size={16} />
        <Text variant="label">{text}</Text>
        <Icon icon={ChevronDown} size={16} />
      </Touchable>
      {isPickerOpen && (
        <DateTimePicker
          {...pickerProps}
          onConfirm={confirmValue}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  field: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
