import type { ProgressCounter, TaskControl } from '../../common/taskControl';
import { insertRows } from '../../database/bulkSql';
import type { Session } from '../../database/Database';
import { deleteEndedFollowUps } from '../../database/queries/followUpQueries';
import { updatePlants } from '../../database/queries/plantQueries';
import {
  type ArchiveRecord,
  type ArchiveTable,
  isRowRejection,
} from '../../importExport/archive/format/archiveTable';
import {
  createRecordCounts,
  STREAMED_TABLES,
} from '../../importExport/archive/format/archiveTables';
import { createRecordRemapper } from '../../importExport/archive/planning/remapIds';
import type { ResolvedImport } from '../../importExport/archive/planning/resolveImport';
import { readRecordBatches } from '../../importExport/archive/reading/readRecords';
import type { ImportPlan, ImportResult, SkippedRecord } from '../../importExport/importPlan';
import type { ReadHandle } from '../../services/FileStore';
import type { CommandContext } from '../CommandContext';
import { recordDeletedAccessionNumbers } from '../plants/recordDeletedAccessionNumbers';
import { insertImportPlan, runImportTransaction } from './commitImportPlan';

/** An import whose photo files are stored. */
interface StagedImport extends Omit<ResolvedImport, 'plan'> {
  plan: ImportPlan;
  archiveHandle: ReadHandle;
  /** Receives the number of valid rows in each batch of a streamed table. */
  reportRowProgress: ProgressCounter;
}

/** Returns the number of inserted records. Appends those of excluded plants to `skippedRecords`. */
async function insertStreamedTable(
  session: Session,
  { archiveHandle, source, idMapping, excludedPlantNamesById, reportRowProgress }: StagedImport,
  table: ArchiveTable,
  skippedRecords: SkippedRecord[],
  control: TaskControl,
): Promise<number> {
  const { fileName, ownerSkipReasons } = table;
  const remapRecord = createRecordRemapper(table, idMapping);
  let insertedCount = 0;

  for await (const rows of readRecordBatches(archiveHandle, source, table, control)) {
    const records: ArchiveRecord[] = [];
    let validRowCount = 0;
    for (const { rowNumber, outcome } of rows) {
      // The preview has listed the rejected rows.
      if (isRowRejection(outcome)) continue;
      validRowCount += 1;
      const excludedPlantName = excludedPlantNamesById.get(outcome.plantId ?? '');
      if (ownerSkipReasons && excludedPlantName !== undefined) {
        skippedRecords.push({
          reason: ownerSkipReasons.skipped,
          fileName,
          rowNumber,
          value: excludedPlantName,
        });
      } else {
        records.push(remapRecord(outcome));
      }
    }
    await insertRows(session, table.databaseTable, records);
    insertedCount += records.length;
    reportRowProgress(validRowCount);
  }
  return insertedCount;
}

/** Inserts every table in one transaction, which a cancellation rolls back. */
export function commitArchive(
  context: CommandContext,
  stagedImport: StagedImport,
  control: TaskControl,
): Promise<ImportResult> {
  const { plan, source, parentPatches, unlinkedPlantCount } = stagedImport;
  return runImportTransaction(context, control, async (session) => {
    const result = await insertImportPlan(session, plan, { signal: control.signal });
    await updatePlants(session, parentPatches);
    await recordDeletedAccessionNumbers(session, source.manifest.deletedAccessionNumbers);

    const skippedRecords = [...plan.skippedRecords];
    const countsByTable = new Map<ArchiveTable, number>();
    for (const table of STREAMED_TABLES) {
      countsByTable.set(
        table,
        await insertStreamedTable(session, stagedImport, table, skippedRecords, control),
      );
    }

    const streamedCounts = createRecordCounts(countsByTable);
    // An edited archive can have a follow-up for a plant that is dead or given away.
    streamedCounts.followUps -= (await deleteEndedFollowUps(session)).length;

    const { plants, photos } = result.addedCounts;
    return {
      ...result,
      addedCounts: { ...streamedCounts, plants, photos },
      skippedRecords,
      unlinkedPlantCount,
      relinkedPlantCount: parentPatches.length,
    };
  });
}
