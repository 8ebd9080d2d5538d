import { eq, ne, sql } from 'drizzle-orm';
import type { Timestamp } from '../domain/calendar/calendarDate';
import { AppError } from '../domain/errors';
import { DEFAULT_SETTINGS, type Settings } from '../domain/settings/settings';
import type { Session } from './Database';
import { settings } from './schema';

/** Changes with every write, so it is kept out of `Settings`, which most screens observe. */
const LAST_CHANGE_KEY = 'lastChangeAt';

/** SQLite has no checksums, so damage inside a long value shows only here. */
function parseSettingValue({ key, value }: typeof settings.$inferSelect): unknown {
  try {
    return JSON.parse(value);
  } catch {
    throw new AppError('databaseDamaged', `The value of setting "${key}" is not valid JSON`);
  }
}

export async function selectSettings(session: Session): Promise<Settings> {
  const rows = await session.select().from(settings).where(ne(settings.key, LAST_CHANGE_KEY));
  const storedSettings = Object.fromEntries(rows.map((row) => [row.key, parseSettingValue(row)]));
  return { ...DEFAULT_SETTINGS, ...storedSettings };
}

export async function hasStoredSetting(session: Session, key: keyof Settings): Promise<boolean> {
  const rows = await session.select().from(settings).where(eq(settings.key, key));
  return rows.length > 0;
}

export async function upsertSettings(
  session: Session,
  changes: Partial<Settings & { [LAST_CHANGE_KEY]: Timestamp }>,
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

export async function selectLastChangeTime(session: Session): Promise<Timestamp | null> {
  const [row] = await session.select().from(settings).where(eq(settings.key, LAST_CHANGE_KEY));
  return row ? (parseSettingValue(row) as Timestamp) : null;
}
