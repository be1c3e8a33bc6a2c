import type { ReactNode } from "react";

import { Text, type TextProps } from "./Text";

/** Supporting text, in the secondary colour. */
export function Caption(textProps: Omit<TextProps, "variant" | "color">): ReactNode {
  return <Text {...textProps} variant="caption" color="textSecondary" />;
}
