import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Text } from "@/components/ui";
import { spacing, useTheme } from "@/theme";

import { strings } from "./strings";

export function SampleLabel(): ReactNode {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    <View
      style={{ padding: spacing.xs, paddingTop: top + spacing.xs, backgroundColor: colors.sunken }}
    >
      <Text variant="tiny" color="textSecondary" align="center">
        {strings.sampleTimetable}
      </Text>
    </View>
  );
}
