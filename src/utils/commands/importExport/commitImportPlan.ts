import { insertCareLogs } from '../../database/careLogQueries';
import { selectPlantIdsByOriginalId } from '../../database/importExportQueries';
import { insertPhotos } from '../../database/photoQueries';
import { insertPlants, selectRemainingCapacity } from '../../database/plantQueries';
import { upsertSettings } from '../../database/settingsQueries';
import type { PlantRecord } from '../../domain/plants/plant';
import { applyPlantLimit } from '../../importExport/excludePlants';
import type { ImportPlan, ImportResult } from '../../importExport/importPlan';
import { changeCollection } from '../changeCollection';
import type { CommandContext } from '../CommandContext';

/** Keeps `originalPlantId` unique, and detaches each plant whose parent will not exist. */
function resolvePlantReferences(
  plan: ImportPlan,
  existingIdsByOriginalId: Map<string, string>,
): PlantRecord[] {
  const plants = plan.plants.map(({ record }) => record);
  const plantIds = new Set([...existingIdsByOriginalId.values(), ...plants.map(({ id }) => id)]);
  return plants.map((plant) => {
    const { id, originalPlantId, parentPlantId } = plant;
    return {
      ...plant,
      originalPlantId: existingIdsByOriginalId.has(originalPlantId) ? id : originalPlantId,
      parentPlantId: parentPlantId !== null && plantIds.has(parentPlantId) ? parentPlantId : null,
    };
  });
}

/**
 * Adds the plan's records in one transaction, and skips the plants past the free limit. The files
 * of `fullPlan.photos` must be stored and listed in the deletion journal.
 */
export function commitImportPlan(
  context: CommandContext,
  fullPlan: ImportPlan,
): Promise<ImportResult> {
  return changeCollection(context, async ({ session }) => {
    const plan = applyPlantLimit(fullPlan, await selectRemainingCapacity(session));
    const existingIdsByOriginalId = await selectPlantIdsByOriginalId(session);
    const plants = resolvePlantReferences(plan, existingIdsByOriginalId);
    const careLogs = plan.careLogs.map(({ record }) => record);
    const photos = plan.photos.map(({ record }) => record);
    const settings = existingIdsByOriginalId.size === 0 ? plan.settings : undefined;

    await insertPlants(session, plants);
    await insertCareLogs(session, careLogs);
    await insertPhotos(session, photos);
    if (settings) {
      await upsertSettings(session, settings);
    }
    const { skippedRecords } = plan;
    const addedCounts = { plants: plants.length, careLogs: careLogs.length, photos: photos.length };
    return { plants, addedCounts, skippedRecords, areSettingsRestored: Boolean(settings) };
  });
}
