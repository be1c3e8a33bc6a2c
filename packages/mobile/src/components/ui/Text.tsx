import { type ReactNode, use } from "react";
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from "react-native";

import {
  type ColorName,
  MaxFontScaleContext,
  type TextVariant,
  typography,
  useTheme,
} from "@/theme";

/** Titles grow less than body text, as they do in both systems' own apps. */
const MAX_FONT_SIZE = 36;

/** Lets "Derry~Londonderry" wrap after its separator, and not in the middle of a word. */
function addBreakOpportunities(text: string): string {
  return text.replace(/([a-z]~)(?=[A-Z])/g, "$1\u200B");
}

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
  children,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const maxFontScale = use(MaxFontScaleContext);
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(maxFontScale, MAX_FONT_SIZE / typography[variant].fontSize)}
      {...textProps}
      style={[
        styles.text,
        styles[variant],
        (tabular || variant === "numeral") && styles.tabular,
        { color: colors[color], textAlign: align },
        style,
      ]}
    >
      {typeof children === "string" ? addBreakOpportunities(children) : children}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  ...typography,
  // Without `minWidth`, a browser lets a long word overflow its parent.
  text: { flexShrink: 1, minWidth: 0 },
  tabular: { fontVariant: ["tabular-nums"] },
});
