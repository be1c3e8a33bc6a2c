import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { strings as layoutStrings } from "@/components/layout/strings";
import { Chip, ChipGroup, IconButton, Row } from "@/components/ui";
import { MAX_FIXED_FONT_SCALE, MAX_PHONE_WIDTH, MaxFontScaleContext, spacing } from "@/theme";

import type { MapData } from "../hooks/useMapData";
import type { MapLayers } from "../lib/buildMarkers";
import { strings } from "../strings";
import { MapNotice } from "./MapNotice";

const LAYER_NAMES = ["vehicles", "stops", "bikes"] as const;

interface MapHeaderProps {
  data: MapData;
  layers: MapLayers;
  onLayersChange: (layers: MapLayers) => void;
  onBack?: () => void;
}

export function MapHeader({ data, layers, onLayersChange, onBack }: MapHeaderProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const isLive =
    data.realtimeStatus === "live" && !data.vehicles.some(({ estimated }) => estimated);
  return (
    <MaxFontScaleContext value={MAX_FIXED_FONT_SCALE}>
      <View style={[styles.header, { top: top + spacing.md }]}>
        <Row style={styles.row}>
          {onBack && <IconButton icon={ChevronLeft} label={layoutStrings.back} onPress={onBack} />}
          <ChipGroup role="group" aria-label={strings.layers.group} style={styles.row}>
            {LAYER_NAMES.map((name) => (
              <Chip
                key={name}
                label={
                  name === "vehicles" && isLive ? strings.layers.liveVehicles : strings.layers[name]
                }
                selected={layers[name]}
                onPress={() => onLayersChange({ ...layers, [name]: !layers[name] })}
              />
            ))}
          </ChipGroup>
        </Row>
        <MapNotice data={data} showsVehicles={layers.vehicles} />
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  header: {
    position: "absolute",
    left: spacing.lg,
    right: spacing.lg,
    maxWidth: MAX_PHONE_WIDTH,
    gap: spacing.sm,
    pointerEvents: "box-none",
  },
  row: { flexShrink: 1, minHeight: 48, alignContent: "center", pointerEvents: "box-none" },
});
