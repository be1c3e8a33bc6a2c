import type { Geometry } from "@thonder/domain";

import { parseLatitude, parseLongitude } from "../table";
import { parseGtfsInteger } from "./gtfsCells";
import type { GtfsFeed } from "./GtfsFeed";

const COLUMNS = {
  required: ["shape_id", "shape_pt_lat", "shape_pt_lon", "shape_pt_sequence"],
} as const;

export interface ShapeTable {
  shapes: Geometry[];
  /** -1 for a shape that was skipped. */
  indexesById: Map<string, number>;
}

export async function readShapes(feed: GtfsFeed): Promise<ShapeTable> {
  const rowsById = new Map<string, { points: Geometry; sequences: number[]; lineNumber: number }>();
  await feed.readRows("shapes.txt", COLUMNS, (row) => {
    const shapeId = row.requireText("shape_id");
    let rows = rowsById.get(shapeId);
    if (!rows) {
      rows = { points: [], sequences: [], lineNumber: row.lineNumber };
      rowsById.set(shapeId, rows);
    }
    rows.points.push([
      row.parse("shape_pt_lat", parseLatitude),
      row.parse("shape_pt_lon", parseLongitude),
    ]);
    rows.sequences.push(row.parse("shape_pt_sequence", parseGtfsInteger));
  });

  const table: ShapeTable = { shapes: [], indexesById: new Map() };
  for (const [shapeId, { points, sequences, lineNumber }] of rowsById) {
    if (points.length < 2) {
      const fileName = feed.getFileName("shapes.txt");
      feed.report.addSkip({
        fileName,
        lineNumber,
        column: "shape_id",
        value: shapeId,
        reason: "has only one point",
      });
      table.indexesById.set(shapeId, -1);
      continue;
    }
    const sortOrder = [...points.keys()].sort((a, b) => sequences[a] - sequences[b]);
    table.indexesById.set(shapeId, table.shapes.length);
    table.shapes.push(sortOrder.map((index) => points[index]));
  }
  return table;
}
