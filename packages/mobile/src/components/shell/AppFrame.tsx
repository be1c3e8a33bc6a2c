import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { SampleLabelFrame, ToastHost } from "@/components/feedback";
import { useServices } from "@/services/ServicesContext";
import { createStyleHook, MAX_COLUMN_WIDTH } from "@/theme";

/** The centred column that holds every screen, with the views that outlive navigation. */
export function AppFrame({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const { overlays } = useServices();
  return (
    <View style={styles.window}>
      <View role="main" style={styles.column}>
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
  column: {
    flex: 1,
    width: "100%",
    maxWidth: MAX_COLUMN_WIDTH,
    overflow: "hidden",
    backgroundColor: colors.background,
    boxShadow: overlayShadow,
  },
}));
