import type { Firestore } from "firebase-admin/firestore";

import { createFirestoreRepository } from "../storage/createFirestoreRepository";
import { feedSnapshotSchema, type SnapshotRepository } from "./feedSnapshot";

export function createSnapshotRepository(firestore: Firestore): SnapshotRepository {
  return createFirestoreRepository(firestore.collection("realtimeSnapshots"), feedSnapshotSchema);
}
