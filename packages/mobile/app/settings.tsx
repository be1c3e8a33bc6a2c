import type { ReactNode } from "react";

import { AboutLink } from "@/features/about/components/AboutLink";
import { PaceSettings } from "@/features/personal/components/PaceSettings";
import { SavedPlacesSection } from "@/features/personal/components/SavedPlacesSection";
import { SettingsView } from "@/features/settings/components/SettingsView";
import { PreferencesLink } from "@/features/updates/components/PreferencesLink";

export default function SettingsRoute(): ReactNode {
  return (
    <SettingsView planningSettings={<PaceSettings />} footer={<AboutLink />}>
      <SavedPlacesSection />
      <PreferencesLink />
    </SettingsView>
  );
}
