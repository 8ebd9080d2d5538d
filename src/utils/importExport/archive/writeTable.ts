import { strToU8 } from 'fflate';
import Papa from 'papaparse';

import { MAX_CSV_MEBIBYTES } from '../../../constants/archive';
import type { ZipWriter } from '../zip/zipWriter';
import { assertEntrySize } from './archiveLimits';
import { escapeFormula } from './formulaEscape';
import type { TableFormat } from './tableFormat';

type CellValue = string | number | boolean | null | undefined;

const BYTE_ORDER_MARK = '\uFEFF';
const LINE_BREAK = '\r\n';
const ROWS_PER_BATCH = 1000;

function serializeCell(value: CellValue): string {
  return typeof value === 'string' ? escapeFormula(value) : String(value ?? '');
}

function serializeRows(rows: string[][]): string {
  return Papa.unparse(rows, { quotes: true, newline: LINE_BREAK }) + LINE_BREAK;
}

/** Writes one CSV entry in batches, and calls `onRowsWritten` after each. */
export async function writeTable<Column extends string>(
  zipWriter: ZipWriter,
  { fileName, columns }: TableFormat<Column>,
  records: readonly Partial<Record<NoInfer<Column>, CellValue>>[],
  onRowsWritten: (rowCount: number) => void,
): Promise<void> {
  const entry = zipWriter.openEntry(fileName);
  let byteSize = 0;

  function writeText(text: string): Promise<void> {
    const bytes = strToU8(text);
    byteSize += bytes.length;
    assertEntrySize(fileName, byteSize, MAX_CSV_MEBIBYTES);
    return entry.writeBytes(bytes);
  }

  await writeText(BYTE_ORDER_MARK + serializeRows([[...columns]]));
  for (let startIndex = 0; startIndex < records.length; startIndex += ROWS_PER_BATCH) {
    const rows = records
      .slice(startIndex, startIndex + ROWS_PER_BATCH)
      .map((record) => columns.map((column) => serializeCell(record[column])));
    await writeText(serializeRows(rows));
    onRowsWritten(rows.length);
  }
  await entry.close();
}
