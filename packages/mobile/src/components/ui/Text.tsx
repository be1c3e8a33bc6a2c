import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from "react-native";

import { type ColorName, type TextVariant, typography, useTheme } from "@/theme";

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: "left" | "center" | "right";
  /** Gives every digit the same width; the `numeral` variant always does. */
  tabular?: boolean;
}

export function Text({
  variant = "body",
  color = "text",
  align,
  tabular = false,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[
        styles.text,
        styles[variant],
        (tabular || variant === "numeral") && styles.tabular,
        { color: colors[color], textAlign: align },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  text: { flexShrink: 1 },
  tabular: { fontVariant: ["tabular-nums"] },
});
