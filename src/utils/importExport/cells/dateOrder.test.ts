import { getLocaleDateOrder, inferDateOrder } from './dateOrder';

it.each([
  ['en-US', 'monthFirst'],
  ['en-GB', 'dayFirst'],
  ['ar-EG', 'dayFirst'],
  ['ja-JP', 'yearFirst'],
])('returns the date order of %s', (locale, expectedOrder) => {
  expect(getLocaleDateOrder(locale)).toBe(expectedOrder);
});

it('lets one unambiguous date override the locale', () => {
  expect(inferDateOrder(['05/06/2025', '23/04/2025'], 'monthFirst')).toEqual({
    dateOrder: 'dayFirst',
    ambiguity: null,
  });
});

it('follows the locale when every date is ambiguous', () => {
  expect(inferDateOrder(['05/06/2025'], 'monthFirst').dateOrder).toBe('monthFirst');
});

it('reports a date whose readings differ', () => {
  expect(inferDateOrder(['01/01/2025', '05/06/2025'], 'dayFirst').ambiguity).toEqual({
    text: '05/06/2025',
    readings: [
      { dateOrder: 'dayFirst', date: '2025-06-05' },
      { dateOrder: 'monthFirst', date: '2025-05-06' },
    ],
  });
});

it('reports no ambiguity when no date depends on the order', () => {
  expect(
    inferDateOrder(['2025-06-05', '5 June 2025', '', 'unknown'], 'dayFirst').ambiguity,
  ).toBeNull();
});

it('reports an ambiguity when the file mixes both orders', () => {
  const { ambiguity } = inferDateOrder(
    ['23/04/2025', '24/04/2025', '04/25/2025', '05/06/2025'],
    'monthFirst',
  );
  expect(ambiguity?.text).toBe('05/06/2025');
});
