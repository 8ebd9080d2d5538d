import { createProgressCounter, type TaskControl } from '../../common/taskControl';
import type { Photo } from '../../domain/photos/photo';
import { getFullName } from '../../domain/plants/plant';
import type { ArchivePlan } from '../../importExport/archive/planArchive';
import { repairCovers } from '../../importExport/archive/repairCovers';
import type { ImportPlan, PlannedRecord } from '../../importExport/importPlan';
import { DamagedEntryError } from '../../importExport/zip/zipEntry';
import type { ReadHandle } from '../../services/FileStore';
import type { CommandContext } from '../CommandContext';
import { stageArchivedPhoto } from './stageArchivedPhoto';

/**
 * Stores the file of each photo, skips the damaged ones, and returns a plan that is ready to commit.
 * The caller lists the file names in the deletion journal first.
 */
export async function stageArchivePlan(
  context: CommandContext,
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
      photos.push({
        ...location,
        record: await stageArchivedPhoto(context, archiveHandle, record),
      });
    } catch (error) {
      if (!(error instanceof DamagedEntryError)) throw error;
      const value = plantNamesById.get(record.plantId) ?? null;
      skippedRecords.push({ ...location, reason: 'photoDamaged', value });
    }
    countPhotos(1);
  }
  return repairCovers({ ...plan, photos, skippedRecords });
}
