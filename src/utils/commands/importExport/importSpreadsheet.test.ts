import {
  type CollectionSeed,
  createPlantFixture,
  createPlantFixtures,
  seedCollection,
} from '../../../../test/fixtures/recordFixtures';
import { createTestContext } from '../../../../test/helpers/createTestContext';
import { TaskCancelledError } from '../../common/taskControl';
import { countPlants } from '../../database/plantQueries';
import { proposeMapping } from '../../importExport/spreadsheet/mapping/proposeMapping';
import { readTextSheet } from '../../importExport/spreadsheet/files/readTextSheet';
import { importSheet, type ImportSheetInput, previewSheet } from './importSpreadsheet';

function createInput(names: string[]): ImportSheetInput {
  const sheet = readTextSheet(names.join('\n'));
  return {
    fileName: 'plants.csv',
    sheet,
    mapping: proposeMapping(sheet),
    dateOrder: 'dayFirst',
    defaultCurrency: 'EUR',
    mode: 'all',
  };
}

async function createSeededContext(seed: CollectionSeed) {
  const context = await createTestContext();
  await seedCollection(context.database, seed);
  return context;
}

it('counts a synonym as already owned', async () => {
  const context = await createSeededContext({
    plants: [createPlantFixture({ name: 'Haworthiopsis attenuata' })],
  });
  const { ownedPlants } = await previewSheet(
    context,
    createInput(['Aloe vera', 'Haworthia attenuata']),
  );
  expect(ownedPlants).toMatchObject([{ rowNumber: 2 }]);
});

it('does not count the replacement of a dead plant as already owned', async () => {
  const context = await createSeededContext({
    plants: [createPlantFixture({ name: 'Aloe vera', status: 'dead' })],
  });
  expect((await previewSheet(context, createInput(['Aloe vera']))).ownedPlants).toEqual([]);
});

it('skips one row for each owned plant in mode onlyNew', async () => {
  const context = await createSeededContext({
    plants: [createPlantFixture({ name: 'Aloe vera' })],
  });
  const { skippedRecords } = await importSheet(context, {
    ...createInput(['Aloe vera', 'Aloe vera']),
    mode: 'onlyNew',
  });
  expect(skippedRecords).toMatchObject([{ reason: 'plantAlreadyPresent', rowNumber: 1 }]);
});

it('skips the rows past the free limit', async () => {
  const context = await createSeededContext({ plants: createPlantFixtures(9) });
  const { skippedRecords } = await importSheet(context, createInput(['Aloe vera', 'Agave parryi']));
  expect(skippedRecords).toMatchObject([{ reason: 'plantOverLimit', rowNumber: 2 }]);
});

it('adds nothing when cancelled partway', async () => {
  const context = await createSeededContext({ isUnlocked: true });
  const controller = new AbortController();
  const control = { signal: controller.signal, onProgress: () => controller.abort() };
  await expect(
    importSheet(context, createInput(Array(1000).fill('Aloe')), control),
  ).rejects.toThrow(TaskCancelledError);
  expect(await context.database.runRead(countPlants)).toBe(0);
});
