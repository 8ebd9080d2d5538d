import { type TaskControl, throwIfCancelled } from '../../common/taskControl';
import type { Session } from '../../database/Database';
import { insertPendingFileDeletions } from '../../database/fileJournalQueries';
import { selectPlantIdsByOriginalId } from '../../database/importExportQueries';
import { selectRemainingCapacity } from '../../database/plantQueries';
import { type ImportTarget, narrowPlan } from '../../importExport/archive/narrowPlan';
import {
  type ArchivePlan,
  type ArchivePreview,
  type ArchiveReadingOptions,
  planArchive,
} from '../../importExport/archive/planArchive';
import { readArchive } from '../../importExport/archive/readArchive';
import type { ImportMode, ImportResult } from '../../importExport/importPlan';
import { readClock } from '../../services/Clock';
import { withReadHandle } from '../../services/fileHandles';
import type { CommandContext } from '../CommandContext';
import { deleteJournaledFiles } from '../photos/deleteJournaledFiles';
import { commitImportPlan } from './commitImportPlan';
import { stageArchivePlan } from './stageArchivePlan';

export interface PreviewArchiveInput extends ArchiveReadingOptions {
  uri: string;
}

export interface ImportArchiveInput {
  uri: string;
  /** From `previewArchive` of the same `uri`. */
  plan: ArchivePlan;
  mode: ImportMode;
}

export async function selectImportTarget(session: Session): Promise<ImportTarget> {
  return {
    plantIdsByOriginalId: await selectPlantIdsByOriginalId(session),
    remainingCapacity: await selectRemainingCapacity(session),
  };
}

/** Reads and validates the archive's rows, and writes nothing. */
export async function previewArchive(
  { clock, fileStore, generateId }: CommandContext,
  { uri, ...readingOptions }: PreviewArchiveInput,
  control: TaskControl = {},
): Promise<ArchivePreview> {
  const contents = await withReadHandle(fileStore, uri, (handle) =>
    readArchive(handle, readingOptions.legacyEncoding),
  );
  const timeZone = clock.getTimeZone();
  const options = { ...readingOptions, ...readClock(clock), timeZone, generateId };
  return planArchive(contents, options, control);
}

/** Stages the photos, then commits the rows. A failure or cancellation adds no row and no file. */
export async function importArchive(
  context: CommandContext,
  input: ImportArchiveInput,
  control: TaskControl = {},
): Promise<ImportResult> {
  const { database, fileStore } = context;
  const plan = narrowPlan(input.plan, await database.runRead(selectImportTarget), input.mode);
  const uncommittedFileNames = new Set(plan.photos.map(({ record }) => record.fileName));
  await database.runTransaction((session) =>
    insertPendingFileDeletions(session, [...uncommittedFileNames]),
  );
  try {
    const stagedPlan = await withReadHandle(fileStore, input.uri, (handle) =>
      stageArchivePlan(context, handle, plan, control),
    );
    control.onProgress?.(1);
    throwIfCancelled(control);
    const result = await commitImportPlan(context, stagedPlan);
    stagedPlan.photos.forEach(({ record }) => uncommittedFileNames.delete(record.fileName));
    return result;
  } finally {
    await deleteJournaledFiles(context, [...uncommittedFileNames]);
  }
}
