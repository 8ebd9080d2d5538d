import { act, screen } from '@testing-library/react-native';
import { createPlantFixture } from '../fixtures/recordFixtures';
import { waitForRowNames, waitForTextRemoval } from '../helpers/appAssertions';
import { createBackup } from '../helpers/archiveActions';
import { renderApp } from '../helpers/renderApp';
import { enterText, openLink, openPlant, pressButton } from '../helpers/userActions';

const plants = ['Agave', 'Bulbine'].map((name) => createPlantFixture({ name }));
const [agave, bulbine] = plants;

const emitTap = ({ services }, plantId) =>
  act(async () => services.reminders.emitTap({ deliveryId: crypto.randomUUID(), plantId }));

describe.each([
  ['a label', (app, plant) => openLink(`areole://plant/${plant.originalPlantId}`)],
  ['a reminder', (app, plant) => emitTap(app, plant.id)],
])('%s', (_, deliverLink) => {
  async function followLink(app, plant) {
    await deliverLink(app, plant);
    await screen.findByRole('heading', { name: plant.name });
  }

  it("closes another plant's sheet", async () => {
    const app = await renderApp({ plants });
    await openPlant('Agave');
    await pressButton('Add photo');
    await screen.findByText('Library');

    await followLink(app, bulbine);

    expect(screen.queryByText('Library')).toBeNull();
  });

  it('replaces the open plant in the stack', async () => {
    const app = await renderApp({ plants });
    await openPlant('Agave');
    await followLink(app, bulbine);
    await followLink(app, agave);

    await pressButton('Back');

    await waitForRowNames(['Agave', 'Bulbine']);
  });

  it('keeps a changed form below the plant', async () => {
    const app = await renderApp({ plants });
    await pressButton('New plant');
    await enterText('Name', 'Crassula');
    await followLink(app, bulbine);
    await followLink(app, agave);

    await pressButton('Back');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Crassula');
  });

  it('closes the sheet of a screen that stays in the stack', async () => {
    const app = await renderApp({ plants });
    await pressButton(/^Sort by/);
    await screen.findByText('Date added');

    await followLink(app, bulbine);

    expect(screen.queryByText('Date added')).toBeNull();
  });
});

it('a summary closes a sheet that covers the list', async () => {
  const app = await renderApp({ plants });
  await pressButton(/^Sort by/);
  await screen.findByText('Date added');

  await emitTap(app, null);

  await waitForTextRemoval('Date added');
});

it('a summary leaves an unconfirmed export open', async () => {
  const app = await renderApp({ plants });
  await createBackup();
  await screen.findByText('Did you save the file?');

  await emitTap(app, null);

  expect(screen.getByText('Did you save the file?')).toBeOnTheScreen();
});
