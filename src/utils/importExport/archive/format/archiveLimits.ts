import { BYTES_PER_MEBIBYTE, MAX_ENTRY_COUNT, MAX_ROW_LENGTH } from '../../../../constants/archive';
import { ImportRefusalError } from '../../ImportRefusalError';
import type { ArchiveTable } from './archiveTable';

// Export and import share these assertions, so export never writes what import would refuse.

export function assertRowCount(table: ArchiveTable, rowCount: number): void {
  const { fileName, maxRowCount: limit, rowLimitCode } = table;
  if (rowCount > limit) {
    throw new ImportRefusalError(
      rowLimitCode,
      `rowCount ${rowCount} of "${fileName}" exceeds ${limit}`,
      { limit },
    );
  }
}

export function assertRowLength(fileName: string, rowLength: number): void {
  const limit = MAX_ROW_LENGTH;
  if (rowLength > limit) {
    const message = `rowLength ${rowLength} in "${fileName}" exceeds ${limit}`;
    throw new ImportRefusalError('rowTooLarge', message, { fileName, limit });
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
