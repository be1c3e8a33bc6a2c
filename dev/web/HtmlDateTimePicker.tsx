import { type CSSProperties, type ReactNode, useRef, useState } from "react";

import { BottomSheet, Button, Text } from "@/components/ui";
import type { DateTimePickerProps } from "@/services/dateTimePicker";
import { radius, spacing, useTheme } from "@/theme";

const FIELDS_BY_MODE = { date: ["date"], time: ["time"], datetime: ["date", "time"] } as const;
const LABEL_BY_FIELD = { date: "Date", time: "Time" };

export function HtmlDateTimePicker({
  label,
  mode,
  value,
  minDate,
  maxDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const theme = useTheme();
  const formRef = useRef<HTMLFormElement>(null);
  const [draft, setDraft] = useState(value);
  const inputStyle: CSSProperties = {
    padding: spacing.md,
    border: "none",
    borderRadius: radius.tile,
    outlineOffset: -2,
    fontSize: 18,
    fontWeight: 600,
    color: theme.colors.text,
    background: theme.colors.sunken,
    colorScheme: theme.name,
  };

  function confirmDraft(): void {
    if (formRef.current?.reportValidity()) onConfirm(draft);
  }

  return (
    <BottomSheet title={label} onClose={onCancel}>
      <form
        ref={formRef}
        action={confirmDraft}
        style={{ display: "flex", flexWrap: "wrap", gap: spacing.md }}
      >
        {FIELDS_BY_MODE[mode].map((field) => (
          <label key={field} style={{ display: "grid", flexGrow: 1, gap: spacing.xs }}>
            <Text variant="label" color="textSecondary">
              {LABEL_BY_FIELD[field]}
            </Text>
            <input
              required
              type={field}
              {...(field === "date" && { min: minDate, max: maxDate })}
              value={draft[field]}
              onChange={(event) => setDraft({ ...draft, [field]: event.target.value })}
              style={inputStyle}
            />
          </label>
        ))}
        {/* Lets the Enter key submit a form with two inputs. */}
        <input type="submit" hidden />
      </form>
      <Button label="Done" onPress={confirmDraft} />
    </BottomSheet>
  );
}
