import type { ReactNode } from "react";

import { Chip } from "./Chip";
import { Column } from "./Column";
import { Row } from "./Row";
import { Text } from "./Text";

interface ChoiceFieldProps<Value> {
  label: string;
  hint?: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A titled group of radio chips. */
export function ChoiceField<Value extends string | number>({
  label,
  hint,
  options,
  value,
  onChange,
}: ChoiceFieldProps<Value>): ReactNode {
  return (
    <Column gap="sm">
      <Column>
        <Text variant="bodyStrong">{label}</Text>
        {hint ? (
          <Text variant="caption" color="textSecondary">
            {hint}
          </Text>
        ) : null}
      </Column>
      <Row wrap role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Column>
  );
}
