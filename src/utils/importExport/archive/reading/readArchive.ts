import { BYTES_PER_MEBIBYTE, MANIFEST_FILE_NAME } from '../../../../constants/archive';
import type { TextEncoding } from '../../../../constants/tables/textEncodings';
import { reportError } from '../../../common/reportError';
import { type TaskControl, throwIfCancelled } from '../../../common/taskControl';
import type { ReadHandle } from '../../../services/FileStore';
import { decodeText } from '../../tables/decodeText';
import { readEntryBytes } from '../../zip/zipEntry';
import type { ArchiveTable } from '../format/archiveTable';
import { ARCHIVE_TABLES } from '../format/archiveTables';
import {
  assertSupportedVersion,
  DEFAULT_MANIFEST,
  type Manifest,
  parseManifest,
} from '../format/manifest';
import { type ArchiveEntries, createMissingEntryError } from './archiveEntries';
import { type ScannedTable, scanTable } from './scanTable';

export interface ArchiveContents {
  entries: ArchiveEntries;
  manifest: Manifest;
  /** Lacks an optional table whose file is absent. */
  scannedTables: ReadonlyMap<ArchiveTable, ScannedTable>;
}

/** An unreadable manifest loses only the settings, so it does not block the records. */
async function readManifest(
  handle: ReadHandle,
  entries: ArchiveEntries,
  control: TaskControl,
): Promise<Manifest> {
  const entry = entries.get(MANIFEST_FILE_NAME);
  if (!entry || entry.byteSize > BYTES_PER_MEBIBYTE) return DEFAULT_MANIFEST;
  try {
    return parseManifest(decodeText(await readEntryBytes(handle, entry), 'utf-8').text);
  } catch (error) {
    throwIfCancelled(control);
    reportError(error);
    return DEFAULT_MANIFEST;
  }
}

/** Checks the archive's structure and limits. Rejects with `ImportRefusalError`. */
export async function readArchive(
  handle: ReadHandle,
  entries: ArchiveEntries,
  legacyEncoding: TextEncoding,
  control: TaskControl,
): Promise<ArchiveContents> {
  const manifest = await readManifest(handle, entries, control);
  assertSupportedVersion(manifest);

  const scannedTables = new Map<ArchiveTable, ScannedTable>();
  for (const table of ARCHIVE_TABLES) {
    const entry = entries.get(table.fileName);
    if (entry) {
      scannedTables.set(table, await scanTable(handle, table, entry, legacyEncoding, control));
    } else if (table.isRequired) {
      throw createMissingEntryError(table.fileName);
    }
  }
  return { entries, manifest, scannedTables };
}
