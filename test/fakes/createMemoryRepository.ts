import type { DocumentRepository } from "@thonder/backend";

/** An in-memory collection with Firestore's conditional writes. `values` is open to assertions. */
export function createMemoryRepository<Value>(): DocumentRepository<Value> & {
  values: Map<string, Value>;
} {
  const values = new Map<string, Value>();

  async function writeIfUnchanged(id: string, expected: Value | undefined, value: Value) {
    if (values.get(id) !== expected) return false;
    values.set(id, structuredClone(value));
    return true;
  }

  return {
    values,
    async get(id) {
      const stored = values.get(id);
      if (stored === undefined) return null;
      return {
        value: structuredClone(stored),
        replace: (value) => writeIfUnchanged(id, stored, value),
      };
    },
    create: (id, value) => writeIfUnchanged(id, undefined, value),
    listIds: async (field, expected) =>
      [...values].filter(([, value]) => value[field] === expected).map(([id]) => id),
  };
}
