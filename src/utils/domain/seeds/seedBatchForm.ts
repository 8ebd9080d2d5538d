import { z } from 'zod';
import type { SEED_DATE_FIELDS } from '../../../constants/seeds';
import { parseIntegerText } from '../../common/text';
import type { CalendarDate } from '../calendar/calendarDate';
import {
  allowInitialValue,
  createLogDateSchema,
  seedBatchFieldsSchema,
  typedNameSchema,
} from '../validation';
import type { SeedBatchFields, SeedBatchSummary } from './seedBatch';

type CountField = 'seedCount' | 'germinatedCount';
type DateField = (typeof SEED_DATE_FIELDS)[number];

/** The form's state. Counts are held as typed text. */
export type SeedBatchFormValues = Omit<SeedBatchFields, CountField> & Record<CountField, string>;

interface SeedBatchFormContext {
  /** The edited batch, whose values remain valid while they are unchanged. */
  batch: SeedBatchSummary | undefined;
  today: CalendarDate;
}

/** Values that contradict each other, each with the message that it gets if it was changed. */
type Conflict = [field: CountField | DateField, message: string][];

export function toSeedBatchFormValues(fields: SeedBatchFields): SeedBatchFormValues {
  return {
    ...fields,
    seedCount: String(fields.seedCount ?? ''),
    germinatedCount: String(fields.germinatedCount ?? ''),
  };
}

/** Returns only the fields that differ from `batch`. */
export function createSeedBatchEdit(
  batch: SeedBatchFields,
  fields: SeedBatchFields,
): Partial<SeedBatchFields> {
  return Object.fromEntries(
    Object.entries(fields).filter(([key, value]) => value !== batch[key as keyof SeedBatchFields]),
  );
}

/** Every pair of dates, the earlier one first. */
const DATE_ORDER_RULES = [
  ['harvestDate', 'sowingDate'],
  ['sowingDate', 'firstGerminationDate'],
  ['harvestDate', 'firstGerminationDate'],
  ['firstGerminationDate', 'finishedDate'],
  ['sowingDate', 'finishedDate'],
  ['harvestDate', 'finishedDate'],
] as const;

const TOO_EARLY_MESSAGES = {
  harvestDate: 'beforeHarvestDate',
  sowingDate: 'beforeSowingDate',
  firstGerminationDate: 'beforeFirstGerminationDate',
};

const TOO_LATE_MESSAGES = {
  sowingDate: 'afterSowingDate',
  firstGerminationDate: 'afterFirstGerminationDate',
  finishedDate: 'afterFinishedDate',
};

function findDateConflicts(fields: SeedBatchFields): Conflict[] {
  return DATE_ORDER_RULES.filter(([earlierField, laterField]) => {
    const [earlierDate, laterDate] = [fields[earlierField], fields[laterField]];
    return earlierDate && laterDate && laterDate < earlierDate;
  }).map(([earlierField, laterField]) => [
    [laterField, TOO_EARLY_MESSAGES[earlierField]],
    [earlierField, TOO_LATE_MESSAGES[laterField]],
  ]);
}

function findCountConflicts(
  { seedCount, germinatedCount }: SeedBatchFields,
  plantCount: number,
): Conflict[] {
  const conflicts: Conflict[] = [];
  if (seedCount !== null && germinatedCount !== null && germinatedCount > seedCount) {
    conflicts.push([
      ['germinatedCount', 'moreSeedlingsThanSeeds'],
      ['seedCount', 'moreSeedlingsThanSeeds'],
    ]);
  }
  if (germinatedCount !== null && germinatedCount < plantCount) {
    conflicts.push([['germinatedCount', 'fewerThanPotted']]);
  }
  if (seedCount !== null && seedCount < plantCount) {
    conflicts.push([['seedCount', 'fewerThanPotted']]);
  }
  return conflicts;
}

/** Reports only changed fields, so that a form that shows a few of them can always be saved. */
export function createSeedBatchFormSchema({
  batch,
  today,
}: SeedBatchFormContext): z.ZodType<SeedBatchFields, SeedBatchFormValues> {
  const countSchema = z
    .string()
    .transform(parseIntegerText)
    .pipe(seedBatchFieldsSchema.shape.seedCount);

  function createDateSchema(field: DateField): z.ZodType<string | null, string | null> {
    return createLogDateSchema(today, batch?.[field] ?? undefined).nullable();
  }

  function reportConflicts(fields: SeedBatchFields, context: z.RefinementCtx): void {
    const conflicts = [
      ...findDateConflicts(fields),
      ...findCountConflicts(fields, batch?.plantCount ?? 0),
    ];
    for (const conflict of conflicts) {
      const [field, message] = conflict.find(([name]) => fields[name] !== batch?.[name]) ?? [];
      if (field) context.addIssue({ code: 'custom', path: [field], message });
    }
  }

  return (
    seedBatchFieldsSchema
      .extend({
        name: allowInitialValue(typedNameSchema, batch?.name),
        seedCount: countSchema,
        germinatedCount: countSchema,
        harvestDate: createDateSchema('harvestDate'),
        sowingDate: createDateSchema('sowingDate'),
        firstGerminationDate: createDateSchema('firstGerminationDate'),
        finishedDate: createDateSchema('finishedDate'),
      })
      // By default, an invalid field would hide the conflicts of all others.
      .superRefine(reportConflicts, { when: () => true })
  );
}
