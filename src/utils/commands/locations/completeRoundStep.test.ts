import { sql } from 'drizzle-orm';
import { createPlantFixtures } from '../../../../test/fixtures/recordFixtures';
import { createSeededContext } from '../../../../test/helpers/createSeededContext';
import { careLogs } from '../../database/schema';
import { logWatering } from '../care/logCare';
import { undoChange } from '../undoChange';
import { completeRoundStep } from './completeRoundStep';

const plants = createPlantFixtures(2, { intervalSummer: 7, nextWateringDate: '2027-07-01' });
const plantIds = plants.map(({ id }) => id);
const input = { plantIds, dryIds: new Set([plantIds[1]]), action: 'waterWithFertilizer' };
const INITIAL_STATE = { dates: ['2027-07-01', '2027-07-01'], logCount: 0 };

let context;

beforeEach(async () => {
  context = await createSeededContext({ plants });
});

async function readState() {
  const logs = await context.database.runRead((session) => session.select().from(careLogs));
  const dates = (await context.readPlants()).map(({ nextWateringDate }) => nextWateringDate);
  return { dates, logCount: logs.length };
}

it('has no further effect when it is repeated', async () => {
  await Promise.all([completeRoundStep(context, input), completeRoundStep(context, input)]);

  expect(await readState()).toEqual({ dates: ['2027-07-17', '2027-07-13'], logCount: 2 });
});

it('only snoozes the dry plants of a skipped location', async () => {
  await completeRoundStep(context, { ...input, action: 'skip' });

  expect(await readState()).toEqual({ dates: ['2027-07-01', '2027-07-13'], logCount: 0 });
});

it('counts plants that were watered or deleted meanwhile as no longer due', async () => {
  await logWatering(context, [plantIds[1]]);

  const result = await completeRoundStep(context, { ...input, plantIds: [...plantIds, 'deleted'] });

  expect(result).toMatchObject({ wateredCount: 1, dryCount: 0, noLongerDueCount: 2 });
});

it('saves nothing when its last write fails', async () => {
  await context.database.runTransaction((session) =>
    session.run(sql`create trigger fail_snooze before update on plants
      when new.next_watering_source = 'manual' begin select raise(abort, 'injected'); end`),
  );

  await expect(completeRoundStep(context, input)).rejects.toThrow();

  expect(await readState()).toEqual(INITIAL_STATE);
});

it('returns a record that undoes the watering, the fertilizer and the snooze', async () => {
  await undoChange(context, await completeRoundStep(context, input));

  expect(await readState()).toEqual(INITIAL_STATE);
});
