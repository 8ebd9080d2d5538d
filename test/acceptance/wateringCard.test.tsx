import { screen } from '@testing-library/react-native';
import { createPlantFixture } from '../fixtures/recordFixtures';
import { createTestServices } from '../helpers/createTestContext';
import { renderApp } from '../helpers/renderApp';
import { openPlant, pressButton, returnToForeground, setSwitch } from '../helpers/userActions';

async function openAgave(overrides, settings?, services?) {
  const plant = createPlantFixture({
    name: 'Agave',
    intervalSummer: 7,
    nextWateringDate: '2027-07-12',
    reminderEnabled: true,
    ...overrides,
  });
  await renderApp({ plants: [plant], settings }, services);
  await openPlant('Agave');
}

it.each([
  ['Reminder on 12 Jul, around 08:00', {}, undefined],
  ['No reminder: its time has passed', { nextWateringDate: '2027-07-10' }, undefined],
  ['No reminder: no watering date is set', { nextWateringDate: null }, undefined],
  [
    'In the daily summary on 11 Jul, around 08:00',
    { nextWateringDate: '2027-07-01', reminderEnabled: false },
    { dailySummaryEnabled: true },
  ],
])('shows "%s" while collapsed', async (expectedText, overrides, settings) => {
  await openAgave(overrides, settings);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('shows no reminder date when permission is denied', async () => {
  const services = createTestServices();
  services.reminders.permissionState = 'denied';

  await openAgave({}, undefined, services);

  expect(await screen.findByText('Notifications off in system settings')).toBeOnTheScreen();
  expect(screen.queryByText(/^Reminder on/)).toBeNull();
});

it('enables the reminder from the expanded card', async () => {
  await openAgave({ reminderEnabled: false });
  await pressButton(/Every 7 days in summer/);

  await setSwitch('Remind me', true);

  expect(await screen.findByText('Reminder on 12 Jul, around 08:00')).toBeOnTheScreen();
});

it('snoozes from the expanded card', async () => {
  await openAgave({});
  await pressButton(/Every 7 days in summer/);

  await pressButton('Snooze watering');
  await pressButton('3 days');

  expect(await screen.findByText('Water on 15 Jul')).toBeOnTheScreen();
});

it('shows a skipped season as a rest, on the plant and in the list', async () => {
  await openAgave({ intervalSummer: null, intervalWinter: 10 });
  await pressButton(/Summer has no watering interval/);

  await pressButton('Rest until 1 Dec');

  expect(await screen.findByText('Rests until 1 Dec')).toBeOnTheScreen();
  await pressButton('Back');
  expect(await screen.findByLabelText(/^Agave.*Rests until 1 Dec$/)).toBeOnTheScreen();
});

it('stops counting a watering once the clock is corrected to before it', async () => {
  const services = createTestServices();
  services.clock.now = new Date('2028-07-10T10:00Z');
  await openAgave({}, undefined, services);
  await pressButton('Water now');
  await pressButton('Done');
  await pressButton(/Every 7 days in summer/);

  services.clock.now = new Date('2027-07-10T10:00Z');
  await returnToForeground();

  expect(await screen.findByText('No watering logged yet')).toBeOnTheScreen();
});
