/** Longer words are truncated, in names and in queries alike. */
const MAX_WORD_LENGTH = 32;

/** Most names are short ASCII words with single spaces, which need no Unicode folding. */
const PLAIN_TEXT_PATTERN = /^[a-z\d]{1,32}(?: [a-z\d]{1,32})*$/i;
const PHRASE_SEPARATOR = /[,/()@]| - /;

const ABBREVIATIONS = new Map(
  Object.entries({
    av: "avenue",
    ave: "avenue",
    blvd: "boulevard",
    center: "centre",
    cl: "close",
    cres: "crescent",
    ct: "court",
    ctr: "centre",
    dr: "drive",
    est: "estate",
    gdns: "gardens",
    gt: "great",
    hosp: "hospital",
    hts: "heights",
    hwy: "highway",
    jct: "junction",
    lderry: "londonderry",
    ln: "lane",
    lwr: "lower",
    mt: "mount",
    nards: "newtownards",
    nth: "north",
    pde: "parade",
    pk: "park",
    pl: "place",
    rd: "road",
    sq: "square",
    sth: "south",
    stn: "station",
    tce: "terrace",
    uni: "university",
    upr: "upper",
    xrds: "crossroads",
  }),
);

/** "St" after one of these words is "Saint", as in "Church of St Anne". */
const WORDS_BEFORE_SAINT = new Set(["and", "at", "of", "the", "mount", "old", "upper", "lower"]);

/** Splits `text` into lower-case words without accents or apostrophes. */
export function splitWords(text: string): string[] {
  if (PLAIN_TEXT_PATTERN.test(text)) return text.toLowerCase().split(" ");
  const foldedText = text
    .replace(/['’‘`´ʼ]/g, "")
    .normalize("NFKD")
    .replace(/\p{M}/gu, "")
    .toLowerCase()
    .replace(/\bp ?[&+] ?r\b/g, "park and ride")
    .replace(/[&+]/g, " and ");
  const words = foldedText.match(/[\p{L}\p{N}]+/gu) ?? [];
  return words.map((word) =>
    word.length > MAX_WORD_LENGTH ? Array.from(word).slice(0, MAX_WORD_LENGTH).join("") : word,
  );
}

/** Returns the words that `word` may abbreviate. */
export function getExpansions(word: string): string[] {
  if (word === "st") return ["street", "saint"];
  const expansion = ABBREVIATIONS.get(word);
  return expansion === undefined ? [] : [expansion];
}

function expandWord(word: string, index: number, words: string[]): string {
  if (word !== "st") return ABBREVIATIONS.get(word) ?? word;
  if (index === words.length - 1) return "street";
  const isSaint =
    index === 0 || WORDS_BEFORE_SAINT.has(words[index - 1]) || /^\d+[a-z]?$/.test(words[index - 1]);
  return isSaint ? "saint" : "street";
}

/** Returns the canonical words of a place name, with abbreviations expanded. */
export function tokenizeName(name: string): string[] {
  if (!PHRASE_SEPARATOR.test(name)) return splitWords(name).map(expandWord);
  return name.split(PHRASE_SEPARATOR).flatMap((phrase) => splitWords(phrase).map(expandWord));
}

/** Returns a key that is equal for spellings of one name, such as "St Anne's" and "Saint Annes". */
export function getNameKey(name: string): string {
  return tokenizeName(name).join("");
}
