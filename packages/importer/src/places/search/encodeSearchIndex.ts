import { NAME_CHANGES } from "@thonder/domain";
import {
  type EncodedSection,
  encodeSection,
  getTokenSignature,
  groupBy,
  searchIndexSection,
} from "@thonder/transit";

import { accumulateRowLengths } from "../../columns/flattenRows";
import { internString } from "../../columns/internString";
import type { SearchEntry } from "./searchEntry";

// The search marks the tokens of an entry in a 32-bit mask, and key tokens in a 16-bit one.
const MAX_NAME_TOKEN_COUNT = 12;
const MAX_TOKEN_COUNT = 30;

/** The tokens of all entries, as ids in order of first appearance. */
interface ForwardIndex {
  tokenIds: Map<string, number>;
  offsets: Int32Array;
  entryTokenIds: number[];
  nameTokenCounts: Uint8Array;
}

function sortByImportance(entries: readonly SearchEntry[]): SearchEntry[] {
  const groups = [...groupBy(entries, ({ importance }) => importance)].sort(([a], [b]) => b - a);
  return new Array<SearchEntry>().concat(...groups.map(([, group]) => group));
}

function buildForwardIndex(entries: readonly SearchEntry[]): ForwardIndex {
  const tokenIds = new Map<string, number>();
  const offsets = new Int32Array(entries.length + 1);
  const entryTokenIds: number[] = [];
  const nameTokenCounts = new Uint8Array(entries.length);

  entries.forEach(({ nameTokens, contextTokens }, entryIndex) => {
    const offset = offsets[entryIndex];
    nameTokenCounts[entryIndex] = Math.min(nameTokens.length, MAX_NAME_TOKEN_COUNT);
    for (let index = 0; index < nameTokenCounts[entryIndex]; index++)
      entryTokenIds.push(internString(tokenIds, nameTokens[index]));
    const contextOffset = entryTokenIds.length;
    for (const token of contextTokens) {
      if (entryTokenIds.length - offset === MAX_TOKEN_COUNT) break;
      const tokenId = internString(tokenIds, token);
      if (!entryTokenIds.includes(tokenId, contextOffset)) entryTokenIds.push(tokenId);
    }
    offsets[entryIndex + 1] = entryTokenIds.length;
  });
  return { tokenIds, offsets, entryTokenIds, nameTokenCounts };
}

/** Inverts the tokens from `starts[i]` up to `ends[i]` of each entry `i`, by counting sort. */
function buildPostings(
  tokenCount: number,
  tokenIndexes: Int32Array,
  starts: Int32Array,
  ends: Int32Array,
): { offsets: Int32Array; postings: Int32Array } {
  const offsets = new Int32Array(tokenCount + 1);
  for (let entryIndex = 0; entryIndex < ends.length; entryIndex++)
    for (let offset = starts[entryIndex]; offset < ends[entryIndex]; offset++)
      offsets[tokenIndexes[offset] + 1]++;
  accumulateRowLengths(offsets);
  const cursors = offsets.slice();
  const postings = new Int32Array(offsets[tokenCount]);
  for (let entryIndex = 0; entryIndex < ends.length; entryIndex++)
    for (let offset = starts[entryIndex]; offset < ends[entryIndex]; offset++)
      postings[cursors[tokenIndexes[offset]]++] = entryIndex;
  return { offsets, postings };
}

function buildSignatures(
  tokenCount: number,
  tokenIndexes: Int32Array,
  offsets: Int32Array,
): Int32Array {
  return offsets.slice(0, -1).map((start, entryIndex) => {
    let signature = 0;
    for (let offset = start; offset < offsets[entryIndex + 1]; offset++)
      signature |= getTokenSignature(tokenIndexes[offset], tokenIndexes[offset] + 1, tokenCount);
    return signature;
  });
}

/** Returns a string with one character per UTF-8 byte, which sorts in byte order. */
function toByteString(token: string): string {
  return /^\w*$/.test(token) ? token : Buffer.from(token).toString("latin1");
}

function getSharedPrefixLength(first: string, second: string): number {
  let length = 0;
  while (length < first.length && first[length] === second[length]) length++;
  return length;
}

function getKeyTokenMask({ nameTokens, keyTokens }: SearchEntry): number {
  let mask = 0;
  for (let index = 0; index < Math.min(nameTokens.length, MAX_NAME_TOKEN_COUNT); index++)
    if (keyTokens?.includes(nameTokens[index]) ?? true) mask |= 1 << index;
  return mask;
}

export function encodeSearchIndex(unsortedEntries: readonly SearchEntry[]): EncodedSection {
  const entries = sortByImportance(unsortedEntries);
  const { tokenIds, offsets, entryTokenIds, nameTokenCounts } = buildForwardIndex(entries);
  const tokens = Array.from(tokenIds, ([text, id]) => ({
    text,
    id,
    bytes: toByteString(text),
  })).sort((a, b) => (a.bytes < b.bytes ? -1 : 1));
  const tokenIndexesById = new Int32Array(tokens.length);
  for (const [tokenIndex, { id }] of tokens.entries()) tokenIndexesById[id] = tokenIndex;
  const tokenIndexes = new Int32Array(entryTokenIds).map((id) => tokenIndexesById[id]);

  const nameEnds = offsets
    .slice(0, -1)
    .map((offset, entryIndex) => offset + nameTokenCounts[entryIndex]);
  const names = buildPostings(tokens.length, tokenIndexes, offsets, nameEnds);
  const contexts = buildPostings(tokens.length, tokenIndexes, nameEnds, offsets.subarray(1));
  const formerNames = entries
    .map(({ formerName }, entryIndex) => formerName && { ...formerName, entryIndex })
    .filter((formerName) => formerName !== undefined);
  return encodeSection(searchIndexSection, {
    tokens: tokens.map(({ text }) => text),
    sharedPrefixLengths: tokens.map(({ bytes }, index) =>
      index === 0 ? 0 : getSharedPrefixLength(tokens[index - 1].bytes, bytes),
    ),
    namePostingOffsets: names.offsets,
    namePostings: names.postings,
    contextPostingOffsets: contexts.offsets,
    contextPostings: contexts.postings,
    entryTypes: entries.map(({ type }) => type),
    entryRowIndexes: entries.map(({ rowIndex }) => rowIndex),
    entryImportances: entries.map(({ importance }) => importance),
    entryLats: entries.map(({ position }) => position.lat),
    entryLons: entries.map(({ position }) => position.lon),
    entryTokenOffsets: offsets,
    entryTokenIndexes: tokenIndexes,
    entryNameTokenCounts: nameTokenCounts,
    entryKeyTokenMasks: entries.map(getKeyTokenMask),
    entrySignatures: buildSignatures(tokens.length, tokenIndexes, offsets),
    formerNameEntryIndexes: formerNames.map(({ entryIndex }) => entryIndex),
    formerNames: formerNames.map(({ name }) => name),
    formerNameChanges: formerNames.map(({ change }) => NAME_CHANGES.indexOf(change)),
  });
}
