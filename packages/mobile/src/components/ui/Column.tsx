import type { ReactNode } from "react";
import { type FlexStyle, View, type ViewProps } from "react-native";

import { spacing, type SpacingName } from "@/theme";

interface ColumnProps extends ViewProps {
  gap?: SpacingName;
  align?: FlexStyle["alignItems"];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

export function Column({ gap = "none", align, fill, style, ...viewProps }: ColumnProps): ReactNode {
  const layout: FlexStyle = { alignItems: align, gap: spacing[gap], flex: fill ? 1 : undefined };
  return <View {...viewProps} style={[layout, style]} />;
}
