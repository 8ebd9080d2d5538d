import { screen } from '@testing-library/react-native';
import { createPlantFixture } from '../fixtures/recordFixtures';
import { waitForRowNames } from '../helpers/appAssertions';
import { renderApp } from '../helpers/renderApp';
import { enterText, pressButton } from '../helpers/userActions';

const plants = [
  createPlantFixture({ name: 'Haworthiopsis attenuata', location: 'Shelf 1', priceAmount: 400 }),
  createPlantFixture({
    name: 'Mammillaria plumosa',
    seller: 'Kakteen-Gärtnerei',
    accessionNumber: '5',
    notes: 'Swapped for an Aloe ferox',
  }),
  createPlantFixture({
    name: 'Aloe polyphylla',
    status: 'dead',
    statusChangedDate: '2026-02-03',
    statusReason: 'root rot',
  }),
];

it.each([
  ['H. attenuata', 'You already own this'],
  ['haworthia attenuata', 'You probably own this'],
  ['Mamillaria plumosa', 'You own something similar'],
  ['Mamillaria', 'You own this genus'],
  ['No. 5', 'Found by number'],
  ['Ariocarpus retusus', 'Not in your collection'],
])('for "%s", shows "%s" despite an active filter', async (query, expectedTitle) => {
  await renderApp({ plants, settings: { statusFilter: ['dormant'] } });

  await enterText('Search', query);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

it('finds a substring of any text field regardless of case and accents', async () => {
  await renderApp({ plants });

  await enterText('Search', 'GARTNER');

  await waitForRowNames(['Mammillaria plumosa']);
});

it('lists a plant found by its epithet alone as owned, not as similar', async () => {
  await renderApp({ plants });

  await enterText('Search', 'plumosa');

  expect(await screen.findByRole('heading', { name: 'In your collection' })).toBeOnTheScreen();
});

it('lists a name from the notes under its own heading, with the matched text', async () => {
  await renderApp({ plants });

  await enterText('Search', 'aloe ferox');

  expect(await screen.findByText('Not in your collection')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Found in other details' })).toBeOnTheScreen();
  expect(screen.getByText('Notes · Swapped for an Aloe ferox')).toBeOnTheScreen();
});

it('shows the location and price of a match', async () => {
  await renderApp({ plants });

  await enterText('Search', 'Haworthiopsis attenuata');

  expect(await screen.findByText(/4\.00 · Shelf 1/)).toBeOnTheScreen();
});

it('lists a dead plant under "Owned before" with its date and reason', async () => {
  await renderApp({ plants });

  await enterText('Search', 'Aloe polyphylla');

  expect(await screen.findByRole('heading', { name: 'Owned before' })).toBeOnTheScreen();
  expect(screen.getByText(/Feb.* 2026 · root rot/)).toBeOnTheScreen();
});

it('prefills the form with a name that is not owned', async () => {
  await renderApp({ plants });
  await enterText('Search', 'Ariocarpus retusus');

  await pressButton('Add plant');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Ariocarpus retusus');
});

it('completes a genus in the name field', async () => {
  await renderApp();
  await pressButton('Add plant');
  await enterText('Name', 'gymnocaly');

  await pressButton('Gymnocalycium');

  expect(screen.getByLabelText('Name').props.value).toBe('Gymnocalycium ');
});
