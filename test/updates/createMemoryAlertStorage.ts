import { ALERT_PAGE_SIZE } from "../../packages/backend/src/alerts/alertRepository";
import {
  disruptionRecordSchema,
  INITIAL_PUBLICATION_STATE,
} from "../../packages/backend/src/disruptions/disruptionRecords";
import { createMemoryRepository } from "../fakes/createMemoryRepository";

function createDisruptions() {
  let stored = { state: INITIAL_PUBLICATION_STATE, recordsById: new Map() };
  return {
    async readSnapshot() {
      const snapshot = stored;
      return {
        ...snapshot,
        async commit(state, records) {
          if (stored !== snapshot) return false;
          const entries = records.map((record) => [
            record.disruption.id,
            disruptionRecordSchema.parse(record),
          ]);
          stored = { state, recordsById: new Map([...snapshot.recordsById, ...entries]) };
          return true;
        },
      };
    },
  };
}

function createSubscriptions() {
  const values = new Map();
  return {
    values,
    get: async (uid) => values.get(uid) ?? null,
    set: async (uid, preference) => void values.set(uid, preference),
    delete: async (uid) => void values.delete(uid),
    async deleteIfTokenMatches(uid, pushToken) {
      if (values.get(uid)?.pushToken === pushToken) values.delete(uid);
    },
    async *listPages() {
      const remaining = [...values].map(([uid, preference]) => ({ uid, preference }));
      while (remaining.length > 0) yield remaining.splice(0, ALERT_PAGE_SIZE);
    },
  };
}

function createOutbox() {
  const repository = createMemoryRepository();
  const filterIds = (predicate) =>
    [...repository.values].filter(([, entry]) => predicate(entry)).map(([id]) => id);
  return {
    ...repository,
    listDueIds: async (nowMs) =>
      filterIds(({ dueAtMs }) => dueAtMs !== null && dueAtMs <= nowMs).slice(0, ALERT_PAGE_SIZE),
    listHeldIds: async (uid) => filterIds((entry) => entry.uid === uid && entry.status === "held"),
  };
}

export function createMemoryAlertStorage() {
  return {
    disruptions: createDisruptions(),
    subscriptions: createSubscriptions(),
    outbox: createOutbox(),
  };
}
