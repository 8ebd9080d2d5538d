import fc from 'fast-check';
import { MONTH_NUMBERS, SEASON_MODES, SEASONS } from '../src/constants/watering';

export const calendarDateArbitrary = fc
  .integer({ min: 0, max: 15_000 })
  .map((dayCount) => new Date(Date.UTC(2000, 0, 1 + dayCount)).toISOString().slice(0, 10));

export const seasonConfigArbitrary = fc.record({
  seasonMode: fc.constantFrom(...SEASON_MODES),
  customSeasonStartMonths: fc
    .tuple(fc.subarray(MONTH_NUMBERS, { minLength: 4, maxLength: 4 }), fc.nat(3))
    .map(([months, rotation]) =>
      Object.fromEntries(SEASONS.map((season, index) => [season, months[(index + rotation) % 4]])),
    ),
});

const intervalArbitrary = fc.option(fc.integer({ min: 1, max: 365 }), { freq: 3 });

export const intervalsArbitrary = fc.record({
  intervalSpring: intervalArbitrary,
  intervalSummer: intervalArbitrary,
  intervalAutumn: intervalArbitrary,
  intervalWinter: intervalArbitrary,
});
