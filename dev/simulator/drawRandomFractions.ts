import { createHash } from "node:crypto";

/** Returns eight numbers in [0, 1) that depend only on `seed` and `key`. */
export function drawRandomFractions(seed: number, key: string): number[] {
  const digest = createHash("sha256").update(`${seed}:${key}`).digest();
  return Array.from({ length: 8 }, (_value, index) => digest.readUInt32LE(index * 4) / 2 ** 32);
}
