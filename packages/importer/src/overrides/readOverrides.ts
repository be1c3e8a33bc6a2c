import type { FormerName } from "@thonder/domain";
import * as z from "zod";

import { parseCapacity, parseName } from "../places/sources/placeCells";
import type { BuildReport } from "../report";
import { baseSourceSchema, readTextFile, type SourceFile } from "../sources";
import { createChoiceParser, parseBoolean, parseSpreadsheet, type TableRow } from "../table";

export const overridesSourceSchema = baseSourceSchema.extend({ type: z.literal("overrides") });

const FACT_COLUMNS = [
  "step_free",
  "car_park",
  "car_park_spaces",
  "former_name",
  "corrected_name",
  "alias",
  "parent_station",
] as const;
const OPTIONAL_COLUMNS = [...FACT_COLUMNS, "locality", "former_name_change"] as const;
export type OverrideColumn = "stop" | (typeof OPTIONAL_COLUMNS)[number];

/** Facts about one stop that its feed lacks. `row` holds the columns that refer to stops. */
export interface StopOverride {
  row: TableRow<OverrideColumn>;
  stepFree?: boolean;
  hasCarPark?: boolean;
  carParkSpaces?: number;
  formerName?: FormerName;
  correctedName?: string;
  alias?: string;
}

const parseNameChange = createChoiceParser({ renamed: "renamed", replaced: "replaced" });

function parseOverride(row: TableRow<OverrideColumn>): StopOverride {
  row.requireText("stop");
  const formerName = row.parseOptional("former_name", parseName);
  const change = row.parseOptional("former_name_change", parseNameChange);
  if (change !== undefined && formerName === undefined)
    throw row.createError("former_name_change", "needs a value in the column former_name");
  return {
    row,
    stepFree: row.parseOptional("step_free", parseBoolean),
    hasCarPark: row.parseOptional("car_park", parseBoolean),
    carParkSpaces: row.parseOptional("car_park_spaces", parseCapacity),
    formerName:
      formerName === undefined ? undefined : { name: formerName, change: change ?? "renamed" },
    correctedName: row.parseOptional("corrected_name", parseName),
    alias: row.parseOptional("alias", parseName),
  };
}

/** An invalid value stops the build, since a lost "no" would make a station pass as step-free. */
export async function parseOverrides(
  text: string,
  fileName: string,
  report: BuildReport,
): Promise<StopOverride[]> {
  const rows = await parseSpreadsheet<OverrideColumn>(text, fileName, {
    required: ["stop"],
    optional: OPTIONAL_COLUMNS,
    headerNames: { stop: ["stop", "stop_id", "stop_name"], locality: ["locality", "town"] },
  });
  const { names = [], columnIndexes = {} } = rows.at(0)?.header ?? {};
  for (const [index, name] of names.entries()) {
    if (!Object.values(columnIndexes).includes(index) && !/^(?:notes?)?$/i.test(name))
      report.addSkip({
        fileName,
        column: "column",
        value: name,
        reason: `is not one of: stop, ${OPTIONAL_COLUMNS.join(", ")}, note`,
      });
  }
  return rows.map(parseOverride);
}

export async function readOverrides(
  file: SourceFile,
  report: BuildReport,
): Promise<StopOverride[]> {
  return parseOverrides(await readTextFile(file), file.name, report);
}
