import { createHash, randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import CRC32 from 'crc-32';
import type { CommandContext } from '../src/utils/commands/CommandContext';
import { exportArchive } from '../src/utils/commands/exportArchive';
import { importArchive, previewArchive } from '../src/utils/commands/importArchive';
import { selectPendingFileDeletions } from '../src/utils/database/fileJournalQueries';
import {
  type CollectionSnapshot,
  selectCollectionSnapshot,
} from '../src/utils/database/importExportQueries';
import { insertPhotos } from '../src/utils/database/photoQueries';
import { requirePlant, updatePlants } from '../src/utils/database/plantQueries';
import { getPhotoFileName, type Photo } from '../src/utils/domain/photo';
import type { ImportMode } from '../src/utils/importExport/archive/narrowPlan';
import type { ArchiveReadingOptions } from '../src/utils/importExport/archive/planArchive';
import type { ImportResult } from '../src/utils/importExport/importPlan';
import type { TaskControl } from '../src/utils/importExport/taskControl';
import { toFilePath } from './NodeFileStore';
import { createJpegBytes } from './zipFixtures';

export interface ImportOptions extends Partial<ArchiveReadingOptions> {
  mode?: ImportMode;
  control?: TaskControl;
}

const READING_OPTIONS: ArchiveReadingOptions = {
  defaultCurrency: 'EUR',
  localeDateOrder: 'dayFirst',
};

/** Stores a photo's file and row. A plant's first photo becomes its cover. */
export async function seedStoredPhoto(
  { database, fileStore }: CommandContext,
  plantId: string,
  { bytes = createJpegBytes(), ...overrides }: Partial<Photo> & { bytes?: Uint8Array } = {},
): Promise<Photo> {
  const id = randomUUID();
  const photo: Photo = {
    id,
    plantId,
    fileName: getPhotoFileName(id),
    takenAt: '2027-03-04',
    addedAt: '2027-03-04T09:00:00.000Z',
    byteSize: bytes.length,
    crc32: CRC32.buf(bytes) >>> 0,
    md5: createHash('md5').update(bytes).digest('hex'),
    ...overrides,
  };
  writeFileSync(toFilePath(fileStore.getFileUri('photos', photo.fileName)), bytes);
  await database.transaction(async (session) => {
    const { coverPhotoId } = await requirePlant(session, plantId);
    await insertPhotos(session, [photo]);
    await updatePlants(session, [{ id: plantId, coverPhotoId: coverPhotoId ?? id }]);
  });
  return photo;
}

export function readFileBytes(uri: string): Uint8Array {
  return new Uint8Array(readFileSync(toFilePath(uri)));
}

export function readSnapshot({ database }: CommandContext): Promise<CollectionSnapshot> {
  return database.read(selectCollectionSnapshot);
}

export async function exportToBytes(
  context: CommandContext,
  includesPhotos = true,
): Promise<Uint8Array> {
  const { uri } = await exportArchive(context, { includesPhotos });
  const bytes = readFileBytes(uri);
  await context.fileStore.deleteFile(uri);
  return bytes;
}

/** Previews the archive and imports it. */
export async function importFromUri(
  context: CommandContext,
  uri: string,
  { mode = 'all', control, ...readingOptions }: ImportOptions = {},
): Promise<ImportResult> {
  const { plan } = await previewArchive(context, { uri, ...READING_OPTIONS, ...readingOptions });
  return importArchive(context, { uri, plan, mode }, control);
}

/** Runs `task` with `bytes` in a temporary file. */
export function withTemporaryFile<Result>(
  { fileStore }: CommandContext,
  bytes: Uint8Array,
  task: (uri: string) => Promise<Result>,
): Promise<Result> {
  const uri = fileStore.getFileUri('temporary', randomUUID());
  writeFileSync(toFilePath(uri), bytes);
  return task(uri).finally(() => fileStore.deleteFile(uri));
}

export function importFromBytes(
  context: CommandContext,
  bytes: Uint8Array,
  options?: ImportOptions,
): Promise<ImportResult> {
  return withTemporaryFile(context, bytes, (uri) => importFromUri(context, uri, options));
}

/** Returns every field and photo byte, with each id replaced by the index of its record. */
export async function describeCollection(context: CommandContext) {
  const { plants, careLogs, photos } = await readSnapshot(context);
  const getPlantIndex = (plantId: string | null) => plants.findIndex(({ id }) => id === plantId);
  return {
    plants: plants.map(({ id, parentPlantId, coverPhotoId, ...fields }) => ({
      ...fields,
      coverFileName: undefined,
      parentIndex: getPlantIndex(parentPlantId),
      coverIndex: photos.findIndex((photo) => photo.id === coverPhotoId),
    })),
    careLogs: careLogs.map(({ id, plantId, ...fields }) => ({
      ...fields,
      plantIndex: getPlantIndex(plantId),
    })),
    photos: photos.map(({ id, plantId, fileName, ...fields }) => ({
      ...fields,
      plantIndex: getPlantIndex(plantId),
      sha256: createHash('sha256')
        .update(readFileBytes(context.fileStore.getFileUri('photos', fileName)))
        .digest('hex'),
    })),
  };
}

/** Returns every row, journal entry and file name, to show that a failure changed nothing. */
export async function readStoredState(context: CommandContext) {
  const { database, fileStore } = context;
  return {
    ...(await readSnapshot(context)),
    journaledFileNames: await database.read(selectPendingFileDeletions),
    photoFileNames: (await fileStore.listFileNames('photos')).sort(),
    temporaryFileNames: await fileStore.listFileNames('temporary'),
  };
}
