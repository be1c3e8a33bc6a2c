import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radius, spacing, type Tone, TONE_COLORS, useIsTextLarge, useTheme } from "@/theme";

import { type Action, Button } from "./Button";
import { Column } from "./Column";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const ICON_BY_TONE: Record<Tone, LucideIcon> = {
  neutral: Info,
  primary: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: TriangleAlert,
};

interface BannerProps {
  message: string;
  detail?: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** A button inside the banner; not for use with `onPress`. */
  action?: Action;
  /** Makes the whole banner a button. */
  onPress?: () => void;
}

export function Banner({
  message,
  detail,
  tone = "primary",
  icon,
  action,
  onPress,
}: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  const isStacked = useIsTextLarge();
  const style = [styles.banner, { backgroundColor: colors[background] }];
  const content = (
    <>
      {!isStacked && <Icon icon={icon ?? ICON_BY_TONE[tone]} size={18} color={foreground} />}
      <Column fill>
        <Text variant="label" color={foreground}>
          {message}
        </Text>
        {detail ? (
          <Text variant="caption" color={foreground}>
            {detail}
          </Text>
        ) : null}
        {action && isStacked && (
          <Button {...action} variant="ghost" size="small" style={styles.stackedAction} />
        )}
      </Column>
    </>
  );
  if (onPress) {
    return (
      <Touchable onPress={() => onPress()} style={style}>
        {content}
        <Icon icon={ChevronRight} size={18} color={foreground} />
      </Touchable>
    );
  }
  return (
    <View role={tone === "danger" ? "alert" : "status"} aria-live="polite" style={style}>
      {content}
      {action && !isStacked && (
        <Button {...action} variant="ghost" size="small" style={styles.action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.tile,
  },
  stackedAction: { alignSelf: "flex-start", marginLeft: -spacing.lg },
  action: { maxWidth: "45%", marginVertical: -spacing.sm, marginRight: -spacing.md },
});
