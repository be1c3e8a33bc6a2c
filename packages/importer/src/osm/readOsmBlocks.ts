import { type FileHandle, open } from "node:fs/promises";
import { inflateSync } from "node:zlib";

import { ImportError, toImportError } from "../report";
import { LIMITS, type SourceFile, statSourceFile } from "../sources";
import { decodePrimitiveBlock } from "./decodePrimitiveBlock";
import type { OsmBlock } from "./osmElements";
import { StrictPbf } from "./StrictPbf";

// Field numbers and size limits are those of the OSM PBF format (fileformat.proto).
const BlobHeaderField = { type: 1, dataSize: 3 };
const BlobField = { raw: 1, zlibData: 3 };
const REQUIRED_FEATURE_FIELD = 4;
const MAX_BLOB_HEADER_BYTES = 2 ** 16;
const MAX_BLOB_BYTES = 2 ** 25;
const LENGTH_PREFIX_BYTES = 4;
const SUPPORTED_FEATURES = ["OsmSchema-V0.6", "DenseNodes"];

async function readBytes(
  handle: FileHandle,
  byteOffset: number,
  byteCount: number,
  maxByteCount = byteCount,
): Promise<Buffer> {
  if (byteCount > maxByteCount)
    throw new RangeError(`length ${byteCount} exceeds the format's limit of ${maxByteCount} bytes`);
  const { buffer, bytesRead } = await handle.read(
    Buffer.alloc(byteCount),
    0,
    byteCount,
    byteOffset,
  );
  if (bytesRead < byteCount) throw new RangeError("the file is truncated");
  return buffer;
}

function unpackBlob(bytes: Uint8Array): Uint8Array {
  const pbf = new StrictPbf(bytes);
  const blob: { raw?: Uint8Array; zlibData?: Uint8Array } = {};
  pbf.readFields((field) => {
    if (field === BlobField.raw) blob.raw = pbf.readBytes();
    else if (field === BlobField.zlibData) blob.zlibData = pbf.readBytes();
  }, null);
  if (blob.zlibData !== undefined)
    return inflateSync(blob.zlibData, { maxOutputLength: MAX_BLOB_BYTES });
  if (blob.raw !== undefined) return blob.raw;
  throw new RangeError("expected raw or zlib data");
}

async function readBlob(
  handle: FileHandle,
  byteOffset: number,
): Promise<{ type: string; data: Uint8Array; endByteOffset: number }> {
  const headerByteCount = (await readBytes(handle, byteOffset, LENGTH_PREFIX_BYTES)).readUInt32BE();
  const headerOffset = byteOffset + LENGTH_PREFIX_BYTES;
  const pbf = new StrictPbf(
    await readBytes(handle, headerOffset, headerByteCount, MAX_BLOB_HEADER_BYTES),
  );
  const header = { type: "", dataByteCount: 0 };
  pbf.readFields((field) => {
    if (field === BlobHeaderField.type) header.type = pbf.readString();
    else if (field === BlobHeaderField.dataSize) header.dataByteCount = pbf.readVarint();
  }, null);
  const dataOffset = headerOffset + headerByteCount;
  const data = unpackBlob(
    await readBytes(handle, dataOffset, header.dataByteCount, MAX_BLOB_BYTES),
  );
  return { type: header.type, data, endByteOffset: dataOffset + header.dataByteCount };
}

function assertSupportedHeader(fileName: string, type: string, data: Uint8Array): void {
  if (type !== "OSMHeader") throw new RangeError('expected an "OSMHeader" block');
  const pbf = new StrictPbf(data);
  pbf.readFields((field) => {
    if (field !== REQUIRED_FEATURE_FIELD) return;
    const value = pbf.readString();
    if (!SUPPORTED_FEATURES.includes(value))
      throw new ImportError({
        fileName,
        column: "required feature",
        value,
        reason: "is not supported",
      });
  }, null);
}

/** Yields the data blocks of an OpenStreetMap PBF file, holding one in memory at a time. */
export async function* readOsmBlocks(file: SourceFile): AsyncGenerator<OsmBlock> {
  const { size } = await statSourceFile(file, LIMITS.fileBytes);
  const handle = await open(file.path).catch((error: unknown) => {
    throw toImportError(error, file.name, "cannot be read");
  });
  let byteOffset = 0;
  try {
    do {
      const { type, data, endByteOffset } = await readBlob(handle, byteOffset);
      if (byteOffset === 0) assertSupportedHeader(file.name, type, data);
      if (type === "OSMData") yield decodePrimitiveBlock(data);
      byteOffset = endByteOffset;
    } while (byteOffset < size);
  } catch (error) {
    const reason =
      byteOffset === 0
        ? "is not an OpenStreetMap PBF file"
        : `has a damaged block at byte ${byteOffset}`;
    throw toImportError(error, file.name, reason);
  } finally {
    await handle.close();
  }
}
