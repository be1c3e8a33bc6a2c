import { type ReactNode, useState } from "react";
import { KeyboardAvoidingView, Modal, Platform, Pressable, StyleSheet, View } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { createStyleHook, MAX_FONT_SCALE, MaxFontScaleContext, useLayoutWidths } from "@/theme";

import { WindowFocusContext } from "./WindowFocusContext";

/** Replaces Modal's own animation, during whose dismissal iOS presents nothing, not even a payment sheet. */
const FADE_IN = { animationName: { from: { opacity: 0 } }, animationDuration: 160 };

interface ModalLayerProps {
  label: string;
  /** Defaults to the width of the app. */
  maxWidth?: number;
  justify?: "center" | "flex-end";
  /** Called for the backdrop, Android's back button and the escape key or gesture. */
  onClose: () => void;
  children: ReactNode;
}

/** A modal window that keeps its content centred and above the keyboard. */
export function ModalLayer({
  label,
  maxWidth,
  justify,
  onClose,
  children,
}: ModalLayerProps): ReactNode {
  const styles = useStyles();
  const { frameWidth } = useLayoutWidths();
  const isMotionReduced = useReducedMotion();
  // Android shows a modal's window before it is focusable, and a browser has first to record
  // the control that regains focus on closing.
  const [isWindowFocused, setIsWindowFocused] = useState(Platform.OS === "ios");
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onShow={() => setIsWindowFocused(true)}
      onRequestClose={onClose}
    >
      <Animated.View style={[styles.scrim, !isMotionReduced && FADE_IN]}>
        <SafeAreaProvider>
          <KeyboardAvoidingView
            behavior="padding"
            style={[styles.column, { maxWidth: maxWidth ?? frameWidth }]}
          >
            <View
              onAccessibilityEscape={onClose}
              style={[styles.column, { justifyContent: justify }]}
            >
              <WindowFocusContext value={isWindowFocused}>
                <MaxFontScaleContext value={MAX_FONT_SCALE}>{children}</MaxFontScaleContext>
              </WindowFocusContext>
            </View>
          </KeyboardAvoidingView>
          {/* The backdrop follows the content, so that a browser focuses the first control. */}
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={() => onClose()}
            style={StyleSheet.absoluteFill}
          />
        </SafeAreaProvider>
      </Animated.View>
    </Modal>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  column: {
    zIndex: 1,
    flex: 1,
    alignSelf: "center",
    width: "100%",
    pointerEvents: "box-none",
  },
}));
