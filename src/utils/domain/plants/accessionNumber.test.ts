import fc from 'fast-check';
import { createPlantFixture } from '../../../../test/fixtures/recordFixtures';
import { proposeAccessionNumber } from './accessionNumber';

function proposeNumber(numbers, deletedNumbers = []) {
  const plants = numbers.map((accessionNumber) => createPlantFixture({ accessionNumber }));
  return proposeAccessionNumber(plants, deletedNumbers, '2027-07-10');
}

it.each([
  [[], '1'],
  [['9', null, '3'], '10'],
  [['5', 'unnumbered'], '6'],
  [['2026'], '2027'],
  [['K-01', 'k-02', 'X9'], 'k-03'],
  [['26-068', '26-069', '27-001'], '27-002'],
  [['2026-40', '2027-03'], '2027-04'],
  [['2027-008', '2022-069'], '2027-009'],
])('continues the most common pattern of %j with %s', (numbers, expected) => {
  expect(proposeNumber(numbers)).toBe(expected);
});

it.each([
  [['007', '012a'], '013'],
  [['2027-004', '2027-008', '2027-004-1'], '2027-009'],
  [['2027-008', '2027-004-1'], '2027-009'],
  [['4', '4.1', '4.2', '4.2.1'], '5'],
])('ignores the offset suffixes in %j and proposes %s', (numbers, expected) => {
  expect(proposeNumber(numbers)).toBe(expected);
});

it.each([
  [['2022-069'], '2027-070'],
  [['2021-030', '2022-069'], '2027-070'],
  [['69/2022'], '70/2027'],
  [['20220069'], '20270070'],
])('replaces the year in %j and proposes %s', (numbers, expected) => {
  expect(proposeNumber(numbers)).toBe(expected);
});

it('restarts the serial in a collection that restarts it every year', () => {
  expect(proposeNumber(['2021-001', '2021-030', '2022-001', '2022-069'])).toBe('2027-001');
});

it('skips the numbers of deleted plants', () => {
  expect(proposeNumber(['007'], ['009', '008'])).toBe('010');
});

it('never proposes an existing or deleted number', () => {
  const numbersArbitrary = fc.array(
    fc.string({
      unit: fc.constantFrom('2026', '2027', '1', '2', '99999999', '-', 'a'),
      maxLength: 4,
    }),
  );

  fc.assert(
    fc.property(numbersArbitrary, numbersArbitrary, (numbers, deletedNumbers) => {
      expect([...numbers, ...deletedNumbers]).not.toContain(proposeNumber(numbers, deletedNumbers));
    }),
  );
});
