import { createI18n } from './createI18n';
import { createFormatters } from './formatters';
import { createGrowthTexts } from './growthTexts';

const { t } = createI18n('en');

function createTexts(lengthUnit = 'centimeter') {
  return createGrowthTexts(t, createFormatters({ locale: 'en-GB', lengthUnit }, '2027-07-10'));
}

it.each([
  [[5], 'Flowers in May'],
  [[6, 4, 5], 'Flowers from April to June'],
  [[1, 11, 12], 'Flowers from November to January'],
  [[1, 4, 5, 9, 12], 'Flowering months: April to May, September, December to January'],
  [[1, 2, 3, 4, 5, 7, 8, 9, 10, 11, 12], 'Flowers from July to May'],
  [[1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12], 'Flowers all year'],
])('describes the flowering months %j as %j', (months, expectedText) => {
  expect(createTexts().describeFloweringMonths(new Set(months))).toBe(expectedText);
});

it.each([
  [45, 115, 'centimeter', '+7\u00a0cm since October 2025'],
  [63, 61, 'centimeter', '−0.2\u00a0cm since October 2025'],
  [50.8, 69.85, 'inch', '+0.75\u00a0in since October 2025'],
  [50.8, 50.9, 'inch', 'No change since October 2025'],
])('describes a change from %d to %d mm in the unit %s', (first, last, unit, expectedText) => {
  const series = {
    firstPoint: { date: '2025-10-26', millimeters: first },
    lastPoint: { millimeters: last },
  };

  expect(createTexts(unit).describeGrowth(series)).toBe(expectedText);
});

it.each([
  ['seed', 'Own pollen · Red thread'],
  [null, 'Red thread'],
])('describes a pollination whose pollenPlantId is %j', (pollenPlantId, expectedText) => {
  const careLog = { type: 'pollination', plantId: 'seed', pollenPlantId, note: 'Red thread' };

  expect(createTexts().describeLog(careLog, [])).toBe(expectedText);
});

it('identifies a pollen parent among plants of one name by its accession number', () => {
  const plants = ['12', '31'].map((id) => ({ id, name: 'Aloe vera', accessionNumber: id }));
  const careLog = { type: 'pollination', plantId: '12', pollenPlantId: '31', note: null };

  expect(createTexts().describeLog(careLog, plants)).toBe('Pollen from Aloe vera · No. 31');
});
