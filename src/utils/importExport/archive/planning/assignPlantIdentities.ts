import CRC32 from 'crc-32';
import { z } from 'zod';

import { forEachInBatches } from '../../../common/forEachInBatches';
import type { TaskControl } from '../../../common/taskControl';
import { getFullName, type PlantRecord } from '../../../domain/plants/plant';
import type { ImportTarget } from './filterImportPlan';

type PlantPredicate = (plant: PlantRecord) => boolean;

function hasUuid({ id }: PlantRecord): boolean {
  return z.regexes.guid.test(id);
}

function hashText(text: string): string {
  return (CRC32.str(text) >>> 0).toString(16);
}

/**
 * Gives a row the same identity in every import. An id such as "1" is unique within its own file
 * only, so it identifies a plant together with the name and the accession number.
 */
function deriveIdentity(plant: PlantRecord): string {
  if (hasUuid(plant)) return plant.id;
  const { id, name, variety, accessionNumber } = plant;
  return `row-${hashText(id)}-${hashText(JSON.stringify([name, variety, accessionNumber]))}`;
}

/** Returns what distinguishes an exported row from a copy of it, the most reliable test first. */
function listOriginalRowPredicates(
  { plantsByOriginalId }: ImportTarget,
  ownerIds: ReadonlySet<string>,
): PlantPredicate[] {
  return [
    ({ id, originalPlantId }) => id === originalPlantId,
    ({ id, originalPlantId }) => id === plantsByOriginalId.get(originalPlantId)?.id,
    hasUuid,
    (plant) => {
      const existingPlant = plantsByOriginalId.get(plant.originalPlantId);
      return existingPlant !== undefined && getFullName(existingPlant) === getFullName(plant);
    },
    ({ id }) => ownerIds.has(id),
  ];
}

/**
 * Makes each `originalPlantId` unique and not empty, in place. A row that was copied in a
 * spreadsheet app repeats that of its original, which keeps it wherever the two rows are.
 */
export async function assignPlantIdentities(
  plants: PlantRecord[],
  target: ImportTarget,
  ownerIds: ReadonlySet<string>,
  { signal }: TaskControl,
): Promise<void> {
  const originalRowPredicates = listOriginalRowPredicates(target, ownerIds);
  const plantsByIdentity = new Map<string, PlantRecord>();

  function hasHigherPrecedence(plant: PlantRecord, otherPlant: PlantRecord): boolean {
    return originalRowPredicates.find((test) => test(plant) !== test(otherPlant))?.(plant) ?? false;
  }

  await forEachInBatches(plants, { signal }, (plant) => {
    if (plant.originalPlantId === '') return;
    const earlierPlant = plantsByIdentity.get(plant.originalPlantId);
    if (!earlierPlant || hasHigherPrecedence(plant, earlierPlant)) {
      plantsByIdentity.set(plant.originalPlantId, plant);
    }
  });
  await forEachInBatches(plants, { signal }, (plant) => {
    if (plantsByIdentity.get(plant.originalPlantId) === plant) return;
    let identity = deriveIdentity(plant);
    while (plantsByIdentity.has(identity)) identity += '-copy';
    plant.originalPlantId = identity;
    plantsByIdentity.set(identity, plant);
  });
}
