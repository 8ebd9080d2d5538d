import { createPlantFixture } from '../../../../test/fixtures/recordFixtures';
import {
  clearUnusedFilters,
  EMPTY_FILTER,
  listSelectedOptions,
  toggleStatusOption,
} from './plantFilter';

describe('toggleStatusOption', () => {
  it.each([
    [
      ['dormant', 'dead'],
      ['dormant', 'dead'],
    ],
    [['dead', 'dead'], []],
    [['living', 'living'], []],
    [['dead', 'living'], ['living']],
    [['living', 'dormant'], ['dormant']],
    [
      ['living', 'dead'],
      ['living', 'dead'],
    ],
    [['growing', 'dormant', 'propagating'], ['living']],
  ])('after toggling %j, selects %j', (toggledOptions, expectedOptions) => {
    const statusFilter = toggledOptions.reduce(toggleStatusOption, []);

    expect(listSelectedOptions(statusFilter)).toEqual(expectedOptions);
  });
});

describe('clearUnusedFilters', () => {
  it.each([
    ['keeps a tag that a plant has in another spelling', 'gift', 'gift'],
    ['clears a tag that the last plant has lost', 'Swap', null],
  ])('%s', (_description, tagFilter, expectedFilter) => {
    const plants = [createPlantFixture({ tags: ['Gift'] })];

    expect(clearUnusedFilters({ ...EMPTY_FILTER, tagFilter }, plants).tagFilter).toBe(
      expectedFilter,
    );
  });
});
