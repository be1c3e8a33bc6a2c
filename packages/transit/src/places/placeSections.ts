import type { SectionDefinition } from "../dataset";

/** The columns of every table of places. An empty string in `localities` stands for null. */
const placeColumns = {
  lats: "float64",
  lons: "float64",
  ids: "string",
  idSortOrder: "int32",
  names: "string",
  localities: "string",
} as const;

export interface PlaceTableDefinition extends SectionDefinition {
  columns: typeof placeColumns;
}

/** Stands for an unknown capacity or bike count. */
export const UNKNOWN_COUNT = -1;

export const townsSection = {
  name: "towns",
  columns: {
    ...placeColumns,
    /** Per town: its main stations and central stops. */
    stopOffsets: "int32",
    stopIndexes: "int32",
    mainStationIndexes: "int32",
  },
} as const satisfies SectionDefinition;

export const carParksSection = {
  name: "carParks",
  columns: { ...placeColumns, capacities: "int32" },
} as const satisfies SectionDefinition;

export const bikeStationsSection = {
  name: "bikeStations",
  columns: { ...placeColumns, capacities: "int32", freeBikes: "int32" },
} as const satisfies SectionDefinition;

/** Streets, houses, postcodes and points of interest. */
export const addressesSection = {
  name: "addresses",
  columns: {
    ...placeColumns,
    /** Indexes into `PLACE_CATEGORIES`. */
    categories: "uint8",
    streets: "string",
  },
} as const satisfies SectionDefinition;

/** Per stop: the service at the stop and at its children. */
export const stopServiceSection = {
  name: "stopService",
  columns: {
    tripCounts: "int32",
    /** The served stops that have no parent: stations first, then by trip count. */
    rankedStopIndexes: "int32",
  },
} as const satisfies SectionDefinition;

/** The table that a search entry refers to. */
export const EntryType = {
  stop: 0,
  town: 1,
  carPark: 2,
  bikeStation: 3,
  address: 4,
} as const;

/**
 * An inverted index. An entry is one name of one place; entries are in descending order of
 * importance, and so is each posting list. Context tokens, such as the town, only narrow a match.
 */
export const searchIndexSection = {
  name: "searchIndex",
  columns: {
    /** In UTF-8 byte order, so the tokens with one prefix are consecutive. */
    tokens: "string",
    /** The number of leading bytes that each token shares with the previous one. */
    sharedPrefixLengths: "uint8",
    namePostingOffsets: "int32",
    namePostings: "int32",
    contextPostingOffsets: "int32",
    contextPostings: "int32",
    entryTypes: "uint8",
    entryRowIndexes: "int32",
    entryImportances: "uint8",
    entryLats: "float32",
    entryLons: "float32",
    /** Per entry: its name tokens, then its context tokens. */
    entryTokenOffsets: "int32",
    entryTokenIndexes: "int32",
    entryNameTokenCounts: "uint8",
    /** Bit `i` stands for name token `i`; a query must match at least one of the set bits. */
    entryKeyTokenMasks: "uint16",
    /** The `getTokenSignature` bits of all tokens of the entry. */
    entrySignatures: "int32",
    formerNameEntryIndexes: "int32",
    formerNames: "string",
    /** Indexes into `NAME_CHANGES`. */
    formerNameChanges: "uint8",
  },
} as const satisfies SectionDefinition;
