import type { ReactNode } from "react";
import { View } from "react-native";

import { MAP_PALETTES } from "@/components/map/mapPalette";
import { useMapSize } from "@/components/map/useMapSize";
import { createStyleHook } from "@/theme";

import { LiveMap, type LiveMapProps } from "./LiveMap";

/** The Map tab. It measures itself first, since the first request depends on the visible area. */
export function LiveMapView(props: LiveMapProps): ReactNode {
  const styles = useStyles();
  const [size, handleLayout] = useMapSize();
  return (
    <View testID="live-map" style={styles.screen} onLayout={handleLayout}>
      {size && <LiveMap {...props} size={size} />}
    </View>
  );
}

const useStyles = createStyleHook(({ name }) => ({
  screen: { flex: 1, overflow: "hidden", backgroundColor: MAP_PALETTES[name].urban },
}));
