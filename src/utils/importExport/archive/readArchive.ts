import {
  BYTES_PER_MEBIBYTE,
  CARE_LOGS_TABLE,
  MANIFEST_FILE_NAME,
  PHOTOS_TABLE,
  PLANTS_TABLE,
} from '../../../constants/archive';
import type { TextEncoding } from '../../../constants/tables/textEncodings';
import type { ReadHandle } from '../../services/FileStore';
import { decodeText } from '../tables/decodeText';
import { readEntryBytes } from '../zip/zipEntry';
import { type ArchiveEntries, readArchiveEntries } from './archiveEntries';
import { assertSupportedVersion, DEFAULT_MANIFEST, type Manifest, parseManifest } from './manifest';
import { type ArchiveTable, createEmptyTable, getColumnIndex, readTable } from './readTable';
import type { CareLogColumn, PhotoColumn, PlantColumn } from './tableFormat';

export interface ArchiveContents {
  entries: ArchiveEntries;
  manifest: Manifest;
  plantTable: ArchiveTable<PlantColumn>;
  careLogTable: ArchiveTable<CareLogColumn>;
  photoTable: ArchiveTable<PhotoColumn>;
}

/** An unreadable manifest costs only the settings, so it does not block the records. */
async function readManifest(handle: ReadHandle, entries: ArchiveEntries): Promise<Manifest> {
  const entry = entries.get(MANIFEST_FILE_NAME);
  if (!entry || entry.byteSize > BYTES_PER_MEBIBYTE) return DEFAULT_MANIFEST;
  try {
    return parseManifest(decodeText(await readEntryBytes(handle, entry), 'utf-8'));
  } catch {
    return DEFAULT_MANIFEST;
  }
}

/** Reads everything but the photo data. Rejects with `ImportRefusalError`. */
export async function readArchive(
  handle: ReadHandle,
  legacyEncoding: TextEncoding,
): Promise<ArchiveContents> {
  const entries = await readArchiveEntries(handle);
  const manifest = await readManifest(handle, entries);
  assertSupportedVersion(manifest);
  return {
    entries,
    manifest,
    plantTable: await readTable(handle, entries, PLANTS_TABLE, legacyEncoding),
    careLogTable: await readTable(handle, entries, CARE_LOGS_TABLE, legacyEncoding),
    photoTable: entries.has(PHOTOS_TABLE.fileName)
      ? await readTable(handle, entries, PHOTOS_TABLE, legacyEncoding)
      : createEmptyTable(PHOTOS_TABLE),
  };
}

/** Returns the distinct text of every date cell in the archive. */
export function collectDateTexts(contents: ArchiveContents): Set<string> {
  const dateTexts = new Set<string>();
  for (const table of [contents.plantTable, contents.careLogTable, contents.photoTable]) {
    for (const column of table.format.dateColumns) {
      const columnIndex = getColumnIndex(table, column);
      table.rows.forEach(({ cells }) => dateTexts.add(cells[columnIndex]?.trim() ?? ''));
    }
  }
  return dateTexts;
}
