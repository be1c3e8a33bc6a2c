import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { Column, IconButton, Row, SheetSurface, Text } from "@/components/ui";
import { spacing } from "@/theme";

import { useAndroidBack } from "../hooks/useAndroidBack";
import { strings } from "../strings";

interface MapSheetProps {
  /** The accessible name; defaults to `title`. */
  label?: string;
  title: string;
  eyebrow?: string;
  leading?: ReactNode;
  closeLabel?: string;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet that leaves the map above it interactive. */
export function MapSheet({
  label,
  title,
  eyebrow,
  leading,
  closeLabel,
  onClose,
  children,
}: MapSheetProps): ReactNode {
  useAndroidBack(onClose);
  return (
    <SheetSurface role="region" aria-label={label ?? title} style={styles.sheet}>
      <Row gap="md">
        {leading}
        <Column fill>
          {eyebrow ? (
            <Text variant="small" color="textSecondary">
              {eyebrow}
            </Text>
          ) : null}
          <Text variant="title" role="heading" style={styles.title}>
            {title}
          </Text>
        </Column>
        <IconButton
          icon={X}
          label={closeLabel ?? strings.close}
          variant="sunken"
          onPress={onClose}
        />
      </Row>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </SheetSurface>
  );
}

const styles = StyleSheet.create({
  sheet: { flexShrink: 1 },
  title: { fontSize: 19, lineHeight: 24 },
  content: { gap: spacing.sm },
});
