import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import { useNetwork } from "@/api/useNetwork";
import { SampleLabel, ToastHost } from "@/components/feedback";
import { useServices } from "@/services/ServicesContext";
import { createStyleHook, MAX_COLUMN_WIDTH } from "@/theme";

/** The centred column that holds every screen, with the views that outlive navigation. */
export function AppFrame({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { overlays } = useServices();
  const isSample = useNetwork().data?.sample === true;
  return (
    <View style={styles.window}>
      <View role="main" style={styles.column}>
        {isSample && <SampleLabel />}
        {/* The label covers the status bar, which leaves no top inset for the screens. */}
        <SafeAreaInsetsContext value={isSample ? { ...insets, top: 0 } : insets}>
          {children}
        </SafeAreaInsetsContext>
        <ToastHost />
        {overlays?.map((Overlay, overlayIndex) => (
          <Overlay key={overlayIndex} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, overlayShadow }) => ({
  window: { flex: 1, alignItems: "center", backgroundColor: colors.border },
  column: {
    flex: 1,
    width: "100%",
    maxWidth: MAX_COLUMN_WIDTH,
    overflow: "hidden",
    backgroundColor: colors.background,
    boxShadow: overlayShadow,
  },
}));
