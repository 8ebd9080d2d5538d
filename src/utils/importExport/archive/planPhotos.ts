import { MAX_PHOTO_MEBIBYTES, PHOTO_DIRECTORY_PREFIX } from '../../../constants/archive';
import { getDateInTimeZone } from '../../domain/calendar/timeZone';
import { getPhotoFileName, type Photo } from '../../domain/photos/photo';
import { getFullName } from '../../domain/plants/plant';
import type { PlannedRecord } from '../importPlan';
import type { ZipEntry } from '../zip/zipEntry';
import { type ArchiveEntries, normalizeEntryPath } from './archiveEntries';
import { assertEntrySize } from './archiveLimits';
import type { PlantsByArchiveId } from './planPlants';
import { type CellReader, type PlanningContext, planRows, rejectRow } from './planRows';
import type { ArchiveContents } from './readArchive';
import type { PhotoColumn } from './tableFormat';

/** A photo with its new id, whose data is still in the archive. */
export interface ArchivedPhoto extends Omit<Photo, 'crc32' | 'md5'> {
  archiveId: string;
  entry: ZipEntry;
  /** The checksums that `photos.csv` declares. */
  crc32: number | null;
  md5: string | null;
}

const MD5_PATTERN = /^[0-9a-f]{32}$/;
const IMAGE_EXTENSION_PATTERN = /\.(jpe?g|png|hei[cf]|webp)$/;

function findEntryPath(entries: ArchiveEntries, readCell: CellReader<PhotoColumn>): string {
  const idPath = normalizeEntryPath(PHOTO_DIRECTORY_PREFIX + getPhotoFileName(readCell('id')));
  return entries.has(idPath)
    ? idPath
    : normalizeEntryPath(PHOTO_DIRECTORY_PREFIX + readCell('fileName'));
}

function isPhotoPath(entryPath: string): boolean {
  return entryPath.startsWith(PHOTO_DIRECTORY_PREFIX) && IMAGE_EXTENSION_PATTERN.test(entryPath);
}

/** Also reports each image under `photos/` that no row lists. */
export async function planPhotos(
  { photoTable, entries }: ArchiveContents,
  plantsByArchiveId: PlantsByArchiveId,
  context: PlanningContext,
): Promise<PlannedRecord<ArchivedPhoto>[]> {
  const listedPaths = new Set<string>();
  // One entry yields one photo, so a small archive cannot fill the disk with copies.
  const plannedPaths = new Set<string>();

  const photos = await planRows<PhotoColumn, ArchivedPhoto>(photoTable, context, (readCell) => {
    const entryPath = findEntryPath(entries, readCell);
    const entry = entries.get(entryPath);
    const plant = plantsByArchiveId.get(readCell('plantId'));
    const addedAt = context.parseTimestamp(readCell('addedAt')) ?? context.now;
    const takenAt = context.parseDate(
      readCell('takenAt') || getDateInTimeZone(new Date(addedAt), context.timeZone),
    );
    listedPaths.add(entryPath);

    if (plant === undefined) return rejectRow('photoPlantUnknown', readCell('plantId'));
    if (plant === null) return rejectRow('photoPlantSkipped');
    if (readCell('id') === '' || plannedPaths.has(entryPath)) return rejectRow('photoIdInvalid');
    if (takenAt === null) return rejectRow('photoDateInvalid', readCell('takenAt'));
    if (!entry) return rejectRow('photoMissing', getFullName(plant));
    assertEntrySize(entry.name, entry.byteSize, MAX_PHOTO_MEBIBYTES);
    plannedPaths.add(entryPath);

    const id = context.generateId();
    const md5 = readCell('md5').toLowerCase();
    return {
      id,
      plantId: plant.id,
      fileName: getPhotoFileName(id),
      takenAt,
      addedAt,
      byteSize: entry.byteSize,
      archiveId: readCell('id'),
      entry,
      crc32: Number(readCell('crc32')) || null,
      md5: MD5_PATTERN.test(md5) ? md5 : null,
    };
  });

  for (const [entryPath, { name: fileName }] of entries) {
    if (isPhotoPath(entryPath) && !listedPaths.has(entryPath)) {
      context.skippedRecords.push({ fileName, rowNumber: null, ...rejectRow('photoPlantUnknown') });
    }
  }
  return photos;
}
