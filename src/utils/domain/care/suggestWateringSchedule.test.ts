import { createPlantFixture } from '../../../../test/fixtures/recordFixtures';
import { GENERA_BY_PRESET_ID } from '../../../constants/names/growingSeasons';
import { getGenusName } from '../names/getGenusName';
import { suggestWateringSchedule } from './suggestWateringSchedule';

function createAgave(overrides) {
  return createPlantFixture({ name: 'Agave titanota', ...overrides });
}

it('returns the most common intervals of the genus', () => {
  const plants = [9, 9, 5].map((intervalSummer) => createAgave({ intervalSummer }));

  expect(suggestWateringSchedule('Agave', plants)).toEqual({
    source: 'collection',
    intervals: {
      intervalSpring: null,
      intervalSummer: 9,
      intervalAutumn: null,
      intervalWinter: null,
    },
    plantCount: 2,
    genusPlantCount: 3,
  });
});

it.each([
  ['of another genus', { name: 'Aloe vera', intervalSummer: 9 }],
  ['that is dead', { status: 'dead', intervalSummer: 9 }],
  ['without intervals', {}],
])('ignores a plant %s', (_, overrides) => {
  expect(suggestWateringSchedule('Agave', [createAgave(overrides)]).source).toBe('preset');
});

it.each([
  ['Mammillaria', 'summer', 7],
  ['Conophytum', 'winter', null],
  ['Echeveria', 'springAutumn', 21],
])('returns for %s the preset "%s"', (genus, presetId, intervalSummer) => {
  expect(suggestWateringSchedule(genus, [])).toMatchObject({
    presetId,
    intervals: { intervalSummer },
  });
});

it('gives Lithops no interval in summer and winter', () => {
  expect(suggestWateringSchedule('Lithops', []).intervals).toMatchObject({
    intervalSummer: null,
    intervalWinter: null,
  });
});

it.each(['Euphorbia', 'Crassula', 'Rhipsalis'])('has no preset for %s', (genus) => {
  expect(suggestWateringSchedule(genus, [])).toBeNull();
});

describe('GENERA_BY_PRESET_ID', () => {
  const genera = Object.values(GENERA_BY_PRESET_ID).flat();

  it('contains only known genera', () => {
    expect(genera.map((genus) => getGenusName(genus))).toEqual(genera);
  });

  it('contains each genus once', () => {
    expect([...new Set(genera)]).toEqual(genera);
  });
});
