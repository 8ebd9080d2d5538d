import { createPlantFixture, seedCollection } from '../../../../test/fixtures/recordFixtures';
import { createTripPlan, TRIP, WEEKLY_INTERVALS } from '../../../../test/fixtures/tripFixtures';
import { createTestContext } from '../../../../test/helpers/createTestContext';
import { selectCareLogs } from '../../database/queries/careLogQueries';
import { selectPlant, selectPlants } from '../../database/queries/plantQueries';
import { selectSettings, selectSitterSheet } from '../../database/queries/settingsQueries';
import { createSitterSheet } from '../../domain/trip/tripPlan';
import { logCare, logWatering } from '../care/logCare';
import { deletePlant } from '../plants/deletePlant';
import { editPlants } from '../plants/editPlants';
import { undoChange } from '../undoChange';
import { logSitterSheet } from './logSitterSheet';

const aloe = createPlantFixture({ ...WEEKLY_INTERVALS, nextWateringDate: '2027-07-14' });
const agave = createPlantFixture({ ...WEEKLY_INTERVALS, nextWateringDate: '2027-07-18' });

let context;

beforeEach(async () => {
  context = await createTestContext();
  const plants = [aloe, agave];
  const sitterSheet = createSitterSheet(createTripPlan(plants));
  await seedCollection(context.database, { plants, settings: { trip: TRIP, sitterSheet } });
  context.clock.now = new Date('2027-07-24T10:00:00Z');
});

async function listLogDates({ id }) {
  const careLogs = await context.database.runRead((session) => selectCareLogs(session, id));
  return careLogs.map(({ date }) => date).reverse();
}

async function getNextWateringDate({ id }) {
  return (await context.database.runRead((session) => selectPlant(session, id))).nextWateringDate;
}

it('logs the printed dates although the intervals have changed since', async () => {
  await editPlants(context, { plantIds: [aloe.id], edit: { intervalSummer: 2 } });

  await logSitterSheet(context);

  expect(await listLogDates(aloe)).toEqual(['2027-07-14', '2027-07-21']);
});

it('logs no watering of today or later', async () => {
  context.clock.now = new Date('2027-07-18T10:00:00Z');

  await logSitterSheet(context);

  expect([await listLogDates(aloe), await listLogDates(agave)]).toEqual([['2027-07-14'], []]);
});

it('logs the sheet once when two calls overlap', async () => {
  await Promise.allSettled([logSitterSheet(context), logSitterSheet(context)]);

  expect(await listLogDates(agave)).toEqual(['2027-07-18']);
});

it('does not repeat a watering that the user has logged', async () => {
  const fields = { type: 'watering', date: '2027-07-14', note: null };
  await logCare(context, { plantIds: [aloe.id], fields });

  await logSitterSheet(context);

  expect(await listLogDates(aloe)).toEqual(['2027-07-14', '2027-07-21']);
});

it('keeps the schedule of a plant that was watered after the return', async () => {
  await logWatering(context, [aloe.id]);

  await logSitterSheet(context);

  expect(await getNextWateringDate(aloe)).toBe('2027-07-31');
});

it('logs nothing for a plant that has died', async () => {
  await editPlants(context, { plantIds: [agave.id], edit: { status: 'dead' } });

  await logSitterSheet(context);

  expect(await listLogDates(agave)).toEqual([]);
});

it('counts a deleted plant, and logs the others', async () => {
  await deletePlant(context, aloe.id);

  expect(await logSitterSheet(context)).toMatchObject({
    createdLogIds: [expect.any(String)],
    waterings: { deletedPlantCount: 1 },
  });
});

it('restores the plants, the trip and the sheet on undo', async () => {
  const readState = () =>
    context.database.runRead(async (session) => [
      await selectPlants(session),
      (await selectSettings(session)).trip,
      await selectSitterSheet(session),
    ]);
  const expectedState = await readState();

  await undoChange(context, await logSitterSheet(context));

  expect(await readState()).toEqual(expectedState);
});
