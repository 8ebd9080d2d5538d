import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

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

function editEntry(zipBytes: Uint8Array, name: string, editText: (text: string) => string) {
  const bytesByName = unzipSync(zipBytes);
  return zipSync(
    { ...bytesByName, [name]: strToU8(editText(strFromU8(bytesByName[name]))) },
    { level: 0 },
  );
}

describe.each(['.', 'edge-cases'])('fixtures in %s', (directory) => {
  const expectationsByFileName = JSON.parse(
    readSpreadsheetFixture(`${directory}/expected.json`).toString(),
  );

  it.each(Object.keys(expectationsByFileName))('imports %s', async (fileName) => {
    const { locale, ...expectedResult } = expectationsByFileName[fileName];
    const result = await importContent(readSpreadsheetFixture(`${directory}/${fileName}`), locale);
    const plants = result.plants.map((plant) => ({
      ...plant,
      priceAmount: plant.priceAmount && serializePriceAmount(plant.priceAmount),
    }));
    expect({ ...result, plants }).toMatchObject(expectedResult);
  });
});

describe('text files', () => {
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
    ['Bought', 45413, 'mmm-yy', { purchaseDate: null, notes: 'Bought: May-24' }],
    ['Bought', 45429, 'mmm-yy', { purchaseDate: '2024-05-17' }],
    [
      'Bought',
      45598.5,
      'm/d/yy h:mm',
      { purchaseDate: '2024-11-02', notes: 'Bought: 2024-11-02 12:00' },
    ],
    ['No.', 7, '000', { accessionNumber: '007' }],
    ['No.', 202411020001, 'General', { accessionNumber: '202411020001' }],
    ['Price', 3.333, 'General', { priceAmount: 333 }],
    ['Price', 1250.5, '#,##0\\ [$€-407]', { priceAmount: 125_050, currency: 'EUR' }],
    ['Price', 4.5, '_-"£"* #,##0.00_-', { priceAmount: 450, currency: 'GBP' }],
  ])('reads %s %d in the format %s', async (header, value, format, expectedFields) => {
    expect(await importCell(header, { t: 'n', v: value, z: format })).toMatchObject(expectedFields);
  });

  async function importWithFormatId(formatId: number, locale: string) {
    const bytes = editEntry(
      readSpreadsheetFixture('edge-cases/date-format-56.xlsx'),
      'xl/styles.xml',
      (xml) => xml.replace('numFmtId="56"', `numFmtId="${formatId}"`),
    );
    return (await importContent(bytes, locale)).plants.map(({ purchaseDate }) => purchaseDate);
  }

  it.each([27, 28, 29, 30, 31, 34, 35, 36, 50, 51, 52, 53, 54, 55, 56, 57, 58])(
    'reads the East Asian date format %d',
    async (formatId) => {
      expect(await importWithFormatId(formatId, 'ko-KR')).toEqual([
        '2024-04-03',
        '2025-11-20',
        '2026-06-01',
      ]);
    },
  );

  it.each([
    [55, 'ja-JP'],
    [57, 'zh-CN'],
  ])('adds no day to a month in the format %d of %s', async (formatId, locale) => {
    expect((await importWithFormatId(formatId, locale))[2]).toBeNull();
  });

  it('omits the empty columns before a cell in the last column', async () => {
    const { sheets } = await readContent(readSpreadsheetFixture('edge-cases/last-column.xlsx'));
    expect(sheets[0].rows[1].cells).toEqual(['Aloe vera', '1']);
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

  it('refuses too many workbook rows before parsing their cells', async () => {
    const unparsableRows = '<row><c t="s"><v>999</v></c></row>'.repeat(100_031);
    const bytes = editEntry(
      createWorkbookBytes({ Plants: ALOE_ROWS }),
      'xl/worksheets/sheet1.xml',
      (xml) => xml.replace('</sheetData>', `${unparsableRows}$&`),
    );
    await expect(readContent(bytes)).rejects.toMatchObject({ code: 'tooManyRows' });
  });

  it('refuses a sheet that spans more than 3,000,000 cells', async () => {
    const text = `sep=,\nName${',Pot'.repeat(999)}${'\nAloe'.repeat(3000)}`;
    await expect(readContent(text)).rejects.toMatchObject({
      code: 'tooManyCells',
      values: { limit: 3_000_000 },
    });
  });

  it('refuses a workbook that expands past 50 MiB', async () => {
    const bytes = declareEntrySize(createWorkbookBytes({ Plants: ALOE_ROWS }), 50 * MEBIBYTE);
    await expect(readContent(bytes)).rejects.toMatchObject({
      code: 'workbookTooLarge',
      values: { limit: 50 },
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
