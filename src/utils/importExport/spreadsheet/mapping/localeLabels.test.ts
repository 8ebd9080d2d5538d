import { importLines } from '../../../../../test/fixtures/spreadsheetFixtures';
import { TRANSLATIONS } from '../../../../constants/locales/resources';
import { COLUMN_LABEL_KEYS } from '../../../../constants/spreadsheet/columnLabels';
import { mapValues } from '../../../common/mapValues';
import { createI18n } from '../../../localization/createI18n';
import { proposeMapping } from './proposeMapping';

/** Locale keys that differ from the name of their column field. */
const FIELDS_BY_KEY: Record<string, string> = {
  lastWatered: 'lastWateringDate',
  nextWatering: 'nextWateringDate',
  price: 'priceAmount',
  statusChangedDate: 'deathDate',
  spring: 'intervalSpring',
  summer: 'intervalSummer',
  autumn: 'intervalAutumn',
  winter: 'intervalWinter',
};

function getSampleValue(field: string) {
  if (field.endsWith('Date')) return '2025-01-03';
  if (field === 'wishlist') return 'yes';
  if (/^(?:interval|price|salePrice|accession)/.test(field)) return '7';
  return field === 'source' ? 'Nursery' : 'Text';
}

function mapLabels(labelsByKey: Record<string, string>) {
  const expectedFields = Object.keys(labelsByKey).map((key) => FIELDS_BY_KEY[key] ?? key);
  const rows = [
    { rowNumber: 1, cells: Object.values(labelsByKey) },
    { rowNumber: 2, cells: expectedFields.map(getSampleValue) },
  ];
  return { fields: proposeMapping({ name: null, rows }).fields, expectedFields };
}

describe.each(Object.entries(TRANSLATIONS))('the labels of %s', (language, translation) => {
  const { t } = createI18n(language);

  it('are headers for the fields of the plant form', () => {
    const { fields, expectedFields } = mapLabels({ ...translation.fields, ...translation.season });
    expect(fields).toEqual(expectedFields);
  });

  it('are headers for the fields of the mapping screen', () => {
    const { name, unmapped, ignored, ...labels } = mapValues(COLUMN_LABEL_KEYS, (key) => t(key));
    const { fields, expectedFields } = mapLabels(labels);
    expect(fields).toEqual(expectedFields);
  });

  it('include a header for the name', () => {
    const { fields } = mapLabels({ unmapped: 'Pot', name: translation.fields.name });
    expect(fields).toEqual(['unmapped', 'name']);
  });

  it.each(['status', 'source'] as const)('are %s values', async (field) => {
    const labels = translation[field];
    const rows = Object.values(labels).map((label) => `Aloe,${label}`);
    const { plants } = await importLines(`Name,${translation.fields[field]}`, ...rows);
    expect(plants).toMatchObject(
      Object.keys(labels).map((value) => ({ [field]: value, notes: null })),
    );
  });
});
