import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "@/theme";

import { type Action, Button } from "./Button";
import { Column } from "./Column";
import { Row } from "./Row";
import { Text } from "./Text";

interface SectionProps {
  title: string;
  action?: Action;
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <Column gap="sm">
      <Row wrap justify="space-between" style={styles.header}>
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        {action && <Button {...action} variant="ghost" size="small" style={styles.action} />}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
  // The target keeps its full size without making the header taller.
  action: { marginVertical: -10, marginLeft: "auto", marginRight: -spacing.lg },
});
