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
    /** The lines that call at the stop or at one of its children, busiest first. */
    lineOffsets: "int32",
    lineIndexes: "int32",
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
 * The trips of a trip pattern share a line, shape, stop sequence and boarding rules, and none
 * overtakes another. They have consecutive trip indexes, in order of departure.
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

/**
 * A stop time is `startSeconds[trip] + profileSeconds[profileStart + patternStopIndex]`. Trips with
 * equal running times share one profile.
 */
export const tripsSection = {
  name: "trips",
  columns: {
    patternIndexes: "int32",
    serviceIndexes: "int32",
    /** The first departure, in seconds from the start of the service day. */
    startSeconds: "int32",
    arrivalProfileStarts: "int32",
    departureProfileStarts: "int32",
    profileSeconds: "int32",
    /** Tristates. */
    wheelchairAccessible: "uint8",
    bikesAllowed: "uint8",
    /** The next trip of the same block in order of departure, whatever its service, or -1. */
    nextBlockTripIndexes: "int32",
  },
} as const satisfies SectionDefinition;

/** The columns of a trip that a search does not read. */
export const tripDetailsSection = {
  name: "tripDetails",
  columns: {
    ids: "string",
    idSortOrder: "int32",
    headsignIndexes: "int32",
    outwardHeadsignIndexes: "int32",
    /** The outward headsign applies before this pattern stop index; 0 unless the trip is circular. */
    turningIndexes: "int32",
    headsigns: "string",
    /** The index of the trip's first value in `stopSequences`, or -1 when it counts from 1. */
    stopSequenceStarts: "int32",
    stopSequences: "int32",
  },
} as const satisfies SectionDefinition;

/** Per trip: the trips that `transfer_type` 4 links it to. Absent from a dataset that has none. */
export const inSeatTransfersSection = {
  name: "inSeatTransfers",
  columns: { offsets: "int32", toTripIndexes: "int32" },
} as const satisfies SectionDefinition;

export const servicesSection = {
  name: "services",
  columns: {
    /** Days since 1970-01-01. */
    firstDays: "int32",
    dayOffsets: "int32",
    /** One entry per day from the service's first day: 1 when it runs. */
    activeDays: "uint8",
    /** Per service: the latest stop time of its trips. */
    endSeconds: "int32",
  },
} as const satisfies SectionDefinition;

export const MICRODEGREES_PER_DEGREE = 1e6;

/** A segment is the part of a shape between two consecutive stops. Trip patterns share segments. */
export const segmentsSection = {
  name: "segments",
  columns: {
    /** Per trip pattern: one segment per pair of stops, or none for a pattern without a shape. */
    segmentOffsets: "int32",
    segmentIndexes: "int32",
    /** Per segment: alternating latitudes and longitudes in microdegrees. */
    coordinateOffsets: "int32",
    coordinates: "int32",
  },
} as const satisfies SectionDefinition;

/** Stands for a forbidden change in `minTransferSeconds`, and for no step-free distance. */
export const FOOTPATH_UNUSABLE = 0xffff;

const footpathColumns = {
  offsets: "int32",
  toStopIndexes: "int32",
  distancesMetres: "uint16",
  stepFreeDistancesMetres: "uint16",
  minTransferSeconds: "uint16",
} as const;

/** Per stop: the changes that start there, nearest first. Each stop has a footpath to itself. */
export const footpathsSection = {
  name: "footpaths",
  columns: footpathColumns,
} as const satisfies SectionDefinition;

/** The same footpaths with their two stops exchanged. */
export const reversedFootpathsSection = {
  name: "reversedFootpaths",
  columns: footpathColumns,
} as const satisfies SectionDefinition;
