import { SECOND_MS } from "@thonder/domain";
import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Text, Touchable } from "@/components/ui";
import { dismissToast, useToastStore } from "@/store/toastStore";
import { createStyleHook, MAX_PHONE_WIDTH, radius, spacing, useLayoutWidths } from "@/theme";

const VISIBLE_MS = 7 * SECOND_MS;
const TAB_BAR_CLEARANCE = 80;

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { frameWidth } = useLayoutWidths();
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
        {
          width: Math.min(frameWidth, MAX_PHONE_WIDTH) - 2 * spacing.lg,
          bottom: bottom + TAB_BAR_CLEARANCE,
          pointerEvents: action ? "auto" : "none",
        },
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
    alignSelf: "center",
    flexDirection: "row",
    borderRadius: radius.card,
    backgroundColor: colors.text,
    boxShadow: overlayShadow,
  },
  message: { flex: 1, padding: spacing.lg },
  action: { justifyContent: "center", paddingHorizontal: spacing.lg },
}));
