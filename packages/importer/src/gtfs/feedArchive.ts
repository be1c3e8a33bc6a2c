import { createReadStream } from "node:fs";
import { readdir } from "node:fs/promises";
import { join, posix } from "node:path";
import { pipeline, type Readable, Transform } from "node:stream";
import { crc32, createInflateRaw } from "node:zlib";

import yauzl from "yauzl";

import { ImportError, toImportError } from "../report";
import { assertCountLimit, LIMITS, type SourceFile, statSourceFile } from "../sources";

// With zlib's default of 16 KiB, the hand-overs between threads cost more than the inflating.
const CHUNK_BYTES = 65_536;

export interface FeedEntry {
  byteCount: number;
  openStream(): Promise<Readable>;
}

/** The `.txt` files of a feed by name, from a directory or a zip. */
export interface FeedArchive {
  entries: Map<string, FeedEntry>;
  close(): void;
}

/** Stops at the declared size, so a forged zip directory cannot evade the unpacked size limit. */
function createEntryVerifier(entry: yauzl.Entry): Transform {
  let byteCount = 0;
  let checksum = 0;
  return new Transform({
    transform(chunk: Buffer, _encoding, callback): void {
      byteCount += chunk.length;
      checksum = crc32(chunk, checksum);
      if (byteCount <= entry.uncompressedSize) callback(null, chunk);
      else
        callback(
          new Error(`zip entry exceeds its declared size of ${entry.uncompressedSize} bytes`),
        );
    },
    flush(callback): void {
      callback(checksum === entry.crc32 ? null : new Error("zip entry fails its CRC-32 check"));
    },
  });
}

async function openZipEntry(zip: yauzl.ZipFile, entry: yauzl.Entry): Promise<Readable> {
  if (!entry.canDecodeFileData())
    throw new Error("zip entry is encrypted, or is not compressed with deflate");
  const verifier = createEntryVerifier(entry);
  const inflaters =
    entry.compressionMethod === 0 ? [] : [createInflateRaw({ chunkSize: CHUNK_BYTES })];
  // `pipeline` destroys `verifier` with any error, which is how the reader receives it.
  pipeline(
    [await zip.openReadStreamPromise(entry, { decodeFileData: false }), ...inflaters, verifier],
    () => {},
  );
  return verifier;
}

async function listZipEntries(
  zip: yauzl.ZipFile,
  fileName: string,
): Promise<FeedArchive["entries"]> {
  assertCountLimit(fileName, zip.entryCount, LIMITS.zipEntryCount, "zip entries");
  const tables: yauzl.Entry[] = [];
  for await (const entry of zip.eachEntry())
    if (entry.fileName.endsWith(".txt")) tables.push(entry);

  const directories = tables
    .filter((entry) => posix.basename(entry.fileName) === "stop_times.txt")
    .map((entry) => posix.dirname(entry.fileName));
  if (directories.length > 1 && !directories.includes("."))
    throw new ImportError({
      fileName,
      reason: `holds several feeds (${directories.join(", ")}); give each its own source`,
    });
  const feedDirectory = directories.length === 1 ? directories[0] : ".";
  return new Map(
    tables
      .filter((entry) => posix.dirname(entry.fileName) === feedDirectory)
      .map((entry) => [
        posix.basename(entry.fileName),
        { byteCount: entry.uncompressedSize, openStream: () => openZipEntry(zip, entry) },
      ]),
  );
}

async function openZip({ path, name }: SourceFile): Promise<FeedArchive> {
  const zip = await yauzl.openPromise(path, { autoClose: false });
  try {
    return { entries: await listZipEntries(zip, name), close: () => zip.close() };
  } catch (error) {
    zip.close();
    throw error;
  }
}

async function openDirectory(directory: SourceFile): Promise<FeedArchive> {
  const entries = new Map<string, FeedEntry>();
  for (const tableName of await readdir(directory.path)) {
    if (!tableName.endsWith(".txt")) continue;
    const path = join(directory.path, tableName);
    const { size } = await statSourceFile(
      { path, name: posix.join(directory.name, tableName) },
      LIMITS.unpackedBytes,
    );
    entries.set(tableName, { byteCount: size, openStream: async () => createReadStream(path) });
  }
  return { entries, close: () => {} };
}

export async function openFeedArchive(file: SourceFile): Promise<FeedArchive> {
  const isDirectory = (await statSourceFile(file, LIMITS.fileBytes)).isDirectory();
  try {
    return await (isDirectory ? openDirectory(file) : openZip(file));
  } catch (error) {
    throw toImportError(
      error,
      file.name,
      isDirectory ? "cannot be read" : "is not a readable zip file",
    );
  }
}
