import { createWateredPlant } from '../../../../test/fixtures/createWateredPlant';
import { deleteCareLog, editCareLog } from './editCareLog';

describe('editing logs', () => {
  it('recalculates from the previous watering when the latest is deleted', async () => {
    const { context, careLogs, readPlant } = await createWateredPlant();

    await deleteCareLog(context, careLogs[1].id);

    expect((await readPlant()).nextWateringDate).toBe('2027-06-27');
  });

  it('keeps the date when an older watering is deleted', async () => {
    const { context, careLogs, readPlant } = await createWateredPlant();

    await deleteCareLog(context, careLogs[0].id);

    expect((await readPlant()).nextWateringDate).toBe('2027-07-05');
  });

  it('clears the date when the only watering is deleted', async () => {
    const { context, careLogs, readPlant } = await createWateredPlant({}, ['2027-07-01']);

    await deleteCareLog(context, careLogs[0].id);

    expect((await readPlant()).nextWateringDate).toBeNull();
  });

  it('recalculates when the latest watering becomes another care type', async () => {
    const { context, careLogs, readPlant } = await createWateredPlant();
    const fields = { type: 'fertilizing', date: '2027-07-01', note: null };

    await editCareLog(context, { careLogId: careLogs[1].id, fields });

    expect((await readPlant()).nextWateringDate).toBe('2027-06-27');
  });
});
