export const SEED_STAGES = ['stored', 'sown', 'germinating', 'finished'] as const;

/** The dates of a batch, in the order in which they must occur. */
export const SEED_DATE_FIELDS = [
  'harvestDate',
  'sowingDate',
  'firstGerminationDate',
  'finishedDate',
] as const;

/** The date on which each stage starts. */
export const SEED_STAGE_DATE_FIELDS = {
  stored: 'harvestDate',
  sown: 'sowingDate',
  germinating: 'firstGerminationDate',
  finished: 'finishedDate',
} as const;

export const SEED_STAGE_ICONS = {
  stored: 'archive-outline',
  sown: 'seed-outline',
  germinating: 'sprout-outline',
  finished: 'check',
} as const;

export const SEED_STAGE_TONES = {
  stored: 'flower',
  sown: 'warning',
  germinating: 'primary',
  finished: 'neutral',
} as const;
