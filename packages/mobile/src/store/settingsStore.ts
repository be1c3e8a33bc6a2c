import { planRequestSchema } from "@thonder/domain";
import { z } from "zod";

import { createPersistedStore } from "./persistence/createPersistedStore";

export const THEME_MODES = ["system", "light", "dark"] as const;

const settingsSchema = planRequestSchema
  .pick({ maxWalkMetres: true, walkSpeedKph: true, extraChangeMinutes: true })
  .extend({
    accessibleDefault: z.boolean().default(false),
    co2Baseline: z.enum(["car"]).default("car"),
    themeMode: z.enum(THEME_MODES).default("system"),
  });
export type Settings = z.infer<typeof settingsSchema>;

const store = createPersistedStore({
  name: "settings",
  formatVersion: 1,
  schema: settingsSchema,
  initialState: settingsSchema.parse({}),
});

export const useSettingsStore = store.useStore;
export const loadSettings = store.load;

export function updateSettings(changes: Partial<Settings>): void {
  void store.update(() => changes);
}
