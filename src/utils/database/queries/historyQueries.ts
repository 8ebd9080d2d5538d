import { gt, sql } from 'drizzle-orm';
import type { HistoryNote } from '../../domain/search/plantHistory';
import type { Session } from '../Database';
import { plants } from '../schema';

/**
 * Returns the log notes and captions of the `plantCount` plants whose ids follow `previousPlantId`.
 * Of a text that a plant has several times, only the latest is returned.
 */
export async function selectHistoryNotes(
  session: Session,
  previousPlantId: string,
  plantCount: number,
): Promise<{ plantId: string; notes: HistoryNote[] }[]> {
  // One JSON value per plant crosses to JavaScript faster than a row per note. With `max`, SQLite
  // takes `source` from the row that has the latest date.
  const notesJson = sql<string>`(
    select json_group_array(json_object('source', source, 'date', date, 'text', text)) from (
      select source, max(date) as date, text from (
        select type as source, date, note as text from care_logs
        where plant_id = plants.id and note is not null
        union all
        select 'photo', taken_at, caption from photos
        where plant_id = plants.id and caption is not null)
      group by text))`;
  const rows = await session
    .select({ plantId: plants.id, notesJson })
    .from(plants)
    .where(gt(plants.id, previousPlantId))
    .orderBy(plants.id)
    .limit(plantCount);
  return rows.map((row) => ({ plantId: row.plantId, notes: JSON.parse(row.notesJson) }));
}
