import { readdirSync } from 'node:fs';

import {
  exportToBytes,
  importFromBytes,
  READING_OPTIONS,
  readStoredState,
  withTemporaryFile,
} from '../../../../test/fixtures/archiveFixtures';
import {
  createArchive,
  createJpegBytes,
  readArchiveFixture,
} from '../../../../test/fixtures/zipFixtures';
import { createTestContext, createTestServices } from '../../../../test/helpers/createTestContext';
import { interceptSql } from '../../../../test/helpers/interceptSql';
import { TaskCancelledError } from '../../common/taskControl';
import { importArchive, previewArchive } from './importArchive';

const OWN_ARCHIVE = readArchiveFixture('format-1.zip');
const FOREIGN_ARCHIVE = createArchive({
  'photos.csv': 'id,plantId\nf1,p1',
  'photos/f1.jpg': createJpegBytes(),
});
const SQL_WRITE_PATTERN = /^\s*(insert|update|delete|commit)/i;

/** Returns a collection with data. `failSqlWrite(n)` fails the statement after `n` more writes. */
async function createCollection() {
  let remainingWriteCount = Infinity;
  let failureCount = 1;
  const services = interceptSql(createTestServices(), (sql) => {
    if (SQL_WRITE_PATTERN.test(sql) && remainingWriteCount-- <= 0 && failureCount-- > 0) {
      throw new Error('database or disk is full');
    }
  });
  const context = await createTestContext(services);
  await importFromBytes(context, OWN_ARCHIVE);
  return {
    context,
    readState: async () => ({
      ...(await readStoredState(context)),
      cacheFileNames: [...readdirSync(services.cacheDirectory)],
    }),
    failSqlWrite: (writeIndex: number, consecutiveFailureCount = 1) => {
      remainingWriteCount = writeIndex;
      failureCount = consecutiveFailureCount;
    },
    failFileWrite: (writeIndex: number) =>
      (context.fileStore.failingWriteIndex = context.fileStore.writeCount + writeIndex),
  };
}

it.each([
  ['file write of an export', 'failFileWrite', (context) => exportToBytes(context)],
  ['file write of an import', 'failFileWrite', (context) => importFromBytes(context, OWN_ARCHIVE)],
  [
    'file write of an import that re-encodes',
    'failFileWrite',
    (context) => importFromBytes(context, FOREIGN_ARCHIVE),
  ],
  [
    'database write of an import',
    'failSqlWrite',
    (context) => importFromBytes(context, OWN_ARCHIVE),
  ],
])('changes nothing when any one %s fails', async (_description, injectorName, runTask) => {
  const collection = await createCollection();
  const initialState = await collection.readState();
  let writeIndex = 0;

  for (; ; writeIndex += 1) {
    collection[injectorName](writeIndex);
    const [outcome] = await Promise.allSettled([runTask(collection.context)]);
    if (outcome.status === 'fulfilled') break;
    expect(outcome.reason).toMatchObject({ code: 'storageFull' });
    expect(await collection.readState()).toEqual(initialState);
  }

  expect(writeIndex).toBeGreaterThanOrEqual(4);
});

it.each([0.33, 0.66, 1])(
  'changes nothing when an import is cancelled at fraction %d',
  async (cancelFraction) => {
    const { context, readState } = await createCollection();
    const initialState = await readState();
    const controller = new AbortController();
    const control = {
      signal: controller.signal,
      onProgress: (progressFraction: number) =>
        progressFraction >= cancelFraction && controller.abort(),
    };

    await expect(importFromBytes(context, OWN_ARCHIVE, { control })).rejects.toThrow(
      TaskCancelledError,
    );

    expect(await readState()).toEqual(initialState);
  },
);

it('can be retried after a full disk that also prevented the cleanup of the journal', async () => {
  const { context, failSqlWrite } = await createCollection();

  const { addedCounts } = await withTemporaryFile(context, OWN_ARCHIVE, async (uri) => {
    const input = {
      uri,
      preview: await previewArchive(context, { uri, ...READING_OPTIONS }),
      mode: 'all',
    };
    failSqlWrite(2, Infinity);
    await expect(importArchive(context, input)).rejects.toMatchObject({ code: 'storageFull' });
    failSqlWrite(Infinity);
    return importArchive(context, input);
  });

  expect(addedCounts).toMatchObject({ plants: 4, careLogs: 6, photos: 3 });
});
