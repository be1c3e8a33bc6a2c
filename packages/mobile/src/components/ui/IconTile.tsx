import { colord } from "colord";
import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radius, type Tone, TONE_COLORS, useTheme } from "@/theme";

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  /** A `#RRGGBB` colour that replaces the colours of `tone`. */
  accentColor?: string;
}

export function IconTile({ icon: Glyph, tone = "primary", accentColor }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  const backgroundColor = accentColor
    ? colord(accentColor).alpha(0.12).toRgbString()
    : colors[background];
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor }]}>
      <Glyph size={20} color={accentColor ?? colors[foreground]} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: radius.tile,
    alignItems: "center",
    justifyContent: "center",
  },
});
