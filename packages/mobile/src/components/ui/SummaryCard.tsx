import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { radius, spacing } from "@/theme";

import { Card } from "./Card";
import { Touchable } from "./Touchable";

interface SummaryCardProps {
  /** The sentence that a screen reader announces for `children`. */
  label: string;
  /** Content at the foot of the card, which may hold its own buttons. */
  notes: ReactNode;
  testID: string;
  onPress: () => void;
  children: ReactNode;
}

/** A card that takes presses over its whole area, without nesting the buttons of `notes` in a button. */
export function SummaryCard({
  label,
  notes,
  testID,
  onPress,
  children,
}: SummaryCardProps): ReactNode {
  return (
    <Card
      testID={testID}
      role="group"
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      style={styles.card}
    >
      <Touchable aria-label={label} onPress={onPress} style={styles.summary}>
        {children}
      </Touchable>
      {notes}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  // The target extends over the card's padding.
  summary: { gap: spacing.sm, margin: -spacing.lg, padding: spacing.lg, borderRadius: radius.card },
});
