/** Returns the index of `value` in order of first appearance, adding it to `indexes` if it is new. */
export function internString(indexes: Map<string, number>, value: string): number {
  return indexes.get(value) ?? indexes.set(value, indexes.size).size - 1;
}
