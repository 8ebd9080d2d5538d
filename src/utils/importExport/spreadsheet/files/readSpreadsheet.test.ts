import { strToU8, zipSync } from 'fflate';

import {
  createWorkbookBytes,
  importContent,
  readSpreadsheetFixture,
} from '../../../../../test/fixtures/spreadsheetFixtures';
import { serializePriceAmount } from '../../../domain/plants/price';
import { readSpreadsheet } from './readSpreadsheet';

const MEBIBYTE = 1024 * 1024;
const ALOE_ROWS = [['Name'], ['Aloe vera']];

function readContent(content: string | Uint8Array) {
  const bytes = Buffer.from(content);
  const handle = {
    byteSize: bytes.length,
    readBytes: async (offset: number, count: number) =>
      new Uint8Array(bytes.subarray(offset, offset + count)),
    close: async () => {},
  };
  return readSpreadsheet(handle, 'plants', 'windows-1252');
}

/** Rewrites the uncompressed size that the central directory declares for its first entry. */
function declareEntrySize(zipBytes: Uint8Array, byteSize: number) {
  const bytes = Buffer.from(zipBytes);
  bytes.writeUInt32LE(byteSize, bytes.indexOf('PK\x01\x02') + 24);
  return bytes;
}

describe('text files', () => {
  const expectationsByFileName = JSON.parse(readSpreadsheetFixture('expected.json').toString());

  it.each(Object.keys(expectationsByFileName))('imports %s', async (fileName) => {
    const { locale, plants: expectedPlants } = expectationsByFileName[fileName];
    const { plants } = await importContent(readSpreadsheetFixture(fileName), locale);
    expect(
      plants.map((plant) => ({
        ...plant,
        priceAmount: plant.priceAmount && serializePriceAmount(plant.priceAmount),
      })),
    ).toMatchObject(expectedPlants);
  });

  it('offers other readings of a legacy encoding', async () => {
    const { encodingAmbiguity } = await readContent(Buffer.from('Name\nN\x9frnberg', 'latin1'));
    expect(encodingAmbiguity?.readings).toContainEqual({ encoding: 'macintosh', text: 'Nürnberg' });
  });

  it('shows a whole cell as the example of a legacy encoding', async () => {
    const note = 'bought at the back of the market, by the café;\npotted in the following spring';
    const bytes = Buffer.from(`Name,Notes\nAloe,"${note}"`, 'latin1');
    expect((await readContent(bytes)).encodingAmbiguity?.text).toBe(note);
  });

  it.each(['Name\nAloe', 'Name\nCafé', '\ufeffName\nNürnberg'])(
    'reports no encoding ambiguity for %j',
    async (text) => {
      expect((await readContent(text)).encodingAmbiguity).toBeNull();
    },
  );
});

describe('workbooks', () => {
  async function importCell(header: string, cell: object, date1904 = false) {
    const bytes = createWorkbookBytes(
      {
        Plants: [
          ['Name', header],
          ['Aloe', cell],
        ],
      },
      (workbook) => {
        workbook.Workbook = { WBProps: { date1904 } };
      },
    );
    return (await importContent(bytes, 'en-GB')).plants[0];
  }

  it.each([
    ['Bought', 45598, 'm/d/yy', { purchaseDate: '2024-11-02' }],
    ['Bought', 45598, 'General', { purchaseDate: '2024-11-02' }],
    ['No.', 7, '000', { accessionNumber: '007' }],
    ['No.', 202411020001, 'General', { accessionNumber: '202411020001' }],
    ['Price', 3.333, 'General', { priceAmount: 333 }],
    ['Price', 1250.5, '#,##0\\ [$€-407]', { priceAmount: 125_050, currency: 'EUR' }],
    ['Price', 4.5, '_-"£"* #,##0.00_-', { priceAmount: 450, currency: 'GBP' }],
  ])('reads %s %d in the format %s', async (header, value, format, expectedFields) => {
    expect(await importCell(header, { t: 'n', v: value, z: format })).toMatchObject(expectedFields);
  });

  it('reads the 1904 date system', async () => {
    const plant = await importCell('Bought', { t: 'n', v: 44136, z: 'm/d/yy' }, true);
    expect(plant.purchaseDate).toBe('2024-11-02');
  });

  it('applies a merged cell to each of its rows', async () => {
    const rows = [['Name', 'Location'], ['Aloe', 'Sill'], ['Agave']];
    const bytes = createWorkbookBytes({ Plants: rows }, (workbook) => {
      workbook.Sheets.Plants['!merges'] = [{ s: { r: 1, c: 1 }, e: { r: 2, c: 1 } }];
    });
    expect((await importContent(bytes)).plants[1].location).toBe('Sill');
  });

  it('omits empty and hidden sheets', async () => {
    const bytes = createWorkbookBytes(
      { Plants: ALOE_ROWS, Empty: [], Lookup: ALOE_ROWS },
      (workbook) => {
        workbook.Workbook = { Sheets: [{}, {}, { Hidden: 1 }] };
      },
    );
    expect((await readContent(bytes)).sheets.map(({ name }) => name)).toEqual(['Plants']);
  });

  it('proposes the sheet of plants over a cover sheet', async () => {
    const bytes = createWorkbookBytes({ Cover: [['Kept since 2019']], Plants: ALOE_ROWS });
    expect((await importContent(bytes)).plants).toMatchObject([{ name: 'Aloe vera' }]);
  });
});

describe('limits', () => {
  it('refuses a file over 20 MiB', async () => {
    await expect(readContent(new Uint8Array(20 * MEBIBYTE + 1))).rejects.toMatchObject({
      code: 'spreadsheetTooLarge',
      values: { limit: 20 },
    });
  });

  it('accepts 100,000 rows below a header', async () => {
    const { sheets } = await readContent(`\ufeffName${'\nAloe'.repeat(100_000)}`);
    expect(sheets[0].rows).toHaveLength(100_001);
  });

  it('refuses 100,001 rows', async () => {
    await expect(readContent(`\ufeffName${'\nAloe'.repeat(100_001)}`)).rejects.toMatchObject({
      code: 'tooManyRows',
      values: { limit: 100_000 },
    });
  });

  it('refuses a workbook that expands past 200 MiB', async () => {
    const bytes = declareEntrySize(createWorkbookBytes({ Plants: ALOE_ROWS }), 200 * MEBIBYTE);
    await expect(readContent(bytes)).rejects.toMatchObject({
      code: 'workbookTooLarge',
      values: { limit: 200 },
    });
  });
});

describe('refusals', () => {
  it.each([
    ['a PDF', '%PDF-1.7\n1 0 obj'],
    ['an .xls or encrypted workbook', Buffer.from('d0cf11e0a1b11ae100000000000000000000', 'hex')],
    ['a ZIP that is not a workbook', zipSync({ 'notes.txt': strToU8('Aloe') })],
    ['a truncated workbook', createWorkbookBytes({ Plants: ALOE_ROWS }).slice(0, 2000)],
    [
      'a workbook that understates its size',
      declareEntrySize(createWorkbookBytes({ Plants: ALOE_ROWS }), 1),
    ],
  ])('include %s', async (_description, content) => {
    await expect(readContent(content)).rejects.toMatchObject({ code: 'spreadsheetUnreadable' });
  });

  it.each(['', ',,\n,,\n', 'Name,Price\n'])('include %j, which has no rows', async (text) => {
    await expect(readContent(text)).rejects.toMatchObject({ code: 'noRows' });
  });
});
