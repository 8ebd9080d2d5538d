import {
  type CollectionSeed,
  createPlantFixture,
  createPlantFixtures,
  seedCollection,
} from '../../../../test/fixtures/recordFixtures';
import { previewContent } from '../../../../test/fixtures/spreadsheetFixtures';
import { createTestContext } from '../../../../test/helpers/createTestContext';
import { TaskCancelledError } from '../../common/taskControl';
import { countPlants } from '../../database/queries/plantQueries';
import type { PlantRecord } from '../../domain/plants/plant';
import { importSheet } from './importSpreadsheet';

const NUMBERED_PLANTS = [
  { name: 'Rebutia', accessionNumber: '1' },
  { name: 'Lobivia', accessionNumber: '2' },
  { name: 'Parodia', accessionNumber: '3' },
];

async function previewLines(seed: CollectionSeed, lines: string[]) {
  const context = await createTestContext();
  await seedCollection(context.database, seed);
  return { context, preview: await previewContent(context, lines.join('\n')) };
}

/** Each of `lines` is an accession number, a name and a status. */
async function listOwnedLines(plants: Partial<PlantRecord>[], lines: string[]) {
  const seed = { plants: plants.map((plant) => createPlantFixture(plant)) };
  const { preview } = await previewLines(seed, ['Accession number,Name,Status', ...lines]);
  return preview.ownedRows.map(({ rowNumber }) => lines[rowNumber - 2]);
}

describe('owned rows', () => {
  it.each([
    ['Haworthiopsis attenuata', 'Haworthia attenuata'],
    ['Parodia magnifica', 'Notocactus magnificus'],
    ["Echeveria 'Lola'", 'E. Lola'],
  ])('match %s to its synonym %s', async (name, synonym) => {
    expect(await listOwnedLines([{ name }], [',Aloe vera', `,${synonym}`])).toEqual([
      `,${synonym}`,
    ]);
  });

  it('exclude another cultivar of an owned species', async () => {
    const plants = [{ name: 'Echeveria agavoides', variety: 'Ebony' }];
    expect(await listOwnedLines(plants, [",Echeveria agavoides 'Romeo'"])).toEqual([]);
  });

  it('match by accession number before name', async () => {
    const plants = [{ name: 'Lithops', accessionNumber: '2' }];
    expect(await listOwnedLines(plants, [',Lithops', '3,Lithops', '2,Lithops'])).toEqual([
      '2,Lithops',
    ]);
  });

  it('exclude an equal name with another accession number', async () => {
    expect(
      await listOwnedLines([{ name: 'Lithops', accessionNumber: '2' }], ['3,Lithops']),
    ).toEqual([]);
  });

  it('match a renamed plant by its accession number', async () => {
    const plants = [{ name: 'Rebutia heliosa', accessionNumber: '12A' }];
    expect(await listOwnedLines(plants, ['12a,Unknown'])).toEqual(['12a,Unknown']);
  });

  it.each([
    ['the row', '4', ',Aloe vera'],
    ['the plant', null, '4,Aloe vera'],
  ])('match by name when %s has no accession number', async (_subject, accessionNumber, line) => {
    expect(await listOwnedLines([{ name: 'Aloe vera', accessionNumber }], [line])).toEqual([line]);
  });

  it('match an accession number that has lost its leading zeros', async () => {
    const plants = [{ name: 'Lithops', accessionNumber: '007' }];
    expect(await listOwnedLines(plants, ['7,Lithops', '70,Lithops'])).toEqual(['7,Lithops']);
  });

  it('exclude a second list that is also numbered from 1', async () => {
    expect(await listOwnedLines(NUMBERED_PLANTS, ['1,Aloe', '2,Agave', '3,Sedum'])).toEqual([]);
  });

  it('exclude a list numbered from 1 when the collection has only one plant', async () => {
    const plants = [{ name: 'Rebutia', accessionNumber: '1' }];
    expect(await listOwnedLines(plants, ['1,Aloe', '2,Agave', '3,Sedum'])).toEqual([]);
  });

  it('include a renamed plant in a list that has grown since its import', async () => {
    const lines = ['1,Rebutia', '2,Lobivia', '3,Sedum', '4,Aloe', '5,Agave', '6,Lithops'];
    expect(await listOwnedLines(NUMBERED_PLANTS, lines)).toContain('3,Sedum');
  });

  it('start with the rows whose plant has another name', async () => {
    expect(await listOwnedLines(NUMBERED_PLANTS, ['1,Rebutia', '2,Lobivia', '3,Sedum'])).toEqual([
      '3,Sedum',
      '1,Rebutia',
      '2,Lobivia',
    ]);
  });

  it('include a plant that has since been marked dead', async () => {
    expect(await listOwnedLines([{ name: 'Aloe vera', status: 'dead' }], [',Aloe vera'])).toEqual([
      ',Aloe vera',
    ]);
  });

  it('exclude the replacement of a dead plant that has its own row', async () => {
    const lines = [',Aloe vera,Growing', ',Aloe vera,Dead'];
    expect(await listOwnedLines([{ name: 'Aloe vera', status: 'dead' }], lines)).toEqual([
      ',Aloe vera,Dead',
    ]);
  });
});

it('skips one row for each owned plant in mode onlyNew', async () => {
  const plants = [createPlantFixture({ name: 'Aloe vera' })];
  const { context, preview } = await previewLines({ plants }, ['Aloe vera', 'Aloe vera']);
  const { skippedRecords } = await importSheet(context, { ...preview, mode: 'onlyNew' });
  expect(skippedRecords).toMatchObject([{ reason: 'plantAlreadyPresent', rowNumber: 1 }]);
});

it('skips the rows past the free limit', async () => {
  const plants = createPlantFixtures(9);
  const { context, preview } = await previewLines({ plants }, ['Aloe vera', 'Agave parryi']);
  const { skippedRecords } = await importSheet(context, { ...preview, mode: 'all' });
  expect(skippedRecords).toMatchObject([{ reason: 'plantOverLimit', rowNumber: 2 }]);
});

it('adds nothing when cancelled partway', async () => {
  const { context, preview } = await previewLines({ isUnlocked: true }, Array(1000).fill('Aloe'));
  const controller = new AbortController();
  const control = { signal: controller.signal, onProgress: () => controller.abort() };

  const importPromise = importSheet(context, { ...preview, mode: 'all' }, control);

  await expect(importPromise).rejects.toThrow(TaskCancelledError);
  expect(await context.database.runRead(countPlants)).toBe(0);
});
