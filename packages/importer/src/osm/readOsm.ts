import * as z from "zod";

import type { Network } from "../network/network";
import { type BuildReport, ImportError } from "../report";
import { baseSourceSchema, type SourceFile } from "../sources";
import { NetworkArea } from "./NetworkArea";
import { OsmCollector, type OsmExtract } from "./OsmCollector";
import { readOsmBlocks } from "./readOsmBlocks";

export const osmSourceSchema = baseSourceSchema.extend({ type: z.literal("osm") });

/** Reads the part of an OpenStreetMap extract that lies around `network`. */
export async function readOsm(
  source: z.infer<typeof osmSourceSchema>,
  file: SourceFile,
  report: BuildReport,
  network: Network,
): Promise<OsmExtract> {
  const collector = new OsmCollector(source.id, file.name, new NetworkArea(network));
  for await (const block of readOsmBlocks(file)) collector.addBlock(block);
  const extract = collector.finishExtract();
  // The format has no end marker, so a file that is cut between blocks shows only as missing ways.
  if (extract.streetWays.wayCount === 0) {
    throw new ImportError({
      fileName: file.name,
      reason: "has no street or track near any stop; it is truncated or covers another region",
    });
  }
  report.addCount("OpenStreetMap ways", extract.streetWays.wayCount);
  report.addCount("OpenStreetMap places", extract.placeRecords.length);
  return extract;
}
