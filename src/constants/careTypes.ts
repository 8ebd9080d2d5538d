export const BASIC_CARE_TYPES = [
  'watering',
  'repotting',
  'fertilizing',
  'pesticide',
  'leaf_propagation',
  'other',
] as const;

export const CARE_TYPES = [
  ...BASIC_CARE_TYPES,
  'flowering',
  'measurement',
  'pollination',
  'propagation',
] as const;

/** The types of which one log can apply to several plants. A size belongs to one. */
export const MULTI_PLANT_CARE_TYPES = CARE_TYPES.filter((type) => type !== 'measurement');

export const CARE_TYPE_ICONS = {
  watering: 'water',
  repotting: 'shovel',
  fertilizing: 'flask-outline',
  pesticide: 'bug-outline',
  leaf_propagation: 'leaf',
  other: 'note-text-outline',
  flowering: 'flower-outline',
  measurement: 'ruler',
  pollination: 'bee-flower',
  propagation: 'source-branch',
} as const;

/** The theme tone for text and backgrounds that name a care type. */
export const CARE_TYPE_TONES = {
  watering: 'water',
  repotting: 'danger',
  fertilizing: 'warning',
  pesticide: 'dormant',
  leaf_propagation: 'primary',
  other: 'neutral',
  flowering: 'flower',
  measurement: 'neutral',
  pollination: 'flower',
  propagation: 'primary',
} as const;
