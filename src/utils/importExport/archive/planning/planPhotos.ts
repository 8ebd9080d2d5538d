import { MAX_PHOTO_MEBIBYTES, PHOTO_DIRECTORY_PREFIX } from '../../../../constants/archive';
import { getPhotoFileName, type Photo } from '../../../domain/photos/photo';
import type { PlantRecord } from '../../../domain/plants/plant';
import { indexPlantNames, type PlannedRecord } from '../../importPlan';
import type { ZipEntry } from '../../zip/zipEntry';
import { assertEntrySize } from '../format/archiveLimits';
import { type CellReader, isRowRejection, rejectRow } from '../format/archiveTable';
import { PHOTOS_TABLE } from '../format/photosTable';
import { type ArchiveEntries, normalizeEntryPath } from '../reading/archiveEntries';
import { type PlanningState, planTable } from './planTable';

/** A photo whose data is still in the archive. Its checksums are as declared; `md5` can be empty. */
export interface ArchivedPhoto extends Photo {
  entry: ZipEntry;
}

const IMAGE_EXTENSION_PATTERN = /\.(jpe?g|png|hei[cf]|webp)$/;

function findEntryPath(entries: ArchiveEntries, readCell: CellReader): string {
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
  state: PlanningState,
  plants: PlannedRecord<PlantRecord>[],
): Promise<PlannedRecord<ArchivedPhoto>[]> {
  const { entries } = state.source;
  const plantNamesById = indexPlantNames(plants);
  const photos: PlannedRecord<ArchivedPhoto>[] = [];
  const listedEntries = new Set<ZipEntry | undefined>();
  // One entry yields one photo, so a small archive cannot fill the disk with copies.
  const plannedEntries = new Set<ZipEntry>();

  await planTable(state, PHOTOS_TABLE, ({ rowNumber, readCell, outcome }) => {
    const entry = entries.get(findEntryPath(entries, readCell));
    listedEntries.add(entry);
    if (isRowRejection(outcome)) return outcome;
    if (!entry) return rejectRow('photoMissing', plantNamesById.get(outcome.plantId));
    if (plannedEntries.has(entry)) return rejectRow('photoIdInvalid');
    assertEntrySize(entry.name, entry.byteSize, MAX_PHOTO_MEBIBYTES);
    plannedEntries.add(entry);
    photos.push({ fileName: PHOTOS_TABLE.fileName, rowNumber, record: { ...outcome, entry } });
    return outcome;
  });

  for (const [entryPath, entry] of entries) {
    if (!listedEntries.has(entry) && isPhotoPath(entryPath)) {
      state.skippedRecords.push({
        fileName: entry.name,
        rowNumber: null,
        ...rejectRow('photoPlantUnknown'),
      });
    }
  }
  return photos;
}
