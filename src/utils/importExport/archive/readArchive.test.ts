import { unzipSync } from 'fflate';
import Papa from 'papaparse';

import { describeCollection, importFromBytes } from '../../../../test/fixtures/archiveFixtures';
import {
  createArchive,
  createJpegBytes,
  createZip,
  readArchiveFixture,
  type ZipContents,
} from '../../../../test/fixtures/zipFixtures';
import { createTestContext } from '../../../../test/helpers/createTestContext';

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

/** Overwrites the uncompressed size in the central directory header of `entryName`. */
function declareEntrySize(archive: Uint8Array, entryName: string, byteSize: number): Buffer {
  const sizeToNameDistance = 22;
  const buffer = Buffer.from(archive);
  buffer.writeUInt32LE(byteSize, buffer.lastIndexOf(entryName) - sizeToNameDistance);
  return buffer;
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

describe('the manifest', () => {
  it.each([
    ['is not JSON', '{'],
    ['has invalid settings', '{"formatVersion":1,"settings":{"reminderHour":99}}'],
  ])('costs only the settings when it %s', async (_description, text) => {
    const result = await importBytes(createArchive({ 'manifest.json': text }));

    expect(result).toMatchObject({ plants: [{ name: 'Aloe' }], areSettingsRestored: false });
  });
});

describe('refusals', () => {
  const PHOTO_ARCHIVE = createArchive({
    'photos.csv': 'id,plantId\nf1,p1',
    'photos/f1.jpg': createJpegBytes(),
  });

  it.each([
    ['an empty file', new Uint8Array(0), 'notAnExport', {}],
    ['a file that is not a ZIP', createJpegBytes(), 'notAnExport', {}],
    ['a truncated export', readArchiveFixture('format-1.zip').subarray(0, 3000), 'notAnExport', {}],
    [
      'two exports side by side',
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
      createArchive({ 'manifest.json': '{"formatVersion":2}' }),
      'archiveTooNew',
      {},
    ],
    [
      '100,001 plants',
      createArchive({ 'plants.csv': `\uFEFFid,name${'\np,A'.repeat(100_001)}` }),
      'tooManyPlants',
      { limit: 100_000 },
    ],
    [
      'a table over 512 MiB',
      declareEntrySize(createArchive(), 'plants.csv', 512 * 1024 ** 2 + 1),
      'entryTooLarge',
      { fileName: 'plants.csv', limit: 512 },
    ],
    [
      'a photo over 64 MiB',
      declareEntrySize(PHOTO_ARCHIVE, 'photos/f1.jpg', 64 * 1024 ** 2 + 1),
      'entryTooLarge',
      { fileName: 'photos/f1.jpg', limit: 64 },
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
