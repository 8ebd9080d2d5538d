import { screen, waitFor } from '@testing-library/react-native';
import * as plantSortModule from '../../src/utils/domain/plants/plantSort';
import { createPlantFixture } from '../fixtures/recordFixtures';
import { waitForRowNames, waitForRows } from '../helpers/appAssertions';
import { renderApp } from '../helpers/renderApp';
import {
  openLink,
  pressButton,
  pressElement,
  setSwitch,
  toggleCheckbox,
} from '../helpers/userActions';

const plants = [
  ['Agave', 'Shelf 2'],
  ['Bulbine', 'shelf 2'],
  ['Crassula', 'Shelf 10'],
  ['Dudleya', 'Shelf 10'],
].map(([name, location]) =>
  createPlantFixture({ name, location, intervalSummer: 7, nextWateringDate: '2027-07-09' }),
);

const LOG_QUERY = `SELECT name, type FROM care_logs JOIN plants ON plants.id = plant_id
  ORDER BY name, type`;
const FIRST_STEP_LOGS = [
  ['Agave', 'watering'],
  ['Bulbine', 'watering'],
];

const findHeading = (name) => screen.findByRole('heading', { name });

async function startRound(seed = {}) {
  const app = await renderApp({ plants, ...seed });
  await pressButton('Start round');
  return app;
}

async function completeFirstStep(wateredCount = 2) {
  await pressButton(`Water ${wateredCount} and go to Shelf 10`);
  await findHeading('Shelf 10');
}

it('starts with the due plants of the first location, all checked', async () => {
  await startRound({ plants: [...plants, createPlantFixture({ location: 'Shelf 2' })] });

  const tiles = await screen.findAllByRole('checkbox', { checked: true });

  expect(tiles.map((tile) => tile.props.accessibilityLabel)).toEqual(['Agave', 'Bulbine']);
});

it('takes one tap per location and ends on a summary', async () => {
  await startRound();

  await completeFirstStep();
  await pressButton('Water 2 and finish');

  expect(await screen.findByText('4 plants watered')).toBeOnTheScreen();
});

it('snoozes a plant that is left dry by 3 days', async () => {
  const app = await startRound();

  await toggleCheckbox('Bulbine');
  await completeFirstStep(1);

  await waitForRows(app, 'SELECT next_watering_date FROM plants ORDER BY name LIMIT 2', [
    ['2027-07-17'],
    ['2027-07-13'],
  ]);
});

it('logs fertilizer for the watered plants', async () => {
  const app = await startRound();
  await toggleCheckbox('Bulbine');

  await setSwitch('With fertilizer', true);
  await completeFirstStep(1);

  await waitForRows(app, LOG_QUERY, [
    ['Agave', 'fertilizing'],
    ['Agave', 'watering'],
  ]);
});

it('ignores a tap immediately after the next location renders', async () => {
  const app = await startRound();
  await completeFirstStep();

  await pressElement(screen.getByLabelText('Water 2 and finish'));

  await screen.findByRole('button', { name: 'Water 2 and finish', disabled: false });
  await waitForRows(app, LOG_QUERY, FIRST_STEP_LOGS);
});

it('leaves a skipped location due', async () => {
  await startRound();

  await pressButton('Skip');
  await pressButton('Water 2 and finish');
  await pressButton('Done');

  await waitForRowNames(['Agave', 'Bulbine', 'Agave', 'Bulbine', 'Crassula', 'Dudleya']);
});

it('starts the next round with what is still due', async () => {
  await startRound();
  await completeFirstStep();

  await pressButton('Close');
  await pressButton('Start round');

  await findHeading('Shelf 10');
  expect(screen.getByText('Location 1 of 1')).toBeOnTheScreen();
});

it('snoozes a plant that was left dry when the round is closed in that step', async () => {
  await startRound();
  await toggleCheckbox('Bulbine');

  await pressButton('Close');

  await screen.findByText('1 plant snoozed');
  expect(screen.queryByRole('button', { name: 'Water Bulbine' })).toBeNull();
});

it('undoes only the last step, and returns to it as it was', async () => {
  const app = await startRound();
  await completeFirstStep();
  await toggleCheckbox('Dudleya');
  await pressButton('Water 1 and finish');
  await findHeading('Round finished');

  await pressButton('Undo');

  expect(await screen.findByRole('checkbox', { name: 'Dudleya' })).not.toBeChecked();
  await waitForRows(app, LOG_QUERY, FIRST_STEP_LOGS);
});

it('withdraws Undo after a plant has opened above the round', async () => {
  await startRound();
  await completeFirstStep();

  await openLink(`areole://plant/${plants[0].id}`);
  await screen.findByRole('button', { name: 'Edit plant' });
  await pressButton('Back');

  await findHeading('Shelf 10');
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

it('keeps the location and its checkbox states when the save fails', async () => {
  const app = await startRound();
  await toggleCheckbox('Bulbine');
  await app.executeSql('PRAGMA query_only = ON');

  await pressButton('Water 1 and go to Shelf 10');

  await screen.findByText(/try again/i);
  await waitFor(() => expect(screen.getByLabelText('Water 1 and go to Shelf 10')).toBeEnabled());
});

it('schedules reminders while the round is open', async () => {
  const { services } = await startRound({
    plants: plants.map((plant) => ({ ...plant, reminderEnabled: true })),
  });

  await completeFirstStep();

  await waitFor(async () => expect(await services.reminders.listScheduled()).toHaveLength(2));
});

it('does not sort the covered plant list after a step', async () => {
  // The first change after a backup updates the settings, which renders every screen.
  await startRound({ settings: { firstUnexportedChangeAt: '2027-07-09T12:00:00.000Z' } });
  const sortPlants = jest.spyOn(plantSortModule, 'sortPlants');

  await completeFirstStep();

  expect(sortPlants).not.toHaveBeenCalled();
});

it('shows the empty state when no plant is due', async () => {
  await renderApp({ plants: [createPlantFixture({ location: 'Patio' })] });
  await pressButton('Locations');

  await pressButton('Start round');

  expect(await findHeading('Nothing to water')).toBeOnTheScreen();
});
