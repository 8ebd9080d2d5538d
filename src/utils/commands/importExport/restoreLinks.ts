import { updateRows } from '../../database/bulkSql';
import type { Session } from '../../database/Database';
import { restorePollenPlant } from '../../database/queries/importExportQueries';
import { plants, seedBatches } from '../../database/schema';
import type { CareLog } from '../../domain/care/careLog';
import { getNewId } from '../../importExport/archive/planning/remapIds';
import type { ResolvedImport } from '../../importExport/archive/planning/resolveImport';

const LINK_COLUMNS = [
  { table: plants, key: 'parentPlantId', referencedTable: plants },
  { table: plants, key: 'seedBatchId', referencedTable: seedBatches },
  { table: seedBatches, key: 'seedParentId', referencedTable: plants },
  { table: seedBatches, key: 'pollenParentId', referencedTable: plants },
] as const;

/** Links the existing plants and seed batches to the records that the import has inserted. */
export async function restoreLinks(
  session: Session,
  { idMapping, restoredLinks }: Omit<ResolvedImport, 'plan'>,
): Promise<void> {
  for (const { table, key, referencedTable } of LINK_COLUMNS) {
    const patches = restoredLinks[key].map(({ existingId, archiveId }) => ({
      id: existingId,
      [key]: getNewId(idMapping, referencedTable, archiveId),
    }));
    await updateRows(session, table, patches);
  }
}

/**
 * `skippedLogs` have the archive's ids. Where one belongs to a present plant and names an added
 * pollen parent, links the stored log to it. Returns the number of restored links.
 */
export async function restorePollenLinks(
  session: Session,
  { idMapping, addedPlantIds }: Omit<ResolvedImport, 'plan'>,
  skippedLogs: CareLog[],
): Promise<number> {
  let restoredCount = 0;
  for (const careLog of skippedLogs) {
    const plantId = getNewId(idMapping, plants, careLog.plantId);
    if (plantId === null || !addedPlantIds.has(careLog.pollenPlantId ?? '')) continue;
    const pollenPlantId = getNewId(idMapping, plants, careLog.pollenPlantId);
    if (await restorePollenPlant(session, { ...careLog, plantId, pollenPlantId })) {
      restoredCount += 1;
    }
  }
  return restoredCount;
}
