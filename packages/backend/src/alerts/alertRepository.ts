import { DAY_MS, type UpdatePreference } from "@thonder/domain";
import {
  type DocumentSnapshot,
  FieldPath,
  type Firestore,
  GrpcStatus,
} from "firebase-admin/firestore";

import { attemptWrite } from "../storage/attemptWrite";
import { createFirestoreRepository } from "../storage/createFirestoreRepository";
import type { DocumentRepository } from "../storage/documentRepository";
import { type OutboxEntry, outboxEntrySchema, subscriptionRecordSchema } from "./alertRecords";

/** Firestore's limit on the values of one `array-contains-any` filter. */
const MAX_FILTER_VALUE_COUNT = 30;
/** An entry deduplicates its alert, so it must outlast the retries of the trigger. */
const OUTBOX_RETENTION_MS = 8 * DAY_MS;
/** Bounds the documents in memory and the concurrent calls to the push vendor. */
export const ALERT_PAGE_SIZE = 100;

export interface Subscription {
  uid: string;
  preference: UpdatePreference;
}

export interface SubscriptionRepository {
  get(uid: string): Promise<UpdatePreference | null>;
  set(uid: string, preference: UpdatePreference): Promise<void>;
  delete(uid: string): Promise<void>;
  /** Leaves a subscription that has since got another token. */
  deleteIfTokenMatches(uid: string, pushToken: string): Promise<void>;
  /** Yields at least the followers of `lineIds`; null yields every subscription. */
  listPages(lineIds: readonly string[] | null): AsyncIterable<Subscription[]>;
}

export interface OutboxRepository extends DocumentRepository<OutboxEntry> {
  /** Returns one page of the entries that are due, the longest overdue first. */
  listDueIds(nowMs: number): Promise<string[]>;
  listHeldIds(uid: string): Promise<string[]>;
}

export interface AlertRepository {
  subscriptions: SubscriptionRepository;
  outbox: OutboxRepository;
}

/** Owners may write their document directly, and an invalid one must not stop others' alerts. */
function readPreference(snapshot: DocumentSnapshot): UpdatePreference | null {
  return subscriptionRecordSchema.safeParse(snapshot.data()).data ?? null;
}

function createSubscriptionRepository(firestore: Firestore): SubscriptionRepository {
  const collection = firestore.collection("alertSubscriptions");
  return {
    get: async (uid) => readPreference(await collection.doc(uid).get()),
    async set(uid, preference) {
      await collection.doc(uid).set({ formatVersion: 1, ...preference });
    },
    async delete(uid) {
      await collection.doc(uid).delete();
    },
    async deleteIfTokenMatches(uid, pushToken) {
      const snapshot = await collection.doc(uid).get();
      if (snapshot.get("pushToken") !== pushToken) return;
      await attemptWrite(
        snapshot.ref.delete({ lastUpdateTime: snapshot.updateTime }),
        GrpcStatus.FAILED_PRECONDITION,
      );
    },
    async *listPages(lineIds) {
      if (lineIds?.length === 0) return;
      const followers =
        lineIds && lineIds.length <= MAX_FILTER_VALUE_COUNT
          ? collection.where("followedLines", "array-contains-any", lineIds)
          : collection;
      let query = followers.orderBy(FieldPath.documentId()).limit(ALERT_PAGE_SIZE);
      for (;;) {
        const { docs } = await query.get();
        yield docs.flatMap((snapshot) => {
          const preference = readPreference(snapshot);
          return preference ? { uid: snapshot.id, preference } : [];
        });
        if (docs.length < ALERT_PAGE_SIZE) return;
        query = query.startAfter(docs[docs.length - 1].id);
      }
    },
  };
}

function createOutboxRepository(firestore: Firestore): OutboxRepository {
  const collection = firestore.collection("alertOutbox");
  return {
    ...createFirestoreRepository(
      collection,
      outboxEntrySchema,
      ({ createdAtMs }) => new Date(createdAtMs + OUTBOX_RETENTION_MS),
    ),
    async listDueIds(nowMs) {
      const query = collection.where("dueAtMs", "<=", nowMs).orderBy("dueAtMs");
      const { docs } = await query.limit(ALERT_PAGE_SIZE).select().get();
      return docs.map(({ id }) => id);
    },
    async listHeldIds(uid) {
      const query = collection.where("uid", "==", uid).where("status", "==", "held");
      return (await query.select().get()).docs.map(({ id }) => id);
    },
  };
}

export function createAlertRepository(firestore: Firestore): AlertRepository {
  return {
    subscriptions: createSubscriptionRepository(firestore),
    outbox: createOutboxRepository(firestore),
  };
}
