import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "@/theme";

import { Row } from "./Row";
import { Text } from "./Text";

/** A labelled value in a `ListCard`. */
export function FactRow({ label, value }: Record<"label" | "value", string>): ReactNode {
  return (
    <Row
      wrap
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      justify="space-between"
      style={styles.row}
    >
      <Text color="textSecondary">{label}</Text>
      <Text variant="bodyStrong" tabular>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { rowGap: 0, paddingVertical: spacing.md } });
