import type { ReactNode } from "react";
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { createStyleHook, MAX_COLUMN_WIDTH } from "@/theme";

interface ModalLayerProps {
  label: string;
  visible?: boolean;
  justify?: "center" | "flex-end";
  /** Called for the backdrop, Android's back button and the escape key or gesture. */
  onClose: () => void;
  children: ReactNode;
}

/** A modal window that keeps its content in the app's column and above the keyboard. */
export function ModalLayer({
  label,
  visible = true,
  justify,
  onClose,
  children,
}: ModalLayerProps): ReactNode {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      visible={visible}
      animationType={isMotionReduced ? "none" : "fade"}
      onRequestClose={onClose}
    >
      <SafeAreaProvider style={styles.scrim}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
        <KeyboardAvoidingView behavior="padding" style={styles.column}>
          <View
            onAccessibilityEscape={onClose}
            style={[styles.column, { justifyContent: justify }]}
          >
            {children}
          </View>
        </KeyboardAvoidingView>
      </SafeAreaProvider>
    </Modal>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  column: {
    flex: 1,
    alignSelf: "center",
    width: "100%",
    maxWidth: MAX_COLUMN_WIDTH,
    pointerEvents: "box-none",
  },
}));
