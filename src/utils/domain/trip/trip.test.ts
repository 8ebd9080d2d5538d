import { validateTripDates } from './trip';

it.each([
  ['2027-07-10', '2027-07-11', null],
  ['2027-07-01', '2027-07-11', null],
  ['2027-07-10', '2027-10-08', null],
  ['2027-07-10', '2027-10-09', 'tooLong'],
  ['2027-07-10', '2999-12-31', 'tooLong'],
  ['2027-07-12', '2027-07-12', 'order'],
  ['2027-07-12', '2027-07-11', 'order'],
  ['2027-07-01', '2027-07-10', 'past'],
])('validates %s to %s as %s on 2027-07-10', (departureDate, returnDate, expectedError) => {
  expect(validateTripDates({ departureDate, returnDate }, '2027-07-10')).toBe(expectedError);
});
