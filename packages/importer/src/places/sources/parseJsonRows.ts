import * as z from "zod";

import { type BuildReport, ImportError } from "../../report";
import { parseJson } from "../../sources";
import type { TableColumns, TableRow } from "../../table";
import { convertFeaturesToRows } from "./convertFeaturesToRows";
import type { PlaceColumn } from "./placesSourceSchema";

const featureCollectionSchema = z
  .object({ type: z.literal("FeatureCollection"), features: z.array(z.unknown()) })
  .transform(({ features }) => features);

/** GBFS 3 gives a name as a list of translations. */
const localizedNameSchema = z.array(z.object({ text: z.string() })).min(1);

const stationInformationSchema = z
  .object({ data: z.object({ stations: z.array(z.record(z.string(), z.unknown()).catch({})) }) })
  .transform(({ data }) =>
    data.stations.map(({ station_id: id, name, capacity, lat, lon }) => ({
      properties: {
        id,
        name: localizedNameSchema.safeParse(name).data?.[0].text ?? name,
        capacity,
      },
      geometry: { type: "Point", coordinates: [lon, lat] },
    })),
  );

/** Parses a GeoJSON FeatureCollection or a GBFS `station_information.json` into table rows. */
export function parseJsonRows(
  text: string,
  fileName: string,
  columns: TableColumns<PlaceColumn>,
  report: BuildReport,
): TableRow<PlaceColumn>[] {
  const json = parseJson(text, fileName);
  const features = featureCollectionSchema.or(stationInformationSchema).safeParse(json).data;
  if (features === undefined)
    throw new ImportError({
      fileName,
      reason: "is not a GeoJSON FeatureCollection or a GBFS station_information file",
    });
  return convertFeaturesToRows(features, fileName, columns, report);
}
