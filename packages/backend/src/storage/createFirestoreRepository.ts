import { type CollectionReference, GrpcStatus } from "firebase-admin/firestore";
import type * as z from "zod";

import type { DocumentRepository } from "./documentRepository";
import { parseDocument } from "./parseDocument";

/** Returns false when `write` fails with `conflictStatus`. */
export async function attemptWrite(
  write: Promise<unknown>,
  conflictStatus: GrpcStatus,
): Promise<boolean> {
  try {
    await write;
    return true;
  } catch (error) {
    if ((error as { code?: GrpcStatus }).code === conflictStatus) return false;
    throw error;
  }
}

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
