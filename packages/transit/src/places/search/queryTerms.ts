import {
  findPrefixRange,
  findSimilarTokens,
  type SearchIndex,
  type TokenRange,
} from "./tokenDictionary";
import { getExpansions } from "./tokenize";

interface TokenMatch extends TokenRange {
  /** From 0 to 1, where 1 is the word as typed. */
  quality: number;
}

/** One word of a query, and the tokens that it may stand for. */
export interface QueryTerm {
  word: string;
  /** In descending order of quality. */
  matches: TokenMatch[];
  /** An entry may lack an optional term, at a cost to its score. */
  isOptional: boolean;
}

const Quality = {
  exact: 1,
  plural: 0.88,
  prefix: 0.8,
  oneEdit: 0.7,
  twoEdits: 0.55,
  misspeltPrefix: 0.5,
};
const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_MISSPELT_PREFIX = 5;
const MIN_LENGTH_FOR_TWO_EDITS = 7;
const MAX_REGROUPINGS = 4;

/** Words that people add to a name or an address without changing what it refers to. */
const OPTIONAL_WORDS = new Set(
  "the of and at in on to near bus stop halt co county northern ireland ni uk".split(" "),
);

function hasDigit(word: string): boolean {
  return /\d/.test(word);
}

function isOptionalWord(word: string): boolean {
  return OPTIONAL_WORDS.has(word) || hasDigit(word);
}

function matchExactly(index: SearchIndex, word: string, quality: number): TokenMatch[] {
  const { start, hasExact } = findPrefixRange(index, word);
  return hasExact ? [{ start, end: start + 1, quality }] : [];
}

function createTerm(index: SearchIndex, word: string): QueryTerm {
  const { start, end, hasExact } = findPrefixRange(index, word);
  const matches = getExpansions(word).flatMap((expansion) =>
    matchExactly(index, expansion, Quality.exact),
  );
  if (hasExact) matches.push({ start, end: start + 1, quality: Quality.exact });
  if (word.length > 3) {
    const otherNumber = word.endsWith("s") ? word.slice(0, -1) : `${word}s`;
    matches.push(...matchExactly(index, otherNumber, Quality.plural));
  }
  const prefixStart = start + Number(hasExact);
  if (prefixStart < end) matches.push({ start: prefixStart, end, quality: Quality.prefix });
  return { word, matches, isOptional: isOptionalWord(word) };
}

function createExactTerm(index: SearchIndex, word: string): QueryTerm {
  return {
    word,
    matches: matchExactly(index, word, Quality.exact),
    isOptional: isOptionalWord(word),
  };
}

export function createTerms(index: SearchIndex, words: string[]): QueryTerm[] {
  return words.map((word, wordIndex) => {
    if (wordIndex === words.length - 1) return createTerm(index, word);
    // Before another word, a number is complete and a leading "St" is "Saint".
    if (/^\d+$/.test(word)) return createExactTerm(index, word);
    return wordIndex === 0 && word === "st"
      ? { ...createTerm(index, "saint"), word }
      : createTerm(index, word);
  });
}

/** Returns `term` extended with the tokens that it may be a misspelling of. */
export function addMisspellings(index: SearchIndex, term: QueryTerm): QueryTerm {
  const { word } = term;
  if (word.length < MIN_LENGTH_FOR_ONE_EDIT || term.isOptional) return term;
  const maxEditDistance = word.length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : 2;
  const matches = [...term.matches];
  for (const { start, end, editDistance, isPrefix } of findSimilarTokens(
    index,
    word,
    maxEditDistance,
  )) {
    if (isPrefix && word.length >= MIN_LENGTH_FOR_MISSPELT_PREFIX)
      matches.push({ start, end, quality: Quality.misspeltPrefix });
    else if (!isPrefix && editDistance > 0)
      matches.push({
        start,
        end,
        quality: editDistance === 1 ? Quality.oneEdit : Quality.twoEdits,
      });
  }
  return { ...term, matches: matches.sort((a, b) => b.quality - a.quality) };
}

function splitTerm(index: SearchIndex, { word, matches }: QueryTerm): QueryTerm[][] {
  if (hasDigit(word) && matches.length > 0) return [];
  const splits: QueryTerm[][] = [];
  const minTailLength = hasDigit(word) ? 1 : 3;
  for (let length = 2; length <= word.length - minTailLength; length++) {
    const [head, tail] = [word.slice(0, length), word.slice(length)];
    const headRange = findPrefixRange(index, head);
    if (headRange.start === headRange.end) break;
    if (!headRange.hasExact) continue;
    // Only a postcode is split while it is still being typed.
    const tailTerm = hasDigit(word) ? createTerm(index, tail) : createExactTerm(index, tail);
    if (tailTerm.matches.length > 0) splits.push([createExactTerm(index, head), tailTerm]);
  }
  return splits;
}

/** Returns the readings of `terms` with one space removed or added: "castle court", "bt15ed". */
export function listRegroupings(index: SearchIndex, terms: QueryTerm[]): QueryTerm[][] {
  const regroupings: QueryTerm[][] = [];
  for (const [termIndex, term] of terms.entries()) {
    for (const split of splitTerm(index, term))
      regroupings.push(terms.toSpliced(termIndex, 1, ...split));
    if (termIndex === 0 || hasDigit(term.word)) continue;
    const joinedTerm = createTerm(index, terms[termIndex - 1].word + term.word);
    if (joinedTerm.matches.length > 0)
      regroupings.push(terms.toSpliced(termIndex - 1, 2, joinedTerm));
  }
  return regroupings.slice(0, MAX_REGROUPINGS);
}
