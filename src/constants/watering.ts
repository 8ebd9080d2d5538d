export const SEASONS = ['spring', 'summer', 'autumn', 'winter'] as const;

export const SEASON_MODES = ['north', 'south', 'custom'] as const;

/** Months are numbered from 1 (January) to 12. */
export const HEMISPHERE_START_MONTHS = {
  north: { spring: 3, summer: 6, autumn: 9, winter: 12 },
  south: { spring: 9, summer: 12, autumn: 3, winter: 6 },
} as const;

/** ISO 3166 codes of the regions where most people live south of the equator. */
export const SOUTHERN_REGION_CODES = [
  'AR BO BR CL EC FK PE PY UY',
  'AO BI BW CD CG KM LS MG MU MW MZ NA RE RW SC SH SZ TZ YT ZA ZM ZW',
  'AS AU CC CK CX FJ ID NC NF NR NU NZ PF PG PN SB TK TL TO TV VU WF WS',
].flatMap((line) => line.split(' '));

export const SEASON_INTERVAL_FIELDS = {
  spring: 'intervalSpring',
  summer: 'intervalSummer',
  autumn: 'intervalAutumn',
  winter: 'intervalWinter',
} as const;

export const INTERVAL_FIELDS = Object.values(SEASON_INTERVAL_FIELDS);

export const SEASON_ICONS = {
  spring: 'flower',
  summer: 'white-balance-sunny',
  autumn: 'leaf-maple',
  winter: 'snowflake',
} as const;

/** Starting values by growth season, in days. `null` means no watering in that season. */
export const INTERVAL_PRESETS = [
  { id: 'summer', days: { spring: 14, summer: 7, autumn: 21, winter: null } },
  { id: 'winter', days: { spring: 14, summer: null, autumn: 10, winter: 10 } },
  { id: 'springAutumn', days: { spring: 10, summer: 21, autumn: 10, winter: 30 } },
] as const;

export const SNOOZE_DAY_COUNTS = [1, 3, 7] as const;

/** The snooze of a plant that is left dry in a watering round. */
export const LEAVE_DRY_DAY_COUNT = 3;

export const SEASON_TONES = {
  spring: 'primary',
  summer: 'warning',
  autumn: 'danger',
  winter: 'dormant',
} as const;

export const MONTH_NUMBERS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];
