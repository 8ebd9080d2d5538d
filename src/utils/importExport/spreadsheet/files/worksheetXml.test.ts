import { measureWorksheet } from './worksheetXml';

it('counts the empty cells before the last cell of each row', () => {
  const xml =
    '<row r="1"><c r="A1"><v>1</v></c><c r="ZZ1"><v>2</v></c></row>' +
    '<row r="2"><c r="C2"><v>3</v></c></row>';
  expect(measureWorksheet(xml)).toEqual({ rowCount: 2, denseCellCount: 702 + 3 });
});

it('does not count a row that has only formats', () => {
  expect(measureWorksheet('<row r="1"><c r="XFD1" s="1"/></row>').rowCount).toBe(0);
});

it('measures a worksheet whose tags have a namespace prefix', () => {
  const xml = '<x:row r="1"><x:c r="B1"><x:v>1</x:v></x:c></x:row>';
  expect(measureWorksheet(xml)).toEqual({ rowCount: 1, denseCellCount: 2 });
});
