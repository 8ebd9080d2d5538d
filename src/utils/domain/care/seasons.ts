import { HEMISPHERE_START_MONTHS, type SEASON_MODES, SEASONS } from '../../../constants/watering';
import {
  type CalendarDate,
  compareDates,
  createCalendarDate,
  getDateParts,
} from '../calendar/calendarDate';

export type Season = (typeof SEASONS)[number];
export type SeasonMode = (typeof SEASON_MODES)[number];

/** The first month of each season, from 1 (January) to 12. */
export type SeasonStartMonths = Record<Season, number>;

export interface SeasonConfig {
  seasonMode: SeasonMode;
  customSeasonStartMonths: SeasonStartMonths;
}

export interface SeasonStart {
  season: Season;
  date: CalendarDate;
}

function countMonthsSince(startMonth: number, month: number): number {
  return (month - startMonth + 12) % 12;
}

export function getSeasonStartMonths(config: SeasonConfig): SeasonStartMonths {
  return config.seasonMode === 'custom'
    ? config.customSeasonStartMonths
    : HEMISPHERE_START_MONTHS[config.seasonMode];
}

/** Custom months start from the current hemisphere's, unless the user has set their own before. */
export function getInitialCustomMonths(config: SeasonConfig): SeasonStartMonths {
  const customMonths = config.customSeasonStartMonths;
  const isUnedited = Object.values(HEMISPHERE_START_MONTHS).some((startMonths) =>
    SEASONS.every((season) => startMonths[season] === customMonths[season]),
  );
  return isUnedited ? getSeasonStartMonths(config) : customMonths;
}

/** True for four distinct months in the cyclic order spring, summer, autumn, winter. */
export function areSeasonStartMonthsValid(startMonths: SeasonStartMonths): boolean {
  const { spring, summer, autumn, winter } = startMonths;
  const areMonths = [spring, summer, autumn, winter].every(
    (month) => Number.isInteger(month) && month >= 1 && month <= 12,
  );
  return (
    areMonths &&
    summer !== spring &&
    countMonthsSince(spring, summer) < countMonthsSince(spring, autumn) &&
    countMonthsSince(spring, autumn) < countMonthsSince(spring, winter)
  );
}

export function getSeasonOfMonth(month: number, startMonths: SeasonStartMonths): Season {
  const { spring, summer, autumn, winter } = startMonths;
  const monthOffset = countMonthsSince(spring, month);
  if (monthOffset < countMonthsSince(spring, summer)) return 'spring';
  if (monthOffset < countMonthsSince(spring, autumn)) return 'summer';
  if (monthOffset < countMonthsSince(spring, winter)) return 'autumn';
  return 'winter';
}

export function getSeasonOfDate(date: CalendarDate, config: SeasonConfig): Season {
  return getSeasonOfMonth(getDateParts(date).month, getSeasonStartMonths(config));
}

/** Returns the next start of each season after `date`, the soonest first. */
export function listNextSeasonStarts(date: CalendarDate, config: SeasonConfig): SeasonStart[] {
  const { year, month } = getDateParts(date);
  const startMonths = getSeasonStartMonths(config);
  return SEASONS.map((season) => {
    const startMonth = startMonths[season];
    const startYear = startMonth > month ? year : year + 1;
    return { season, date: createCalendarDate({ year: startYear, month: startMonth, day: 1 }) };
  }).sort((first, second) => compareDates(first.date, second.date));
}
