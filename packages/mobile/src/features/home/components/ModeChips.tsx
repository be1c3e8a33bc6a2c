import { PLAN_MODES, type PlanMode } from "@thonder/domain";
import type { ReactNode } from "react";

import { MODE_ICONS } from "@/components/transit";
import { Chip, ChipGroup } from "@/components/ui";
import { updatePlanDraft, usePlanDraftStore } from "@/store/planDraftStore";
import { showToast } from "@/store/toastStore";

import { strings } from "../strings";

export function ModeChips(): ReactNode {
  const modes = usePlanDraftStore((draft) => draft.modes);

  function toggleMode(toggledMode: PlanMode): void {
    const nextModes = PLAN_MODES.filter((mode) => modes.includes(mode) !== (mode === toggledMode));
    if (nextModes.length === 0) showToast({ message: strings.keepOneMode });
    else updatePlanDraft({ modes: nextModes });
  }

  return (
    <ChipGroup role="group" aria-label={strings.modesLabel}>
      {PLAN_MODES.map((mode) => (
        <Chip
          key={mode}
          fill
          label={strings.modes[mode]}
          icon={MODE_ICONS[mode]}
          selected={modes.includes(mode)}
          onPress={() => toggleMode(mode)}
        />
      ))}
    </ChipGroup>
  );
}
