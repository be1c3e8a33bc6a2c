import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { createStyleHook, radius, spacing } from "@/theme";

/** The panel of a sheet. On its own it leaves the content behind it interactive. */
export function SheetSurface({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.surface, style]} />;
}

const useStyles = createStyleHook(({ colors, overlayShadow }) => ({
  surface: {
    padding: spacing.lg,
    gap: spacing.md,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: overlayShadow,
  },
}));
