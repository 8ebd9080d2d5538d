import { randomUUID } from 'node:crypto';

import { importFromBytes } from '../../../../../test/fixtures/archiveFixtures';
import { createPlantFixture, seedCollection } from '../../../../../test/fixtures/recordFixtures';
import { createArchive } from '../../../../../test/fixtures/zipFixtures';
import { createTestContext } from '../../../../../test/helpers/createTestContext';

const IDENTITY = randomUUID();
const ONLY_NEW = { mode: 'onlyNew' };

/** The copy precedes the original, and repeats its `originalPlantId`. */
function createArchiveWithCopy(copyId: string, originalId: string, contents = {}) {
  return createArchive({
    'plants.csv': `id,name,originalPlantId\n${copyId},Copy,${IDENTITY}\n${originalId},Original,${IDENTITY}`,
    ...contents,
  });
}

it.each([
  ['the original has its first id', randomUUID(), IDENTITY],
  ['the original was restored and the copy has a typed id', 'new-1', randomUUID()],
  ['the original was restored and the copy has a UUID', randomUUID(), randomUUID()],
])('adds only the copied row when %s', async (_description, copyId, originalId) => {
  const context = await createTestContext();
  const plant = createPlantFixture({ name: 'Original', originalPlantId: IDENTITY });
  await seedCollection(context.database, { plants: [plant] });

  const { plants } = await importFromBytes(
    context,
    createArchiveWithCopy(copyId, originalId),
    ONLY_NEW,
  );

  expect(plants).toMatchObject([{ name: 'Copy' }]);
});

it('gives a repeated identity to the row that has logs when nothing else differs', async () => {
  const originalId = randomUUID();
  const archive = createArchiveWithCopy(randomUUID(), originalId, {
    'care_logs.csv': `id,plantId,type,date\nl1,${originalId},watering,2027-07-01`,
  });

  const { plants } = await importFromBytes(await createTestContext(), archive);

  expect(plants[1]).toMatchObject({ name: 'Original', originalPlantId: IDENTITY });
});

it.each([
  ['a copied row', createArchiveWithCopy('new-1', IDENTITY)],
  ['rows added by hand', createArchive({ 'plants.csv': 'id,name\n1,Lithops\n2,Lithops' })],
])('recognises %s in a second import', async (_description, archive) => {
  const context = await createTestContext();
  await importFromBytes(context, archive, ONLY_NEW);

  const { skippedRecords } = await importFromBytes(context, archive, ONLY_NEW);

  expect(skippedRecords).toMatchObject(Array(2).fill({ reason: 'plantAlreadyPresent' }));
});
