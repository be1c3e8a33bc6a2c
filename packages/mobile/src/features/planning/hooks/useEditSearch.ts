import { useGoHome } from "@/hooks/useGoHome";
import type { PlanSearch } from "@/lib/planLink";
import { updatePlanDraft } from "@/store/planDraftStore";

/** Returns a function that opens Home with `search` in the form. */
export function useEditSearch({
  from,
  to,
  time,
  timeMode,
  modes,
  accessible,
  parkedAt,
}: PlanSearch): () => void {
  const goHome = useGoHome();
  return () => {
    updatePlanDraft({ from, to, time, timeMode, modes, accessible, parkedAt });
    goHome();
  };
}
