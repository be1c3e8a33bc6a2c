import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { createStyleHook, radius, spacing, useIsTextLarge } from "@/theme";

import { Column } from "./Column";
import { Icon } from "./Icon";
import { TitleBlock } from "./TitleBlock";
import { Touchable } from "./Touchable";

const THUMB_TRAVEL = 20;
const TRANSITION_MS = 160;

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

/** A labelled switch whose whole row is the target. */
export function SwitchRow({
  title,
  subtitle,
  icon,
  value,
  disabled,
  onChange,
}: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const isStacked = useIsTextLarge();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: TRANSITION_MS }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={isStacked ? styles.stack : styles.row}
    >
      {icon && !isStacked && <Icon icon={icon} />}
      <Column fill={!isStacked}>
        <TitleBlock title={title} subtitle={subtitle} />
      </Column>
      <View style={[styles.track, value && styles.checkedTrack]}>
        <Animated.View style={[styles.thumb, thumbPosition]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  stack: { gap: spacing.sm },
  track: { width: 50, padding: 3, borderRadius: radius.pill, backgroundColor: colors.outline },
  checkedTrack: { backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: colors.card },
}));
