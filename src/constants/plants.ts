export const PLANT_STATUSES = ['growing', 'dormant', 'propagating', 'given_away', 'dead'] as const;

export const PLANT_SOURCES = ['market', 'shop', 'online', 'nursery', 'other'] as const;

export const NEXT_WATERING_SOURCES = ['auto', 'manual'] as const;

export const PLANT_SORT_KEYS = [
  'name',
  'nextWateringDate',
  'purchaseDate',
  'priceAmount',
  'createdAt',
] as const;
