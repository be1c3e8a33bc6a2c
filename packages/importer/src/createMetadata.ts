import { createHash } from "node:crypto";

import type { DatasetMetadata, EncodedSection } from "@thonder/transit";

import { getBoundingBox } from "./geometry/pointSets";
import type { Network } from "./network/network";

const VERSION_LENGTH = 12;

/** `datasetVersion` is a hash of the content, so equal inputs give equal bytes. */
export function createMetadata(
  { stops, timeZone, feeds }: Network,
  { sample = false, attributions = [] }: Partial<Pick<DatasetMetadata, "sample" | "attributions">>,
  sections: readonly EncodedSection[],
): DatasetMetadata {
  const bounds = getBoundingBox(stops);
  const content = { sample, timeZone, bounds, feeds, attributions };
  const hash = createHash("sha256").update(JSON.stringify(content));
  for (const { name, bytes } of sections) hash.update(name).update(bytes);
  return { datasetVersion: hash.digest("hex").slice(0, VERSION_LENGTH), ...content };
}
