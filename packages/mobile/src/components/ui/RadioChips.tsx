import type { ReactNode } from "react";

import { Chip } from "./Chip";
import { ChipGroup } from "./ChipGroup";

export interface RadioChipsProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  fill?: boolean;
  onChange: (value: Value) => void;
}

export function RadioChips<Value>({
  label,
  options,
  value,
  fill,
  onChange,
}: RadioChipsProps<Value>): ReactNode {
  return (
    <ChipGroup role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          fill={fill}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipGroup>
  );
}
