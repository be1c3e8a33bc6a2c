import { expect, it } from "vitest";

import {
  readTestFeed,
  readZippedFeed,
  TEST_FEED,
  zipFeed,
} from "../../../../test/datasets/testFeed";

// Byte offsets from an entry's name, in its local header and its central directory record.
const METHOD_OFFSETS = [-22, -36];
const CRC_OFFSETS = [-16, -30];
const SIZE_OFFSETS = [-8, -22];

function mapFeed(prefix: string, convertText = (text: string) => text) {
  return Object.fromEntries(
    Object.entries(TEST_FEED).map(([name, text]) => [prefix + name, convertText(text)]),
  );
}

function setEntryField(zip: Uint8Array, entryName: string, offsets: number[], value: number) {
  const bytes = Buffer.from(zip);
  bytes.writeUInt32LE(value, bytes.indexOf(entryName) + offsets[0]);
  bytes.writeUInt32LE(value, bytes.lastIndexOf(entryName) + offsets[1]);
  return bytes;
}

it.each([
  ["a zip", zipFeed(TEST_FEED)],
  ["a zip without compression", zipFeed(TEST_FEED, { level: 0 })],
  [
    "a zip followed by a web page",
    Buffer.concat([zipFeed(TEST_FEED), Buffer.from("<html></html>")]),
  ],
  [
    "files inside one directory",
    zipFeed({ ...mapFeed("gtfs/"), "__MACOSX/gtfs/._stop_times.txt": "x", "readme.txt": "x" }),
  ],
  ["a byte order mark", zipFeed(mapFeed("", (text) => `\uFEFF${text}`))],
  ["CRLF", zipFeed(mapFeed("", (text) => text.replaceAll("\n", "\r\n")))],
  ["CRLF after the header only", zipFeed(mapFeed("", (text) => text.replace("\n", "\r\n")))],
  [
    "a byte order mark, quotes and CRLF",
    zipFeed(
      mapFeed("", (text) => `\uFEFF${text.replace(/[^,\n]+/g, '"$&"').replaceAll("\n", "\r\n")}`),
    ),
  ],
  [
    "stray spaces and empty lines",
    zipFeed(mapFeed("", (text) => text.replaceAll(",", " , ").replaceAll("\n", "\n\n"))),
  ],
  ["no final line break", zipFeed(mapFeed("", (text) => text.trimEnd()))],
  ["empty optional files", zipFeed({ ...TEST_FEED, "shapes.txt": "", "transfers.txt": "\n" })],
])("reads %s like the clean feed", async (_label, zip) => {
  expect((await readZippedFeed(zip)).network).toEqual((await readTestFeed()).network);
});

it.each([
  ["feed: is not a readable zip file", Buffer.from("<html>Not found</html>")],
  ["feed: is not a readable zip file", zipFeed(TEST_FEED).subarray(0, 400)],
  [
    'feed: "stops.txt" is encrypted, or has a compression method other than deflate',
    setEntryField(zipFeed(TEST_FEED), "stops.txt", METHOD_OFFSETS, 12),
  ],
  ["feed: holds several feeds (bus, rail)", zipFeed({ ...mapFeed("bus/"), ...mapFeed("rail/") })],
  [
    "feed/stops.txt: cannot be read: zip entry fails its CRC-32 check",
    setEntryField(zipFeed(TEST_FEED), "stops.txt", CRC_OFFSETS, 1),
  ],
  [
    "feed/stops.txt: cannot be read: zip entry exceeds its declared size",
    setEntryField(zipFeed(TEST_FEED), "stops.txt", SIZE_OFFSETS, 9),
  ],
  [
    "feed: unpacked size of 18432 MiB exceeds the limit of 16384 MiB",
    Object.keys(TEST_FEED).reduce(
      (zip, name) => setEntryField(zip, name, SIZE_OFFSETS, 3 * 2 ** 30),
      zipFeed(TEST_FEED),
    ),
  ],
])("refuses a damaged zip: %s", async (expectedMessage, zip) => {
  await expect(readZippedFeed(zip)).rejects.toThrow(expectedMessage);
});
