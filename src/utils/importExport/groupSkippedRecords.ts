import { appendValue } from '../common/multimap';
import type { SkippedRecord, ImportSkipReason } from './importPlan';

/** Groups are in order of first occurrence. */
export function groupSkippedRecords(
  records: SkippedRecord[],
): Map<ImportSkipReason, SkippedRecord[]> {
  const recordsByReason = new Map<ImportSkipReason, SkippedRecord[]>();
  for (const record of records) {
    appendValue(recordsByReason, record.reason, record);
  }
  return recordsByReason;
}
