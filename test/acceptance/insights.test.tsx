import { screen } from '@testing-library/react-native';
import { createCareLogFixture, createPlantFixture } from '../fixtures/recordFixtures';
import { renderApp } from '../helpers/renderApp';
import { pressButton } from '../helpers/userActions';

const agave = createPlantFixture({
  name: 'Agave parryi',
  purchaseDate: '2025-03-01',
  priceAmount: 1000,
});
const plants = [
  agave,
  createPlantFixture({ name: 'agave titanota', purchaseDate: '2025-07-10', priceAmount: 250 }),
  createPlantFixture({
    name: 'Lithops julii',
    purchaseDate: '2025-09-01',
    priceAmount: 98000,
    currency: 'JPY',
  }),
  createPlantFixture({
    name: 'Aloe vera',
    purchaseDate: '2026-01-01',
    status: 'dead',
    statusChangedDate: '2026-06-01',
  }),
];
const careLogs = [
  createCareLogFixture(agave, { date: '2026-07-31' }),
  createCareLogFixture(agave, { date: '2026-08-01' }),
  createCareLogFixture(agave, { date: '2027-05-10', type: 'repotting' }),
];

async function openInsights(seed = { plants, careLogs }) {
  await renderApp(seed);
  await pressButton('Insights');
  await screen.findByText('Collection size');
}

it('describes the size chart in text', async () => {
  await openInsights();

  expect(screen.getByLabelText(/1 in Mar.* 2025, 3 today/)).toBeOnTheScreen();
});

it('counts a genus regardless of letter case', async () => {
  await openInsights();

  expect(screen.getByLabelText('Agave: 2')).toBeOnTheScreen();
});

it('counts names without a genus as "Other"', async () => {
  const names = ['Agave parryi', 'E. lola', 'String of pearls'];

  await openInsights({ plants: names.map((name) => createPlantFixture({ name })) });

  expect(screen.getByLabelText('Other: 2')).toBeOnTheScreen();
});

it('totals each currency separately', async () => {
  await openInsights();

  expect(screen.getByLabelText(/^2025: \D*12\.50/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^2025: \D*980/)).toBeOnTheScreen();
});

it('counts only the care of the last twelve months', async () => {
  await openInsights();

  expect(screen.getByLabelText('Watering: 1')).toBeOnTheScreen();
});

it('ranks a plant that was never repotted by its purchase date', async () => {
  await openInsights();

  expect(screen.getAllByRole('button', { name: /year|month/ })[0]).toHaveTextContent(
    /titanota.*2 years.*Never repotted/,
  );
});

it('explains each chart that has too little data', async () => {
  await openInsights({ plants: [createPlantFixture({ purchaseDate: '2027-07-10' })] });

  expect(screen.getAllByText('Not enough to show yet')).toHaveLength(6);
});
