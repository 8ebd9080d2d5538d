import { deleteCareLogRows } from '../database/careLogQueries';
import { updatePlants } from '../database/plantQueries';
import type { UndoRecord } from '../domain/undo';
import { changeCollection } from './changeCollection';
import type { CommandContext } from './CommandContext';

/** Valid only while the write that returned `record` is the latest write to the plants. */
export function undoChange(context: CommandContext, record: UndoRecord): Promise<void> {
  return changeCollection(context, async ({ session }) => {
    await deleteCareLogRows(session, record.createdLogIds);
    await updatePlants(session, record.previousPlants);
  });
}
