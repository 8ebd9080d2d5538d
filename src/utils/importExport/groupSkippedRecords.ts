import { appendValue } from '../common/multimap';
import type { SkippedRecord, SkipReason } from './importPlan';

/** Groups are in order of first occurrence. */
export function groupSkippedRecords(records: SkippedRecord[]): Map<SkipReason, SkippedRecord[]> {
  const recordsByReason = new Map<SkipReason, SkippedRecord[]>();
  for (const record of records) {
    appendValue(recordsByReason, record.reason, record);
  }
  return recordsByReason;
}
