import { screen } from '@testing-library/react-native';
import {
  createCareLogFixture,
  createPlantFixture,
  createSeedBatchFixture,
} from '../fixtures/recordFixtures';
import { countRows, waitForRowNames, waitForRows } from '../helpers/appAssertions';
import { renderApp } from '../helpers/renderApp';
import { confirmPicker, enterText, openPlant, openTab, pressButton } from '../helpers/userActions';

const seedParent = createPlantFixture({ name: 'Echeveria pulidonis', accessionNumber: 'K-008' });
const pollenParent = createPlantFixture({ name: 'Echeveria elegans', accessionNumber: 'K-007' });
const parents = [seedParent, pollenParent];
const cross = createSeedBatchFixture({
  name: 'Echeveria pulidonis × elegans',
  seedParentId: seedParent.id,
  pollenParentId: pollenParent.id,
  fieldNumber: 'SB 1',
  location: 'Grow tent',
  sowingDate: '2027-03-06',
  seedCount: 60,
  firstGerminationDate: '2027-03-15',
  germinatedCount: 41,
});

async function openBatch(overrides = {}, seedlings = []) {
  const app = await renderApp({
    plants: [...parents, ...seedlings],
    seedBatches: [{ ...cross, ...overrides }],
  });
  await pressButton('Seeds');
  await pressButton(/pulidonis × elegans/);
  return app;
}

async function potUpSeedlings(quantity: string) {
  const app = await openBatch();
  await pressButton('Pot up');
  await enterText('Quantity', quantity);
  await pressButton('Save');
  return app;
}

it('starts a batch named seed parent × pollen parent from a pollination log', async () => {
  const pollination = createCareLogFixture(seedParent, {
    type: 'pollination',
    pollenPlantId: pollenParent.id,
  });
  const app = await renderApp({ plants: parents, careLogs: [pollination] });
  await openPlant('Echeveria pulidonis');
  await openTab('Care log');

  await pressButton('Harvest seed');
  await pressButton('Save');

  await waitForRows(
    app,
    'SELECT name, seed_parent_id, pollen_parent_id, harvest_date FROM seed_batches',
    [['Echeveria pulidonis × elegans', seedParent.id, pollenParent.id, '2027-07-10']],
  );
});

it('lists bought seed under Sown after the Sow step', async () => {
  await renderApp({ plants: [seedParent] });
  await pressButton('More actions');
  await pressButton('Seeds');
  await pressButton('Add seed batch');
  await enterText('Name', 'Lithops lesliei');
  await pressButton('Save');

  await pressButton('Sow');
  await pressButton('Save');
  await pressButton('Back');

  expect(await screen.findByRole('heading', { name: 'Sown' })).toBeOnTheScreen();
});

it('shows the germination rate and the days to the first seedling after a count', async () => {
  await openBatch({ sowingDate: '2027-07-01', firstGerminationDate: null, germinatedCount: null });

  await pressButton('Count seedlings');
  await enterText('Number of seedlings', '41');
  await pressButton('Save');

  expect(await screen.findByText('68% germinated · first seedling after 9 days')).toBeOnTheScreen();
});

it('finishes a batch with one tap', async () => {
  const app = await openBatch();

  await pressButton('Finish batch');

  await waitForRows(app, 'SELECT finished_date FROM seed_batches', [['2027-07-10']]);
});

it('shows inline errors for dates out of order and for more seedlings than seeds', async () => {
  await openBatch();
  await pressButton('Edit batch');

  await pressButton(/^First seedling,/);
  await confirmPicker('2027-03-05');
  await enterText('Number of seedlings', '61');

  expect(await screen.findByText('The date cannot be before the sowing.')).toBeOnTheScreen();
  expect(await screen.findByText('There cannot be more seedlings than seeds.')).toBeOnTheScreen();
});

it('pots up numbered plants with the name, field number and location of the batch', async () => {
  const app = await potUpSeedlings('2');

  await waitForRows(
    app,
    'SELECT accession_number, name, field_number, location FROM plants WHERE seed_batch_id NOTNULL',
    ['K-009', 'K-010'].map((number) => [number, cross.name, 'SB 1', 'Grow tent']),
  );
});

it('offers to print the labels of the potted plants', async () => {
  await potUpSeedlings('2');

  await pressButton('Print labels');

  expect(await screen.findByText('2 labels · 1 page')).toBeOnTheScreen();
});

it('adds nothing past the free limit, and opens the upgrade over the filled form', async () => {
  const app = await potUpSeedlings('9');

  await screen.findByText('Room for every plant');
  await pressButton('Close');

  expect(await screen.findByText('No. K-009 to K-017')).toBeOnTheScreen();
  expect(await countRows(app, 'plants')).toBe(2);
});

it('links the batch to a parent, the parent to a seedling, and the seedling to all three', async () => {
  await openBatch({}, [createPlantFixture({ name: 'Clone A', seedBatchId: cross.id })]);

  await pressButton(/Pollen parent/);
  await openTab('Details');
  await pressButton(/Clone A.*Seedling/);
  await screen.findByRole('heading', { name: 'Clone A' });
  await openTab('Details');

  for (const name of [
    /× elegans.*Raised from/,
    /pulidonis.*Seed parent/,
    /elegans.*Pollen parent/,
  ]) {
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  }
});

describe('Propagate', () => {
  async function propagateTwoPlants() {
    await renderApp({ plants: [seedParent] });
    await openPlant('Echeveria pulidonis');
    await pressButton('More actions');
    await pressButton('Propagate');
    await pressButton('One plant more');
    await pressButton('Save');
    await screen.findByText('2 plants added');
  }

  it('logs "Propagated" once on the parent', async () => {
    await propagateTwoPlants();

    await pressButton('Done');
    await openTab('Care log');

    expect(await screen.findAllByText('Propagated')).toHaveLength(1);
  });

  it('removes the new plants from the list on Undo', async () => {
    await propagateTwoPlants();

    await pressButton('Undo');
    await pressButton('Back');

    await waitForRowNames(['Echeveria pulidonis']);
  });
});
