import { deleteCareLogRows } from '../database/queries/careLogQueries';
import { deletePlantRows, updatePlants } from '../database/queries/plantQueries';
import { updateSeedBatches } from '../database/queries/seedBatchQueries';
import { upsertSettings } from '../database/queries/settingsQueries';
import { insertWishes } from '../database/queries/wishlistQueries';
import type { UndoRecord } from '../domain/undo';
import { changeCollection } from './changeCollection';
import type { CommandContext } from './CommandContext';
import { saveFollowUpChange } from './followUps/saveFollowUpChange';

/** Valid only while the write that returned `record` is the latest write to the plants. */
export function undoChange(context: CommandContext, record: UndoRecord): Promise<void> {
  return changeCollection(context, async ({ session }) => {
    await deleteCareLogRows(session, record.createdLogIds);
    await updatePlants(session, record.previousPlants);
    if (record.createdPlantIds) await deletePlantRows(session, record.createdPlantIds);
    if (record.previousSeedBatches) await updateSeedBatches(session, record.previousSeedBatches);
    if (record.removedWishes) await insertWishes(session, record.removedWishes);
    if (record.previousSettings) await upsertSettings(session, record.previousSettings);
    for (const { removed, added } of [...(record.followUpChanges ?? [])].reverse()) {
      await saveFollowUpChange(session, { removed: added, added: removed });
    }
  });
}
