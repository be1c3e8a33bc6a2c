import { type CollectionReference, GrpcStatus } from "firebase-admin/firestore";
import type * as z from "zod";

import { attemptWrite } from "./attemptWrite";
import type { DocumentRepository } from "./documentRepository";
import { parseDocument } from "./parseDocument";

/** `getDeleteAt` fills the field of the collection's TTL policy; null keeps the document. */
export function createFirestoreRepository<Value extends object>(
  collection: CollectionReference,
  schema: z.ZodType<Value>,
  getDeleteAt?: (value: Value) => Date | null,
): DocumentRepository<Value> {
  function toDocumentData(value: Value): object {
    return getDeleteAt ? { ...value, deleteAt: getDeleteAt(value) } : value;
  }

  return {
    async get(id) {
      const snapshot = await collection.doc(id).get();
      if (!snapshot.exists) return null;
      return {
        value: parseDocument(snapshot, schema),
        replace: (value) =>
          attemptWrite(
            snapshot.ref.update(toDocumentData(value), { lastUpdateTime: snapshot.updateTime }),
            GrpcStatus.FAILED_PRECONDITION,
          ),
      };
    },
    create: (id, value) =>
      attemptWrite(collection.doc(id).create(toDocumentData(value)), GrpcStatus.ALREADY_EXISTS),
    async listIds(field, value) {
      const { docs } = await collection.where(field, "==", value).select().get();
      return docs.map(({ id }) => id);
    },
  };
}
