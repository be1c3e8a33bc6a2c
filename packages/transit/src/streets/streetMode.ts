export const STREET_MODES = ["walk", "stepFreeWalk", "bike", "car"] as const;
export type StreetMode = (typeof STREET_MODES)[number];

/** Buses and trains use the graph only at import, to derive missing shapes. */
export const GRAPH_MODES = [...STREET_MODES, "bus", "rail"] as const;
export type GraphMode = (typeof GRAPH_MODES)[number];

/** `access` travels from a position to its targets, and `egress` from the targets to it. */
export type StreetDirection = "access" | "egress";

export function isWalkMode(mode: GraphMode): mode is "walk" | "stepFreeWalk" {
  return mode === "walk" || mode === "stepFreeWalk";
}
