/** From the departure date to the return date. */
export const MAX_TRIP_DAY_COUNT = 90;

export const SUGGESTED_TRIP_DAY_COUNTS = [7, 14, 21];

/** The number of days by which a watering can move back to the departure date. */
export const MAX_EARLY_DAY_COUNT = 2;

/** A watering also moves by no more than this fraction of the plant's interval. */
export const MAX_EARLY_INTERVAL_FRACTION = 1 / 3;

/** An entry is one watering, or one plant that stays dry. The limit is about 150 pages. */
export const MAX_SHEET_ENTRY_COUNT = 6000;

/** Each watered plant adds its photo to the HTML, which the print view holds in memory. */
export const MAX_SHEET_WATERED_PLANT_COUNT = 1500;
