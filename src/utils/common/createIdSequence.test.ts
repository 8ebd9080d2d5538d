import { createIdSequence } from './createIdSequence';

const RANDOM_UUID = '3f2b8c1e-7a54-4d09-9e6b-51c0a7d4ffff';

it('keeps the form of a UUID', () => {
  expect(createIdSequence(RANDOM_UUID)()).toBe('3f2b8c1e-7a54-4d09-9e6b-51c0a7000001');
});

it('returns distinct ids in ascending order', () => {
  const ids = Array.from({ length: 5000 }, createIdSequence(RANDOM_UUID));

  expect(ids).toEqual([...new Set(ids)].sort());
});
