import { writePhotoFile } from '../../../../test/fixtures/photoFixtures';
import { createPlantFixture, createPlantFixtures } from '../../../../test/fixtures/recordFixtures';
import {
  createSheetOptions,
  createTripPlan,
  WEEKLY_INTERVALS,
} from '../../../../test/fixtures/tripFixtures';
import { createTestContext } from '../../../../test/helpers/createTestContext';
import { TaskCancelledError } from '../../common/taskControl';
import { selectSettings, selectSitterSheet } from '../../database/queries/settingsQueries';
import { printSitterSheet } from './printSitterSheet';

const DUE_FIELDS = { ...WEEKLY_INTERVALS, nextWateringDate: '2027-07-14' };

let context;

beforeEach(async () => {
  context = await createTestContext();
});

function createDuePlant(fields) {
  return createPlantFixture({ ...DUE_FIELDS, ...fields });
}

function createPlantWithPhoto(bytes?) {
  return createDuePlant({ coverFileName: writePhotoFile(context, bytes) });
}

/** Returns the printed HTML. */
async function printPlants(plants, { control = {}, ...tripFields } = {}) {
  const plan = createTripPlan(plants, tripFields);
  await printSitterSheet(context, { ...createSheetOptions(), plan, output: 'print' }, control);
  return context.printer.printedDocuments.at(-1).html;
}

/** Returns the headings, locations and names in document order. */
function listOutline(html) {
  return [...html.matchAll(/(?:<h2|"location"|"name")[^>]*>(?:<i>)?([^<]+)/g)].map(
    ([, text]) => text,
  );
}

describe('the content', () => {
  it('starts with the dry plants, and continues by date, location and name', async () => {
    const plants = [
      createDuePlant({ name: 'Crassula ovata' }),
      createDuePlant({ name: 'Aloe vera', location: 'Shelf 10' }),
      createDuePlant({ name: 'Sedum album', location: 'Shelf 2' }),
      createDuePlant({ name: 'Agave parryi', location: 'shelf 2' }),
      createDuePlant({
        name: 'Gasteria glomerata',
        nextWateringDate: '2027-07-13',
        location: 'Patio',
      }),
      createPlantFixture({ name: 'Lithops lesliei', location: 'Patio' }),
    ];

    expect(listOutline(await printPlants(plants, { returnDate: '2027-07-16' }))).toEqual([
      ...['Do not water', 'Patio', 'Lithops lesliei'],
      ...[expect.stringContaining('13 July'), 'Patio', 'Gasteria glomerata'],
      ...[expect.stringContaining('14 July'), 'Shelf 2', 'Agave parryi', 'Sedum album'],
      ...['Shelf 10', 'Aloe vera', 'No location', 'Crassula ovata'],
    ]);
  });

  it('has one checkbox per watering, and none for a dry plant', async () => {
    const html = await printPlants([...createPlantFixtures(200, DUE_FIELDS), createPlantFixture()]);

    expect(html.match(/class="checkbox"/g)).toHaveLength(400);
  });

  it('marks only the last watering of a plant that starts resting', async () => {
    const plant = createDuePlant({ intervalAutumn: null });

    const html = await printPlants([plant], { returnDate: '2027-09-20' });

    expect(html.indexOf('Then keep dry')).toBeGreaterThan(html.lastIndexOf('<h2>'));
  });

  it('summarises a location that stays dry as a whole', async () => {
    const html = await printPlants(createPlantFixtures(50, { location: 'Cold frame' }));

    expect(html).toContain('Everything here stays dry (50 plants)');
  });

  it('names each dry plant of a location that also has a watered one', async () => {
    const location = 'Cold frame';

    const html = await printPlants([
      ...createPlantFixtures(50, { location }),
      createDuePlant({ location }),
    ]);

    expect(html.match(/class="name"/g)).toHaveLength(52);
  });

  it('has no price, note or seller', async () => {
    const privateFields = { priceAmount: 987_65, notes: 'PRIVATE', seller: 'PRIVATE' };

    const html = await printPlants([
      createDuePlant(privateFields),
      createPlantFixture(privateFields),
    ]);

    expect(html).not.toMatch(/PRIVATE|987|€/);
  });

  it.each(['name', 'variety', 'location', 'accessionNumber'])(
    'escapes markup in %s',
    async (field) => {
      const html = await printPlants([createDuePlant({ [field]: '<script>' })]);

      expect(html.match(/.{0,5}script.{0,5}/g)).toEqual(Array(2).fill('&#60;script&#62;'));
    },
  );
});

describe('photos', () => {
  it('inlines a photo once for a plant that is watered twice', async () => {
    expect((await printPlants([createPlantWithPhoto()])).match(/data:image\/jpeg/g)).toHaveLength(
      1,
    );
  });

  it('leaves no temporary file', async () => {
    await printPlants([createPlantWithPhoto()]);

    expect(await context.fileStore.listFileNames('temporary')).toEqual([]);
  });

  it('prints a placeholder for a missing file', async () => {
    expect(await printPlants([createDuePlant({ coverFileName: 'missing.jpg' })])).toContain(
      'class="photo "',
    );
  });

  it('prints a placeholder for a damaged file', async () => {
    expect(await printPlants([createPlantWithPhoto('not a JPEG')])).toContain('class="photo "');
  });
});

describe('the stored sheet', () => {
  it('is not part of the settings', async () => {
    await printPlants([createDuePlant()]);

    expect(await context.database.runRead(selectSettings)).not.toHaveProperty('sitterSheet');
  });

  it('is not written when the task is cancelled', async () => {
    const controller = new AbortController();
    const control = { signal: controller.signal, onProgress: () => controller.abort() };

    await expect(printPlants([createPlantWithPhoto()], { control })).rejects.toThrow(
      TaskCancelledError,
    );

    expect(await context.database.runRead(selectSitterSheet)).toBeNull();
  });

  it('stays the previous one when the printer fails', async () => {
    await printPlants([createDuePlant()]);
    const expectedSheet = await context.database.runRead(selectSitterSheet);
    jest.spyOn(context.printer, 'printDocument').mockRejectedValue(new Error('Rendering failed'));

    await expect(printPlants([createDuePlant()])).rejects.toThrow('Rendering failed');

    expect(await context.database.runRead(selectSitterSheet)).toEqual(expectedSheet);
  });
});

it('refuses a sheet past the limit before it encodes a photo', async () => {
  context.imageProcessor.remainingEncodingCount = 0;
  const plants = [createPlantWithPhoto(), ...createPlantFixtures(1500, DUE_FIELDS)];

  await expect(printPlants(plants)).rejects.toMatchObject({ code: 'sheetTooLarge' });
});
