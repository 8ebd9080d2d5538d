import fc from 'fast-check';
import Papa from 'papaparse';

import { importLines, previewContent } from '../../../../test/fixtures/spreadsheetFixtures';
import { createTestContext } from '../../../../test/helpers/createTestContext';
import { plantFieldsSchema } from '../../domain/validation';

const HEADERS = [
  'Genus',
  'Species',
  'Cultivar',
  'Price',
  'Bought',
  'Status',
  'Source',
  'Summer',
  'Shelf',
  'Room',
  'Last repotted',
  'Sale date',
  'Sale price',
  'Buyer',
  'Notes',
  'Pot',
];
const STRUCTURAL_CELLS = [
  '',
  '"',
  '-',
  'Name',
  'Total',
  'Wishlist',
  'Cactaceae',
  'Succulent',
  'Shop',
];
const NAME_CELLS = ['Aloe', 'Aloe vera', 'A. ferox', 'ferox', 'Jade plant', '桃太郎'];
const READABLE_CELLS = ['4', '£3.50', '17.5.24', '2024-05-17', 'weekly', 'Dead', 'Nursery'];

it('makes each non-empty row a plant, the header or a skipped record', async () => {
  const context = await createTestContext();
  const cell = fc.constantFrom(...HEADERS, ...STRUCTURAL_CELLS, ...NAME_CELLS, ...READABLE_CELLS);
  const leadingRows = fc.array(fc.array(cell, { minLength: 1, maxLength: 4 }), { maxLength: 12 });
  await fc.assert(
    fc.asyncProperty(leadingRows, async (generatedRows) => {
      const rows = [...generatedRows, ['Agave parryi']];
      const { plan, headerRowNumber } = await previewContent(context, Papa.unparse(rows));

      const rowNumbers = [...plan.plants, ...plan.wishlistItems, ...plan.skippedRecords].map(
        ({ rowNumber }) => Number(rowNumber),
      );
      const expectedRowNumbers = rows
        .flatMap((cells, index) => (cells.some(Boolean) ? index + 1 : []))
        .filter((rowNumber) => rowNumber !== headerRowNumber);
      expect(rowNumbers.sort((first, second) => first - second)).toEqual(expectedRowNumbers);
    }),
    { numRuns: 300 },
  );
});

it('keeps whole each cell that has text after a readable value', async () => {
  const context = await createTestContext();
  const cell = fc
    .tuple(
      fc.constantFrom(...READABLE_CELLS),
      fc.constantFrom(' ', ', ', ' / ', ' 10:30 '),
      fc.constantFrom('10', '3.50', 'at the fair', '(gift)', '?'),
    )
    .map((parts) => parts.join(''));
  const row = fc.array(cell, { minLength: HEADERS.length, maxLength: HEADERS.length });
  await fc.assert(
    fc.asyncProperty(row, async (cells) => {
      const text = Papa.unparse([
        ['Botanical name', ...HEADERS],
        ['Aloe vera', ...cells],
      ]);
      const plantText = JSON.stringify((await previewContent(context, text)).plan.plants[0]);
      expect(cells.filter((cellText) => !plantText.includes(cellText))).toEqual([]);
    }),
    { numRuns: 300 },
  );
});

it('lists a row above the header', async () => {
  const { skippedRecords } = await importLines('Kept since 2019', 'Name,Pot', 'Aloe,7');
  expect(skippedRecords).toMatchObject([
    { reason: 'aboveHeader', rowNumber: 1, value: 'Kept since 2019' },
  ]);
});

it('lists a genus heading', async () => {
  const { skippedRecords } = await importLines('Name', 'REBUTIA', 'heliosa');
  expect(skippedRecords).toMatchObject([{ reason: 'headingRow', value: 'REBUTIA' }]);
});

it('plans only values that can be stored', async () => {
  const context = await createTestContext();
  const headers = [...HEADERS, 'Tags', 'Currency', 'Seller', 'Next watering'];
  const extremeCells = [
    'Sold',
    '-4',
    '0',
    '9999999999999',
    '1.1.1800',
    '=" a "',
    'a\nb',
    'x'.repeat(90),
  ];
  const cell = fc.constantFrom('', ...NAME_CELLS, ...READABLE_CELLS, ...extremeCells);
  const row = fc.array(cell, { minLength: headers.length, maxLength: headers.length });
  const text = Papa.unparse([headers, ...fc.sample(row, 500)]);

  const records = (await previewContent(context, text)).plan.plants.map(({ record }) => record);

  expect(records).toMatchObject(records.map((record) => plantFieldsSchema.parse(record)));
});

it('schedules a plant with intervals and no watering from today, without a log', async () => {
  expect(await importLines('Name,Water', 'Aloe,weekly')).toMatchObject({
    plants: [{ nextWateringDate: '2027-07-17', nextWateringSource: 'auto' }],
    careLogs: [],
  });
});
