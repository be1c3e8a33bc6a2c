import X from "lucide-react-native/icons/x";
import { type ReactNode, useEffect, useRef } from "react";
import { AccessibilityInfo, ScrollView, StyleSheet, View } from "react-native";

import { IconButton, Row, SheetSurface, Text } from "@/components/ui";
import { MAX_FIXED_FONT_SCALE, MaxFontScaleContext, spacing } from "@/theme";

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
  const headingRef = useRef<View>(null);
  useAndroidBack(onClose);

  // The sheet follows every marker in focus order, so its opening would otherwise go unnoticed.
  useEffect(() => {
    headingRef.current?.focus();
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <SheetSurface role="region" aria-label={label ?? title} style={styles.sheet}>
      <MaxFontScaleContext value={MAX_FIXED_FONT_SCALE}>
        <Row gap="md">
          {leading}
          <View ref={headingRef} tabIndex={-1} style={styles.heading}>
            {eyebrow ? (
              <Text variant="small" color="textSecondary">
                {eyebrow}
              </Text>
            ) : null}
            <Text variant="title" role="heading" style={styles.title}>
              {title}
            </Text>
          </View>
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
      </MaxFontScaleContext>
    </SheetSurface>
  );
}

const styles = StyleSheet.create({
  sheet: { flexShrink: 1 },
  heading: { flex: 1 },
  title: { fontSize: 19, lineHeight: 24 },
  content: { gap: spacing.sm },
});
