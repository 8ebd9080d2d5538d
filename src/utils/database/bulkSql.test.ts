import { createPlantFixtures, seedCollection } from '../../../test/fixtures/recordFixtures';
import { createSeededContext } from '../../../test/helpers/createSeededContext';
import { createTestContext } from '../../../test/helpers/createTestContext';
import { mapValuesToRows, updateRows } from './bulkSql';
import { plants } from './schema';

it.each([
  ['a missing key', {}],
  ['another key', { location: 'Patio' }],
  ['an additional key', { notes: 'New', location: 'Patio' }],
  ['an undefined value', { notes: undefined }],
])('updateRows rejects a patch with %s', async (_, values) => {
  const { database } = await createTestContext();
  const records = createPlantFixtures(2, { notes: 'Old' });
  await seedCollection(database, { plants: records });
  const patches = [
    { id: records[0].id, notes: 'New' },
    { id: records[1].id, ...values },
  ];

  const update = database.runTransaction((session) => updateRows(session, plants, patches));

  await expect(update).rejects.toThrow('expected [id,notes]');
});

it('mapValuesToRows decodes a boolean column', () => {
  const rows = mapValuesToRows({ reminderEnabled: plants.reminderEnabled }, [[1], [0], [null]]);

  expect(rows.map((row) => row.reminderEnabled)).toEqual([true, false, null]);
});

it.each([
  ['shared by every row', 0],
  ['not shared', 1],
])('insertRows stores values that are %s', async (_description, otherPlantCount) => {
  const values = {
    name: '007',
    notes: '["a\\b"]\n🌵',
    tags: ['"'],
    reminderEnabled: true,
    priceAmount: 99_999_999_999,
  };
  const records = [...createPlantFixtures(2, values), ...createPlantFixtures(otherPlantCount)];

  const { readPlants } = await createSeededContext({ plants: records });

  expect(await readPlants()).toEqual(records);
});
