import type { ReactNode } from "react";

import { Screen } from "@/components/layout";
import { Card, Section, SegmentedControl } from "@/components/ui";
import { THEME_MODES, updateSettings, useSettingsStore } from "@/store/settingsStore";

import { strings } from "../strings";
import { PlanningSection } from "./PlanningSection";
import { RecentsSection } from "./RecentsSection";

const THEME_OPTIONS = THEME_MODES.map((value) => ({ value, label: strings.themeModes[value] }));

interface SettingsViewProps {
  /** Further fields in the planning card, each preceded by a `Divider`. */
  planningSettings?: ReactNode;
  /** Further sections, after the planning card. */
  children?: ReactNode;
  /** The last section. */
  footer?: ReactNode;
}

export function SettingsView({ planningSettings, children, footer }: SettingsViewProps): ReactNode {
  const settings = useSettingsStore();
  return (
    <Screen showBack title={strings.title} eyebrow={strings.eyebrow}>
      <PlanningSection>{planningSettings}</PlanningSection>
      {children}
      <Section title={strings.appearance}>
        <Card>
          <SegmentedControl
            label={strings.theme}
            options={THEME_OPTIONS}
            value={settings.themeMode}
            onChange={(themeMode) => updateSettings({ themeMode })}
          />
        </Card>
      </Section>
      <RecentsSection />
      {footer}
    </Screen>
  );
}
