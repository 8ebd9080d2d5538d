import { createWateredPlant } from '../../../../test/fixtures/createWateredPlant';
import { undoChange } from '../undoChange';
import { logCare, logWatering } from './logCare';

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

  it('gives a former plant no date after a watering', async () => {
    const { context, plantIds, readPlant } = await createWateredPlant({
      status: 'sold',
      nextWateringDate: null,
    });
    const fields = { type: 'watering', date: '2027-07-10', note: null };

    await logCare(context, { plantIds, fields });

    expect(await readPlant()).toMatchObject({
      lastWateringDate: '2027-07-10',
      nextWateringDate: null,
    });
  });

  it('rejects a date after today', async () => {
    const { context, plantIds } = await createWateredPlant();
    const fields = { type: 'watering', date: '2027-07-11', note: null };

    await expect(logCare(context, { plantIds, fields })).rejects.toThrow('futureDate');
  });
});
