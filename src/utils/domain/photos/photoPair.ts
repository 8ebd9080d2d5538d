export const PAIR_ROLES = ['older', 'newer'] as const;

export type PairRole = (typeof PAIR_ROLES)[number];

/** Two distinct indexes into a list of photos that is ordered earliest first. */
export type PhotoPair = Record<PairRole, number>;

/** Returns the pair of `photoIds`, or else of the earliest and the latest photo. */
export function createPair(timeline: { id: string }[], photoIds: string[] = []): PhotoPair {
  const [older, newer] = timeline.flatMap(({ id }, index) => (photoIds.includes(id) ? index : []));
  return older === undefined || newer === undefined
    ? { older: 0, newer: timeline.length - 1 }
    : { older, newer };
}

/** The latest photo cannot be the older of a pair, nor the earliest the newer. */
export function listCandidates<Item>(timeline: Item[], role: PairRole): Item[] {
  return role === 'older' ? timeline.slice(0, -1) : timeline.slice(1);
}

/** Sets `role` to the `index` of a candidate. The other index moves if the order requires it. */
export function replacePairIndex(
  pair: PhotoPair,
  role: PairRole,
  index: number,
  photoCount: number,
): PhotoPair {
  return role === 'older'
    ? { older: index, newer: pair.newer > index ? pair.newer : photoCount - 1 }
    : { older: pair.older < index ? pair.older : 0, newer: index };
}
