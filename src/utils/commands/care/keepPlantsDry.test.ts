import { createWateredPlant } from '../../../../test/fixtures/createWateredPlant';
import { createFollowUpFixture, seedCollection } from '../../../../test/fixtures/recordFixtures';
import { selectCareLogs } from '../../database/queries/careLogQueries';
import { selectFollowUps } from '../../database/queries/followUpQueries';
import { undoChange } from '../undoChange';
import { addDryPeriod } from './keepPlantsDry';
import { logCare } from './logCare';

const REPOTTING = { type: 'repotting', date: '2027-07-10', note: null };
const NO_DATE = { nextWateringDate: null, nextWateringSource: 'auto' };

it.each([
  ['is overdue', {}, '2027-07-20'],
  ['is due within the dry period', { nextWateringDate: '2027-07-19' }, '2027-07-20'],
  ['is due after the dry period', { nextWateringDate: '2027-08-01' }, '2027-08-01'],
  ['is ready to resume', NO_DATE, '2027-07-20'],
  ['rests until autumn', { ...NO_DATE, intervalSummer: null, intervalAutumn: 7 }, null],
  ['has no schedule', { ...NO_DATE, intervalSummer: null }, null],
  ['is dead', { ...NO_DATE, status: 'dead' }, null],
])('sets no earlier watering date for a plant that %s', async (_, overrides, expectedDate) => {
  const { context, plantIds, readPlant } = await createWateredPlant(overrides);

  await logCare(context, { plantIds, fields: REPOTTING, keepsDry: true });

  expect((await readPlant()).nextWateringDate).toBe(expectedDate);
});

it('extends a rest that ends within the dry period', async () => {
  const { context, plantIds, readPlant } = await createWateredPlant({
    ...NO_DATE,
    intervalSummer: null,
    intervalAutumn: 7,
  });
  context.clock.now = new Date('2027-08-28T10:00Z');

  await logCare(context, {
    plantIds,
    fields: { ...REPOTTING, date: '2027-08-28' },
    keepsDry: true,
  });

  expect((await readPlant()).nextWateringDate).toBe('2027-09-07');
});

it.each([
  [{ date: '2027-07-04' }, '2027-07-14'],
  [{ date: '2027-06-30' }, '2027-07-05'],
  [{ type: 'pesticide' }, '2027-07-05'],
])('after a log with %j, the next watering is on %s', async (fields, expectedDate) => {
  const { context, plantIds, readPlant } = await createWateredPlant();

  await logCare(context, { plantIds, fields: { ...REPOTTING, ...fields }, keepsDry: true });

  expect((await readPlant()).nextWateringDate).toBe(expectedDate);
});

it('postpones a watering follow-up within the dry period', async () => {
  const { context, plantIds, readPlant } = await createWateredPlant();
  const followUps = [createFollowUpFixture(await readPlant(), { type: 'watering' })];
  await seedCollection(context.database, { followUps });

  await logCare(context, { plantIds, fields: REPOTTING, keepsDry: true });

  expect(await context.database.runRead(selectFollowUps)).toMatchObject([
    { dueDate: '2027-07-20' },
  ]);
});

it('restores the watering date on undo', async () => {
  const { context, plantIds, readPlant } = await createWateredPlant(NO_DATE);
  const expectedPlant = await readPlant();

  await undoChange(
    context,
    await logCare(context, { plantIds, fields: REPOTTING, keepsDry: true }),
  );

  expect(await readPlant()).toEqual(expectedPlant);
});

it('undoes the repotting together with a dry period that was added after it', async () => {
  const { context, plantIds, readPlant } = await createWateredPlant({
    nextWateringDate: '2027-07-12',
  });
  const repotting = await logCare(context, { plantIds, fields: REPOTTING });

  await undoChange(context, await addDryPeriod(context, { repotting, untilDate: '2027-07-20' }));

  const careLogs = await context.database.runRead((session) =>
    selectCareLogs(session, plantIds[0]),
  );
  expect(careLogs.map(({ type }) => type)).not.toContain('repotting');
  expect((await readPlant()).nextWateringDate).toBe('2027-07-12');
});
