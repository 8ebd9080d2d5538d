import { screen } from '@testing-library/react-native';
import { createPlantFixture } from '../fixtures/recordFixtures';
import { waitForRowNames, waitForRows } from '../helpers/appAssertions';
import { renderApp } from '../helpers/renderApp';
import {
  chooseOption,
  createRowPattern,
  enterText,
  openPlant,
  pressButton,
  setSwitch,
  toggleCheckbox,
} from '../helpers/userActions';

const plants = [
  createPlantFixture({ name: 'Agave', location: 'Balcony', nextWateringDate: '2027-07-09' }),
  createPlantFixture({ name: 'Bulbine', location: 'balcony' }),
  createPlantFixture({ name: 'Crassula', location: 'Patio' }),
  createPlantFixture({ name: 'Dudleya' }),
  createPlantFixture({ name: 'Euphorbia', location: 'Balcony', status: 'dead' }),
];
const movedPlants = [
  createPlantFixture({ name: 'Agave', location: 'Attic', previousLocation: 'Balcony' }),
  createPlantFixture({ name: 'Bulbine', location: 'Attic', previousLocation: 'Patio' }),
];

const findButton = (name) => screen.findByRole('button', { name });

function waitForLocations(app, expectedLocations) {
  const expectedRows = expectedLocations.map((location) => [location]);
  return waitForRows(app, 'SELECT location FROM plants ORDER BY name', expectedRows);
}

async function openLocation(location: string) {
  await pressButton('Locations');
  await pressButton(new RegExp(`^${location},`));
}

async function renameLocation(location: string, newName: string) {
  await openLocation(location);
  await pressButton('More actions');
  await pressButton('Rename or merge');
  await enterText('Location', newName);
  await pressButton('Save');
}

describe('cards', () => {
  it('counts the living and the due plants of each location', async () => {
    await renderApp({ plants });

    await pressButton('Locations');

    const cards = await screen.findAllByRole('button', { name: /, \d plant/ });
    expect(cards.map((card) => card.props.accessibilityLabel)).toEqual([
      'Balcony, 2 plants, 1 due',
      'Patio, 1 plant',
      'No location, 1 plant',
    ]);
  });

  it('opens the plants of a card', async () => {
    await renderApp({ plants });

    await openLocation('Balcony');

    await waitForRowNames(['Agave', 'Bulbine']);
  });

  it('offers a menu entry instead of the shortcut while no plant has a location', async () => {
    await renderApp({ plants: [createPlantFixture()] });
    await findButton('Insights');
    expect(screen.queryByRole('button', { name: 'Locations' })).toBeNull();

    await pressButton('More actions');
    await pressButton('Locations');

    expect(await findButton('No location, 1 plant')).toBeOnTheScreen();
  });
});

describe('bulk actions', () => {
  it('moves all living plants of a location', async () => {
    const app = await renderApp({ plants });
    await openLocation('Balcony');

    await pressButton('Actions for all');
    await pressButton('Move to a location');
    await enterText('Location', 'Attic');
    await pressButton('Save');

    expect(await screen.findByText('No plants here')).toBeOnTheScreen();
    await waitForLocations(app, ['Attic', 'Attic', 'Patio', null, 'Balcony']);
  });

  it('waters all living plants of a location', async () => {
    await renderApp({ plants });
    await openLocation('Balcony');

    await pressButton('Actions for all');
    await pressButton('Water all');

    expect(await screen.findByText('2 plants watered')).toBeOnTheScreen();
  });

  it('waters a selection', async () => {
    await renderApp({ plants });
    await openLocation('Balcony');
    await pressButton('More actions');
    await pressButton('Select plants');

    await toggleCheckbox(createRowPattern('Bulbine'));
    await pressButton('Water selected');

    expect(await screen.findByText('Bulbine watered')).toBeOnTheScreen();
  });
});

describe('renaming', () => {
  it('shows the card under its new name', async () => {
    await renderApp({ plants });

    await renameLocation('Balcony', 'Terrace');

    expect(await findButton('Terrace, 2 plants, 1 due')).toBeOnTheScreen();
  });

  it('keeps the plant list filtered by the renamed location', async () => {
    await renderApp({ plants, settings: { locationFilter: 'Patio' } });

    await renameLocation('Patio', 'Terrace');
    await findButton('Terrace, 1 plant');
    await pressButton('Back');

    expect(await screen.findByText('Showing only: Terrace')).toBeOnTheScreen();
  });

  it('rejects a blank name', async () => {
    await renderApp({ plants });

    await renameLocation('Patio', '  ');

    expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
  });

  it('merges into another location after saying what will happen', async () => {
    const { services } = await renderApp({ plants });

    await renameLocation('Balcony', 'PATIO');

    expect(await findButton('Patio, 3 plants, 1 due')).toBeOnTheScreen();
    expect(services.systemUi.confirmationRequests.map(({ message }) => message)).toEqual([
      '“Patio” already exists. It gets 2 plants from “Balcony”, which is then no longer listed.',
    ]);
  });

  it('changes nothing when the merge is declined', async () => {
    const app = await renderApp({ plants });
    app.services.systemUi.confirmationResult = false;

    await renameLocation('Balcony', 'Patio');

    expect(app.services.systemUi.confirmationRequests).toHaveLength(1);
    expect(await findButton('Save')).toBeEnabled();
    await waitForLocations(app, ['Balcony', 'balcony', 'Patio', null, 'Balcony']);
  });
});

describe('moving back', () => {
  it('returns each plant to its own previous location', async () => {
    const app = await renderApp({ plants: movedPlants });
    await openLocation('Attic');

    await pressButton('Move back, To Balcony, Patio');
    await pressButton('Move 2 plants back');

    await screen.findByText('2 plants moved back');
    await waitForLocations(app, ['Balcony', 'Patio']);
  });

  it('leaves the plants of a destination that is switched off', async () => {
    const app = await renderApp({ plants: movedPlants });
    await openLocation('Attic');
    await pressButton('Actions for all');
    await pressButton('Move back');

    await setSwitch('Patio', false);
    await pressButton('Move 1 plant back');

    await screen.findByText('Agave moved back');
    await waitForLocations(app, ['Balcony', 'Attic']);
  });

  const MOVE_QUERY = "SELECT location, previous_location FROM plants WHERE name = 'Crassula'";

  it('records a move made in the plant form', async () => {
    const app = await renderApp({ plants });
    await openPlant('Crassula');

    await pressButton('Edit plant');
    await enterText('Location', 'Attic');
    await pressButton('Save');

    await waitForRows(app, MOVE_QUERY, [['Attic', 'Patio']]);
  });

  it('records a move made with the location chip', async () => {
    const app = await renderApp({ plants });
    await openPlant('Crassula');

    await pressButton('Location: Patio');
    await chooseOption('Balcony');

    await waitForRows(app, MOVE_QUERY, [['Balcony', 'Patio']]);
  });
});
