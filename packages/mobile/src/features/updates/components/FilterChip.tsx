import ListFilter from "lucide-react-native/icons/list-filter";
import { type ReactNode, useState } from "react";

import { BottomSheet, Chip, RadioChips } from "@/components/ui";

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

  return (
    <>
      <Chip
        role="button"
        label={label}
        aria-label={`${title}: ${label}`}
        icon={ListFilter}
        selected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title={title} onClose={() => setIsOpen(false)}>
          <RadioChips
            label={title}
            options={choices}
            value={value}
            onChange={(choice) => {
              setIsOpen(false);
              onChange(choice);
            }}
          />
        </BottomSheet>
      )}
    </>
  );
}
