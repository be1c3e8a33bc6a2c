import { DAY_MS } from "@thonder/domain";
import { type Firestore, GrpcStatus } from "firebase-admin/firestore";

import { attemptWrite } from "../storage/attemptWrite";
import { parseDocument } from "../storage/parseDocument";
import {
  type DisruptionRecord,
  disruptionRecordSchema,
  INITIAL_PUBLICATION_STATE,
  type PublicationState,
  publicationStateSchema,
} from "./disruptionRecords";
import { REPEAT_ALERT_INTERVAL_MS } from "./mergeDisruption";

export const DISRUPTIONS_COLLECTION = "disruptions";

const RETENTION_MS = 7 * DAY_MS;
/** A Firestore timestamp ends with the year 9999. */
const MAX_TIMESTAMP_MS = Date.UTC(10_000, 0) - 1;

export interface DisruptionSnapshot {
  state: PublicationState;
  /** Includes recently ended disruptions. Shared between calls, so the caller must not change it. */
  recordsById: ReadonlyMap<string, DisruptionRecord>;
  /** Writes all or nothing, unless another publication came first. Returns whether it wrote. */
  commit(state: PublicationState, changedRecords: readonly DisruptionRecord[]): Promise<boolean>;
}

export interface DisruptionRepository {
  readSnapshot(nowMs: number): Promise<DisruptionSnapshot>;
}

function getDeleteAt({ endsAtMs }: DisruptionRecord): Date | null {
  const deleteAtMs = endsAtMs + RETENTION_MS;
  return deleteAtMs > MAX_TIMESTAMP_MS ? null : new Date(Math.max(0, deleteAtMs));
}

/** A snapshot costs one document read while no disruption changes. */
export function createDisruptionRepository(firestore: Firestore): DisruptionRepository {
  const collection = firestore.collection(DISRUPTIONS_COLLECTION);
  const stateReference = firestore.collection("disruptionPublications").doc("state");
  let cache: { revision: string; recordsById: Map<string, DisruptionRecord> } | undefined;

  async function loadRecords(
    revision: string,
    nowMs: number,
  ): Promise<Map<string, DisruptionRecord>> {
    if (cache?.revision === revision) return cache.recordsById;
    const { docs } = await collection
      .where("endsAtMs", ">", nowMs - REPEAT_ALERT_INTERVAL_MS)
      .get();
    const recordsById = new Map(
      docs.map((document) => [document.id, parseDocument(document, disruptionRecordSchema)]),
    );
    cache = { revision, recordsById };
    return recordsById;
  }

  return {
    async readSnapshot(nowMs) {
      const stored = await stateReference.get();
      const state = stored.exists
        ? parseDocument(stored, publicationStateSchema)
        : INITIAL_PUBLICATION_STATE;
      return {
        state,
        recordsById: stored.exists ? await loadRecords(state.revision, nowMs) : new Map(),
        commit(nextState, changedRecords) {
          const batch = firestore.batch();
          if (stored.exists)
            batch.update(stateReference, nextState, { lastUpdateTime: stored.updateTime });
          else batch.create(stateReference, nextState);
          for (const record of changedRecords)
            batch.set(collection.doc(record.disruption.id), {
              ...record,
              deleteAt: getDeleteAt(record),
            });
          return attemptWrite(
            batch.commit(),
            stored.exists ? GrpcStatus.FAILED_PRECONDITION : GrpcStatus.ALREADY_EXISTS,
          );
        },
      };
    },
  };
}
