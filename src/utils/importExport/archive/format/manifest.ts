import { z } from 'zod';

import { ARCHIVE_FORMAT_VERSION } from '../../../../constants/archive';
import { SEASON_MODES, SEASONS } from '../../../../constants/watering';
import { areSeasonStartMonthsValid } from '../../../domain/care/seasons';
import { calendarDateSchema, plantFieldsSchema } from '../../../domain/validation';
import { ImportRefusalError } from '../../ImportRefusalError';

/** Parsing drops every other key, in both directions. */
const archivedSettingsSchema = z.object({
  seasonMode: z.enum(SEASON_MODES),
  customSeasonStartMonths: z.record(z.enum(SEASONS), z.int()).refine(areSeasonStartMonthsValid),
  reminderHour: z.int().min(0).max(23),
  reminderMinute: z.int().min(0).max(59),
  dailySummaryEnabled: z.boolean().default(false),
  /** Absent from older archives, which leave the setting as it is. */
  currency: plantFieldsSchema.shape.currency.nullable().optional(),
});

// The manifest is optional, so an invalid value gets the default of an absent one.
const manifestSchema = z.object({
  formatVersion: z.number().catch(ARCHIVE_FORMAT_VERSION),
  exportedAt: z.iso.datetime().nullable().catch(null),
  includesPhotos: z.boolean().catch(true),
  /** Logs up to this date are valid even when the importing phone's date is earlier. */
  latestLogDate: calendarDateSchema.nullable().catch(null),
  /** Unlike `settings`, these are added to every collection that imports the archive. */
  deletedAccessionNumbers: z.array(z.string()).catch([]),
  settings: archivedSettingsSchema.optional().catch(undefined),
});

export type Manifest = z.infer<typeof manifestSchema>;

export const DEFAULT_MANIFEST: Manifest = manifestSchema.parse({});

export function serializeManifest(values: Omit<Manifest, 'formatVersion'>): string {
  const manifest = manifestSchema.parse({ ...values, formatVersion: ARCHIVE_FORMAT_VERSION });
  return `${JSON.stringify(manifest, null, 2)}\n`;
}

/** Throws when `text` is not a JSON object. */
export function parseManifest(text: string): Manifest {
  return manifestSchema.parse(JSON.parse(text));
}

export function assertSupportedVersion({ formatVersion }: Manifest): void {
  if (formatVersion > ARCHIVE_FORMAT_VERSION) {
    const message = `formatVersion ${formatVersion} exceeds ${ARCHIVE_FORMAT_VERSION}`;
    throw new ImportRefusalError('archiveTooNew', message);
  }
}
