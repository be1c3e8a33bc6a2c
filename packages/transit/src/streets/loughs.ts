import type { Position } from "@thonder/domain";

export interface Lough {
  /** A polyline through open water. That of a sea lough runs on out to sea. */
  barrier: Position[];
  /** Points on the roads around the lough, in order. */
  shore: Position[];
  /** True when the last point of `shore` leads back to the first. */
  isCircular: boolean;
}

function parsePositions(text: string): Position[] {
  return text.split(" ").map((pair) => {
    const [lat, lon] = pair.split(",").map(Number);
    return { lat, lon };
  });
}

/** The region's large loughs, to within about a kilometre. */
export const LOUGHS: readonly Lough[] = [
  // Belfast Lough
  {
    barrier: parsePositions("54.6085,-5.915 54.635,-5.878 54.69,-5.77 54.73,-5.55"),
    shore: parsePositions(
      "54.718,-5.808 54.672,-5.908 54.63,-5.925 54.601,-5.921 54.608,-5.875 54.64,-5.835",
    ),
    isCircular: false,
  },
  // Larne Lough
  {
    barrier: parsePositions("54.785,-5.728 54.82,-5.77 54.848,-5.79 54.95,-5.77"),
    shore: parsePositions("54.85,-5.82 54.825,-5.81 54.777,-5.727 54.81,-5.72"),
    isCircular: false,
  },
  // Strangford Lough, with the ferry across its mouth
  {
    barrier: parsePositions("54.575,-5.68 54.5,-5.59 54.4,-5.6 54.37,-5.66"),
    shore: parsePositions(
      "54.59,-5.69 54.535,-5.56 54.488,-5.532 54.381,-5.547 54.371,-5.556 54.335,-5.71 54.4,-5.655 54.55,-5.745",
    ),
    isCircular: true,
  },
  // Carlingford Lough
  {
    barrier: parsePositions("54.112,-6.283 54.094,-6.252 54.06,-6.17 54.035,-6.115 53.95,-6"),
    shore: parsePositions("54.102,-6.2 54.104,-6.255 54.17,-6.338 54.087,-6.262"),
    isCircular: false,
  },
  // Lough Foyle
  {
    barrier: parsePositions("55.025,-7.28 55.045,-7.245 55.12,-7.08 55.2,-6.97 55.3,-6.85"),
    shore: parsePositions("55.05,-6.96 55.027,-7.18 55.018,-7.292 55.068,-7.27 55.19,-7.045"),
    isCircular: false,
  },
  // Lough Neagh
  {
    barrier: parsePositions(
      "54.7,-6.48 54.7,-6.27 54.6,-6.33 54.51,-6.37 54.53,-6.56 54.62,-6.48 54.7,-6.48",
    ),
    shore: parsePositions(
      "54.755,-6.46 54.72,-6.215 54.6,-6.22 54.47,-6.34 54.49,-6.62 54.71,-6.55",
    ),
    isCircular: true,
  },
  // Lower Lough Erne
  {
    barrier: parsePositions("54.38,-7.67 54.47,-7.77 54.5,-7.88 54.48,-7.98"),
    shore: parsePositions("54.345,-7.64 54.523,-7.72 54.55,-7.83 54.478,-8.095 54.42,-7.81"),
    isCircular: true,
  },
];
