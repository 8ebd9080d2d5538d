import { screen, waitFor } from '@testing-library/react-native';
import { createFollowUpFixture, createPlantFixture } from '../fixtures/recordFixtures';
import { renderApp, restartApp } from '../helpers/renderApp';
import { enterText, pressButton } from '../helpers/userActions';

describe('when the follow-up query fails', () => {
  const plant = createPlantFixture({
    name: 'Agave titanota',
    reminderEnabled: true,
    nextWateringDate: '2027-07-12',
  });

  async function renderFailingApp(dueDate = '2027-07-10') {
    const followUps = [createFollowUpFixture(plant, { dueDate })];
    const app = await renderApp({ plants: [plant], followUps });
    await waitFor(() => expect(app.services.reminders.scheduled).not.toEqual([]));
    await app.executeSql('ALTER TABLE follow_ups RENAME TO renamed_follow_ups');
    app.services.reminders.simulateForceStop();
    return restartApp(app);
  }

  it('keeps the list usable', async () => {
    await renderFailingApp();

    await enterText('Search', 'Agave titanota');

    expect(await screen.findByText('You already own this')).toBeOnTheScreen();
  });

  it('offers a retry that loads the section', async () => {
    const app = await renderFailingApp();
    await screen.findByText('Could not load follow-ups');
    await app.executeSql('ALTER TABLE renamed_follow_ups RENAME TO follow_ups');

    await pressButton('Try again');

    expect(await screen.findByText('Treat again')).toBeOnTheScreen();
  });

  it('reconciles the watering reminders and retains those of the follow-ups', async () => {
    const { services } = await renderFailingApp('2027-07-15');

    await waitFor(() =>
      expect(services.reminders.scheduled).toMatchObject([
        { title: 'Water Agave titanota' },
        { title: 'Treat again' },
      ]),
    );
  });
});
