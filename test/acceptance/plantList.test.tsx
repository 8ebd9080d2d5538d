import { screen } from '@testing-library/react-native';
import { createPlantFixture } from '../fixtures/recordFixtures';
import { waitForRowNames } from '../helpers/appAssertions';
import { renderApp, restartApp } from '../helpers/renderApp';
import {
  chooseOption,
  openTab,
  pressButton,
  selectPlantRows,
  toggleCheckbox,
} from '../helpers/userActions';

const plants = [
  createPlantFixture({ name: 'Crassula', priceAmount: 100, status: 'dormant' }),
  createPlantFixture({ name: 'agave' }),
  createPlantFixture({ name: 'Bulbine', priceAmount: 900 }),
];

it('sorts by name regardless of letter case', async () => {
  await renderApp({ plants });

  await waitForRowNames(['agave', 'Bulbine', 'Crassula']);
});

it('sorts by descending price with empty prices last', async () => {
  await renderApp({ plants });

  await pressButton('Sort by: Name');
  await openTab('Descending');
  await chooseOption('Price');

  await waitForRowNames(['Bulbine', 'Crassula', 'agave']);
});

it('keeps the status filter across a restart', async () => {
  const app = await renderApp({ plants });
  await toggleCheckbox('Dormant');

  await restartApp(app);

  await waitForRowNames(['Crassula']);
});

it('offers to clear a filter without results', async () => {
  await renderApp({ plants, settings: { statusFilter: ['dead'] } });

  await pressButton('Clear filters');

  await waitForRowNames(['agave', 'Bulbine', 'Crassula']);
});

it('keeps the gallery layout across a restart', async () => {
  const app = await renderApp({ plants });
  await pressButton('Show as gallery');

  await restartApp(app);

  expect(await screen.findByRole('button', { name: 'Show as list' })).toBeOnTheScreen();
});

it('supports multi-select in the gallery', async () => {
  await renderApp({ plants, settings: { plantLayout: 'gallery' } });

  await selectPlantRows('agave', 'Crassula');

  expect(await screen.findByText('2 selected')).toBeOnTheScreen();
});

it('limits "Select all" to the filtered plants', async () => {
  await renderApp({ plants, settings: { statusFilter: ['growing'] } });
  await pressButton('More actions');
  await pressButton('Select plants');

  await pressButton('Select all');

  expect(await screen.findByText('2 selected')).toBeOnTheScreen();
});
