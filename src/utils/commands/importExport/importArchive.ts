import { createIdSequence } from '../../common/createIdSequence';
import { createProgressCounter, type TaskControl, yieldIfDue } from '../../common/taskControl';
import type { Session } from '../../database/Database';
import { insertPendingFileDeletions } from '../../database/queries/fileJournalQueries';
import {
  selectPlantsByOriginalId,
  selectSeedBatchesByOriginalId,
} from '../../database/queries/importExportQueries';
import { selectRemainingCapacity } from '../../database/queries/plantQueries';
import { selectWishes } from '../../database/queries/wishlistQueries';
import type { ImportTarget } from '../../importExport/archive/planning/filterImportPlan';
import {
  type ArchivePreview,
  type ArchiveReadingOptions,
  planArchive,
} from '../../importExport/archive/planning/planArchive';
import { resolveImport } from '../../importExport/archive/planning/resolveImport';
import type { ImportMode, ImportResult } from '../../importExport/importPlan';
import { readClock } from '../../services/Clock';
import { withReadHandle } from '../../services/fileHandles';
import type { CommandContext } from '../CommandContext';
import { deleteJournaledFiles } from '../photos/deleteJournaledFiles';
import { commitArchive } from './commitArchive';
import { stageArchivePlan } from './stageArchivePlan';

interface PreviewArchiveInput extends ArchiveReadingOptions {
  uri: string;
}

export interface ImportArchiveInput {
  uri: string;
  /** From `previewArchive` of the same `uri`. */
  preview: ArchivePreview;
  mode: ImportMode;
}

/** For progress: storing one photo takes about as long as inserting this many rows. */
const ROWS_PER_PHOTO_EQUIVALENT = 200;

export async function selectImportTarget(session: Session): Promise<ImportTarget> {
  return {
    plantsByOriginalId: await selectPlantsByOriginalId(session),
    seedBatchesByOriginalId: await selectSeedBatchesByOriginalId(session),
    wishlistItems: await selectWishes(session),
    remainingCapacity: await selectRemainingCapacity(session),
  };
}

/** Reads and validates the archive's rows, and writes nothing. */
export async function previewArchive(
  { clock, database, fileStore }: CommandContext,
  { uri, ...readingOptions }: PreviewArchiveInput,
  control: TaskControl = {},
): Promise<ArchivePreview> {
  const target = await database.runRead(selectImportTarget);
  const options = { ...readingOptions, ...readClock(clock), timeZone: clock.getTimeZone(), target };
  return withReadHandle(fileStore, uri, (handle) => planArchive(handle, options, control));
}

function countStreamedRecords({ recordCounts }: ArchivePreview): number {
  return recordCounts.careLogs + recordCounts.followUps;
}

/** Stages the photos, then commits the rows. A failure or cancellation adds no row and no file. */
export async function importArchive(
  context: CommandContext,
  { uri, preview, mode }: ImportArchiveInput,
  control: TaskControl = {},
): Promise<ImportResult> {
  const { database, fileStore } = context;
  const generateId = createIdSequence(context.generateId());
  const target = await database.runRead(selectImportTarget);
  const resolvedImport = await resolveImport({ preview, target, mode, generateId }, control);
  const { photos } = resolvedImport.plan;
  const totalRowCount = photos.length * ROWS_PER_PHOTO_EQUIVALENT + countStreamedRecords(preview);
  const reportRowProgress = createProgressCounter(control, totalRowCount);

  async function reportPhotoProgress(): Promise<void> {
    reportRowProgress(ROWS_PER_PHOTO_EQUIVALENT);
    await yieldIfDue(control);
  }

  const uncommittedFileNames = new Set(photos.map(({ record }) => record.fileName));
  await database.runTransaction((session) =>
    insertPendingFileDeletions(session, [...uncommittedFileNames]),
  );
  try {
    return await withReadHandle(fileStore, uri, async (archiveHandle) => {
      const plan = await stageArchivePlan(
        context,
        archiveHandle,
        resolvedImport.plan,
        reportPhotoProgress,
      );
      const stagedImport = { ...resolvedImport, plan, archiveHandle, reportRowProgress };
      const result = await commitArchive(context, stagedImport, control);
      plan.photos.forEach(({ record }) => uncommittedFileNames.delete(record.fileName));
      return result;
    });
  } finally {
    await deleteJournaledFiles(context, [...uncommittedFileNames]);
  }
}
