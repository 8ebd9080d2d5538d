import { screen } from '@testing-library/react-native';
import { createPlantFixture, createPlantFixtures } from '../fixtures/recordFixtures';
import { waitForRowNames, waitForRows } from '../helpers/appAssertions';
import { renderApp } from '../helpers/renderApp';
import {
  chooseOption,
  confirmPicker,
  enterText,
  openPlant,
  pressButton,
  selectPlantRows,
  toggleCheckbox,
} from '../helpers/userActions';

const plants = [
  createPlantFixture({ name: 'Agave', location: 'Patio', nextWateringDate: '2027-07-08' }),
  createPlantFixture({ name: 'Bulbine', location: 'Patio', nextWateringDate: '2027-07-20' }),
  createPlantFixture({ name: 'Crassula', location: 'Shelf', nextWateringDate: '2027-07-08' }),
];

const BULK_ACTIONS = [
  {
    action: 'Move to a location',
    async completeAction() {
      await enterText('Location', 'Cellar');
      await pressButton('Save');
    },
    sql: 'SELECT location FROM plants',
    expectedRows: [['Cellar'], ['Cellar'], ['Shelf']],
  },
  {
    action: 'Set status',
    async completeAction() {
      await chooseOption('Dead');
      await enterText('Reason', 'Frost');
      await pressButton('Save');
    },
    sql: "SELECT status_changed_date, status_reason, next_watering_date FROM plants WHERE status = 'dead'",
    expectedRows: Array(2).fill(['2027-07-10', 'Frost', null]),
  },
  {
    action: 'Set intervals',
    async completeAction() {
      await chooseOption('Winter');
      await pressButton('Save');
    },
    sql: 'SELECT interval_winter FROM plants',
    expectedRows: [[10], [10], [null]],
  },
  {
    action: 'Add log',
    async completeAction() {
      await chooseOption('Repotting');
      await pressButton('Save');
    },
    sql: 'SELECT type FROM care_logs',
    expectedRows: [['repotting'], ['repotting']],
  },
  {
    action: 'Snooze watering',
    completeAction: () => pressButton('3 days'),
    sql: 'SELECT next_watering_date FROM plants',
    expectedRows: [['2027-07-13'], ['2027-07-23'], ['2027-07-08']],
  },
  {
    action: 'Turn reminders on',
    completeAction: () => screen.findByText('2 plants updated'),
    sql: 'SELECT reminder_enabled FROM plants',
    expectedRows: [[1], [1], [0]],
  },
];

describe.each(BULK_ACTIONS)('$action', ({ action, completeAction, sql, expectedRows }) => {
  async function applyAction() {
    await selectPlantRows('Agave', 'Bulbine');
    await pressButton('More actions');
    await pressButton(action);
    await completeAction();
  }

  it('changes only the selected plants', async () => {
    const app = await renderApp({ plants });

    await applyAction();

    await waitForRows(app, sql, expectedRows);
  });

  it('is reverted exactly by Undo', async () => {
    const app = await renderApp({ plants });
    const originalRows = await app.executeSql('SELECT * FROM plants');
    await applyAction();

    await pressButton('Undo');

    await waitForRows(app, 'SELECT * FROM plants', originalRows);
    await waitForRows(app, 'SELECT * FROM care_logs', []);
  });
});

it('waters one location in three taps', async () => {
  const app = await renderApp({ plants });

  await pressButton('Filter');
  await chooseOption(/^Shelf/);
  await waitForRowNames(['Crassula', 'Crassula']);
  await pressButton('Water all');

  await waitForRows(app, 'SELECT plant_id FROM care_logs', [[plants[2].id]]);
});

it('rests a plant until a date from its detail screen', async () => {
  await renderApp({ plants });
  await openPlant('Agave');

  await pressButton('More actions');
  await pressButton('Snooze watering');
  await pressButton('Rest until…');
  await confirmPicker('2027-10-01');

  expect(await screen.findByText(/^Water on 1 Oct/)).toBeOnTheScreen();
});

it('skips the resting season only for plants that are due in one', async () => {
  const app = await renderApp({
    plants: [
      { ...plants[0], intervalWinter: 10 },
      { ...plants[2], intervalSummer: 7 },
    ],
  });
  await selectPlantRows('Agave', 'Crassula');

  await pressButton('More actions');
  await pressButton('Snooze watering');
  await pressButton('Skip the resting season');

  await waitForRows(app, 'SELECT next_watering_date FROM plants', [['2027-12-01'], ['2027-07-08']]);
});

describe('plants that an action skips', () => {
  const deadPlants = createPlantFixtures(2, { status: 'dead' });

  it('are counted with their reason', async () => {
    await renderApp({ plants: [...plants, ...deadPlants] });
    await selectPlantRows('Agave', 'Bulbine', 'Plant 1');

    await pressButton('Water selected');

    expect(
      await screen.findByText('2 plants watered 1 plant left out: dead, sold or given away'),
    ).toBeOnTheScreen();
  });

  it('are the whole message, without Undo, when nothing changed', async () => {
    await renderApp({ plants: deadPlants });
    await selectPlantRows('Plant 1', 'Plant 2');
    await pressButton('More actions');
    await pressButton('Add log');

    await pressButton('Save');

    expect(
      await screen.findByText('2 plants left out: dead, sold or given away'),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});

it('adds the search results to the selection with "Select all"', async () => {
  await renderApp({ plants });
  await selectPlantRows('Agave');
  await enterText('Search', 'Bulbine');
  await waitForRowNames(['Bulbine']);

  await pressButton('Select all');

  expect(await screen.findByText('2 selected')).toBeOnTheScreen();
});

it.each([
  ['an interval', () => enterText('Winter interval in days', '45'), [7, 45]],
  ['a rest', () => toggleCheckbox('Winter, Rest'), [7, null]],
])('sets %s for one season and keeps the others', async (_, changeWinter, expectedIntervals) => {
  const app = await renderApp({
    plants: [{ ...plants[0], intervalSummer: 7, intervalWinter: 30 }],
  });
  await selectPlantRows('Agave');
  await pressButton('More actions');
  await pressButton('Set intervals');

  await changeWinter();
  await pressButton('Save');

  await waitForRows(app, 'SELECT interval_summer, interval_winter FROM plants', [
    expectedIntervals,
  ]);
});
