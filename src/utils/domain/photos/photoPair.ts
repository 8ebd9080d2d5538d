/** Two distinct indexes into a list of photos that is ordered earliest first. */
export interface PhotoPair {
  olderIndex: number;
  newerIndex: number;
}

/** Sets `indexKey` to `index`, and keeps the pair distinct and in chronological order. */
export function replacePairIndex(
  pair: PhotoPair,
  indexKey: keyof PhotoPair,
  index: number,
  photoCount: number,
): PhotoPair {
  const lastIndex = photoCount - 1;
  if (indexKey === 'olderIndex') {
    const olderIndex = Math.min(index, lastIndex - 1);
    return { olderIndex, newerIndex: pair.newerIndex > olderIndex ? pair.newerIndex : lastIndex };
  }
  const newerIndex = Math.max(index, 1);
  return { olderIndex: pair.olderIndex < newerIndex ? pair.olderIndex : 0, newerIndex };
}
