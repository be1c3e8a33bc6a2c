import type { ReactNode } from "react";

import { MODE_ICONS } from "@/components/transit";
import { Banner } from "@/components/ui";
import { updatePlanDraft, usePlanDraftStore } from "@/store/planDraftStore";

import { strings } from "../strings";

export function ParkedCarField({ onEdit }: { onEdit: () => void }): ReactNode {
  const { modes, parkedAt } = usePlanDraftStore();
  if (!modes.includes("parkAndRide")) return null;
  return parkedAt ? (
    <Banner
      icon={MODE_ICONS.car}
      message={strings.parkedAt(parkedAt.name)}
      action={{ label: strings.remove, onPress: () => updatePlanDraft({ parkedAt: undefined }) }}
    />
  ) : (
    <Banner tone="neutral" icon={MODE_ICONS.car} message={strings.chooseCarPark} onPress={onEdit} />
  );
}
