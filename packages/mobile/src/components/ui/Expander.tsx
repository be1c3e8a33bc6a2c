import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "@/theme";

import { Caption } from "./Caption";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface ExpanderProps {
  label: string;
  expanded: boolean;
  onChange: (expanded: boolean) => void;
}

/** A line of text that shows or hides the details that its parent draws. */
export function Expander({ label, expanded, onChange }: ExpanderProps): ReactNode {
  return (
    <Touchable aria-expanded={expanded} onPress={() => onChange(!expanded)} style={styles.expander}>
      <Caption>{label}</Caption>
      <Icon icon={expanded ? ChevronUp : ChevronDown} size={16} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The target extends into the gaps around the line.
  expander: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    gap: spacing.xs,
    marginVertical: -spacing.sm,
  },
});
