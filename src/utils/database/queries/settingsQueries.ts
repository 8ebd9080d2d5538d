import { eq, notInArray, sql } from 'drizzle-orm';
import type { Timestamp } from '../../domain/calendar/calendarDate';
import { AppError } from '../../domain/errors';
import {
  DEFAULT_SETTINGS,
  type Settings,
  type UnobservedSettings,
} from '../../domain/settings/settings';
import type { SitterSheet } from '../../domain/trip/trip';
import type { Session } from '../Database';
import { settings } from '../schema';

const UNOBSERVED_KEYS: (keyof UnobservedSettings)[] = [
  'lastChangeAt',
  'sitterSheet',
  'photoRoundPlantIds',
];

/** SQLite has no checksums, so damage inside a long value shows only here. */
function parseSettingValue({ key, value }: typeof settings.$inferSelect): unknown {
  try {
    return JSON.parse(value);
  } catch (cause) {
    throw new AppError('databaseDamaged', `The value of setting "${key}" is not valid JSON`, {
      cause,
    });
  }
}

export async function selectSettings(session: Session): Promise<Settings> {
  const rows = await session
    .select()
    .from(settings)
    .where(notInArray(settings.key, UNOBSERVED_KEYS));
  const storedSettings = Object.fromEntries(rows.map((row) => [row.key, parseSettingValue(row)]));
  return { ...DEFAULT_SETTINGS, ...storedSettings };
}

export async function hasStoredSetting(session: Session, key: keyof Settings): Promise<boolean> {
  const rows = await session.select().from(settings).where(eq(settings.key, key));
  return rows.length > 0;
}

export async function upsertSettings(
  session: Session,
  changes: Partial<Settings & UnobservedSettings>,
): Promise<void> {
  const rows = Object.entries(changes).map(([key, value]) => ({
    key,
    value: JSON.stringify(value),
  }));
  await session
    .insert(settings)
    .values(rows)
    .onConflictDoUpdate({ target: settings.key, set: { value: sql`excluded.value` } });
}

async function selectUnobservedSetting<Key extends keyof UnobservedSettings>(
  session: Session,
  key: Key,
): Promise<UnobservedSettings[Key] | null> {
  const [row] = await session.select().from(settings).where(eq(settings.key, key));
  return row ? (parseSettingValue(row) as UnobservedSettings[Key]) : null;
}

export function selectLastChangeTime(session: Session): Promise<Timestamp | null> {
  return selectUnobservedSetting(session, 'lastChangeAt');
}

export function selectSitterSheet(session: Session): Promise<SitterSheet | null> {
  return selectUnobservedSetting(session, 'sitterSheet');
}

export function selectPhotoRoundPlantIds(session: Session): Promise<string[] | null> {
  return selectUnobservedSetting(session, 'photoRoundPlantIds');
}
