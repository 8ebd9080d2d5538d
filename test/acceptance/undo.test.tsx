import { screen } from '@testing-library/react-native';
import { createPlantFixtures } from '../fixtures/recordFixtures';
import { waitForRows } from '../helpers/appAssertions';
import { renderApp } from '../helpers/renderApp';
import { chooseOption, openTab, pressButton, setSwitch } from '../helpers/userActions';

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

it('withdraws Undo at the next write to the collection', async () => {
  const app = await waterFirstPlant();
  await openTab('Settings');
  await pressButton(/^Seasons/);
  await chooseOption('Southern hemisphere');
  const undoButton = screen.getByRole('button', { name: 'Undo' });

  await pressButton('Save');
  await waitForSetting(app, 'seasonMode', 'south');

  expect(undoButton).not.toBeOnTheScreen();
});

it('keeps Undo after a write to the settings', async () => {
  const app = await waterFirstPlant();
  await openTab('Settings');

  await setSwitch('Daily summary', true);
  await waitForSetting(app, 'dailySummaryEnabled', true);

  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});
