import fc from "fast-check";
import { expect, it } from "vitest";

import { encodeSearchIndex } from "../../../../importer/src/places/search/encodeSearchIndex";
import { decodeSection } from "../../dataset/sectionCodec";
import { searchIndexSection } from "../placeSections";
import { findPrefixRange, findSimilarTokens } from "./tokenDictionary";

function buildDictionary(words: string[]) {
  const entries = words.map((word) => ({
    type: 0,
    rowIndex: 0,
    position: { lat: 0, lon: 0 },
    importance: 0,
    nameTokens: [word],
    contextTokens: [],
  }));
  return decodeSection(searchIndexSection, encodeSearchIndex(entries).bytes.buffer);
}

function isWithinEdits(a: string, b: string, editCount: number): boolean {
  if (editCount < 0) return false;
  if (a === "" || b === "") return a.length + b.length <= editCount;
  if (a[0] === b[0]) return isWithinEdits(a.slice(1), b.slice(1), editCount);
  const edits = [[1, 0], [0, 1], [1, 1], ...(a[0] === b[1] && a[1] === b[0] ? [[2, 2]] : [])];
  return edits.some(([aLength, bLength]) =>
    isWithinEdits(a.slice(aLength), b.slice(bLength), editCount - 1),
  );
}

const createWordArbitrary = (letters: string) =>
  fc.string({ unit: fc.constantFrom(...letters), minLength: 1, maxLength: 6 });

it("finds exactly the tokens with a prefix, in any script", () => {
  const word = createWordArbitrary("aßﬁ𐐨");
  fc.assert(
    fc.property(fc.uniqueArray(word, { size: "medium" }), word, (words, prefix) => {
      const dictionary = buildDictionary(words);
      const { start, end, hasExact } = findPrefixRange(dictionary, prefix);
      const tokens = Array.from({ length: end - start }, (_, index) =>
        dictionary.tokens.get(start + index),
      );
      expect(tokens.sort()).toEqual(words.filter((token) => token.startsWith(prefix)).sort());
      expect(hasExact).toBe(words.includes(prefix));
    }),
  );
});

it.each([
  { maxEditDistance: 1, prefix: "" },
  { maxEditDistance: 2, prefix: "xyz" },
])("agrees with a naive search within $maxEditDistance edits", ({ maxEditDistance, prefix }) => {
  const word = createWordArbitrary("abc").map((text) => prefix + text);
  fc.assert(
    fc.property(fc.uniqueArray(word, { size: "medium" }), word, (words, query) => {
      const dictionary = buildDictionary(words);
      const tokens = findSimilarTokens(dictionary, query, maxEditDistance)
        .filter(({ isPrefix }) => !isPrefix)
        .map(({ start }) => dictionary.tokens.get(start));
      expect(tokens).toEqual(
        words.filter((token) => isWithinEdits(token, query, maxEditDistance)).sort(),
      );
    }),
  );
});
