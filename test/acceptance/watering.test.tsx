import { screen } from '@testing-library/react-native';
import {
  createCareLogFixture,
  createPlantFixture,
  createPlantFixtures,
} from '../fixtures/recordFixtures';
import {
  countRows,
  waitForRowNames,
  waitForRows,
  waitForTextRemoval,
} from '../helpers/appAssertions';
import { createTestServices } from '../helpers/createTestContext';
import { renderApp } from '../helpers/renderApp';
import {
  confirmPicker,
  openPlant,
  openTab,
  pressButton,
  returnToForeground,
  selectPlantRows,
} from '../helpers/userActions';

const SCHEDULE_SQL = 'SELECT next_watering_date, next_watering_source FROM plants';

async function openAgave(overrides = {}, wateringDates = []) {
  const plant = createPlantFixture({ name: 'Agave', intervalSummer: 7, ...overrides });
  const careLogs = wateringDates.map((date) => createCareLogFixture(plant, { date }));
  const app = await renderApp({ plants: [plant], careLogs });
  await openPlant('Agave');
  return app;
}

describe('the suggested next date', () => {
  it('is 17 July after a watering on 10 July with a summer interval of 7 (check 5)', async () => {
    await openAgave();

    await openTab('Care log');
    await pressButton('Add log');
    await pressButton('Save');

    expect(await screen.findByText(/17 July/)).toBeOnTheScreen();
  });

  it('stays automatic when accepted', async () => {
    const app = await openAgave();

    await pressButton('Water now');
    await pressButton('Done');

    await waitForRows(app, SCHEDULE_SQL, [['2027-07-17', 'auto']]);
  });

  it('becomes manual when edited', async () => {
    const app = await openAgave();

    await pressButton('Water now');
    await pressButton('One day later');
    await pressButton('Done');

    await waitForRows(app, SCHEDULE_SQL, [['2027-07-18', 'manual']]);
  });

  it('is replaced by a date picker when the season has no interval', async () => {
    const app = await openAgave({ intervalSummer: null });
    await pressButton('Water now');
    await screen.findByText('Summer has no watering interval');

    await pressButton('Pick a date');
    await confirmPicker('2027-08-01');
    await pressButton('Done');

    await waitForRows(app, SCHEDULE_SQL, [['2027-08-01', 'manual']]);
  });

  it('can skip a season without an interval in one tap', async () => {
    const app = await openAgave({ intervalSummer: 60, intervalWinter: 10 });
    await pressButton('Water now');

    await pressButton(/^Rest until/);

    await waitForRows(app, SCHEDULE_SQL, [['2027-12-01', 'restEnd']]);
  });

  it('keeps the offer to rest while the date is stepped', async () => {
    await openAgave({ intervalSummer: 60, intervalWinter: 10 });
    await pressButton('Water now');

    await pressButton('One day later');
    await pressButton('One day later');

    expect(screen.getByText(/10 September/)).toBeOnTheScreen();
    expect(screen.getByText('Autumn has no watering interval')).toBeOnTheScreen();
  });

  it('counts from today although a watering is dated next year', async () => {
    await openAgave({ nextWateringDate: '2028-07-17' }, ['2028-07-10']);

    await pressButton('Water now');

    expect(await screen.findByRole('heading', { name: 'Watered today' })).toBeOnTheScreen();
    expect(screen.getByText(/^In 7 days/)).toBeOnTheScreen();
  });

  it('is reverted by Undo', async () => {
    const app = await openAgave({ nextWateringDate: '2027-07-02', nextWateringSource: 'manual' });
    await pressButton('Water now');

    await pressButton('Undo');

    await waitForRows(app, SCHEDULE_SQL, [['2027-07-02', 'manual']]);
  });
});

describe('the care log', () => {
  it('recalculates the date after the latest watering is edited', async () => {
    const app = await openAgave({}, ['2027-07-01']);
    await openTab('Care log');
    await pressButton(/Watered/);

    await pressButton(/^Date/);
    await confirmPicker('2027-07-05');
    await pressButton('Save');

    await waitForRows(app, SCHEDULE_SQL, [['2027-07-12', 'auto']]);
  });

  it('deletes a log', async () => {
    await openAgave({}, ['2027-07-01']);
    await openTab('Care log');
    await pressButton(/Watered/);

    await pressButton('Delete log');

    expect(await screen.findByText('No care logged yet')).toBeOnTheScreen();
  });

  it('is deleted with its plant (check 12)', async () => {
    const app = await openAgave({}, ['2027-07-01']);

    await pressButton('More actions');
    await pressButton('Delete plant');

    await waitForRows(app, 'SELECT * FROM care_logs', []);
  });

  it('rejects a date after today', async () => {
    await openAgave();
    await openTab('Care log');
    await pressButton('Add log');

    await pressButton(/^Date/);
    await confirmPicker('2027-07-11');
    await pressButton('Save');

    expect(await screen.findByText('The date cannot be after today.')).toBeOnTheScreen();
  });
});

describe('"Time to Water"', () => {
  it('lists a plant that was due yesterday (check 6)', async () => {
    await renderApp({
      plants: [createPlantFixture({ name: 'Agave', nextWateringDate: '2027-07-09' })],
    });

    expect(await screen.findByRole('heading', { name: 'Time to Water' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Agave · 1 day late' })).toBeOnTheScreen();
  });

  it.each([
    ['Pacific/Auckland', '2027-07-10T11:59:00Z'],
    ['America/Los_Angeles', '2027-07-11T06:59:00Z'],
  ])('appears on foreground after midnight in %s', async (timeZone, timeBeforeMidnight) => {
    const services = createTestServices();
    Object.assign(services.clock, { timeZone, now: new Date(timeBeforeMidnight) });
    await renderApp(
      { plants: [createPlantFixture({ name: 'Agave', nextWateringDate: '2027-07-11' })] },
      services,
    );
    await waitForRowNames(['Agave']);

    services.clock.now = new Date(Date.parse(timeBeforeMidnight) + 60_000);
    await returnToForeground();

    expect(await screen.findByText('Time to Water')).toBeOnTheScreen();
  });

  it('is followed by plants whose season without an interval has ended', async () => {
    const plant = createPlantFixture({ intervalSummer: 7 });

    await renderApp({
      plants: [plant],
      careLogs: [createCareLogFixture(plant, { date: '2027-04-01' })],
    });

    expect(await screen.findByRole('heading', { name: 'Ready to resume' })).toBeOnTheScreen();
  });
});

describe('watering from the list', () => {
  const plants = createPlantFixtures(3, {
    intervalSummer: 7,
    nextWateringDate: '2027-07-09',
    nextWateringSource: 'manual',
  });

  it('logs each selected plant and leaves none due (check 7)', async () => {
    const app = await renderApp({ plants });

    await selectPlantRows('Plant 1', 'Plant 2', 'Plant 3');
    await pressButton('Water selected');

    await waitForTextRemoval('Time to Water');
    expect(await countRows(app, 'care_logs')).toBe(3);
  });

  it('waters one plant in one tap', async () => {
    const app = await renderApp({ plants });

    await pressButton('Water Plant 2');

    await waitForRows(app, 'SELECT plant_id FROM care_logs', [[plants[1].id]]);
  });

  it('restores every column when "Water all" is undone', async () => {
    const app = await renderApp({ plants });
    const expectedRows = await app.executeSql('SELECT * FROM plants');
    await pressButton('Water all');

    await pressButton('Undo');

    await waitForRows(app, 'SELECT * FROM plants', expectedRows);
    expect(await countRows(app, 'care_logs')).toBe(0);
  });
});
