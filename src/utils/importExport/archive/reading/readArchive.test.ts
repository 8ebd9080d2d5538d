import { unzipSync } from 'fflate';
import Papa from 'papaparse';

import { describeCollection, importFromBytes } from '../../../../../test/fixtures/archiveFixtures';
import {
  createArchive,
  createJpegBytes,
  createZip,
  declareEntrySize,
  readArchiveFixture,
  type ZipContents,
} from '../../../../../test/fixtures/zipFixtures';
import { createTestContext } from '../../../../../test/helpers/createTestContext';

const ORIGINAL_ENTRIES = Object.entries(
  unzipSync(new Uint8Array(readArchiveFixture('format-1.zip'))),
);

interface TableEdit {
  editCell?: (cell: string, column: string, isHeader: boolean) => string;
  editText?: (text: string) => string | Uint8Array;
  delimiter?: string;
  newline?: string;
}

function editTables({
  editCell = (cell) => cell,
  editText = (text) => `\uFEFF${text}`,
  ...dialect
}: TableEdit): ZipContents {
  function editTable(bytes: Uint8Array) {
    const { data } = Papa.parse(Buffer.from(bytes).toString(), { skipEmptyLines: true });
    const rows = data.map((cells, rowIndex) =>
      cells.map((cell, index) => editCell(cell, data[0][index], rowIndex === 0)),
    );
    return editText(Papa.unparse(rows, dialect));
  }
  return Object.fromEntries(
    ORIGINAL_ENTRIES.map(([name, bytes]) => [
      name,
      name.endsWith('.csv') ? editTable(bytes) : bytes,
    ]),
  );
}

function renameEntries(getName: (name: string) => string): ZipContents {
  return Object.fromEntries(ORIGINAL_ENTRIES.map(([name, bytes]) => [getName(name), bytes]));
}

function reformatDate(cell: string, replacement: string): string {
  return cell.replace(/^(\d\d(\d\d))-0?(\d+)-0?(\d+)$/, replacement);
}

async function importBytes(archive: Uint8Array) {
  return importFromBytes(await createTestContext(), archive);
}

describe('an export that was edited and zipped again', () => {
  it.each(
    Object.entries({
      'semicolons and decimal commas': editTables({
        delimiter: ';',
        editCell: (cell, column) => (column === 'priceAmount' ? cell.replace('.', ',') : cell),
      }),
      'day-first dates': editTables({ editCell: (cell) => reformatDate(cell, '$4.$3.$1') }),
      'month-first dates with short years': editTables({
        editCell: (cell) => reformatDate(cell, '$3/$4/$2'),
      }),
      'uppercase headers': editTables({
        editCell: (cell, _column, isHeader) => (isHeader ? cell.toUpperCase() : cell),
      }),
      'uppercase enums and booleans': editTables({
        editCell: (cell, column) =>
          ['status', 'source', 'type', 'reminderEnabled'].includes(column)
            ? cell.toUpperCase()
            : cell,
      }),
      'empty rows': editTables({ newline: '\r\n,,,\r\n\r\n' }),
      'a title row': editTables({ editText: (text) => `\uFEFFTable 1\r\n${text}` }),
      'no byte-order mark': editTables({ editText: (text) => text }),
      'UTF-16 and tabs': editTables({
        delimiter: '\t',
        editText: (text) => new Uint8Array(Buffer.from(`\uFEFF${text}`, 'utf16le')),
      }),
      'a wrapping directory and __MACOSX': {
        ...renameEntries((name) => `Sammlung März/${name}`),
        ...renameEntries((name) => `__MACOSX/Sammlung März/${name.replace(/[^/]+$/, '._$&')}`),
      },
      'backslashes and uppercase entry names': renameEntries((name) =>
        name.replace('/', '\\').toUpperCase(),
      ),
    }),
  )('gives the same result with %s', async (_description, contents) => {
    const context = await createTestContext();

    await importFromBytes(context, createZip(contents));

    expect(await describeCollection(context)).toMatchObject(
      JSON.parse(readArchiveFixture('format-1.json').toString()),
    );
  });

  it('reads Windows-1252', async () => {
    const name = 'Echeveria Perle von Nürnberg, schön gefärbt für die Südseite';
    const plantsCsv = new Uint8Array(Buffer.from(`id;name\r\np1;${name}`, 'latin1'));

    expect((await importBytes(createArchive({ 'plants.csv': plantsCsv }))).plants).toMatchObject([
      { name },
    ]);
  });
});

describe('a table of several chunks', () => {
  const createLogTable = (notes: string[]) =>
    ['id,plantId,type,date,note', ...notes.map((note) => `l,p1,other,2027-07-01,${note}`)].join(
      '\r\n',
    );
  const LONG_NOTES = ['🌵é'.repeat(50_000), 'é'];
  const LATE_ACCENT_NOTES = [...Array(300).fill('x'.repeat(1000)), 'café'];

  it.each([
    ['UTF-8 without a byte-order mark', LONG_NOTES, Buffer.from(createLogTable(LONG_NOTES))],
    ['UTF-16', LONG_NOTES, Buffer.from(`\uFEFF${createLogTable(LONG_NOTES)}`, 'utf16le')],
    [
      'Windows-1252 with one accent at its end',
      LATE_ACCENT_NOTES,
      Buffer.from(createLogTable(LATE_ACCENT_NOTES), 'latin1'),
    ],
  ])('is read whole in %s', async (_description, expectedNotes, bytes) => {
    const { careLogs } = await importBytes(
      createArchive({ 'care_logs.csv': new Uint8Array(bytes) }),
    );

    expect(careLogs.map(({ note }) => note)).toEqual(expectedNotes);
  });
});

describe('the manifest', () => {
  it.each([
    ['is not JSON', '{'],
    ['has invalid settings', '{"formatVersion":1,"settings":{"reminderHour":99}}'],
  ])('skips only the settings when it %s', async (_description, text) => {
    const result = await importBytes(createArchive({ 'manifest.json': text }));

    expect(result).toMatchObject({ plants: [{ name: 'Aloe' }], areSettingsRestored: false });
  });
});

describe('refusals', () => {
  it.each([
    ['an empty file', new Uint8Array(0), 'notAnExport', {}],
    ['a file that is not a ZIP', createJpegBytes(), 'notAnExport', {}],
    ['a truncated export', readArchiveFixture('format-1.zip').subarray(0, 3000), 'notAnExport', {}],
    [
      'two exports in sibling directories',
      createZip({
        ...renameEntries((name) => `a/${name}`),
        ...renameEntries((name) => `b/${name}`),
      }),
      'notAnExport',
      {},
    ],
    [
      'an unrelated ZIP',
      createZip({ 'readme.txt': 'Hello' }),
      'tableUnreadable',
      { fileName: 'plants.csv' },
    ],
    [
      'an archive without care logs',
      createZip({ 'plants.csv': 'id,name' }),
      'tableUnreadable',
      { fileName: 'care_logs.csv' },
    ],
    [
      'a table without a required column',
      createArchive({ 'plants.csv': 'id,title\np1,Aloe' }),
      'columnMissing',
      { fileName: 'plants.csv', columnName: 'name' },
    ],
    [
      'a newer format',
      createArchive({ 'manifest.json': '{"formatVersion":4}' }),
      'archiveTooNew',
      {},
    ],
    [
      'a table that expands past its declared size',
      declareEntrySize(createArchive(), 'plants.csv', 4),
      'tableUnreadable',
      { fileName: 'plants.csv' },
    ],
  ])('refuses %s', async (_description, archive, code, values) => {
    await expect(importBytes(archive)).rejects.toMatchObject({ code, values });
  });
});
