import { ServerError } from "../logging/ServerError";

interface StoredDocument<Value> {
  value: Value;
  /** Writes `value` unless the document has changed since it was read. Returns whether it wrote. */
  replace(value: Value): Promise<boolean>;
}

/** A collection with optimistic concurrency: no operation holds a lock or spans two documents. */
export interface DocumentRepository<Value> {
  get(id: string): Promise<StoredDocument<Value> | null>;
  /** Writes `value` unless `id` exists. Returns whether it wrote. */
  create(id: string, value: Value): Promise<boolean>;
  listIds<Field extends keyof Value & string>(field: Field, value: Value[Field]): Promise<string[]>;
}

/**
 * Applies `transition` to the existing document `id`, again after each conflicting write, and
 * returns the stored value. `transition` returns its argument to leave the document unchanged.
 */
export async function updateDocument<Value>(
  repository: DocumentRepository<Value>,
  id: string,
  transition: (value: Value) => Value,
): Promise<Value> {
  for (;;) {
    const document = await repository.get(id);
    if (document === null) throw new ServerError(`document "${id}" does not exist`);
    const nextValue = transition(document.value);
    if (nextValue === document.value || (await document.replace(nextValue))) return nextValue;
  }
}
