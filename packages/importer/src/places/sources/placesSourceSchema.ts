import * as z from "zod";

import { baseSourceSchema } from "../../sources";
import type { TableColumns } from "../../table";

const placeColumnSchema = z.enum([
  "id",
  "name",
  "lat",
  "lon",
  "locality",
  "address",
  "type",
  "capacity",
  "free_bikes",
  "min_lon",
  "min_lat",
  "max_lon",
  "max_lat",
]);
export type PlaceColumn = z.infer<typeof placeColumnSchema>;

export const placesSourceSchema = baseSourceSchema.extend({
  type: z.literal("places"),
  kind: z.enum(["locality", "street", "house", "postcode", "poi", "parkAndRide", "bikeStation"]),
  /** The file's header or property name for each column that does not have its default name. */
  columns: z.partialRecord(placeColumnSchema, z.string().min(1)).optional(),
});
export type PlacesSource = z.infer<typeof placesSourceSchema>;

/** A column that the source maps is required, so that a misspelt mapping is an error. */
export function getPlaceColumns({ kind, columns = {} }: PlacesSource): TableColumns<PlaceColumn> {
  const isRequired = (column: PlaceColumn): boolean =>
    column in columns || ["name", "lat", "lon"].includes(column);
  return {
    required: placeColumnSchema.options.filter(isRequired),
    optional: placeColumnSchema.options.filter((column) => !isRequired(column)),
    headerNames: {
      name: kind === "postcode" ? ["name", "postcode"] : ["name"],
      lat: ["lat", "latitude"],
      lon: ["lon", "longitude", "lng", "long"],
      locality: ["locality", "town"],
      ...Object.fromEntries(Object.entries(columns).map(([column, name]) => [column, [name]])),
    },
  };
}
