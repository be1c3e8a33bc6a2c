import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { MAX_PHONE_WIDTH, radius, spacing } from "@/theme";

import { Button } from "./Button";
import { Card } from "./Card";
import { Column } from "./Column";
import { ModalLayer } from "./ModalLayer";
import { strings } from "./strings";
import { Text } from "./Text";

interface DialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  onConfirm,
  onCancel,
}: DialogProps): ReactNode {
  return (
    <ModalLayer label={title} maxWidth={MAX_PHONE_WIDTH} justify="center" onClose={onCancel}>
      <Card style={styles.dialog}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.text}>
          <Text variant="title" role="heading">
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
        </ScrollView>
        <Column gap="xs">
          <Button
            label={confirmLabel}
            variant={destructive ? "danger" : "primary"}
            onPress={onConfirm}
          />
          <Button label={cancelLabel ?? strings.cancel} variant="ghost" onPress={onCancel} />
        </Column>
      </Card>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  dialog: {
    maxHeight: "85%",
    margin: spacing.lg,
    padding: spacing.xl,
    paddingBottom: spacing.md,
    gap: spacing.xl,
    borderRadius: radius.sheet,
  },
  text: { gap: spacing.sm },
});
