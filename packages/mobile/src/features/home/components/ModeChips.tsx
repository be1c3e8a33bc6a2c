import { PLAN_MODES, type PlanMode } from "@thonder/domain";
import type { ReactNode } from "react";

import { MODE_ICONS } from "@/components/transit";
import { Chip, ChipGroup, Column } from "@/components/ui";
import { updatePlanDraft, usePlanDraftStore } from "@/store/planDraftStore";
import { showToast } from "@/store/toastStore";

import { strings } from "../strings";

const MODE_ROWS: PlanMode[][] = [
  ["bus", "coach", "rail"],
  ["parkAndRide", "bike"],
];

export function ModeChips(): ReactNode {
  const modes = usePlanDraftStore((draft) => draft.modes);

  function toggleMode(toggledMode: PlanMode): void {
    const nextModes = PLAN_MODES.filter((mode) => modes.includes(mode) !== (mode === toggledMode));
    if (nextModes.length === 0) showToast({ message: strings.keepOneMode });
    else updatePlanDraft({ modes: nextModes });
  }

  return (
    <Column role="group" aria-label={strings.modesLabel} gap="sm">
      {MODE_ROWS.map((rowModes) => (
        <ChipGroup key={rowModes[0]}>
          {rowModes.map((mode) => (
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
      ))}
    </Column>
  );
}
