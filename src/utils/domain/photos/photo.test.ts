import { readExifDate } from './photo';

it.each([
  [{ DateTimeOriginal: '2026:07:10 23:59:59', DateTime: '2027:01:01 00:00:00' }, '2026-07-10'],
  [
    { DateTimeOriginal: '0000:00:00 00:00:00', DateTimeDigitized: '2025:01:02 03:04:05' },
    '2025-01-02',
  ],
  [{ DateTimeOriginal: '    :  :     :  :  ' }, null],
  [{}, null],
])('reads %j as %s', (exif, expectedDate) => {
  expect(readExifDate(exif)).toBe(expectedDate);
});
