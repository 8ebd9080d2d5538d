import type { ProgressCounter, TaskControl } from '../../common/taskControl';
import { insertRows } from '../../database/bulkSql';
import type { Session } from '../../database/Database';
import { deleteEndedFollowUps } from '../../database/queries/followUpQueries';
import {
  type ArchiveRecord,
  type ArchiveTable,
  isRowRejection,
} from '../../importExport/archive/format/archiveTable';
import { CARE_LOGS_TABLE } from '../../importExport/archive/format/careLogsTable';
import { FOLLOW_UPS_TABLE } from '../../importExport/archive/format/followUpsTable';
import { createRecordRemapper } from '../../importExport/archive/planning/remapIds';
import {
  isPlantMissing,
  type ResolvedImport,
} from '../../importExport/archive/planning/resolveImport';
import { readRecordBatches } from '../../importExport/archive/reading/readRecords';
import type { ImportPlan, ImportResult, SkippedRecord } from '../../importExport/importPlan';
import type { ReadHandle } from '../../services/FileStore';
import type { CommandContext } from '../CommandContext';
import { recordDeletedAccessionNumbers } from '../plants/recordDeletedAccessionNumbers';
import { insertImportPlan, runImportTransaction } from './commitImportPlan';
import { restoreLinks, restorePollenLinks } from './restoreLinks';

/** An import whose photo files are stored. */
interface StagedImport extends Omit<ResolvedImport, 'plan'> {
  plan: ImportPlan;
  archiveHandle: ReadHandle;
  /** Receives the number of valid rows in each batch of a streamed table. */
  reportRowProgress: ProgressCounter;
}

/** The valid records of one batch, with the archive's ids. */
interface StreamedBatch<Row> {
  addedRecords: Row[];
  /** Those of the excluded plants. */
  excludedRecords: Row[];
}

/** Yields each batch after inserting it. Appends its excluded records to `skippedRecords`. */
async function* insertStreamedTable<Row extends ArchiveRecord>(
  session: Session,
  { archiveHandle, source, idMapping, excludedPlantNamesById, reportRowProgress }: StagedImport,
  table: ArchiveTable<Row>,
  skippedRecords: SkippedRecord[],
  control: TaskControl,
): AsyncGenerator<StreamedBatch<Row>> {
  const { fileName, ownerSkipReasons } = table;
  const remapRecord = createRecordRemapper(table, idMapping);

  for await (const rows of readRecordBatches(archiveHandle, source, table, control)) {
    const addedRecords: Row[] = [];
    const excludedRecords: Row[] = [];
    for (const { rowNumber, outcome } of rows) {
      // The preview has listed the rejected rows.
      if (isRowRejection(outcome)) continue;
      const value = excludedPlantNamesById.get(outcome.plantId ?? '');
      if (ownerSkipReasons && value !== undefined) {
        skippedRecords.push({ reason: ownerSkipReasons.skipped, fileName, rowNumber, value });
        excludedRecords.push(outcome);
      } else {
        addedRecords.push(outcome);
      }
    }
    await insertRows(session, table.databaseTable, addedRecords.map(remapRecord));
    reportRowProgress(addedRecords.length + excludedRecords.length);
    yield { addedRecords, excludedRecords };
  }
}

/** Inserts the logs and follow-ups, and adds their outcome to `result`. */
async function insertStreamedTables(
  session: Session,
  stagedImport: StagedImport,
  result: ImportResult,
  control: TaskControl,
): Promise<void> {
  const { addedCounts, skippedRecords } = result;
  const insertTable = <Row extends ArchiveRecord>(
    table: ArchiveTable<Row>,
  ): AsyncGenerator<StreamedBatch<Row>> =>
    insertStreamedTable(session, stagedImport, table, skippedRecords, control);

  for await (const { addedRecords, excludedRecords } of insertTable(CARE_LOGS_TABLE)) {
    const unlinkedLogs = addedRecords.filter((log) =>
      isPlantMissing(stagedImport, log.pollenPlantId),
    );
    addedCounts.careLogs += addedRecords.length;
    result.missingBreedingLinkCount += unlinkedLogs.length;
    result.restoredBreedingLinkCount += await restorePollenLinks(
      session,
      stagedImport,
      excludedRecords,
    );
  }
  for await (const { addedRecords } of insertTable(FOLLOW_UPS_TABLE)) {
    addedCounts.followUps += addedRecords.length;
  }
  // An edited archive can have a follow-up for a plant that has left the collection.
  addedCounts.followUps -= (await deleteEndedFollowUps(session)).length;
}

/** Inserts every table in one transaction, which a cancellation rolls back. */
export function commitArchive(
  context: CommandContext,
  stagedImport: StagedImport,
  control: TaskControl,
): Promise<ImportResult> {
  const { plan, source, unlinkedPlantCount, missingBreedingLinkCount } = stagedImport;
  const { parentPlantId: parentLinks, ...breedingLinks } = stagedImport.restoredLinks;
  return runImportTransaction(context, control, async (session) => {
    const result: ImportResult = {
      ...(await insertImportPlan(session, plan, { signal: control.signal })),
      skippedRecords: [...plan.skippedRecords],
      unlinkedPlantCount,
      relinkedPlantCount: parentLinks.length,
      missingBreedingLinkCount,
      restoredBreedingLinkCount: Object.values(breedingLinks).flat().length,
    };
    await restoreLinks(session, stagedImport);
    await recordDeletedAccessionNumbers(session, source.manifest.deletedAccessionNumbers);
    await insertStreamedTables(session, stagedImport, result, control);
    return result;
  });
}
