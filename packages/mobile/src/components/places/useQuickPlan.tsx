import { type ReactNode, useState } from "react";

import { useStartPlan } from "@/hooks/useStartPlan";
import type { JourneyEnd } from "@/lib/rides";
import { isLocationUsable, useLocationStore } from "@/store/locationStore";
import type { PlanDraft } from "@/store/planDraftStore";

import { PlacePicker } from "./PlacePicker";
import { strings } from "./strings";

type JourneyEnds = Pick<PlanDraft, JourneyEnd>;

interface QuickPlan {
  /** A null `from` is the current location where that is available. Any other null end is picked. */
  planJourney: (ends: JourneyEnds) => void;
  /** The picker for the missing end, which the caller renders. */
  endPicker: ReactNode;
}

export function useQuickPlan(): QuickPlan {
  const startPlan = useStartPlan();
  const hasLocation = useLocationStore(isLocationUsable);
  const [incompleteEnds, setIncompleteEnds] = useState<JourneyEnds | null>(null);
  const missingEnd = incompleteEnds?.to ? "from" : "to";

  function planJourney(ends: JourneyEnds): void {
    if (ends.to && (ends.from || hasLocation)) void startPlan(ends);
    else setIncompleteEnds(ends);
  }

  const endPicker = incompleteEnds && (
    <PlacePicker
      title={strings.pickerTitle[missingEnd]}
      allowCurrentLocation
      onSelect={(place) => {
        setIncompleteEnds(null);
        void startPlan({ ...incompleteEnds, [missingEnd]: place });
      }}
      onClose={() => setIncompleteEnds(null)}
    />
  );
  return { planJourney, endPicker };
}
