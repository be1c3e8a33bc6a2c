import type { ReactNode } from "react";
import { StyleSheet, type ViewProps } from "react-native";

import { spacing } from "@/theme";

import { Row } from "./Row";

export function ChipGroup({ style, ...viewProps }: ViewProps): ReactNode {
  return <Row wrap {...viewProps} style={[styles.group, style]} />;
}

// A chip's target is taller than its pill, and the difference separates the rows.
const styles = StyleSheet.create({
  group: { columnGap: 6, rowGap: 0, marginVertical: -spacing.xs },
});
