import fc from 'fast-check';
import { unzipSync } from 'fflate';
import { importSpreadsheet } from '../../../../scripts/importSpreadsheet';
import {
  describeCollection,
  exportToBytes,
  importFromBytes,
  readStoredState,
  withTemporaryFile,
} from '../../../../test/fixtures/archiveFixtures';
import { seedCollection } from '../../../../test/fixtures/recordFixtures';
import {
  createWorkbookBytes,
  readSpreadsheetFixture,
} from '../../../../test/fixtures/spreadsheetFixtures';
import { createZip, readArchiveFixture } from '../../../../test/fixtures/zipFixtures';
import { createTestContext } from '../../../../test/helpers/createTestContext';
import { ImportRefusalError } from '../../importExport/ImportRefusalError';

const RUN_COUNT = 20;

const ARCHIVE = new Uint8Array(readArchiveFixture('format-1.zip'));
const WORKBOOK = createWorkbookBytes({
  Plants: [
    ['Name', 'Price', 'Purchase date', 'Last watered'],
    ['Aloe vera', 6.5, '2026-05-17', '2027-07-01'],
    ['Lithops lesliei', 4, '2025-03-28', null],
  ],
});

const arbitraryByte = fc.oneof(
  fc.constantFrom(0, 0xff, ...Buffer.from('",;\n\r\t<9')),
  fc.nat(255),
);

/** Replaces bytes at a relative position. Equal lengths keep the offsets of a ZIP file valid. */
const arbitraryEdit = fc.record({
  position: fc.noBias(fc.nat(9999)).map((value) => value / 10_000),
  insertedBytes: fc.array(arbitraryByte, { maxLength: 4 }),
  removedByteCount: fc.oneof(
    { arbitrary: fc.constant(null), weight: 5 },
    fc.constantFrom(0, 1, 40, Infinity),
  ),
});

function applyEdit(bytes: Uint8Array, { position, insertedBytes, removedByteCount }): Uint8Array {
  const startOffset = Math.floor(position * bytes.length);
  const endOffset = startOffset + (removedByteCount ?? insertedBytes.length);
  const parts = [
    bytes.subarray(0, startOffset),
    Buffer.from(insertedBytes),
    bytes.subarray(endOffset),
  ];
  return new Uint8Array(Buffer.concat(parts));
}

function mutateBytes(bytes: Uint8Array) {
  return fc
    .array(arbitraryEdit, { minLength: 1, maxLength: 4 })
    .map((edits) => edits.reduce(applyEdit, bytes));
}

/** Mutates one entry and zips the file again, so that the damage passes the CRC-32 check. */
function mutateEntry(zipBytes: Uint8Array) {
  const entries = unzipSync(zipBytes);
  return fc
    .constantFrom(...Object.keys(entries))
    .chain((name) =>
      mutateBytes(entries[name]).map((bytes) => createZip({ ...entries, [name]: bytes })),
    );
}

function importSpreadsheetBytes(context, bytes: Uint8Array) {
  return withTemporaryFile(context, bytes, (uri) =>
    importSpreadsheet(context, { uri, fileName: 'plants' }, { locale: 'en-GB', currency: 'EUR' }),
  );
}

/** The collection has gained the records of `result`, and has one file for each photo. */
function expectConsistentImport(previousState, state, { plants, addedCounts }) {
  expect(state.plants.slice(previousState.plants.length)).toMatchObject(plants);
  expect(state.careLogs).toHaveLength(previousState.careLogs.length + addedCounts.careLogs);
  expect(state.photos).toHaveLength(previousState.photos.length + addedCounts.photos);
  expect(state).toMatchObject({
    photoFileNames: state.photos.map(({ fileName }) => fileName).sort(),
    journaledFileNames: [],
    temporaryFileNames: [],
  });
}

async function expectRestorableCollection(context) {
  const restoredContext = await createUnlockedContext();
  await importFromBytes(restoredContext, await exportToBytes(context));
  expect(await describeCollection(restoredContext)).toEqual(await describeCollection(context));
}

async function createUnlockedContext() {
  const context = await createTestContext();
  await seedCollection(context.database, { isUnlocked: true });
  return context;
}

it.each([
  ['an archive', mutateBytes(ARCHIVE), importFromBytes],
  ['a deflated archive', mutateBytes(createZip(unzipSync(ARCHIVE))), importFromBytes],
  ['an archive entry', mutateEntry(ARCHIVE), importFromBytes],
  [
    'a CSV file',
    mutateBytes(readSpreadsheetFixture('german-windows-1252.csv')),
    importSpreadsheetBytes,
  ],
  [
    'a TSV file',
    mutateBytes(readSpreadsheetFixture('intervals-utf-16.tsv')),
    importSpreadsheetBytes,
  ],
  ['a workbook', mutateBytes(WORKBOOK), importSpreadsheetBytes],
  ['a workbook entry', mutateEntry(WORKBOOK), importSpreadsheetBytes],
])(
  'imports some mutations of %s consistently, and refuses the others without a change',
  async (_description, arbitraryFile, importBytes) => {
    const context = await createUnlockedContext();
    let state = await readStoredState(context);

    await fc.assert(
      fc.asyncProperty(arbitraryFile, async (bytes) => {
        const previousState = state;
        const [outcome] = await Promise.allSettled([importBytes(context, bytes)]);
        state = await readStoredState(context);

        if (outcome.status === 'fulfilled') {
          expectConsistentImport(previousState, state, outcome.value);
        } else {
          expect(outcome.reason).toBeInstanceOf(ImportRefusalError);
          expect(state).toEqual(previousState);
        }
      }),
      { numRuns: RUN_COUNT, endOnFailure: true },
    );

    expect(state.plants).not.toHaveLength(0);
    await expectRestorableCollection(context);
  },
);
