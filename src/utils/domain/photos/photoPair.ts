/** Two distinct indexes into a list of photos that is ordered earliest first. */
export interface PhotoPair {
  older: number;
  newer: number;
}

/** Selects `index` for `side`, and keeps the pair distinct and in chronological order. */
export function replacePairIndex(
  pair: PhotoPair,
  side: keyof PhotoPair,
  index: number,
  photoCount: number,
): PhotoPair {
  const lastIndex = photoCount - 1;
  if (side === 'older') {
    const older = Math.min(index, lastIndex - 1);
    return { older, newer: pair.newer > older ? pair.newer : lastIndex };
  }
  const newer = Math.max(index, 1);
  return { older: pair.older < newer ? pair.older : 0, newer };
}
