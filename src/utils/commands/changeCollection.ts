import type { Session } from '../database/Database';
import { selectSettings, upsertSettings } from '../database/queries/settingsQueries';
import type { Timestamp } from '../domain/calendar/calendarDate';
import type { Settings } from '../domain/settings/settings';
import { type ClockReading, readClock } from '../services/Clock';
import type { CommandContext } from './CommandContext';

export interface CollectionTransaction extends ClockReading {
  session: Session;
  settings: Settings;
}

export function recordUnexportedChange(
  session: Session,
  settings: Settings,
  now: Timestamp,
): Promise<void> {
  return upsertSettings(session, {
    firstUnexportedChangeAt: settings.firstUnexportedChangeAt ?? now,
    lastChangeAt: now,
  });
}

/**
 * Runs a write to plants, logs or photos in one transaction, with one clock reading, and records
 * that the collection has an unexported change.
 */
export function changeCollection<Result>(
  { database, clock }: CommandContext,
  task: (transaction: CollectionTransaction) => Promise<Result>,
): Promise<Result> {
  const { now, today } = readClock(clock);
  return database.runTransaction(async (session) => {
    const settings = await selectSettings(session);
    await recordUnexportedChange(session, settings, now);
    return task({ session, settings, now, today });
  });
}
