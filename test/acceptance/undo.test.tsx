import { screen } from '@testing-library/react-native';
import { createPlantFixtures } from '../fixtures/recordFixtures';
import { waitForRows } from '../helpers/appAssertions';
import { renderApp } from '../helpers/renderApp';
import { openPlant, openTab, pressButton, setSwitch } from '../helpers/userActions';

async function waterFirstPlant() {
  const plants = createPlantFixtures(2, { intervalSummer: 7, nextWateringDate: '2027-07-09' });
  const app = await renderApp({ plants });
  await pressButton('Water Plant 1');
  await screen.findByRole('button', { name: 'Undo' });
  return app;
}

function waitForSetting(app, key, expectedValue) {
  return waitForRows(app, `SELECT value FROM settings WHERE key = '${key}'`, [
    [JSON.stringify(expectedValue)],
  ]);
}

it('names the plant beside Undo', async () => {
  await waterFirstPlant();

  expect(screen.getByText('Plant 1 watered')).toBeOnTheScreen();
});

it('confirms an undo', async () => {
  await waterFirstPlant();

  await pressButton('Undo');

  expect(await screen.findByText('Undone: Plant 1 watered')).toBeOnTheScreen();
});

// A form, a sheet or a new toast also removes Undo, so the write must involve none of them.
it('withdraws Undo at the next write to the collection', async () => {
  const app = await waterFirstPlant();
  await openPlant('Plant 1');
  await pressButton(/Every 7 days in summer/);
  const undoButton = screen.getByRole('button', { name: 'Undo' });

  await setSwitch('Remind me', true);
  await waitForRows(app, 'SELECT reminder_enabled FROM plants', [[1], [0]]);

  expect(undoButton).not.toBeOnTheScreen();
});

it('keeps Undo after a write to the settings', async () => {
  const app = await waterFirstPlant();
  await openTab('Settings');

  await setSwitch('Daily summary', true);
  await waitForSetting(app, 'dailySummaryEnabled', true);

  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});
