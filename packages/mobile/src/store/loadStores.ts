import { loadClock } from "./clockStore";
import { loadFavourites } from "./favouritesStore";
import { loadRecents } from "./recentsStore";
import { loadSettings } from "./settingsStore";

/** Waits for the stores that the first screen reads. Never rejects. */
export async function loadStores(): Promise<void> {
  await Promise.all([loadClock(), loadFavourites(), loadRecents(), loadSettings()]);
}
