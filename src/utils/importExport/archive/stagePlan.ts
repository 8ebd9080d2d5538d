import type { Photo } from '../../domain/photo';
import { getFullName } from '../../domain/plant';
import type { ReadHandle } from '../../services/FileStore';
import type { ImportPlan, PlannedRecord } from '../importPlan';
import { createProgressCounter, type TaskControl } from '../taskControl';
import type { ArchivePlan } from './planArchive';
import { repairCovers } from './repairCovers';
import { stagePhoto, type StagingServices } from './stagePhoto';
import { DamagedEntryError } from './zipEntry';

/**
 * Stores the file of each photo, skips the damaged ones, and returns a plan that is ready to commit.
 * The caller lists the file names in the deletion journal first.
 */
export async function stagePlan(
  services: StagingServices,
  archiveHandle: ReadHandle,
  plan: ArchivePlan,
  control: TaskControl,
): Promise<ImportPlan> {
  const plantNamesById = new Map(plan.plants.map(({ record }) => [record.id, getFullName(record)]));
  const countPhotos = createProgressCounter(control, plan.photos.length);
  const photos: PlannedRecord<Photo>[] = [];
  const skippedRecords = [...plan.skippedRecords];

  for (const { record, ...location } of plan.photos) {
    try {
      photos.push({ ...location, record: await stagePhoto(services, archiveHandle, record) });
    } catch (error) {
      if (!(error instanceof DamagedEntryError)) throw error;
      const value = plantNamesById.get(record.plantId) ?? null;
      skippedRecords.push({ ...location, reason: 'photoDamaged', value });
    }
    countPhotos(1);
  }
  return repairCovers({ ...plan, photos, skippedRecords });
}
