import type { BoundingBox, DatasetStamp, FeedValidity } from "@thonder/domain";

// File layout, little-endian: four uint32 values (magic number, format version, header byte
// length, header checksum), the JSON header padded to 8 bytes, then the sections.
export const MAGIC_NUMBER = 0x444e4854; // "THND"
export const DATASET_FORMAT_VERSION = 1;
export const PREAMBLE_BYTES = 16;

export interface DatasetMetadata extends DatasetStamp {
  /** The IANA zone in which service days are counted. */
  timeZone: string;
  /** The extent of all stops. */
  bounds: BoundingBox;
  feeds: FeedValidity[];
  attributions: string[];
}

export interface SectionLocation {
  /** Relative to the end of the header. */
  byteOffset: number;
  byteLength: number;
  checksum: number;
}

export interface DatasetHeader {
  metadata: DatasetMetadata;
  sections: Record<string, SectionLocation>;
}

/** FNV-1a over 32-bit words. The byte length of `buffer` is a multiple of 4. */
export function calculateChecksum(buffer: ArrayBuffer): number {
  const words = new Int32Array(buffer);
  let hash = 0x811c9dc5 | 0;
  for (let index = 0; index < words.length; index++)
    hash = Math.imul(hash ^ words[index], 0x01000193);
  return hash >>> 0;
}
