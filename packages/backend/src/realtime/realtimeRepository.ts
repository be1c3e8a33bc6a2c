import type { Firestore } from "firebase-admin/firestore";

import { createFirestoreRepository } from "../storage/createFirestoreRepository";
import type { DocumentRepository } from "../storage/documentRepository";
import { type FeedSnapshot, feedSnapshotSchema } from "./realtimeRecords";

export type SnapshotRepository = DocumentRepository<FeedSnapshot>;

export function createSnapshotRepository(firestore: Firestore): SnapshotRepository {
  return createFirestoreRepository(firestore.collection("realtimeSnapshots"), feedSnapshotSchema);
}
