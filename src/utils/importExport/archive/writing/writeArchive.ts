import { strToU8 } from 'fflate';

import { MANIFEST_FILE_NAME } from '../../../../constants/archive';
import { createProgressCounter, type TaskControl, yieldIfDue } from '../../../common/taskControl';
import type { Database, Session } from '../../../database/Database';
import {
  selectLatestLogDate,
  selectPhotoByteSize,
  selectRowPages,
} from '../../../database/queries/importExportQueries';
import { selectSettings } from '../../../database/queries/settingsQueries';
import type { Timestamp } from '../../../domain/calendar/calendarDate';
import type { Photo } from '../../../domain/photos/photo';
import type { FileStore, WriteHandle } from '../../../services/FileStore';
import { createZipWriter, type ZipWriter } from '../../zip/zipWriter';
import { assertEntryCount, assertRowCount } from '../format/archiveLimits';
import { ARCHIVE_TABLES } from '../format/archiveTables';
import { serializeManifest } from '../format/manifest';
import { PHOTOS_TABLE } from '../format/photosTable';
import { countTableRows } from './exportSummary';
import { writePhoto } from './writePhoto';
import { writeTable } from './writeTable';

interface ArchiveSource {
  database: Database;
  fileStore: FileStore;
  exportedAt: Timestamp;
  includesPhotos: boolean;
}

type PhotoFaults = Record<'missingPhotos' | 'damagedPhotos', Photo[]>;

interface ExportProgress {
  reportRowProgress: (rowCount: number) => Promise<void>;
  reportByteProgress: (byteCount: number) => Promise<void>;
}

/** The manifest and the CSV files. */
const FIXED_ENTRY_COUNT = 1 + ARCHIVE_TABLES.length;

/** `photos.csv` lists only the files that could be read, so it follows them. */
const LEADING_TABLES = ARCHIVE_TABLES.filter((table) => table !== PHOTOS_TABLE);

/** For progress: serializing one row takes about as long as copying this many bytes. */
const BYTES_PER_ROW_EQUIVALENT = 10_000;

/** Refuses a collection past a limit, and returns the amount of work in bytes. */
async function measureExport(session: Session, includesPhotos: boolean): Promise<number> {
  const rowCountsByTable = await countTableRows(
    session,
    includesPhotos ? ARCHIVE_TABLES : LEADING_TABLES,
  );
  assertEntryCount(FIXED_ENTRY_COUNT + (rowCountsByTable.get(PHOTOS_TABLE) ?? 0));
  let totalByteCount = includesPhotos ? await selectPhotoByteSize(session) : 0;
  for (const [table, rowCount] of rowCountsByTable) {
    assertRowCount(table, rowCount);
    totalByteCount += rowCount * BYTES_PER_ROW_EQUIVALENT;
  }
  return totalByteCount;
}

function createExportProgress(control: TaskControl, totalByteCount: number): ExportProgress {
  const reportProgress = createProgressCounter(control, totalByteCount);
  function reportByteProgress(byteCount: number): Promise<void> {
    reportProgress(byteCount);
    return yieldIfDue(control);
  }
  return {
    reportByteProgress,
    reportRowProgress: (rowCount) => reportByteProgress(rowCount * BYTES_PER_ROW_EQUIVALENT),
  };
}

async function writeManifest(
  zipWriter: ZipWriter,
  session: Session,
  { exportedAt, includesPhotos }: ArchiveSource,
): Promise<void> {
  const latestLogDate = await selectLatestLogDate(session);
  const settings = await selectSettings(session);
  const manifestText = serializeManifest({
    exportedAt,
    includesPhotos,
    latestLogDate,
    deletedAccessionNumbers: settings.deletedAccessionNumbers,
    settings,
  });
  const entry = zipWriter.openEntry(MANIFEST_FILE_NAME);
  await entry.writeBytes(strToU8(manifestText));
  await entry.close();
}

async function selectAllPhotos(session: Session, control: TaskControl): Promise<Photo[]> {
  const photos: Photo[] = [];
  for await (const page of selectRowPages<Photo>(session, PHOTOS_TABLE.databaseTable)) {
    photos.push(...page);
    await yieldIfDue(control);
  }
  return photos;
}

async function writePhotos(
  zipWriter: ZipWriter,
  fileStore: FileStore,
  photos: Photo[],
  progress: ExportProgress,
): Promise<PhotoFaults> {
  const faults: PhotoFaults = { missingPhotos: [], damagedPhotos: [] };
  const writtenPhotos: Photo[] = [];
  for (const photo of photos) {
    const writtenPhoto = await writePhoto(zipWriter, fileStore, photo);
    if (writtenPhoto) {
      writtenPhotos.push(writtenPhoto);
      if (writtenPhoto.md5 !== photo.md5) faults.damagedPhotos.push(photo);
    } else {
      faults.missingPhotos.push(photo);
    }
    await progress.reportByteProgress(photo.byteSize);
  }
  await writeTable(zipWriter, PHOTOS_TABLE, [writtenPhotos], progress.reportRowProgress);
  return faults;
}

/** Streams the archive to `handle`. */
export async function writeArchive(
  handle: WriteHandle,
  source: ArchiveSource,
  control: TaskControl,
): Promise<PhotoFaults> {
  const { database, fileStore, exportedAt, includesPhotos } = source;
  const zipWriter = createZipWriter(handle, new Date(exportedAt));

  // One read gives a consistent snapshot. It ends before the photo files, which take minutes.
  const { photos, progress } = await database.runRead(async (session) => {
    const progress = createExportProgress(control, await measureExport(session, includesPhotos));
    await writeManifest(zipWriter, session, source);
    for (const table of LEADING_TABLES) {
      const pages = selectRowPages(session, table.databaseTable);
      await writeTable(zipWriter, table, pages, progress.reportRowProgress);
    }
    return { photos: includesPhotos ? await selectAllPhotos(session, control) : [], progress };
  });
  const faults = await writePhotos(zipWriter, fileStore, photos, progress);
  await zipWriter.close();
  return faults;
}
