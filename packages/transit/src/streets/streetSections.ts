import type { Section, SectionDefinition } from "../dataset";

/** One row per stop, in the order of the stops section. */
export const stopLocationsSection = {
  name: "stopLocations",
  columns: {
    lats: "float64",
    lons: "float64",
    /** A serialized KDBush of `(lon, lat)` points. */
    spatialIndex: "uint8",
    /** 1 when a trip calls at the stop. */
    isServed: "uint8",
  },
} as const satisfies SectionDefinition;
export type StopLocations = Section<typeof stopLocationsSection>;
