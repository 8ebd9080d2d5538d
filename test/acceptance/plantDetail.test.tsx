import { screen } from '@testing-library/react-native';
import { createCareLogFixture, createPlantFixture } from '../fixtures/recordFixtures';
import { waitForRows } from '../helpers/appAssertions';
import { renderApp } from '../helpers/renderApp';
import { chooseOption, openPlant, openTab, pressButton } from '../helpers/userActions';

const plant = createPlantFixture({
  name: 'Lithops lesliei',
  location: 'Tray',
  notes: 'Splitting',
  fieldNumber: 'C 036',
});
const otherPlant = createPlantFixture({ name: 'Agave titanota', location: 'Patio' });

async function renderDetail(careLogs = []) {
  const app = await renderApp({ plants: [plant, otherPlant], careLogs });
  await openPlant(plant.name);
  return app;
}

it('changes the status from its chip', async () => {
  const app = await renderDetail();

  await pressButton('Status: Growing');
  await chooseOption('Dormant');

  await waitForRows(app, 'SELECT status FROM plants', [['dormant'], ['growing']]);
});

it('changes the location from its chip', async () => {
  const app = await renderDetail();

  await pressButton('Location: Tray');
  await chooseOption('Patio');

  await waitForRows(app, 'SELECT location FROM plants', [['Patio'], ['Patio']]);
});

it('shows notes and provenance under Details', async () => {
  await renderDetail();

  await openTab('Details');

  expect(await screen.findByText('Splitting')).toBeOnTheScreen();
  expect(screen.getByText('C 036')).toBeOnTheScreen();
});

it('lists the logs of a watering run after it is expanded', async () => {
  const dates = ['2027-06-01', '2027-06-08', '2027-06-15', '2027-06-22'];
  await renderDetail(dates.map((date) => createCareLogFixture(plant, { date })));
  await openTab('Care log');
  expect(await screen.findAllByText('Watered')).toHaveLength(1);

  await pressButton(/Watered 3 times/);

  expect(await screen.findAllByText('Watered')).toHaveLength(4);
});
