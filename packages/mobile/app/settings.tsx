import type { ReactNode } from "react";

import { SettingsView } from "@/features/settings/components/SettingsView";

export default function SettingsRoute(): ReactNode {
  return <SettingsView />;
}
