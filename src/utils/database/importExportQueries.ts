import type { Session } from './Database';
import { plants } from './schema';

/** Returns the id of every plant, keyed by its `originalPlantId`. */
export async function selectPlantIdsByOriginalId(session: Session): Promise<Map<string, string>> {
  const query = session
    .select({ originalPlantId: plants.originalPlantId, id: plants.id })
    .from(plants);
  return new Map((await query.values()) as [string, string][]);
}
