import type { BoundingBox, Position } from "@thonder/domain";

/** A town, village or district, merged from every source that lists it. Its position is its centre. */
export interface Locality extends Position {
  id: string;
  name: string;
  /** Other names that search accepts. */
  aliases: string[];
  /** The words of the name and the aliases. */
  searchTokens: string[];
  /** The source's box, or else the square around the circle of `radiusMetres`. */
  bounds: BoundingBox;
  hasSourceBounds: boolean;
  /** The size of the built-up area: half the diagonal of the source's box, or a default for its type. */
  radiusMetres: number;
  isCity: boolean;
  /** A part of a larger town. It narrows a search, but places in it show the larger town. */
  isDistrict: boolean;
}
