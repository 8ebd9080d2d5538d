import { createPlantFixture } from '../../../../test/fixtures/recordFixtures';
import { DEFAULT_SETTINGS } from '../settings/settings';
import { createPlantFields } from './plant';
import { applyPlantEdit, createPlantEdit } from './plantEdit';

function editPlant(overrides, edit) {
  const plant = createPlantFixture({
    intervalSummer: 7,
    lastWateringDate: '2027-07-01',
    nextWateringDate: '2027-07-20',
    ...overrides,
  });
  return applyPlantEdit(plant, edit, '2027-07-10', DEFAULT_SETTINGS);
}

it.each([
  ['recalculates an auto date for a new interval', {}, { intervalSummer: 3 }, '2027-07-04'],
  ['keeps an auto date for an unrelated edit', {}, { name: 'Aloe' }, '2027-07-20'],
  [
    'keeps a manual date for a new interval',
    { nextWateringSource: 'manual' },
    { intervalSummer: 3 },
    '2027-07-20',
  ],
  [
    'recalculates a manual date that is reset',
    { nextWateringSource: 'manual' },
    { nextWateringSource: 'auto' },
    '2027-07-08',
  ],
  ['clears the date of a dead plant', {}, { status: 'dead' }, null],
  [
    'recalculates the date of a reactivated plant',
    { status: 'dead', nextWateringDate: null },
    { status: 'growing' },
    '2027-07-08',
  ],
])('%s', (_, overrides, edit, expectedDate) => {
  expect(editPlant(overrides, edit).nextWateringDate).toBe(expectedDate);
});

it('records the date on which a plant is given away', () => {
  expect(editPlant({}, { status: 'given_away' }).statusChangedDate).toBe('2027-07-10');
});

it('omits unchanged fields from an edit', () => {
  const fields = createPlantFields('Agave', 'EUR');

  expect(createPlantEdit(createPlantFixture(fields), { ...fields, notes: 'New' })).toEqual({
    notes: 'New',
  });
});

describe('a dead plant that is marked as given away', () => {
  const deathFields = { status: 'dead', statusChangedDate: '2026-02-03', statusReason: 'Rot' };

  it('has no date or cause of death', () => {
    expect(editPlant(deathFields, { status: 'given_away' })).toMatchObject({
      statusChangedDate: '2027-07-10',
      statusReason: null,
    });
  });

  it('keeps a status date that the form still shows', () => {
    const fields = { ...createPlantFields('Agave', 'EUR'), ...deathFields };
    const edit = createPlantEdit(createPlantFixture(fields), { ...fields, status: 'given_away' });

    expect(editPlant(deathFields, edit).statusChangedDate).toBe('2026-02-03');
  });
});
