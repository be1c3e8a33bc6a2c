import type { PropsWithChildren, ReactNode } from "react";

import { Card, ChoiceField, Divider, Section, SwitchRow } from "@/components/ui";
import { formatDistance } from "@/lib/format";
import { updatePlanDraft } from "@/store/planDraftStore";
import { updateSettings, useSettingsStore } from "@/store/settingsStore";

import { strings } from "../strings";

const WALK_OPTIONS = [400, 700, 1000, 2000].map((value) => ({
  value,
  label: formatDistance(value),
}));
const CO2_OPTIONS = [{ value: "car", label: strings.co2Baselines.car }] as const;

function setAccessibleDefault(accessibleDefault: boolean): void {
  updateSettings({ accessibleDefault });
  updatePlanDraft({ accessible: null });
}

export function PlanningSection({ children }: PropsWithChildren): ReactNode {
  const settings = useSettingsStore();
  return (
    <Section title={strings.planning}>
      <Card>
        <SwitchRow
          title={strings.accessibility}
          subtitle={strings.accessibilityHint}
          value={settings.accessibleDefault}
          onChange={setAccessibleDefault}
        />
        <Divider />
        <ChoiceField
          label={strings.maxWalk}
          hint={strings.maxWalkHint}
          options={WALK_OPTIONS}
          value={settings.maxWalkMetres}
          onChange={(maxWalkMetres) => updateSettings({ maxWalkMetres })}
        />
        {children}
        <Divider />
        <ChoiceField
          label={strings.co2}
          hint={strings.co2Hint}
          options={CO2_OPTIONS}
          value={settings.co2Baseline}
          onChange={(co2Baseline) => updateSettings({ co2Baseline })}
        />
      </Card>
    </Section>
  );
}
