import { CARE_LOGS_TABLE, PLANTS_TABLE } from '../../../constants/archive';
import type { TaskControl } from '../../common/taskControl';
import type { Session } from '../../database/Database';
import {
  type CollectionSnapshot,
  selectCollectionSnapshot,
  selectCollectionTotals,
} from '../../database/importExportQueries';
import { getFullName } from '../../domain/plants/plant';
import { assertRowCount } from '../../importExport/archive/archiveLimits';
import {
  type ExportedArchive,
  getArchiveFileName,
} from '../../importExport/archive/exportedArchive';
import { writeArchive } from '../../importExport/archive/writeArchive';
import { readClock } from '../../services/Clock';
import { withWriteHandle } from '../../services/fileHandles';
import type { CommandContext } from '../CommandContext';

export interface ExportArchiveInput {
  includesPhotos: boolean;
}

async function selectExportableSnapshot(session: Session): Promise<CollectionSnapshot> {
  const { plantCount, careLogCount } = await selectCollectionTotals(session);
  assertRowCount(PLANTS_TABLE, plantCount);
  assertRowCount(CARE_LOGS_TABLE, careLogCount);
  return selectCollectionSnapshot(session);
}

/** Writes the collection to a ZIP file. A failure or cancellation leaves no file. */
export async function exportArchive(
  { clock, database, fileStore }: CommandContext,
  { includesPhotos }: ExportArchiveInput,
  control: TaskControl = {},
): Promise<ExportedArchive> {
  const { now: exportedAt, today } = readClock(clock);
  const snapshot = await database.runRead(selectExportableSnapshot);
  const plantNamesById = new Map(snapshot.plants.map((plant) => [plant.id, getFullName(plant)]));
  const fileName = getArchiveFileName(today, includesPhotos);
  const uri = fileStore.getFileUri('temporary', fileName);

  // Truncating an earlier export would corrupt it for a share target that has it open.
  await fileStore.deleteFile(uri);
  try {
    const unwrittenPhotos = await withWriteHandle(fileStore, uri, (handle) =>
      writeArchive(handle, fileStore, { ...snapshot, exportedAt, includesPhotos }, control),
    );
    const missingPhotos = unwrittenPhotos.map(({ id, plantId, takenAt }) => {
      return { photoId: id, plantName: plantNamesById.get(plantId) ?? '', takenAt };
    });
    const byteSize = (await fileStore.getByteSize(uri)) ?? 0;
    return { uri, fileName, byteSize, exportedAt, includesPhotos, missingPhotos };
  } catch (error) {
    await fileStore.deleteFile(uri);
    throw error;
  }
}
