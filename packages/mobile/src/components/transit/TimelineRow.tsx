import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Line } from "react-native-svg";

import { Column, Row } from "@/components/ui";
import { createStyleHook, radius, typography, useFontScale, useIsTextLarge } from "@/theme";

const TIME_COLUMN_WIDTH = 48;
const RAIL_WIDTH = 16;

export interface RailStyle {
  color: string;
  isDotted: boolean;
}

interface TimelineRowProps {
  time?: ReactNode;
  /** Runs from this row's marker to that of the next row. */
  rail?: RailStyle;
  marker?: { color: string; size: "major" | "minor" };
  /** The sentence that a screen reader announces for the whole row. */
  label?: string;
  children: ReactNode;
}

function Rail({ color, isDotted }: RailStyle): ReactNode {
  const centre = RAIL_WIDTH / 2;
  return (
    <Svg width={RAIL_WIDTH} height="100%" style={StyleSheet.absoluteFill}>
      <Line
        x1={centre}
        x2={centre}
        y1={isDotted ? 4 : 0}
        y2="100%"
        stroke={color}
        strokeWidth={isDotted ? 3 : 5}
        strokeLinecap="round"
        strokeDasharray={isDotted ? [0.1, 7] : undefined}
      />
    </Svg>
  );
}

export function TimelineRow({ time, rail, marker, label, children }: TimelineRowProps): ReactNode {
  const styles = useStyles();
  const isStacked = useIsTextLarge();
  const fontScale = useFontScale();
  const lineHeight = typography.bodyStrong.lineHeight * fontScale;
  return (
    <Row align="stretch" role="group" accessible={label !== undefined} aria-label={label}>
      {!isStacked && <View style={{ minWidth: TIME_COLUMN_WIDTH * fontScale }}>{time}</View>}
      <View aria-hidden style={styles.railColumn}>
        {rail && (
          <View style={[styles.rail, { top: lineHeight / 2, bottom: -lineHeight / 2 }]}>
            <Rail {...rail} />
          </View>
        )}
        {marker && (
          <View style={[styles.markerBox, { height: lineHeight }]}>
            <View style={[styles.marker, styles[marker.size], { borderColor: marker.color }]} />
          </View>
        )}
      </View>
      <Column fill>
        {isStacked && time}
        {children}
      </Column>
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  railColumn: { width: RAIL_WIDTH },
  rail: { position: "absolute", width: RAIL_WIDTH },
  markerBox: { alignItems: "center", justifyContent: "center" },
  marker: { borderRadius: radius.pill, backgroundColor: colors.card },
  major: { width: RAIL_WIDTH, height: RAIL_WIDTH, borderWidth: 3.5 },
  minor: { width: 10, height: 10, borderWidth: 2 },
}));
