import { getCoordinateDistanceMetres, type Position } from "@thonder/domain";

import { EntryType } from "../placeSections";
import { getTokenSignature } from "./getTokenSignature";
import type { QueryTerm } from "./queryTerms";
import type { SearchIndex } from "./tokenDictionary";
import type { TopEntries } from "./TopEntries";

// A score is the sum of these weighted parts and the entry's importance, which is on the same scale.
const QUALITY_WEIGHT = 60;
const COVERAGE_WEIGHT = 24;
const FIRST_WORD_WEIGHT = 5;
const NEARNESS_WEIGHT = 10;
/** The distance at which nearness earns half of its weight. */
const HALF_NEARNESS_METRES = 8000;
const CONTEXT_QUALITY_FACTOR = 0.9;
const MIN_SELECTIVE_WORD_LENGTH = 3;
const ENTRY_TYPE_COUNT = Object.keys(EntryType).length;

export interface SearchContext {
  index: SearchIndex;
  position: Position;
  stopsOnly: boolean;
  topEntries: TopEntries;
}

interface Query extends SearchContext {
  terms: QueryTerm[];
  /** One token signature per required term. */
  signatures: Int32Array;
  penalty: number;
}

function getTermSignature({ tokens }: SearchIndex, { matches }: QueryTerm): number {
  return matches.reduce(
    (signature, { start, end }) => signature | getTokenSignature(start, end, tokens.length),
    0,
  );
}

function intersectsAll(signature: number, signatures: Int32Array): boolean {
  for (let index = 0; index < signatures.length; index++)
    if ((signature & signatures[index]) === 0) return false;
  return true;
}

function getTokenQuality({ matches }: QueryTerm, tokenIndex: number): number {
  for (let index = 0; index < matches.length; index++) {
    const match = matches[index];
    if (tokenIndex >= match.start && tokenIndex < match.end) return match.quality;
  }
  return 0;
}

/** Returns how well the entry's tokens match the terms, or -Infinity when they do not. */
function scoreText({ index, terms }: Query, entryIndex: number): number {
  const offset = index.entryTokenOffsets[entryIndex];
  const tokenCount = index.entryTokenOffsets[entryIndex + 1] - offset;
  const nameTokenCount = index.entryNameTokenCounts[entryIndex];
  let usedTokenMask = 0;
  let totalQuality = 0;
  let nameMatchCount = 0;
  let matchesFirstToken = false;
  for (let termIndex = 0; termIndex < terms.length; termIndex++) {
    let bestQuality = 0;
    let bestSlot = -1;
    for (let slot = 0; slot < tokenCount; slot++) {
      if (usedTokenMask & (1 << slot)) continue;
      // A word that matches the name is not spent on the context.
      if (slot === nameTokenCount && bestSlot !== -1) break;
      const quality = getTokenQuality(terms[termIndex], index.entryTokenIndexes[offset + slot]);
      if (quality <= bestQuality) continue;
      bestQuality = quality;
      bestSlot = slot;
    }
    if (bestSlot === -1) {
      if (terms[termIndex].isOptional) continue;
      return -Infinity;
    }
    usedTokenMask |= 1 << bestSlot;
    matchesFirstToken ||= bestSlot === 0 && nameMatchCount === 0;
    if (bestSlot < nameTokenCount) nameMatchCount++;
    totalQuality += bestSlot < nameTokenCount ? bestQuality : bestQuality * CONTEXT_QUALITY_FACTOR;
  }
  if ((usedTokenMask & index.entryKeyTokenMasks[entryIndex]) === 0) return -Infinity;
  return (
    (QUALITY_WEIGHT * totalQuality) / terms.length +
    (COVERAGE_WEIGHT * nameMatchCount) / nameTokenCount +
    (matchesFirstToken ? FIRST_WORD_WEIGHT : 0)
  );
}

/** Scores the entries of one posting list, until none can reach the top entries. */
function scanPostings(
  query: Query,
  postings: Int32Array,
  start: number,
  end: number,
  maxTextScore: number,
): void {
  const { index, position, topEntries, signatures, penalty, stopsOnly } = query;
  const { entrySignatures, entryImportances } = index;
  for (let offset = start; offset < end; offset++) {
    const entryIndex = postings[offset];
    if (!intersectsAll(entrySignatures[entryIndex], signatures)) continue;
    const baseScore = entryImportances[entryIndex] - penalty;
    if (baseScore + maxTextScore + NEARNESS_WEIGHT <= topEntries.minScore) return;
    const entryType = index.entryTypes[entryIndex];
    if (stopsOnly && entryType !== EntryType.stop) continue;
    const partialScore = baseScore + scoreText(query, entryIndex);
    if (partialScore + NEARNESS_WEIGHT <= topEntries.minScore) continue;
    const distanceMetres = getCoordinateDistanceMetres(
      position.lat,
      position.lon,
      index.entryLats[entryIndex],
      index.entryLons[entryIndex],
    );
    const score = partialScore + NEARNESS_WEIGHT / (1 + distanceMetres / HALF_NEARNESS_METRES);
    if (score <= topEntries.minScore) continue;
    const placeKey = index.entryRowIndexes[entryIndex] * ENTRY_TYPE_COUNT + entryType;
    topEntries.add({ entryIndex, placeKey, score });
  }
}

export function countPostings(
  { namePostingOffsets, contextPostingOffsets }: SearchIndex,
  term: QueryTerm,
): number {
  let postingCount = 0;
  for (const { start, end } of term.matches) {
    postingCount += namePostingOffsets[end] - namePostingOffsets[start];
    postingCount += contextPostingOffsets[end] - contextPostingOffsets[start];
  }
  return postingCount;
}

/**
 * Adds the entries that match `queryTerms` to `context.topEntries`, each `penalty` points lower.
 * Only the postings of the rarest required term are read.
 */
export function collectEntries(context: SearchContext, queryTerms: QueryTerm[], penalty = 0): void {
  const { index, position, stopsOnly, topEntries } = context;
  // Without a required word of some length, "12 b" would match everything that starts with "b".
  const terms = queryTerms.some(
    ({ isOptional, word }) => !isOptional && word.length >= MIN_SELECTIVE_WORD_LENGTH,
  )
    ? queryTerms
    : queryTerms.map((term) => ({ ...term, isOptional: false }));
  const requiredTerms = terms.filter((term) => !term.isOptional);
  const signatures = Int32Array.from(requiredTerms, (term) => getTermSignature(index, term));
  const rarestTerm = requiredTerms.reduce((a, b) =>
    countPostings(index, b) < countPostings(index, a) ? b : a,
  );
  const query = { index, position, stopsOnly, topEntries, terms, signatures, penalty };
  const { namePostings, namePostingOffsets, contextPostings, contextPostingOffsets } = index;
  const maxOtherQuality = terms.reduce(
    (total, term) => (term === rarestTerm ? total : total + (term.matches.at(0)?.quality ?? 0)),
    0,
  );
  for (const { start, end, quality } of rarestTerm.matches) {
    const maxTextScore =
      (QUALITY_WEIGHT * (maxOtherQuality + quality)) / terms.length +
      COVERAGE_WEIGHT +
      FIRST_WORD_WEIGHT;
    for (let token = start; token < end; token++) {
      scanPostings(
        query,
        namePostings,
        namePostingOffsets[token],
        namePostingOffsets[token + 1],
        maxTextScore,
      );
      if (terms.length === 1) continue;
      scanPostings(
        query,
        contextPostings,
        contextPostingOffsets[token],
        contextPostingOffsets[token + 1],
        maxTextScore,
      );
    }
  }
}
