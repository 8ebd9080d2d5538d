import type { Session } from '../../../database/Database';
import { selectPhotoByteSize } from '../../../database/queries/importExportQueries';
import type { ArchiveTable } from '../format/archiveTable';
import { ARCHIVE_TABLES, createRecordCounts, type RecordCounts } from '../format/archiveTables';

export interface ExportSummary {
  recordCounts: RecordCounts;
  estimatedByteSize: number;
}

/** The manifest, the CSV headers and their ZIP headers. */
const FIXED_BYTE_SIZE = 2100;

export async function countTableRows(
  session: Session,
  tables: ArchiveTable[],
): Promise<Map<ArchiveTable, number>> {
  const rowCountsByTable = new Map<ArchiveTable, number>();
  for (const table of tables) {
    rowCountsByTable.set(table, await session.$count(table.databaseTable));
  }
  return rowCountsByTable;
}

export async function selectExportSummary(session: Session): Promise<ExportSummary> {
  const rowCountsByTable = await countTableRows(session, ARCHIVE_TABLES);
  let estimatedByteSize = FIXED_BYTE_SIZE + (await selectPhotoByteSize(session));
  for (const [table, rowCount] of rowCountsByTable) {
    estimatedByteSize += rowCount * table.typicalRowByteSize;
  }
  return { recordCounts: createRecordCounts(rowCountsByTable), estimatedByteSize };
}
