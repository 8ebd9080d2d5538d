import { screen } from '@testing-library/react-native';
import { waitForRows } from '../helpers/appAssertions';
import { renderApp } from '../helpers/renderApp';
import { enterText, openTab, pressButton } from '../helpers/userActions';

const CSV = [
  'Name,Status',
  'Mammillaria plumosa,',
  'Mammillaria hahniana,',
  'Mammillaria bocasana,Dead',
  'Astrophytum asterias,',
  'Euphorbia obesa,',
].join('\n');
const SCHEDULED_PLANTS_SQL =
  'SELECT name FROM plants WHERE next_watering_date IS NOT NULL ORDER BY name';

async function openSetWatering() {
  const app = await renderApp();
  app.services.documentPicker.selectedFile = { fileName: 'plants.csv', bytes: Buffer.from(CSV) };
  await openTab('Settings');
  await pressButton('Import spreadsheet');
  await pressButton('Preview');
  await pressButton('Import 5 plants');
  await pressButton('Set watering');
  return app;
}

it('applies no suggestion without a tap', async () => {
  const app = await openSetWatering();

  await pressButton('Done');

  expect(await app.executeSql(SCHEDULED_PLANTS_SQL)).toEqual([]);
});

it('schedules the living plants of one genus', async () => {
  const app = await openSetWatering();

  await pressButton('Use the suggestion for Mammillaria');

  await waitForRows(app, SCHEDULED_PLANTS_SQL, [['Mammillaria hahniana'], ['Mammillaria plumosa']]);
});

it('schedules every genus that has a suggestion', async () => {
  const app = await openSetWatering();

  await pressButton('Use all 2 suggestions');

  await waitForRows(app, SCHEDULED_PLANTS_SQL, [
    ['Astrophytum asterias'],
    ['Mammillaria hahniana'],
    ['Mammillaria plumosa'],
  ]);
});

it('shows the intervals entered for a genus without a suggestion', async () => {
  await openSetWatering();
  await pressButton(/^Euphorbia · 1 plant/);

  await enterText('Summer interval in days', '12');
  await pressButton('Save');

  expect(
    await screen.findByRole('button', { name: /intervals set · Rest · 12 days/ }),
  ).toBeOnTheScreen();
});
