import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { MAX_FIXED_FONT_SCALE, spacing, useLayoutWidths } from "@/theme";

import { IconButton } from "./IconButton";
import { ModalLayer } from "./ModalLayer";
import { Row } from "./Row";
import { SheetSurface } from "./SheetSurface";
import { strings } from "./strings";
import { Text } from "./Text";

interface BottomSheetProps {
  title: string;

  onClose: () => void;
  children: ReactNode;
}

export function BottomSheet({ title, onClose, children }: BottomSheetProps): ReactNode {
  const { columnWidth } = useLayoutWidths();
  return (
    <ModalLayer label={title} maxWidth={columnWidth} justify="flex-end" onClose={onClose}>
      <SheetSurface style={styles.sheet}>
        <Row justify="space-between">
          <Text variant="title" role="heading" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
            {title}
          </Text>
          <IconButton icon={X} label={strings.close} variant="sunken" onPress={onClose} />
        </Row>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          style={styles.scroller}
        >
          <SafeAreaView edges={["bottom"]} style={styles.content}>
            {children}
          </SafeAreaView>
        </ScrollView>
      </SheetSurface>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  sheet: { maxHeight: "88%" },
  // Leaves room for the focus ring of a control at the edge.
  scroller: { margin: -spacing.xs },
  content: { gap: spacing.md, padding: spacing.xs },
});
