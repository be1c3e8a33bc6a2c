import * as z from "zod";

import { latitudeSchema, longitudeSchema, type Position } from "./position";

/** `[west, south, east, north]` in degrees. */
export const boundingBoxSchema = z
  .tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema])
  .refine(
    ([west, south, east, north]) => west <= east && south <= north,
    "expected west <= east and south <= north",
  );
export type BoundingBox = z.infer<typeof boundingBoxSchema>;

/** The `west,south,east,north` text form that a query string carries. */
export const boundingBoxTextSchema = z
  .string()
  .max(120)
  .transform((text) => text.split(",").map((part) => (part.trim() === "" ? NaN : Number(part))))
  .pipe(boundingBoxSchema);

export function containsPosition(
  [west, south, east, north]: BoundingBox,
  { lat, lon }: Position,
): boolean {
  return lon >= west && lon <= east && lat >= south && lat <= north;
}
