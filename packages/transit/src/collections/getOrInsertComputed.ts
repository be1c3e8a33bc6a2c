/** The part of `Map` that an LRU cache also has. */
interface KeyValueStore<Key, Value> {
  get(key: Key): Value | undefined;
  set(key: Key, value: NoInfer<Value>): unknown;
}

/** Returns the value at `key`, which `computeValue` supplies and `store` keeps if it is missing. */
export function getOrInsertComputed<Key, Value extends NonNullable<unknown>>(
  store: KeyValueStore<Key, Value>,
  key: Key,
  computeValue: (key: Key) => Value,
): Value {
  let value = store.get(key);
  if (value === undefined) {
    value = computeValue(key);
    store.set(key, value);
  }
  return value;
}
