import fc from 'fast-check';
import { createSeedBatchFixture } from '../../../../test/fixtures/recordFixtures';
import { createSeedBatchFields } from './seedBatch';
import {
  createSeedBatchEdit,
  createSeedBatchFormSchema,
  toSeedBatchFormValues,
} from './seedBatchForm';

/** Without `storedFields`, the form is that of a new batch. */
function parseForm(changes, storedFields?) {
  const batch = storedFields && createSeedBatchFixture({ plantCount: 0, ...storedFields });
  const values = { ...toSeedBatchFormValues(batch ?? createSeedBatchFields('Aloe')), ...changes };
  return createSeedBatchFormSchema({ batch, today: '2027-07-10' }).safeParse(values);
}

function listErrors(changes, storedFields?) {
  const issues = parseForm(changes, storedFields).error?.issues ?? [];
  return issues.map(({ path, message }) => `${path}: ${message}`);
}

it('requires only the name', () => {
  expect(parseForm({}).data).toEqual(createSeedBatchFields('Aloe'));
});

it('reads full-width digits', () => {
  expect(parseForm({ seedCount: ' ６０ ' }).data.seedCount).toBe(60);
});

it.each(['-1', '1.5', '1e3', 'many', '100000'])('rejects the count %j', (seedCount) => {
  expect(listErrors({ seedCount })).toEqual(['seedCount: invalidSeedCount']);
});

it.each(['harvestDate', 'sowingDate', 'firstGerminationDate', 'finishedDate'])(
  'rejects a future %s',
  (field) => {
    expect(listErrors({ [field]: '2027-07-11' })).toEqual([`${field}: futureDate`]);
  },
);

it.each([
  ['sowingDate', 'harvestDate', 'beforeHarvestDate'],
  ['firstGerminationDate', 'harvestDate', 'beforeHarvestDate'],
  ['firstGerminationDate', 'sowingDate', 'beforeSowingDate'],
  ['finishedDate', 'harvestDate', 'beforeHarvestDate'],
  ['finishedDate', 'sowingDate', 'beforeSowingDate'],
  ['finishedDate', 'firstGerminationDate', 'beforeFirstGerminationDate'],
])('rejects a %s before the %s', (laterField, earlierField, expectedMessage) => {
  const dates = { [laterField]: '2027-03-01', [earlierField]: '2027-03-02' };

  expect(listErrors(dates)).toEqual([`${laterField}: ${expectedMessage}`]);
});

it('accepts a sowing on the day of the harvest', () => {
  expect(listErrors({ harvestDate: '2027-07-10', sowingDate: '2027-07-10' })).toEqual([]);
});

it.each([
  [{ sowingDate: '2027-03-16' }, 'sowingDate: afterFirstGerminationDate'],
  [{ germinatedCount: '61' }, 'germinatedCount: moreSeedlingsThanSeeds'],
  [{ seedCount: '40' }, 'seedCount: moreSeedlingsThanSeeds'],
  [{ germinatedCount: '11' }, 'germinatedCount: fewerThanPotted'],
  [{ germinatedCount: '', seedCount: '11' }, 'seedCount: fewerThanPotted'],
])('reports the conflict of %j on the changed field', (changes, expectedError) => {
  const storedFields = {
    firstGerminationDate: '2027-03-15',
    seedCount: 60,
    germinatedCount: 41,
    plantCount: 12,
  };

  expect(listErrors(changes, storedFields)).toEqual([expectedError]);
});

it('reports a conflict while another field is invalid', () => {
  const changes = { seedCount: 'many', harvestDate: '2027-03-02', sowingDate: '2027-03-01' };

  expect(listErrors(changes)).toContain('sowingDate: beforeHarvestDate');
});

it('saves a note to any stored batch, and changes nothing else', () => {
  const date = fc.constantFrom(null, '1900-01-01', '2027-07-10', '2999-12-31');
  const count = fc.constantFrom(null, 0, 5, 99_999);
  const fieldsArbitrary = fc.record({
    name: fc.constantFrom('Aloe', '\u200b'),
    harvestDate: date,
    sowingDate: date,
    firstGerminationDate: date,
    finishedDate: date,
    seedCount: count,
    germinatedCount: count,
    plantCount: fc.nat(10),
  });

  fc.assert(
    fc.property(fieldsArbitrary, (fields) => {
      const { data } = parseForm({ notes: 'Covered' }, fields);
      expect(createSeedBatchEdit(createSeedBatchFixture(fields), data)).toEqual({
        notes: 'Covered',
      });
    }),
  );
});
