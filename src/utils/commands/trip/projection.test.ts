import fc from 'fast-check';
import {
  calendarDateArbitrary,
  seasonConfigArbitrary,
} from '../../../../test/fixtures/arbitraries';
import {
  createCareLogFixture,
  createPlantFixture,
  seedCollection,
} from '../../../../test/fixtures/recordFixtures';
import { createSheetOptions } from '../../../../test/fixtures/tripFixtures';
import { createTestContext } from '../../../../test/helpers/createTestContext';
import { addDays } from '../../../../test/helpers/reminderOracle';
import { selectPlants } from '../../database/queries/plantQueries';
import { isPlantDue, isReadyToResume } from '../../domain/care/watering';
import { applyStatusRules } from '../../domain/plants/plant';
import { planTrip } from '../../domain/trip/tripPlan';
import { logWatering } from '../care/logCare';
import { snoozePlants } from '../care/snoozePlants';
import { logSitterSheet } from './logSitterSheet';
import { printSitterSheet } from './printSitterSheet';

const intervalArbitrary = fc.option(fc.integer({ min: 1, max: 40 }), { freq: 3 });

const plantArbitrary = fc.record({
  intervalSpring: intervalArbitrary,
  intervalSummer: intervalArbitrary,
  intervalAutumn: intervalArbitrary,
  intervalWinter: intervalArbitrary,
  status: fc.constantFrom('growing', 'growing', 'dormant', 'propagating', 'dead'),
  nextWateringSource: fc.constantFrom('auto', 'manual'),
  dueDayOffset: fc.option(fc.integer({ min: -10, max: 40 }), { freq: 3 }),
  lastDayOffset: fc.option(fc.integer({ min: -120, max: 0 })),
});

const scenarioArbitrary = fc
  .record({
    today: calendarDateArbitrary,
    seasonConfig: seasonConfigArbitrary,
    departureDayOffset: fc.nat(15),
    tripDayCount: fc.noBias(fc.integer({ min: 1, max: 90 })),
    skipsRestingSeason: fc.boolean(),
    plantSpecs: fc.array(plantArbitrary, { minLength: 15, maxLength: 15 }),
  })
  .map(({ departureDayOffset, tripDayCount, skipsRestingSeason, ...scenario }) => {
    const departureDate = addDays(scenario.today, departureDayOffset);
    const returnDate = addDays(departureDate, tripDayCount);
    return { ...scenario, trip: { departureDate, returnDate, skipsRestingSeason } };
  });

async function createScenarioContext({ today, seasonConfig, plantSpecs }) {
  const getDate = (dayOffset) => (dayOffset === null ? null : addDays(today, dayOffset));
  const plants = plantSpecs.map(({ dueDayOffset, lastDayOffset, ...fields }, index) =>
    applyStatusRules(
      createPlantFixture({
        ...fields,
        id: `plant-${index}`,
        nextWateringDate: getDate(dueDayOffset),
        lastWateringDate: getDate(lastDayOffset),
      }),
    ),
  );
  const careLogs = plants
    .filter(({ lastWateringDate }) => lastWateringDate !== null)
    .map((plant) => createCareLogFixture(plant, { date: plant.lastWateringDate }));
  const context = await createTestContext();
  await seedCollection(context.database, {
    plants,
    careLogs,
    settings: seasonConfig,
    isUnlocked: true,
  });
  return context;
}

/** Sets the clock to `date`, and returns the plants. */
function advanceToDate({ clock, database }, date) {
  clock.now = new Date(`${date}T10:00:00Z`);
  return database.runRead((session) => selectPlants(session, date));
}

function listIds(plants) {
  return plants.map(({ id }) => id);
}

async function skipRestingSeason(context, plantIds) {
  return listIds((await snoozePlants(context, { plantIds, target: 'restEnd' })).changedPlants);
}

/**
 * Runs the commands of a user who waters what the app lists on each day before `endDate`, and the
 * early waterings of `plan` on the departure date. Returns each date with the watered ids.
 */
async function waterDayByDay(context, { today, trip, seasonConfig }, plan, endDate) {
  const waterings = [];
  for (let date = today; date < endDate; date = addDays(date, 1)) {
    const isEarly = ({ id }) =>
      date === trip.departureDate && plan.projectionsByPlantId.get(id)?.earlyDueDate;
    const listedPlants = (await advanceToDate(context, date)).filter(
      (plant) =>
        isPlantDue(plant, date) || isReadyToResume(plant, date, seasonConfig) || isEarly(plant),
    );
    const listedIds = listIds(listedPlants);
    const skipsRests = trip.skipsRestingSeason && date > trip.departureDate && listedIds.length > 0;
    const skippedIds = skipsRests ? await skipRestingSeason(context, listedIds) : [];
    const wateredIds = listedIds.filter((id) => !skippedIds.includes(id));
    if (wateredIds.length > 0) {
      waterings.push([date, listIds((await logWatering(context, wateredIds)).changedPlants)]);
    }
  }
  return waterings;
}

it('projects the waterings that the commands produce day by day', async () => {
  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const context = await createScenarioContext(scenario);
      const plan = planTrip(await advanceToDate(context, scenario.today), null, scenario);

      const expectedWaterings = await waterDayByDay(
        context,
        scenario,
        plan,
        scenario.trip.returnDate,
      );

      const days = [...plan.collectorDays, ...plan.sitterDays];
      expect(days.map(({ date, plants }) => [date, listIds(plants)])).toEqual(expectedWaterings);
    }),
    { numRuns: 20 },
  );
});

it('leaves the same schedules after logging the sheet as after watering day by day', async () => {
  await fc.assert(
    fc.asyncProperty(
      scenarioArbitrary.filter(({ trip }) => !trip.skipsRestingSeason),
      async (scenario) => {
        const { departureDate, returnDate } = scenario.trip;
        const listSchedules = async (context) =>
          (await advanceToDate(context, returnDate)).map((plant) => [
            plant.lastWateringDate,
            plant.nextWateringDate,
          ]);
        const dailyContext = await createScenarioContext(scenario);
        const sheetContext = await createScenarioContext(scenario);
        const plan = planTrip(await advanceToDate(sheetContext, scenario.today), null, scenario);
        await waterDayByDay(dailyContext, scenario, plan, returnDate);
        await printSitterSheet(
          sheetContext,
          { ...createSheetOptions(), plan, output: 'print' },
          {},
        );
        await waterDayByDay(sheetContext, scenario, plan, addDays(departureDate, 1));
        await advanceToDate(sheetContext, returnDate);

        await logSitterSheet(sheetContext);

        expect(await listSchedules(sheetContext)).toEqual(await listSchedules(dailyContext));
      },
    ),
    { numRuns: 4 },
  );
});
