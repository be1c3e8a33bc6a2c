import { formatPrice } from "@thonder/domain";
import * as z from "zod";

import { ImportError } from "../report";
import { baseSourceSchema, readTextFile, type SourceFile } from "../sources";
import {
  InvalidCell,
  parseMoneyMinor,
  parseSpreadsheet,
  type TableColumns,
  type TableRow,
} from "../table";

export const faresSourceSchema = baseSourceSchema.extend({ type: z.literal("fares") });

const MAX_AMOUNT_MINOR = 100_000;

/** In the order of the dataset's fares section. */
const PRICE_COLUMNS = [
  "adult_single",
  "adult_day_return",
  "adult_three_day_select",
  "child_single",
  "child_day_return",
  "child_three_day_select",
] as const;

type FareColumn = "origin" | "destination" | (typeof PRICE_COLUMNS)[number];

const FARE_COLUMNS: TableColumns<FareColumn> = {
  required: ["origin", "destination", ...PRICE_COLUMNS],
  headerNames: { origin: ["origin", "from"], destination: ["destination", "to"] },
};

export interface FareRecord {
  /** Its stations are resolved later, against the refined network. */
  row: TableRow<FareColumn>;
  /** 0 where the ticket is not sold. */
  amountsMinor: number[];
}

function parsePrice(text: string): number | InvalidCell {
  const amountMinor = parseMoneyMinor(text);
  if (amountMinor instanceof InvalidCell) return amountMinor;
  if (amountMinor === 0)
    return new InvalidCell("is zero; leave the cell empty for a ticket that is not sold");
  return amountMinor > MAX_AMOUNT_MINOR
    ? new InvalidCell(`exceeds ${formatPrice(MAX_AMOUNT_MINOR)}; prices are in pounds, not pence`)
    : amountMinor;
}

function readFareRecord(row: TableRow<FareColumn>): FareRecord {
  const amountsMinor = PRICE_COLUMNS.map((column) => row.parseOptional(column, parsePrice) ?? 0);
  if (amountsMinor.every((amountMinor) => amountMinor === 0))
    throw row.createError("origin", "has no price; give at least one, or delete the row");
  return { row, amountsMinor };
}

/** A faulty row stops the build, because skipping it would withdraw a ticket from sale. */
export async function parseFares(text: string, fileName: string): Promise<FareRecord[]> {
  const rows = await parseSpreadsheet(text, fileName, FARE_COLUMNS);
  if (rows.length === 0) throw new ImportError({ fileName, reason: "has a header but no fares" });
  return rows.map(readFareRecord);
}

export async function readFares(file: SourceFile): Promise<FareRecord[]> {
  return parseFares(await readTextFile(file), file.name);
}
