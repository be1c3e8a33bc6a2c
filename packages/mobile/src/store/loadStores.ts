import { loadClock } from "./clockStore";
import { loadFavourites } from "./favouritesStore";
import { retryPersistedStores } from "./persistence/createPersistedStore";
import { loadRecents } from "./recentsStore";
import { loadSavedJourneys } from "./savedJourneysStore";
import { loadSavedPlaces } from "./savedPlacesStore";
import { loadSettings } from "./settingsStore";
import { loadUpdates } from "./updatesStore";
import { loadWallet, retryUnsavedEntries } from "./wallet";

/** Waits for the stores that the first screen reads. Never rejects. */
export async function loadStores(): Promise<void> {
  await Promise.all([
    loadClock(),
    loadFavourites(),
    loadRecents(),
    loadSavedJourneys(),
    loadSavedPlaces(),
    loadSettings(),
    loadUpdates(),
    loadWallet(),
  ]);
}

/** Repeats every read or write of a device record that has failed. Never rejects. */
export async function retryStorageOperations(): Promise<void> {
  await Promise.all([retryPersistedStores(), loadWallet(), retryUnsavedEntries()]);
}
