import type { Itinerary } from "@thonder/domain";
import Maximize2 from "lucide-react-native/icons/maximize-2";
import { type ReactNode, useState } from "react";
import { useWindowDimensions, View } from "react-native";

import { BottomSheet, Icon, Touchable } from "@/components/ui";
import { useServices } from "@/services/ServicesContext";
import { createStyleHook, radius, spacing, useLayoutWidths, useTheme } from "@/theme";

import { buildItineraryScene } from "./buildItineraryScene";
import { fitCamera } from "./mapCamera";
import { strings } from "./strings";
import { useMapSize } from "./useMapSize";

const MIN_PREVIEW_HEIGHT = 168;
const PREVIEW_ASPECT_RATIO = 2.4;
const EXPANDED_HEIGHT_RATIO = 0.68;
/** The horizontal margin keeps the route's markers clear of the expand icon. */
const FIT_MARGINS = { horizontal: 52, vertical: 28 };

interface RouteMapProps {
  legs: Itinerary["legs"];
  height: number;
  isInteractive: boolean;
}

function RouteMap({ legs, height, isInteractive }: RouteMapProps): ReactNode {
  const styles = useStyles();
  const { MapView } = useServices();
  const [size, handleLayout] = useMapSize();
  const { lines, markers } = buildItineraryScene(legs, useTheme());
  const positions = lines.flatMap(({ geometry }) => geometry.map(([lat, lon]) => ({ lat, lon })));
  const camera = size && positions.length > 0 ? fitCamera(positions, size, FIT_MARGINS) : null;
  return (
    <View style={[styles.frame, { height }]} onLayout={handleLayout}>
      {camera && (
        <MapView
          key={JSON.stringify(camera)}
          accessibilityLabel={strings.journeyMap(legs[0].fromName, legs[legs.length - 1].toName)}
          initialCamera={camera}
          lines={lines}
          markers={markers}
          isInteractive={isInteractive}
        />
      )}
    </View>
  );
}

/** A still preview of the route, which opens a larger map that can be moved. */
export function ItineraryMap({ itinerary }: { itinerary: Itinerary }): ReactNode {
  const styles = useStyles();
  const windowHeight = useWindowDimensions().height;
  const { columnWidth } = useLayoutWidths();
  const previewHeight = Math.max(
    MIN_PREVIEW_HEIGHT,
    Math.round(columnWidth / PREVIEW_ASPECT_RATIO),
  );
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <View aria-hidden>
        <RouteMap legs={itinerary.legs} height={previewHeight} isInteractive={false} />
      </View>
      <Touchable
        aria-label={strings.expand}
        style={styles.cover}
        onPress={() => setIsExpanded(true)}
      >
        <View style={styles.expandIcon}>
          <Icon icon={Maximize2} size={16} />
        </View>
      </Touchable>
      {isExpanded && (
        <BottomSheet title={strings.route} onClose={() => setIsExpanded(false)}>
          <RouteMap
            legs={itinerary.legs}
            height={windowHeight * EXPANDED_HEIGHT_RATIO}
            isInteractive
          />
        </BottomSheet>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, cardShadow }) => ({
  frame: {
    overflow: "hidden",
    borderRadius: radius.card,
    backgroundColor: colors.sunken,
    boxShadow: cardShadow,
  },
  cover: {
    position: "absolute",
    inset: 0,
    alignItems: "flex-end",
    justifyContent: "flex-end",
    padding: spacing.sm,
  },
  expandIcon: {
    padding: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    boxShadow: cardShadow,
  },
}));
