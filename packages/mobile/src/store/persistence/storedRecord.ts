import { deviceStorage } from "./deviceStorage";

export function getStorageKey(name: string): string {
  return `thonder:${name}`;
}

/** Copies unreadable `text` to a key that is never overwritten, so that `key` can be reused. */
export async function quarantineRecord(key: string, text: string): Promise<void> {
  await deviceStorage.setItem(`quarantine:${key}:${Date.now()}`, text);
}
