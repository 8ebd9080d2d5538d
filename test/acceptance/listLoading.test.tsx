import { screen } from '@testing-library/react-native';
import { createPlantFixture } from '../fixtures/recordFixtures';
import { renderApp, restartApp } from '../helpers/renderApp';
import { enterText } from '../helpers/userActions';

it('keeps the list usable when the follow-up query fails', async () => {
  const app = await renderApp({ plants: [createPlantFixture({ name: 'Agave titanota' })] });
  await app.executeSql('DROP TABLE follow_ups');
  await restartApp(app);

  await enterText('Search', 'Agave titanota');

  expect(await screen.findByText('You already own this')).toBeOnTheScreen();
});
