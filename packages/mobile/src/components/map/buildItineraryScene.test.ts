import { describe, expect, it } from "vitest";

import { getLineColors } from "@/theme/getLineColors";
import { lightTheme } from "@/theme/tokens";

import { buildItineraryScene } from "./buildItineraryScene";

const walk = {
  mode: "walk",
  line: null,
  fromName: "Home",
  toName: "Botanic",
  geometry: [
    [54.58, -5.93],
    [54.59, -5.93],
  ],
};
const ride = {
  mode: "rail",
  line: "Bangor",
  serviceType: "nationalRail",
  lineColour: null,
  fromName: "Botanic",
  toName: "Bangor",
  geometry: [
    [54.59, -5.93],
    [54.66, -5.67],
  ],
};

describe("buildItineraryScene", () => {
  it("draws a walk dotted and a ride in its line's colour", () => {
    expect(buildItineraryScene([walk, ride], lightTheme).lines).toMatchObject([
      { isDotted: true },
      { isDotted: false, colour: getLineColors(ride, lightTheme).stroke },
    ]);
  });

  it("marks both ends and the boarding point", () => {
    const { markers } = buildItineraryScene([walk, ride], lightTheme);
    expect(markers.map(({ label, glyph }) => [label, glyph.isEnd])).toEqual([
      ["Home", true],
      ["Botanic", false],
      ["Bangor", true],
    ]);
  });

  it("omits a leg without geometry", () => {
    expect(buildItineraryScene([{ ...walk, geometry: [] }, ride], lightTheme).lines).toHaveLength(
      1,
    );
  });
});
