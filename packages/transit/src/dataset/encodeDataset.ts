import {
  calculateChecksum,
  DATASET_FORMAT_VERSION,
  type DatasetHeader,
  type DatasetMetadata,
  MAGIC_NUMBER,
  PREAMBLE_BYTES,
} from "./datasetFormat";
import { alignByteLength, type EncodedSection } from "./sectionCodec";

const SPACE_BYTE = 0x20;

/** Returns the bytes of a dataset file. Equal arguments give equal bytes. */
export function encodeDataset(
  metadata: DatasetMetadata,
  sections: readonly EncodedSection[],
): Uint8Array {
  const header: DatasetHeader = { metadata, sections: {} };
  let bodyByteLength = 0;
  for (const { name, bytes } of sections) {
    header.sections[name] = {
      byteOffset: bodyByteLength,
      byteLength: bytes.length,
      checksum: calculateChecksum(bytes.buffer),
    };
    bodyByteLength += bytes.length;
  }

  const json = new TextEncoder().encode(JSON.stringify(header));
  const headerBytes = new Uint8Array(alignByteLength(json.length)).fill(SPACE_BYTE);
  headerBytes.set(json);

  const bodyOffset = PREAMBLE_BYTES + headerBytes.length;
  const file = new Uint8Array(bodyOffset + bodyByteLength);
  new Uint32Array(file.buffer).set([
    MAGIC_NUMBER,
    DATASET_FORMAT_VERSION,
    headerBytes.length,
    calculateChecksum(headerBytes.buffer),
  ]);
  file.set(headerBytes, PREAMBLE_BYTES);
  for (const { name, bytes } of sections)
    file.set(bytes, bodyOffset + header.sections[name].byteOffset);
  return file;
}
