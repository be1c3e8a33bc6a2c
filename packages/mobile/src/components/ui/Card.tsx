import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { createStyleHook, radius, spacing } from "@/theme";

import { Touchable } from "./Touchable";

interface CardProps extends ViewProps {
  onPress?: () => void;
}

export function Card({ onPress, style, ...viewProps }: CardProps): ReactNode {
  const styles = useStyles();
  return onPress ? (
    <Touchable {...viewProps} onPress={onPress} style={[styles.card, style]} />
  ) : (
    <View {...viewProps} style={[styles.card, style]} />
  );
}

const useStyles = createStyleHook(({ colors, cardShadow }) => ({
  card: {
    padding: spacing.lg,
    gap: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: cardShadow,
  },
}));
