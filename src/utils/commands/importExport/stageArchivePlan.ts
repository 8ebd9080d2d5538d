import { reportError } from '../../common/reportError';
import type { Photo } from '../../domain/photos/photo';
import type { ArchivePlan } from '../../importExport/archive/planning/planArchive';
import { repairCovers } from '../../importExport/archive/planning/repairCovers';
import {
  type ImportPlan,
  indexPlantNames,
  type PlannedRecord,
} from '../../importExport/importPlan';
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
  onPhotoStaged: () => Promise<void>,
): Promise<ImportPlan> {
  const plantNamesById = indexPlantNames(plan.plants);
  const photos: PlannedRecord<Photo>[] = [];
  const skippedRecords = [...plan.skippedRecords];

  for (const { record, fileName, rowNumber } of plan.photos) {
    try {
      photos.push({
        fileName,
        rowNumber,
        record: await stageArchivedPhoto(context, archiveHandle, record),
      });
    } catch (error) {
      if (!(error instanceof DamagedEntryError)) throw error;
      reportError(error);
      const value = plantNamesById.get(record.plantId) ?? null;
      skippedRecords.push({ fileName, rowNumber, reason: 'photoDamaged', value });
    }
    await onPhotoStaged();
  }
  return repairCovers({ ...plan, photos, skippedRecords });
}
