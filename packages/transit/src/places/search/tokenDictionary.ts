import type { Section } from "../../dataset";
import type { searchIndexSection } from "../placeSections";

export type SearchIndex = Section<typeof searchIndexSection>;
type TokenDictionary = Pick<SearchIndex, "tokens" | "sharedPrefixLengths">;

/** The token indexes from `start` up to `end`. */
export interface TokenRange {
  start: number;
  end: number;
}

export interface SimilarTokenRange extends TokenRange {
  editDistance: number;
  /** True when the word resembles only the start of the tokens. */
  isPrefix: boolean;
}

/** At most one edit falls in this many leading bytes, which prunes most of the dictionary. */
const STRICT_PREFIX_LENGTH = 3;

const encoder = new TextEncoder();

/** Compares the start of a token with `prefix`; 0 means that the token starts with it. */
function compareWithPrefix(
  { tokens }: TokenDictionary,
  tokenIndex: number,
  prefix: Uint8Array,
): number {
  const offset = tokens.offsets[tokenIndex];
  const length = tokens.offsets[tokenIndex + 1] - offset;
  for (let index = 0; index < prefix.length; index++) {
    if (index === length) return -1;
    const difference = tokens.bytes[offset + index] - prefix[index];
    if (difference !== 0) return difference;
  }
  return 0;
}

function findLowerBound(
  dictionary: TokenDictionary,
  prefix: Uint8Array,
  minComparison: number,
): number {
  let low = 0;
  let high = dictionary.tokens.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (compareWithPrefix(dictionary, middle, prefix) < minComparison) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns the tokens that start with `word`. When `hasExact`, the first of them equals it. */
export function findPrefixRange(
  dictionary: TokenDictionary,
  word: string,
): TokenRange & { hasExact: boolean } {
  const prefix = encoder.encode(word);
  const start = findLowerBound(dictionary, prefix, 0);
  const end = findLowerBound(dictionary, prefix, 1);
  const { offsets } = dictionary.tokens;
  return {
    start,
    end,
    hasExact: start < end && offsets[start + 1] - offsets[start] === prefix.length,
  };
}

/** Returns the index after the last token that shares `prefixLength` bytes with `tokenIndex`. */
function skipPrefix(
  { sharedPrefixLengths }: TokenDictionary,
  tokenIndex: number,
  prefixLength: number,
): number {
  let end = tokenIndex + 1;
  while (end < sharedPrefixLengths.length && sharedPrefixLengths[end] >= prefixLength) end++;
  return end;
}

/** Fills row `depth` of an optimal string alignment matrix and returns the row's minimum. */
function fillDistanceRow(
  matrix: Uint8Array,
  word: Uint8Array,
  depth: number,
  byte: number,
  previousByte: number,
): number {
  const width = word.length + 1;
  const row = depth * width;
  let minimum = depth;
  matrix[row] = depth;
  for (let column = 1; column < width; column++) {
    const above = row - width + column;
    let distance = Math.min(
      matrix[above] + 1,
      matrix[row + column - 1] + 1,
      matrix[above - 1] + (word[column - 1] === byte ? 0 : 1),
    );
    if (column > 1 && word[column - 1] === previousByte && word[column - 2] === byte)
      distance = Math.min(distance, matrix[above - width - 2] + 1);
    matrix[row + column] = distance;
    if (distance < minimum) minimum = distance;
  }
  return minimum;
}

/**
 * Returns the tokens within `maxEditDistance` of `text`, and those whose start is within one edit.
 * The sorted tokens are traversed as a trie: matrix rows are shared by tokens with one prefix, and
 * a prefix that is already too distant is skipped whole.
 */
export function findSimilarTokens(
  dictionary: TokenDictionary,
  text: string,
  maxEditDistance: number,
): SimilarTokenRange[] {
  const { offsets, bytes, length: tokenCount } = dictionary.tokens;
  const word = encoder.encode(text);
  const width = word.length + 1;
  const matrix = new Uint8Array((width + maxEditDistance + 1) * width);
  for (let column = 0; column < width; column++) matrix[column] = column;

  const ranges: SimilarTokenRange[] = [];
  for (let start = 0; start < tokenCount;) {
    const offset = offsets[start];
    const length = offsets[start + 1] - offset;
    let depth = dictionary.sharedPrefixLengths[start];
    let isReachable = true;
    while (isReachable && depth < length) {
      const previousByte = depth === 0 ? -1 : bytes[offset + depth - 1];
      const byte = bytes[offset + depth++];
      const distanceLimit = depth <= STRICT_PREFIX_LENGTH ? 1 : maxEditDistance;
      isReachable = fillDistanceRow(matrix, word, depth, byte, previousByte) <= distanceLimit;
      if (depth >= word.length && matrix[depth * width + word.length] === 1)
        ranges.push({
          start,
          end: skipPrefix(dictionary, start, depth),
          editDistance: 1,
          isPrefix: true,
        });
    }
    const editDistance = matrix[depth * width + word.length];
    if (isReachable && editDistance <= maxEditDistance)
      ranges.push({ start, end: start + 1, editDistance, isPrefix: false });
    start = isReachable ? start + 1 : skipPrefix(dictionary, start, depth);
  }
  return ranges;
}
