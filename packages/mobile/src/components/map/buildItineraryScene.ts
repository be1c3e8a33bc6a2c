import { isTransitLeg, type Leg } from "@thonder/domain";

import { getLineColors } from "@/theme/getLineColors";
import type { Theme } from "@/theme/tokens";

import type { MapLine, MapMarker } from "./mapModel";

function getLegColour(leg: Leg, theme: Theme): string {
  if (isTransitLeg(leg)) return getLineColors(leg, theme).stroke;
  return leg.mode === "walk" ? theme.colors.textSecondary : theme.colors.primary;
}

/** Returns a line per leg, and a marker at both ends of the journey and of each ride. */
export function buildItineraryScene(
  legs: readonly Leg[],
  theme: Theme,
): { lines: MapLine[]; markers: MapMarker[] } {
  const drawnLegs = legs.filter((leg) => leg.geometry.length >= 2);
  const lines = drawnLegs.map((leg, legIndex) => ({
    id: `leg:${legIndex}`,
    geometry: leg.geometry,
    colour: getLegColour(leg, theme),
    isDotted: leg.mode === "walk",
  }));
  const markers = drawnLegs.flatMap(({ mode, geometry, fromName, toName }, legIndex) =>
    [
      { label: fromName, point: geometry[0], isEnd: legIndex === 0 },
      {
        label: toName,
        point: geometry[geometry.length - 1],
        isEnd: legIndex === drawnLegs.length - 1,
      },
    ]
      .filter(({ isEnd }) => isEnd || mode !== "walk")
      .map(({ label, point: [lat, lon], isEnd }, pointIndex): MapMarker => ({
        id: `leg:${legIndex}:${pointIndex}`,
        position: { lat, lon },
        glyph: {
          type: "routePoint",
          colour: isEnd ? theme.colors.text : lines[legIndex].colour,
          isEnd,
        },
        label,
        zIndex: isEnd ? 2 : 1,
        isPressable: false,
      })),
  );
  return { lines, markers };
}
