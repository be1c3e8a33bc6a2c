import {
  describedLineSchema,
  type UpdatePreference,
  updatePreferenceSchema,
} from "@thonder/domain";
import { z } from "zod";

import { createPersistedStore } from "./persistence/createPersistedStore";

const updatesStateSchema = z.object({
  ...updatePreferenceSchema.shape,
  /** Whole lines, so that they can be shown offline. */
  followedLines: z.array(describedLineSchema),
  readAlertIds: z.array(z.string()),
  /** The alerts that need no local notification any more. */
  handledAlertIds: z.array(z.string()),
});
export type UpdatesState = z.infer<typeof updatesStateSchema>;

const store = createPersistedStore<UpdatesState>({
  name: "updates",
  formatVersion: 1,
  schema: updatesStateSchema,
  initialState: {
    followedLines: [],
    pushEnabled: false,
    quietStart: null,
    quietEnd: null,
    pushToken: null,
    readAlertIds: [],
    handledAlertIds: [],
  },
});

/** After push is switched off, `pushToken` stays set until the server has deleted the subscription. */
export const useUpdatesStore = store.useStore;
export const loadUpdates = store.load;
export const changeUpdatesState = store.update;

export function toUpdatePreference(state: UpdatesState): UpdatePreference {
  const { followedLines, pushEnabled, quietStart, quietEnd, pushToken } = state;
  const lineIds = followedLines.map(({ lineId }) => lineId);
  return { followedLines: lineIds, pushEnabled, quietStart, quietEnd, pushToken };
}
