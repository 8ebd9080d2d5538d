import {
  createFollowUpFixture,
  createPlantFixture,
} from '../../../../test/fixtures/recordFixtures';
import { ALL_PLANTS_SCOPE, filterFollowUps, resolveCalendarFilter } from './calendarFilter';

const agave = createPlantFixture({ location: 'Étagère' });
const aloe = createPlantFixture({ location: 'ÉTAGÈRE' });
const lithops = createPlantFixture({ location: null });
const deadPlant = createPlantFixture({ location: 'Patio', status: 'dead' });
const plants = [agave, aloe, lithops, deadPlant];

function resolveFilter(scope, careType = null) {
  return resolveCalendarFilter({ scope, careType }, plants);
}

describe('resolveCalendarFilter', () => {
  it('matches a location without regard to case', () => {
    expect(resolveFilter({ kind: 'location', location: 'étagère' }).plants).toEqual([agave, aloe]);
  });

  it('matches the plants without a location', () => {
    expect(resolveFilter({ kind: 'location', location: null }).plants).toEqual([lithops]);
  });

  it.each([
    ['a deleted plant', { kind: 'plant', plantId: 'deleted' }],
    ['a location without a living plant', { kind: 'location', location: 'Patio' }],
  ])('clears %s and keeps the care type', (_description, scope) => {
    expect(resolveFilter(scope, 'repotting')).toEqual({
      scope: ALL_PLANTS_SCOPE,
      careType: 'repotting',
      plants,
    });
  });
});

describe('filterFollowUps', () => {
  const treatment = createFollowUpFixture(agave, { type: 'pesticide' });
  const fertilizing = createFollowUpFixture(lithops, { type: 'fertilizing' });

  it('keeps the follow-ups of the care type', () => {
    const filter = resolveFilter(ALL_PLANTS_SCOPE, 'fertilizing');

    expect(filterFollowUps([treatment, fertilizing], filter)).toEqual([fertilizing]);
  });

  it('keeps the follow-ups of the location', () => {
    const filter = resolveFilter({ kind: 'location', location: 'Étagère' });

    expect(filterFollowUps([treatment, fertilizing], filter)).toEqual([treatment]);
  });
});
