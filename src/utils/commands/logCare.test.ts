import { createTestContext } from '../../../test/createTestContext';
import {
  createCareLogFixture,
  createPlantFixture,
  seedCollection,
} from '../../../test/recordFixtures';
import { selectCareLogs } from '../database/careLogQueries';
import { requirePlant } from '../database/plantQueries';
import { deleteCareLog, editCareLog } from './editCareLog';
import { logCare, logWatering } from './logCare';
import { undoChange } from './undoChange';

async function createWateredPlant(overrides = {}, wateringDates = ['2027-06-20', '2027-07-01']) {
  const context = await createTestContext();
  const plant = createPlantFixture({
    intervalSummer: 7,
    nextWateringDate: '2027-07-05',
    nextWateringSource: 'manual',
    ...overrides,
  });
  const careLogs = wateringDates.map((date) => createCareLogFixture(plant, { date }));
  await seedCollection(context.database, { plants: [plant], careLogs });
  return {
    context,
    plantIds: [plant.id],
    careLogs,
    readPlant: () => context.database.read((session) => requirePlant(session, plant.id)),
    readLogs: () => context.database.read((session) => selectCareLogs(session, plant.id)),
  };
}

describe('logWatering', () => {
  it('replaces a manual date with the calculated one', async () => {
    const { context, plantIds, readPlant } = await createWateredPlant();

    await logWatering(context, plantIds);

    expect(await readPlant()).toMatchObject({
      nextWateringDate: '2027-07-17',
      nextWateringSource: 'auto',
    });
  });

  it('saves one log for two concurrent calls', async () => {
    const { context, plantIds, readLogs } = await createWateredPlant({}, []);

    await Promise.all([logWatering(context, plantIds), logWatering(context, plantIds)]);

    expect(await readLogs()).toHaveLength(1);
  });

  it('clears the date when the season has no interval', async () => {
    const { context, plantIds, readPlant } = await createWateredPlant({ intervalSummer: null });

    await logWatering(context, plantIds);

    expect((await readPlant()).nextWateringDate).toBeNull();
  });

  it.each(['dead', 'given_away'])('ignores a plant with status %s', async (status) => {
    const { context, plantIds, readLogs } = await createWateredPlant({ status }, []);

    await logWatering(context, plantIds);

    expect(await readLogs()).toEqual([]);
  });

  it('is reverted exactly by undoChange', async () => {
    const { context, plantIds, readPlant } = await createWateredPlant();
    const expectedPlant = await readPlant();

    await undoChange(context, await logWatering(context, plantIds));

    expect(await readPlant()).toEqual(expectedPlant);
  });
});

describe('logCare', () => {
  it.each([
    ['another care type', { type: 'repotting', date: '2027-07-10', note: null }],
    ['a watering older than the latest', { type: 'watering', date: '2027-06-25', note: null }],
  ])('keeps the next watering date after %s', async (_, fields) => {
    const { context, plantIds, readPlant } = await createWateredPlant();

    await logCare(context, { plantIds, fields });

    expect((await readPlant()).nextWateringDate).toBe('2027-07-05');
  });

  it('keeps a calculated date that is in the past', async () => {
    const { context, plantIds, readPlant } = await createWateredPlant();
    const fields = { type: 'watering', date: '2027-07-02', note: null };

    await logCare(context, { plantIds, fields });

    expect((await readPlant()).nextWateringDate).toBe('2027-07-09');
  });

  it('rejects a date after today', async () => {
    const { context, plantIds } = await createWateredPlant();
    const fields = { type: 'watering', date: '2027-07-11', note: null };

    await expect(logCare(context, { plantIds, fields })).rejects.toThrow('futureDate');
  });
});

describe('editing logs', () => {
  it('recalculates from the previous watering when the latest is deleted', async () => {
    const { context, careLogs, readPlant } = await createWateredPlant();

    await deleteCareLog(context, careLogs[1].id);

    expect((await readPlant()).nextWateringDate).toBe('2027-06-27');
  });

  it('keeps the date when an older watering is deleted', async () => {
    const { context, careLogs, readPlant } = await createWateredPlant();

    await deleteCareLog(context, careLogs[0].id);

    expect((await readPlant()).nextWateringDate).toBe('2027-07-05');
  });

  it('clears the date when the only watering is deleted', async () => {
    const { context, careLogs, readPlant } = await createWateredPlant({}, ['2027-07-01']);

    await deleteCareLog(context, careLogs[0].id);

    expect((await readPlant()).nextWateringDate).toBeNull();
  });

  it('recalculates when the latest watering becomes another care type', async () => {
    const { context, careLogs, readPlant } = await createWateredPlant();
    const fields = { type: 'fertilizing', date: '2027-07-01', note: null };

    await editCareLog(context, { careLogId: careLogs[1].id, fields });

    expect((await readPlant()).nextWateringDate).toBe('2027-06-27');
  });
});
