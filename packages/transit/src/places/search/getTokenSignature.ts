/**
 * Returns a mask with one bit for each thirty-second of the dictionary that the tokens from `start`
 * up to `end` touch. An entry and a query term with no common bit have no common token.
 */
export function getTokenSignature(start: number, end: number, tokenCount: number): number {
  const firstBit = Math.floor((start * 32) / tokenCount);
  const lastBit = Math.floor(((end - 1) * 32) / tokenCount);
  return (-1 << firstBit) & (-1 >>> (31 - lastBit));
}
