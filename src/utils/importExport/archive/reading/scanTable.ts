import type { TextEncoding } from '../../../../constants/tables/textEncodings';
import type { TaskControl } from '../../../common/taskControl';
import type { ReadHandle } from '../../../services/FileStore';
import { canDependOnDateOrder } from '../../cells/dateOrder';
import { ImportRefusalError } from '../../ImportRefusalError';
import { DamagedEntryError, type ZipEntry } from '../../zip/zipEntry';
import { assertEntrySize, assertRowCount } from '../format/archiveLimits';
import { type ArchiveTable, listColumns } from '../format/archiveTable';
import { type TextEntry, verifyTextEntry } from './entryText';
import { readRowBatches } from './readRows';

/** A CSV file that is intact, has a header and is within the limits. */
export interface ScannedTable extends TextEntry {
  /** A sample of the cells whose meaning depends on the order of day and month. */
  dateTexts: string[];
}

/** More than a year of distinct dates, most of which prove the order. */
const MAX_DATE_SAMPLES_PER_COLUMN = 500;

/** Reads the file without converting or keeping its rows. Rejects with `ImportRefusalError`. */
export async function scanTable(
  handle: ReadHandle,
  table: ArchiveTable,
  entry: ZipEntry,
  legacyEncoding: TextEncoding,
  control: TaskControl,
): Promise<ScannedTable> {
  const { fileName } = table;
  assertEntrySize(fileName, entry.byteSize, table.maxMebibytes);
  const textEntry = await verifyTextEntry(handle, entry, legacyEncoding, control).catch(
    (cause: unknown) => {
      if (!(cause instanceof DamagedEntryError)) throw cause;
      throw new ImportRefusalError('tableUnreadable', `"${fileName}" is damaged`, {
        fileName,
        cause,
      });
    },
  );

  const dateSamples = listColumns(table)
    .filter(({ hasDates }) => hasDates)
    .map(({ name }) => ({ columnName: name, texts: new Set<string>() }));
  let rowCount = 0;
  for await (const rows of readRowBatches(handle, table, textEntry, control)) {
    rowCount += rows.length;
    assertRowCount(table, rowCount);
    for (const { columnName, texts } of dateSamples) {
      for (const { readCell } of rows) {
        if (texts.size === MAX_DATE_SAMPLES_PER_COLUMN) break;
        const text = readCell(columnName);
        if (canDependOnDateOrder(text)) texts.add(text);
      }
    }
  }
  return { ...textEntry, dateTexts: dateSamples.flatMap(({ texts }) => [...texts]) };
}
