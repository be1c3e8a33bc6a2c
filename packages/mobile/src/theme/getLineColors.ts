import type { Line, ServiceType } from "@thonder/domain";
import { colord, extend } from "colord";
import a11yPlugin from "colord/plugins/a11y";

import type { Theme } from "./tokens";

extend([a11yPlugin]);

const FILL_BY_SERVICE_TYPE: Record<ServiceType, string> = {
  cityBus: "#C2185B",
  rapidTransit: "#6A3FB5",
  regionalBus: "#0B6BA8",
  expressCoach: "#8A6100",
  nationalRail: "#22303F",
  crossBorderRail: "#22303F",
};

const MIN_GRAPHIC_CONTRAST = 3;
/** The dark map draws its roads at over 2:1, and a route must stand out from them. */
const MIN_DARK_STROKE_CONTRAST = 5;
const LIGHTNESS_STEP = 0.08;

interface LineColors {
  fill: string;
  /** Has at least 4.5:1 contrast on `fill`. */
  text: string;
  /** The border of a badge; differs from `fill` where that is lost on a dark card. */
  outline: string;
  /** `fill`, adjusted to at least 3:1 contrast on a card, for route lines and icons. */
  stroke: string;
}

function raiseContrast(fill: string, minContrast: number, theme: Theme): string {
  const step = theme.name === "dark" ? LIGHTNESS_STEP : -LIGHTNESS_STEP;
  let color = fill;
  while (colord(color).contrast(theme.colors.card) < minContrast) {
    color = colord(color).lighten(step).toHex();
  }
  return color;
}

export function getLineColors(
  { serviceType, lineColour }: Pick<Line, "serviceType" | "lineColour">,
  theme: Theme,
): LineColors {
  const fill = lineColour ?? FILL_BY_SERVICE_TYPE[serviceType];
  const isDark = theme.name === "dark";
  const legibleFill = raiseContrast(fill, MIN_GRAPHIC_CONTRAST, theme);
  return {
    fill,
    text: colord("#FFFFFF").isReadable(fill) ? "#FFFFFF" : "#000000",
    outline: isDark ? legibleFill : fill,
    stroke: isDark ? raiseContrast(legibleFill, MIN_DARK_STROKE_CONTRAST, theme) : legibleFill,
  };
}
