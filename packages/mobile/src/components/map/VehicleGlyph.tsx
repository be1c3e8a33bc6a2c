import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { Text } from "@/components/ui";
import { getLineColors, type Theme, useTheme } from "@/theme";

import type { MarkerGlyph } from "./mapModel";

type VehicleGlyphData = Extract<MarkerGlyph, { type: "vehicle" }>;

const STALE_FILL = "#6B7585";
const RIM_COLOUR = "#FFFFFF";
const DISC_RADIUS = 16;
/** Points north from the disc's edge. */
const POINTER_PATH = "M0 -26 L7.5 -14 L-7.5 -14 Z";

function getVehicleColours(
  { line, state }: VehicleGlyphData,
  theme: Theme,
): Record<"disc" | "rim" | "text" | "pointer", string> {
  if (state === "stale")
    return { disc: STALE_FILL, rim: RIM_COLOUR, text: RIM_COLOUR, pointer: STALE_FILL };
  const { fill, text, stroke } = getLineColors(line, theme);
  return state === "estimated"
    ? { disc: theme.colors.card, rim: stroke, text: theme.colors.text, pointer: stroke }
    : { disc: fill, rim: RIM_COLOUR, text, pointer: stroke };
}

/** A live vehicle is a solid disc. An estimated one is hollow, with a dashed rim. */
export function VehicleGlyph({ glyph }: { glyph: VehicleGlyphData }): ReactNode {
  const colours = getVehicleColours(glyph, useTheme());
  const size = glyph.isTracked ? 68 : 54;
  const { line } = glyph.line;
  return (
    <View collapsable={false} style={[styles.frame, { width: size, height: size }]}>
      <Svg
        width={size}
        height={size}
        viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}
        style={StyleSheet.absoluteFill}
      >
        {glyph.isTracked && <Circle r={size / 2} fill={colours.pointer} opacity={0.22} />}
        <Path d={POINTER_PATH} fill={colours.pointer} transform={`rotate(${glyph.bearing})`} />
        <Circle
          r={DISC_RADIUS}
          fill={colours.disc}
          stroke={colours.rim}
          strokeWidth={2.5}
          strokeDasharray={glyph.state === "estimated" ? "6 2.4" : undefined}
        />
      </Svg>
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        style={[styles.line, line.length > 2 && styles.longLine, { color: colours.text }]}
      >
        {line.length > 4 ? line.slice(0, 3).toUpperCase() : line}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center" },
  line: { fontSize: 13, lineHeight: 16, fontWeight: "800" },
  longLine: { fontSize: 11, letterSpacing: -0.4 },
});
