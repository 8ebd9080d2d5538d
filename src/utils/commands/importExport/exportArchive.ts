import { reportError } from '../../common/reportError';
import type { TaskControl } from '../../common/taskControl';
import type { Database } from '../../database/Database';
import { selectPlantsByIds } from '../../database/queries/plantQueries';
import type { Photo } from '../../domain/photos/photo';
import { getFullName } from '../../domain/plants/plant';
import {
  type ExportedArchive,
  getArchiveFileName,
  type PhotoDescription,
} from '../../importExport/archive/writing/exportedArchive';
import { writeArchive } from '../../importExport/archive/writing/writeArchive';
import { readClock } from '../../services/Clock';
import { withWriteHandle } from '../../services/fileHandles';
import type { CommandContext } from '../CommandContext';

export interface ExportArchiveInput {
  includesPhotos: boolean;
}

async function describePhotos(database: Database, photos: Photo[]): Promise<PhotoDescription[]> {
  const plantIds = photos.map(({ plantId }) => plantId);
  const plants = await database.runRead((session) => selectPlantsByIds(session, plantIds));
  const plantNamesById = new Map(plants.map((plant) => [plant.id, getFullName(plant)]));
  return photos.map(({ plantId, takenAt }) => ({
    plantName: plantNamesById.get(plantId) ?? '',
    takenAt,
  }));
}

/** Writes the collection to a ZIP file. A failure or cancellation leaves no file. */
export async function exportArchive(
  { clock, database, fileStore }: CommandContext,
  { includesPhotos }: ExportArchiveInput,
  control: TaskControl = {},
): Promise<ExportedArchive> {
  const { now: exportedAt, today } = readClock(clock);
  const fileName = getArchiveFileName(today, includesPhotos);
  const uri = fileStore.getFileUri('temporary', fileName);

  // Truncating an earlier export would corrupt it for a share target that has it open.
  await fileStore.deleteFile(uri);
  try {
    const faults = await withWriteHandle(fileStore, uri, (handle) =>
      writeArchive(handle, { database, fileStore, exportedAt, includesPhotos }, control),
    );
    return {
      uri,
      fileName,
      byteSize: (await fileStore.getByteSize(uri)) ?? 0,
      exportedAt,
      includesPhotos,
      missingPhotos: await describePhotos(database, faults.missingPhotos),
      damagedPhotos: await describePhotos(database, faults.damagedPhotos),
    };
  } catch (error) {
    await fileStore.deleteFile(uri).catch(reportError);
    throw error;
  }
}
