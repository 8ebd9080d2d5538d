import { listSelectedOptions, toggleStatusOption } from './plantFilter';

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
