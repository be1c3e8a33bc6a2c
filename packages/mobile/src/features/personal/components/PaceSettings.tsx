import { DEFAULT_WALK_SPEED_KPH } from "@thonder/domain";
import type { ReactNode } from "react";

import { ChoiceField, Divider } from "@/components/ui";
import { updateSettings, useSettingsStore } from "@/store/settingsStore";

import { strings } from "../strings";

const WALK_SPEED_OPTIONS = [
  { value: 3, label: strings.walkSpeeds.slow },
  { value: DEFAULT_WALK_SPEED_KPH, label: strings.walkSpeeds.average },
  { value: 6, label: strings.walkSpeeds.brisk },
];
const EXTRA_CHANGE_OPTIONS = [0, 2, 5, 10].map((value) => ({
  value,
  label: strings.extraMinutes(value),
}));

export function PaceSettings(): ReactNode {
  const settings = useSettingsStore();
  return (
    <>
      <Divider />
      <ChoiceField
        label={strings.walkSpeed}
        hint={strings.walkSpeedHint(Math.round(60 / settings.walkSpeedKph))}
        options={WALK_SPEED_OPTIONS}
        value={settings.walkSpeedKph}
        onChange={(walkSpeedKph) => updateSettings({ walkSpeedKph })}
      />
      <Divider />
      <ChoiceField
        label={strings.extraChange}
        hint={strings.extraChangeHint}
        options={EXTRA_CHANGE_OPTIONS}
        value={settings.extraChangeMinutes}
        onChange={(extraChangeMinutes) => updateSettings({ extraChangeMinutes })}
      />
    </>
  );
}
