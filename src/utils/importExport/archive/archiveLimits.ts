import { BYTES_PER_MEBIBYTE, MAX_ENTRY_COUNT } from '../../../constants/archive';
import { ImportRefusalError } from '../importPlan';
import type { TableFormat } from './tableFormat';

// Export and import share these assertions, so export never writes what import would refuse.

export function assertRowCount(format: TableFormat<string>, rowCount: number): void {
  const { fileName, maxRowCount: limit, rowLimitCode } = format;
  if (rowCount > limit) {
    throw new ImportRefusalError(rowLimitCode, `"${fileName}" exceeds ${limit} rows`, { limit });
  }
}

export function assertEntryCount(entryCount: number): void {
  const limit = MAX_ENTRY_COUNT;
  if (entryCount > limit) {
    const message = `entryCount ${entryCount} exceeds ${limit}`;
    throw new ImportRefusalError('tooManyEntries', message, { limit });
  }
}

export function assertEntrySize(fileName: string, byteSize: number, maxMebibytes: number): void {
  if (byteSize > maxMebibytes * BYTES_PER_MEBIBYTE) {
    const message = `byteSize ${byteSize} of "${fileName}" exceeds ${maxMebibytes} MiB`;
    throw new ImportRefusalError('entryTooLarge', message, { fileName, limit: maxMebibytes });
  }
}
