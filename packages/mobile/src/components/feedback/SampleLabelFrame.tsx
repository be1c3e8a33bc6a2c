import { type PropsWithChildren, type ReactNode, useState } from "react";
import { View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import { useNetwork } from "@/api/useNetwork";
import { ScreenOffsetContext } from "@/components/layout/ScreenOffsetContext";
import { Text } from "@/components/ui";
import { createStyleHook, MAX_FIXED_FONT_SCALE, spacing } from "@/theme";

import { strings } from "./strings";

/** Labels `children` while the functions serve a sample dataset. */
export function SampleLabelFrame({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isSample = useNetwork().data?.sample === true;
  const [labelHeight, setLabelHeight] = useState(0);
  return (
    <>
      {isSample && (
        <View
          style={[styles.label, { paddingTop: insets.top + spacing.xs }]}
          onLayout={({ nativeEvent }) => setLabelHeight(nativeEvent.layout.height)}
        >
          <Text
            variant="tiny"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          >
            {strings.sampleTimetable}
          </Text>
        </View>
      )}
      {/* The label covers the status bar, which leaves no top inset for `children`. */}
      <SafeAreaInsetsContext value={isSample ? { ...insets, top: 0 } : insets}>
        <ScreenOffsetContext value={isSample ? labelHeight : 0}>{children}</ScreenOffsetContext>
      </SafeAreaInsetsContext>
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  label: { padding: spacing.xs, backgroundColor: colors.sunken },
}));
