import {
  createFloweringFixture,
  createMeasurementFixtures,
} from '../../../../test/fixtures/growthFixtures';
import {
  createCareLogFixture,
  createFollowUpFixture,
  createPlantFixtures,
} from '../../../../test/fixtures/recordFixtures';
import { createSeededContext } from '../../../../test/helpers/createSeededContext';
import { selectCareLogs } from '../../database/queries/careLogQueries';
import { selectCurrentFlowerings } from '../../database/queries/floweringQueries';
import { selectFollowUps } from '../../database/queries/followUpQueries';
import { groupFollowUps } from '../../domain/followUps/followUpGroups';
import { completeFollowUps } from '../followUps/editFollowUps';
import { deletePlant } from '../plants/deletePlant';
import { editCareLog } from './editCareLog';
import { logCare } from './logCare';

const TODAY = '2027-07-10';
const MEASUREMENT = { type: 'measurement', date: TODAY, note: null };

const plants = createPlantFixtures(3);
const [plant, otherPlant, pollenPlant] = plants;
const pollination = createCareLogFixture(plant, {
  type: 'pollination',
  pollenPlantId: pollenPlant.id,
});
const [measurement] = createMeasurementFixtures(plant, [[TODAY, 115, 80]]);

function readLogs({ database }, { id } = plant) {
  return database.runRead((session) => selectCareLogs(session, id));
}

it('gives several seed parents the same pollen parent', async () => {
  const context = await createSeededContext({ plants });

  await logCare(context, { plantIds: [plant.id, otherPlant.id], fields: pollination });

  const careLogs = [...(await readLogs(context)), ...(await readLogs(context, otherPlant))];
  expect(careLogs.map(({ pollenPlantId }) => pollenPlantId)).toEqual([
    pollenPlant.id,
    pollenPlant.id,
  ]);
});

it('keeps a pollination whose pollen parent is deleted', async () => {
  const context = await createSeededContext({ plants, careLogs: [pollination] });

  await deletePlant(context, pollenPlant.id);

  expect(await readLogs(context)).toEqual([{ ...pollination, pollenPlantId: null }]);
});

it.each([measurement, pollination])(
  'clears the details of a $type whose type changes',
  async (careLog) => {
    const context = await createSeededContext({ plants, careLogs: [careLog] });

    await editCareLog(context, { careLogId: careLog.id, fields: { ...careLog, type: 'other' } });

    expect(await readLogs(context)).toMatchObject([
      { pollenPlantId: null, widthMillimeters: null, heightMillimeters: null },
    ]);
  },
);

it('edits the note of an imported measurement that has no size', async () => {
  const careLogs = createMeasurementFixtures(plant, [[TODAY, null]]);
  const context = await createSeededContext({ plants, careLogs });

  await editCareLog(context, {
    careLogId: careLogs[0].id,
    fields: { ...MEASUREMENT, note: 'Three heads' },
  });

  expect(await readLogs(context)).toMatchObject([{ note: 'Three heads' }]);
});

describe('a measurement follow-up', () => {
  const followUps = [plant, otherPlant].map((owner) =>
    createFollowUpFixture(owner, { type: 'measurement', dueDate: '2027-08-01' }),
  );
  const followUpIds = followUps.map(({ id }) => id);

  it('cannot be completed without a size', async () => {
    const context = await createSeededContext({ plants, followUps });

    const completion = completeFollowUps(context, groupFollowUps(followUps)[0]);

    await expect(completion).rejects.toThrow('sizeRequired');
  });

  it('is completed early for the measured plant only', async () => {
    const context = await createSeededContext({ plants, followUps });
    const fields = { ...MEASUREMENT, widthMillimeters: 60 };

    await logCare(context, { plantIds: [plant.id], fields, followUpIds });

    expect(await context.database.runRead(selectFollowUps)).toEqual([followUps[1]]);
  });

  it('remains when its form saves another type', async () => {
    const context = await createSeededContext({ plants, followUps });
    const fields = { ...MEASUREMENT, type: 'watering' };

    await logCare(context, { plantIds: [plant.id], fields, followUpIds });

    expect(await context.database.runRead(selectFollowUps)).toEqual(followUps);
  });
});

it('lists the last flowering of each plant within the 30 days up to a date', async () => {
  const careLogs = [
    createFloweringFixture(plant, '2027-05-01'),
    createFloweringFixture(otherPlant, '2027-05-10'),
    createFloweringFixture(otherPlant, '2027-05-31'),
    createFloweringFixture(pollenPlant, '2027-04-30'),
    createFloweringFixture(pollenPlant, '2027-06-01'),
  ];
  const { database } = await createSeededContext({ plants, careLogs });

  const flowerings = await database.runRead((session) =>
    selectCurrentFlowerings(session, '2027-05-31'),
  );

  expect(flowerings).toEqual([
    { plantId: otherPlant.id, date: '2027-05-31' },
    { plantId: plant.id, date: '2027-05-01' },
  ]);
});
