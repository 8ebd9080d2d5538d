export const FREE_PLANT_LIMIT = 10;

/** In Unicode code points, after trimming. */
export const MAX_NAME_LENGTH = 80;

export const MIN_INTERVAL_DAYS = 1;
export const MAX_INTERVAL_DAYS = 365;

/** In hundredths of the currency unit. */
export const MAX_PRICE_AMOUNT = 99_999_999_999;

export const MAX_SIZE_MILLIMETERS = 50_000;
export const MAX_SEED_COUNT = 99_999;

export const MIN_ALIGNMENT_SCALE = 0.05;
export const MAX_ALIGNMENT_SCALE = 20;
/** In either direction, as a multiple of the frame's width or height. */
export const MAX_ALIGNMENT_OFFSET = 20;

export const MIN_CALENDAR_DATE = '1900-01-01';
export const MAX_CALENDAR_DATE = '2999-12-31';

/** iOS silently drops pending notifications past 64. */
export const MAX_PENDING_REMINDERS = 60;

/** The number of plants that Propagate or Pot up adds at once. */
export const MAX_PLANT_QUANTITY = 500;
