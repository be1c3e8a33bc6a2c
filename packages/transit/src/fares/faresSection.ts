import { PASSENGER_CLASSES, TICKET_TYPES } from "@thonder/domain";

import type { SectionDefinition } from "../dataset";

export const PRICES_PER_PAIR = PASSENGER_CLASSES.length * TICKET_TYPES.length;

/** Absent from a dataset without a fares source. */
export const faresSection = {
  name: "fares",
  columns: {
    /** The stations that have a fare, in order of name. */
    stationStopIndexes: "int32",
    /** Per station: the pairs that start there. */
    pairOffsets: "int32",
    destinationStopIndexes: "int32",
    /** Per pair: pence by passenger class, then by ticket type. 0 means not sold. */
    amountsMinor: "int32",
  },
} as const satisfies SectionDefinition;
