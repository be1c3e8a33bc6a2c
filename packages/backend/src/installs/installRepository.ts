import { INSTALL_ID_CLAIM } from "@thonder/domain";
import type { Auth, FirebaseAuthError } from "firebase-admin/auth";
import type { Firestore } from "firebase-admin/firestore";

import { createFirestoreRepository } from "../storage/createFirestoreRepository";
import type { DocumentRepository } from "../storage/documentRepository";
import { type InstallRecord, installRecordSchema } from "./installRecords";

export interface InstallRepository {
  installs: DocumentRepository<InstallRecord>;
  /** Sets the install ID claim of `uid`, keeping its other custom claims. Returns whether `uid` exists. */
  setInstallClaim(uid: string, installId: string): Promise<boolean>;
}

export function createInstallRepository(firestore: Firestore, auth: Auth): InstallRepository {
  return {
    installs: createFirestoreRepository(firestore.collection("installs"), installRecordSchema),
    async setInstallClaim(uid, installId) {
      try {
        const { customClaims } = await auth.getUser(uid);
        await auth.setCustomUserClaims(uid, { ...customClaims, [INSTALL_ID_CLAIM]: installId });
        return true;
      } catch (error) {
        if ((error as FirebaseAuthError).code === "auth/user-not-found") return false;
        throw error;
      }
    },
  };
}
