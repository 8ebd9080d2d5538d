import type { TaskControl } from '../../../common/taskControl';
import type { ReadHandle } from '../../../services/FileStore';
import type { SkippedRecord } from '../../importPlan';
import {
  type ArchiveRecord,
  type ArchiveTable,
  copyCell,
  isRowRejection,
  type RowRejection,
} from '../format/archiveTable';
import { type ParsedRow, readRecordBatches, type RecordSource } from '../reading/readRecords';

/** The input of a preview, and what `planTable` accumulates. */
export interface PlanningState {
  handle: ReadHandle;
  source: RecordSource;
  control: TaskControl;
  countsByTable: Map<ArchiveTable, number>;
  /** The ids of the plants to which a valid record belongs. */
  ownerIds: Set<string>;
  skippedRecords: SkippedRecord[];
}

export function createPlanningState(
  handle: ReadHandle,
  source: RecordSource,
  control: TaskControl,
): PlanningState {
  return {
    handle,
    source,
    control,
    countsByTable: new Map(),
    ownerIds: new Set(),
    skippedRecords: [],
  };
}

/** Counts the valid rows and lists the others. `planRow` can keep a record, or reject it. */
export async function planTable<Row extends ArchiveRecord>(
  state: PlanningState,
  table: ArchiveTable<Row>,
  planRow: (row: ParsedRow<Row>) => Row | RowRejection = ({ outcome }) => outcome,
): Promise<void> {
  const { fileName } = table;
  let recordCount = 0;
  for await (const rows of readRecordBatches(state.handle, state.source, table, state.control)) {
    for (const row of rows) {
      const outcome = planRow(row);
      if (isRowRejection(outcome)) {
        const { reason, value } = outcome;
        state.skippedRecords.push({ fileName, rowNumber: row.rowNumber, reason, value });
        continue;
      }
      const { plantId } = outcome;
      recordCount += 1;
      if (plantId && !state.ownerIds.has(plantId)) state.ownerIds.add(copyCell(plantId));
    }
  }
  state.countsByTable.set(table, recordCount);
}
