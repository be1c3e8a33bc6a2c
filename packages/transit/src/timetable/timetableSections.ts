import type { SectionDefinition } from "../dataset";

// A column named `xOffsets` has one more entry than there are rows: the entries of row `i` in the
// columns that follow it lie from `xOffsets[i]` up to `xOffsets[i + 1]`.

export const StopTimeFlag = { canBoard: 1, canAlight: 2 } as const;

/** Boarding points and stations. */
export const stopsSection = {
  name: "stops",
  columns: {
    lats: "float64",
    lons: "float64",
    ids: "string",
    idSortOrder: "int32",
    /** Empty strings stand for null in `localities`, `towards` and `platforms`. */
    names: "string",
    localities: "string",
    towards: "string",
    platforms: "string",
    isStation: "uint8",
    /** A tristate, already inherited from the parent station. */
    stepFree: "uint8",
    /** Bit `i` is set when `SERVICE_TYPES[i]` calls at the stop or at one of its children. */
    serviceTypeMasks: "uint8",
    /** -1 without a parent station. */
    parentIndexes: "int32",
    childOffsets: "int32",
    childIndexes: "int32",
  },
} as const satisfies SectionDefinition;

/** One row per operator and line name. */
export const linesSection = {
  name: "lines",
  columns: {
    ids: "string",
    idSortOrder: "int32",
    names: "string",
    /** The long name of the line's busiest route. */
    descriptions: "string",
    operatorCodes: "string",
    operatorNames: "string",
    colours: "string",
    /** Indexes into `SERVICE_TYPES`. */
    serviceTypes: "uint8",
    /** One entry per GTFS route. */
    routeIds: "string",
    routeIdSortOrder: "int32",
    routeLineIndexes: "int32",
  },
} as const satisfies SectionDefinition;

/**
 * The trips of a trip pattern share a line, stop sequence and boarding rules, and none overtakes
 * another. They have consecutive trip indexes, in order of departure.
 */
export const tripPatternsSection = {
  name: "tripPatterns",
  columns: {
    lineIndexes: "int32",
    tripOffsets: "int32",
    stopOffsets: "int32",
    stopIndexes: "int32",
    /** `StopTimeFlag` bits. The last stop has no `canBoard` and the first no `canAlight`. */
    stopTimeFlags: "uint8",
    /** Per stop: each pattern that visits it, and the index of the visit within that pattern. */
    visitOffsets: "int32",
    visitPatternIndexes: "int32",
    visitPatternStopIndexes: "uint16",
  },
} as const satisfies SectionDefinition;

/** Per stop: the walks that start there, nearest first. */
export const footpathsSection = {
  name: "footpaths",
  columns: {
    offsets: "int32",
    toStopIndexes: "int32",
    distancesMetres: "uint16",
    stepFreeDistancesMetres: "uint16",
    minTransferSeconds: "uint16",
  },
} as const satisfies SectionDefinition;
