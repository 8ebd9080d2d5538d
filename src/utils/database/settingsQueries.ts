import { sql } from 'drizzle-orm';

import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import type { Session } from './Database';
import { settings } from './schema';

export async function selectSettings(session: Session): Promise<Settings> {
  const rows = await session.select().from(settings);
  const storedSettings = Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)]));
  return { ...DEFAULT_SETTINGS, ...storedSettings };
}

export async function upsertSettings(session: Session, changes: Partial<Settings>): Promise<void> {
  const rows = Object.entries(changes).map(([key, value]) => ({
    key,
    value: JSON.stringify(value),
  }));
  await session
    .insert(settings)
    .values(rows)
    .onConflictDoUpdate({ target: settings.key, set: { value: sql`excluded.value` } });
}
