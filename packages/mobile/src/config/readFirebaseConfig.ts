import { formatSchemaError } from "@thonder/domain";
import Constants from "expo-constants";
import { z } from "zod";

const firebaseConfigSchema = z.object({ projectId: z.string().min(1), apiKey: z.string().min(1) });

/** Reads the Firebase project that `app.config.ts` embedded at build time. */
export function readFirebaseConfig(): z.infer<typeof firebaseConfigSchema> {
  const result = firebaseConfigSchema.safeParse(Constants.expoConfig?.extra?.firebase);
  if (result.success) return result.data;
  throw new Error(
    `Invalid extra.firebase in the app config (${formatSchemaError(result.error)}). Set FIREBASE_PROJECT_ID and FIREBASE_API_KEY, then rebuild.`,
  );
}
