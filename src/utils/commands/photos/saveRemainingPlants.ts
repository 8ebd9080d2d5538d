import { upsertSettings } from '../../database/queries/settingsQueries';
import type { CommandContext } from '../CommandContext';

/** Stores the plants that a photo round has yet to visit, so that it can continue after a restart. */
export function saveRemainingPlants(
  { database }: CommandContext,
  plantIds: string[],
): Promise<void> {
  return database.runTransaction((session) =>
    upsertSettings(session, { photoRoundPlantIds: plantIds }),
  );
}
