import { fstatSync, openSync, readSync } from "node:fs";

import { Dataset } from "@thonder/transit";

/** The name of the dataset inside a functions bundle. */
export const DATASET_FILE_NAME = "thonder.dataset";

/** Opens `path` for the life of the process; sections are read when first used. */
export function openDatasetFile(path: string | URL): Dataset {
  const fileDescriptor = openSync(path, "r");
  return new Dataset({
    byteLength: fstatSync(fileDescriptor).size,
    readBytes(byteOffset, byteLength) {
      const bytes = new Uint8Array(byteLength);
      readSync(fileDescriptor, bytes, 0, byteLength, byteOffset);
      return bytes.buffer;
    },
  });
}
