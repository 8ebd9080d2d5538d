import { writePhotoFile } from '../../../../test/fixtures/photoFixtures';
import { createPlantFixture, createPlantFixtures } from '../../../../test/fixtures/recordFixtures';
import { createSheetOptions } from '../../../../test/fixtures/tripFixtures';
import { createTestContext } from '../../../../test/helpers/createTestContext';
import { TaskCancelledError } from '../../common/taskControl';
import { printPlantList } from './printPlantList';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

function createPlantWithPhoto() {
  return createPlantFixture({ coverFileName: writePhotoFile(context) });
}

/** Returns the shared HTML. */
async function sharePlants(plants, control = {}) {
  await printPlantList(context, { ...createSheetOptions(), plants, output: 'share' }, control);
  return context.printer.sharedDocuments.at(-1).html;
}

it('lists the name, the number and the field number', async () => {
  const plant = createPlantFixture({
    name: 'Lithops lesliei',
    accessionNumber: '17',
    fieldNumber: 'C 036',
  });

  expect((await sharePlants([plant])).replace(/<.*?>/g, '')).toContain(
    'Lithops lesliei\nNo. 17 · C 036',
  );
});

it('is identical whatever the private fields hold', async () => {
  const privateFields = {
    priceAmount: 4321,
    currency: 'CHF',
    purchaseDate: '2020-02-02',
    source: 'market',
    seller: 'Stall 14',
    location: 'Patio',
    locality: 'Near Warrenton',
    notes: 'Under the mat',
    tags: ['quarantine'],
    status: 'sold',
    statusReason: 'Cactus club',
    salePriceAmount: 9900,
    saleCurrency: 'CHF',
  };

  expect(await sharePlants([createPlantFixture(privateFields)])).toBe(
    await sharePlants([createPlantFixture()]),
  );
});

it.each(['name', 'variety', 'accessionNumber', 'fieldNumber'])(
  'escapes markup in %s',
  async (field) => {
    const html = await sharePlants([createPlantFixture({ [field]: '<u>x</u>' })]);

    expect(html).toContain('&#60;u&#62;x&#60;/u&#62;');
  },
);

it('embeds the cover photo', async () => {
  expect(await sharePlants([createPlantWithPhoto()])).toContain('data:image/jpeg;base64,/9j/');
});

it('lists a plant whose photo file is missing', async () => {
  const plant = createPlantFixture({ name: 'Aloe vera', coverFileName: 'missing.jpg' });

  expect(await sharePlants([plant])).toContain('Aloe vera');
});

it('lists 1,000 plants', async () => {
  expect((await sharePlants(createPlantFixtures(1000))).match(/class="name"/g)).toHaveLength(1000);
});

it('refuses 1,001 plants', async () => {
  await expect(sharePlants(createPlantFixtures(1001))).rejects.toMatchObject({
    code: 'listTooLong',
  });
});

it('reports progress per photo', async () => {
  const onProgress = jest.fn();

  await sharePlants([createPlantWithPhoto(), createPlantWithPhoto()], { onProgress });

  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

it('shares nothing after a cancellation', async () => {
  const controller = new AbortController();
  const control = { signal: controller.signal, onProgress: () => controller.abort() };

  await expect(sharePlants([createPlantWithPhoto()], control)).rejects.toThrow(TaskCancelledError);

  expect(context.printer.sharedDocuments).toEqual([]);
});
