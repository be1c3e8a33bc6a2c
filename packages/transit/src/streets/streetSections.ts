import type { Section, SectionDefinition } from "../dataset";

/** One bit per graph mode. With `bike` but not `ride`, a bike is pushed. */
export const Permission = {
  walk: 1,
  stepFreeWalk: 2,
  bike: 4,
  car: 8,
  bus: 16,
  rail: 32,
  ride: 64,
} as const;

export const EdgeFlag = {
  steps: 1,
  /** A motorway, railway or river at ground level, which no connector may cross. */
  barrier: 2,
  heavyTraffic: 4,
  /** A carriageway at ground level. */
  road: 8,
  water: 16,
} as const;

/**
 * An edge joins two junctions. Edge `i` has the arcs `2i` (in the order of its points) and
 * `2i + 1` (against it), so `arc ^ 1` is the opposite arc. Absent without an `osm` source.
 */
export const streetGraphSection = {
  name: "streetGraph",
  columns: {
    /** Per node: the arcs that leave it, whatever their permissions. */
    nodeArcOffsets: "int32",
    nodeArcIndexes: "int32",
    arcTargetNodeIndexes: "int32",
    /** `Permission` bits. */
    arcPermissions: "uint8",
    edgeLengthsMetres: "float32",
    /** The mean speed of motor traffic. */
    edgeSpeedsKph: "uint8",
    /** `EdgeFlag` bits. */
    edgeFlags: "uint8",
    /** The `Permission` bits of the modes that may start or end on the edge. */
    edgeSnapPermissions: "uint8",
    /** Per edge: its points in microdegrees, including both ends. */
    edgePointOffsets: "int32",
    pointLats: "int32",
    pointLons: "int32",
    /** A serialized Flatbush of the edges' bounding boxes, in microdegrees. */
    spatialIndex: "uint8",
  },
} as const satisfies SectionDefinition;
export type StreetGraph = Section<typeof streetGraphSection>;

export const streetNamesSection = {
  name: "streetNames",
  columns: {
    /** -1 on an unnamed edge. */
    edgeNameIndexes: "int32",
    names: "string",
  },
} as const satisfies SectionDefinition;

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

/** Per stop: its station's entrances, or else one entrance at the stop's own position. */
export const stopEntrancesSection = {
  name: "stopEntrances",
  columns: {
    /** The parent station, or else the stop itself. */
    stationIndexes: "int32",
    offsets: "int32",
    lats: "float64",
    lons: "float64",
    hasSteps: "uint8",
    /** One row of edges per entrance and each of `STREET_MODES`; empty outside street coverage. */
    snapOffsets: "int32",
    snapEdgeIndexes: "int32",
  },
} as const satisfies SectionDefinition;
export type StopEntrances = Section<typeof stopEntrancesSection>;
