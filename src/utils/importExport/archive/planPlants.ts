import { z } from 'zod';

import { createPlantRecord, type PlantRecord } from '../../domain/plants/plant';
import type { PlannedRecord } from '../importPlan';
import { breakParentCycles } from './breakParentCycles';
import { createPlantFieldsParser } from './parsePlantFields';
import { type CellReader, type PlanningContext, planRows, rejectRow } from './planRows';
import type { ArchiveTable } from './readTable';
import type { PlantColumn } from './tableFormat';

/** Keyed by the `id` cell of `plants.csv`. `null` marks a row that was rejected. */
export type PlantsByArchiveId = ReadonlyMap<string, PlantRecord | null>;

export interface PlannedPlants {
  /** Each `coverPhotoId` is still the archive's id. */
  plants: PlannedRecord<PlantRecord>[];
  plantsByArchiveId: PlantsByArchiveId;
}

export async function planPlants(
  table: ArchiveTable<PlantColumn>,
  context: PlanningContext,
): Promise<PlannedPlants> {
  const parsePlantFields = createPlantFieldsParser(context);
  const plantsByArchiveId = new Map<string, PlantRecord | null>();
  const originalPlantIds = new Set<string>();

  // An id such as "1" is unique within its own file only, so it cannot identify a plant.
  function claimOriginalPlantId(readCell: CellReader<PlantColumn>, newId: string): string {
    const globalId = z.regexes.guid.test(readCell('id')) ? readCell('id') : '';
    const candidateIds = [readCell('originalPlantId'), globalId];
    const originalPlantId = candidateIds.find((id) => id && !originalPlantIds.has(id)) ?? newId;
    originalPlantIds.add(originalPlantId);
    return originalPlantId;
  }

  const plants = await planRows<PlantColumn, PlantRecord>(table, context, (readCell) => {
    const archiveId = readCell('id');
    if (archiveId === '' || plantsByArchiveId.get(archiveId)) {
      return rejectRow('plantIdInvalid', readCell('name'));
    }
    const fields = parsePlantFields(readCell);
    if ('reason' in fields) {
      plantsByArchiveId.set(archiveId, null);
      return fields;
    }
    const createdAt = context.parseTimestamp(readCell('createdAt')) ?? context.now;
    const plant = createPlantRecord(context.generateId(), fields, createdAt);
    plant.originalPlantId = claimOriginalPlantId(readCell, plant.id);
    plant.parentPlantId = readCell('parentPlantId');
    plant.coverPhotoId = readCell('coverPhotoId');
    plant.updatedAt = context.parseTimestamp(readCell('updatedAt')) ?? createdAt;
    plantsByArchiveId.set(archiveId, plant);
    return plant;
  });

  // A parent can follow its child in the file, so parents are remapped in a second pass.
  const records = plants.map(({ record }) => record);
  for (const record of records) {
    record.parentPlantId = plantsByArchiveId.get(record.parentPlantId ?? '')?.id ?? null;
  }
  breakParentCycles(records);
  return { plants, plantsByArchiveId };
}
