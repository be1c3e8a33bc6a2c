import { colord } from "colord";
import fc from "fast-check";
import { expect, it } from "vitest";

import { getLineColors } from "./getLineColors";
import { darkTheme, lightTheme, TONE_COLORS } from "./tokens";

const hexColor = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, "0")}`);

it.each([lightTheme, darkTheme])("makes any feed colour legible in the $name theme", (theme) => {
  fc.assert(
    fc.property(hexColor, (lineColour) => {
      const { fill, text, stroke } = getLineColors({ serviceType: "cityBus", lineColour }, theme);
      expect(colord(text).contrast(fill)).toBeGreaterThanOrEqual(4.5);
      expect(colord(stroke).contrast(theme.colors.card)).toBeGreaterThanOrEqual(3);
    }),
  );
});

it.each([lightTheme, darkTheme])(
  "gives each tone 4.5:1 contrast in the $name theme",
  ({ colors }) => {
    for (const { foreground, background } of Object.values(TONE_COLORS)) {
      expect(colord(colors[foreground]).contrast(colors[background])).toBeGreaterThanOrEqual(4.5);
    }
  },
);
