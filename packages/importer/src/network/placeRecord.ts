import type { BoundingBox, Position } from "@thonder/domain";

/** A place other than a stop, as a `places` or `osm` source supplies it. */
export interface PlaceRecord extends Position {
  /** `<source id>:<id in the source>`. */
  id: string;
  kind: "locality" | "street" | "house" | "postcode" | "poi" | "parkAndRide" | "bikeStation";
  /** For a house, its number and street. */
  name: string;
  locality?: string;
  /** The postal address of a point of interest, with commas between its lines. */
  address?: string;
  /** The extent of a locality. */
  bounds?: BoundingBox;
  /** The source's own classification, such as "hospital" or "suburb". */
  type?: string;
  /** Parking spaces or docks. */
  capacity?: number;
  freeBikes?: number;
}
