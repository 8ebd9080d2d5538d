import { createPlantFixture } from '../../../../test/fixtures/recordFixtures';
import { listGenusSchedules } from './genusSchedules';

function listSchedules(names, otherPlants = []) {
  const plants = names.map((name) => createPlantFixture({ name }));
  return listGenusSchedules(
    [...otherPlants, ...plants],
    plants.map(({ id }) => id),
  );
}

it('lists the largest genus first and unknown names last', () => {
  const schedules = listSchedules([
    'Unknown',
    'No label',
    'Gift',
    'Aloe vera',
    'Agave',
    'agave parryi',
  ]);

  expect(schedules.map(({ genus, plantIds }) => [genus, plantIds.length])).toEqual([
    ['Agave', 2],
    ['Aloe', 1],
    [null, 3],
  ]);
});

it('suggests the intervals of the other plants of the genus', () => {
  const [schedule] = listSchedules(
    ['Agave parryi'],
    [createPlantFixture({ name: 'Agave', intervalSummer: 9 })],
  );

  expect(schedule.suggestion).toMatchObject({
    source: 'collection',
    intervals: { intervalSummer: 9 },
  });
});
