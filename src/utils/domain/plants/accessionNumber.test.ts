import { createPlantFixture } from '../../../../test/fixtures/recordFixtures';
import { proposeAccessionNumber } from './accessionNumber';

it.each([
  [[], '1'],
  [['9', null, '3'], '10'],
  [['007', '012a'], '013'],
  [['2026-40', '2027-03'], '2027-04'],
  [['5', 'unnumbered'], '6'],
])('proposes after %j the number %s', (numbers, expected) => {
  expect(
    proposeAccessionNumber(
      numbers.map((accessionNumber) => createPlantFixture({ accessionNumber })),
    ),
  ).toBe(expected);
});
