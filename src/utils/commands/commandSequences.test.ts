import fc from 'fast-check';
import {
  calendarDateArbitrary,
  intervalsArbitrary,
  seasonConfigArbitrary,
} from '../../../test/fixtures/arbitraries';
import { createPickedPhotos } from '../../../test/fixtures/photoFixtures';
import { createTestContext } from '../../../test/helpers/createTestContext';
import { addDays, getInterval, listExpectedReminders } from '../../../test/helpers/reminderOracle';
import { FREE_PLANT_LIMIT } from '../../constants/limits';
import { PLANT_STATUSES } from '../../constants/plants';
import { selectCareLogs } from '../database/queries/careLogQueries';
import { selectPendingFileDeletions } from '../database/queries/fileJournalQueries';
import { selectFollowUps } from '../database/queries/followUpQueries';
import { selectPhotos } from '../database/queries/photoQueries';
import { selectPlants } from '../database/queries/plantQueries';
import { selectSettings } from '../database/queries/settingsQueries';
import { addCalendarDays } from '../domain/calendar/calendarDate';
import { groupFollowUps } from '../domain/followUps/followUpGroups';
import { createPlantFields, isActiveStatus } from '../domain/plants/plant';
import { createI18n } from '../localization/createI18n';
import { readClock } from '../services/Clock';
import { deleteCareLog } from './care/editCareLog';
import { logCare, logWatering } from './care/logCare';
import { reconcileReminders } from './care/reconcileReminders';
import { snoozePlants } from './care/snoozePlants';
import { completeFollowUps, deleteFollowUps, moveFollowUps } from './followUps/editFollowUps';
import { addPhotos } from './photos/addPhotos';
import { deletePhoto } from './photos/editPhoto';
import { addPlants } from './plants/addPlants';
import { deletePlant } from './plants/deletePlant';
import { editPlants } from './plants/editPlants';
import { updateSeasons } from './settings/updateSeasons';
import { updateSettings } from './settings/updateSettings';
import { undoChange } from './undoChange';

// Runs random command sequences against the real database and files, beside a model that tracks
// the log count, photo count and follow-ups that each plant should have.

const { t } = createI18n('en');
// Swedish prints `YYYY-MM-DD HH:mm`.
const localTimeFormat = new Intl.DateTimeFormat('sv', {
  dateStyle: 'short',
  timeStyle: 'short',
  timeZone: 'Europe/Berlin',
});
const ageArbitrary = fc.nat(200);

function getPastDate({ clock }, ageDays) {
  return addCalendarDays(readClock(clock).today, -ageDays);
}

/** A step on one existing plant. It does nothing while the collection is empty. */
function createPlantStep(name, valueArbitrary, runStep) {
  return fc.tuple(fc.nat(), valueArbitrary).map(([plantIndex, value]) => ({
    check: (model) => model.size > 0,
    async run(model, context) {
      const plantId = [...model.keys()][plantIndex % model.size];
      await runStep({ model, context, plantId, expected: model.get(plantId) }, value);
      await checkInvariants(model, context);
    },
    toString: () => `${name}(${plantIndex}, ${JSON.stringify(value)})`,
  }));
}

const addPlantStep = fc.tuple(intervalsArbitrary, ageArbitrary).map(([intervals, ageDays]) => ({
  check: () => true,
  async run(model, context) {
    const fields = { ...createPlantFields('Agave', 'EUR'), ...intervals, reminderEnabled: true };
    const [parentId] = model.keys();
    const addition = addPlants(context, {
      fields,
      lastWateringDate: getPastDate(context, ageDays),
      origin: parentId && { type: 'propagation', parentPlantId: parentId, isLeaf: false },
    });
    if (model.size < FREE_PLANT_LIMIT) {
      const [plantId] = (await addition).createdPlantIds;
      model.set(plantId, { logCount: 1, photoCount: 0, followUps: [] });
      if (parentId) model.get(parentId).logCount += 1;
    } else {
      await expect(addition).rejects.toMatchObject({ code: 'plantLimit' });
    }
    await checkInvariants(model, context);
  },
  toString: () => `addPlants(${JSON.stringify(intervals)}, ${ageDays})`,
}));

const editArbitrary = fc.oneof(
  intervalsArbitrary,
  fc.record({ status: fc.constantFrom(...PLANT_STATUSES) }),
  fc.record({ reminderEnabled: fc.boolean() }),
);

const followUpArbitrary = fc.record({
  dayCount: fc.integer({ min: 1, max: 30 }),
  isRepeating: fc.boolean(),
});

function completeExpectedFollowUps(expected, date, isCompleted) {
  expected.followUps = expected.followUps.flatMap((followUp) => {
    if (!isCompleted(followUp)) return followUp;
    return followUp.repeatDayCount
      ? { ...followUp, dueDate: addDays(date, followUp.repeatDayCount) }
      : [];
  });
}

async function runLogCare({ context, plantId, expected }, [type, ageDays, followUp]) {
  const date = getPastDate(context, ageDays);
  const dueDate = followUp && addDays(date, followUp.dayCount);
  await logCare(context, {
    plantIds: [plantId],
    fields: { type, date, note: null },
    followUp: followUp && { dueDate, isRepeating: followUp.isRepeating },
  });
  expected.logCount += 1;
  completeExpectedFollowUps(
    expected,
    date,
    (other) => other.type === type && other.dueDate <= date,
  );
  if (followUp?.isRepeating) {
    expected.followUps = expected.followUps.filter(
      (other) => other.type !== type || other.repeatDayCount === null,
    );
  }
  if (followUp && !expected.isInactive) {
    expected.followUps.push({
      type,
      dueDate,
      repeatDayCount: followUp.isRepeating ? followUp.dayCount : null,
    });
  }
}

/** A step on one follow-up row of a plant. It does nothing while the plant has none. */
function createFollowUpStep(name, runStep) {
  return createPlantStep(name, fc.nat(30), async ({ context, plantId, expected }, number) => {
    const followUps = await context.database.runRead(selectFollowUps);
    const groups = groupFollowUps(followUps.filter((followUp) => followUp.plantId === plantId));
    if (groups.length === 0) return;
    const group = groups[number % groups.length];
    const isInGroup = ({ type, dueDate }) => type === group.type && dueDate === group.dueDate;
    await runStep({ context, expected, group, isInGroup }, number);
  });
}

const careTypeArbitrary = fc.constantFrom('watering', 'repotting');

const FOLLOW_UP_STEPS = [
  ...Array(4).fill(
    createPlantStep(
      'logCare',
      fc.tuple(careTypeArbitrary, fc.nat(20), followUpArbitrary),
      runLogCare,
    ),
  ),
  createFollowUpStep('completeFollowUps', async ({ context, expected, group, isInGroup }) => {
    const today = getPastDate(context, 0);
    await completeFollowUps(context, group);
    expected.logCount += 1;
    completeExpectedFollowUps(
      expected,
      today,
      (followUp) =>
        isInGroup(followUp) || (followUp.type === group.type && followUp.dueDate <= today),
    );
  }),
  createFollowUpStep('completeFollowUpsAndUndo', async ({ context, group }) =>
    undoChange(context, await completeFollowUps(context, group)),
  ),
  createFollowUpStep('moveFollowUps', async ({ context, expected, group, isInGroup }, dayCount) => {
    const dueDate = getPastDate(context, -dayCount);
    await moveFollowUps(context, { group, dueDate });
    for (const followUp of expected.followUps.filter(isInGroup)) followUp.dueDate = dueDate;
  }),
  createFollowUpStep('deleteFollowUps', async ({ context, expected, group, isInGroup }) => {
    await deleteFollowUps(context, group);
    expected.followUps = expected.followUps.filter((followUp) => !isInGroup(followUp));
  }),
];

const STEPS = [
  ...FOLLOW_UP_STEPS,
  ...Array(5).fill(addPlantStep),
  createPlantStep('editPlants', editArbitrary, async ({ context, plantId, expected }, edit) => {
    await editPlants(context, { plantIds: [plantId], edit });
    if (edit.status) expected.isInactive = ['dead', 'given_away'].includes(edit.status);
    if (expected.isInactive) expected.followUps = [];
  }),
  createPlantStep(
    'snoozePlants',
    fc.constantFrom({ dayCount: 1 }, { dayCount: 7 }, 'restEnd'),
    ({ context, plantId }, target) => snoozePlants(context, { plantIds: [plantId], target }),
  ),
  createPlantStep('updateSeasons', seasonConfigArbitrary, ({ context }, config) =>
    updateSeasons(context, config),
  ),
  createPlantStep('setDailySummary', fc.boolean(), ({ context }, dailySummaryEnabled) =>
    updateSettings(context, { dailySummaryEnabled }),
  ),
  createPlantStep('advanceClock', fc.nat(500), ({ context: { clock } }, hourCount) => {
    clock.now = new Date(clock.now.getTime() + hourCount * 3_600_000);
  }),
  createPlantStep('deletePlant', fc.constant(null), async ({ model, context, plantId }) => {
    await deletePlant(context, plantId);
    model.delete(plantId);
  }),
  createPlantStep('logCare', fc.tuple(careTypeArbitrary, ageArbitrary), runLogCare),
  createPlantStep('waterAllAndUndo', fc.constant(null), async ({ model, context }) =>
    undoChange(context, await logWatering(context, [...model.keys()])),
  ),
  createPlantStep('deleteCareLog', fc.nat(), async ({ context, plantId, expected }, index) => {
    if (expected.logCount === 0) return;
    const logs = await context.database.runRead((session) => selectCareLogs(session, plantId));
    await deleteCareLog(context, logs[index % logs.length].id);
    expected.logCount -= 1;
  }),
  createPlantStep(
    'addPhotos',
    fc.array(calendarDateArbitrary, { maxLength: 3 }),
    async ({ context, plantId, expected }, dates) => {
      await addPhotos(context, { plantId, photos: createPickedPhotos(context, dates) });
      expected.photoCount += dates.length;
    },
  ),
  createPlantStep('deletePhoto', fc.nat(), async ({ context, plantId, expected }, index) => {
    if (expected.photoCount === 0) return;
    const photos = await context.database.runRead((session) => selectPhotos(session, plantId));
    await deletePhoto(context, photos[index % photos.length].id);
    expected.photoCount -= 1;
  }),
];

/** An `auto` date is the last watering plus its interval. */
function checkAutoDate(plant, settings) {
  const interval = getInterval(plant, plant.lastWateringDate, settings);
  expect(plant.nextWateringDate).toBe(interval && addDays(plant.lastWateringDate, interval));
}

async function checkPlant(model, { database }, plant, settings) {
  const photos = await database.runRead((session) => selectPhotos(session, plant.id));
  const logs = await database.runRead((session) => selectCareLogs(session, plant.id));
  const { logCount, photoCount } = model.get(plant.id);
  expect({ logCount: logs.length, photoCount: photos.length }).toEqual({ logCount, photoCount });
  expect(photos.length > 0 ? photos.map(({ id }) => id) : [null]).toContain(plant.coverPhotoId);
  if (!isActiveStatus(plant.status)) {
    expect(plant.nextWateringDate).toBeNull();
  } else if (plant.nextWateringSource === 'auto' && plant.lastWateringDate !== null) {
    checkAutoDate(plant, settings);
  }
  return photos.map(({ fileName }) => fileName);
}

function serializeUnordered(values) {
  return values.map((value) => JSON.stringify(value)).sort();
}

async function checkInvariants(model, context) {
  const { database, fileStore, reminders, clock } = context;
  const plants = await database.runRead(selectPlants);
  const settings = await database.runRead(selectSettings);
  expect(plants.map(({ id }) => id)).toEqual([...model.keys()]);

  const fileNames = (
    await Promise.all(plants.map((plant) => checkPlant(model, context, plant, settings)))
  )
    .flat()
    .sort();
  expect((await fileStore.listFileNames('photos')).sort()).toEqual(fileNames);
  expect((await fileStore.listFileNames('thumbnails')).sort()).toEqual(fileNames);
  expect(await database.runRead((session) => session.values('PRAGMA foreign_key_check'))).toEqual(
    [],
  );
  expect(await database.runRead(selectPendingFileDeletions)).toEqual([]);

  const followUps = await database.runRead(selectFollowUps);
  const expectedFollowUps = [...model].flatMap(([plantId, expected]) =>
    expected.followUps.map((followUp) => ({ plantId, ...followUp })),
  );
  expect(serializeUnordered(followUps.map(({ id, note, ...fields }) => fields))).toEqual(
    serializeUnordered(expectedFollowUps),
  );

  await reconcileReminders(context, { plants, followUps, settings, t, isColdStart: false });
  const scheduledReminders = reminders.scheduled.map(({ plantId, title, fireAt }) => ({
    plantId,
    title,
    localTime: localTimeFormat.format(fireAt),
  }));
  const expectedReminders = listExpectedReminders(
    plants,
    expectedFollowUps,
    settings,
    localTimeFormat.format(clock.now),
  );
  expect(serializeUnordered(scheduledReminders)).toEqual(serializeUnordered(expectedReminders));
}

it('keeps the invariants through random command sequences', async () => {
  await fc.assert(
    fc.asyncProperty(fc.commands(STEPS, { maxCommands: 100, size: 'max' }), (steps) =>
      fc.asyncModelRun(async () => ({ model: new Map(), real: await createTestContext() }), steps),
    ),
    { numRuns: 12 },
  );
});
