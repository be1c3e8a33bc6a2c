import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { type Action, Button, Column, Icon, Text } from "@/components/ui";
import { createStyleHook, radius, spacing } from "@/theme";

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: Action;
  /** Further buttons, below `action`. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, action, children }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <Column align="center" gap="lg" style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon icon={icon} size={32} color="primary" />
      </View>
      <Column role="status" aria-live="polite" gap="sm" style={styles.block}>
        <Text variant="title" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      <Column gap="sm" style={[styles.block, styles.actions]}>
        {action && <Button {...action} />}
        {children}
      </Column>
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  container: { paddingVertical: spacing.xxl, paddingHorizontal: spacing.sm },
  iconCircle: { padding: 20, borderRadius: radius.pill, backgroundColor: colors.primaryTint },
  block: { width: "100%", maxWidth: 340 },
  actions: { maxWidth: 280, paddingTop: spacing.sm },
}));
