export const PLANT_STATUSES = [
  'growing',
  'dormant',
  'propagating',
  'given_away',
  'sold',
  'dead',
] as const;

export const PLANT_SOURCES = ['market', 'shop', 'online', 'nursery', 'other'] as const;

/** `restEnd` is calculated like `auto`, but skips a season with no interval. */
export const NEXT_WATERING_SOURCES = ['auto', 'manual', 'restEnd'] as const;

export const PLANT_SORT_KEYS = [
  'name',
  'nextWateringDate',
  'purchaseDate',
  'priceAmount',
  'createdAt',
] as const;
