export type StreetMode = "walk" | "stepFreeWalk" | "bike" | "car";

/** `access` travels from a position to its targets, and `egress` from the targets to it. */
export type StreetDirection = "access" | "egress";
