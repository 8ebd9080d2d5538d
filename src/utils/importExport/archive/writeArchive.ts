import { strToU8 } from 'fflate';

import {
  CARE_LOGS_TABLE,
  MANIFEST_FILE_NAME,
  MAX_PHOTO_MEBIBYTES,
  PHOTO_DIRECTORY_PREFIX,
  PHOTOS_TABLE,
  PLANTS_TABLE,
} from '../../../constants/archive';
import { createProgressCounter, type TaskControl } from '../../common/taskControl';
import type { CollectionSnapshot } from '../../database/importExportQueries';
import type { Timestamp } from '../../domain/calendar/calendarDate';
import { getPhotoFileName, type Photo } from '../../domain/photos/photo';
import { serializePriceAmount } from '../../domain/plants/price';
import { withReadHandle } from '../../services/fileHandles';
import { FILE_CHUNK_BYTE_SIZE, type FileStore, type WriteHandle } from '../../services/FileStore';
import { createZipWriter, type ZipWriter } from '../zip/zipWriter';
import { assertEntryCount, assertEntrySize } from './archiveLimits';
import { serializeManifest } from './manifest';
import { writeTable } from './writeTable';

export interface ArchiveSource extends CollectionSnapshot {
  exportedAt: Timestamp;
  includesPhotos: boolean;
}

/** The manifest and the three CSV files. */
const FIXED_ENTRY_COUNT = 4;

/** For progress: serializing one row takes about as long as copying this many bytes. */
const BYTES_PER_ROW_EQUIVALENT = 10_000;

async function writeManifest(zipWriter: ZipWriter, source: ArchiveSource): Promise<void> {
  const { careLogs, exportedAt, includesPhotos, settings } = source;
  const latestLogDate =
    careLogs.reduce((latestDate, { date }) => (date > latestDate ? date : latestDate), '') || null;
  const text = serializeManifest({ exportedAt, includesPhotos, latestLogDate, settings });
  const entry = zipWriter.openEntry(MANIFEST_FILE_NAME);
  await entry.writeBytes(strToU8(text));
  await entry.close();
}

/** Returns false, and writes nothing, when the file is missing or its size has changed. */
async function writePhoto(
  zipWriter: ZipWriter,
  fileStore: FileStore,
  photo: Photo,
): Promise<boolean> {
  const uri = fileStore.getFileUri('photos', photo.fileName);
  if ((await fileStore.getByteSize(uri)) !== photo.byteSize) return false;

  const entryName = PHOTO_DIRECTORY_PREFIX + getPhotoFileName(photo.id);
  assertEntrySize(entryName, photo.byteSize, MAX_PHOTO_MEBIBYTES);
  const entry = zipWriter.openEntry(entryName, photo.crc32);
  await withReadHandle(fileStore, uri, async (handle) => {
    for (let byteOffset = 0; byteOffset < photo.byteSize; byteOffset += FILE_CHUNK_BYTE_SIZE) {
      await entry.writeBytes(await handle.readBytes(byteOffset, FILE_CHUNK_BYTE_SIZE));
    }
  });
  await entry.close();
  return true;
}

/** Streams the archive to `handle`, and returns the photos whose files are missing. */
export async function writeArchive(
  handle: WriteHandle,
  fileStore: FileStore,
  source: ArchiveSource,
  control: TaskControl,
): Promise<Photo[]> {
  const { plants, careLogs } = source;
  const photos = source.includesPhotos ? source.photos : [];
  assertEntryCount(photos.length + FIXED_ENTRY_COUNT);

  const photoByteSize = photos.reduce((sum, { byteSize }) => sum + byteSize, 0);
  const totalRowCount = plants.length + careLogs.length + photos.length;
  const totalByteCount = photoByteSize + totalRowCount * BYTES_PER_ROW_EQUIVALENT;
  const countBytes = createProgressCounter(control, totalByteCount);
  const countRows = (rowCount: number): void => countBytes(rowCount * BYTES_PER_ROW_EQUIVALENT);

  const plantRows = plants.map((plant) => ({
    ...plant,
    priceAmount: plant.priceAmount === null ? null : serializePriceAmount(plant.priceAmount),
  }));
  const zipWriter = createZipWriter(handle, new Date(source.exportedAt));
  await writeManifest(zipWriter, source);
  await writeTable(zipWriter, PLANTS_TABLE, plantRows, countRows);
  await writeTable(zipWriter, CARE_LOGS_TABLE, careLogs, countRows);

  const writtenPhotos: Photo[] = [];
  const missingPhotos: Photo[] = [];
  for (const photo of photos) {
    const isWritten = await writePhoto(zipWriter, fileStore, photo);
    (isWritten ? writtenPhotos : missingPhotos).push(photo);
    countBytes(photo.byteSize);
  }
  await writeTable(zipWriter, PHOTOS_TABLE, writtenPhotos, countRows);
  await zipWriter.close();
  return missingPhotos;
}
