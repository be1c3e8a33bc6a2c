import type { ReactNode } from "react";
import { type FlexStyle, View, type ViewProps } from "react-native";

import { spacing, type SpacingName } from "@/theme";

interface RowProps extends ViewProps {
  gap?: SpacingName;
  align?: FlexStyle["alignItems"];
  justify?: FlexStyle["justifyContent"];
  wrap?: boolean;
}

export function Row({
  gap = "sm",
  align = "center",
  justify,
  wrap,
  style,
  ...viewProps
}: RowProps): ReactNode {
  const layout: FlexStyle = {
    flexDirection: "row",
    flexWrap: wrap ? "wrap" : "nowrap",
    alignItems: align,
    justifyContent: justify,
    // In a browser the `gap` shorthand would override a `rowGap` in `style`.
    rowGap: spacing[gap],
    columnGap: spacing[gap],
  };
  return <View {...viewProps} style={[layout, style]} />;
}
