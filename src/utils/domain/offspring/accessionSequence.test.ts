import fc from 'fast-check';
import { groupConsecutiveNumbers, listAccessionNumbers } from './accessionSequence';

describe('listAccessionNumbers', () => {
  it.each([
    ['401', ['401', '402', '403']],
    ['K-009', ['K-009', 'K-010', 'K-011']],
    ['2026-99', ['2026-99', '2026-100', '2026-101']],
    ['7/2027', ['7/2027', '8/2027', '9/2027']],
    ['12-1', ['12-1', '12-2', '12-3']],
    ['12a', ['12a', '12b', '12c']],
    ['12-Y', ['12-Y', '12-Z', '12-AA']],
    ['5号', ['5号', '6号', '7号']],
    ['Tray', ['Tray', 'Tray-2', 'Tray-3']],
  ])('continues %s with %j', (firstNumber, expectedNumbers) => {
    expect(listAccessionNumbers(firstNumber, 3, [])).toEqual(expectedNumbers);
  });

  it('skips the numbers in use, without regard to case', () => {
    expect(listAccessionNumbers('K1', 3, ['k2', 'K4'])).toEqual(['K1', 'K3', 'K5']);
  });

  it('returns no number without a first one', () => {
    expect(listAccessionNumbers(null, 3, [])).toEqual([]);
  });

  it('returns distinct numbers after any first number', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[0129azK/-]{1,20}$/), (firstNumber) => {
        expect(new Set(listAccessionNumbers(firstNumber, 30, [])).size).toBe(30);
      }),
    );
  });
});

describe('groupConsecutiveNumbers', () => {
  it('starts a run at each gap', () => {
    expect(groupConsecutiveNumbers(['9', '10', '12', '12a', '12b'])).toEqual([
      ['9', '10'],
      ['12'],
      ['12a', '12b'],
    ]);
  });
});
