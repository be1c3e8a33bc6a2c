import { INSTALL_ID_CLAIM } from "@thonder/domain";
import type { Auth } from "firebase-admin/auth";
import type { Firestore } from "firebase-admin/firestore";
import * as z from "zod";

import { createFirestoreRepository } from "../storage/createFirestoreRepository";
import type { DocumentRepository } from "../storage/documentRepository";

export const installRecordSchema = z.object({
  formatVersion: z.literal(1),
  /** SHA-256, in hexadecimal. The secret is a random UUID, so it needs no salt or stretching. */
  secretHash: z.hash("sha256"),
});

export interface InstallRepository {
  installs: DocumentRepository<z.infer<typeof installRecordSchema>>;
  /** Sets the install ID claim of `uid`, keeping its other custom claims. */
  setInstallClaim(uid: string, installId: string): Promise<void>;
}

export function createInstallRepository(firestore: Firestore, auth: Auth): InstallRepository {
  return {
    installs: createFirestoreRepository(firestore.collection("installs"), installRecordSchema),
    async setInstallClaim(uid, installId) {
      const { customClaims } = await auth.getUser(uid);
      await auth.setCustomUserClaims(uid, { ...customClaims, [INSTALL_ID_CLAIM]: installId });
    },
  };
}
