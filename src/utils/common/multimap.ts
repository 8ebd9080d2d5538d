export type Multimap<Value> = Map<string, Value[]>;

export function appendValue<Key, Value>(multimap: Map<Key, Value[]>, key: Key, value: Value): void {
  const values = multimap.get(key);
  if (values) {
    values.push(value);
  } else {
    multimap.set(key, [value]);
  }
}

/** Returns the values stored under any of `keys`, each once. */
export function collectValues<Value>(multimap: Multimap<Value>, keys: string[]): Set<Value> {
  const values = new Set<Value>();
  for (const key of keys) {
    multimap.get(key)?.forEach((value) => values.add(value));
  }
  return values;
}
