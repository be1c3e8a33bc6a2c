import * as z from "zod";

import { getBoundingBox } from "../../geometry/pointSets";
import { type BuildReport, ImportError } from "../../report";
import { type TableColumns, TableRow } from "../../table";
import { parseHeader } from "../../table/tableColumns";
import type { PlaceColumn } from "./placesSourceSchema";

const GEOMETRY_COLUMNS = ["lon", "lat", "min_lon", "min_lat", "max_lon", "max_lat"] as const;
const MAX_PROPERTY_COUNT = 1000;
/** The number of array levels above a position in the `coordinates` of each geometry type. */
const NESTING_DEPTHS = new Map(
  Object.entries({
    Point: 0,
    MultiPoint: 1,
    LineString: 1,
    MultiLineString: 2,
    Polygon: 2,
    MultiPolygon: 3,
  }),
);

const featureSchema = z.object({
  properties: z.custom<Record<string, unknown>>(
    (value) => typeof value === "object" && value !== null,
  ),
  geometry: z.object({ type: z.string(), coordinates: z.unknown() }),
});
type Feature = z.infer<typeof featureSchema>;

/** A feature as a table row. Its errors name the feature, since a JSON file may be one line. */
class FeatureRow extends TableRow<PlaceColumn> {
  override createIssue(column: PlaceColumn, reason: string): ReturnType<TableRow["createIssue"]> {
    const { lineNumber, ...issue } = super.createIssue(column, reason);
    return { ...issue, featureNumber: lineNumber };
  }
}

function isCoordinatePair(value: unknown): value is [number, number] {
  return Array.isArray(value) && typeof value[0] === "number" && typeof value[1] === "number";
}

/** Returns values for `GEOMETRY_COLUMNS`: a line's middle vertex, or a polygon's box and its centre. */
function summarizeGeometry({ type, coordinates }: Feature["geometry"]): number[] | undefined {
  const depth = NESTING_DEPTHS.get(type);
  if (depth === undefined) return undefined;
  const points: unknown[] = depth === 0 ? [coordinates] : [coordinates].flat(depth);
  if (points.length === 0 || !points.every(isCoordinatePair)) return undefined;
  if (!type.endsWith("Polygon")) return points[Math.floor(points.length / 2)].slice(0, 2);
  const [west, south, east, north] = getBoundingBox(points.map(([lon, lat]) => ({ lat, lon })));
  return [(west + east) / 2, (south + north) / 2, west, south, east, north];
}

function listPropertyNames(features: (Feature | undefined)[], fileName: string): string[] {
  const names = new Set<string>();
  for (const feature of features) for (const name in feature?.properties) names.add(name);
  if (names.size > MAX_PROPERTY_COUNT)
    throw new ImportError({
      fileName,
      reason: `has ${names.size} property names; the limit is ${MAX_PROPERTY_COUNT}`,
    });
  return [...names];
}

/** Converts features to table rows, so that GeoJSON and CSV share their column rules. */
export function convertFeaturesToRows(
  values: readonly unknown[],
  fileName: string,
  columns: TableColumns<PlaceColumn>,
  report: BuildReport,
): TableRow<PlaceColumn>[] {
  const features = values.map((value) => featureSchema.safeParse(value).data);
  if (features.length === 0) return [];
  const names = [
    ...GEOMETRY_COLUMNS.map((column) => `geometry ${column}`),
    ...listPropertyNames(features, fileName),
  ];
  const headerNames = {
    ...columns.headerNames,
    ...Object.fromEntries(GEOMETRY_COLUMNS.map((column, index) => [column, [names[index]]])),
  };
  const header = parseHeader(names, { ...columns, headerNames }, { fileName, lineNumber: 1 });
  const propertyIndexes = Object.values(header.columnIndexes).filter(
    (index) => index >= GEOMETRY_COLUMNS.length,
  );

  const rows: FeatureRow[] = [];
  for (const [featureIndex, feature] of features.entries()) {
    const cells =
      feature && summarizeGeometry(feature.geometry)?.map((degrees) => degrees.toFixed(6));
    if (feature === undefined || cells === undefined) {
      report.addSkip({
        fileName,
        featureNumber: featureIndex + 1,
        reason: "lacks properties or a point, line or polygon geometry",
      });
      continue;
    }
    while (cells.length < names.length) cells.push("");
    for (const index of propertyIndexes) {
      const value = feature.properties[names[index]];
      if (typeof value === "string" || typeof value === "number")
        cells[index] = String(value).normalize("NFC");
    }
    rows.push(new FeatureRow(header, cells, featureIndex + 1));
  }
  return rows;
}
