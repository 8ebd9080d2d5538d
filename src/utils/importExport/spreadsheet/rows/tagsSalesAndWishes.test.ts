import { importSpreadsheet } from '../../../../../scripts/importSpreadsheet';
import { readSnapshot } from '../../../../../test/fixtures/archiveFixtures';
import {
  createPlantFixture,
  createPlantFixtures,
} from '../../../../../test/fixtures/recordFixtures';
import {
  createWorkbookBytes,
  importLines,
  writeDocument,
} from '../../../../../test/fixtures/spreadsheetFixtures';
import { createSeededContext } from '../../../../../test/helpers/createSeededContext';
import { FREE_PLANT_LIMIT } from '../../../../constants/limits';

const MIXED_LIST = 'Name,Status\nAloe vera,Wishlist\nAgave parryi,Growing';

/** Returns the collection after the import. */
async function importInto(context, content) {
  const document = await writeDocument(context, content);
  await importSpreadsheet(context, document, { locale: 'en-GB', currency: 'GBP' });
  return readSnapshot(context);
}

describe('a tags column', () => {
  it('is split into tags, spelled as the collection spells them', async () => {
    const context = await createSeededContext({
      plants: [createPlantFixture({ tags: ['For sale'] })],
    });

    const { plants } = await importInto(context, 'Name,Tags\nAloe,"for sale; rare, RARE"');

    expect(plants[1]).toMatchObject({ tags: ['For sale', 'rare'], notes: null });
  });

  it('keeps a cell with an overlong tag in the notes', async () => {
    const cell = `rare; ${'x'.repeat(41)}`;

    const { plants } = await importLines('Name,Tags', `Aloe,${cell}`);

    expect(plants).toMatchObject([{ tags: ['rare'], notes: `Tags: ${cell}` }]);
  });

  it.each([
    ['Name,Tag\nAloe,012', { accessionNumber: '012', tags: [] }],
    ['Name,Tag\nAloe,rare', { accessionNumber: null, tags: ['rare'] }],
    ['Tag,Price\nAloe vera,4', { name: 'Aloe vera', tags: [] }],
  ])('is told from a label by its values in %j', async (content, expectedFields) => {
    expect((await importLines(content)).plants).toMatchObject([expectedFields]);
  });
});

describe('a sale', () => {
  it('has its date, price and buyer beside the purchase', async () => {
    const { plants } = await importLines(
      'Name,Price,Status,Date sold,Sold for,Sold to',
      'Aloe,£4,Sold,2026-05-17,€12.50,Plant club',
    );

    expect(plants).toMatchObject([
      {
        priceAmount: 400,
        currency: 'GBP',
        status: 'sold',
        statusChangedDate: '2026-05-17',
        salePriceAmount: 1250,
        saleCurrency: 'EUR',
        statusReason: 'Plant club',
        notes: null,
      },
    ]);
  });

  it('takes the currency of its row', async () => {
    const { plants } = await importLines('Name,Currency,Status,Sale price', 'Aloe,CHF,Sold,9');

    expect(plants).toMatchObject([{ saleCurrency: 'CHF', notes: null }]);
  });

  it.each(['yes', '2026-05-17'])('follows from "%s" under the header "Sold"', async (cell) => {
    const { plants } = await importLines('Name,Sold', `Aloe,${cell}`, 'Agave,');

    expect(plants).toMatchObject([{ status: 'sold', notes: null }, { status: 'growing' }]);
  });

  it.each([
    ['Status', 'Sold 2024', 'Status: Sold 2024'],
    ['Date sold', 'May 2024', 'Date sold: May 2024'],
    ['Date sold', 'yes', 'Date sold: yes'],
    ['Sold', '2024', 'Sold: 2024'],
    ['Sold for', '12', null],
    ['Sold to', 'Plant club', null],
    ['Status', 'Sold to the club', 'Status: Sold to the club'],
    ['Status,Sold', 'Healthy,yes', 'Status: Healthy\nSold: yes'],
    ['Dead,Sold', 'no,yes', 'Sold: yes'],
  ])('follows without a date from "%s" above "%s"', async (headers, cells, notes) => {
    const { plants } = await importLines(`Name,${headers}`, `Aloe,${cells}`);

    expect(plants).toMatchObject([{ status: 'sold', statusChangedDate: null, notes }]);
  });

  it.each([
    ['Status', 'Offset sold 2024'],
    ['Status', 'Sold as Aloe vera'],
    ['Date sold', '2028?'],
    ['Date sold', 'no'],
    ['Sold for', '0.00'],
    ['Sold for', 'n/a'],
    ['Sold to', 'n/a'],
    ['Buyer', 'Plant club'],
  ])('does not follow from "%s" above "%s"', async (header, cell) => {
    const { plants } = await importLines(`Name,${header}`, `Aloe,${cell}`);

    expect(plants).toMatchObject([{ status: 'growing' }]);
  });

  it('does not follow from an asking price', async () => {
    const { plants } = await importLines('Name,Sale price', 'Aloe,9');

    expect(plants).toMatchObject([{ status: 'growing', notes: 'Sale price: 9' }]);
  });
});

describe('a wish', () => {
  it.each([
    ['its status', MIXED_LIST],
    ['a column of marks', 'Name,Wishlist\nAloe vera,yes\nAgave parryi,no'],
    ['a title row', 'My wishlist\nName,Status\nAloe vera,\nAgave parryi,Growing'],
    [
      'the name of its sheet',
      createWorkbookBytes({
        Wunschliste: [['Name', 'Status'], ['Aloe vera'], ['Agave parryi', 'lebt']],
      }),
    ],
  ])('is recognised by %s', async (_description, content) => {
    expect(await importInto(await createSeededContext({}), content)).toMatchObject({
      wishlistItems: [{ name: 'Aloe vera', note: null }],
      plants: [{ name: 'Agave parryi', notes: null }],
    });
  });

  it('is recognised in a bare list under the title "Wishlist"', async () => {
    const collection = await importInto(await createSeededContext({}), 'Wishlist\nAloe vera');

    expect(collection).toMatchObject({ wishlistItems: [{ name: 'Aloe vera' }], plants: [] });
  });

  it('keeps its other cells in the note', async () => {
    const content = 'Name,Variety,Status,Price,Notes\nEcheveria,Lola,Wanted,£8,Variegated';

    const { wishlistItems } = await importInto(await createSeededContext({}), content);

    expect(wishlistItems).toMatchObject([{ variety: 'Lola', note: 'Variegated\nPrice: £8' }]);
  });

  it('is not repeated by a second import', async () => {
    const context = await createSeededContext({});
    await importInto(context, MIXED_LIST);

    expect((await importInto(context, MIXED_LIST)).wishlistItems).toHaveLength(1);
  });

  it('does not count toward the free limit', async () => {
    const context = await createSeededContext({
      plants: createPlantFixtures(FREE_PLANT_LIMIT - 1),
    });

    expect((await importInto(context, MIXED_LIST)).plants.at(-1).name).toBe('Agave parryi');
  });
});
