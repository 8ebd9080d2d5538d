import { screen } from '@testing-library/react-native';
import { createPlantFixture, createPlantFixtures } from '../fixtures/recordFixtures';
import { waitForRows } from '../helpers/appAssertions';
import { renderApp } from '../helpers/renderApp';
import { openPlant, openTab, pressButton, setSwitch } from '../helpers/userActions';

const parent = createPlantFixture({ name: 'Echeveria laui', location: 'Tray', priceAmount: 900 });
const child = createPlantFixture({ name: 'Leaf cutting', parentPlantId: parent.id });

async function startPropagation(otherPlants = []) {
  const app = await renderApp({ plants: [parent, ...otherPlants] });
  await openPlant('Echeveria laui');
  await pressButton('More actions');
  await pressButton('Propagate');
  return app;
}

it('creates a propagating child without the purchase of its parent', async () => {
  const app = await startPropagation();

  await pressButton('Save');

  await waitForRows(
    app,
    'SELECT name, location, status, price_amount, parent_plant_id FROM plants WHERE rowid = 2',
    [['Echeveria laui', 'Tray', 'propagating', null, parent.id]],
  );
});

it('shows no purchase field', async () => {
  await startPropagation();

  await screen.findByLabelText('Quantity');

  expect(screen.queryAllByText(/^(Source|Price|Purchase date|Seller)$/)).toEqual([]);
});

it('logs a leaf propagation on the parent when the user says it was a leaf', async () => {
  const app = await startPropagation();

  await setSwitch('From a leaf', true);
  await pressButton('Save');

  await waitForRows(app, 'SELECT plant_id, type FROM care_logs', [[parent.id, 'leaf_propagation']]);
});

it('opens the Upgrade sheet at the plant limit', async () => {
  await startPropagation(createPlantFixtures(9));

  expect(await screen.findByText('Room for every plant')).toBeOnTheScreen();
});

it('links parent and offspring in both directions', async () => {
  await renderApp({ plants: [parent, child] });
  await openPlant('Echeveria laui');
  await openTab('Details');

  await pressButton(/Leaf cutting.*Offspring/);
  await screen.findByRole('heading', { name: 'Leaf cutting' });
  await openTab('Details');

  expect(await screen.findByRole('button', { name: /Echeveria.*Parent/ })).toBeOnTheScreen();
});

it('keeps the children of a deleted parent', async () => {
  const app = await renderApp({ plants: [parent, child] });
  await openPlant('Echeveria laui');

  await pressButton('More actions');
  await pressButton('Delete plant');

  await waitForRows(app, 'SELECT id, parent_plant_id FROM plants', [[child.id, null]]);
});
