import { loadClock } from "./clockStore";
import { loadFavourites } from "./favouritesStore";
import { loadRecents } from "./recentsStore";
import { loadSavedJourneys } from "./savedJourneysStore";
import { loadSavedPlaces } from "./savedPlacesStore";
import { loadSettings } from "./settingsStore";
import { loadUpdates } from "./updatesStore";
import { loadWallet } from "./wallet";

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
