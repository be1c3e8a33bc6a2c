import fc from "fast-check";

const FRAGMENTS = [
  "",
  ",",
  ";",
  "\n",
  "\r",
  '"',
  " ",
  "\0",
  "\uFEFF",
  "é",
  "-",
  "0",
  "1",
  "2",
  "4",
  "-1",
  "1e999",
  "99999999999",
  "NaN",
  "99:59:59",
  "00:00:00",
  "__proto__",
];

/** Generates copies of `text` with a few tokens replaced, and sometimes with its end cut off. */
export function createDamagedTextArbitrary(text: string): fc.Arbitrary<string> {
  const tokens = text.split(/([,\n])/);
  const replacement = fc.oneof(
    fc.constantFrom(...FRAGMENTS),
    fc.constantFrom(...tokens),
    fc.string(),
  );
  const edits = fc.array(fc.tuple(fc.noBias(fc.nat(tokens.length - 1)), replacement), {
    minLength: 1,
    maxLength: 3,
  });
  const length = fc.oneof({ arbitrary: fc.constant(Infinity), weight: 4 }, fc.nat(text.length));
  return fc.tuple(edits, length).map(([editList, maxLength]) => {
    const damagedTokens = [...tokens];
    for (const [index, fragment] of editList) damagedTokens[index] = fragment;
    return damagedTokens.join("").slice(0, maxLength);
  });
}
