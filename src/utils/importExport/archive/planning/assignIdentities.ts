import CRC32 from 'crc-32';
import { z } from 'zod';

import { forEachInBatches } from '../../../common/forEachInBatches';
import type { TaskControl } from '../../../common/taskControl';
import { getFullName, type PlantRecord } from '../../../domain/plants/plant';
import type { SeedBatch } from '../../../domain/seeds/seedBatch';
import type { ImportTarget } from './filterImportPlan';

interface IdentityRules<Row, Key> {
  identityKey: Key;
  /** An id such as "1" is unique within its own file only, so these values complete it. */
  listIdentifyingValues: (record: Row) => unknown[];
  /** What distinguishes an exported row from a copy of it, the most reliable test first. */
  originalRowPredicates: ((record: Row) => boolean)[];
}

function hasUuid({ id }: { id: string }): boolean {
  return z.regexes.guid.test(id);
}

function hashText(text: string): string {
  return (CRC32.str(text) >>> 0).toString(16);
}

/**
 * Makes each identity unique and not empty, in place. A row that was copied in a spreadsheet app
 * repeats that of its original, which keeps it wherever the two rows are.
 */
async function assignIdentities<Key extends string, Row extends Record<Key | 'id', string>>(
  records: Row[],
  { identityKey, listIdentifyingValues, originalRowPredicates }: IdentityRules<Row, Key>,
  { signal }: TaskControl,
): Promise<void> {
  const recordsByIdentity = new Map<string, Row>();

  function hasHigherPrecedence(record: Row, otherRecord: Row): boolean {
    const decidingTest = originalRowPredicates.find((test) => test(record) !== test(otherRecord));
    return decidingTest?.(record) ?? false;
  }

  /** Gives a row the same identity in every import. */
  function deriveIdentity(record: Row): string {
    if (hasUuid(record)) return record.id;
    return `row-${hashText(record.id)}-${hashText(JSON.stringify(listIdentifyingValues(record)))}`;
  }

  await forEachInBatches(records, { signal }, (record) => {
    const identity = record[identityKey];
    if (identity === '') return;
    const earlierRecord = recordsByIdentity.get(identity);
    if (!earlierRecord || hasHigherPrecedence(record, earlierRecord)) {
      recordsByIdentity.set(identity, record);
    }
  });
  await forEachInBatches(records, { signal }, (record) => {
    if (recordsByIdentity.get(record[identityKey]) === record) return;
    let identity = deriveIdentity(record);
    while (recordsByIdentity.has(identity)) identity += '-copy';
    Object.assign(record, { [identityKey]: identity });
    recordsByIdentity.set(identity, record);
  });
}

export function assignPlantIdentities(
  plants: PlantRecord[],
  { plantsByOriginalId }: ImportTarget,
  ownerIds: ReadonlySet<string>,
  control: TaskControl,
): Promise<void> {
  const rules: IdentityRules<PlantRecord, 'originalPlantId'> = {
    identityKey: 'originalPlantId',
    listIdentifyingValues: ({ name, variety, accessionNumber }) => [name, variety, accessionNumber],
    originalRowPredicates: [
      ({ id, originalPlantId }) => id === originalPlantId,
      ({ id, originalPlantId }) => id === plantsByOriginalId.get(originalPlantId)?.id,
      hasUuid,
      (plant) => {
        const existingPlant = plantsByOriginalId.get(plant.originalPlantId);
        return existingPlant !== undefined && getFullName(existingPlant) === getFullName(plant);
      },
      ({ id }) => ownerIds.has(id),
    ],
  };
  return assignIdentities(plants, rules, control);
}

export function assignSeedBatchIdentities(
  seedBatches: SeedBatch[],
  { seedBatchesByOriginalId: existingBatches }: ImportTarget,
  control: TaskControl,
): Promise<void> {
  const rules: IdentityRules<SeedBatch, 'originalSeedBatchId'> = {
    identityKey: 'originalSeedBatchId',
    listIdentifyingValues: ({ name }) => [name],
    originalRowPredicates: [
      ({ id, originalSeedBatchId }) => id === originalSeedBatchId,
      ({ id, originalSeedBatchId }) => id === existingBatches.get(originalSeedBatchId)?.id,
      hasUuid,
      ({ name, originalSeedBatchId }) => name === existingBatches.get(originalSeedBatchId)?.name,
    ],
  };
  return assignIdentities(seedBatches, rules, control);
}
