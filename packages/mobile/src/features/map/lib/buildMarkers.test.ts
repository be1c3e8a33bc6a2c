import { containsPosition, REGION_CENTRE } from "@thonder/domain";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { getCameraBounds } from "@/components/map/mapCamera";

import {
  buildMapPlace,
  buildVehicle,
  REPORT_TIME_MS,
} from "../../../../../../test/map/mapFixtures";
import { buildMarkers } from "./buildMarkers";

const ALL_LAYERS = { vehicles: true, stops: true, bikes: true };
const NO_CONTENT = {
  vehicles: [],
  places: [],
  bikeStations: [],
  selectedBikeStation: null,
  trackedVehicle: null,
  route: null,
  pinPosition: null,
  devicePosition: null,
};

function getViewport(zoom) {
  return {
    zoom,
    bounds: getCameraBounds({ centre: REGION_CENTRE, zoom }, { width: 1000, height: 1400 }),
  };
}

function build(content, { zoom = 15, ageMs = 0, layers = ALL_LAYERS } = {}) {
  return buildMarkers(
    { ...NO_CONTENT, ...content },
    layers,
    getViewport(zoom),
    REPORT_TIME_MS + ageMs,
  );
}

const listLabels = (content, options?) => build(content, options).map(({ label }) => label);

describe("buildMarkers", () => {
  it("represents every visible item once, in at most 200 markers", () => {
    const positionsArbitrary = fc.array(
      fc.record({
        lat: fc.integer({ min: 54_570, max: 54_620 }).map((value) => value / 1000),
        lon: fc.integer({ min: -5970, max: -5890 }).map((value) => value / 1000),
      }),
      { minLength: 400, maxLength: 400 },
    );
    fc.assert(
      fc.property(
        fc.noBias(positionsArbitrary),
        fc.integer({ min: 14, max: 18 }),
        (positions, zoom) => {
          const buildPlaces = (kind) =>
            positions.map((position, index) =>
              buildMapPlace({ ...position, kind, id: `${kind}-${index}`, name: `${index}` }),
            );
          const markers = build(
            {
              vehicles: positions.map((position, index) =>
                buildVehicle({ ...position, vehicleId: `${index}` }),
              ),
              places: [...buildPlaces("stop"), ...buildPlaces("station")],
              bikeStations: buildPlaces("bikeStation"),
              selectedBikeStation: buildMapPlace({ kind: "bikeStation" }),
              trackedVehicle: buildVehicle(),
              pinPosition: REGION_CENTRE,
              devicePosition: REGION_CENTRE,
            },
            { zoom },
          );
          const visibleCount = positions.filter((position) =>
            containsPosition(getViewport(zoom).bounds, position),
          ).length;
          expect(markers.length).toBeLessThanOrEqual(200);
          expect(new Set(markers.map(({ id }) => id)).size).toBe(markers.length);
          expect(markers.flatMap(({ items }) => items)).toHaveLength(4 * visibleCount + 2);
        },
      ),
      { numRuns: 15 },
    );
  });

  it.each([
    [119_999, ["G1 to Dundonald, live position"]],
    [120_000, ["G1 to Dundonald, no recent signal"]],
    [300_000, []],
  ])("labels a vehicle whose position is %i ms old", (ageMs, expected) => {
    expect(listLabels({ vehicles: [buildVehicle()] }, { ageMs })).toEqual(expected);
  });

  it("labels an estimated position as estimated", () => {
    expect(listLabels({ vehicles: [buildVehicle({ estimated: true })] })).toEqual([
      "G1 to Dundonald, estimated position",
    ]);
  });

  it("keeps the tracked vehicle out of clusters and visible without its layer", () => {
    const vehicles = ["a", "b", "c"].map((vehicleId) => buildVehicle({ vehicleId }));
    const content = { vehicles, trackedVehicle: vehicles[0] };
    expect(listLabels(content)).toEqual(["G1 to Dundonald, live position", "2 buses"]);
    expect(listLabels(content, { layers: { ...ALL_LAYERS, vehicles: false } })).toEqual([
      "G1 to Dundonald, live position",
    ]);
  });

  it("highlights the selected bike station, outside its cluster and at every zoom", () => {
    const bikeStations = ["a", "b", "c"].map((id) => buildMapPlace({ id, kind: "bikeStation" }));
    const content = { bikeStations, selectedBikeStation: bikeStations[0] };
    const selectedMarker = { items: [{ id: "a" }], glyph: { isSelected: true } };
    expect(build(content)).toMatchObject([
      selectedMarker,
      { items: [{ id: "b" }, { id: "c" }], glyph: { isSelected: false } },
    ]);
    expect(build(content, { zoom: 10 })).toMatchObject([selectedMarker]);
  });

  it("shows stations at every zoom and stops only at street level", () => {
    const places = [
      buildMapPlace(),
      buildMapPlace({ id: "botanic", kind: "station", name: "Botanic" }),
    ];
    expect(listLabels({ places }, { zoom: 11 })).toEqual(["Botanic station"]);
    expect(listLabels({ places }, { zoom: 14 })).toEqual(["Botanic station", "City Hall stop"]);
  });

  it("draws both sides of a road as one stop, and different stops as a count", () => {
    expect(listLabels({ places: [buildMapPlace(), buildMapPlace({ id: "opposite" })] })).toEqual([
      "City Hall stop",
    ]);
    expect(
      listLabels({ places: [buildMapPlace(), buildMapPlace({ id: "other", name: "May Street" })] }),
    ).toEqual(["2 stops"]);
  });

  it.each([
    [14, { freeBikes: 7, emptyDocks: 13 }, "7"],
    [16, { freeBikes: 7, emptyDocks: 13 }, "7 bikes · 13 docks"],
    [16, { freeBikes: 0, emptyDocks: 1 }, "0 bikes · 1 dock"],
    [14, { freeBikes: null, emptyDocks: null }, ""],
    [16, { freeBikes: null, emptyDocks: null }, ""],
  ])("at zoom %i draws the bike counts %o as %j", (zoom, counts, text) => {
    const bikeStations = [
      buildMapPlace({ kind: "bikeStation", bikeAvailability: { ...counts, updatedAt: null } }),
    ];
    expect(build({ bikeStations }, { zoom })[0].glyph).toEqual({
      type: "bikes",
      text,
      isSelected: false,
    });
  });
});
