import fc from 'fast-check';
import Papa from 'papaparse';

import { createRowParser, parseRows } from './delimitedRows';

function readDelimitedRows(text: string, options = {}) {
  return [...parseRows(text, options)];
}

function readCells(text: string, options = {}) {
  return readDelimitedRows(text, options).map(({ cells }) => cells);
}

it.each([',', ';', '\t', '|'])('detects the delimiter %j', (delimiter) => {
  expect(readCells(`Name${delimiter}Pot\nAloe${delimiter}7`)).toEqual([
    ['Name', 'Pot'],
    ['Aloe', '7'],
  ]);
});

it('does not detect a decimal comma as the delimiter', () => {
  expect(readCells('Name;Preis\nAloe;3,50\nAgave;12,00')[1]).toEqual(['Aloe', '3,50']);
});

it('detects the delimiter below title rows', () => {
  expect(readCells('My plants, 2025\nBy shelf\nName;Pot\nAloe;7')[3]).toEqual(['Aloe', '7']);
});

it('keeps an occasional comma inside a single column', () => {
  expect(readCells('Aloe vera\nAgave, blue\nSedum\nLithops')[1]).toEqual(['Agave, blue']);
});

it('takes the delimiter from a sep= line, which is not a row', () => {
  expect(readDelimitedRows('sep=:\r\nName:Pot')).toMatchObject([
    { rowNumber: 1, cells: ['Name', 'Pot'] },
  ]);
});

it('omits empty rows and counts them in row numbers', () => {
  const rows = readDelimitedRows('Name,Pot\n\n , \nAloe,7\n');
  expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([1, 4]);
});

it('counts a cell with line breaks as one row', () => {
  const rows = readDelimitedRows('Name,Notes\nAloe,"one\ntwo"\nAgave,');
  expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([1, 2, 3]);
});

it.each([
  ['CR', 'a,b\rc,d\re,f'],
  ['CR and a final CRLF', 'a,b\rc,d\re,f\r\n'],
  ['mixed', 'a,b\r\nc,"d"\ne,f\r\n'],
])('reads %s line endings', (_description, text) => {
  expect(readCells(text)).toEqual([
    ['a', 'b'],
    ['c', 'd'],
    ['e', 'f'],
  ]);
});

it('keeps the rows below an unclosed quote', () => {
  expect(readCells('Name,Notes\nAloe,"big\nAgave,small\nSedum,"a, b"').slice(1)).toEqual([
    ['Aloe', '"big'],
    ['Agave', 'small'],
    ['Sedum', 'a, b'],
  ]);
});

it('reads quotes around part of a cell as text', () => {
  expect(readCells('Name,Notes\n"Lola" hybrid,"a, b"')[1]).toEqual(['"Lola" hybrid', 'a, b']);
});

it('flags the row of an unclosed quote', () => {
  const rows = readDelimitedRows('Name,Notes\nAloe,"big');
  expect(rows.map(({ hasQuoteError }) => hasQuoteError)).toEqual([false, true]);
});

it('reads a quoted single column of 20,000 rows', () => {
  const names = Array.from({ length: 20_000 }, (_, index) => `Aloe, ${index}`);
  expect(readCells(names.map((name) => `"${name}"`).join('\r\n')).flat()).toEqual(names);
});

it('returns any cells that were written with any delimiter, quoting and line ending', () => {
  const cell = fc.string({ unit: fc.constantFrom(...'aé葉 ,;\t|"\n') });
  const rows = fc.array(
    fc.tuple(
      cell.map((text) => `x${text}`),
      cell,
      cell,
    ),
    { maxLength: 8 },
  );
  const config = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t'),
    newline: fc.constantFrom('\n', '\r\n'),
    quotes: fc.boolean(),
  });
  fc.assert(
    fc.property(rows, config, (dataRows, unparseConfig) => {
      const table = [['id', 'name', 'notes'], ...dataRows];
      expect(readCells(Papa.unparse(table, unparseConfig))).toEqual(table);
    }),
  );
});

it('splits at the given delimiter instead of the detected one', () => {
  expect(readCells('a;b,c;d', { delimiter: ',' })).toEqual([['a;b', 'c;d']]);
});

it('reads a quoted line break below a stray quote', () => {
  expect(readCells('Name,Notes\n"Lola" hybrid,gift\nAloe,"one\ntwo"')[2]).toEqual([
    'Aloe',
    'one\ntwo',
  ]);
});

it.each([
  ['the last column', 'a,b,c\nd,e,"\nf,g,"'],
  ['the first column', 'a,b,c\n",d,e\n",f,g'],
  ['adjacent columns', 'a,b,c\nd,","\ne,","'],
  ['rows that are not adjacent', 'a,b,c\nd,",e\nf,g,h\ni,",j'],
  ['the last column and then the first', 'a,b,c\nd,e,"\n",f,g'],
])('keeps ditto marks in %s', (_description, text) => {
  const expectedCells = text.split('\n').map((line) => line.split(','));
  expect(readCells(text, { allowsDittoMarks: true })).toEqual(expectedCells);
});

it.each([
  ['a stray quote and an inch mark', 'a,b,c\nd,"big,3\ne,f,4\ng,h,5"'],
  ['a ditto mark and an inch mark', 'a,b,c\nd,",3\ne,f,5"'],
  ['a ditto mark and an inch mark of one column', 'a,b\nc,"\nd,2\ne,5"'],
  ['the ditto marks of a single column', 'a\n"\nb\n"'],
])('keeps the rows between %s', (_description, text) => {
  const expectedCells = text.split('\n').map((line) => line.split(','));
  expect(readCells(text, { allowsDittoMarks: true })).toEqual(expectedCells);
});

it.each([
  ['whose lines are as wide as the table', 'a,b\nc,"one\ntwo, three"', 'one\ntwo, three'],
  ['in a short row', 'a,b,c\nd,e,f\nc,"one\ntwo"', 'one\ntwo'],
])('keeps a quoted note %s as one cell', (_description, text, expectedNote) => {
  expect(readCells(text, { allowsDittoMarks: true }).at(-1)).toEqual(['c', expectedNote]);
});

it.each(['\nnote\n', ',,'])('does not read the quotes around %j as ditto marks', (cell) => {
  expect(readCells(`a,b\nc,"${cell}"`, { allowsDittoMarks: true })[1]).toEqual(['c', cell]);
});

it('yields the same rows wherever the text is split into chunks', () => {
  const chunks = fc.array(fc.string({ unit: fc.constantFrom(...'a,"\r\n') }));
  fc.assert(
    fc.property(chunks, (texts) => {
      const parseChunk = createRowParser({ delimiter: ',' });
      const rows = [
        ...texts.flatMap((text) => [...parseChunk(text, false)]),
        ...parseChunk('', true),
      ];
      expect(rows).toEqual(readDelimitedRows(texts.join(''), { delimiter: ',' }));
    }),
  );
});
