import type { SkippedRecord, SkipReason } from './importPlan';

/** Groups are in order of first occurrence. */
export function groupSkippedRecords(records: SkippedRecord[]): Map<SkipReason, SkippedRecord[]> {
  const recordsByReason = new Map<SkipReason, SkippedRecord[]>();
  for (const record of records) {
    const group = recordsByReason.get(record.reason) ?? [];
    group.push(record);
    recordsByReason.set(record.reason, group);
  }
  return recordsByReason;
}
