import { describeAccessionNumbers, describeParentNumbers } from './accessionTexts';
import { createI18n } from './createI18n';

it.each([
  [[], ''],
  [['7'], 'No. 7'],
  [['401', '402', '403', '430'], 'No. 401 to 403, No. 430'],
  [['1', '3', '5', '7', '8'], 'No. 1, No. 3, No. 5 and 2 more'],
])('describes %j as %j', (numbers, expectedText) => {
  expect(describeAccessionNumbers(numbers, createI18n('en').t)).toBe(expectedText);
});

it.each([
  [{ accessionNumber: '44' }, 'No. 9 × No. 44'],
  [{ accessionNumber: null }, null],
  [null, null],
])('describes a cross with the pollen parent %j as %j', (pollenParent, expectedText) => {
  const parents = { seedParent: { accessionNumber: '9' }, pollenParent };

  expect(describeParentNumbers(parents, createI18n('en').t)).toBe(expectedText);
});
