/** An edit is an insertion, a deletion, a substitution or a swap of adjacent characters. */
export function isWithinEditDistance(first: string, second: string, maxDistance: number): boolean {
  if (first === second) return true;
  if (maxDistance === 0 || Math.abs(first.length - second.length) > maxDistance) return false;

  // Try each kind of edit at the first character that differs.
  let offset = 0;
  while (first[offset] === second[offset]) offset += 1;
  const firstSuffix = first.slice(offset + 1);
  const secondSuffix = second.slice(offset + 1);
  const remainingDistance = maxDistance - 1;
  const isSwap = first[offset] === second[offset + 1] && first[offset + 1] === second[offset];
  return (
    isWithinEditDistance(firstSuffix, secondSuffix, remainingDistance) ||
    isWithinEditDistance(firstSuffix, second.slice(offset), remainingDistance) ||
    isWithinEditDistance(first.slice(offset), secondSuffix, remainingDistance) ||
    (isSwap && isWithinEditDistance(firstSuffix.slice(1), secondSuffix.slice(1), remainingDistance))
  );
}

/** Returns one bit per letter that occurs in `word`. An edit changes at most two bits. */
export function getLetterMask(word: string): number {
  let mask = 0;
  for (let index = 0; index < word.length; index += 1) {
    mask |= 1 << (word.charCodeAt(index) % 30);
  }
  return mask;
}

export function countBits(mask: number): number {
  let bitCount = 0;
  for (let remainingMask = mask; remainingMask !== 0; remainingMask &= remainingMask - 1)
    bitCount += 1;
  return bitCount;
}
