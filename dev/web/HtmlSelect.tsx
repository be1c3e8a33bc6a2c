import type { ReactNode } from "react";

import { Text } from "@/components/ui";
import { radius, spacing, useTheme } from "@/theme";

interface HtmlSelectProps {
  label: string;
  options: string[];
  formatOption?: (option: string) => string;
  value: string;
  onChange: (value: string) => void;
}

export function HtmlSelect({
  label,
  options,
  formatOption = String,
  value,
  onChange,
}: HtmlSelectProps): ReactNode {
  const { name, colors } = useTheme();
  return (
    <label style={{ display: "grid", flexGrow: 1, gap: spacing.xs }}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      <select
        value={value}
        onChange={(event) => onChange(event.target.value)}
        style={{
          height: 48,
          // Padding would not move the arrow.
          border: `${spacing.sm}px solid transparent`,
          borderRadius: radius.tile,
          outlineOffset: -2,
          fontSize: 17,
          fontWeight: 600,
          color: colors.text,
          background: colors.sunken,
          colorScheme: name,
        }}
      >
        {options.map((option) => (
          <option key={option} value={option}>
            {formatOption(option)}
          </option>
        ))}
      </select>
    </label>
  );
}
