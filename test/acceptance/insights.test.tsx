import { screen } from '@testing-library/react-native';
import {
  createCareLogFixture,
  createPhotoFixture,
  createPlantFixture,
} from '../fixtures/recordFixtures';
import { waitForRowNames } from '../helpers/appAssertions';
import { createTestServices } from '../helpers/createTestContext';
import { interceptSql } from '../helpers/interceptSql';
import { renderApp } from '../helpers/renderApp';
import { chooseOption, pressButton, selectPlantRows } from '../helpers/userActions';

// Today is 10 July 2027. Each expected figure is worked out by hand from the records of its test.

const agave = createPlantFixture({ name: 'Agave parryi', purchaseDate: '2025-03-01' });
const lithops = createPlantFixture({ name: 'Lithops julii', purchaseDate: '2027-02-01' });

function createFormerPlant(name, status, fields = {}) {
  const dates = { purchaseDate: '2026-05-01', statusChangedDate: '2027-04-01' };
  return createPlantFixture({ name, status, ...dates, ...fields });
}

async function openInsights(seed, services?) {
  await renderApp(seed, services);
  await pressButton('Insights');
  await findFigure(/^In your collection/);
}

function findFigure(name) {
  return screen.findByRole('button', { name });
}

function listFigures(name) {
  return screen.getAllByRole('button', { name }).map(({ props }) => props.accessibilityLabel);
}

describe('the headline', () => {
  const HEADLINE_PATTERN = /^(In your collection|Added|Lost|Sold or given):/;
  const plants = [
    agave,
    lithops,
    createFormerPlant('Aloe vera', 'dead'),
    createFormerPlant('Aloe humilis', 'sold'),
    createFormerPlant('Agave titanota', 'given_away'),
  ];

  it('counts this year', async () => {
    await openInsights({ plants });

    expect(listFigures(HEADLINE_PATTERN)).toEqual([
      'In your collection: 2 plants · 2 genera · Today',
      'Added: 1',
      'Lost: 1',
      'Sold or given: 2',
    ]);
  });

  it('counts a past year as it ended', async () => {
    await openInsights({ plants });

    await pressButton('Period: 2027');
    await chooseOption('2026');

    await findFigure('Added: 3');
    expect(listFigures(HEADLINE_PATTERN)).toEqual([
      'In your collection: 4 plants · 2 genera · At the end of 2026',
      'Added: 3',
    ]);
  });
});

it('totals all time per currency, with the undated prices', async () => {
  const sale = { priceAmount: 250, salePriceAmount: 900, saleCurrency: 'GBP' };
  const plants = [
    createPlantFixture({ priceAmount: 1000 }),
    createFormerPlant('Aloe vera', 'sold', sale),
    { ...agave, priceAmount: 475, currency: 'GBP' },
  ];
  await openInsights({ plants });

  await pressButton('Period: 2027');
  await chooseOption('All time');

  await screen.findByText('Collection size');
  expect(listFigures(/^(Spending|Income):/)).toEqual([
    'Spending: €12.50 · spent on 2 plants',
    'Spending: £4.75 · spent on 1 plant',
    'Income: £9.00 · from 1 sale',
  ]);
});

it('opens exactly the plants lost to a cause in that year', async () => {
  const plants = [
    createFormerPlant('Aloe vera', 'dead', { statusReason: 'Frost' }),
    createFormerPlant('Aloe humilis', 'dead', { statusReason: 'FROST' }),
    createFormerPlant('Aloe juvenna', 'dead', { statusReason: 'Rot' }),
    createFormerPlant('Aloe ferox', 'dead', {
      statusReason: 'Frost',
      statusChangedDate: '2026-12-31',
    }),
    createFormerPlant('Aloe striata', 'sold', { statusReason: 'Frost' }),
  ];
  await openInsights({ plants });

  await pressButton('Frost: 2');

  await waitForRowNames(['Aloe vera', 'Aloe humilis']);
});

it('opens the plants cared for in a month', async () => {
  const careLogs = [
    createCareLogFixture(agave, { date: '2027-01-01' }),
    createCareLogFixture(agave, { date: '2027-01-31' }),
    createCareLogFixture(lithops, { date: '2027-02-01' }),
  ];
  await openInsights({ plants: [agave, lithops], careLogs });

  await pressButton('Next month');
  await pressButton('Watering · January: 2');

  await waitForRowNames(['Agave parryi']);
});

it('counts a plant that flowered twice once', async () => {
  const careLogs = [
    createCareLogFixture(lithops, { type: 'flowering', date: '2027-03-01' }),
    createCareLogFixture(lithops, { type: 'flowering', date: '2027-05-01' }),
    createCareLogFixture(agave, { type: 'flowering', date: '2026-05-01' }),
  ];
  await openInsights({ plants: [agave, lithops], careLogs });

  await pressButton('In flower · 1 plant');

  await waitForRowNames(['Lithops julii']);
});

it('compares the first and last photo of the year', async () => {
  const photos = ['2025-03-01', '2027-01-05', '2027-06-05'].map((takenAt) =>
    createPhotoFixture(agave, { takenAt }),
  );
  await openInsights({ plants: [agave], photos });

  await pressButton(/^Compare/);

  await screen.findByRole('heading', { name: 'Compare' });
  expect(screen.getByText('5 months apart')).toBeOnTheScreen();
});

it('leaves out the sections without data', async () => {
  await openInsights({ plants: [agave] });

  expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual([
    'Insights',
    'Genera',
    'Longest without repotting',
    'Longest without a photo',
  ]);
});

it('counts a bulk watering only once it is visible again', async () => {
  const beforeStatement = jest.fn();
  await openInsights({ plants: [agave] }, interceptSql(createTestServices(), beforeStatement));
  await pressButton('Agave: 1');
  await selectPlantRows('Agave parryi');
  beforeStatement.mockClear();

  await pressButton('Water selected');
  await screen.findByRole('button', { name: 'Undo' });
  const statementsWhileHidden = beforeStatement.mock.calls.join();
  await pressButton('Back');

  expect(await findFigure('Watering: 1')).toBeOnTheScreen();
  expect(statementsWhileHidden).not.toContain('group by');
});

it('opens a figure without the selection made in the plant list', async () => {
  await renderApp({ plants: [agave, lithops] });
  await selectPlantRows('Lithops julii');

  await pressButton('Insights');
  await pressButton('Agave: 1');

  expect(await screen.findByRole('button', { name: 'Actions for all' })).toBeOnTheScreen();
});
