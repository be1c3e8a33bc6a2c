import MapPin from "lucide-react-native/icons/map-pin";
import { memo, type ReactNode } from "react";
import { View } from "react-native";

import { MODE_ICONS } from "@/components/transit";
import { Icon, Text } from "@/components/ui";
import {
  type ColorName,
  createStyleHook,
  getLineColors,
  MIN_TARGET_SIZE,
  radius,
  spacing,
  useTheme,
} from "@/theme";

import type { MarkerGlyph } from "./mapModel";
import { VehicleGlyph } from "./VehicleGlyph";

function GlyphText({ text, color }: { text: string | number; color?: ColorName }): ReactNode {
  const styles = useStyles();
  return (
    <Text
      variant="small"
      color={color}
      allowFontScaling={false}
      numberOfLines={1}
      style={styles.text}
    >
      {text}
    </Text>
  );
}

function VehicleClusterGlyph({ count }: { count: number }): ReactNode {
  const styles = useStyles();
  const { stroke } = getLineColors({ serviceType: "cityBus", lineColour: null }, useTheme());
  return (
    <View style={[styles.pill, styles.vehicleCluster, { borderColor: stroke }]}>
      <MODE_ICONS.bus size={14} color={stroke} />
      <GlyphText text={count} />
    </View>
  );
}

function BikeGlyph({ text, isSelected }: { text: string; isSelected: boolean }): ReactNode {
  const styles = useStyles();
  const color = isSelected ? "onPrimary" : "text";
  return (
    <View style={styles.callout}>
      <View style={[styles.pill, isSelected && styles.selected]}>
        <Icon icon={MODE_ICONS.bike} size={14} color={color} />
        {text !== "" && <GlyphText text={text} color={color} />}
      </View>
      <View style={[styles.calloutStem, isSelected && styles.selected]} />
    </View>
  );
}

function StaticGlyph({ glyph }: { glyph: Exclude<MarkerGlyph, { type: "vehicle" }> }): ReactNode {
  const styles = useStyles();
  switch (glyph.type) {
    case "cluster":
      return glyph.content === "vehicles" ? (
        <VehicleClusterGlyph count={glyph.count} />
      ) : (
        <View style={[styles.ring, styles.stopCluster]}>
          <GlyphText text={glyph.count} color="primary" />
        </View>
      );
    case "stop":
      return <View style={[styles.ring, styles.stop]} />;
    case "station":
      return (
        <View style={[styles.solid, styles.station]}>
          <Icon icon={MODE_ICONS[glyph.mode]} size={16} color="onPrimary" />
        </View>
      );
    case "bikes":
      return <BikeGlyph text={glyph.text} isSelected={glyph.isSelected} />;
    case "routePoint":
      return (
        <View
          style={[
            styles.ring,
            glyph.isEnd ? styles.routeEnd : styles.stop,
            { borderColor: glyph.colour },
          ]}
        />
      );
    case "pin":
      return (
        <View style={[styles.solid, styles.pin]}>
          <Icon icon={MapPin} color="onPrimary" />
        </View>
      );
    case "device":
      return (
        <>
          <View style={styles.halo} />
          <View style={[styles.solid, styles.device]} />
        </>
      );
  }
}

function GlyphTarget({ glyph }: { glyph: MarkerGlyph }): ReactNode {
  const styles = useStyles();
  if (glyph.type === "vehicle") return <VehicleGlyph glyph={glyph} />;
  return (
    // Android sizes a marker's bitmap from its first child, so that view must not be flattened.
    <View collapsable={false} style={styles.target}>
      <StaticGlyph glyph={glyph} />
    </View>
  );
}

/**
 * Draws a marker for either map view, centred on its position inside a full-size target. Each pan
 * and refresh builds new glyph objects, so they are compared by value.
 */
export const MarkerGlyphView = memo(
  GlyphTarget,
  (previous, next) => JSON.stringify(previous.glyph) === JSON.stringify(next.glyph),
);

const CENTRED = { alignItems: "center", justifyContent: "center" } as const;

const useStyles = createStyleHook(({ colors }) => ({
  target: { ...CENTRED, minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE },
  text: { fontSize: 12, fontWeight: "800" },
  ring: {
    ...CENTRED,
    borderRadius: radius.pill,
    borderColor: colors.primary,
    backgroundColor: colors.card,
  },
  solid: {
    ...CENTRED,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.primary,
  },
  pill: {
    ...CENTRED,
    flexDirection: "row",
    gap: spacing.xs,
    height: 26,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  // Only the upper half is drawn: a dock is often beside a stop, which stays visible below it.
  callout: { alignItems: "center", height: 72 },
  calloutStem: { width: 2, height: 10, backgroundColor: colors.outline },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  vehicleCluster: { height: 30, borderWidth: 2.5 },
  stopCluster: { minWidth: 28, height: 28, paddingHorizontal: spacing.xs, borderWidth: 2 },
  stop: { width: 13, height: 13, borderWidth: 3 },
  routeEnd: { width: 18, height: 18, borderWidth: 5 },
  station: { width: 28, height: 28, borderRadius: 9 },
  pin: { width: 38, height: 38, borderWidth: 3 },
  device: { width: 20, height: 20, borderWidth: 3 },
  halo: {
    position: "absolute",
    inset: 0,
    borderRadius: radius.pill,
    opacity: 0.2,
    backgroundColor: colors.primary,
  },
}));
