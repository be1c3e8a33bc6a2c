const MINOR_WORDS = new Set("a an and at by for in na of on the to via".split(" "));
const ACRONYMS = new Set(
  "ii iii iv vi vii viii ni uk eu usa gaa raf psni qub ymca ps uu".split(" "),
);
/** Words without a vowel that are not acronyms. */
const CONTRACTIONS = new Set(
  "st rd dr mt ct pk pl sq ln gt stn ctr gdns hts blvd ltd mr mrs mc nth sth xrds".split(" "),
);
const MAX_ACRONYM_LENGTH = 4;

function capitalize(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}

function convertWord(word: string, isInside: boolean): string {
  if (/^\d+(st|nd|rd|th)$/.test(word) || (isInside && MINOR_WORDS.has(word))) return word;
  if (/\d/.test(word) || ACRONYMS.has(word)) return word.toUpperCase();
  if (/^[b-df-hj-np-tv-xz]+$/.test(word) && !CONTRACTIONS.has(word)) return word.toUpperCase();
  const prefix = /^(mc|[odl]['’])(?=\p{L}{2})/u.exec(word)?.[0] ?? "";
  return capitalize(prefix) + capitalize(word.slice(prefix.length));
}

function isUpperCase(name: string): boolean {
  return name === name.toUpperCase();
}

/** Converts a name that is all upper case or all lower case. Mixed case is the author's choice. */
export function toOrdinaryCase(name: string): string {
  const lowerCaseName = name.toLowerCase();
  if (name !== lowerCaseName && !isUpperCase(name)) return name;
  return lowerCaseName.replace(/[\p{L}\p{N}][\p{L}\p{M}\p{N}'’]*/gu, (word, offset: number) =>
    convertWord(word, offset > 0 && offset + word.length < name.length - 1),
  );
}

/**
 * Returns a function that tidies the spacing and letter case of one of `names`. A short upper-case
 * name is an acronym ("KFC") unless most of `names` are upper case too ("MOY").
 */
export function createNameCleaner(names: readonly string[]): (name: string) => string {
  const keepsAcronyms = names.filter(isUpperCase).length * 2 <= names.length;
  return (name) => {
    const text = name
      .replace(/[\s\p{Cc}]{2,}|[^\S ]|\p{Cc}/gu, " ")
      .replaceAll("’", "'")
      .trim();
    const isAcronym = keepsAcronyms && text.length <= MAX_ACRONYM_LENGTH && isUpperCase(text);
    return (isAcronym ? text : toOrdinaryCase(text)).replace(/\bSt\. /g, "St ");
  };
}
