import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { createStyleHook, radius, spacing } from "@/theme";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  icon?: LucideIcon;
  selected?: boolean;
  /** `radio` is one choice among several, and `button` opens the choices. */
  role?: "checkbox" | "radio" | "button";
  /** Shares the free width of its row. */
  fill?: boolean;
  "aria-label"?: string;
  onPress: () => void;
}

export function Chip({
  label,
  icon,
  selected,
  role = "checkbox",
  fill,
  onPress,
  ...touchableProps
}: ChipProps): ReactNode {
  const styles = useStyles();
  const foreground = selected ? "primary" : "text";
  return (
    <Touchable
      {...touchableProps}
      role={role}
      aria-checked={role === "button" ? undefined : selected}
      onPress={() => onPress()}
      style={[styles.target, fill && styles.fillingTarget]}
    >
      <View style={[styles.pill, fill && styles.fillingPill, selected && styles.selected]}>
        {icon && <Icon icon={icon} size={16} color={foreground} />}
        <Text variant="label" color={foreground}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  target: {
    justifyContent: "center",
    maxWidth: "100%",
    paddingVertical: 3,
    borderRadius: radius.sheet,
  },
  fillingTarget: { flexGrow: 1 },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: 38,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  fillingPill: { paddingHorizontal: spacing.sm },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
