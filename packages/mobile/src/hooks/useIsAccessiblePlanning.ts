import { usePlanDraftStore } from "@/store/planDraftStore";
import { useSettingsStore } from "@/store/settingsStore";

/** Returns the state of Home's Accessibility switch. */
export function useIsAccessiblePlanning(): boolean {
  const accessibleDefault = useSettingsStore((settings) => settings.accessibleDefault);
  const accessible = usePlanDraftStore((draft) => draft.accessible);
  return accessible ?? accessibleDefault;
}
