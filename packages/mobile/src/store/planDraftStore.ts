import { type Place, type PlanRequest, TRANSIT_MODES } from "@thonder/domain";
import { create } from "zustand";

export type PlanDraftError =
  | "missing_from"
  | "missing_to"
  | "same_place"
  | "date_too_far"
  | "location_unavailable"
  | "invalid_link";

export interface PlanDraft extends Pick<PlanRequest, "timeMode" | "modes"> {
  /** Null stands for the current location where that is available. */
  from: Place | null;
  to: Place | null;
  /** Null stands for the time of the search. */
  time: string | null;
  /** Null follows the default in Settings. */
  accessible: boolean | null;
  /** The site where the car is parked, for a park and ride return trip. */
  parkedAt: Place | undefined;
  /** Why the last attempt to plan was refused; any edit clears it. */
  error: PlanDraftError | null;
}

export const usePlanDraftStore = create<PlanDraft>(() => ({
  from: null,
  to: null,
  time: null,
  timeMode: "depart",
  modes: [...TRANSIT_MODES],
  accessible: null,
  parkedAt: undefined,
  error: null,
}));

export const getPlanDraft = usePlanDraftStore.getState;

export function updatePlanDraft(changes: Partial<PlanDraft>): void {
  usePlanDraftStore.setState({ error: null, ...changes });
}
