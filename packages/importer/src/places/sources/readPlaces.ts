import type { BoundingBox } from "@thonder/domain";
import { splitWords } from "@thonder/transit";

import type { PlaceRecord } from "../../network/placeRecord";
import { type BuildReport, ImportError } from "../../report";
import { readTextFile, type SourceFile } from "../../sources";
import {
  normalizeLabel,
  parseLatitude,
  parseLongitude,
  parseSpreadsheet,
  type TableRow,
} from "../../table";
import { parseJsonRows } from "./parseJsonRows";
import { parseCapacity, parseName, parsePostcode } from "./placeCells";
import { getPlaceColumns, type PlaceColumn, type PlacesSource } from "./placesSourceSchema";

const BOUNDS_COLUMNS = ["min_lon", "min_lat", "max_lon", "max_lat"] as const;

function parseBounds(row: TableRow<PlaceColumn>): BoundingBox | undefined {
  if (BOUNDS_COLUMNS.every((column) => row.getText(column) === "")) return undefined;
  const [west, south, east, north] = BOUNDS_COLUMNS.map((column) =>
    row.parse(column, column.endsWith("lat") ? parseLatitude : parseLongitude),
  );
  if (west > east) throw row.createError("min_lon", "exceeds max_lon");
  if (south > north) throw row.createError("min_lat", "exceeds max_lat");
  return [west, south, east, north];
}

function parsePlace(
  row: TableRow<PlaceColumn>,
  { id: sourceId, kind }: PlacesSource,
  report: BuildReport,
): PlaceRecord {
  const name = row.parse("name", kind === "postcode" ? parsePostcode : parseName);
  const lat = row.parse("lat", parseLatitude);
  const lon = row.parse("lon", parseLongitude);
  if (lat === 0 && lon === 0)
    throw row.createError("lat", "with longitude 0 is a placeholder, not a position");
  // Without an id column, the id must not depend on the order of the rows.
  const id =
    row.parseOptional("id", parseName) ??
    (kind === "postcode"
      ? name.replace(" ", "")
      : `${splitWords(name).join("-").slice(0, 100)}@${lat.toFixed(4)},${lon.toFixed(4)}`);
  return {
    id: `${sourceId}:${id}`,
    kind,
    name,
    lat,
    lon,
    locality: row.parseOptional("locality", parseName),
    address: row.getText("address") || undefined,
    type: normalizeLabel(row.getText("type")) || undefined,
    bounds: kind === "locality" ? parseBounds(row) : undefined,
    // A faulty count is reported and left unknown; the place is still usable.
    capacity: report.readOrSkip(() => row.parseOptional("capacity", parseCapacity)),
    freeBikes: report.readOrSkip(() => row.parseOptional("free_bikes", parseCapacity)),
  };
}

/**
 * Parses a CSV, GeoJSON or GBFS file. A faulty row is skipped and reported; a file
 * in which most rows are faulty has the wrong columns or units, and stops the build.
 */
export async function parsePlaces(
  text: string,
  fileName: string,
  source: PlacesSource,
  report: BuildReport,
): Promise<PlaceRecord[]> {
  const columns = getPlaceColumns(source);
  const rows = /^\s*[{[]/.test(text)
    ? parseJsonRows(text, fileName, columns, report)
    : await parseSpreadsheet(text, fileName, columns);
  if (rows.length === 0) throw new ImportError({ fileName, reason: "has no places" });

  const records: PlaceRecord[] = [];
  const recordsById = new Map<string, PlaceRecord>();
  function addRecord(row: TableRow<PlaceColumn>): number {
    const record = parsePlace(row, source, report);
    if (row.getText("id") !== "") {
      const { name, lat, lon } = recordsById.get(record.id) ?? record;
      if (name !== record.name || lat !== record.lat || lon !== record.lon)
        throw row.createError("id", "is already the id of another place");
      recordsById.set(record.id, record);
    }
    return records.push(record);
  }
  const faultyRows = rows.filter((row) => report.readOrSkip(() => addRecord(row)) === undefined);
  // Outside `readOrSkip`, the first faulty row throws its error.
  if (faultyRows.length > records.length) addRecord(faultyRows[0]);
  return records;
}

export async function readPlaces(
  source: PlacesSource,
  file: SourceFile,
  report: BuildReport,
): Promise<PlaceRecord[]> {
  return parsePlaces(await readTextFile(file), file.name, source, report);
}
