import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { SampleLabelFrame, ToastHost } from "@/components/feedback";
import { useServices } from "@/services/ServicesContext";
import { createStyleHook, useLayoutWidths } from "@/theme";

/** Holds every screen, with the views that outlive navigation. */
export function AppFrame({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const { frameWidth } = useLayoutWidths();
  const { overlays } = useServices();
  return (
    <View style={styles.window}>
      <View role="main" style={[styles.frame, { maxWidth: frameWidth }]}>
        <SampleLabelFrame>{children}</SampleLabelFrame>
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
  frame: {
    flex: 1,
    width: "100%",
    overflow: "hidden",
    backgroundColor: colors.background,
    boxShadow: overlayShadow,
  },
}));
