import { resolve } from "node:path";

export function resolveProjectPath(...segments: string[]): string {
  return resolve(import.meta.dirname, "../..", ...segments);
}
