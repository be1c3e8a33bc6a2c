import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import { useNetwork } from "@/api/useNetwork";
import { Text } from "@/components/ui";
import { createStyleHook, MAX_FIXED_FONT_SCALE, spacing } from "@/theme";

import { strings } from "./strings";

/** Labels `children` while the functions serve a sample dataset. */
export function SampleLabelFrame({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isSample = useNetwork().data?.sample === true;
  return (
    <>
      {isSample && (
        <View style={[styles.label, { paddingTop: insets.top + spacing.xs }]}>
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
        {children}
      </SafeAreaInsetsContext>
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  label: { padding: spacing.xs, backgroundColor: colors.sunken },
}));
