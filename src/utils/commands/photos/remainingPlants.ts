import { selectPhotoRoundPlantIds, upsertSettings } from '../../database/queries/settingsQueries';
import type { CommandContext } from '../CommandContext';
import { listQueuedPhotos } from './photoQueue';

/** Stores the plants that a photo round has yet to visit, so that it can continue after a restart. */
export function saveRemainingPlants(
  { database }: CommandContext,
  plantIds: string[],
): Promise<void> {
  return database.runTransaction((session) =>
    upsertSettings(session, { photoRoundPlantIds: plantIds }),
  );
}

/**
 * Omits the plants with a queued photo. The stored list can still name them, because it is written
 * after a shot is queued, and not at all on a full disk.
 */
export async function loadRemainingPlants(context: CommandContext): Promise<string[]> {
  const storedIds = (await context.database.runRead(selectPhotoRoundPlantIds)) ?? [];
  const queuedIds = new Set((await listQueuedPhotos(context)).map(({ plantId }) => plantId));
  return storedIds.filter((id) => !queuedIds.has(id));
}
