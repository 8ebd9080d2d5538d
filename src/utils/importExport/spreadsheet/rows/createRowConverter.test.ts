import fc from 'fast-check';

import { importLines, importNames } from '../../../../../test/fixtures/spreadsheetFixtures';
import { COLUMN_FIELD_GROUPS } from '../../../../constants/spreadsheet/columnFields';
import { createRowConverter } from './createRowConverter';

async function importPlant(header: string, row: string) {
  const { plants } = await importLines(`Name,${header}`, `Aloe vera,${row}`);
  return plants[0];
}

describe('name', () => {
  it.each([
    ['Mammillaria,vetula,ssp. gracilis', 'Mammillaria vetula ssp. gracilis'],
    ['Aloe,Aloe vera,', 'Aloe vera'],
    ['Aloe,A. vera,', 'Aloe vera'],
    ['Aloe,-,-', 'Aloe'],
  ])('joins %s', async (row, expectedName) => {
    expect(await importNames('Genus,Species,Subspecies', row)).toEqual([expectedName]);
  });

  it('falls back to the common name', async () => {
    expect(
      await importNames('Common name,Botanical name', 'Jade,Crassula ovata', 'Panda,'),
    ).toEqual(['Crassula ovata', 'Panda']);
  });

  it('prefers a binomial under Species to a nickname', async () => {
    const names = await importNames(
      'Name,Species',
      'Aloe,vera',
      'Agave,parryi',
      'Jade,Crassula ovata',
    );
    expect(names).toEqual(['Aloe vera', 'Agave parryi', 'Crassula ovata']);
  });

  it('removes a list bullet', async () => {
    expect(await importNames('- Aloe vera', '• Sedum')).toEqual(['Aloe vera', 'Sedum']);
  });

  it('keeps the text after a NUL character', async () => {
    expect(await importNames('Name', 'Aloe\0 vera')).toEqual(['Aloe vera']);
  });

  it('truncates a long name and keeps it whole in the notes', async () => {
    const { plants } = await importLines('Name,Price', `${'a'.repeat(81)},3`);
    expect(plants[0]).toMatchObject({
      name: `${'a'.repeat(79)}…`,
      notes: `Name: ${'a'.repeat(81)}`,
    });
  });
});

describe('fields', () => {
  it.each([
    ['Price (€)', '4', { priceAmount: 400, currency: 'EUR' }],
    ['Price,Currency', '4,chf', { priceAmount: 400, currency: 'CHF' }],
    ['Price', 'Free', { priceAmount: 0 }],
    ['No.', '"=""007"""', { accessionNumber: '007' }],
    ['Water every (weeks),Winter', '2,30', { intervalSpring: 14, intervalWinter: 30 }],
    ['Room,Shelf', 'Kitchen,2', { location: 'Kitchen, 2' }],
    ['Bought', '2/1/2026 12:00:00 AM', { purchaseDate: '2026-02-01' }],
    ['Bought', '2026-02-01T00:00:00.000Z', { purchaseDate: '2026-02-01' }],
    ['Location', 'Shelf\u00a02', { location: 'Shelf 2' }],
    ['Alive?', 'no', { status: 'dead' }],
    ['Date died', '2026-02-01', { status: 'dead', statusChangedDate: '2026-02-01' }],
    [
      'Next watering',
      '2027-08-01',
      { nextWateringDate: '2027-08-01', nextWateringSource: 'manual' },
    ],
    ['Last watered,Summer', '2027-07-01,7', { nextWateringDate: '2027-07-08' }],
  ])('reads %s: %s', async (header, row, expectedFields) => {
    expect(await importPlant(header, row)).toMatchObject({ ...expectedFields, notes: null });
  });

  it('reads a dagger as dead', async () => {
    expect((await importPlant('Status', '† 2021')).status).toBe('dead');
  });

  it('does not infer death from a date under Since', async () => {
    expect((await importPlant('Status,Since', ',2026-02-01')).status).toBe('growing');
  });

  it('applies a row of units below the header', async () => {
    const { plants } = await importLines('Name,Price,Water', ',€,weeks', 'Aloe,4,2');
    expect(plants).toMatchObject([{ currency: 'EUR', intervalSummer: 14 }]);
  });

  it('gives a bare amount the currency of most prices', async () => {
    const { plants } = await importLines('Name,Price', 'Aloe,£4', 'Agave,£9', 'Sedum,2');
    expect(plants[2].currency).toBe('GBP');
  });

  it.each([
    ['Last watered', 'watering'],
    ['Last repotted', 'repotting'],
    ['Last fertilized', 'fertilizing'],
  ])('turns "%s" into a %s log', async (header, type) => {
    const { plants, careLogs } = await importLines(`Name,${header}`, 'Aloe,2027-07-01');
    expect(careLogs).toMatchObject([{ plantId: plants[0].id, type, date: '2027-07-01' }]);
  });
});

describe('notes', () => {
  it.each([
    ['Pot size', '7 cm'],
    ['Purchased', '17.05.20233'],
    ['Purchased', '17.05.2023 10:30'],
    ['Purchased', '17.05.2023 00:30'],
    ['Status', 'Sulking'],
    ['Source', 'Mesa Garden'],
    ['Price', '3 for 10'],
    ['Price', '99999999999999'],
    ['Winter', '400'],
    ['Last watered', '2030-01-01'],
  ])('keep "%s: %s"', async (header, cell) => {
    expect((await importPlant(header, cell)).notes).toBe(`${header}: ${cell}`);
  });

  it('start with the notes column', async () => {
    expect((await importPlant('Pot,Notes', '7,Offsets')).notes).toBe('Offsets\nPot: 7');
  });

  it('keep a cell that has no header', async () => {
    expect((await importPlant('Price', '4,sunburnt')).notes).toBe('sunburnt');
  });

  it('keep a word that is more specific than its status', async () => {
    expect(await importPlant('Status', 'Traded')).toMatchObject({
      status: 'given_away',
      notes: 'Status: Traded',
    });
  });

  it('keep the next watering date of a dead plant', async () => {
    expect((await importPlant('Status,Next watering', 'Dead,2027-08-01')).notes).toBe(
      'Next watering: 2027-08-01',
    );
  });

  it('keep a price with three decimals', async () => {
    const { plants } = await importLines('Name,Price', 'Aloe,3.333', 'Agave,4.50');
    expect(plants[0]).toMatchObject({ priceAmount: null, notes: 'Price: 3.333' });
  });

  it('keep every unconsumed cell, under any mapping', () => {
    const fields = Object.values(COLUMN_FIELD_GROUPS)
      .flat()
      .filter((field) => field !== 'ignored');
    const column = fc.record({
      field: fc.constantFrom(...fields),
      cell: fc.stringMatching(/^q[a-z]{3,45}( z[a-z]{3})?$/),
    });
    fc.assert(
      fc.property(fc.array(column, { maxLength: 20, size: 'max' }), (columns) => {
        const row = { rowNumber: 1, cells: ['Aloe', ...columns.map(({ cell }) => cell)] };
        const convertRow = createRowConverter(
          {
            fileName: 'plants.csv',
            sheet: { name: null, rows: [row] },
            mapping: { headerIndex: null, fields: ['name', ...columns.map(({ field }) => field)] },
            dateOrder: 'dayFirst',
            defaultCurrency: 'EUR',
          },
          '2027-07-10',
        );
        const plantText = JSON.stringify(convertRow(row));
        expect(row.cells.filter((cell) => !plantText.includes(cell))).toEqual([]);
      }),
    );
  });
});

describe('skipped rows', () => {
  it.each([
    [',4', 'plantNameMissing'],
    ['#N/A,4', 'plantNameMissing'],
    ['Name,Price', 'headingRow'],
    ['Total:,4', 'totalsRow'],
    ['152 plants,4', 'totalsRow'],
    [`${'A footnote. '.repeat(8)},`, 'plantNameTooLong'],
  ])('include "%s" as %s, with its row number', async (row, reason) => {
    const { skippedRecords } = await importLines('Name,Price', 'Aloe,4', '', row);
    expect(skippedRecords).toMatchObject([{ reason, rowNumber: 4 }]);
  });
});
