import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { ActivityIndicator, type StyleProp, type ViewStyle } from "react-native";

import { type ColorName, createStyleHook, radius, spacing, useTheme } from "@/theme";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const FOREGROUND_BY_VARIANT = {
  primary: "onPrimary",
  secondary: "primary",
  outline: "primary",
  ghost: "primary",
  danger: "danger",
} as const satisfies Record<string, ColorName>;

export interface Action {
  label: string;
  /** Replaces `label` for screen readers where the visible text lacks context. */
  "aria-label"?: string;
  onPress: () => void;
}

interface ButtonProps extends Action {
  variant?: keyof typeof FOREGROUND_BY_VARIANT;
  size?: "small" | "large";
  icon?: LucideIcon;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  variant = "primary",
  size = "large",
  icon,
  disabled,
  loading,
  style,
  onPress,
  ...touchableProps
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const foreground = FOREGROUND_BY_VARIANT[variant];
  return (
    <Touchable
      {...touchableProps}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[styles.button, styles[size], styles[variant], style]}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !loading && <Icon icon={icon} size={18} color={foreground} />}
      <Text variant={size === "large" ? "bodyStrong" : "label"} color={foreground} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    // A pill with one line of text, whose corners stay clear of several.
    borderRadius: radius.sheet,
  },
  small: { paddingHorizontal: spacing.lg },
  large: { minHeight: 52, paddingHorizontal: spacing.xl },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.primaryTint },
  outline: { backgroundColor: colors.primaryTint, borderWidth: 1, borderColor: colors.primary },
  ghost: { backgroundColor: "transparent" },
  danger: { backgroundColor: colors.dangerTint },
}));
