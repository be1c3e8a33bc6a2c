import { collectEntries, countPostings, type SearchContext } from "./collectEntries";
import { addMisspellings, createTerms, listRegroupings, type QueryTerm } from "./queryTerms";

/** With fewer results than this as typed, a word may be misspelt. */
export const MIN_RESULT_COUNT = 3;
const REGROUPING_PENALTY = 4;
const MISSPELLING_PENALTY = 12;

/** One word may be absent from the data, such as a townland. The first word names the place. */
function collectPartialMatches(context: SearchContext, terms: QueryTerm[]): void {
  const requiredTerms = terms.filter(({ isOptional, word }) => !isOptional && word !== "st");
  for (const omittedTerm of requiredTerms.slice(1))
    collectEntries(
      context,
      terms.map((term) => (term === omittedTerm ? { ...term, isOptional: true } : term)),
    );
}

/** Collects the entries that match `words`, loosening the match only while there are too few. */
export function collectMatches(context: SearchContext, words: string[]): void {
  const {
    index,
    topEntries: { entries },
  } = context;
  const terms = createTerms(index, words);
  collectEntries(context, terms);
  for (const regrouping of listRegroupings(index, terms))
    collectEntries(context, regrouping, REGROUPING_PENALTY);
  if (entries.length >= MIN_RESULT_COUNT) return;

  // A word that the index hardly knows is the likeliest misspelling, so it is corrected first.
  const isRare = (term: QueryTerm): boolean => countPostings(index, term) < MIN_RESULT_COUNT;
  const correctedTerms = terms.map((term) => (isRare(term) ? addMisspellings(index, term) : term));
  if (terms.some(isRare)) collectEntries(context, correctedTerms, MISSPELLING_PENALTY);
  if (entries.length > 0) return;

  collectEntries(
    context,
    terms.map((term, termIndex) =>
      isRare(term) ? correctedTerms[termIndex] : addMisspellings(index, term),
    ),
  );
  if (entries.length === 0) collectPartialMatches(context, correctedTerms);
}
