import { getServiceDate, isSamePlace, type Itinerary, type PlanRequest } from "@thonder/domain";

import { getNowMs } from "@/store/clockStore";
import {
  addSavedJourney,
  removeSavedJourney,
  type SavedJourney,
  useSavedJourneysStore,
} from "@/store/savedJourneysStore";
import { showToast, showUndoToast } from "@/store/toastStore";

import { strings } from "../strings";
import { findSavedProblem } from "./journeyState";

const MAX_SAVED_JOURNEY_COUNT = 6;

/**
 * Saves `itinerary` in place of any broken journey to the same destination on the same day.
 * Resolves to whether it is stored; if not, a toast has given the reason.
 */
export async function pinJourney(request: PlanRequest, itinerary: Itinerary): Promise<boolean> {
  const { journeys } = useSavedJourneysStore.getState();
  const replaced = journeys.filter(
    (journey) =>
      isSamePlace(journey.request.to, request.to) &&
      getServiceDate(journey.itinerary.departAt) === getServiceDate(itinerary.departAt) &&
      findSavedProblem(journey) !== null,
  );
  if (journeys.length - replaced.length >= MAX_SAVED_JOURNEY_COUNT) {
    showToast({ message: strings.limitReached(MAX_SAVED_JOURNEY_COUNT) });
    return false;
  }
  for (const journey of replaced) removeSavedJourney(journey.itinerary.id);
  return addSavedJourney({
    request,
    itinerary,
    updates: [],
    updatedAtMs: getNowMs(),
    remindAtMs: null,
  });
}

export function unpinJourney(journey: SavedJourney): void {
  const hasPendingReminder = journey.remindAtMs !== null && journey.remindAtMs > getNowMs();
  removeSavedJourney(journey.itinerary.id);
  showUndoToast(
    hasPendingReminder ? strings.unpinnedWithReminderToast : strings.unpinnedToast,
    () => void addSavedJourney(journey),
  );
}
