import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from "react-native";

import { type ColorName, MAX_FONT_SCALE, type TextVariant, typography, useTheme } from "@/theme";

/** Titles grow less than body text, as they do in both systems' own apps. */
const MAX_FONT_SIZE = 36;

export interface TextProps extends NativeTextProps {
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
      maxFontSizeMultiplier={Math.min(MAX_FONT_SCALE, MAX_FONT_SIZE / typography[variant].fontSize)}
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
