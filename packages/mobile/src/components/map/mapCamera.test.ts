import { containsPosition, getDistanceMetres, REGION_CENTRE } from "@thonder/domain";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { fitCamera, getCameraBounds } from "./mapCamera";

const size = { width: 390, height: 200 };
const margins = { horizontal: 50, vertical: 20 };
const positionArbitrary = fc.record({
  lat: fc.double({ min: 51, max: 56, noNaN: true }),
  lon: fc.double({ min: -11, max: -5, noNaN: true }),
});

describe("getCameraBounds", () => {
  it("uses Google Maps' scale of 156,543 m a point at zoom 0 on the equator", () => {
    const [west, , east] = getCameraBounds({ centre: { lat: 0, lon: 0 }, zoom: 14 }, size);
    const widthMetres = getDistanceMetres({ lat: 0, lon: west }, { lat: 0, lon: east });
    expect(widthMetres / size.width).toBeCloseTo(156_543 / 2 ** 14, 1);
  });

  it("stops at the antimeridian", () => {
    expect(getCameraBounds({ centre: { lat: 0, lon: 179.9 }, zoom: 5 }, size)[2]).toBe(180);
  });
});

describe("fitCamera", () => {
  it("shows every position clear of the margins", () => {
    // One point larger than the area inside the margins, to allow for rounding.
    const innerSize = { width: 291, height: 161 };
    fc.assert(
      fc.property(fc.array(positionArbitrary, { minLength: 1 }), (positions) => {
        const bounds = getCameraBounds(fitCamera(positions, size, margins), innerSize);
        expect(positions.filter((position) => !containsPosition(bounds, position))).toEqual([]);
      }),
    );
  });

  it("limits the zoom for a single position", () => {
    const camera = fitCamera([REGION_CENTRE], size, margins);
    expect(camera.zoom).toBe(16);
    expect(getDistanceMetres(camera.centre, REGION_CENTRE)).toBeLessThan(0.01);
  });
});
