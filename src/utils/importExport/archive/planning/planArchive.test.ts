import {
  importFromBytes,
  type ImportOptions,
  readSnapshot,
} from '../../../../../test/fixtures/archiveFixtures';
import { createArchive, type ZipContents } from '../../../../../test/fixtures/zipFixtures';
import { createTestContext } from '../../../../../test/helpers/createTestContext';
import { createPlantFields } from '../../../domain/plants/plant';

async function importContents(contents: ZipContents, options?: ImportOptions) {
  return importFromBytes(await createTestContext(), createArchive(contents), options);
}

describe('plant rows', () => {
  it('gives absent columns the defaults of a new plant', async () => {
    const { plants } = await importContents({ 'plants.csv': 'id,name\np1,Aloe' });

    expect(plants).toMatchObject([
      { ...createPlantFields('Aloe', 'EUR'), createdAt: '2027-07-10T10:00:00.000Z' },
    ]);
  });

  it('matches columns by header and ignores unknown ones', async () => {
    const { plants } = await importContents({
      'plants.csv': 'pot,Purchase Date,name,id\n8 cm,2026-05-17,Aloe,p1',
    });

    expect(plants).toMatchObject([{ name: 'Aloe', purchaseDate: '2026-05-17' }]);
  });

  it.each([
    ['4,£', 'GBP'],
    ['4,sek', 'SEK'],
    ['£4,', 'GBP'],
    ['$4.00,JPY', 'JPY'],
  ])('reads the price and currency cells %s as %s', async (cells, currency) => {
    const { plants } = await importContents({
      'plants.csv': `\uFEFFid,name,priceAmount,currency\np1,Aloe,${cells}`,
    });

    expect(plants).toMatchObject([{ priceAmount: 400, currency }]);
  });

  it('treats a next watering date without a source as manual', async () => {
    const { plants } = await importContents({
      'plants.csv': 'id,name,nextWateringDate\np1,Aloe,2027-08-01',
    });

    expect(plants).toMatchObject([{ nextWateringSource: 'manual' }]);
  });

  it('clears the next watering date of a dead plant', async () => {
    const { plants } = await importContents({
      'plants.csv': 'id,name,status,nextWateringDate\np1,Aloe,dead,2027-08-01',
    });

    expect(plants).toMatchObject([{ status: 'dead', nextWateringDate: null }]);
  });

  it('keeps a plant whose timestamp is unreadable', async () => {
    const { plants } = await importContents({
      'plants.csv': 'id,name,createdAt\np1,Aloe,########',
    });

    expect(plants).toMatchObject([{ createdAt: '2027-07-10T10:00:00.000Z' }]);
  });

  it.each([
    ['priceAmount', '-1', 'plantValueInvalid'],
    ['priceAmount', 'cheap', 'plantValueInvalid'],
    ['priceAmount', '6.505', 'plantValueInvalid'],
    ['intervalSummer', '366', 'plantValueInvalid'],
    ['intervalSummer', '7.5', 'plantValueInvalid'],
    ['status', 'stolen', 'plantValueInvalid'],
    ['tags', 'x'.repeat(41), 'plantValueInvalid'],
    ['currency', 'EU', 'plantValueInvalid'],
    ['reminderEnabled', 'maybe', 'plantValueInvalid'],
    ['purchaseDate', '2026-02-31', 'plantDateInvalid'],
  ])('skips a plant whose %s is "%s"', async (column, text, reason) => {
    const { skippedRecords } = await importContents({
      'plants.csv': `id,name,${column}\np1,Aloe,${text}`,
    });

    expect(skippedRecords).toEqual([
      { reason, fileName: 'plants.csv', rowNumber: 2, value: `${column}: ${text}` },
    ]);
  });

  it.each([
    ['plantNameMissing', 'p2, '],
    ['plantNameTooLong', `p2,${'x'.repeat(81)}`],
    ['plantIdInvalid', ',Agave'],
    ['plantIdInvalid', 'p1,Agave'],
    ['rowTooLong', 'p2,Agave, blue form'],
    ['rowQuoteInvalid', 'p2,"Agave'],
  ])('skips only the row with %s', async (reason, row) => {
    const result = await importContents({ 'plants.csv': `id,name\np1,Aloe\n\n${row}\np3,Sedum` });

    expect(result).toMatchObject({
      plants: [{ name: 'Aloe' }, { name: 'Sedum' }],
      skippedRecords: [{ reason, rowNumber: 4 }],
    });
  });
});

describe('care log rows', () => {
  it.each([
    ['logIdInvalid', ',p1,watering,2027-07-01'],
    ['logPlantUnknown', 'l1,p9,watering,2027-07-01'],
    ['logTypeInvalid', 'l1,p1,singing,2027-07-01'],
    ['logDateInvalid', 'l1,p1,watering,31/02/2026'],
    ['logDateInFuture', 'l1,p1,watering,2027-07-11'],
  ])('skips a row with %s', async (reason, row) => {
    const result = await importContents({ 'care_logs.csv': `id,plantId,type,date\n${row}` });

    expect(result).toMatchObject({
      careLogs: [],
      skippedRecords: [{ reason, fileName: 'care_logs.csv', rowNumber: 2 }],
    });
  });

  it('reads a file that was cleared of its header too as having no logs', async () => {
    const result = await importContents({ 'care_logs.csv': '\uFEFF\r\n' });

    expect(result).toMatchObject({ careLogs: [], skippedRecords: [] });
  });

  it('skips the logs of a malformed plant', async () => {
    const { skippedRecords } = await importContents({
      'plants.csv': 'id,name\np1,',
      'care_logs.csv': 'id,plantId,type,date\nl1,p1,watering,2027-07-01',
    });

    expect(skippedRecords).toMatchObject([
      { reason: 'plantNameMissing' },
      { reason: 'logPlantSkipped' },
    ]);
  });
});

describe('day and month order', () => {
  const AMBIGUOUS_PLANTS = { 'plants.csv': 'id,name,purchaseDate\np1,Aloe,03/04/2026' };

  it('follows an unambiguous date in another table', async () => {
    const { plants } = await importContents(
      { ...AMBIGUOUS_PLANTS, 'care_logs.csv': 'id,plantId,type,date\nl1,p1,watering,05/17/2026' },
      { localeDateOrder: 'dayFirst' },
    );

    expect(plants[0].purchaseDate).toBe('2026-03-04');
  });

  it('follows the locale when every date is ambiguous', async () => {
    const { plants } = await importContents(AMBIGUOUS_PLANTS, { localeDateOrder: 'dayFirst' });

    expect(plants[0].purchaseDate).toBe('2026-04-03');
  });
});

it.each([
  [
    'care_logs.csv',
    'id,plantId,type,date,widthMillimeters\n1,p1,measurement,2027-07-01,0',
    'logValueInvalid',
    'widthMillimeters: 0',
  ],
  [
    'seed_batches.csv',
    'id,name,seedCount\n1,Aloe,100000',
    'seedBatchValueInvalid',
    'seedCount: 100000',
  ],
  [
    'seed_batches.csv',
    'id,name,sowingDate\n1,Aloe,spring',
    'seedBatchValueInvalid',
    'sowingDate: spring',
  ],
  ['wishlist.csv', `id,name\n1,${'x'.repeat(81)}`, 'wishValueInvalid', `name: ${'x'.repeat(81)}`],
])('reports the invalid cell of a row in %s', async (fileName, text, reason, value) => {
  const { skippedRecords } = await importContents({ [fileName]: text });

  expect(skippedRecords).toEqual([{ reason, fileName, rowNumber: 2, value }]);
});

it('reads a size with a decimal comma', async () => {
  const { careLogs } = await importContents({
    'care_logs.csv': 'id;plantId;type;date;widthMillimeters\n1;p1;measurement;2027-07-01;63,5',
  });

  expect(careLogs).toMatchObject([{ widthMillimeters: 63.5 }]);
});

it.each(['1,200', '1.200', '1 200', '1200.0', '１２００'])(
  'reads the seed count %s',
  async (text) => {
    const context = await createTestContext();

    await importFromBytes(
      context,
      createArchive({ 'seed_batches.csv': `id;name;seedCount\n1;Aloe;${text}` }),
    );

    expect((await readSnapshot(context)).seedBatches).toMatchObject([{ seedCount: 1200 }]);
  },
);
