import { act, screen, waitFor } from '@testing-library/react-native';
import { addCalendarDays } from '../../src/utils/domain/calendar/calendarDate';
import {
  createCareLogFixture,
  createPlantFixture,
  createPlantFixtures,
} from '../fixtures/recordFixtures';
import { waitForRowNames } from '../helpers/appAssertions';
import { createTestServices } from '../helpers/createTestContext';
import { renderApp, restartApp } from '../helpers/renderApp';
import {
  chooseOption,
  confirmPicker,
  enterText,
  openPlant,
  openTab,
  pressButton,
  returnToForeground,
  selectPlantRows,
  setSwitch,
} from '../helpers/userActions';

const agave = createPlantFixture({
  name: 'Agave',
  intervalSummer: 7,
  intervalWinter: 30,
  nextWateringDate: '2027-07-11',
  reminderEnabled: true,
});
const seed = { plants: [agave], careLogs: [createCareLogFixture(agave, { date: '2027-07-04' })] };

/** 08:00 in Berlin. */
const TOMORROW_MORNING = '2027-07-11T06:00:00.000Z';

function waitForSchedule({ services }, expectedSchedule) {
  return waitFor(() =>
    expect(
      services.reminders.scheduled.map(({ title, fireAt }) => [title, fireAt.toISOString()]),
    ).toEqual(expectedSchedule),
  );
}

async function renderScheduledApp() {
  const app = await renderApp(seed);
  await waitFor(() => expect(app.services.reminders.scheduled).toHaveLength(1));
  return app;
}

async function editAgave(changeForm) {
  await openPlant('Agave');
  await pressButton('Edit plant');
  await pressButton('Watering');
  await pressButton('More details');
  await changeForm();
  await pressButton('Save');
}

describe('the schedule', () => {
  it('has one notification at 08:00 tomorrow (check 8)', async () => {
    await waitForSchedule(await renderApp(seed), [['Water Agave', TOMORROW_MORNING]]);
  });

  it.each([
    ['disabling the reminder (check 8)', () => setSwitch('Remind me', false), []],
    ['a change of status', () => chooseOption('Given away'), []],
    ['a change of name', () => enterText('Name', 'Aloe'), [['Water Aloe', TOMORROW_MORNING]]],
  ])('follows %s', async (_, changeForm, expectedSchedule) => {
    const app = await renderScheduledApp();

    await editAgave(changeForm);

    await waitForSchedule(app, expectedSchedule);
  });

  it('is restored when a watering is undone', async () => {
    const app = await renderScheduledApp();
    await openPlant('Agave');
    await pressButton('Water now');
    await waitForSchedule(app, [['Water Agave', '2027-07-17T06:00:00.000Z']]);

    await pressButton('Undo');

    await waitForSchedule(app, [['Water Agave', TOMORROW_MORNING]]);
  });

  it('cancels the notification of a deleted plant (check 12)', async () => {
    const app = await renderScheduledApp();
    await openPlant('Agave');

    await pressButton('More actions');
    await pressButton('Delete plant');

    await waitForSchedule(app, []);
  });

  it.each([
    ['Reminder time', () => confirmPicker('18:45'), ['Water Agave', '2027-07-11T16:45:00.000Z']],
    [
      'Seasons',
      () => chooseOption('Southern hemisphere').then(() => pressButton('Save')),
      ['Water Agave', '2027-08-03T06:00:00.000Z'],
    ],
    ['Language', () => chooseOption('Deutsch'), ['Agave gießen', TOMORROW_MORNING]],
  ])('follows the setting "%s"', async (rowLabel, changeSetting, expectedReminder) => {
    const app = await renderScheduledApp();
    await openTab('Settings');

    await pressButton(new RegExp(`^${rowLabel}`));
    await changeSetting();

    await waitForSchedule(app, [expectedReminder]);
  });

  it('uses summaries when the daily summary is on', async () => {
    const app = await renderScheduledApp();
    await openTab('Settings');

    await setSwitch('Daily summary', true);

    await waitForSchedule(app, Array(60).fill(['Water 1 plant', expect.any(String)]));
  });

  it('is requested again at a cold start, although the system lists it', async () => {
    const app = await renderScheduledApp();
    app.services.reminders.simulateForceStop();

    await restartApp(app);

    await waitForSchedule(app, [['Water Agave', TOMORROW_MORNING]]);
  });

  it('follows a change of time zone', async () => {
    const app = await renderScheduledApp();

    app.services.clock.timeZone = 'America/Los_Angeles';
    await returnToForeground();

    await waitForSchedule(app, [['Water Agave', '2027-07-11T15:00:00.000Z']]);
  });

  it('covers every date of 600 plants due over 40 dates', async () => {
    const plants = createPlantFixtures(600, { reminderEnabled: true }).map((plant, index) => ({
      ...plant,
      nextWateringDate: addCalendarDays('2027-07-11', index % 40),
    }));

    const { services } = await renderApp({ plants, isUnlocked: true });

    await waitFor(() =>
      expect(services.reminders.scheduled.map(({ title }) => title)).toEqual(
        Array(40).fill('Water 15 plants'),
      ),
    );
  });
});

describe('permission', () => {
  function renderWithPermission(permissionState, reminderEnabled) {
    const services = createTestServices();
    services.reminders.permissionState = permissionState;
    return renderApp({ plants: [{ ...agave, reminderEnabled }] }, services);
  }

  it('is requested when the toggle is switched on', async () => {
    const app = await renderWithPermission('undetermined', false);

    await editAgave(() => setSwitch('Remind me', true));

    await waitForSchedule(app, [['Water Agave', TOMORROW_MORNING]]);
  });

  it('is requested when the daily summary is switched on', async () => {
    const { services } = await renderWithPermission('undetermined', false);
    await openTab('Settings');

    await setSwitch('Daily summary', true);

    await waitFor(() => expect(services.reminders.scheduled).toHaveLength(60));
  });

  it('is reported as denied when reminders are turned on for a selection', async () => {
    const { services } = await renderWithPermission('undetermined', false);
    services.reminders.promptResult = 'denied';
    await selectPlantRows('Agave');
    await pressButton('More actions');

    await pressButton('Turn reminders on');

    expect(
      await screen.findByText('Agave updated Notifications off in system settings'),
    ).toBeOnTheScreen();
  });

  it('links to the system settings when denied', async () => {
    const { services } = await renderWithPermission('denied', false);
    await pressButton('New plant');
    await pressButton('Watering');
    await setSwitch('Remind me', true);
    await screen.findByText('Notifications off in system settings');

    await pressButton('Open system settings');

    expect(services.systemUi.appSettingsOpenCount).toBe(1);
  });

  it('takes effect on foreground after it is granted in the system settings', async () => {
    const app = await renderWithPermission('denied', true);

    app.services.reminders.permissionState = 'granted';
    await returnToForeground();

    await waitForSchedule(app, [['Water Agave', TOMORROW_MORNING]]);
  });
});

describe('a tapped notification', () => {
  function launchFromTap(plantId) {
    const services = createTestServices();
    services.reminders.launchTap = { deliveryId: 'first', plantId };
    return renderApp(seed, services);
  }

  it('opens its plant from a cold start', async () => {
    await launchFromTap(agave.id);

    expect(await screen.findByRole('heading', { name: 'Agave' })).toBeOnTheScreen();
  });

  it('is ignored when a later launch reports it again', async () => {
    const app = await launchFromTap(agave.id);
    await screen.findByRole('heading', { name: 'Agave' });

    await restartApp(app);

    await waitForRowNames(['Agave']);
  });

  it('explains that its plant was deleted', async () => {
    await launchFromTap('unknown');

    expect(await screen.findByText('This plant was deleted')).toBeOnTheScreen();
  });

  it('opens the list when it is a summary', async () => {
    const { services } = await renderScheduledApp();
    await openTab('Settings');

    await act(async () => services.reminders.emitTap({ deliveryId: 'first', plantId: null }));

    await waitForRowNames(['Agave']);
  });
});
