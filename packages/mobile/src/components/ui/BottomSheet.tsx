import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { spacing } from "@/theme";

import { IconButton } from "./IconButton";
import { ModalLayer } from "./ModalLayer";
import { Row } from "./Row";
import { SheetSurface } from "./SheetSurface";
import { strings } from "./strings";
import { Text } from "./Text";

interface BottomSheetProps {
  title: string;
  visible?: boolean;
  onClose: () => void;
  children: ReactNode;
}

export function BottomSheet({ title, visible, onClose, children }: BottomSheetProps): ReactNode {
  return (
    <ModalLayer label={title} visible={visible} justify="flex-end" onClose={onClose}>
      <SheetSurface style={styles.sheet}>
        <Row justify="space-between">
          <Text variant="title" role="heading">
            {title}
          </Text>
          <IconButton icon={X} label={strings.close} variant="sunken" onPress={onClose} />
        </Row>
        <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
          <SafeAreaView edges={["bottom"]} style={styles.content}>
            {children}
          </SafeAreaView>
        </ScrollView>
      </SheetSurface>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({ sheet: { maxHeight: "88%" }, content: { gap: spacing.md } });
