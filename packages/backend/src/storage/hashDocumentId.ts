import { createHash } from "node:crypto";

/** Returns a short, valid document id for `parts`, whatever characters they hold. */
export function hashDocumentId(...parts: string[]): string {
  return createHash("sha256").update(JSON.stringify(parts)).digest("hex").slice(0, 32);
}
