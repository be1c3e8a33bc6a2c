import { SECOND_MS } from "@thonder/domain";
import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Text, Touchable } from "@/components/ui";
import { dismissToast, useToastStore } from "@/store/toastStore";
import { createStyleHook, radius, spacing } from "@/theme";

const VISIBLE_MS = 7 * SECOND_MS;
const TAB_BAR_CLEARANCE = 80;

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { toast } = useToastStore();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;
  return (
    <Animated.View
      role="alert"
      entering={FadeInDown.duration(200)}
      style={[
        styles.toast,
        { bottom: bottom + TAB_BAR_CLEARANCE, pointerEvents: action ? "auto" : "none" },
      ]}
    >
      <Text variant="label" color="background" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          onPress={() => {
            dismissToast();
            action.onPress();
          }}
          style={styles.action}
        >
          <Text variant="bodyStrong" color="primaryTint">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const useStyles = createStyleHook(({ colors, overlayShadow }) => ({
  toast: {
    position: "absolute",
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: "row",
    borderRadius: radius.card,
    backgroundColor: colors.text,
    boxShadow: overlayShadow,
  },
  message: { flex: 1, padding: spacing.lg },
  action: { justifyContent: "center", paddingHorizontal: spacing.lg },
}));
