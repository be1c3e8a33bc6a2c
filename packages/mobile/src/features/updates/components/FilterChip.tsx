import ListFilter from "lucide-react-native/icons/list-filter";
import { type ReactNode, useState } from "react";

import { BottomSheet, Button, Chip, Row } from "@/components/ui";

interface FilterChipProps {
  title: string;
  /** The label of the choice that removes the filter. */
  allLabel: string;
  options: readonly { value: string; label: string }[];
  value: string | undefined;
  onChange: (value: string | undefined) => void;
}

export function FilterChip({
  title,
  allLabel,
  options,
  value,
  onChange,
}: FilterChipProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const choices = [{ value: undefined, label: allLabel }, ...options];
  const label = choices.find((choice) => choice.value === value)?.label ?? title;
  const buttonProps = {
    label,
    "aria-label": `${title}: ${label}`,
    icon: ListFilter,
    onPress: () => setIsOpen(true),
  };
  return (
    <>
      {value === undefined ? (
        <Chip {...buttonProps} />
      ) : (
        <Button {...buttonProps} variant="outline" size="small" />
      )}
      {isOpen && (
        <BottomSheet title={title} onClose={() => setIsOpen(false)}>
          <Row wrap role="radiogroup" aria-label={title}>
            {choices.map((choice) => (
              <Chip
                key={choice.value ?? ""}
                role="radio"
                label={choice.label}
                selected={choice.value === value}
                onPress={() => {
                  setIsOpen(false);
                  onChange(choice.value);
                }}
              />
            ))}
          </Row>
        </BottomSheet>
      )}
    </>
  );
}
