/** An edit is an insertion, a deletion, a substitution or a swap of adjacent characters. */
export function isWithinEditDistance(first: string, second: string, maxDistance: number): boolean {
  if (first === second) return true;
  if (maxDistance === 0 || Math.abs(first.length - second.length) > maxDistance) return false;

  let offset = 0;
  while (first[offset] === second[offset]) offset += 1;
  const isRestWithinDistance = (firstSkipCount: number, secondSkipCount: number): boolean =>
    isWithinEditDistance(
      first.slice(offset + firstSkipCount),
      second.slice(offset + secondSkipCount),
      maxDistance - 1,
    );
  const isSwap = first[offset] === second[offset + 1] && first[offset + 1] === second[offset];
  return (
    isRestWithinDistance(1, 1) ||
    isRestWithinDistance(1, 0) ||
    isRestWithinDistance(0, 1) ||
    (isSwap && isRestWithinDistance(2, 2))
  );
}
