import { createWateredPlant } from '../../../../test/fixtures/createWateredPlant';
import { HEMISPHERE_START_MONTHS } from '../../../constants/watering';
import { editPlants } from '../plants/editPlants';
import { updateSeasons } from '../settings/updateSeasons';
import { snoozePlants } from './snoozePlants';

/** Stores a plant that rests in summer, the season of today, until 1 September. */
function createWinterGrower(lastWateringDate, nextWateringDate) {
  const intervals = {
    intervalSpring: 14,
    intervalSummer: null,
    intervalAutumn: 10,
    intervalWinter: 10,
  };
  return createWateredPlant({ ...intervals, nextWateringDate, nextWateringSource: 'auto' }, [
    lastWateringDate,
  ]);
}

function createCustomSeasons(changedMonths) {
  const customSeasonStartMonths = { ...HEMISPHERE_START_MONTHS.north, ...changedMonths };
  return { seasonMode: 'custom', customSeasonStartMonths };
}

it.each([
  ['a later date', '2027-10-05', { untilDate: '2027-08-12' }, 'laterDate'],
  ['a longer rest', null, { untilDate: '2027-08-12' }, 'laterDate'],
  ['a rest', null, { dayCount: 3 }, 'resting'],
  ['a date outside its rest', '2027-10-05', 'restEnd', 'noRest'],
])(
  'skips a plant with %s (%s) for the target %j',
  async (_, storedDate, target, expectedReason) => {
    const { context, plantIds, readPlant } = await createWinterGrower('2027-06-05', storedDate);
    const expectedPlant = await readPlant();

    const { skippedCounts } = await snoozePlants(context, { plantIds, target });

    expect([...skippedCounts]).toEqual([[expectedReason, 1]]);
    expect(await readPlant()).toEqual(expectedPlant);
  },
);

it('does not make a plant without a planned watering due', async () => {
  const { context, plantIds, readPlant } = await createWateredPlant({
    intervalSpring: null,
    intervalSummer: null,
    intervalAutumn: null,
    intervalWinter: null,
    nextWateringDate: null,
  });

  const { skippedCounts } = await snoozePlants(context, { plantIds, target: { dayCount: 3 } });

  expect([...skippedCounts]).toEqual([['noDate', 1]]);
  expect((await readPlant()).nextWateringDate).toBeNull();
});

it('extends a rest to a later date', async () => {
  const { context, plantIds, readPlant } = await createWinterGrower('2027-06-05', null);

  await snoozePlants(context, { plantIds, target: { untilDate: '2027-09-20' } });

  expect((await readPlant()).nextWateringDate).toBe('2027-09-20');
});

it('keeps a picked date that equals the end of the rest when the seasons change', async () => {
  const { context, plantIds, readPlant } = await createWinterGrower('2027-05-28', '2027-06-11');
  await snoozePlants(context, { plantIds, target: { untilDate: '2027-09-01' } });

  await updateSeasons(context, createCustomSeasons({ autumn: 10 }));

  expect((await readPlant()).nextWateringDate).toBe('2027-09-01');
});

describe('a skipped season', () => {
  async function skipSummer() {
    const fixture = await createWinterGrower('2027-05-28', '2027-06-11');
    fixture.context.clock.now = new Date('2027-05-28T10:00Z');
    await snoozePlants(fixture.context, { plantIds: fixture.plantIds, target: 'restEnd' });
    return fixture;
  }

  it.each([
    ['2027-05-29', { autumn: 10 }, '2027-10-01'],
    ['2027-07-10', { autumn: 10 }, '2027-10-01'],
    ['2027-09-05', { autumn: 10 }, '2027-10-01'],
    ['2027-07-10', { autumn: 8 }, '2027-08-01'],
    ['2027-07-10', { winter: 11 }, '2027-09-01'],
    ['2027-09-05', { winter: 11 }, '2027-09-01'],
    ['2027-07-10', HEMISPHERE_START_MONTHS.south, '2027-06-07'],
  ])('on %s follows the start months %j to %s', async (today, changedMonths, expectedDate) => {
    const { context, readPlant } = await skipSummer();
    context.clock.now = new Date(`${today}T10:00Z`);

    await updateSeasons(context, createCustomSeasons(changedMonths));

    expect((await readPlant()).nextWateringDate).toBe(expectedDate);
  });

  it.each(['2027-05-29', '2027-07-10'])(
    'on %s survives a reverted hemisphere change',
    async (today) => {
      const { context, readPlant } = await skipSummer();
      context.clock.now = new Date(`${today}T10:00Z`);

      await updateSeasons(context, createCustomSeasons(HEMISPHERE_START_MONTHS.south));
      await updateSeasons(context, createCustomSeasons(HEMISPHERE_START_MONTHS.north));

      expect((await readPlant()).nextWateringDate).toBe('2027-09-01');
    },
  );

  it('is not ended by a snooze', async () => {
    const { context, plantIds } = await skipSummer();

    const { skippedCounts } = await snoozePlants(context, { plantIds, target: { dayCount: 3 } });

    expect([...skippedCounts]).toEqual([['resting', 1]]);
  });

  it.each([
    [{ intervalSpring: 20 }, '2027-09-01'],
    [{ intervalAutumn: null }, '2027-12-01'],
  ])('follows the intervals %j to %s', async (edit, expectedDate) => {
    const { context, plantIds, readPlant } = await skipSummer();

    await editPlants(context, { plantIds, edit });

    expect((await readPlant()).nextWateringDate).toBe(expectedDate);
  });
});
