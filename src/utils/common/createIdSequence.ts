/** Allows 16 million ids, and leaves 98 random bits. */
const COUNTER_DIGIT_COUNT = 6;

/**
 * Returns a generator of ascending UUIDs that start like `randomUuid`. For thousands of records,
 * it avoids a native call each, and SQLite inserts adjacent keys faster than random ones.
 */
export function createIdSequence(randomUuid: string): () => string {
  const prefix = randomUuid.slice(0, -COUNTER_DIGIT_COUNT);
  let idCount = 0;
  return () => {
    idCount += 1;
    return prefix + idCount.toString(16).padStart(COUNTER_DIGIT_COUNT, '0');
  };
}
