import { describeAccessionNumbers } from './accessionTexts';
import { createI18n } from './createI18n';

it.each([
  [[], ''],
  [['7'], 'No. 7'],
  [['401', '402', '403', '430'], 'No. 401 to 403, No. 430'],
  [['1', '3', '5', '7', '8'], 'No. 1, No. 3, No. 5 and 2 more'],
])('describes %j as %j', (numbers, expectedText) => {
  expect(describeAccessionNumbers(numbers, createI18n('en').t)).toBe(expectedText);
});
