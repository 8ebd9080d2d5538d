import { importFromBytes, readSnapshot } from '../../../../test/fixtures/archiveFixtures';
import { createArchive, readArchiveFixture } from '../../../../test/fixtures/zipFixtures';
import { createTestContext } from '../../../../test/helpers/createTestContext';
import { deletePlant } from '../plants/deletePlant';

const HEADER = 'id,plantId,type,dueDate,repeatDayCount';

it('adds only the follow-ups of new plants in mode onlyNew', async () => {
  const context = await createTestContext();
  const archive = readArchiveFixture('format-2.zip');
  const [deletedPlant, keptPlant] = (await importFromBytes(context, archive)).plants;
  await deletePlant(context, deletedPlant.id);

  const { plants } = await importFromBytes(context, archive, { mode: 'onlyNew' });

  expect((await readSnapshot(context)).followUps).toMatchObject([
    { plantId: keptPlant.id, type: 'fertilizing' },
    { plantId: plants[0].id, type: 'pesticide' },
  ]);
});

it.each([
  ['f1,p1,pruning,2027-07-17,', 'followUpValueInvalid', 'type: pruning'],
  ['f1,p1,pesticide,2027-02-31,', 'followUpValueInvalid', 'dueDate: 2027-02-31'],
  ['f1,p1,pesticide,2027-07-17,0', 'followUpValueInvalid', 'repeatDayCount: 0'],
  ['f1,p1,pesticide,2027-07-17,3654', 'followUpValueInvalid', 'repeatDayCount: 3654'],
  ['f1,p2,pesticide,2027-07-17,', 'followUpPlantUnknown', 'p2'],
])('skips and reports the row %s', async (row, reason, value) => {
  const archive = createArchive({ 'follow_ups.csv': `${HEADER}\n${row}` });

  expect(await importFromBytes(await createTestContext(), archive)).toMatchObject({
    followUps: [],
    skippedRecords: [{ fileName: 'follow_ups.csv', rowNumber: 2, reason, value }],
  });
});

it('ends the follow-up of an imported plant that is dead', async () => {
  const archive = createArchive({
    'plants.csv': 'id,name,status\np1,Aloe,dead',
    'follow_ups.csv': `${HEADER}\nf1,p1,pesticide,2027-07-17,`,
  });

  expect(await importFromBytes(await createTestContext(), archive)).toMatchObject({
    followUps: [],
    addedCounts: { plants: 1, followUps: 0 },
  });
});
