import { useFocusEffect } from "expo-router";

import { useGoHome } from "@/hooks/useGoHome";
import { updatePlanDraft } from "@/store/planDraftStore";

/** Leaves a route whose link is malformed for a fresh search, with an explanation. */
export function InvalidLinkRedirect(): null {
  const goHome = useGoHome();
  useFocusEffect(() => {
    updatePlanDraft({ error: "invalid_link" });
    goHome();
  });
  return null;
}
