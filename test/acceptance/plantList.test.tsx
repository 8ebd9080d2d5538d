import { screen } from '@testing-library/react-native';
import { createPlantFixture, createPlantFixtures } from '../fixtures/recordFixtures';
import { waitForRowNames, waitForRows } from '../helpers/appAssertions';
import { createTestServices } from '../helpers/createTestContext';
import { interceptSql } from '../helpers/interceptSql';
import { renderApp, restartApp } from '../helpers/renderApp';
import {
  chooseOption,
  enterText,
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

it('shows the accession number in a row', async () => {
  await renderApp({ plants: [createPlantFixture({ accessionNumber: '88', location: 'Patio' })] });

  expect(await screen.findByText('No. 88 · Patio')).toBeOnTheScreen();
});

it('shows the price in a row when sorted by price', async () => {
  await renderApp({ plants, settings: { sortKey: 'priceAmount' } });

  expect(await screen.findByText('€9.00')).toBeOnTheScreen();
});

it('shows the year of a watering date that is a year away', async () => {
  await renderApp({ plants: [createPlantFixture({ nextWateringDate: '2028-07-14' })] });

  expect(await screen.findByText(/Jul.* 2028/)).toBeOnTheScreen();
});

/** `pauseDatabase` delays every SQL statement until the function that it returns is called. */
function createPausableServices() {
  let pause = Promise.resolve();
  const services = interceptSql(createTestServices(), () => pause);
  function pauseDatabase() {
    let resumeDatabase;
    pause = new Promise((resolve) => (resumeDatabase = resolve));
    return resumeDatabase;
  }
  return { services, pauseDatabase };
}

describe('filters', () => {
  const locatedPlants = [
    createPlantFixture({ name: 'Aloe ferox', location: 'Patio', status: 'dead' }),
    createPlantFixture({ name: 'Aloe vera', location: 'Balcony', status: 'dormant' }),
    createPlantFixture({ name: 'Sedum acre', location: 'Balcony' }),
  ];

  it('applies both of two status taps that precede the first write', async () => {
    const { services, pauseDatabase } = createPausableServices();
    await renderApp({ plants: locatedPlants }, services);
    await screen.findByText('All plants');
    const resumeDatabase = pauseDatabase();

    await toggleCheckbox('Dormant');
    await toggleCheckbox('Dead');
    resumeDatabase();

    await waitForRowNames(['Aloe ferox', 'Aloe vera']);
  });

  it('hides former plants with "Living"', async () => {
    await renderApp({ plants: locatedPlants });

    await toggleCheckbox('Living');

    await waitForRowNames(['Aloe vera', 'Sedum acre']);
  });

  it('filters by genus', async () => {
    await renderApp({ plants: locatedPlants });
    await pressButton('Filter');

    await chooseOption('Aloe (2)');

    await waitForRowNames(['Aloe ferox', 'Aloe vera']);
  });

  it('names every active filter outside the scrolling list', async () => {
    const settings = { locationFilter: 'Patio', genusFilter: 'Aloe', statusFilter: ['dead'] };

    await renderApp({ plants: locatedPlants, settings });

    expect(await screen.findByText('Showing only: Patio · Aloe · Dead')).toBeOnTheScreen();
  });

  it('clears the filter of a location whose last plant was moved', async () => {
    const app = await renderApp({ plants: locatedPlants, settings: { locationFilter: 'Balcony' } });
    await selectPlantRows('Aloe vera', 'Sedum acre');
    await pressButton('More actions');
    await pressButton('Move to a location');
    await enterText('Location', 'Cellar');

    await pressButton('Save');

    await waitForRowNames(['Aloe ferox', 'Aloe vera', 'Sedum acre']);
    await waitForRows(app, "SELECT value FROM settings WHERE key = 'locationFilter'", [['null']]);
  });

  it('clears the filter of a genus that no plant has', async () => {
    await renderApp({ plants: locatedPlants, settings: { genusFilter: 'Agave' } });

    await waitForRowNames(['Aloe ferox', 'Aloe vera', 'Sedum acre']);
  });
});

describe('"Time to Water"', () => {
  /** The last plant is the most overdue. */
  function createDuePlants(plantCount: number) {
    return createPlantFixtures(plantCount, { location: 'Patio' }).map((plant, index) => ({
      ...plant,
      nextWateringDate: `2027-07-0${9 - index}`,
    }));
  }

  async function listWaterButtonLabels() {
    const buttons = await screen.findAllByRole('button', { name: /^Water Plant/ });
    return buttons.map((button) => button.props.accessibilityLabel).sort();
  }

  it('shows all of five due plants', async () => {
    await renderApp({ plants: createDuePlants(5) });

    expect(await listWaterButtonLabels()).toHaveLength(5);
  });

  it('shows the three most overdue of six due plants', async () => {
    await renderApp({ plants: createDuePlants(6) });

    expect(await listWaterButtonLabels()).toEqual([
      'Water Plant 4',
      'Water Plant 5',
      'Water Plant 6',
    ]);
  });

  it('shows every due plant after "Show all"', async () => {
    await renderApp({ plants: createDuePlants(6) });

    await pressButton('Show all 6');

    expect(await listWaterButtonLabels()).toHaveLength(6);
  });

  it('names the filtered location in its heading', async () => {
    await renderApp({ plants: createDuePlants(2), settings: { locationFilter: 'Patio' } });

    expect(await screen.findByText('2 · Patio')).toBeOnTheScreen();
  });
});

it('shows genus headings for 50 plants', async () => {
  const sedums = createPlantFixtures(49, { name: 'Sedum acre' });

  await renderApp({
    plants: [...sedums, createPlantFixture({ name: 'Aloe vera' })],
    isUnlocked: true,
  });

  expect(await screen.findByRole('heading', { name: 'Sedum' })).toBeOnTheScreen();
});
