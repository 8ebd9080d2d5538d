import { readSnapshot } from '../../../../test/fixtures/archiveFixtures';
import {
  createCareLogFixture,
  createFollowUpFixture,
  createPlantFixture,
  seedCollection,
} from '../../../../test/fixtures/recordFixtures';
import { createTestContext } from '../../../../test/helpers/createTestContext';
import { selectFollowUps } from '../../database/queries/followUpQueries';
import { groupFollowUps } from '../../domain/followUps/followUpGroups';
import { editCareLog } from '../care/editCareLog';
import { logCare, logWatering } from '../care/logCare';
import { editPlants } from '../plants/editPlants';
import { undoChange } from '../undoChange';
import { completeFollowUps, deleteFollowUps, moveFollowUps } from './editFollowUps';

const plant = createPlantFixture();
const plantIds = [plant.id];
const careLog = createCareLogFixture(plant, { type: 'other', date: '2027-07-10' });
const TREATMENT = { type: 'pesticide', date: '2027-07-10', note: null };
const WEEKLY = { dueDate: '2027-07-17', isRepeating: true };

/** Stores one follow-up per argument. By default, it is a treatment that is due today. */
async function createCollection(...followUpOverrides) {
  const context = await createTestContext();
  const followUps = followUpOverrides.map((overrides) => createFollowUpFixture(plant, overrides));
  await seedCollection(context.database, { plants: [plant], careLogs: [careLog], followUps });
  const readFollowUps = () => context.database.runRead(selectFollowUps);
  return { context, group: groupFollowUps(followUps)[0], readFollowUps };
}

describe('logging care', () => {
  it.each([
    ['on the due date', {}, 0],
    ['after the due date', { dueDate: '2027-07-01' }, 0],
    ['before the due date', { dueDate: '2027-07-11' }, 1],
    ['of another type', { type: 'fertilizing' }, 1],
  ])('%s, with %j, leaves %i follow-ups', async (_, overrides, expectedCount) => {
    const { context, readFollowUps } = await createCollection(overrides);

    await logCare(context, { plantIds, fields: TREATMENT });

    expect(await readFollowUps()).toHaveLength(expectedCount);
  });

  it("reschedules a repeating follow-up from the log's date", async () => {
    const { context, readFollowUps } = await createCollection({
      dueDate: '2027-07-01',
      repeatDayCount: 14,
    });

    await logCare(context, { plantIds, fields: { ...TREATMENT, date: '2027-07-08' } });

    expect(await readFollowUps()).toMatchObject([{ dueDate: '2027-07-22' }]);
  });

  it('completes a watering follow-up through logWatering', async () => {
    const { context, readFollowUps } = await createCollection({ type: 'watering' });

    await logWatering(context, plantIds);

    expect(await readFollowUps()).toEqual([]);
  });

  it('replaces a repeating follow-up of equal type and note with a new one', async () => {
    const { context, readFollowUps } = await createCollection(
      { repeatDayCount: 14 },
      { repeatDayCount: 30, note: 'Neem' },
    );

    await logCare(context, { plantIds, fields: TREATMENT, followUp: WEEKLY });

    expect(await readFollowUps()).toMatchObject([{ note: 'Neem' }, { repeatDayCount: 7 }]);
  });

  it.each(['2027-07-10', '2037-07-12', '2027-09-31'])(
    'rejects the follow-up date %s',
    async (dueDate) => {
      const { context } = await createCollection();

      await expect(
        logCare(context, { plantIds, fields: TREATMENT, followUp: { ...WEEKLY, dueDate } }),
      ).rejects.toThrow(/invalid\w*Date/);
    },
  );

  it('creates no follow-up for a dead plant', async () => {
    const { context, readFollowUps } = await createCollection();
    await editPlants(context, { plantIds, edit: { status: 'dead' } });

    await logCare(context, { plantIds, fields: TREATMENT, followUp: WEEKLY });

    expect(await readFollowUps()).toEqual([]);
  });
});

describe('editing a log', () => {
  it('completes a follow-up of its new type', async () => {
    const { context, readFollowUps } = await createCollection({});

    await editCareLog(context, { careLogId: careLog.id, fields: TREATMENT });

    expect(await readFollowUps()).toEqual([]);
  });

  it('completes nothing when only its note changes', async () => {
    const { context, readFollowUps } = await createCollection({ type: 'other' });

    await editCareLog(context, { careLogId: careLog.id, fields: { ...careLog, note: 'Turned' } });

    expect(await readFollowUps()).toHaveLength(1);
  });
});

describe('completeFollowUps', () => {
  it('reschedules a repeating follow-up from today before it is due', async () => {
    const { context, group, readFollowUps } = await createCollection({
      dueDate: '2027-07-12',
      repeatDayCount: 7,
    });

    await completeFollowUps(context, group);

    expect(await readFollowUps()).toMatchObject([{ dueDate: '2027-07-17' }]);
  });

  it('keeps a due follow-up that has another note', async () => {
    const { context, group, readFollowUps } = await createCollection(
      { note: 'Mealybugs' },
      { note: 'Fungicide' },
    );

    await completeFollowUps(context, group);

    expect(await readFollowUps()).toMatchObject([{ note: 'Fungicide' }]);
  });

  it('also completes a due follow-up of equal note, but no later one', async () => {
    const { context, group, readFollowUps } = await createCollection(
      { dueDate: '2027-07-06' },
      { dueDate: '2027-07-10' },
      { dueDate: '2027-07-11' },
    );

    await completeFollowUps(context, group);

    expect(await readFollowUps()).toMatchObject([{ dueDate: '2027-07-11' }]);
  });

  it('writes one log for a plant that is in the group twice', async () => {
    const { context, group } = await createCollection({}, { repeatDayCount: 7 });

    expect((await completeFollowUps(context, group)).createdLogIds).toHaveLength(1);
  });

  it('rejects a second completion of the same repetition', async () => {
    const { context, group } = await createCollection({ repeatDayCount: 7 });
    await completeFollowUps(context, group);

    await expect(completeFollowUps(context, group)).rejects.toMatchObject({
      code: 'recordNotFound',
    });
  });
});

it.each([
  ['dead', 0],
  ['given_away', 0],
  ['dormant', 1],
])('the status %s leaves %i follow-ups', async (status, expectedCount) => {
  const { context, readFollowUps } = await createCollection({});

  await editPlants(context, { plantIds, edit: { status } });

  expect(await readFollowUps()).toHaveLength(expectedCount);
});

it.each([
  ['logCare', (context) => logCare(context, { plantIds, fields: TREATMENT, followUp: WEEKLY })],
  ['completeFollowUps', completeFollowUps],
  ['moveFollowUps', (context, group) => moveFollowUps(context, { group, dueDate: '2027-08-01' })],
  ['deleteFollowUps', deleteFollowUps],
  ['a status change', (context) => editPlants(context, { plantIds, edit: { status: 'dead' } })],
])('restores every record when %s is undone', async (_, runCommand) => {
  const { context, group } = await createCollection({ repeatDayCount: 14 });
  const { settings, ...expectedRecords } = await readSnapshot(context);

  await undoChange(context, await runCommand(context, group));

  expect(await readSnapshot(context)).toMatchObject(expectedRecords);
});
