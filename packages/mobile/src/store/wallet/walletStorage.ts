import { deviceStorage } from "../persistence/deviceStorage";
import { decodeRecord, encodeRecord } from "../persistence/recordFormat";
import { getStorageKey, quarantineRecord } from "../persistence/storedRecord";
import { type WalletEntry, walletEntrySchema } from "./walletEntry";

/** One key per entry, so that a failed or damaged write affects no other ticket. */
const KEY_PREFIX = getStorageKey("ticket:");
const FORMAT = { formatVersion: 1, schema: walletEntrySchema };

/** Stores `entry` under `id`, or deletes `id` when `entry` is undefined. */
export function writeEntry(id: string, entry: WalletEntry | undefined): Promise<void> {
  return entry
    ? deviceStorage.setItem(KEY_PREFIX + id, encodeRecord(FORMAT, entry))
    : deviceStorage.removeItem(KEY_PREFIX + id);
}

async function quarantineEntry(key: string, text: string): Promise<WalletEntry> {
  const entry: WalletEntry = { kind: "unreadable", id: key.slice(KEY_PREFIX.length) };
  // When the copy fails the original stays, and the next launch tries again.
  await quarantineRecord(key, text)
    .then(() => writeEntry(entry.id, entry))
    .catch(() => undefined);
  return entry;
}

export async function readEntries(): Promise<WalletEntry[]> {
  const keys = (await deviceStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const records = await deviceStorage.multiGet(keys);
  return Promise.all(
    records.map(
      ([key, text]) => decodeRecord(FORMAT, text ?? "") ?? quarantineEntry(key, text ?? ""),
    ),
  );
}
