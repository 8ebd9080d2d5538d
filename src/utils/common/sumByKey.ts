export function sumByKey<Key>(entries: [key: Key, amount: number][]): Map<Key, number> {
  const totals = new Map<Key, number>();
  for (const [key, amount] of entries) {
    totals.set(key, (totals.get(key) ?? 0) + amount);
  }
  return totals;
}
