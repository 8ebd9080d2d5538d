import type { TFunction } from 'i18next';
import { SEASONS } from '../../constants/watering';
import { getSeasonInterval } from '../domain/care/watering';
import type { WateringIntervals } from '../domain/plants/plant';
import { joinDetails } from './joinDetails';

/** Returns "21 days · Rest · 14 days · Rest", from spring to winter. */
export function describeIntervals(intervals: WateringIntervals, t: TFunction): string {
  return joinDetails(
    SEASONS.map((season) => {
      const count = getSeasonInterval(intervals, season);
      // A no-break space keeps the number on the line of its unit.
      return count === null
        ? t('watering.rest')
        : t('common.days', { count }).replace(' ', '\u00a0');
    }),
  );
}
