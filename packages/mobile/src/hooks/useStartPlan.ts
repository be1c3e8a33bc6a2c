import { findPlanRequestError, formatInstant, type Place } from "@thonder/domain";
import { useRouter } from "expo-router";

import { createCurrentLocationPlace, isCurrentLocation } from "@/lib/currentLocation";
import { getResultsHref, type PlanSearch } from "@/lib/planLink";
import { getNowMs } from "@/store/clockStore";
import { isLocationUsable, requestLocation, useLocationStore } from "@/store/locationStore";
import {
  type PlanDraft,
  type PlanDraftError,
  updatePlanDraft,
  usePlanDraftStore,
} from "@/store/planDraftStore";
import { addRecentSearch } from "@/store/recentsStore";
import { useSettingsStore } from "@/store/settingsStore";

import { useGoHome } from "./useGoHome";

/** Replaces an empty end, or an earlier "Current location", with the device's present position. */
async function resolveJourneyEnd(place: Place | null): Promise<Place | null> {
  if (place && !isCurrentLocation(place)) return place;
  const { position } = await requestLocation();
  return position && createCurrentLocationPlace(position);
}

async function resolveDraft(draft: PlanDraft): Promise<PlanSearch | PlanDraftError> {
  const hasDefaultFrom =
    isLocationUsable(useLocationStore.getState()) && !isCurrentLocation(draft.to);
  if (!draft.from && !hasDefaultFrom) return "missing_from";
  if (!draft.to) return "missing_to";
  const from = await resolveJourneyEnd(draft.from);
  const to = await resolveJourneyEnd(draft.to);
  if (!from || !to) return "location_unavailable";

  const { time, timeMode, modes } = draft;
  const parkedAt = modes.includes("parkAndRide") ? draft.parkedAt : undefined;
  const nowMs = getNowMs();
  const accessible = draft.accessible ?? useSettingsStore.getState().accessibleDefault;
  return (
    findPlanRequestError({ from, to, time: time ?? formatInstant(nowMs) }, nowMs) ?? {
      from,
      to,
      time,
      timeMode,
      modes,
      accessible,
      parkedAt,
    }
  );
}

/**
 * Returns a function that applies `changes` to the plan draft, records the search and opens its
 * results. An incomplete or invalid draft opens on Home instead, with the reason.
 */
export function useStartPlan(): (changes?: Partial<PlanDraft>) => Promise<void> {
  const router = useRouter();
  const goHome = useGoHome();
  return async (changes) => {
    updatePlanDraft(changes ? { parkedAt: undefined, ...changes } : {});
    const result = await resolveDraft(usePlanDraftStore.getState());
    if (typeof result === "string") {
      updatePlanDraft({ error: result });
      goHome();
      return;
    }
    addRecentSearch(result);
    router.navigate(getResultsHref(result));
  };
}
