import { findPlanRequestError, formatInstant, type Place } from "@thonder/domain";
import { useNavigation, useRouter } from "expo-router";

import { createCurrentLocationPlace, isCurrentLocation } from "@/lib/currentLocation";
import { countMinutesBetween } from "@/lib/format";
import { getResultsHref, type PlanSearch } from "@/lib/planLink";
import { strings } from "@/lib/strings";
import { getNowMs } from "@/store/clockStore";
import { isLocationUsable, requestLocation, useLocationStore } from "@/store/locationStore";
import {
  getPlanDraft,
  type PlanDraft,
  type PlanDraftError,
  updatePlanDraft,
} from "@/store/planDraftStore";
import { addRecentSearch } from "@/store/recentsStore";
import { useSettingsStore } from "@/store/settingsStore";
import { showProgressToast } from "@/store/toastStore";

import { useGoHome } from "./useGoHome";

/** Replaces an empty end, or an earlier "Current location", with the device's present position. */
async function resolveJourneyEnd(place: Place | null): Promise<Place | null> {
  if (place && !isCurrentLocation(place)) return place;
  const { position } = await showProgressToast(strings.locating, requestLocation());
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

/** A quick plan keeps the form's options, except a parked car and a time that has passed. */
function getQuickPlanDefaults({ time }: PlanDraft): Partial<PlanDraft> {
  const isPast = time !== null && countMinutesBetween(getNowMs(), time) < 0;
  return { parkedAt: undefined, ...(isPast && { time: null, timeMode: "depart" }) };
}

/**
 * Returns a function that applies `changes` to the plan draft, records the search and opens its
 * results. An incomplete or invalid draft opens on Home instead, with the reason.
 */
export function useStartPlan(): (changes?: Partial<PlanDraft>) => Promise<void> {
  const router = useRouter();
  const navigation = useNavigation();
  const goHome = useGoHome();
  return async (changes) => {
    updatePlanDraft(changes ? { ...getQuickPlanDefaults(getPlanDraft()), ...changes } : {});
    const draft = getPlanDraft();
    const result = await resolveDraft(draft);
    // During a slow fix the traveller may have edited the draft or opened another screen.
    if (getPlanDraft() !== draft || !navigation.isFocused()) return;
    if (typeof result === "string") {
      updatePlanDraft({ error: result });
      goHome();
      return;
    }
    addRecentSearch(result);
    router.navigate(getResultsHref(result));
  };
}
