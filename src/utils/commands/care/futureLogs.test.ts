import { createWateredPlant } from '../../../../test/fixtures/createWateredPlant';
import { editPlants } from '../plants/editPlants';
import { deleteCareLog, editCareLog } from './editCareLog';
import { logCare, logWatering } from './logCare';

/** Waters the plant while the clock is one year ahead, then corrects the clock. */
async function createPlantWithFutureLog(wateringDates = undefined) {
  const fixture = await createWateredPlant({}, wateringDates);
  const { clock } = fixture.context;
  const correctTime = clock.now;
  clock.now = new Date('2028-07-10T10:00:00Z');
  await logWatering(fixture.context, fixture.plantIds);
  clock.now = correctTime;
  const [futureLog] = await fixture.readLogs();
  return { ...fixture, futureLog };
}

it('logs a watering today', async () => {
  const { context, plantIds, readLogs } = await createPlantWithFutureLog();

  await logWatering(context, plantIds);

  expect((await readLogs()).map(({ date }) => date)).toContain('2027-07-10');
});

it('logs only one of two waterings today', async () => {
  const { context, plantIds } = await createPlantWithFutureLog();
  await logWatering(context, plantIds);

  expect((await logWatering(context, plantIds)).createdLogIds).toEqual([]);
});

it('corrects the next watering date of a plant that was also watered today', async () => {
  const { context, plantIds, readPlant } = await createPlantWithFutureLog(['2027-07-10']);

  await logWatering(context, plantIds);

  expect((await readPlant()).nextWateringDate).toBe('2027-07-17');
});

it('saves a note on the log without changing the dates', async () => {
  const { context, futureLog, readLogs, readPlant } = await createPlantWithFutureLog();

  await editCareLog(context, { careLogId: futureLog.id, fields: { ...futureLog, note: 'Rain' } });

  expect((await readLogs())[0]).toMatchObject({ date: '2028-07-10', note: 'Rain' });
  expect((await readPlant()).nextWateringDate).toBe('2028-07-17');
});

describe('the next watering date', () => {
  const fields = { type: 'watering', date: '2027-07-09', note: null };

  it.each([
    ['a watering today', '2027-07-17', ({ context, plantIds }) => logWatering(context, plantIds)],
    [
      'a backdated watering',
      '2027-07-16',
      ({ context, plantIds }) => logCare(context, { plantIds, fields }),
    ],
    [
      'correcting the log',
      '2027-07-16',
      ({ context, futureLog }) => editCareLog(context, { careLogId: futureLog.id, fields }),
    ],
    [
      'deleting the log',
      '2027-07-08',
      ({ context, futureLog }) => deleteCareLog(context, futureLog.id),
    ],
    [
      'a new interval',
      '2027-07-11',
      ({ context, plantIds }) => editPlants(context, { plantIds, edit: { intervalSummer: 10 } }),
    ],
  ])('after %s is %s', async (_, expectedDate, runCommand) => {
    const fixture = await createPlantWithFutureLog();

    await runCommand(fixture);

    expect((await fixture.readPlant()).nextWateringDate).toBe(expectedDate);
  });
});
