import * as z from "zod";

import { idSchema } from "../network/line";
import { clockTimeSchema } from "../time/regionalTime";

export const MAX_FOLLOWED_LINE_COUNT = 100;

/** `firestore.rules` holds the same limits. */
export const updatePreferenceSchema = z
  .object({
    /** Line ids, which stay the same across timetables. */
    followedLines: z.array(idSchema).max(MAX_FOLLOWED_LINE_COUNT),
    pushEnabled: z.boolean(),
    /** Regional wall-clock times. */
    quietStart: clockTimeSchema.nullable().default(null),
    quietEnd: clockTimeSchema.nullable().default(null),
    pushToken: z.string().min(1).max(4096).nullable().default(null),
  })
  .refine(({ quietStart, quietEnd }) => (quietStart === null) === (quietEnd === null), {
    path: ["quietEnd"],
    message: "expected both or neither of quietStart and quietEnd",
  });
export type UpdatePreference = z.infer<typeof updatePreferenceSchema>;
