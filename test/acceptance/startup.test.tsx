import { screen } from '@testing-library/react-native';
import { createPlantFixture } from '../fixtures/recordFixtures';
import { countRows, waitForRowNames } from '../helpers/appAssertions';
import { renderApp, restartApp } from '../helpers/renderApp';
import { createRowPattern, pressButton } from '../helpers/userActions';

it('opens the unchanged collection on retry after the database failed to open', async () => {
  const app = await renderApp({ plants: [createPlantFixture({ name: 'Agave' })] });
  jest.spyOn(app.services, 'openSqlConnection').mockRejectedValueOnce(new Error('disk I/O error'));
  await restartApp(app);
  await screen.findByText('Your collection did not open');

  await pressButton('Try again');

  await waitForRowNames(['Agave']);
});

it('asks for an update when a newer version wrote the database', async () => {
  const app = await renderApp();
  await app.executeSql('PRAGMA user_version = 99');

  await restartApp(app);

  expect(screen.getByText(/saved by a newer version/)).toBeOnTheScreen();
});

it('recovers from a render error on retry', async () => {
  const app = await renderApp({
    plants: [createPlantFixture({ name: 'Agave', purchaseDate: 'invalid' })],
  });
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await pressButton(createRowPattern('Agave'));
  await screen.findByText('Something went wrong');
  consoleError.mockRestore();

  await pressButton('Try again');

  await waitForRowNames(['Agave']);
  expect(await countRows(app, 'plants')).toBe(1);
});

it('reloads a screen on retry after its query failed', async () => {
  const app = await renderApp({ plants: [createPlantFixture({ name: 'Agave' })] });
  await app.executeSql('ALTER TABLE photos RENAME TO hidden_photos');
  await pressButton(createRowPattern('Agave'));
  await screen.findByText('Could not load this');
  await app.executeSql('ALTER TABLE hidden_photos RENAME TO photos');

  await pressButton('Try again');

  expect(await screen.findByRole('heading', { name: 'Agave' })).toBeOnTheScreen();
});
