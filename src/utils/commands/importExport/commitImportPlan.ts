import { forEachInBatches } from '../../common/forEachInBatches';
import { splitIntoChunks } from '../../common/splitIntoChunks';
import { type TaskControl, throwIfCancelled } from '../../common/taskControl';
import type { DatabaseTask, Session } from '../../database/Database';
import { insertCareLogs } from '../../database/queries/careLogQueries';
import { isCollectionEmpty } from '../../database/queries/importExportQueries';
import { insertPhotos } from '../../database/queries/photoQueries';
import { insertPlants, selectRemainingCapacity } from '../../database/queries/plantQueries';
import { insertSeedBatches } from '../../database/queries/seedBatchQueries';
import { selectSettings, upsertSettings } from '../../database/queries/settingsQueries';
import { insertWishes } from '../../database/queries/wishlistQueries';
import { createRecordCounts, hasRecords } from '../../importExport/archive/format/archiveTables';
import { applyPlantLimit } from '../../importExport/excludeRecords';
import type { ImportPlan, ImportResult } from '../../importExport/importPlan';
import { readClock } from '../../services/Clock';
import { recordUnexportedChange } from '../changeCollection';
import type { CommandContext } from '../CommandContext';

const RECORDS_PER_INSERTION = 1000;

/**
 * Like `changeCollection`, but an import that adds no record is not an unexported change. A
 * cancellation rolls the transaction back.
 */
export function runImportTransaction(
  { clock, database }: CommandContext,
  control: TaskControl,
  insertRecords: (session: Session) => Promise<ImportResult>,
): Promise<ImportResult> {
  return database.runTransaction(async (session) => {
    const result = await insertRecords(session);
    if (hasRecords(result.addedCounts)) {
      await recordUnexportedChange(session, await selectSettings(session), readClock(clock).now);
    }
    control.onProgress?.(1);
    throwIfCancelled(control);
    return result;
  });
}

function listInsertions<Row>(
  records: Row[],
  insertRecords: (session: Session, records: Row[]) => Promise<void>,
): DatabaseTask<void>[] {
  return splitIntoChunks(records, RECORDS_PER_INSERTION).map(
    (chunk) => (session) => insertRecords(session, chunk),
  );
}

/** The files of `plan.photos` must be stored and listed in the deletion journal. */
export async function insertImportPlan(
  session: Session,
  plan: ImportPlan,
  control: TaskControl,
): Promise<ImportResult> {
  const plants = plan.plants.map(({ record }) => record);
  const careLogs = plan.careLogs.map(({ record }) => record);
  const photos = plan.photos.map(({ record }) => record);
  const seedBatches = plan.seedBatches.map(({ record }) => record);
  const wishlistItems = plan.wishlistItems.map(({ record }) => record);
  const settings = (await isCollectionEmpty(session)) ? plan.settings : undefined;

  const insertions = [
    ...listInsertions(plants, insertPlants),
    ...listInsertions(careLogs, insertCareLogs),
    ...listInsertions(photos, insertPhotos),
    ...listInsertions(seedBatches, insertSeedBatches),
    ...listInsertions(wishlistItems, insertWishes),
  ];
  await forEachInBatches(insertions, control, (runInsertion) => runInsertion(session));
  if (settings) await upsertSettings(session, settings);
  return {
    plants,
    addedCounts: {
      ...createRecordCounts(),
      plants: plants.length,
      careLogs: careLogs.length,
      photos: photos.length,
      seedBatches: seedBatches.length,
      wishlistItems: wishlistItems.length,
    },
    skippedRecords: plan.skippedRecords,
    areSettingsRestored: Boolean(settings),
    unlinkedPlantCount: 0,
    relinkedPlantCount: 0,
    missingBreedingLinkCount: 0,
    restoredBreedingLinkCount: 0,
  };
}

/** Adds the plan's records in one transaction, and skips the plants past the free limit. */
export function commitImportPlan(
  context: CommandContext,
  plan: ImportPlan,
  control: TaskControl = {},
): Promise<ImportResult> {
  return runImportTransaction(context, control, async (session) =>
    insertImportPlan(
      session,
      applyPlantLimit(plan, await selectRemainingCapacity(session)),
      control,
    ),
  );
}
