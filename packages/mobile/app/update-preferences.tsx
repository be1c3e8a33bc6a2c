import type { ReactNode } from "react";

import { PreferencesView } from "@/features/updates/components/PreferencesView";

export default function UpdatePreferencesRoute(): ReactNode {
  return <PreferencesView />;
}
