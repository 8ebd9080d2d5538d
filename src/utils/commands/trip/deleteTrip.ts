import { upsertSettings } from '../../database/queries/settingsQueries';
import type { CommandContext } from '../CommandContext';

/** Deletes the trip and its sheet without logging a watering. */
export function deleteTrip({ database }: CommandContext): Promise<void> {
  return database.runTransaction((session) =>
    upsertSettings(session, { trip: null, sitterSheet: null }),
  );
}
