import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";

import { createStyleHook, radius, spacing } from "@/theme";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  icon?: LucideIcon;
  /** Omitted for a chip that acts as a plain button. */
  selected?: boolean;
  /** The role of a selectable chip: `radio` for one choice among several. */
  role?: "checkbox" | "radio";
  "aria-label"?: string;
  onPress: () => void;
}

export function Chip({
  label,
  icon,
  selected,
  role = "checkbox",
  onPress,
  ...touchableProps
}: ChipProps): ReactNode {
  const styles = useStyles();
  const foreground = selected ? "primary" : "text";
  return (
    <Touchable
      {...touchableProps}
      role={selected === undefined ? "button" : role}
      aria-checked={selected}
      onPress={() => onPress()}
      style={[styles.chip, selected && styles.selected]}
    >
      {icon && <Icon icon={icon} size={16} color={foreground} />}
      <Text variant="label" color={foreground}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    maxWidth: "100%",
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
