import { createReadStream, openAsBlob } from "node:fs";
import { readdir } from "node:fs/promises";
import { join, posix } from "node:path";
import { PassThrough, pipeline, type Readable, Transform, Writable } from "node:stream";
import { crc32, createInflateRaw } from "node:zlib";

import { BlobReader, type FileEntry, ZipReader } from "@zip.js/zip.js";

import { ImportError, toImportError } from "../report";
import { assertCountLimit, LIMITS, type SourceFile, statSourceFile } from "../sources";

// With zlib's default of 16 KiB, the hand-overs between threads cost more than the inflating.
const CHUNK_BYTES = 65_536;
// Lets zlib's thread inflate the next chunks while the main thread parses.
const READ_AHEAD_BYTES = 16 * CHUNK_BYTES;

// Zip compression methods.
const STORED = 0;
const DEFLATED = 8;

interface FeedEntry {
  byteCount: number;
  openStream(): Readable;
}

export type FeedEntries = Map<string, FeedEntry>;

/** Stops at the declared size, so a forged zip directory cannot evade the unpacked size limit. */
function createEntryVerifier(entry: FileEntry): Transform {
  let byteCount = 0;
  let checksum = 0;
  return new Transform({
    readableHighWaterMark: READ_AHEAD_BYTES,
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

/** Inflates with zlib, which is several times faster than the zip library's web streams. */
function openZipEntry(entry: FileEntry): Readable {
  const verifier = createEntryVerifier(entry);
  const input =
    entry.compressionMethod === STORED
      ? new PassThrough()
      : createInflateRaw({ chunkSize: CHUNK_BYTES });
  // `pipeline` destroys `verifier` with any error, which is how the reader receives it.
  pipeline(input, verifier, () => {});
  entry
    .getData(Writable.toWeb(input), { passThrough: true })
    .catch((error: Error) => input.destroy(error));
  return verifier;
}

async function listZipEntries({ path, name }: SourceFile): Promise<FeedEntries> {
  const zip = new ZipReader(new BlobReader(await openAsBlob(path)), { useWebWorkers: false });
  const tables: FileEntry[] = [];
  let entryCount = 0;
  for await (const entry of zip.getEntriesGenerator()) {
    assertCountLimit(name, ++entryCount, LIMITS.zipEntryCount, "zip entries");
    if (entry.directory || !entry.filename.endsWith(".txt")) continue;
    if (entry.encrypted || ![STORED, DEFLATED].includes(entry.compressionMethod)) {
      const reason = "is encrypted, or has a compression method other than deflate";
      throw new ImportError({ fileName: name, value: entry.filename, reason });
    }
    tables.push(entry);
  }

  const directories = tables
    .filter(({ filename }) => posix.basename(filename) === "stop_times.txt")
    .map(({ filename }) => posix.dirname(filename));
  if (directories.length > 1 && !directories.includes(".")) {
    const reason = `holds several feeds (${directories.join(", ")}); give each its own source`;
    throw new ImportError({ fileName: name, reason });
  }
  const feedDirectory = directories.length === 1 ? directories[0] : ".";
  return new Map(
    tables
      .filter(({ filename }) => posix.dirname(filename) === feedDirectory)
      .map((entry) => [
        posix.basename(entry.filename),
        { byteCount: entry.uncompressedSize, openStream: () => openZipEntry(entry) },
      ]),
  );
}

async function listDirectoryEntries(directory: SourceFile): Promise<FeedEntries> {
  const entries = new Map<string, FeedEntry>();
  for (const tableName of await readdir(directory.path)) {
    if (!tableName.endsWith(".txt")) continue;
    const path = join(directory.path, tableName);
    const { size } = await statSourceFile(
      { path, name: posix.join(directory.name, tableName) },
      LIMITS.unpackedBytes,
    );
    entries.set(tableName, { byteCount: size, openStream: () => createReadStream(path) });
  }
  return entries;
}

/** Returns the `.txt` files of a feed by name, from a directory or a zip. */
export async function listFeedEntries(file: SourceFile): Promise<FeedEntries> {
  const isDirectory = (await statSourceFile(file, LIMITS.fileBytes)).isDirectory();
  try {
    return await (isDirectory ? listDirectoryEntries(file) : listZipEntries(file));
  } catch (error) {
    throw toImportError(
      error,
      file.name,
      isDirectory ? "cannot be read" : "is not a readable zip file",
    );
  }
}
