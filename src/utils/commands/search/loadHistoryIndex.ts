import { forEachInBatches } from '../../common/forEachInBatches';
import type { TaskControl } from '../../common/taskControl';
import { selectHistoryNotes } from '../../database/queries/historyQueries';
import {
  createPlantHistory,
  type HistoryIndex,
  type PlantHistory,
} from '../../domain/search/plantHistory';
import type { CommandContext } from '../CommandContext';

const PLANTS_PER_READ = 250;

/** Reads every log note and caption, a page at a time so that other queries can run in between. */
export async function loadHistoryIndex(
  { database }: CommandContext,
  control: TaskControl = {},
): Promise<HistoryIndex> {
  const index = new Map<string, PlantHistory>();
  let previousPlantId = '';
  for (;;) {
    const rows = await database.runRead((session) =>
      selectHistoryNotes(session, previousPlantId, PLANTS_PER_READ),
    );
    await forEachInBatches(rows, control, ({ plantId, notes }) => {
      index.set(plantId, createPlantHistory(notes));
      previousPlantId = plantId;
    });
    if (rows.length < PLANTS_PER_READ) return index;
  }
}
