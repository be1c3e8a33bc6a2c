import fc from "fast-check";

/** Generates copies of `bytes` in which a few bytes are replaced, inserted or removed. */
export function createDamagedBytesArbitrary(bytes: Uint8Array): fc.Arbitrary<Uint8Array> {
  const editArbitrary = fc.tuple(fc.nat(bytes.length), fc.constantFrom(1, 1, 1, 0, 2), fc.nat(255));
  return fc.array(editArbitrary, { minLength: 1, maxLength: 3 }).map((edits) => {
    const damagedBytes = [...bytes];
    for (const edit of edits) damagedBytes.splice(...edit);
    return Buffer.from(damagedBytes);
  });
}
